package guest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
)

const (
	// OwedRefundPageSize is the most rows that ListOwedRefunds returns.
	OwedRefundPageSize = 100
	refundBatchSize    = 100
)

// isRefundDue excludes a purchase with an operation that awaits review: the provider may have paid it.
const isRefundDue = `next_refund_at <= ? AND NOT EXISTS (
	SELECT FROM provider_operations o WHERE o.transaction_id = guest_purchases.transaction_id AND flag <> ''
)`

// refundRetryDelays follow the first failed refunds. After the last one, only an operator retries.
var refundRetryDelays = []time.Duration{10 * time.Minute, time.Hour, 6 * time.Hour, 24 * time.Hour}

// ListOwedRefunds returns the guest purchases whose refund the provider has not confirmed,
// oldest first. afterID is the previous page's last TransactionID, or uuid.Nil.
func (s *Service) ListOwedRefunds(ctx context.Context, afterID uuid.UUID) ([]Purchase, error) {
	purchases, err := gorm.G[Purchase](s.deps.DB).
		Where("transaction_id > ? AND stage IN ('refunding', 'refund_failed')", afterID).
		Order("transaction_id").Limit(OwedRefundPageSize).Find(ctx)
	if err != nil {
		return nil, err
	}
	for index, purchase := range purchases {
		if purchases[index].Transaction, err = payment.GetTransactionByID(ctx, s.deps.DB, purchase.TransactionID); err != nil {
			return nil, err
		}
	}
	return purchases, nil
}

// RetryRefund sends a failed refund again, in the caller's tx. It refuses a refund that is in progress or paid.
func (s *Service) RetryRefund(ctx context.Context, tx *database.Tx, transactionID uuid.UUID) error {
	purchase, err := gorm.G[Purchase](tx.DB, database.RowLock).Where("transaction_id = ?", transactionID).Take(ctx)
	if err != nil {
		return err
	}
	if purchase.Stage != StageRefundFailed {
		return apperror.Conflict("invalid_request", "guest purchase %s is at stage %s, expected %s", transactionID, purchase.Stage, StageRefundFailed)
	}
	if purchase.Transaction, err = payment.GetTransactionByID(ctx, tx.DB, transactionID); err != nil {
		return err
	}
	return s.startRefund(ctx, tx, &purchase, StageRefundFailed)
}

// RetryDueRefunds retries at most refundBatchSize failed refunds.
func (s *Service) RetryDueRefunds(ctx context.Context) error {
	var transactionIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Model(&Purchase{}).Where(isRefundDue, s.deps.Clock.Now()).
		Order("next_refund_at").Limit(refundBatchSize).Pluck("transaction_id", &transactionIDs).Error
	if err != nil {
		return err
	}
	return database.TransactEach(ctx, s.deps.DB, transactionIDs, s.retryRefundIfDue)
}

func (s *Service) retryRefundIfDue(ctx context.Context, tx *database.Tx, transactionID uuid.UUID) error {
	due, err := gorm.G[Purchase](tx.DB, database.RowLockOrSkip).
		Where("transaction_id = ?", transactionID).Where(isRefundDue, s.deps.Clock.Now()).Find(ctx)
	if err != nil || len(due) == 0 {
		return err
	}
	return s.RetryRefund(ctx, tx, transactionID)
}

func (s *Service) startRefund(ctx context.Context, tx *database.Tx, purchase *Purchase, expectedStage Stage) error {
	purchase.RefundAttemptCount++
	purchase.NextRefundAt = nil
	if err := purchase.changeStage(ctx, tx, expectedStage, StageRefunding); err != nil {
		return err
	}
	return s.deps.Operations.Create(ctx, tx, purchase.buildPayerRequest(operation.KindPayout))
}

func (s *Service) completeRefund(ctx context.Context, tx *database.Tx, purchase *Purchase) error {
	if err := purchase.changeStage(ctx, tx, StageRefunding, StageRefunded); err != nil {
		return err
	}
	entries := ledger.ListTransferEntries(ledger.ClearingAccount, ledger.ProviderAccount, purchase.Transaction.GetTotal())
	if err := s.postEntries(ctx, tx, purchase, entries); err != nil {
		return err
	}
	return s.sendSMS(ctx, tx, purchase, "guest.refunded")
}

// failRefund leaves the money in clearing. The payer is told once that it is owed.
func (s *Service) failRefund(ctx context.Context, tx *database.Tx, purchase *Purchase) error {
	if purchase.RefundAttemptCount <= len(refundRetryDelays) {
		purchase.NextRefundAt = new(s.deps.Clock.Now().Add(refundRetryDelays[purchase.RefundAttemptCount-1]))
	}
	if err := purchase.changeStage(ctx, tx, StageRefunding, StageRefundFailed); err != nil || purchase.RefundAttemptCount > 1 {
		return err
	}
	return s.sendSMS(ctx, tx, purchase, "guest.refund_owed")
}
