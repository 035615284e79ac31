package payment

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/phone"
)

// Type is the kind of a transaction.
type Type string

// The transaction types of this package.
const (
	TypeTopUp       Type = "topup"
	TypeAirtime     Type = "airtime"
	TypeElectricity Type = "electricity"
)

// The transaction types of lending.
const (
	TypeLoanDisbursement Type = "loan_disbursement"
	TypeLoanRepayment    Type = "loan_repayment"
	TypePartnerFee       Type = "partner_fee"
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
	// Nickname is the user's name for the counterparty. Only a query of columnsWithNickname sets it.
	Nickname string `gorm:"->"`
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

// CreateReference returns 50 random bits as "7K2M-94QD-X8". Crockford's alphabet
// omits I, L, O and U, which are mistaken for other characters.
func CreateReference() string {
	const alphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	characters := make([]byte, referenceLength)
	rand.Read(characters)
	for index, value := range characters {
		characters[index] = alphabet[int(value)%len(alphabet)]
	}
	return formatReference(string(characters))
}
