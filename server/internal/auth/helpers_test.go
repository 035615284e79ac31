package auth_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	newPhone        = "+250790000123"
	newNationalID   = "1199080000000123"
	wrongNationalID = "1199080000000999"
	newPIN          = "78901"
	wrongPIN        = "13570"

	signInPurpose   = httpapi.CodePurpose("sign_in")
	resetPINPurpose = httpapi.CodePurpose("reset_pin")
)

var (
	testDevice  = httpapi.DeviceDescription{Name: "Tecno Spark", Platform: "android"}
	codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)
)

// authServer adds the Auth operations to a test server.
type authServer struct {
	*apitest.Server
}

// newServer also marks the test as parallel.
func newServer(t *testing.T) authServer {
	t.Helper()
	t.Parallel()
	return authServer{apitest.NewServer(t)}
}

func (s authServer) requestCode(t *testing.T, phone string, purpose httpapi.CodePurpose) apitest.Response {
	t.Helper()
	return s.NewClient().Post(t, "/v1/one-time-codes", httpapi.CodeRequest{Phone: phone, Purpose: purpose, Language: "en"})
}

// receiveCode requests a code and reads it from the SMS.
func (s authServer) receiveCode(t *testing.T, phone string, purpose httpapi.CodePurpose) string {
	t.Helper()
	s.WaitForTasks(t)
	require.Empty(t, s.requestCode(t, phone, purpose).ErrorCode)
	return codePattern.FindString(s.ListSMS(t, phone)[0])
}

func (s authServer) verifyCode(t *testing.T, phone string, purpose httpapi.CodePurpose, code string) apitest.Response {
	t.Helper()
	return s.NewClient().Post(t, "/v1/verifications", httpapi.VerificationRequest{Phone: phone, Purpose: purpose, Code: code})
}

// verifyPhone returns a verification token.
func (s authServer) verifyPhone(t *testing.T, phone string, purpose httpapi.CodePurpose) string {
	t.Helper()
	response := s.verifyCode(t, phone, purpose, s.receiveCode(t, phone, purpose))
	return apitest.Decode[httpapi.Verification](t, response).VerificationToken
}

// prepareSignUp verifies phone and returns a valid request.
func (s authServer) prepareSignUp(t *testing.T, phone string) httpapi.SignUpRequest {
	t.Helper()
	return httpapi.SignUpRequest{
		VerificationToken: s.verifyPhone(t, phone, signInPurpose),
		FullName:          "Aline Uwase",
		NationalID:        newNationalID,
		Pin:               newPIN,
		Language:          "en",
		Device:            testDevice,
	}
}

func (s authServer) signUp(t *testing.T, request httpapi.SignUpRequest) apitest.Response {
	t.Helper()
	return s.NewClient().Post(t, "/v1/users", request)
}

// signInWithDevice signs in on the device that holds deviceToken.
func (s authServer) signInWithDevice(t *testing.T, phone, pin, deviceToken string) apitest.Response {
	t.Helper()
	request := httpapi.SignInRequest{Phone: phone, Credential: httpapi.Credential{Pin: pin}, DeviceToken: deviceToken, Device: testDevice}
	return s.NewClient().Post(t, "/v1/sessions", request)
}

// signInWithVerification signs in on a new device.
func (s authServer) signInWithVerification(t *testing.T, phone, pin, verificationToken string) apitest.Response {
	t.Helper()
	request := httpapi.SignInRequest{Phone: phone, Credential: httpapi.Credential{Pin: pin}, VerificationToken: verificationToken, Device: testDevice}
	return s.NewClient().Post(t, "/v1/sessions", request)
}

// addDevice verifies the number and signs in on a new device.
func (s authServer) addDevice(t *testing.T, phone, pin string) httpapi.Session {
	t.Helper()
	return apitest.Decode[httpapi.Session](t, s.signInWithVerification(t, phone, pin, s.verifyPhone(t, phone, signInPurpose)))
}

func (s authServer) getHome(t *testing.T, sessionToken string) apitest.Response {
	t.Helper()
	return s.NewClient().WithToken(sessionToken).Get(t, "/v1/home")
}

func (s authServer) countRows(t *testing.T, table string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func unlockSession(t *testing.T, account *apitest.User, pin string) apitest.Response {
	t.Helper()
	return account.Post(t, "/v1/session/unlock", httpapi.Credential{Pin: pin})
}

// enterWrongPINs returns the last response.
func enterWrongPINs(t *testing.T, account *apitest.User, count int) (response apitest.Response) {
	t.Helper()
	for range count {
		response = unlockSession(t, account, wrongPIN)
	}
	return response
}

// getWrongCode returns a code that differs from code.
func getWrongCode(code string) string {
	if code == "111111" {
		return "222222"
	}
	return "111111"
}
