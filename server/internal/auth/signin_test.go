package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

func TestSignInOnTrustedDeviceNeedsOnlyThePIN(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	session := apitest.Decode[httpapi.Session](t, server.signInWithDevice(t, account.Phone, account.PIN, account.DeviceToken))

	assert.Empty(t, server.getHome(t, session.SessionToken).ErrorCode)
	assert.Empty(t, server.ListSMS(t, account.Phone))
}

func TestSignInKeepsOneSessionPerDevice(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	responses := apitest.RunConcurrently(5, func(int) apitest.Response {
		return server.signInWithDevice(t, account.Phone, account.PIN, account.DeviceToken)
	})

	assert.Equal(t, map[string]int{"": 5}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "session_expired", server.getHome(t, account.SessionToken).ErrorCode)
	assert.EqualValues(t, 1, server.countRows(t, "sessions"))
}

func TestSignInOnUntrustedDeviceCannotLockTheAccount(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	for range 6 {
		assert.Equal(t, "device_not_trusted", server.signInWithDevice(t, account.Phone, wrongPIN, "").ErrorCode)
	}

	assert.Empty(t, unlockSession(t, account, account.PIN).ErrorCode)
}

func TestSignInDoesNotRevealThatANumberHasNoAccount(t *testing.T) {
	server := newServer(t)

	assert.Equal(t, "device_not_trusted", server.signInWithDevice(t, newPhone, newPIN, "").ErrorCode)
}

func TestSignInReportsVerifiedNumberWithoutAccount(t *testing.T) {
	server := newServer(t)
	verificationToken := server.verifyPhone(t, newPhone, signInPurpose)

	assert.Equal(t, "account_not_found", server.signInWithVerification(t, newPhone, newPIN, verificationToken).ErrorCode)
}

func TestSignInRefusesAnotherUsersDeviceToken(t *testing.T) {
	server := newServer(t)
	account, otherAccount := server.CreateUser(t), server.CreateUser(t)

	assert.Equal(t, "device_not_trusted", server.signInWithDevice(t, account.Phone, account.PIN, otherAccount.DeviceToken).ErrorCode)
}

func TestSignInRefusesVerificationOfAnotherNumber(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	verificationToken := server.verifyPhone(t, newPhone, signInPurpose)

	assert.Equal(t, "verification_expired", server.signInWithVerification(t, account.Phone, account.PIN, verificationToken).ErrorCode)
}

func TestSignInTrustsVerifiedDevice(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	session := server.addDevice(t, account.Phone, account.PIN)

	assert.Empty(t, server.signInWithDevice(t, account.Phone, account.PIN, session.DeviceToken).ErrorCode)
}

func TestSignInOnNewDeviceSendsSecuritySMSInTheUsersLanguage(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t, apitest.WithLanguage(user.Kinyarwanda))

	server.addDevice(t, account.Phone, account.PIN)

	assert.Contains(t, server.ListSMS(t, account.Phone)[0], "telefoni nshya yinjiye muri konti yawe ku wa 10/01/2027 09:")
}

func TestSignInUsesVerificationForOneSuccess(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	verificationToken := server.verifyPhone(t, account.Phone, signInPurpose)
	require.Equal(t, "pin_incorrect", server.signInWithVerification(t, account.Phone, wrongPIN, verificationToken).ErrorCode)

	assert.Empty(t, server.signInWithVerification(t, account.Phone, account.PIN, verificationToken).ErrorCode)
	assert.Equal(t, "verification_expired", server.signInWithVerification(t, account.Phone, account.PIN, verificationToken).ErrorCode)
}

func TestSignInIsLimitedPerIPAddress(t *testing.T) {
	server := newServer(t)
	for range 600 {
		// Keep every request in one window.
		server.Clock.Set(apitest.StartTime)
		require.Equal(t, "phone_invalid", server.signInWithDevice(t, "", newPIN, "").ErrorCode)
	}

	assert.Equal(t, "rate_limited", server.signInWithDevice(t, "", newPIN, "").ErrorCode)
}
