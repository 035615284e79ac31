// Package gsma declares the parts of the GSMA Mobile Money API 1.2 that
// Agaseke uses, and the names that the profile in docs/providers.md adds.
package gsma

// Currency is the currency of every amount.
const Currency = "RWF"

// Request headers.
const (
	HeaderAPIKey        = "X-API-Key"
	HeaderClientID      = "X-Client-Id"
	HeaderCorrelationID = "X-CorrelationID"
	HeaderCallbackURL   = "X-Callback-URL"
)

// Transaction types.
const (
	TypeMerchantPay  = "merchantpay"
	TypeDisbursement = "disbursement"
	TypeBillPay      = "billpay"
)

// Account identifier keys.
const (
	KeyAccountID       = "accountid"
	KeyPhoneNumber     = "msisdn"
	KeyBankAccount     = "bankaccountno"
	KeyBIC             = "swiftbic"
	KeyWalletID        = "walletid"
	KeyServiceProvider = "serviceprovider"
	KeyConsumerNumber  = "consumerno"
)

// Metadata and error parameter keys of the profile.
const (
	KeyProductCode  = "productCode"
	KeyUnits        = "units"
	KeyTaxType      = "taxType"
	KeyTaxpayerName = "taxpayerName"
	KeyReason       = "reason"
)

// TokenKeys are the metadata keys of electricity tokens, in entry order.
var TokenKeys = []string{"token1", "token2", "token3"}

// Statuses. A request state uses the first three, and a transaction all five.
const (
	StatusPending   = "pending"
	StatusCompleted = "completed"
	StatusFailed    = "failed"
	StatusDeclined  = "declined"
	StatusExpired   = "expired"
)

// BillStatusPaid is the status of a bill with no amount due.
const BillStatusPaid = "paid"

// Error codes that the client distinguishes.
const (
	CodeDuplicateRequest  = "duplicateRequest"
	CodeIdentifierError   = "identifierError"
	CodeInsufficientFunds = "insufficientFunds"
	CodeRequestDeclined   = "requestDeclined"
)

// Pair is an account identifier, a metadata entry or an error parameter.
type Pair struct {
	Key   string `json:"key"`
	Value string `json:"value"`
}

// Pairs is a list of keys and values.
type Pairs []Pair

// Get returns the value of key, or "" if key is absent.
func (pairs Pairs) Get(key string) string {
	for _, pair := range pairs {
		if pair.Key == key {
			return pair.Value
		}
	}
	return ""
}

// Transaction is a transaction request, or the provider's record of it.
type Transaction struct {
	Reference       string `json:"transactionReference,omitempty"`
	Status          string `json:"transactionStatus,omitempty"`
	Type            string `json:"type,omitempty"`
	SubType         string `json:"subType,omitempty"`
	ClientReference string `json:"requestingOrganisationTransactionReference,omitempty"`
	Description     string `json:"descriptionText,omitempty"`
	Amount          string `json:"amount"`
	Currency        string `json:"currency"`
	DebitParty      Pairs  `json:"debitParty"`
	CreditParty     Pairs  `json:"creditParty"`
	Metadata        Pairs  `json:"metadata,omitempty"`
}

// RequestState is the progress of an asynchronous request.
type RequestState struct {
	ServerCorrelationID string `json:"serverCorrelationId"`
	Status              string `json:"status"`
	NotificationMethod  string `json:"notificationMethod"`
	ObjectReference     string `json:"objectReference,omitempty"`
	PollLimit           int    `json:"pollLimit,omitempty"`
	// The OpenAPI definition names the failure `error`, and the standard's
	// text names it `errorReference`.
	Error          Error `json:"error,omitzero"`
	ErrorReference Error `json:"errorReference,omitzero"`
}

// Error is the body of an error response, or the cause of a failed request.
type Error struct {
	Category   string `json:"errorCategory"`
	Code       string `json:"errorCode"`
	Parameters Pairs  `json:"errorParameters,omitempty"`
}

// Response links a client correlation ID to the resource that it created.
type Response struct {
	Link string `json:"link"`
}

// AccountName is the result of a name lookup.
type AccountName struct {
	Name Name `json:"name"`
}

// Name is an account holder's name.
type Name struct {
	FullName   string `json:"fullName,omitempty"`
	FirstName  string `json:"firstName,omitempty"`
	MiddleName string `json:"middleName,omitempty"`
	LastName   string `json:"lastName,omitempty"`
}

// Bill is one bill of an account.
type Bill struct {
	Reference        string `json:"billReference"`
	Status           string `json:"billStatus"`
	AmountDue        string `json:"amountDue"`
	MinimumAmountDue string `json:"minimumAmountDue,omitempty"`
	Currency         string `json:"currency"`
	Metadata         Pairs  `json:"metadata,omitempty"`
}
