package sms_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/dev/fakeclock"
	"agaseke/server/dev/fakesms"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/database"
	"agaseke/server/internal/queue"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/testdb"
)

type outboxFixture struct {
	db          *gorm.DB
	redisClient *redis.Client
	namespace   string
	clock       *fakeclock.Clock
	fake        *fakesms.Server
	outbox      *sms.Outbox
}

func newOutboxFixture(t *testing.T) *outboxFixture {
	t.Helper()
	fake, config := startFake(t)
	f := &outboxFixture{db: testdb.New(t), clock: &fakeclock.Clock{}, fake: fake}
	f.redisClient, f.namespace = testdb.NewRedis(t)
	f.outbox = sms.NewOutbox(f.db, f.clock, queue.New(f.redisClient, f.namespace), sms.NewKannelClient(config))
	return f
}

func (f *outboxFixture) addMessage(t *testing.T) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), f.db, func(tx *database.Tx) error {
		return f.outbox.Add(t.Context(), tx, phoneNumber, "text")
	}))
}

func (f *outboxFixture) deliverBatch(t *testing.T) error {
	t.Helper()
	_, err := f.outbox.DeliverBatch(t.Context())
	return err
}

func (f *outboxFixture) listStoredIDs(t *testing.T) (ids []uuid.UUID) {
	t.Helper()
	require.NoError(t, f.db.Table("sms_outbox").Pluck("id", &ids).Error)
	return ids
}

func (f *outboxFixture) runWorkerUntilSent(t *testing.T) {
	t.Helper()
	stop, err := queue.StartWorker(f.redisClient, f.namespace, map[string]queue.Handler{sms.TaskDeliver: queue.NewSweepHandler(f.outbox.DeliverBatch)})
	require.NoError(t, err)
	defer stop()
	require.Eventually(t, func() bool { return len(f.fake.ListMessages("")) > 0 }, 10*time.Second, 10*time.Millisecond)
}

func TestOutboxSendsAfterCommitAndKeepsNoText(t *testing.T) {
	f := newOutboxFixture(t)
	f.addMessage(t)

	f.runWorkerUntilSent(t)

	assert.Len(t, f.fake.ListMessages(phoneNumber), 1)
	assert.Empty(t, f.listStoredIDs(t))
}

func TestOutboxKeepsNothingAfterRollback(t *testing.T) {
	f := newOutboxFixture(t)

	err := database.Transact(t.Context(), f.db, func(tx *database.Tx) error {
		require.NoError(t, f.outbox.Add(t.Context(), tx, phoneNumber, "text"))
		return errors.New("roll back")
	})

	require.Error(t, err)
	assert.Empty(t, f.listStoredIDs(t))
}

func TestConcurrentDeliveriesSendOnce(t *testing.T) {
	f := newOutboxFixture(t)
	f.addMessage(t)

	var deliveries sync.WaitGroup
	for range 10 {
		deliveries.Go(func() { assert.NoError(t, f.deliverBatch(t)) })
	}
	deliveries.Wait()

	assert.Len(t, f.fake.ListMessages(phoneNumber), 1)
}

func TestDeliverDoublesTheRetryDelay(t *testing.T) {
	f := newOutboxFixture(t)
	f.addMessage(t)
	f.fake.SetFailing(true)
	require.Error(t, f.deliverBatch(t))
	f.clock.Advance(30 * time.Second)
	require.Error(t, f.deliverBatch(t))
	f.fake.SetFailing(false)

	f.clock.Advance(30 * time.Second)
	require.NoError(t, f.deliverBatch(t))
	assert.Empty(t, f.fake.ListMessages(phoneNumber))

	f.clock.Advance(30 * time.Second)
	require.NoError(t, f.deliverBatch(t))
	assert.Len(t, f.fake.ListMessages(phoneNumber), 1)
}

func TestDeliverDiscardsAMessageAfterElevenFailures(t *testing.T) {
	f := newOutboxFixture(t)
	f.addMessage(t)
	f.fake.SetFailing(true)

	for range 11 {
		require.Error(t, f.deliverBatch(t))
		f.clock.Advance(24 * time.Hour)
	}

	assert.Empty(t, f.listStoredIDs(t))
}

func TestEnqueueOverdueRecoversALostTask(t *testing.T) {
	f := newOutboxFixture(t)
	f.addMessage(t)
	require.NoError(t, localdb.DeleteRedisNamespace(t.Context(), f.redisClient, f.namespace))

	require.NoError(t, f.outbox.EnqueueOverdue(t.Context()))
	f.runWorkerUntilSent(t)

	assert.Len(t, f.fake.ListMessages(phoneNumber), 1)
}

// expiringGateway ends its batch's context, as a gateway does that uses up the batch's time.
type expiringGateway struct {
	cancel context.CancelFunc
}

func (g expiringGateway) Send(ctx context.Context, _, _ string) error {
	g.cancel()
	return ctx.Err()
}

func TestMessagesThatABatchDidNotReachStayDue(t *testing.T) {
	f := newOutboxFixture(t)
	for range 20 {
		f.addMessage(t)
	}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	_, err := sms.NewOutbox(f.db, f.clock, queue.New(f.redisClient, f.namespace), expiringGateway{cancel}).DeliverBatch(ctx)
	require.Error(t, err)

	require.NoError(t, f.deliverBatch(t))

	assert.GreaterOrEqual(t, len(f.fake.ListMessages(phoneNumber)), 12)
}
