package queue

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerConcurrency = 16
	idlePollInterval  = 50 * time.Millisecond
)

// Handler handles the row id. It must be idempotent: a task can be delivered more than once.
type Handler func(ctx context.Context, id uuid.UUID) error

// StartWorker handles the tasks of the queue called name, by task type, until stop is called.
func StartWorker(redisClient *redis.Client, name string, handlers map[string]Handler) (stop func(), err error) {
	mux := asynq.NewServeMux()
	for taskType, handler := range handlers {
		mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
			id, err := uuid.FromBytes(task.Payload())
			if err == nil {
				err = handler(ctx, id)
			}
			if err != nil {
				slog.ErrorContext(ctx, "handle task", "type", taskType, "id", id, "error", err)
			}
			// The row keeps its own retry schedule, so asynq neither retries nor archives the task.
			return nil
		})
	}
	worker := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{name: 1},
		TaskCheckInterval: idlePollInterval,
		LogLevel:          asynq.ErrorLevel,
	})
	return worker.Shutdown, worker.Start(mux)
}
