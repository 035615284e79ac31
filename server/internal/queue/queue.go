// Package queue delivers tasks through asynq. PostgreSQL is the record of pending work:
// a task only names a row or starts a sweep of a table, and
// a scheduled job enqueues the rows that are overdue.
package queue

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout = 2 * time.Second
	taskTimeout    = 2 * time.Minute
)

// Queue enqueues tasks on one asynq queue.
type Queue struct {
	client *asynq.Client
	name   string

	mutex sync.Mutex
	// sweepEnqueuedAt holds the time of the last task of each type that RequestSweep enqueued.
	sweepEnqueuedAt map[string]time.Time
}

// New returns the queue called name.
func New(redisClient *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), name: name, sweepEnqueuedAt: map[string]time.Time{}}
}

// Enqueue asks a worker to handle the row id. A failure is only logged: it delays the work
// until the scheduled job enqueues the row again.
func (q *Queue) Enqueue(ctx context.Context, taskType string, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, id[:], asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		slog.WarnContext(ctx, "enqueue task", "type", taskType, "id", id, "error", err)
	}
}
