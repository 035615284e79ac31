package operation

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/provider"
)

const (
	unresolvedAge = 30 * time.Minute
	// UnresolvedPageSize is the most rows that ListUnresolved returns.
	UnresolvedPageSize = 100
)

// Errors of SettleManually and ClearFlag.
var (
	ErrNotFound         = errors.New("operation does not exist")
	ErrAlreadySettled   = errors.New("operation is already settled")
	ErrMissingReference = errors.New("manual settlement requires the provider's reference")
	ErrMissingToken     = errors.New("successful electricity purchase requires a token")
	ErrUnexpectedToken  = errors.New("only a successful electricity purchase has a token")
)

// ListUnresolved returns operations that are flagged or have been pending for
// 30 minutes, oldest first. afterID is the previous page's last ID, or uuid.Nil.
func (s *Service) ListUnresolved(ctx context.Context, afterID uuid.UUID) ([]Operation, error) {
	return gorm.G[Operation](s.db).
		Where("id > ?", afterID).
		Where("flag <> '' OR (status = 'pending' AND created_at <= ?)", s.clock.Now().Add(-unresolvedAge)).
		Order("id").Limit(UnresolvedPageSize).Find(ctx)
}

// SettleManually applies a result that an operator obtained from the provider.
// It runs in the caller's tx, with the audit record. No later attempt is sent,
// and an attempt that was already sent is verified afterwards.
func (s *Service) SettleManually(ctx context.Context, tx *database.Tx, id uuid.UUID, result Result, settle SettleFunc) error {
	result.ProviderReference = strings.TrimSpace(result.ProviderReference)
	if result.ProviderReference == "" {
		return ErrMissingReference
	}
	operation, err := gorm.G[Operation](tx.DB, database.RowLock).Where("id = ?", id).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("lock operation %s: %w", id, err)
	}
	requiresToken := result.IsSuccess && operation.Product == provider.ProductElectricity
	if requiresToken && len(result.Tokens) == 0 {
		return ErrMissingToken
	}
	if !requiresToken && len(result.Tokens) > 0 {
		return ErrUnexpectedToken
	}
	if !result.IsSuccess {
		result.FailureReason = cmp.Or(result.FailureReason, provider.ReasonProviderRefused)
	}

	operation.ManualReference = result.ProviderReference
	manual := settlement{operation: operation, result: result}
	if operation.AttemptCount > 0 {
		manual.verifyAt = new(s.clock.Now().Add(minCheckDelay))
	}
	isSettled, err := s.applySettlement(ctx, tx, manual, settle)
	if err != nil {
		return err
	}
	if !isSettled {
		return ErrAlreadySettled
	}
	return s.ClearFlag(ctx, tx, id)
}

// ClearFlag marks a flagged operation as reviewed.
func (s *Service) ClearFlag(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	rowCount, err := gorm.G[Operation](tx.DB).Where("id = ?", id).Update(ctx, "flag", "")
	if err != nil {
		return fmt.Errorf("clear flag of operation %s: %w", id, err)
	}
	if rowCount == 0 {
		return ErrNotFound
	}
	return nil
}

// ListByTransaction returns a transaction's operations, oldest first.
func ListByTransaction(ctx context.Context, db *gorm.DB, transactionID uuid.UUID) ([]Operation, error) {
	return gorm.G[Operation](db).Where("transaction_id = ?", transactionID).Order("id").Find(ctx)
}
