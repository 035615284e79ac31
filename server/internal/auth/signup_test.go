package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestSignUpCreatesEmptyWalletAndSession(t *testing.T) {
	server := newServer(t)

	session := apitest.Decode[httpapi.Session](t, server.signUp(t, server.prepareSignUp(t, newPhone)))

	home := apitest.Decode[httpapi.Home](t, server.getHome(t, session.SessionToken))
	expected := httpapi.User{ID: session.User.ID, Phone: newPhone, FullName: "Aline Uwase", NationalIDLastDigits: "0123", Language: "en"}
	assert.Equal(t, expected, home.User)
	assert.Equal(t, httpapi.Wallet{Balance: 0, Status: "active"}, home.Wallet)
}

func TestSignUpNormalizesOnlyTheEncodingAndSpacingOfNames(t *testing.T) {
	t.Parallel()
	for name, fullName := range map[string]string{
		"unchanged":            "N'Gabo Émile",
		"extra white space":    "  N'Gabo \u00a0Émile\n",
		"combining accent":     "N'Gabo E\u0301mile",
		"invisible characters": "\u202aN'Gabo Émile\x00",
	} {
		t.Run(name, func(t *testing.T) {
			server := newServer(t)
			request := server.prepareSignUp(t, newPhone)
			request.FullName = fullName

			session := apitest.Decode[httpapi.Session](t, server.signUp(t, request))

			home := apitest.Decode[httpapi.Home](t, server.getHome(t, session.SessionToken))
			assert.Equal(t, "N'Gabo Émile", home.User.FullName)
		})
	}
}

func TestSignUpRejectsInvalidName(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)

	for fullName, expected := range map[string]string{"": "name_invalid", "12 - 3": "name_invalid", strings.Repeat("é", 101): "name_too_long"} {
		request.FullName = fullName
		assert.Equal(t, expected, server.signUp(t, request).ErrorCode, fullName)
	}
}

func TestSignUpRejectsNationalIDThatIsNotSixteenDigits(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)

	for _, request.NationalID = range []string{"", "119908000000012", "11990800000001234", "119908000000012X"} {
		assert.Equal(t, "national_id_invalid", server.signUp(t, request).ErrorCode, request.NationalID)
	}
}

func TestSignUpRejectsPINThatIsNotFiveDigits(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)

	for _, request.Pin = range []string{"", "2580", "258013", "2580a", "25801\n"} {
		assert.Equal(t, "pin_invalid", server.signUp(t, request).ErrorCode, request.Pin)
	}
}

func TestSignUpRejectsRepeatedOrSequentialPIN(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)

	for _, request.Pin = range []string{"00000", "77777", "01234", "12345", "56789", "54321", "43210"} {
		assert.Equal(t, "pin_too_simple", server.signUp(t, request).ErrorCode, request.Pin)
	}
}

func TestSignUpRefusesTakenNationalIDInAnyGrouping(t *testing.T) {
	server := newServer(t)
	require.Empty(t, server.signUp(t, server.prepareSignUp(t, "+250720000123")).ErrorCode)
	request := server.prepareSignUp(t, newPhone)
	request.NationalID = "1 1990 8 0000000 1 23"

	assert.Equal(t, "national_id_taken", server.signUp(t, request).ErrorCode)
}

func TestSignUpRefusesTakenPhone(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	assert.Equal(t, "phone_taken", server.signUp(t, server.prepareSignUp(t, account.Phone)).ErrorCode)
}

func TestSignUpRefusalLeavesVerificationUsable(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)
	refusedRequest := request
	refusedRequest.NationalID = server.CreateUser(t).NationalID
	require.Equal(t, "national_id_taken", server.signUp(t, refusedRequest).ErrorCode)

	assert.Empty(t, server.signUp(t, request).ErrorCode)
}

func TestSignUpCreatesOneAccountForConcurrentRequests(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)

	responses := apitest.RunConcurrently(5, func(int) apitest.Response { return server.signUp(t, request) })

	assert.Equal(t, map[string]int{"": 1, "verification_expired": 4}, apitest.CountErrorCodes(responses))
}

func TestSignUpRefusesVerificationAfterFifteenMinutes(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)
	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, "verification_expired", server.signUp(t, request).ErrorCode)
}

func TestSignUpAcceptsOverlongDeviceName(t *testing.T) {
	server := newServer(t)
	request := server.prepareSignUp(t, newPhone)
	request.Device.Name = strings.Repeat("é", 500)

	require.Empty(t, server.signUp(t, request).ErrorCode)

	var actual string
	require.NoError(t, server.DB.Raw("SELECT name FROM devices").Scan(&actual).Error)
	assert.Equal(t, strings.Repeat("é", 100), actual)
}
