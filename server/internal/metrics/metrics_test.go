package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func scrapeMetrics(t *testing.T, server *apitest.Server) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	server.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestRequestsAreCountedByOperationAndStatus(t *testing.T) {
	server := apitest.NewServer(t)

	server.NewClient().Get(t, "/v1/home")

	assert.Contains(t, scrapeMetrics(t, server), `agaseke_http_request_duration_seconds_count{operation="getHome",status="401"} 1`)
}

func TestPendingProviderOperationsAreCounted(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)

	payer.BuyAirtime(t, 1000)

	assert.Contains(t, scrapeMetrics(t, server), "agaseke_pending_provider_operations 1\n")
}

func TestSMSWhoseRetryFailedIsCountedUntilItIsSent(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t)
	server.SMS.SetFailing(true)
	require.Empty(t, payer.Pay(t, apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, 1000)).ErrorCode)
	server.WaitForTasks(t)

	server.AdvanceClock(t, time.Hour)
	assert.Contains(t, scrapeMetrics(t, server), "agaseke_due_sms 1\n")

	server.SMS.SetFailing(false)
	server.AdvanceClock(t, time.Hour)
	assert.Contains(t, scrapeMetrics(t, server), "agaseke_due_sms 0\n")
}

func TestEveryGaugeHasAValue(t *testing.T) {
	assert.NotRegexp(t, `agaseke_\w+ NaN`, scrapeMetrics(t, apitest.NewServer(t)))
}
