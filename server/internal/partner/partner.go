// Package partner keeps the partners who sponsor loans, their programs and their fees.
package partner

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

// Service charges, accrues and pays out partners' fees.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	events        *event.Bus
	notifications *notification.Service
	payments      *payment.Service
}

// NewService returns a service that moves money through payments.
func NewService(db *gorm.DB, clock clock.Clock, events *event.Bus, notifications *notification.Service, payments *payment.Service) *Service {
	return &Service{db: db, clock: clock, events: events, notifications: notifications, payments: payments}
}

// CheckPartner answers a user who is not a partner as if the resource did not exist.
func CheckPartner(account user.User) error {
	if !account.IsPartner {
		return apperror.NotFound("not_found", "user %s is not a partner", account.ID)
	}
	return nil
}

// List returns the partners by name.
func List(ctx context.Context, db *gorm.DB) ([]user.User, error) {
	return gorm.G[user.User](db).Where("is_partner AND closed_at IS NULL").Order("full_name").Find(ctx)
}

// Add makes the user a partner.
func (s *Service) Add(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return s.setPartnerFlag(ctx, tx, userID, true)
}

// Remove ends the user's partnership and closes their programs. The caller holds the user's
// wallet lock, and has checked that no sponsored loan is active and no fee is unpaid.
func (s *Service) Remove(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := s.setPartnerFlag(ctx, tx, userID, false); err != nil {
		return err
	}
	_, err := gorm.G[Program](tx.DB).Where("partner_id = ?", userID).Update(ctx, "is_open", false)
	return err
}

func (s *Service) setPartnerFlag(ctx context.Context, tx *database.Tx, userID uuid.UUID, isPartner bool) error {
	s.events.PublishChange(tx, userID, event.TagProfile, event.TagWallet, event.TagPartner)
	_, err := gorm.G[user.User](tx.DB).Where("id = ?", userID).Update(ctx, "is_partner", isPartner)
	return err
}
