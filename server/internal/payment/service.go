// Package payment is the pipeline that every payment takes: quote, verify the credential,
// post, settle. A payment type adds only a Definition.
package payment

import (
	"gorm.io/gorm"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/event"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/sms"
)

// Dependencies are the services that the pipeline calls.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Auth          *auth.Service
	Events        *event.Bus
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
	Operations    *operation.Service
	SMSOutbox     *sms.Outbox
}

// Service quotes, posts and settles payments.
type Service struct {
	deps        Dependencies
	definitions []Definition
}

// NewService returns a pipeline whose only payment type is the top-up.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	service.Register(defineTopUp())
	return service
}
