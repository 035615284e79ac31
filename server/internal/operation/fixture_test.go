package operation_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"path"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/dev/fakeclock"
	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/database"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/queue"
	"agaseke/server/internal/testdb"
)

var (
	phoneAccount = provider.Account{Provider: provider.NetworkA, Number: "+250788123456"}

	collection  = operation.Request{Kind: operation.KindCollection, Account: phoneAccount, Amount: 10_000}
	payout      = operation.Request{Kind: operation.KindPayout, Account: phoneAccount, Amount: 1_000}
	electricity = operation.Request{
		Kind:    operation.KindVending,
		Account: provider.Account{Provider: provider.Electricity, Number: fakeprovider.MeterNumber},
		Amount:  2_000,
		Product: provider.ProductElectricity,
	}
)

// fixture runs the service against PostgreSQL and the fake over HTTP. Until
// startWorker, only the test delivers tasks and callbacks.
type fixture struct {
	db          *gorm.DB
	redisClient *redis.Client
	queueName   string
	clock       *fakeclock.Clock
	fake        *fakeprovider.Server
	service     *operation.Service

	requestCount atomic.Int64
	// override answers provider requests in place of the fake.
	override        atomic.Pointer[http.HandlerFunc]
	isWorkerRunning atomic.Bool

	mutex   sync.Mutex
	results []operation.Result
}

func newFixture(t *testing.T, outcome fakeprovider.Outcome) *fixture {
	t.Helper()
	return newFixtureWithOptions(t, outcome, fakeprovider.Options{})
}

func newFixtureWithOptions(t *testing.T, outcome fakeprovider.Outcome, options fakeprovider.Options) *fixture {
	t.Helper()
	f := &fixture{db: testdb.New(t), clock: &fakeclock.Clock{}, fake: fakeprovider.New(options)}
	f.redisClient, f.queueName = testdb.NewRedis(t)
	f.fake.SetOutcome(fakeprovider.Scope{}, outcome)

	providerServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		f.requestCount.Add(1)
		if override := f.override.Load(); override != nil {
			(*override)(writer, request)
			return
		}
		f.fake.ServeHTTP(writer, request)
	}))
	callbackServer := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		if f.isWorkerRunning.Load() {
			id := uuid.MustParse(path.Base(request.URL.Path))
			assert.NoError(t, f.service.HandleCallback(context.WithoutCancel(request.Context()), id))
		}
	}))
	t.Cleanup(providerServer.Close)
	t.Cleanup(callbackServer.Close)
	t.Cleanup(f.fake.Close)

	client := provider.NewClient(f.fake.GetConfigs(providerServer.URL))
	f.service = operation.NewService(f.db, f.clock, queue.New(f.redisClient, f.queueName), client, callbackServer.URL)
	return f
}

func (f *fixture) startWorker(t *testing.T) {
	t.Helper()
	f.isWorkerRunning.Store(true)
	stop, err := queue.StartWorker(f.redisClient, f.queueName, map[string]queue.Handler{
		operation.TaskProcess: func(ctx context.Context, id uuid.UUID) error {
			return f.service.Process(ctx, id, f.settle)
		},
	}, operation.ListPartitions()...)
	require.NoError(t, err)
	t.Cleanup(stop)
}

func (f *fixture) overrideProvider(handler http.HandlerFunc) { f.override.Store(&handler) }

// interceptNextRequest calls intercept before the fake handles the next request.
func (f *fixture) interceptNextRequest(intercept func()) {
	f.overrideProvider(func(writer http.ResponseWriter, request *http.Request) {
		f.override.Store(nil)
		intercept()
		f.fake.ServeHTTP(writer, request)
	})
}

// settle records each result whose database transaction commits.
func (f *fixture) settle(_ context.Context, tx *database.Tx, _ operation.Operation, result operation.Result) error {
	tx.AfterCommit(func() {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		f.results = append(f.results, result)
	})
	return nil
}

func (f *fixture) listResults() []operation.Result {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.results
}

func (f *fixture) requireOneResult(t *testing.T) operation.Result {
	t.Helper()
	results := f.listResults()
	require.Len(t, results, 1)
	return results[0]
}

func (f *fixture) waitForResults(t *testing.T, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool { return len(f.listResults()) >= expectedCount }, 30*time.Second, 10*time.Millisecond)
}

func (f *fixture) createOperation(t *testing.T, request operation.Request) uuid.UUID {
	t.Helper()
	request.TransactionID = database.NewID()
	request.Reference = request.TransactionID.String()
	require.NoError(t, database.Transact(t.Context(), f.db, func(tx *database.Tx) error {
		err := tx.Exec(`
			INSERT INTO transactions (id, reference, type, direction, channel, status, counterparty, counterparty_name,
				network, amount, fee, failure_reason, units, sms_phone, token_resend_count, created_at)
			VALUES (?, ?, 'airtime', 'out', 'mobile_money', 'pending', '', '', '', ?, 0, '', '', '', 0, now())`,
			request.TransactionID, request.Reference, request.Amount).Error
		if err != nil {
			return err
		}
		return f.service.Create(t.Context(), tx, request)
	}))
	created, err := gorm.G[operation.Operation](f.db).Where("transaction_id = ?", request.TransactionID).Take(t.Context())
	require.NoError(t, err)
	return created.ID
}

func (f *fixture) submitOperation(t *testing.T, request operation.Request) uuid.UUID {
	t.Helper()
	id := f.createOperation(t, request)
	f.processAfter(t, id, 0)
	return id
}

func (f *fixture) processAfter(t *testing.T, id uuid.UUID, delay time.Duration) {
	t.Helper()
	f.clock.Advance(delay)
	assert.NoError(t, f.service.Process(t.Context(), id, f.settle))
}

// runNextCheck advances the clock beyond the longest backoff and processes id.
func (f *fixture) runNextCheck(t *testing.T, id uuid.UUID) {
	t.Helper()
	f.processAfter(t, id, 31*time.Minute)
}

func (f *fixture) deliverCallback(t *testing.T, id uuid.UUID) {
	t.Helper()
	if assert.NoError(t, f.service.HandleCallback(t.Context(), id)) {
		f.processAfter(t, id, 0)
	}
}

func (f *fixture) getOperation(t *testing.T, id uuid.UUID) operation.Operation {
	t.Helper()
	stored, err := gorm.G[operation.Operation](f.db).Where("id = ?", id).Take(t.Context())
	assert.NoError(t, err)
	return stored
}

func (f *fixture) settleManually(t *testing.T, id uuid.UUID, result operation.Result) error {
	t.Helper()
	return database.Transact(t.Context(), f.db, func(tx *database.Tx) error {
		return f.service.SettleManually(t.Context(), tx, id, result, f.settle)
	})
}
