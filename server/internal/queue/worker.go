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
	workerConcurrency = 16
	idlePollInterval  = 50 * time.Millisecond
)

// Handler handles the row id. It must be idempotent: a task can be delivered more than once.
type Handler func(ctx context.Context, id uuid.UUID) error

// StartWorker handles the tasks of the queue called name, by task type, until stop is called.
// The default partition and each of partitions run workerConcurrency tasks at once, and accept every task type.
func StartWorker(redisClient *redis.Client, name string, handlers map[string]Handler, partitions ...string) (stop func(), err error) {
	var servers []*asynq.Server
	stop = func() {
		var shutdowns sync.WaitGroup
		for _, server := range servers {
			shutdowns.Go(server.Shutdown)
		}
		shutdowns.Wait()
	}
	mux := newServeMux(handlers)
	for _, partition := range append([]string{defaultPartition}, partitions...) {
		server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerConcurrency,
			Queues:            map[string]int{getAsynqName(name, partition): 1},
			TaskCheckInterval: idlePollInterval,
			LogLevel:          asynq.ErrorLevel,
		})
		if err := server.Start(mux); err != nil {
			stop()
			return nil, err
		}
		servers = append(servers, server)
	}
	return stop, nil
}

func newServeMux(handlers map[string]Handler) *asynq.ServeMux {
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
	return mux
}
