// Package queue delivers tasks through asynq. PostgreSQL is the record of pending work:
// a task only names a row or starts a sweep of a table, and
// a scheduled job enqueues the rows that are overdue.
package queue

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout   = 2 * time.Second
	taskTimeout      = 2 * time.Minute
	defaultPartition = ""
)

// Queue enqueues tasks. Each of its partitions is an asynq queue with workers of its own,
// so tasks that hang in one delay no task in another.
type Queue struct {
	client    *asynq.Client
	inspector *asynq.Inspector
	name      string

	mutex sync.Mutex
	// sweepEnqueuedAt holds the time of the last task of each type that RequestSweep enqueued.
	sweepEnqueuedAt map[string]time.Time
}

// New returns the queue called name.
func New(redisClient *redis.Client, name string) *Queue {
	return &Queue{
		client:          asynq.NewClientFromRedisClient(redisClient),
		inspector:       asynq.NewInspectorFromRedisClient(redisClient),
		name:            name,
		sweepEnqueuedAt: map[string]time.Time{},
	}
}

// Enqueue asks a worker to handle the row id. A failure is only logged: it delays the work
// until the scheduled job enqueues the row again.
func (q *Queue) Enqueue(ctx context.Context, taskType string, id uuid.UUID) {
	q.EnqueueIn(ctx, defaultPartition, taskType, id)
}

// EnqueueIn is Enqueue for the workers of partition.
func (q *Queue) EnqueueIn(ctx context.Context, partition, taskType string, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, id[:], asynq.Queue(getAsynqName(q.name, partition)), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		slog.WarnContext(ctx, "enqueue task", "type", taskType, "id", id, "error", err)
	}
}

// CountWaiting returns the number of tasks in partition that no worker has started.
func (q *Queue) CountWaiting(partition string) (int, error) {
	name := getAsynqName(q.name, partition)
	// An asynq queue exists from its first task on.
	names, err := q.inspector.Queues()
	if err != nil || !slices.Contains(names, name) {
		return 0, err
	}
	info, err := q.inspector.GetQueueInfo(name)
	if err != nil {
		return 0, err
	}
	return info.Pending, nil
}

func getAsynqName(name, partition string) string {
	if partition == defaultPartition {
		return name
	}
	return name + ":" + partition
}
