// Package apitest runs the real server, PostgreSQL and Redis for a test, and calls it through HTTP.
package apitest

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/testdb"
)

// StartTime is every test server's initial time, far from the end of a day or a month.
var StartTime = time.Date(2027, time.January, 10, 9, 0, 0, 0, clock.Kigali)

// Server is a server with its own database. When the test ends, its ledger is verified.
type Server struct {
	*fixture.Stack
}

// NewServer starts a server for the test.
func NewServer(t testing.TB) *Server {
	t.Helper()
	redisClient, namespace := testdb.NewRedis(t)
	stack, err := fixture.Start(fixture.Options{
		DB:             testdb.New(t),
		Redis:          redisClient,
		RedisNamespace: namespace,
		BcryptCost:     bcrypt.MinCost,
	})
	require.NoError(t, err)
	stack.Clock.Set(StartTime)
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		assert.NoError(t, stack.Close())
		violations, err := ledger.Verify(context.Background(), stack.DB)
		require.NoError(t, err)
		assert.Empty(t, violations, "ledger violations")
	})
	return &Server{Stack: stack}
}

// AdvanceClock moves the clock forward, runs every scheduled job and awaits the tasks that follow.
func (s *Server) AdvanceClock(t testing.TB, duration time.Duration) {
	t.Helper()
	require.NoError(t, s.Stack.AdvanceClock(t.Context(), duration))
}

// WaitForTasks waits until no task is queued or running.
func (s *Server) WaitForTasks(t testing.TB) {
	t.Helper()
	require.NoError(t, s.Stack.WaitForTasks(t.Context()))
}

// ListSMS awaits the queued tasks and returns the texts sent to phone, newest first.
func (s *Server) ListSMS(t testing.TB, phone string) []string {
	t.Helper()
	s.WaitForTasks(t)
	var texts []string
	for _, message := range s.SMS.ListMessages(phone) {
		texts = append(texts, message.Text)
	}
	return texts
}

// WaitUntil fails the test unless isDone becomes true.
func WaitUntil(t testing.TB, isDone func() bool) {
	t.Helper()
	require.NoError(t, fixture.WaitUntil(t.Context(), func() (bool, error) { return isDone(), nil }))
}
