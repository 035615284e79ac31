package operation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/queue"
)

// TaskProcess is the queue task that Service.Process handles.
const TaskProcess = "operation:process"

const (
	callbackPath = "/v1/provider-callbacks/"
	// maxCallbackCount bounds the checks that callbacks can trigger for one operation.
	maxCallbackCount = 5
	overdueBatchSize = 1000
	// maxClockSkew backdates immediate work, so that it is due on an instance
	// whose clock is behind.
	maxClockSkew = 5 * time.Second
)

// Service creates and processes operations. Any number of instances may run.
type Service struct {
	db              *gorm.DB
	clock           clock.Clock
	queue           *queue.Queue
	client          *provider.Client
	callbackBaseURL string
}

// NewService returns a Service. Providers reach this server at callbackBaseURL,
// which excludes /v1.
func NewService(db *gorm.DB, clock clock.Clock, queue *queue.Queue, client *provider.Client, callbackBaseURL string) *Service {
	return &Service{
		db:              db,
		clock:           clock,
		queue:           queue,
		client:          client,
		callbackBaseURL: strings.TrimSuffix(callbackBaseURL, "/"),
	}
}

// ListPartitions returns the queue partitions of TaskProcess: one for each provider,
// so that a provider that hangs delays only its own operations.
func ListPartitions() []string {
	partitions := make([]string, len(provider.Names))
	for index, name := range provider.Names {
		partitions[index] = string(name)
	}
	return partitions
}

// Create inserts a pending operation in tx, and enqueues it after the commit.
func (s *Service) Create(ctx context.Context, tx *database.Tx, request Request) error {
	now := s.clock.Now()
	operation := Operation{
		ID:              database.NewID(),
		TransactionID:   request.TransactionID,
		Reference:       request.Reference,
		Kind:            request.Kind,
		Provider:        request.Account.Provider,
		AccountNumber:   request.Account.Number,
		InstitutionCode: request.Account.InstitutionCode,
		Amount:          request.Amount,
		Product:         request.Product,
		ProductCode:     request.ProductCode,
		Status:          StatusPending,
		NextCheckAt:     new(now.Add(-maxClockSkew)),
		CreatedAt:       now,
	}
	if err := gorm.G[Operation](tx.DB).Create(ctx, &operation); err != nil {
		return fmt.Errorf("create operation for transaction %s: %w", request.TransactionID, err)
	}
	tx.AfterCommit(func() { s.enqueueOperation(ctx, operation.Provider, operation.ID) })
	return nil
}

// HandleCallback makes a status request due. Callbacks are unsigned, so their
// body is never read, and an unknown id is not an error. A settled operation is
// checked too, to detect a contradictory result.
func (s *Service) HandleCallback(ctx context.Context, id uuid.UUID) error {
	now := s.clock.Now()
	var operation Operation
	update := s.db.WithContext(ctx).Raw(`
		UPDATE provider_operations SET next_check_at = ?, callback_count = callback_count + 1
		WHERE id = ? AND attempt_count > 0 AND callback_count < ?
			AND (next_check_at IS NULL OR next_check_at > ?)
		RETURNING provider`,
		now.Add(-maxClockSkew), id, maxCallbackCount, now).Find(&operation)
	if update.Error != nil {
		return fmt.Errorf("record callback of operation %s: %w", id, update.Error)
	}
	if update.RowsAffected > 0 {
		s.enqueueOperation(ctx, operation.Provider, id)
	}
	return nil
}

// EnqueueOverdue enqueues at most overdueBatchSize due operations of each provider, longest due first.
func (s *Service) EnqueueOverdue(ctx context.Context) error {
	for _, providerName := range provider.Names {
		if err := s.enqueueOverdueOf(ctx, providerName); err != nil {
			return fmt.Errorf("enqueue overdue operations of %s: %w", providerName, err)
		}
	}
	return nil
}

func (s *Service) enqueueOverdueOf(ctx context.Context, providerName provider.Name) error {
	now := s.clock.Now()
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&Operation{}).
		Where("provider = ? AND next_check_at <= ? AND (leased_until IS NULL OR leased_until <= ?)", providerName, now, now).
		Order("next_check_at").Limit(overdueBatchSize).Pluck("id", &ids).Error
	if err != nil || len(ids) == 0 {
		return err
	}
	// While a provider hangs, each run would add the same operations to its partition again.
	waitingCount, err := s.queue.CountWaiting(string(providerName))
	if err != nil || waitingCount >= overdueBatchSize {
		return err
	}
	for _, id := range ids {
		if err := ctx.Err(); err != nil {
			return err
		}
		s.enqueueOperation(ctx, providerName, id)
	}
	return nil
}

func (s *Service) enqueueOperation(ctx context.Context, providerName provider.Name, id uuid.UUID) {
	s.queue.EnqueueIn(ctx, string(providerName), TaskProcess, id)
}
