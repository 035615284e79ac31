package operation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

const (
	// The delay before the next check equals the operation's age, within these
	// bounds, so checks run 2, 4, 8, 16 and 32 minutes after creation.
	minCheckDelay = 120 * time.Second
	maxCheckDelay = 30 * time.Minute
	// A lease only prevents redundant provider calls. Conditional updates keep
	// the result correct when a worker outlives its lease.
	leaseDuration = 90 * time.Second
)

// claimOperation leases a due operation, or returns nil. The same statement
// schedules the next check, which therefore survives a crash, and records the
// first attempt before it is sent.
func (s *Service) claimOperation(ctx context.Context, id uuid.UUID) (*Operation, error) {
	now := s.clock.Now()
	var operation Operation
	update := s.db.WithContext(ctx).Raw(`
		UPDATE provider_operations
		SET claim_count = claim_count + 1,
			attempt_count = GREATEST(attempt_count, 1),
			leased_until = @leasedUntil,
			next_check_at = LEAST(GREATEST(CAST(@now AS timestamptz) + (@now - created_at), @earliest), @latest)
		WHERE id = @id AND next_check_at <= @now AND (leased_until IS NULL OR leased_until <= @now)
		RETURNING *`,
		map[string]any{
			"id":          id,
			"now":         now,
			"leasedUntil": now.Add(leaseDuration),
			"earliest":    now.Add(minCheckDelay),
			"latest":      now.Add(maxCheckDelay),
		}).Scan(&operation)
	if update.Error != nil {
		return nil, fmt.Errorf("claim operation %s: %w", id, update.Error)
	}
	if update.RowsAffected == 0 {
		return nil, nil
	}
	return &operation, nil
}

// releaseOperation stores what a check learned and ends its lease.
func (s *Service) releaseOperation(ctx context.Context, operation *Operation) error {
	var isDue bool
	err := s.db.WithContext(ctx).Raw(`
		UPDATE provider_operations
		SET leased_until = NULL, is_accepted = ?, server_correlation_id = ?, provider_reference = ?,
			poll_count = ?, poll_limit = ?, last_error = ?,
			failure_reason = CASE WHEN status = 'pending' THEN ? ELSE failure_reason END
		WHERE id = ? AND claim_count = ?
		RETURNING COALESCE(next_check_at <= ?, false)`,
		operation.IsAccepted, operation.ServerCorrelationID, operation.ProviderReference,
		operation.PollCount, operation.PollLimit, operation.LastError, operation.FailureReason,
		operation.ID, operation.ClaimCount, s.clock.Now()).Scan(&isDue).Error
	if err != nil {
		return fmt.Errorf("release operation %s: %w", operation.ID, err)
	}
	// The task of a callback that arrived during the lease could not claim the operation.
	if isDue {
		s.enqueueOperation(ctx, operation.Provider, operation.ID)
	}
	return nil
}
