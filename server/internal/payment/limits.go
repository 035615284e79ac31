package payment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/ledger"
)

// checkWallet refuses an order that the wallet's status, limits or balance forbid.
// Limits come before the balance, because adding money would not lift them.
// createdAt selects the day whose limit applies: the wait for the wallet's lock can pass midnight.
func checkWallet(ctx context.Context, db *gorm.DB, wallet ledger.Wallet, order Order, createdAt time.Time) error {
	if wallet.Status == ledger.WalletClosed {
		return apperror.Refused("wallet_closed", "wallet %s is closed", wallet.UserID)
	}
	if order.Definition.Direction == DirectionIn {
		return nil
	}
	if wallet.Status == ledger.WalletFrozen {
		return apperror.Refused("wallet_frozen", "wallet %s is frozen", wallet.UserID)
	}
	total := order.GetTotal()
	debits, err := sumDayDebits(ctx, db, wallet.UserID, createdAt)
	if err != nil {
		return err
	}
	if wallet.IsCapped(createdAt) && order.Definition.Type != TypeLoanRepayment {
		if err := checkLimit("pin_reset_cap_exceeded", ledger.PINResetDailyLimit, debits.CappedAmount, total); err != nil {
			return err
		}
	}
	if err := checkLimit("daily_limit_exceeded", wallet.DailyOutLimit, debits.TotalAmount, total); err != nil {
		return err
	}
	if total > wallet.Balance {
		return apperror.Refused("insufficient_balance", "total %d is above balance %d", total, wallet.Balance).
			With("missingAmount", total-wallet.Balance)
	}
	return nil
}

func checkLimit(code string, limitAmount, spentAmount, total int64) error {
	remainingAmount := max(0, limitAmount-spentAmount)
	if total <= remainingAmount {
		return nil
	}
	return apperror.Refused(code, "total %d is above the remaining %d of today's limit %d", total, remainingAmount, limitAmount).
		With("limitAmount", limitAmount).
		With("remainingAmount", remainingAmount)
}

// debitSums is what a wallet has spent since the start of a day.
type debitSums struct {
	TotalAmount int64
	// CappedAmount counts towards the PIN reset cap, from which loan repayments are exempt.
	CappedAmount int64
}

func sumDayDebits(ctx context.Context, db *gorm.DB, userID uuid.UUID, instant time.Time) (debitSums, error) {
	var sums debitSums
	err := db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(amount + fee), 0) AS total_amount,
		       coalesce(sum(amount + fee) FILTER (WHERE type <> ?), 0) AS capped_amount
		FROM transactions
		WHERE user_id = ? AND direction = 'out' AND created_at >= ? AND status IN ('pending', 'success') AND type <> ?`,
		TypeLoanRepayment, userID, clock.GetDayStart(instant), TypeReversal,
	).Find(&sums).Error
	return sums, err
}
