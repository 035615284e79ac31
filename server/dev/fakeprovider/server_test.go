package fakeprovider_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/provider"
)

const phoneNumber = "+250788123456"

type fixture struct {
	*fakeprovider.Server
	client        *provider.Client
	callbackURL   string
	callbackCount atomic.Int64
}

func newFixture(t *testing.T, options fakeprovider.Options) *fixture {
	t.Helper()
	f := &fixture{Server: fakeprovider.New(options)}
	providerServer := httptest.NewServer(f)
	callbackServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { f.callbackCount.Add(1) }))
	t.Cleanup(providerServer.Close)
	t.Cleanup(callbackServer.Close)
	t.Cleanup(f.Close)
	f.client, f.callbackURL = provider.NewClient(f.GetConfigs(providerServer.URL)), callbackServer.URL
	return f
}

func (f *fixture) submitTransaction(t *testing.T, kind provider.Kind) error {
	t.Helper()
	_, err := f.client.Submit(t.Context(), provider.Submission{
		CorrelationID: uuid.NewString(),
		Kind:          kind,
		Account:       provider.Account{Provider: provider.NetworkA, Number: phoneNumber},
		Amount:        1_000,
		CallbackURL:   f.callbackURL,
	})
	return err
}

func (f *fixture) waitForCallbacks(t *testing.T, expectedCount int64) {
	t.Helper()
	require.Eventually(t, func() bool { return f.callbackCount.Load() == expectedCount }, 30*time.Second, 5*time.Millisecond)
}

func TestAccountOutcomeTakesPrecedenceOverGlobalOutcome(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{})
	f.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)
	f.SetOutcome(fakeprovider.Scope{AccountNumber: phoneNumber}, fakeprovider.OutcomeSucceed)

	assert.NoError(t, f.submitTransaction(t, provider.KindPayout))
}

func TestKindOutcomeLeavesOtherKindsUnchanged(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{})
	f.SetOutcome(fakeprovider.Scope{Kind: provider.KindPayout}, fakeprovider.OutcomeRefuse)

	require.Error(t, f.submitTransaction(t, provider.KindPayout))
	assert.NoError(t, f.submitTransaction(t, provider.KindCollection))
}

func TestCollectionIsPendingDuringCollectionDelay(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{CollectionDelay: time.Hour})

	require.NoError(t, f.submitTransaction(t, provider.KindCollection))

	assert.False(t, f.ListRecords()[0].IsExecuted())
}

func TestDelayedResultExecutesAndSendsCallback(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{ResultDelay: time.Millisecond})
	f.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeDelay)

	require.NoError(t, f.submitTransaction(t, provider.KindPayout))

	f.waitForCallbacks(t, 1)
	assert.True(t, f.ListRecords()[0].IsExecuted())
}

func TestRepeatCallbackSendsThreeCallbacks(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{})
	f.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRepeatCallback)

	require.NoError(t, f.submitTransaction(t, provider.KindPayout))

	f.waitForCallbacks(t, 3)
}

func TestSameSeedGivesSameFaults(t *testing.T) {
	listFaults := func() (isFault []bool) {
		f := newFixture(t, fakeprovider.Options{})
		f.SetRandomFaults(7, 50)
		for range 40 {
			isFault = append(isFault, f.submitTransaction(t, provider.KindPayout) != nil)
		}
		return isFault
	}

	expected := listFaults()

	require.Contains(t, expected, true)
	assert.Equal(t, expected, listFaults())
}

func TestRecordsAreReadableOverHTTP(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{})
	require.NoError(t, f.submitTransaction(t, provider.KindPayout))
	recorder := httptest.NewRecorder()

	f.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/records", nil))

	var actual []fakeprovider.Record
	require.NoError(t, json.Unmarshal(recorder.Body.Bytes(), &actual))
	assert.Equal(t, f.ListRecords(), actual)
}

func TestRequestWithoutCredentialsIsUnauthorized(t *testing.T) {
	f := newFixture(t, fakeprovider.Options{})
	recorder := httptest.NewRecorder()

	f.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/bank/v1.2/mm/transactions/R1", nil))

	assert.Equal(t, http.StatusUnauthorized, recorder.Code)
}
