package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestRequestCodeDoesNotRevealAnAccount(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	knownResponse := server.requestCode(t, account.Phone, resetPINPurpose)
	unknownResponse := server.requestCode(t, newPhone, resetPINPurpose)

	expected := httpapi.CodeDelivery{ResendAfterSeconds: 60, ExpiresInSeconds: 300}
	assert.Equal(t, expected, apitest.Decode[httpapi.CodeDelivery](t, knownResponse))
	assert.Equal(t, expected, apitest.Decode[httpapi.CodeDelivery](t, unknownResponse))
}

func TestRequestCodeSendsSMSInTheRequestedLanguage(t *testing.T) {
	server := newServer(t)

	server.NewClient().Post(t, "/v1/one-time-codes", httpapi.CodeRequest{Phone: "0790 000 123", Purpose: signInPurpose, Language: "fr"})

	assert.Regexp(t, `^[0-9]{6} est votre code Agaseke, valable 5 minutes`, server.ListSMS(t, newPhone)[0])
}

func TestRequestCodeRejectsUnsupportedPrefix(t *testing.T) {
	server := newServer(t)

	assert.Equal(t, "phone_prefix_unsupported", server.requestCode(t, "0750000123", signInPurpose).ErrorCode)
}

func TestRequestCodeRefusesResendWithinSixtySeconds(t *testing.T) {
	server := newServer(t)
	server.receiveCode(t, newPhone, signInPurpose)
	server.Clock.Advance(20 * time.Second)

	response := server.requestCode(t, newPhone, signInPurpose)

	assert.Equal(t, "code_resend_too_soon", response.ErrorCode)
	assert.InDelta(t, 40, response.ErrorParams["retryAfterSeconds"], 15)
}

func TestRequestCodeSendsOneSMSForConcurrentRequests(t *testing.T) {
	server := newServer(t)

	responses := apitest.RunConcurrently(10, func(int) apitest.Response { return server.requestCode(t, newPhone, signInPurpose) })

	assert.Equal(t, map[string]int{"": 1, "code_resend_too_soon": 9}, apitest.CountErrorCodes(responses))
	assert.Len(t, server.ListSMS(t, newPhone), 1)
}

func TestRequestCodeAllowsFiveAnHourOverAllPurposes(t *testing.T) {
	server := newServer(t)
	for range 5 {
		server.receiveCode(t, newPhone, signInPurpose)
		server.AdvanceClock(t, 10*time.Minute)
	}

	assert.Equal(t, "code_request_limit", server.requestCode(t, newPhone, resetPINPurpose).ErrorCode)
	server.Clock.Advance(10 * time.Minute)
	assert.Empty(t, server.requestCode(t, newPhone, resetPINPurpose).ErrorCode)
}

func TestRequestCodeAllowsImmediateRetryAfterGatewayFailure(t *testing.T) {
	server := newServer(t)
	server.SMS.SetFailing(true)
	require.Equal(t, "sms_unavailable", server.requestCode(t, newPhone, signInPurpose).ErrorCode)
	server.SMS.SetFailing(false)

	assert.Empty(t, server.requestCode(t, newPhone, signInPurpose).ErrorCode)
}

func TestVerifyCodeReportsWhetherTheNumberHasAnAccount(t *testing.T) {
	server := newServer(t)

	for phone, expected := range map[string]bool{server.CreateUser(t).Phone: true, newPhone: false} {
		response := server.verifyCode(t, phone, signInPurpose, server.receiveCode(t, phone, signInPurpose))

		assert.Equal(t, expected, apitest.Decode[httpapi.Verification](t, response).HasAccount, phone)
	}
}

func TestVerifyCodeAcceptsGroupedDigits(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)

	assert.Empty(t, server.verifyCode(t, "0790-000-123", signInPurpose, " "+code[:3]+" "+code[3:]+"\n").ErrorCode)
}

func TestVerifyCodeRefusesCodeAfterFiveMinutes(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)
	server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, "code_expired", server.verifyCode(t, newPhone, signInPurpose, code).ErrorCode)
}

func TestVerifyCodeRefusesCodeOfAnotherPurpose(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)

	assert.Equal(t, "code_expired", server.verifyCode(t, newPhone, resetPINPurpose, code).ErrorCode)
}

func TestVerifyCodeAcceptsOnlyTheLatestCode(t *testing.T) {
	server := newServer(t)
	firstCode := server.receiveCode(t, newPhone, signInPurpose)
	server.Clock.Advance(time.Minute)
	secondCode := server.receiveCode(t, newPhone, signInPurpose)

	assert.Equal(t, "code_incorrect", server.verifyCode(t, newPhone, signInPurpose, firstCode).ErrorCode)
	assert.Empty(t, server.verifyCode(t, newPhone, signInPurpose, secondCode).ErrorCode)
}

func TestVerifyCodeAcceptsCodeOnce(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)

	responses := apitest.RunConcurrently(4, func(int) apitest.Response { return server.verifyCode(t, newPhone, signInPurpose, code) })

	assert.Equal(t, map[string]int{"": 1, "code_expired": 3}, apitest.CountErrorCodes(responses))
}

func TestVerifyCodeCountsNoAttemptForMalformedCode(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)
	server.verifyCode(t, newPhone, signInPurpose, "12a")

	response := server.verifyCode(t, newPhone, signInPurpose, getWrongCode(code))

	assert.Equal(t, "code_incorrect", response.ErrorCode)
	assert.EqualValues(t, 4, response.ErrorParams["attemptsLeft"])
}

func TestVerifyCodeAllowsFiveOfTwentyConcurrentGuesses(t *testing.T) {
	server := newServer(t)
	code := server.receiveCode(t, newPhone, signInPurpose)

	responses := apitest.RunConcurrently(20, func(int) apitest.Response {
		return server.verifyCode(t, newPhone, signInPurpose, getWrongCode(code))
	})

	assert.Equal(t, map[string]int{"code_incorrect": 4, "code_attempts_exhausted": 16}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "code_attempts_exhausted", server.verifyCode(t, newPhone, signInPurpose, code).ErrorCode)
}
