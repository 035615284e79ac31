package provider_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/provider"
)

var (
	phoneAccount = provider.Account{Provider: provider.NetworkA, Number: "+250788123456"}
	meterAccount = provider.Account{Provider: provider.Electricity, Number: fakeprovider.MeterNumber}
	bankAccount  = provider.Account{Provider: provider.Bank, Number: "100023456789", InstitutionCode: "BKIGRWRW"}
)

func serveHandler(t *testing.T, handler http.Handler) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func startFake(t *testing.T) (*fakeprovider.Server, map[provider.Name]provider.Config) {
	t.Helper()
	fake := fakeprovider.New(fakeprovider.Options{})
	configs := fake.GetConfigs(serveHandler(t, fake))
	t.Cleanup(fake.Close)
	return fake, configs
}

func newFakeClient(t *testing.T) (*provider.Client, *fakeprovider.Server) {
	t.Helper()
	fake, configs := startFake(t)
	return provider.NewClient(configs), fake
}

// newHandlerClient returns a client whose NetworkA provider is handler.
func newHandlerClient(t *testing.T, handler http.HandlerFunc) *provider.Client {
	t.Helper()
	return provider.NewClient(map[provider.Name]provider.Config{provider.NetworkA: {BaseURL: serveHandler(t, handler) + "/mm"}})
}

func newFixedResponseClient(t *testing.T, statusCode int, body string) *provider.Client {
	t.Helper()
	return newHandlerClient(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, strings.ReplaceAll(body, "{host}", request.Host))
	})
}

func newPayout() provider.Submission {
	return provider.Submission{CorrelationID: uuid.NewString(), Kind: provider.KindPayout, Account: phoneAccount, Amount: 1_000}
}

func TestRequestTimesOut(t *testing.T) {
	fake, configs := startFake(t)
	fake.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeTimeout)
	config := configs[provider.NetworkA]
	config.Timeout = 50 * time.Millisecond
	configs[provider.NetworkA] = config

	_, err := provider.NewClient(configs).Submit(t.Context(), newPayout())

	assert.ErrorContains(t, err, "deadline exceeded")
}

func TestRedirectIsNotFollowed(t *testing.T) {
	var requestCount atomic.Int64
	client := newHandlerClient(t, func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		http.Redirect(writer, request, "/other", http.StatusTemporaryRedirect)
	})

	_, err := client.LookupName(t.Context(), phoneAccount)

	require.Error(t, err)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestOversizedResponseIsRejected(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusOK, `{"name":{"fullName":"`+strings.Repeat("a", 1<<20)+`"}}`)

	_, err := client.LookupName(t.Context(), phoneAccount)

	assert.ErrorContains(t, err, "at most")
}

func TestConnectionErrorOmitsAccountNumber(t *testing.T) {
	client := newHandlerClient(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := client.LookupName(t.Context(), phoneAccount)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "788123456")
}

func setProviderEnvironment(t *testing.T) {
	t.Helper()
	for _, name := range provider.Names {
		prefix := "PROVIDER_" + strings.ToUpper(string(name)) + "_"
		t.Setenv(prefix+"BASE_URL", "https://provider.example/v1.2/mm")
		for _, suffix := range []string{"CLIENT_ID", "API_KEY", "ACCOUNT_ID"} {
			t.Setenv(prefix+suffix, string(name))
		}
	}
}

func TestLoadConfigsReadsEachProvider(t *testing.T) {
	setProviderEnvironment(t)

	configs, err := provider.LoadConfigs()

	require.NoError(t, err)
	assert.Equal(t, "network_b", configs[provider.NetworkB].APIKey)
}

func TestLoadConfigsNamesInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"PROVIDER_TAX_API_KEY":   "",
		"PROVIDER_BANK_BASE_URL": "http://provider.example",
	} {
		t.Run(variable, func(t *testing.T) {
			setProviderEnvironment(t)
			t.Setenv(variable, value)

			_, err := provider.LoadConfigs()

			assert.ErrorContains(t, err, variable)
		})
	}
}
