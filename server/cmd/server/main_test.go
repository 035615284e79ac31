package main

import (
	"context"
	"crypto/rand"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakesms"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/testdb"
)

var requiredSettingPattern = regexp.MustCompile(`(?m)^([A-Z_]+)=`)

// setRequiredSettings gives value to each required setting of .env.example, and returns their names.
func setRequiredSettings(t *testing.T, value string) (names []string) {
	t.Helper()
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	for _, match := range requiredSettingPattern.FindAllStringSubmatch(string(example), -1) {
		t.Setenv(match[1], value)
		names = append(names, match[1])
	}
	return names
}

// setValidSettings points every setting at a new, unmigrated database or at the returned fake.
func setValidSettings(t *testing.T) *fakesms.Server {
	t.Helper()
	_, name := testdb.NewRedis(t)
	require.NoError(t, localdb.CreateDatabase(t.Context(), name, "template0"))
	t.Cleanup(func() { require.NoError(t, localdb.DropDatabase(context.Background(), name)) })
	databaseURL, err := localdb.GetDatabaseURL(name)
	require.NoError(t, err)
	fake := fakesms.New(fakesms.Options{})
	fakeServer := httptest.NewServer(fake)
	t.Cleanup(fakeServer.Close)
	kannel := fake.GetConfig(fakeServer.URL)

	settings := map[string]string{
		"DATABASE_URL":    databaseURL,
		"REDIS_URL":       localdb.GetRedisURL(),
		"REDIS_NAMESPACE": name,
		"LISTEN_ADDRESS":  findFreeAddress(t),
		"METRICS_ADDRESS": "127.0.0.1:0",
		"JWT_SECRET":      rand.Text() + rand.Text(),
		"HASH_SECRET":     rand.Text() + rand.Text(),
		"KANNEL_URL":      kannel.URL,
		"KANNEL_USERNAME": kannel.Username,
		"KANNEL_PASSWORD": kannel.Password,

		"SMTP_HOST":            "127.0.0.1",
		"MAIL_FROM":            "server@agaseke.example",
		"SUPPORT_EMAIL":        "support@agaseke.example",
		"ATTACHMENT_DIRECTORY": t.TempDir(),
	}
	setRequiredSettings(t, fakeServer.URL)
	for name, value := range settings {
		t.Setenv(name, value)
	}
	return fake
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func TestRunNamesEveryMissingSetting(t *testing.T) {
	names := setRequiredSettings(t, "")

	err := run(t.Context())

	require.Contains(t, names, "JWT_SECRET")
	for _, name := range names {
		assert.ErrorContains(t, err, name)
	}
}

func TestRunRejectsAWeakSecret(t *testing.T) {
	setValidSettings(t)
	t.Setenv("JWT_SECRET", "short")
	t.Setenv("HASH_SECRET", strings.Repeat("secret", 10))

	err := run(t.Context())

	require.ErrorContains(t, err, "JWT_SECRET is weak")
	assert.ErrorContains(t, err, "HASH_SECRET is weak")
}

func TestRunRejectsOneSecretForBothPurposes(t *testing.T) {
	setValidSettings(t)
	t.Setenv("JWT_SECRET", os.Getenv("HASH_SECRET"))

	assert.ErrorContains(t, run(t.Context()), "must differ")
}

func TestRunMigratesServesAndStops(t *testing.T) {
	fake := setValidSettings(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	stopped := make(chan error, 1)
	go func() { stopped <- run(ctx) }()

	apitest.WaitUntil(t, func() bool {
		body := strings.NewReader(`{"phone": "0780000123", "purpose": "sign_in", "language": "rw"}`)
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, "http://"+os.Getenv("LISTEN_ADDRESS")+"/v1/one-time-codes", body)
		require.NoError(t, err)
		request.Header.Set("Content-Type", "application/json")
		response, err := http.DefaultClient.Do(request)
		return len(stopped) > 0 || (err == nil && response.Body.Close() == nil)
	})
	cancel()

	require.NoError(t, <-stopped)
	assert.Len(t, fake.ListMessages("+250780000123"), 1)
}
