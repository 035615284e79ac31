package operation_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/queue"
)

// deleteTasks empties phoneAccount's partition and returns the number of tasks that it held.
func (f *fixture) deleteTasks(t *testing.T) int {
	t.Helper()
	taskCount, err := asynq.NewInspectorFromRedisClient(f.redisClient).DeleteAllPendingTasks(f.queueName + ":" + string(phoneAccount.Provider))
	assert.NoError(t, err)
	return taskCount
}

func TestLostCallbackIsPolledAfter120Seconds(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeLoseCallback)
	id := f.submitOperation(t, collection)

	f.processAfter(t, id, 100*time.Second)
	require.Empty(t, f.listResults())

	f.processAfter(t, id, 20*time.Second)
	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestPollDelayDoublesUpTo30Minutes(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	id := f.submitOperation(t, collection)

	var delayMinutes []int
	for range 7 {
		delay := f.getOperation(t, id).NextCheckAt.Sub(f.clock.Now())
		delayMinutes = append(delayMinutes, int(delay.Round(time.Minute).Minutes()))
		f.processAfter(t, id, delay)
	}

	assert.Equal(t, []int{2, 2, 4, 8, 16, 30, 30}, delayMinutes)
}

func TestPollLimitIsNotExceeded(t *testing.T) {
	f := newFixtureWithOptions(t, fakeprovider.OutcomeStayPending, fakeprovider.Options{PollLimit: 2})
	id := f.submitOperation(t, collection)

	for range 4 {
		f.runNextCheck(t, id)
	}

	assert.Equal(t, 2, f.fake.ListRecords()[0].PollCount)
}

func TestResultIsFoundAfterPollLimit(t *testing.T) {
	f := newFixtureWithOptions(t, fakeprovider.OutcomeStayPending, fakeprovider.Options{PollLimit: 1})
	id := f.submitOperation(t, collection)
	f.runNextCheck(t, id)
	f.fake.ReleasePending(fakeprovider.OutcomeLoseCallback)

	f.runNextCheck(t, id)

	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestForgedCallbackLeavesOperationPending(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	id := f.submitOperation(t, collection)

	f.deliverCallback(t, id)

	assert.Equal(t, 1, f.fake.ListRecords()[0].PollCount)
	assert.Empty(t, f.listResults())
}

func TestCallbacksTriggerAtMostFiveStatusRequests(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	id := f.submitOperation(t, collection)

	for range 20 {
		f.deliverCallback(t, id)
	}

	assert.Equal(t, 5, f.fake.ListRecords()[0].PollCount)
}

func TestCallbackForUnknownOperationEnqueuesNothing(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.submitOperation(t, collection)
	f.deleteTasks(t)

	require.NoError(t, f.service.HandleCallback(t.Context(), uuid.New()))

	assert.Zero(t, f.deleteTasks(t))
}

func TestCallbackDuringSubmissionIsEnqueuedAfterIt(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, collection)
	f.interceptNextRequest(func() {
		f.deliverCallback(t, id)
		f.deleteTasks(t)
	})
	f.processAfter(t, id, 0)

	f.startWorker(t)

	f.waitForResults(t, 1)
	assert.Equal(t, 1, f.getOperation(t, id).AttemptCount)
}

func TestTwoCallbacksAndPollSettleOnce(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.submitOperation(t, collection)

	var group sync.WaitGroup
	group.Go(func() { f.deliverCallback(t, id) })
	group.Go(func() { f.deliverCallback(t, id) })
	group.Go(func() { f.runNextCheck(t, id) })
	group.Wait()

	assert.Len(t, f.listResults(), 1)
}

func TestCallbackBodyDoesNotDecideResult(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeContradictCallback)
	f.startWorker(t)

	f.createOperation(t, collection)

	f.waitForResults(t, 1)
	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestRepeatedCallbackAfterSettlementSchedulesNothing(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceedSynchronously)
	id := f.submitOperation(t, payout)

	f.deliverCallback(t, id)

	assert.Nil(t, f.getOperation(t, id).NextCheckAt)
	assert.Empty(t, f.getOperation(t, id).Flag)
}

func TestContradictoryResultIsFlaggedAndNotSettled(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceedSynchronously)
	id := f.submitOperation(t, payout)
	require.True(t, f.fake.InvertResult(id.String()))

	f.deliverCallback(t, id)

	assert.Equal(t, operation.FlagContradictoryResult, f.getOperation(t, id).Flag)
	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestEnqueueOverdueReplacesLostTask(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.createOperation(t, payout)
	require.Equal(t, 1, f.deleteTasks(t))
	f.startWorker(t)

	require.NoError(t, f.service.EnqueueOverdue(t.Context()))

	f.waitForResults(t, 1)
}

func TestEnqueueOverdueSkipsOperationThatIsNotDue(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	f.submitOperation(t, payout)
	f.deleteTasks(t)

	require.NoError(t, f.service.EnqueueOverdue(t.Context()))

	assert.Zero(t, f.deleteTasks(t))
}

func TestEnqueueOverdueAddsNothingToABacklog(t *testing.T) {
	const backlogTaskCount = 1000
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)
	tasks := queue.New(f.redisClient, f.queueName)
	for range backlogTaskCount - 1 {
		tasks.EnqueueIn(t.Context(), string(payout.Account.Provider), operation.TaskProcess, id)
	}

	require.NoError(t, f.service.EnqueueOverdue(t.Context()))

	assert.Equal(t, backlogTaskCount, f.deleteTasks(t))
}

// Version 1.0.0 enqueued every operation in the default partition.
func TestTaskInDefaultPartitionIsProcessed(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)
	f.deleteTasks(t)
	queue.New(f.redisClient, f.queueName).Enqueue(t.Context(), operation.TaskProcess, id)

	f.startWorker(t)

	f.waitForResults(t, 1)
}
