// Package deletion closes an account and erases its personal data, 14 days after its holder asks.
// Every change of a request happens under the user's wallet lock.
package deletion

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/support"
	"agaseke/server/internal/user"
)

const cancellationPeriod = 14 * 24 * time.Hour

var errWalletClosed = apperror.Refused("wallet_closed", "wallet is closed")

// Dependencies are the services that deletion calls.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Auth          *auth.Service
	Notifications *notification.Service
	Partners      *partner.Service
	SMSOutbox     *sms.Outbox
	Support       *support.Service
}

// Service schedules, cancels and carries out deletions.
type Service struct {
	deps Dependencies
}

// NewService returns the deletion service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// Request schedules the caller's deletion. A repeated request keeps the first date.
func (s *Service) Request(ctx context.Context, principal auth.Principal, pin string) error {
	if err := s.deps.Auth.VerifyCredential(ctx, principal, auth.Credential{PIN: pin}); err != nil {
		return err
	}
	return s.transactOnAccount(ctx, principal.User.ID, func(tx *database.Tx, account user.User, wallet ledger.Wallet) error {
		if account.DeletionDueAt != nil {
			return nil
		}
		blockers, err := listBlockers(ctx, tx.DB, wallet)
		if err != nil {
			return err
		}
		if len(blockers) > 0 {
			return apperror.Refused("deletion_blocked", "deletion is blocked by %v", blockers)
		}
		return s.setDueAt(ctx, tx, account.ID, new(s.deps.Clock.Now().Add(cancellationPeriod)), "deletion.scheduled")
	})
}

// Cancel withdraws the user's request, if there is one.
func (s *Service) Cancel(ctx context.Context, userID uuid.UUID) error {
	return s.transactOnAccount(ctx, userID, func(tx *database.Tx, account user.User, _ ledger.Wallet) error {
		if account.DeletionDueAt == nil {
			return nil
		}
		return s.setDueAt(ctx, tx, userID, nil, "deletion.cancelled")
	})
}

// transactOnAccount calls run with the user's open account, read under the wallet lock.
func (s *Service) transactOnAccount(ctx context.Context, userID uuid.UUID, run func(*database.Tx, user.User, ledger.Wallet) error) error {
	return database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		wallets, err := ledger.LockWallets(ctx, tx, userID)
		if err != nil {
			return err
		}
		if wallets[userID].Status == ledger.WalletClosed {
			return errWalletClosed
		}
		account, err := user.Get(ctx, tx.DB, userID)
		if err != nil {
			return err
		}
		return run(tx, account, wallets[userID])
	})
}

// setDueAt stores the date, or clears it for nil, and sends messageID as a security message.
func (s *Service) setDueAt(ctx context.Context, tx *database.Tx, userID uuid.UUID, dueAt *time.Time, messageID string) error {
	if _, err := gorm.G[user.User](tx.DB).Where("id = ?", userID).Update(ctx, "deletion_due_at", dueAt); err != nil {
		return err
	}
	return s.deps.Notifications.Notify(ctx, tx, notification.Request{
		UserID:      userID,
		Category:    notification.CategoryAccount,
		MessageID:   messageID,
		Data:        map[string]any{"DueAt": dueAt},
		ChangedTags: []string{event.TagWallet},
		SMS:         notification.SMSAlways,
	})
}
