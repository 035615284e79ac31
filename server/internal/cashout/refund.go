package cashout

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
)

const expiryBatchSize = 1000

type cashOutKey struct {
	UserID        uuid.UUID
	TransactionID uuid.UUID
}

// Cancel refunds the user's cash-out and returns its failed transaction. It is safe to repeat.
func (s *Service) Cancel(ctx context.Context, userID, transactionID uuid.UUID) (payment.Transaction, error) {
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		return s.refundIfActive(ctx, tx, cashOutKey{UserID: userID, TransactionID: transactionID}, statusCancelled)
	})
	if err != nil {
		return payment.Transaction{}, err
	}
	transaction, err := s.payments.GetTransaction(ctx, userID, transactionID)
	if err == nil && transaction.Status != payment.StatusFailed {
		return payment.Transaction{}, createNotActiveError(statusRedeemed)
	}
	return transaction, err
}

// RefundExpired refunds at most expiryBatchSize expired cash-outs, oldest first.
func (s *Service) RefundExpired(ctx context.Context) error {
	var keys []cashOutKey
	err := s.db.WithContext(ctx).Model(&cashOut{}).Where("status = 'active' AND expires_at <= ?", s.clock.Now()).
		Order("expires_at").Limit(expiryBatchSize).Find(&keys).Error
	if err != nil {
		return err
	}
	return database.TransactEach(ctx, s.db, keys, func(ctx context.Context, tx *database.Tx, key cashOutKey) error {
		return s.refundIfActive(ctx, tx, key, statusExpired)
	})
}

func (s *Service) refundIfActive(ctx context.Context, tx *database.Tx, key cashOutKey, finalStatus status) error {
	if _, err := ledger.LockWallets(ctx, tx, key.UserID); err != nil {
		return err
	}
	row, err := gorm.G[cashOut](tx.DB).Where("transaction_id = ? AND user_id = ?", key.TransactionID, key.UserID).Take(ctx)
	if err != nil || row.Status != statusActive {
		return err
	}
	return s.refund(ctx, tx, row, finalStatus)
}

func (s *Service) refund(ctx context.Context, tx *database.Tx, row cashOut, finalStatus status) error {
	row.Status = finalStatus
	transaction, err := storeFinalStatus(ctx, tx, row)
	if err != nil {
		return err
	}
	return s.payments.FailPending(ctx, tx, transaction, "cashout_"+string(finalStatus))
}

// storeFinalStatus stores row, and returns the pending transaction for the caller to settle.
func storeFinalStatus(ctx context.Context, tx *database.Tx, row cashOut) (payment.Transaction, error) {
	if err := tx.WithContext(ctx).Save(&row).Error; err != nil {
		return payment.Transaction{}, err
	}
	return gorm.G[payment.Transaction](tx.DB).Where("id = ?", row.TransactionID).Take(ctx)
}

func createNotActiveError(finalStatus status) error {
	return apperror.Conflict("cashout_not_active", "cash-out is %s", finalStatus).With("status", finalStatus)
}
