package payment

import (
	"context"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

// MaxAmount is the largest amount of any payment.
const MaxAmount = 10_000_000

// Target names the other party of a payment, as the payer typed it.
// The JSON tags fix the request hash that is stored with an idempotency key.
type Target struct {
	Type    Type   `json:"type"`
	Account string `json:"account"`
	// Network overrides the network of the account's prefix, for a ported number.
	Network         phone.Network `json:"network,omitzero"`
	Destination     Destination   `json:"destination,omitzero"`
	InstitutionCode string        `json:"institutionCode,omitzero"`
	ProductCode     string        `json:"productCode,omitzero"`
}

// Details describes a payment.
type Details struct {
	Target Target `json:"target"`
	Amount int64  `json:"amount"`
	Note   string `json:"note,omitzero"`
	// SMSPhone receives the tokens of an electricity purchase; the payer's number by default.
	SMSPhone string `json:"smsPhone,omitzero"`
}

// Recipient is a validated Target. For a top-up it is the source of the money.
type Recipient struct {
	Account         string
	Name            string
	Network         phone.Network
	Destination     Destination
	InstitutionCode string
	ProductCode     string
	// Description names what is paid for or through, such as a bundle, a tax or a bank.
	Description string
	// ValidityDays is how long a bundle lasts, and 0 for other types.
	ValidityDays int
	// MinAmount and MaxAmount, when not 0, replace the type's range for this recipient.
	MinAmount int64
	MaxAmount int64
	// AmountRefusal, if set, replaces the error for an amount outside that range.
	AmountRefusal error
	// OnPost, if set, replaces the type's OnPost, for a check that needs what the lookup read.
	OnPost func(ctx context.Context, tx *database.Tx, transaction Transaction) error

	// A payment to a LedgerAccount succeeds at once. One to a ProviderAccount is pending until
	// the provider's result. One with neither is pending until CompletePending or FailPending.
	LedgerAccount   ledger.Account
	ProviderAccount provider.Account
}

// Definition holds what is particular to one payment type.
type Definition struct {
	Type      Type
	Direction Direction
	MinAmount int64
	MaxAmount int64
	// FindRecipient validates the target. It runs before any lock, so it may call a provider.
	FindRecipient func(ctx context.Context, payer user.User, target Target) (Recipient, error)
	// OperationKind and Product describe the call to a recipient's ProviderAccount.
	OperationKind operation.Kind
	Product       provider.Product
	// OnPost, if set, runs under the wallet locks after the transaction is stored. It checks
	// and updates the type's own records; an error refuses the payment.
	OnPost func(ctx context.Context, tx *database.Tx, transaction Transaction) error
}

// Register adds a payment type. Call it before the server starts.
func (s *Service) Register(definition Definition) {
	s.definitions = append(s.definitions, definition)
}

// ListDefinitions returns the payment types in registration order.
func (s *Service) ListDefinitions() []Definition {
	return s.definitions
}

// GetDefinition returns the definition of a payment type.
func (s *Service) GetDefinition(paymentType Type) (Definition, error) {
	for _, definition := range s.definitions {
		if definition.Type == paymentType {
			return definition, nil
		}
	}
	return Definition{}, apperror.Invalid("invalid_request", "type %q is not a payment type", paymentType)
}

// CheckAmount refuses an amount outside the range, and names the range.
func CheckAmount(amount, minAmount, maxAmount int64) error {
	var refusal *apperror.Error
	switch {
	case amount < minAmount:
		refusal = apperror.Invalid("amount_below_minimum", "amount %d is below minimum %d", amount, minAmount)
	case amount > maxAmount:
		refusal = apperror.Invalid("amount_above_maximum", "amount %d is above maximum %d", amount, maxAmount)
	default:
		return nil
	}
	return refusal.With("minAmount", minAmount).With("maxAmount", maxAmount)
}
