package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

// capUntilVerification has no EndsAt.
var capUntilVerification = httpapi.PinResetCap{LimitAmount: 20_000}

// preparePINReset verifies the account's number and returns a valid request from an untrusted device.
func (s authServer) preparePINReset(t *testing.T, account *apitest.User) httpapi.PinResetRequest {
	t.Helper()
	return httpapi.PinResetRequest{
		VerificationToken: s.verifyPhone(t, account.Phone, resetPINPurpose),
		NationalID:        account.NationalID,
		NewPin:            newPIN,
		Device:            testDevice,
	}
}

func (s authServer) resetPIN(t *testing.T, request httpapi.PinResetRequest) apitest.Response {
	t.Helper()
	return s.NewClient().Post(t, "/v1/pin-resets", request)
}

// resetPINOnDevice sets newPIN and returns the device's token. deviceToken is "" for an untrusted device.
func (s authServer) resetPINOnDevice(t *testing.T, account *apitest.User, deviceToken string) string {
	t.Helper()
	request := s.preparePINReset(t, account)
	request.DeviceToken = deviceToken
	return apitest.Decode[httpapi.PinReset](t, s.resetPIN(t, request)).DeviceToken
}

// getCap signs in with newPIN and reads the wallet's cap.
func (s authServer) getCap(t *testing.T, account *apitest.User) httpapi.PinResetCap {
	t.Helper()
	session := apitest.Decode[httpapi.Session](t, s.signInWithDevice(t, account.Phone, newPIN, account.DeviceToken))
	return apitest.Decode[httpapi.Home](t, s.getHome(t, session.SessionToken)).Wallet.PinResetCap
}

// enterWrongNationalIDs sends count concurrent copies of request with a wrong national ID.
func (s authServer) enterWrongNationalIDs(t *testing.T, request httpapi.PinResetRequest, count int) []apitest.Response {
	t.Helper()
	request.NationalID = wrongNationalID
	return apitest.RunConcurrently(count, func(int) apitest.Response { return s.resetPIN(t, request) })
}

func TestResetPINReplacesThePINAndTrustsTheDevice(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	deviceToken := server.resetPINOnDevice(t, account, "")

	assert.Equal(t, "pin_incorrect", server.signInWithDevice(t, account.Phone, account.PIN, deviceToken).ErrorCode)
	assert.Empty(t, server.signInWithDevice(t, account.Phone, newPIN, deviceToken).ErrorCode)
}

func TestResetPINRevokesEverySessionOfTheUser(t *testing.T) {
	server := newServer(t)
	account, otherAccount := server.CreateUser(t), server.CreateUser(t)
	secondSession := server.addDevice(t, account.Phone, account.PIN)

	server.resetPINOnDevice(t, account, account.DeviceToken)

	assert.Equal(t, "session_expired", server.getHome(t, account.SessionToken).ErrorCode)
	assert.Equal(t, "session_expired", server.getHome(t, secondSession.SessionToken).ErrorCode)
	assert.Empty(t, server.getHome(t, otherAccount.SessionToken).ErrorCode)
}

func TestResetPINSendsSecuritySMS(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	server.resetPINOnDevice(t, account, account.DeviceToken)

	assert.Contains(t, server.ListSMS(t, account.Phone)[0], "your PIN was reset on 10/01/2027 09:")
}

func TestResetPINDoesNotShortenALock(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 5)

	deviceToken := server.resetPINOnDevice(t, account, account.DeviceToken)

	response := server.signInWithDevice(t, account.Phone, newPIN, deviceToken)
	assert.Equal(t, "account_locked", response.ErrorCode)
	assert.InDelta(t, 1800, response.ErrorParams["retryAfterSeconds"], 30)
}

func TestResetPINOnTrustedDeviceCapsTheWalletForOneDay(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	server.resetPINOnDevice(t, account, account.DeviceToken)

	assert.WithinDuration(t, server.Clock.Now().Add(24*time.Hour), server.getCap(t, account).EndsAt, time.Minute)
	server.Clock.Advance(24 * time.Hour)
	assert.Zero(t, server.getCap(t, account))
}

func TestResetPINOnUntrustedDeviceCapsTheWalletUntilVerification(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	server.resetPINOnDevice(t, account, "")

	server.Clock.Advance(365 * 24 * time.Hour)
	assert.Equal(t, capUntilVerification, server.getCap(t, account))
}

func TestResetPINDoesNotShortenAnEarlierCap(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	server.resetPINOnDevice(t, account, "")

	server.resetPINOnDevice(t, account, account.DeviceToken)

	assert.Equal(t, capUntilVerification, server.getCap(t, account))
}

func TestResetPINOnDeviceFromAnEarlierResetCapsTheWalletUntilVerification(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	provisionalDeviceToken := server.resetPINOnDevice(t, account, "")
	require.NoError(t, server.DB.Exec("UPDATE wallets SET is_capped_until_verification = false").Error)

	server.resetPINOnDevice(t, account, provisionalDeviceToken)

	assert.Equal(t, capUntilVerification, server.getCap(t, account))
}

func TestResetPINReportsNationalIDAttemptsLeft(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	response := server.enterWrongNationalIDs(t, server.preparePINReset(t, account), 1)[0]

	assert.Equal(t, "national_id_mismatch", response.ErrorCode)
	assert.EqualValues(t, 4, response.ErrorParams["attemptsLeft"])
}

func TestResetPINAllowsFiveOfTwentyConcurrentNationalIDs(t *testing.T) {
	server := newServer(t)
	request := server.preparePINReset(t, server.CreateUser(t))

	responses := server.enterWrongNationalIDs(t, request, 20)

	assert.Equal(t, map[string]int{"national_id_mismatch": 4, "pin_reset_limit": 16}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "pin_reset_limit", server.resetPIN(t, request).ErrorCode)
}

func TestResetPINLimitEndsAtMidnightInKigali(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	server.enterWrongNationalIDs(t, server.preparePINReset(t, account), 5)
	server.Clock.Set(apitest.StartTime.Add(14*time.Hour + 55*time.Minute))
	request := server.preparePINReset(t, account)

	assert.Equal(t, "pin_reset_limit", server.resetPIN(t, request).ErrorCode)
	server.Clock.Advance(5 * time.Minute)
	assert.Empty(t, server.resetPIN(t, request).ErrorCode)
}

func TestResetPINRejectsSequentialPIN(t *testing.T) {
	server := newServer(t)
	request := server.preparePINReset(t, server.CreateUser(t))
	request.NewPin = "12345"

	assert.Equal(t, "pin_too_simple", server.resetPIN(t, request).ErrorCode)
}

func TestResetPINRefusesSignInVerification(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	request := server.preparePINReset(t, account)
	request.VerificationToken = server.verifyPhone(t, account.Phone, signInPurpose)

	assert.Equal(t, "verification_expired", server.resetPIN(t, request).ErrorCode)
}

func TestResetPINUsesVerificationOnce(t *testing.T) {
	server := newServer(t)
	request := server.preparePINReset(t, server.CreateUser(t))
	require.Empty(t, server.resetPIN(t, request).ErrorCode)

	assert.Equal(t, "verification_expired", server.resetPIN(t, request).ErrorCode)
}
