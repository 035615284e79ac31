package queue_test

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"agaseke/server/internal/queue"
)

func TestHungSweepOccupiesAtMostThreeWorkers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		defer close(release)
		handle := queue.NewSweepHandler(func(context.Context) (bool, error) {
			<-release
			return false, nil
		})
		var returnedCount atomic.Int32

		for range 10 {
			go func() {
				assert.NoError(t, handle(t.Context(), uuid.Nil))
				returnedCount.Add(1)
			}()
			time.Sleep(time.Second)
		}

		assert.EqualValues(t, 7, returnedCount.Load())
	})
}
