// Package loan takes a loan from its application to its closure.
//
// Every change to a loan, its installments or its standing order holds the loan's row lock.
// A change that moves money locks the wallets first.
package loan

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/queue"
)

// Dependencies are the services that loans call.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Auth          *auth.Service
	Events        *event.Bus
	Notifications *notification.Service
	Partners      *partner.Service
	Payments      *payment.Service
	Queue         *queue.Queue
}

// Service applies for, decides and repays loans.
type Service struct {
	deps Dependencies
}

// NewService returns the service, and registers loan repayment with the payment pipeline.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	deps.Payments.Register(service.defineRepayment())
	return service
}

// notify sends the borrower the message loan.<topic>, which also gets the loan's Reference.
func (s *Service) notify(ctx context.Context, tx *database.Tx, loan Loan, topic string, smsPolicy notification.SMSPolicy, data map[string]any) error {
	data["Reference"] = loan.Reference
	return s.deps.Notifications.Notify(ctx, tx, notification.Request{
		UserID:      loan.UserID,
		Category:    notification.CategoryLoans,
		MessageID:   "loan." + topic,
		Data:        data,
		Subject:     notification.Subject{Type: "loan", ID: loan.ID},
		ChangedTags: []string{event.TagLoan, event.TagWallet},
		SMS:         smsPolicy,
	})
}

// publishChange tells the borrower's and the sponsor's devices to refetch the loan.
func (s *Service) publishChange(tx *database.Tx, loan Loan) {
	s.deps.Events.PublishChange(tx, loan.UserID, event.TagLoan)
	if loan.SponsorID.Valid {
		s.deps.Events.PublishChange(tx, loan.SponsorID.UUID, event.TagPartner)
	}
}
