package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func changePIN(t *testing.T, account *apitest.User, currentPIN, replacementPIN string) apitest.Response {
	t.Helper()
	return account.Send(t, http.MethodPut, "/v1/pin", httpapi.PinChange{CurrentPin: currentPIN, NewPin: replacementPIN})
}

func TestChangePINReplacesThePINAndSendsAnSMS(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	require.Empty(t, changePIN(t, account, account.PIN, newPIN).ErrorCode)

	assert.Equal(t, "pin_incorrect", unlockSession(t, account, account.PIN).ErrorCode)
	assert.Empty(t, unlockSession(t, account, newPIN).ErrorCode)
	assert.Contains(t, server.ListSMS(t, account.Phone)[0], "your PIN was changed")
}

func TestChangePINRevokesOnlyTheOtherDevices(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	second := server.signInOnSecondDevice(t, account)
	key, secondKey := createBiometricKey(t, account), createBiometricKey(t, second)

	require.Empty(t, changePIN(t, account, account.PIN, newPIN).ErrorCode)

	assert.Empty(t, unlockWithKey(t, account, key).ErrorCode)
	assert.Equal(t, "session_expired", second.Get(t, "/v1/home").ErrorCode)
	assert.Equal(t, "biometric_key_rejected", server.signInWithKey(t, second, secondKey).ErrorCode)
}

func TestChangePINSharesTheAttemptCounter(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 4)

	assert.Equal(t, "account_locked", changePIN(t, account, wrongPIN, newPIN).ErrorCode)
}

func TestChangePINRefusesAnUnfitPIN(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	for pin, expectedCode := range map[string]string{"12345": "pin_too_simple", "789": "pin_invalid", account.PIN: "pin_unchanged"} {
		assert.Equal(t, expectedCode, changePIN(t, account, account.PIN, pin).ErrorCode)
	}
}
