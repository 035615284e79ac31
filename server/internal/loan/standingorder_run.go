package loan

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/payment"
)

// TaskRunStandingOrders is the task type that Service.RunStandingOrders handles.
const TaskRunStandingOrders = "loan:standing-orders"

const (
	// Few tasks of small batches leave workers free for SMS and mail, however many orders are due.
	standingOrderTaskCount = 4
	standingOrderBatchSize = 50
	leaseDuration          = 5 * time.Minute
	retryInterval          = time.Hour
	resultPaid             = "paid"
)

// retriedRefusalCodes are the refusals that the pipeline returns before it writes anything.
var retriedRefusalCodes = []string{"insufficient_balance", "daily_limit_exceeded", "wallet_frozen"}

// HasDueStandingOrders reports whether any order awaits an attempt.
func (s *Service) HasDueStandingOrders(ctx context.Context) (bool, error) {
	var isAnyDue bool
	err := s.deps.DB.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM standing_orders WHERE is_active AND next_attempt_at <= ?)", s.deps.Clock.Now()).
		Scan(&isAnyDue).Error
	return isAnyDue, err
}

// EnqueueStandingOrders starts the tasks that run the due standing orders, if there are any.
func (s *Service) EnqueueStandingOrders(ctx context.Context) error {
	isAnyDue, err := s.HasDueStandingOrders(ctx)
	if err != nil || !isAnyDue {
		return err
	}
	for range standingOrderTaskCount {
		s.deps.Queue.Enqueue(ctx, TaskRunStandingOrders, uuid.Nil)
	}
	return nil
}

// RunStandingOrders leases and runs one batch of due orders, then enqueues the next batch.
// An order that returns an error is attempted again when its lease ends.
func (s *Service) RunStandingOrders(ctx context.Context, _ uuid.UUID) error {
	now := s.deps.Clock.Now()
	var loanIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Raw(`
		UPDATE standing_orders SET leased_until = ?
		WHERE loan_id = ANY (ARRAY(
			SELECT loan_id FROM standing_orders
			WHERE is_active AND next_attempt_at <= ? AND (leased_until IS NULL OR leased_until <= ?)
			ORDER BY next_attempt_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		))
		RETURNING loan_id`, now.Add(leaseDuration), now, now, standingOrderBatchSize).Scan(&loanIDs).Error
	if err != nil || len(loanIDs) == 0 {
		return err
	}
	err = database.TransactEach(ctx, s.deps.DB, loanIDs, s.runStandingOrder)
	s.deps.Queue.Enqueue(ctx, TaskRunStandingOrders, uuid.Nil)
	return err
}

// runStandingOrder makes one attempt. The payment and the order's next attempt time commit
// together under the loan's lock, so a second worker finds nothing due.
func (s *Service) runStandingOrder(ctx context.Context, tx *database.Tx, loanID uuid.UUID) error {
	borrower, err := getBorrower(ctx, tx, loanID)
	if err != nil {
		return err
	}
	if _, err := ledger.LockWallets(ctx, tx, borrower.ID); err != nil {
		return err
	}
	loan, err := lockLoan(ctx, tx, "id = ?", loanID)
	if err != nil {
		return err
	}
	now := s.deps.Clock.Now()
	order, err := FindStandingOrder(ctx, tx.DB, loanID)
	if err != nil || !order.IsActive || order.NextAttemptAt.After(now) {
		return err
	}

	outstandingAmount := loan.Installments.SumOutstanding()
	order.LastAmount, order.LastAttemptAt, order.LeasedUntil = min(order.Amount, outstandingAmount), &now, nil
	_, err = s.deps.Payments.PostOrder(ctx, tx, payment.Order{
		Definition: s.defineRepayment(),
		Payer:      borrower,
		Recipient:  loan.buildRecipient(borrower.Language),
		Amount:     order.LastAmount,
	})
	switch code := apperror.GetCode(err); {
	case err == nil:
		err = s.recordPaidRun(ctx, tx, loan, order, outstandingAmount-order.LastAmount)
	case slices.Contains(retriedRefusalCodes, code):
		err = s.recordRefusedRun(ctx, tx, loan, order, code)
	}
	if err != nil {
		return err
	}
	return tx.WithContext(ctx).Save(order).Error
}

func (s *Service) recordPaidRun(ctx context.Context, tx *database.Tx, loan Loan, order *StandingOrder, outstandingAmount int64) error {
	order.LastResult = resultPaid
	order.IsActive = outstandingAmount > 0
	order.PaidScheduledAt = new(order.ScheduledAt)
	// Counting from ScheduledAt, not from now, makes up every month that downtime skipped.
	order.scheduleRunAfter(order.ScheduledAt)
	return s.notify(ctx, tx, loan, "standing_order_paid", notification.SMSNever,
		map[string]any{"Amount": order.LastAmount, "OutstandingAmount": outstandingAmount})
}

// recordRefusedRun retries at each hour of the day of the first refusal, and notifies of that one only.
func (s *Service) recordRefusedRun(ctx context.Context, tx *database.Tx, loan Loan, order *StandingOrder, refusalCode string) error {
	now := *order.LastAttemptAt
	isFirstRefusal := order.RetryUntil == nil
	if isFirstRefusal {
		order.RetryUntil = new(clock.GetDayStart(now).AddDate(0, 0, 1))
	}
	order.LastResult = refusalCode
	order.NextAttemptAt = now.Truncate(retryInterval).Add(retryInterval)
	if !order.NextAttemptAt.Before(*order.RetryUntil) {
		order.scheduleRunAfter(order.ScheduledAt)
	}
	s.publishChange(tx, loan)
	if !isFirstRefusal {
		return nil
	}
	return s.notify(ctx, tx, loan, "standing_order_missed", notification.SMSWhenDisconnected,
		map[string]any{"Amount": order.LastAmount, "Cause": refusalCode, "IsRetrying": order.RetryUntil != nil})
}
