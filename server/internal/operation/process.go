package operation

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/provider"
)

// verificationPeriod bounds the checks of a settled operation for which the
// provider gives no final result.
const verificationPeriod = 7 * 24 * time.Hour

// Process runs one check of the operation if it is due, and calls settle if the
// result is final. It is idempotent, and holds no database connection during a
// provider call. A provider error is logged and leaves the operation pending.
func (s *Service) Process(ctx context.Context, id uuid.UUID, settle SettleFunc) error {
	operation, err := s.claimOperation(ctx, id)
	if err != nil || operation == nil {
		return err
	}
	if operation.Status != StatusPending {
		return errors.Join(s.verifyOperation(ctx, operation), s.releaseOperation(ctx, operation))
	}
	isSettled, err := s.resolveOperation(ctx, operation, settle)
	if isSettled {
		return nil
	}
	return errors.Join(err, s.releaseOperation(ctx, operation))
}

// resolveOperation checks a pending operation and reports whether it settled it.
func (s *Service) resolveOperation(ctx context.Context, operation *Operation, settle SettleFunc) (bool, error) {
	if operation.FailureReason != "" {
		return s.settleRefusal(ctx, operation, settle)
	}

	status, err := s.checkProvider(ctx, operation)
	operation.recordError(ctx, err)
	// After the first attempt, no HTTP error fails an operation: an earlier attempt may have paid.
	if refusal, ok := errors.AsType[*provider.RefusalError](err); ok && operation.AttemptCount == 1 {
		operation.FailureReason = operation.getCustomerReason(refusal.Reason)
		return s.settleRefusal(ctx, operation, settle)
	}
	if err != nil || status.State == provider.StatePending {
		return false, nil //nolint:nilerr // err is stored in LastError, and the next check retries.
	}

	result := Result{
		IsSuccess:         status.State == provider.StateSucceeded,
		FailureReason:     operation.getCustomerReason(status.FailureReason),
		Tokens:            status.Tokens,
		Units:             status.Units,
		ProviderReference: operation.ProviderReference,
	}
	if result.IsSuccess && !status.HasAmount(operation.Amount) {
		return false, s.flagOperation(ctx, operation.ID, FlagAmountMismatch)
	}
	if result.IsSuccess && operation.Product == provider.ProductElectricity && len(result.Tokens) == 0 {
		return false, s.flagOperation(ctx, operation.ID, FlagMissingToken)
	}

	isSettled, err := s.settleInTransaction(ctx, settlement{operation: *operation, result: result}, settle)
	if err == nil && !isSettled {
		err = s.flagIfContradictory(ctx, operation.ID, result)
	}
	return isSettled, err
}

func (s *Service) settleRefusal(ctx context.Context, operation *Operation, settle SettleFunc) (bool, error) {
	return s.settleInTransaction(ctx, settlement{
		operation:             *operation,
		result:                Result{FailureReason: operation.FailureReason},
		requiresSingleAttempt: true,
	}, settle)
}

func (s *Service) settleInTransaction(ctx context.Context, settlement settlement, settle SettleFunc) (bool, error) {
	var isSettled bool
	err := database.Transact(ctx, s.db, func(tx *database.Tx) (err error) {
		isSettled, err = s.applySettlement(ctx, tx, settlement, settle)
		return err
	})
	return isSettled && err == nil, err
}

// verifyOperation compares a settled operation with the provider's result.
func (s *Service) verifyOperation(ctx context.Context, operation *Operation) error {
	status, err := s.checkProvider(ctx, operation)
	operation.recordError(ctx, err)
	isFinal := err == nil && status.State != provider.StatePending
	if isFinal {
		result := Result{IsSuccess: status.State == provider.StateSucceeded}
		if err := s.flagIfContradictory(ctx, operation.ID, result); err != nil {
			return err
		}
	}

	isExpired := s.clock.Now().Sub(*operation.SettledAt) > verificationPeriod
	if !isFinal && !isExpired && !errors.Is(err, provider.ErrNotFound) {
		return nil
	}
	// A changed callback_count means that a newer callback needs its own check.
	return s.db.WithContext(ctx).Exec(
		"UPDATE provider_operations SET next_check_at = NULL WHERE id = ? AND callback_count = ?",
		operation.ID, operation.CallbackCount).Error
}

// flagIfContradictory flags an operation that was settled with the opposite of result.
func (s *Service) flagIfContradictory(ctx context.Context, id uuid.UUID, result Result) error {
	var settledStatus Status
	err := s.db.WithContext(ctx).Raw("SELECT status FROM provider_operations WHERE id = ?", id).Scan(&settledStatus).Error
	if err != nil || settledStatus == result.getStatus() {
		return err
	}
	return s.flagOperation(ctx, id, FlagContradictoryResult)
}

func (s *Service) flagOperation(ctx context.Context, id uuid.UUID, flag Flag) error {
	slog.ErrorContext(ctx, "provider operation needs review", "id", id, "flag", flag)
	if err := s.db.WithContext(ctx).Exec("UPDATE provider_operations SET flag = ? WHERE id = ?", flag, id).Error; err != nil {
		return fmt.Errorf("set flag %s on operation %s: %w", flag, id, err)
	}
	return nil
}

func (operation *Operation) recordError(ctx context.Context, err error) {
	operation.LastError = ""
	if err != nil {
		operation.LastError = err.Error()
		slog.WarnContext(ctx, "provider call failed", "id", operation.ID, "provider", operation.Provider, "error", err)
	}
}

// getCustomerReason hides a shortage in Agaseke's own account at the provider,
// which the customer would read as their own.
func (operation *Operation) getCustomerReason(reason provider.FailureReason) provider.FailureReason {
	if reason == provider.ReasonInsufficientFunds && operation.Kind != KindCollection {
		return provider.ReasonProviderRefused
	}
	return reason
}
