package auth_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/httpapi"
)

func createBiometricKey(t *testing.T, account *apitest.User) string {
	t.Helper()
	response := account.Post(t, "/v1/biometric-key", httpapi.PinAuthorization{Pin: account.PIN})
	return apitest.Decode[httpapi.BiometricKey](t, response).BiometricKey
}

func unlockWithKey(t *testing.T, account *apitest.User, key string) apitest.Response {
	t.Helper()
	return account.Post(t, "/v1/session/unlock", httpapi.Credential{BiometricKey: key})
}

func (s authServer) signInWithKey(t *testing.T, account *apitest.User, key string) apitest.Response {
	t.Helper()
	request := httpapi.SignInRequest{Phone: account.Phone, Credential: httpapi.Credential{BiometricKey: key}, DeviceToken: account.DeviceToken, Device: testDevice}
	return s.NewClient().Post(t, "/v1/sessions", request)
}

// signInOnSecondDevice returns the same account, signed in on a new device.
func (s authServer) signInOnSecondDevice(t *testing.T, account *apitest.User) *apitest.User {
	t.Helper()
	session := s.addDevice(t, account.Phone, account.PIN)
	second := &apitest.User{Account: account.Account, Client: s.NewClient().WithToken(session.SessionToken)}
	second.SessionToken, second.DeviceToken = session.SessionToken, session.DeviceToken
	return second
}

func TestBiometricKeyConfirmsAPayment(t *testing.T) {
	server := newServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	submission := payer.NewSubmission(apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 1000), 0)
	submission.Credential = httpapi.Credential{BiometricKey: createBiometricKey(t, payer)}

	payer.WaitForSettlement(t, payer.SubmitPayment(t, uuid.New(), submission))

	assert.EqualValues(t, 4000, payer.GetBalance(t))
}

func TestBiometricKeySignsInAfterSignOut(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)
	signOut(t, account)

	assert.Empty(t, server.signInWithKey(t, account, key).ErrorCode)
}

func TestBiometricKeyIsVerifiedWithoutTheDatabase(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)
	principal, err := server.Auth.Authenticate(t.Context(), account.SessionToken)
	require.NoError(t, err)
	// Any query fails with a cancelled context.
	cancelledContext, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, server.Auth.VerifyCredential(cancelledContext, principal, auth.Credential{BiometricKey: key}))
}

func TestBiometricKeyWorksOnlyOnItsDevice(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)
	second := server.signInOnSecondDevice(t, account)

	assert.Equal(t, "biometric_key_rejected", unlockWithKey(t, second, key).ErrorCode)
	assert.Equal(t, "biometric_key_rejected", server.signInWithKey(t, second, key).ErrorCode)
}

func TestBiometricKeyCannotAddADevice(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	response := server.NewClient().Post(t, "/v1/sessions", httpapi.SignInRequest{
		Phone:             account.Phone,
		Credential:        httpapi.Credential{BiometricKey: createBiometricKey(t, account)},
		VerificationToken: server.verifyPhone(t, account.Phone, signInPurpose),
		Device:            testDevice,
	})

	assert.Equal(t, "biometric_key_rejected", response.ErrorCode)
}

func TestRejectedBiometricKeyCountsNoAttempt(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	replacedKey := createBiometricKey(t, account)
	createBiometricKey(t, account)

	for range 6 {
		require.Equal(t, "biometric_key_rejected", unlockWithKey(t, account, replacedKey).ErrorCode)
	}

	assert.EqualValues(t, 4, unlockSession(t, account, wrongPIN).ErrorParams["attemptsLeft"])
}

func TestBiometricKeyNeedsAPINAfterALock(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)
	enterWrongPINs(t, account, 5)

	assert.Equal(t, "account_locked", unlockWithKey(t, account, key).ErrorCode)
	assert.Equal(t, "account_locked", server.signInWithKey(t, account, key).ErrorCode)
	server.Clock.Advance(30 * time.Minute)
	assert.Equal(t, "pin_required", unlockWithKey(t, account, key).ErrorCode)
	assert.Equal(t, "pin_required", server.signInWithKey(t, account, key).ErrorCode)
	require.Empty(t, unlockSession(t, account, account.PIN).ErrorCode)
	assert.Empty(t, unlockWithKey(t, account, key).ErrorCode)
}

func TestBiometricKeyCannotAuthorizeAccountChanges(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)

	assert.Equal(t, "pin_invalid", account.Post(t, "/v1/biometric-key", httpapi.PinAuthorization{Pin: key}).ErrorCode)
	assert.Equal(t, "pin_invalid", account.Post(t, "/v1/account-deletion", httpapi.PinAuthorization{Pin: key}).ErrorCode)
	assert.Equal(t, "pin_invalid", changePIN(t, account, key, newPIN).ErrorCode)
}

func TestDeleteBiometricKeyRevokesIt(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)

	require.Empty(t, account.Send(t, http.MethodDelete, "/v1/biometric-key", nil).ErrorCode)

	assert.Equal(t, "biometric_key_rejected", unlockWithKey(t, account, key).ErrorCode)
}

func TestResetPINRevokesTheBiometricKey(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	key := createBiometricKey(t, account)

	require.Empty(t, server.NewClient().Post(t, "/v1/pin-resets", httpapi.PinResetRequest{
		VerificationToken: server.verifyPhone(t, account.Phone, resetPINPurpose),
		NationalID:        account.NationalID,
		NewPin:            newPIN,
		DeviceToken:       account.DeviceToken,
		Device:            testDevice,
	}).ErrorCode)

	assert.Equal(t, "biometric_key_rejected", server.signInWithKey(t, account, key).ErrorCode)
}
