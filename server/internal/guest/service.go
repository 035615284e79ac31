// Package guest sells airtime and electricity to people without an account. A purchase collects
// from mobile money, then vends, and refunds the payer if the vending fails.
package guest

import (
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/sms"
)

// Dependencies are the services that guest purchases call.
type Dependencies struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Limiter    *ratelimit.Limiter
	Operations *operation.Service
	Payments   *payment.Service
	SMSOutbox  *sms.Outbox
}

// Service creates, settles and refunds guest purchases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}
