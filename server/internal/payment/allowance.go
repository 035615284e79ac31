package payment

import (
	"context"

	"agaseke/server/internal/ledger"
)

// Allowance is a limit on today's debits, and how much of it is used.
type Allowance struct {
	LimitAmount int64
	SpentAmount int64
}

// GetRemainingAmount returns what the limit still allows today.
func (a Allowance) GetRemainingAmount() int64 {
	return max(0, a.LimitAmount-a.SpentAmount)
}

// GetAllowance returns the wallet's daily limit, or its PIN reset cap if less of that remains.
func (s *Service) GetAllowance(ctx context.Context, wallet ledger.Wallet) (Allowance, error) {
	debits, err := sumDayDebits(ctx, s.deps.DB, wallet.UserID, s.deps.Clock.Now())
	daily := Allowance{LimitAmount: wallet.DailyOutLimit, SpentAmount: debits.TotalAmount}
	capped := Allowance{LimitAmount: ledger.PINResetDailyLimit, SpentAmount: debits.CappedAmount}
	if wallet.IsCapped(s.deps.Clock.Now()) && capped.GetRemainingAmount() < daily.GetRemainingAmount() {
		return capped, err
	}
	return daily, err
}
