package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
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

func TestEveryGaugeHasAValue(t *testing.T) {
	assert.NotRegexp(t, `agaseke_\w+ NaN`, scrapeMetrics(t, apitest.NewServer(t)))
}
