package deletion

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan"
)

// Blocker is a value of DeletionBlocker in openapi.yaml.
type Blocker string

// Status says what keeps an account from being deleted.
type Status struct {
	Blockers                 []Blocker
	Balance                  int64
	IsClosingTransferAllowed bool
}

// GetStatus returns every blocker of the user's deletion.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (Status, error) {
	wallet, err := ledger.GetWallet(ctx, s.deps.DB, userID)
	if err != nil {
		return Status{}, err
	}
	status := Status{Balance: wallet.Balance}
	if status.Blockers, err = listBlockers(ctx, s.deps.DB, wallet); err != nil {
		return Status{}, err
	}
	status.IsClosingTransferAllowed, err = isTooSmallToTransfer(ctx, s.deps.DB, wallet.Balance)
	return status, err
}

func listBlockers(ctx context.Context, db *gorm.DB, wallet ledger.Wallet) ([]Blocker, error) {
	isPaymentUnresolved, err := hasUnresolvedPayment(ctx, db, wallet.UserID)
	if err != nil {
		return nil, err
	}
	obligations, err := loan.GetObligations(ctx, db, wallet.UserID)
	if err != nil {
		return nil, err
	}
	var blockers []Blocker
	addIf := func(isBlocking bool, blocker Blocker) {
		if isBlocking {
			blockers = append(blockers, blocker)
		}
	}
	// In the order that a user can resolve them: the balance may have to repay a loan.
	addIf(wallet.Status == ledger.WalletFrozen, "wallet_frozen")
	addIf(isPaymentUnresolved, "transaction_pending")
	addIf(obligations.HasOpenApplication, "application_open")
	addIf(obligations.HasActiveLoan, "loan_active")
	addIf(obligations.HasActiveSponsoredLoan, "sponsored_loan_active")
	addIf(obligations.HasUnpaidPartnerFees, "partner_fees_unpaid")
	addIf(wallet.Balance > 0, "balance_remaining")
	return blockers, nil
}

// hasUnresolvedPayment includes a settled payment that its provider contradicts: the review
// may end in a reversal, which a closed wallet would refuse.
func hasUnresolvedPayment(ctx context.Context, db *gorm.DB, userID uuid.UUID) (isUnresolved bool, err error) {
	err = db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM transactions WHERE user_id = @user AND status = 'pending')
		    OR EXISTS (
		        SELECT FROM provider_operations o JOIN transactions t ON t.id = o.transaction_id
		        WHERE o.flag <> '' AND t.user_id = @user
		    )`, map[string]any{"user": userID}).Scan(&isUnresolved).Error
	return isUnresolved, err
}
