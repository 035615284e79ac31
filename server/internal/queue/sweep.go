package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// sweepDelay is how long a sweep's task waits for more rows before it reads them.
	sweepDelay = 50 * time.Millisecond
	// maxRunningSweepCount keeps a hung gateway from occupying the workers that other sweeps and standing orders need.
	maxRunningSweepCount = 2
)

// Sweep handles one batch of a table's due rows, and reports whether the batch was full.
// It must be safe to run concurrently.
type Sweep func(ctx context.Context) (isBatchFull bool, err error)

// RequestSweep asks a worker to handle the rows committed so far. Requests within sweepDelay
// share one task, which cannot start its sweep before the last of them.
func (q *Queue) RequestSweep(ctx context.Context, taskType string) {
	now := time.Now() //nolint:forbidigo // The worker's delay is in real time.
	q.mutex.Lock()
	isEnqueued := now.Sub(q.sweepEnqueuedAt[taskType]) < sweepDelay
	if !isEnqueued {
		q.sweepEnqueuedAt[taskType] = now
	}
	q.mutex.Unlock()
	if !isEnqueued {
		q.Enqueue(ctx, taskType, uuid.Nil)
	}
}

// EnqueueSweepIfDue enqueues a sweep's task if dueRows selects any row.
func (q *Queue) EnqueueSweepIfDue(ctx context.Context, taskType string, dueRows *gorm.DB) error {
	var ids []uuid.UUID
	if err := dueRows.WithContext(ctx).Limit(1).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("find a due row of %s: %w", taskType, err)
	}
	if len(ids) > 0 {
		q.Enqueue(ctx, taskType, uuid.Nil)
	}
	return nil
}

// NewSweepHandler returns the handler of RequestSweep's task. It repeats sweep while its batches are full.
func NewSweepHandler(sweep Sweep) Handler {
	waiting := make(chan struct{}, 1)
	running := make(chan struct{}, maxRunningSweepCount)
	return func(ctx context.Context, _ uuid.UUID) error {
		time.Sleep(sweepDelay)
		select {
		case waiting <- struct{}{}:
		default:
			// The waiting task starts its sweep later, so it will read this task's rows.
			return nil
		}
		running <- struct{}{}
		<-waiting
		defer func() { <-running }()
		for {
			isBatchFull, err := sweep(ctx)
			if !isBatchFull {
				return err
			}
			if err != nil {
				slog.ErrorContext(ctx, "sweep batch", "error", err)
			}
		}
	}
}
