package merchant

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

// Dependencies are the services that Service calls.
type Dependencies struct {
	DB        *gorm.DB
	Limiter   *ratelimit.Limiter
	Payments  *payment.Service
	Providers *provider.Client
}

// Service authenticates businesses and pays them out.
type Service struct {
	deps Dependencies
}

// NewService returns a Service, and registers the merchant payment type.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	deps.Payments.Register(payment.Definition{
		Type:          payment.TypeMerchant,
		Direction:     payment.DirectionOut,
		MinAmount:     1,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: service.findMerchant,
	})
	return service
}

// findMerchant takes no lock, and the merchant's account has no balance row,
// so the payers of one merchant do not wait for each other.
func (s *Service) findMerchant(ctx context.Context, _ user.User, target payment.Target) (payment.Recipient, error) {
	business, err := GetActiveByCode(ctx, s.deps.DB, KindMerchant, target.Account)
	if err != nil {
		return payment.Recipient{}, err
	}
	return payment.Recipient{Account: business.Code, Name: business.Name, LedgerAccount: business.GetAccount()}, nil
}
