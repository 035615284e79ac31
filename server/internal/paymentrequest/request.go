// Package paymentrequest lets a user or a merchant ask a user for money. The payer approves
// a request through the payment pipeline, as the type request_pay.
package paymentrequest

import (
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/user"
)

// Status is a request's state. Pending changes once, to one of the others.
type Status string

// The statuses.
const (
	StatusPending   Status = "pending"
	StatusApproved  Status = "approved"
	StatusDeclined  Status = "declined"
	StatusCancelled Status = "cancelled"
	StatusExpired   Status = "expired"
)

// Requester is the user or merchant who asks for the money.
type Requester struct {
	ID         uuid.UUID
	IsMerchant bool
	// Account is a phone number or a merchant code.
	Account string
	Name    string
}

// NewUserRequester returns the requester for a user.
func NewUserRequester(holder user.User) Requester {
	return Requester{ID: holder.ID, Account: holder.Phone, Name: holder.FullName}
}

// NewMerchantRequester returns the requester for a merchant.
func NewMerchantRequester(business merchant.Business) Requester {
	return Requester{ID: business.ID, IsMerchant: true, Account: business.Code, Name: business.Name}
}

// Request asks a payer for a fixed amount until ExpiresAt.
type Request struct {
	ID             uuid.UUID
	Requester      Requester `gorm:"embedded;embeddedPrefix:requester_"`
	IdempotencyKey uuid.UUID
	PayerID        uuid.UUID
	PayerPhone     string
	PayerName      string
	Amount         int64
	Reason         string
	// Status can still be pending after ExpiresAt; GetStatus accounts for that.
	Status               Status
	DeclineReason        string
	TransactionReference string
	CreatedAt            time.Time
	ExpiresAt            time.Time
}

// TableName implements gorm's Tabler.
func (Request) TableName() string { return "payment_requests" }

// GetPageKey implements page.Keyed.
func (r Request) GetPageKey() (time.Time, uuid.UUID) { return r.CreatedAt, r.ID }

// GetStatus returns the status at now.
func (r Request) GetStatus(now time.Time) Status {
	if r.Status == StatusPending && !now.Before(r.ExpiresAt) {
		return StatusExpired
	}
	return r.Status
}

func (r Request) checkPending(now time.Time) error {
	switch status := r.GetStatus(now); status {
	case StatusPending:
		return nil
	case StatusExpired:
		return apperror.Refused("request_expired", "request %s has expired", r.ID)
	default:
		return apperror.Conflict("request_not_pending", "request %s is %s", r.ID, status)
	}
}
