package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakesms"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/testdb"
)

// sendControl sends a request to a control route, decodes the body into result, and returns the status.
func sendControl(t *testing.T, origin, method, path, body string, result any) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, origin+"/dev"+path, strings.NewReader(body))
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	if result != nil {
		require.NoError(t, json.NewDecoder(response.Body).Decode(result))
	}
	return response.StatusCode
}

// startDevServer runs the entry point on free ports.
func startDevServer(t *testing.T, config settings) (controlOrigin string, stop func()) {
	t.Helper()
	config.APIHost, config.APIPort = "127.0.0.1", "0"
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.Background())
	var server sync.WaitGroup
	server.Go(func() {
		defer listener.Close()
		assert.NoError(t, run(ctx, config, listener))
	})
	stop = func() {
		cancel()
		server.Wait()
	}
	t.Cleanup(stop)
	return "http://" + listener.Addr().String(), stop
}

func TestRestartKeepsTheClockAndDoesNotSeedAgain(t *testing.T) {
	config := settings{DatabaseName: "agaseke_test_" + strings.ToLower(rand.Text())}
	origin, stop := startDevServer(t, config)
	sendControl(t, origin, http.MethodPost, "/clock", `{"seconds": 172800}`, nil)
	stop()

	config.IsDatabaseTemporary = true
	origin, _ = startDevServer(t, config)

	var state struct{ Now time.Time }
	sendControl(t, origin, http.MethodGet, "/clock", "", &state)
	assert.WithinDuration(t, time.Now().Add(48*time.Hour), state.Now, time.Hour)
	var messages []fakesms.Message
	sendControl(t, origin, http.MethodGet, "/sms", "", &messages)
	assert.Empty(t, messages)
}

func TestTemporaryDatabaseIsDroppedOnExit(t *testing.T) {
	redisClient, name := testdb.NewRedis(t)
	origin, stop := startDevServer(t, settings{DatabaseName: name, IsDatabaseTemporary: true})
	sendControl(t, origin, http.MethodGet, "/clock", "", nil)

	stop()

	connection, err := localdb.Connect(t.Context())
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var databaseCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM pg_database WHERE datname = $1", name).Scan(&databaseCount))
	assert.Zero(t, databaseCount)
	assert.Empty(t, redisClient.Keys(t.Context(), "*"+name+"*").Val())
}

func startControls(t *testing.T) (server *apitest.Server, origin string) {
	t.Helper()
	server = apitest.NewServer(t)
	controlServer := httptest.NewServer(newControlHandler(server.Stack))
	t.Cleanup(controlServer.Close)
	return server, controlServer.URL
}

func TestCreateAccountFundsTheWalletWhileTheProviderRefuses(t *testing.T) {
	server, origin := startControls(t)
	require.Equal(t, http.StatusOK, sendControl(t, origin, http.MethodPut, "/provider", `{"outcome": "refuse"}`, nil))

	var account login
	sendControl(t, origin, http.MethodPost, "/accounts", `{"balance": 5000}`, &account)

	wallet, err := ledger.GetWallet(t.Context(), server.DB, account.ID)
	require.NoError(t, err)
	assert.EqualValues(t, 5000, wallet.Balance)
}

func TestReleaseSettlesAPaymentHeldForOneAccount(t *testing.T) {
	server, origin := startControls(t)
	payer := server.CreateUser(t, apitest.WithBalance(1000))
	sendControl(t, origin, http.MethodPut, "/provider", `{"outcome": "stay_pending", "account": "`+payer.Phone+`"}`, nil)
	accepted := payer.BuyAirtime(t, 500)
	server.WaitForTasks(t)

	var result struct{ ReleasedCount int }
	sendControl(t, origin, http.MethodPost, "/provider/releases", `{}`, &result)

	assert.Equal(t, 1, result.ReleasedCount)
	assert.Equal(t, httpapi.TransactionStatusSuccess, payer.WaitForSettlement(t, accepted).Status)
}

func TestListSMSFiltersByNumber(t *testing.T) {
	server, origin := startControls(t)
	recipient := server.CreateUser(t, apitest.WithBalance(1000))
	server.CreateUser(t, apitest.WithBalance(2000))

	var messages []fakesms.Message
	sendControl(t, origin, http.MethodGet, "/sms?to="+url.QueryEscape(recipient.Phone), "", &messages)

	require.Len(t, messages, 1)
	assert.Equal(t, recipient.Phone, messages[0].To)
}

func TestControlRoutesRejectInvalidInput(t *testing.T) {
	_, origin := startControls(t)

	assert.Equal(t, http.StatusBadRequest, sendControl(t, origin, http.MethodPut, "/provider", `{"outcome": "unknown"}`, nil))
	assert.Equal(t, http.StatusBadRequest, sendControl(t, origin, http.MethodPost, "/clock", `{"seconds": -1}`, nil))
	assert.Equal(t, http.StatusBadRequest, sendControl(t, origin, http.MethodPost, "/clock", `{"minutes": 1}`, nil))
	assert.Equal(t, http.StatusBadRequest, sendControl(t, origin, http.MethodPost, "/accounts", `{"language": "sw"}`, nil))
}
