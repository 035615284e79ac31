package operation

import (
	"context"
	"fmt"
	"time"

	"agaseke/server/internal/database"
)

type settlement struct {
	operation Operation
	result    Result
	// requiresSingleAttempt skips the settlement if another worker recorded a
	// second attempt, which may have paid.
	requiresSingleAttempt bool
	// verifyAt schedules a comparison with the provider's result.
	verifyAt *time.Time
}

// applySettlement is the only status change. It reports whether the operation
// was still pending, and calls settle only then.
func (s *Service) applySettlement(ctx context.Context, tx *database.Tx, settlement settlement, settle SettleFunc) (bool, error) {
	operation := settlement.operation
	operation.Status = settlement.result.getStatus()
	operation.FailureReason = settlement.result.FailureReason
	operation.SettledAt = new(s.clock.Now())
	operation.NextCheckAt = settlement.verifyAt
	operation.LeasedUntil = nil

	update := tx.WithContext(ctx).Model(&operation).Where("status = ?", StatusPending)
	if settlement.requiresSingleAttempt {
		update = update.Where("attempt_count = 1")
	}
	update = update.Select(
		"status", "failure_reason", "last_error", "is_accepted", "server_correlation_id", "provider_reference",
		"manual_reference", "poll_count", "poll_limit", "next_check_at", "leased_until", "settled_at",
	).Updates(&operation)
	if update.Error != nil {
		return false, fmt.Errorf("update status of operation %s: %w", operation.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return false, nil
	}
	if err := settle(ctx, tx, operation, settlement.result); err != nil {
		return false, fmt.Errorf("settle operation %s: %w", operation.ID, err)
	}
	return true, nil
}
