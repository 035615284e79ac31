// Package operation takes each provider call from submission to a result that
// is settled exactly once. The provider_operations table is the record of the
// work; the queue only delivers it sooner.
package operation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/provider"
)

// Kind is the direction and purpose of an operation.
type Kind = provider.Kind

// Kinds.
const (
	KindCollection = provider.KindCollection
	KindPayout     = provider.KindPayout
	KindVending    = provider.KindVending
)

// Status changes once, from pending to success or failed.
type Status string

// Statuses.
const (
	StatusPending Status = "pending"
	StatusSuccess Status = "success"
	StatusFailed  Status = "failed"
)

// Flag is a reason for an operator to review an operation.
type Flag string

const (
	// FlagAmountMismatch is a success for another amount or currency.
	FlagAmountMismatch Flag = "amount_mismatch"
	// FlagMissingToken is an electricity success without a token.
	FlagMissingToken Flag = "missing_token"
	// FlagContradictoryResult is a provider result opposite to the settled one.
	FlagContradictoryResult Flag = "contradictory_result"
)

// Request describes a provider call for a transaction.
type Request struct {
	TransactionID uuid.UUID
	// Reference is the transaction reference that the customer sees.
	Reference string
	Kind      Kind
	Account   provider.Account
	Amount    int64
	// Product is set for KindVending, and ProductCode for a bundle.
	Product     provider.Product
	ProductCode string
}

// Operation is a row of provider_operations.
type Operation struct {
	ID              uuid.UUID
	TransactionID   uuid.UUID
	Reference       string
	Kind            Kind
	Provider        provider.Name
	AccountNumber   string
	InstitutionCode string
	Amount          int64
	Product         provider.Product
	ProductCode     string

	Status Status
	// FailureReason on a pending operation is a refusal of its first attempt
	// whose settlement was rolled back.
	FailureReason provider.FailureReason
	Flag          Flag
	// LastError is the provider error of the latest check, if it had one.
	LastError string

	// IsAccepted means that the provider has the request, so it is never sent again.
	IsAccepted          bool
	ServerCorrelationID string
	ProviderReference   string
	// ManualReference is the provider's reference as an operator entered it.
	ManualReference string

	// AttemptCount includes an attempt that was recorded and not yet sent.
	AttemptCount int
	// ClaimCount is the fencing token of the lease.
	ClaimCount    int
	CallbackCount int
	PollCount     int
	// PollLimit is the provider's limit on PollCount; 0 is unlimited.
	PollLimit int

	// NextCheckAt is nil when no provider call is scheduled.
	NextCheckAt *time.Time
	LeasedUntil *time.Time
	CreatedAt   time.Time
	SettledAt   *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Operation) TableName() string { return "provider_operations" }

// GetAccount returns the customer's account at the provider.
func (operation Operation) GetAccount() provider.Account {
	return provider.Account{
		Provider:        operation.Provider,
		Number:          operation.AccountNumber,
		InstitutionCode: operation.InstitutionCode,
	}
}

// Result is the final result of an operation.
type Result struct {
	IsSuccess     bool
	FailureReason provider.FailureReason
	// Tokens are electricity tokens in entry order, and Units is their kWh.
	Tokens            []string
	Units             string
	ProviderReference string
}

func (result Result) getStatus() Status {
	if result.IsSuccess {
		return StatusSuccess
	}
	return StatusFailed
}

// SettleFunc applies a result in the database transaction that changes the
// operation's status, so it commits exactly once. After an error, the
// operation stays pending and a later check calls it again.
type SettleFunc func(ctx context.Context, tx *database.Tx, operation Operation, result Result) error
