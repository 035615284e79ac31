package payment

import (
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// Type is the kind of a transaction.
type Type string

// The transaction types that more than one package names. Any other is declared beside its Definition.
const (
	TypeTopUp            Type = "topup"
	TypeAirtime          Type = "airtime"
	TypeElectricity      Type = "electricity"
	TypeTax              Type = "tax"
	TypeMerchant         Type = "merchant"
	TypeCashOut          Type = "cashout"
	TypeLoanDisbursement Type = "loan_disbursement"
	TypeLoanRepayment    Type = "loan_repayment"
	TypePartnerFee       Type = "partner_fee"
	// TypePayout sends a merchant or an agent its money. It has no user, so it is in no history.
	TypePayout Type = "payout"
	// TypeReversal undoes another transaction, whose reference is its Counterparty.
	TypeReversal Type = "reversal"
)

// Direction says whether a transaction credits or debits its user's wallet.
type Direction string

// The directions.
const (
	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"
)

// Destination is the kind of account that a transfer pays.
type Destination string

// The destinations.
const (
	DestinationUser        Destination = "user"
	DestinationEWallet     Destination = "ewallet"
	DestinationBank        Destination = "bank"
	DestinationMobileMoney Destination = "mobile_money"
)

// Destinations lists every Destination.
var Destinations = []Destination{DestinationUser, DestinationEWallet, DestinationBank, DestinationMobileMoney}

// Channel is where a transaction's money comes from.
type Channel string

// The channels.
const (
	ChannelWallet      Channel = "wallet"
	ChannelMobileMoney Channel = "mobile_money"
)

// Status is a transaction's state. Pending changes once, to success or failed.
type Status string

// The statuses.
const (
	StatusPending  Status = "pending"
	StatusSuccess  Status = "success"
	StatusFailed   Status = "failed"
	StatusReversed Status = "reversed"
)

const delayThreshold = 120 * time.Second

// Transaction is a payment as one user's history shows it. A debit takes Amount plus Fee
// from the wallet; a credit adds Amount.
type Transaction struct {
	ID               uuid.UUID
	Reference        string
	UserID           uuid.UUID `gorm:"default:null"`
	Type             Type
	Direction        Direction
	Channel          Channel
	Status           Status
	Counterparty     string
	CounterpartyName string
	Network          phone.Network
	Destination      Destination
	InstitutionCode  string
	ProductCode      string
	Description      string
	ValidityDays     int
	Note             string
	Amount           int64
	Fee              int64
	FailureReason    string
	Tokens           []string `gorm:"serializer:json"`
	Units            string
	SMSPhone         string
	TokenResendCount int
	CreatedAt        time.Time
	SettledAt        *time.Time
	// Nickname is the user's name for the counterparty. Only a query of columnsWithNames sets it.
	Nickname string `gorm:"->"`
	// LoanProductName is a loan's CounterpartyName in each language. The same query sets it.
	LoanProductName map[user.Language]string `gorm:"->;serializer:json"`
}

// GetTotal returns the amount plus the fee.
func (t Transaction) GetTotal() int64 {
	return t.Amount + t.Fee
}

// IsDelayed reports whether the transaction has been pending for longer than a callback takes.
func (t Transaction) IsDelayed(now time.Time) bool {
	return t.Status == StatusPending && now.Sub(t.CreatedAt) > delayThreshold
}

// GetPageKey implements page.Keyed.
func (t Transaction) GetPageKey() (time.Time, uuid.UUID) {
	return t.CreatedAt, t.ID
}
