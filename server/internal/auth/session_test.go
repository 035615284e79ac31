package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/event"
)

const sessionLifetime = 30 * 24 * time.Hour

func signOut(t *testing.T, account *apitest.User) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, account.Send(t, http.MethodDelete, "/v1/session", nil).Status)
}

func TestSignOutRevokesOnlyTheCallersSession(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	otherSession := server.addDevice(t, account.Phone, account.PIN)

	signOut(t, account)

	assert.Equal(t, http.StatusUnauthorized, server.getHome(t, account.SessionToken).Status)
	assert.Equal(t, http.StatusOK, server.getHome(t, otherSession.SessionToken).Status)
}

func TestSignOutKeepsTheDeviceTrusted(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	signOut(t, account)

	assert.Empty(t, server.signInWithDevice(t, account.Phone, account.PIN, account.DeviceToken).ErrorCode)
}

func TestSignOutEndsTheSessionsEventSubscription(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	principal, err := server.Auth.Authenticate(t.Context(), account.SessionToken)
	require.NoError(t, err)
	subscription, err := server.Events.Subscribe(t.Context(), principal.User.ID, principal.SessionID)
	require.NoError(t, err)
	defer server.Events.Unsubscribe(subscription)

	signOut(t, account)

	select {
	case <-subscription.Events:
		require.ErrorIs(t, subscription.Err(), event.ErrSessionRevoked)
	case <-time.After(10 * time.Second):
		t.Fatal("subscription is still open after 10 seconds")
	}
}

func TestSessionExpiresAfterThirtyDays(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	server.Clock.Advance(sessionLifetime - time.Hour)
	assert.Empty(t, server.getHome(t, account.SessionToken).ErrorCode)
	server.Clock.Advance(time.Hour)
	assert.Equal(t, "session_expired", server.getHome(t, account.SessionToken).ErrorCode)
}

func TestSessionTokenNeedsTheServersSignature(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	token, _, err := jwt.NewParser().ParseUnverified(account.SessionToken, jwt.MapClaims{})
	require.NoError(t, err)
	wrongKeyToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, token.Claims).SignedString([]byte("another key"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, token.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, sessionToken := range []string{"", account.DeviceToken, wrongKeyToken, unsignedToken} {
		assert.Equal(t, "session_expired", server.getHome(t, sessionToken).ErrorCode, sessionToken)
	}
}

func TestDeleteExpiredDeletesOnlyExpiredRows(t *testing.T) {
	server := newServer(t)
	server.verifyPhone(t, server.CreateUser(t).Phone, signInPurpose)
	server.Clock.Advance(sessionLifetime)
	server.verifyPhone(t, server.CreateUser(t).Phone, signInPurpose)

	require.NoError(t, server.Auth.DeleteExpired(t.Context()))

	for _, table := range []string{"one_time_codes", "verifications", "sessions"} {
		assert.EqualValues(t, 1, server.countRows(t, table), table)
	}
}
