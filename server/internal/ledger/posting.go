package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

// Entry adds Amount to an account: positive credits it, negative debits it.
type Entry struct {
	Account Account
	Amount  int64
}

// Posting is a set of entries that sum to zero.
type Posting struct {
	TransactionID uuid.UUID
	PostedAt      time.Time
	Entries       []Entry
}

type entryRow struct {
	PostingID     uuid.UUID
	TransactionID uuid.UUID
	AccountKind   AccountKind
	OwnerID       uuid.UUID
	Amount        int64
	CreatedAt     time.Time
}

// Post writes the posting and updates the wallet balances, in the caller's transaction.
// Entries of zero are skipped. The database refuses a negative wallet balance; callers
// check it first under LockWallets, to refuse with a cause.
func Post(ctx context.Context, tx *database.Tx, posting Posting) error {
	postingID := database.NewID()
	rows := make([]entryRow, 0, len(posting.Entries))
	var sum int64
	for _, entry := range posting.Entries {
		if entry.Amount == 0 {
			continue
		}
		sum += entry.Amount
		rows = append(rows, entryRow{
			PostingID:     postingID,
			TransactionID: posting.TransactionID,
			AccountKind:   entry.Account.Kind,
			OwnerID:       entry.Account.OwnerID,
			Amount:        entry.Amount,
			CreatedAt:     posting.PostedAt,
		})
	}
	if sum != 0 {
		return fmt.Errorf("entries of transaction %s sum to %d, expected 0", posting.TransactionID, sum)
	}
	for _, row := range rows {
		if row.AccountKind != KindWallet {
			continue
		}
		if err := addToBalance(ctx, tx, row.OwnerID, row.Amount); err != nil {
			return err
		}
	}
	return tx.WithContext(ctx).Table("ledger_entries").Create(&rows).Error
}

func addToBalance(ctx context.Context, tx *database.Tx, userID uuid.UUID, amount int64) error {
	result := tx.WithContext(ctx).Exec("UPDATE wallets SET balance = balance + ? WHERE user_id = ? AND status <> ?", amount, userID, WalletClosed)
	if result.Error != nil {
		return fmt.Errorf("add %d to wallet %s: %w", amount, userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Refused("wallet_closed", "wallet %s is closed", userID)
	}
	return nil
}
