package deletion

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/message"
	"agaseke/server/internal/user"
)

const maxAccountsPerRun = 500

// DeleteDueAccounts carries out the requests whose cancellation period has ended.
// A request that is blocked by then is cancelled, and its user is told.
func (s *Service) DeleteDueAccounts(ctx context.Context) error {
	dueAccounts, err := gorm.G[user.User](s.deps.DB).Select("id").
		Where("deletion_due_at <= ?", s.deps.Clock.Now()).Order("deletion_due_at").Limit(maxAccountsPerRun).Find(ctx)
	errs := []error{err}
	for _, due := range dueAccounts {
		err := s.transactOnAccount(ctx, due.ID, func(tx *database.Tx, account user.User, wallet ledger.Wallet) error {
			return s.deleteIfDue(ctx, tx, account, wallet)
		})
		// errWalletClosed means that another instance was first.
		if err != nil && !errors.Is(err, errWalletClosed) {
			errs = append(errs, fmt.Errorf("delete account %s: %w", due.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) deleteIfDue(ctx context.Context, tx *database.Tx, account user.User, wallet ledger.Wallet) error {
	if account.DeletionDueAt == nil || account.DeletionDueAt.After(s.deps.Clock.Now()) {
		return nil
	}
	blockers, err := listBlockers(ctx, tx.DB, wallet)
	if err != nil {
		return err
	}
	if len(blockers) > 0 {
		return s.setDueAt(ctx, tx, account.ID, nil, "deletion.blocked")
	}
	if err := s.closeAccount(ctx, tx, account); err != nil {
		return err
	}
	if err := erasePersonalData(ctx, tx, account); err != nil {
		return err
	}
	// Before the commit, so that a failure leaves the account due and the next run tries again.
	if err := s.deps.Support.RemoveFiles(account.ID); err != nil {
		return err
	}
	return s.deps.SMSOutbox.Add(ctx, tx, account.Phone, message.Localize(account.Language, "deletion.completed", nil))
}

// closeAccount also frees the phone number and national ID, which are unique among open accounts only.
func (s *Service) closeAccount(ctx context.Context, tx *database.Tx, account user.User) error {
	if err := ledger.CloseWallet(ctx, tx, account.ID); err != nil {
		return err
	}
	if err := s.deps.Auth.RevokeAllSessions(ctx, tx, account.ID); err != nil {
		return err
	}
	if account.IsPartner {
		if err := s.deps.Partners.Remove(ctx, tx, account.ID); err != nil {
			return err
		}
	}
	return tx.WithContext(ctx).Exec("UPDATE users SET closed_at = ?, deletion_due_at = NULL WHERE id = ?", s.deps.Clock.Now(), account.ID).Error
}
