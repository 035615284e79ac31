//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakesms"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/httpapi"
)

const (
	maxRequestAttempts = 200
	requestRetryDelay  = 100 * time.Millisecond
)

var (
	httpClient  = &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}
	codePattern = regexp.MustCompile(`\b\d{6}\b`)

	// errUnknownOutcome is a 5xx or no response: the request may have taken effect.
	errUnknownOutcome = errors.New("outcome is unknown")
)

// refusal is the error code of a 4xx response.
type refusal string

func (r refusal) Error() string { return string(r) }

// client calls the API through faults, which apitest.Client treats as test failures.
type client struct {
	baseURL string
	token   string
	key     uuid.UUID
}

func (c client) withKey(key uuid.UUID) client {
	c.key = key
	return c
}

// send decodes a success into result, or returns a refusal or errUnknownOutcome.
func (c client) send(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &content)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.token)
	request.Header.Set("Idempotency-Key", c.key.String())
	response, err := httpClient.Do(request)
	if err != nil {
		return errors.Join(errUnknownOutcome, err)
	}
	defer response.Body.Close()

	var apiError httpapi.Error
	if response.StatusCode >= http.StatusBadRequest {
		result = &apiError
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil || response.StatusCode >= http.StatusInternalServerError {
		return fmt.Errorf("%w: status %d", errUnknownOutcome, response.StatusCode)
	}
	if apiError.Code != "" {
		return refusal(apiError.Code)
	}
	return nil
}

// sendUntilAnswered repeats a request while its outcome is unknown.
func (c client) sendUntilAnswered(ctx context.Context, method, path string, body, result any) error {
	for attempt := 1; ; attempt++ {
		err := c.send(ctx, method, path, body, result)
		if !errors.Is(err, errUnknownOutcome) || attempt == maxRequestAttempts || ctx.Err() != nil {
			return err
		}
		time.Sleep(requestRetryDelay)
	}
}

// requireResponse returns the body of a request that must succeed. Its idempotency key is new.
func requireResponse[Body any](t *testing.T, caller client, method, path string, request any) (body Body) {
	t.Helper()
	require.NoError(t, caller.withKey(uuid.New()).send(t.Context(), method, path, request, &body), "%s %s", method, path)
	return body
}

// customer is a signed-in user.
type customer struct {
	client
	id           uuid.UUID
	phone        string
	deviceToken  string
	biometricKey string
}

var testDevice = httpapi.DeviceDescription{Name: "Tecno Spark 10", Platform: "android"}

// signUp creates the account numbered index as the app does, with the code from the SMS gateway.
func (d *deployment) signUp(t *testing.T, index int) customer {
	t.Helper()
	anonymous := client{baseURL: d.url}
	phone, nationalID := fmt.Sprintf("+25078100%04d", index), fmt.Sprintf("119908001234%04d", index)
	requireResponse[httpapi.CodeDelivery](t, anonymous, http.MethodPost, "/v1/one-time-codes",
		httpapi.CodeRequest{Phone: phone, Purpose: "sign_in", Language: "en"})
	messages := requireResponse[[]fakesms.Message](t, client{baseURL: d.fakesURL}, http.MethodGet, "/sms?to="+url.QueryEscape(phone), nil)
	code := codePattern.FindString(messages[0].Text)
	verification := requireResponse[httpapi.Verification](t, anonymous, http.MethodPost, "/v1/verifications",
		httpapi.VerificationRequest{Phone: phone, Purpose: "sign_in", Code: code})
	session := requireResponse[httpapi.Session](t, anonymous, http.MethodPost, "/v1/users", httpapi.SignUpRequest{
		VerificationToken: verification.VerificationToken, FullName: "Vestine Mukeshimana", NationalID: nationalID,
		Pin: fixture.DefaultPIN, Language: "en", Device: testDevice,
	})

	account := customer{client: client{baseURL: d.url, token: session.SessionToken}, id: session.User.ID, phone: phone, deviceToken: session.DeviceToken}
	account.biometricKey = requireResponse[httpapi.BiometricKey](t, account.client, http.MethodPost, "/v1/biometric-key",
		httpapi.PinAuthorization{Pin: fixture.DefaultPIN}).BiometricKey
	d.addPersonalData(phone, nationalID, code, session.User.FullName, fixture.DefaultPIN,
		verification.VerificationToken, session.SessionToken, session.DeviceToken, account.biometricKey)
	return account
}

// newSubmission returns a free payment that the PIN authorizes.
func newSubmission(details httpapi.PaymentDetails) httpapi.PaymentSubmission {
	return httpapi.PaymentSubmission{Details: details, ExpectedTotal: details.Amount, Credential: httpapi.Credential{Pin: fixture.DefaultPIN}}
}

// pay makes a free payment that must succeed.
func (c customer) pay(t *testing.T, details httpapi.PaymentDetails) httpapi.Transaction {
	t.Helper()
	return c.waitForSuccess(t, requireResponse[httpapi.Transaction](t, c.client, http.MethodPost, "/v1/payments", newSubmission(details)))
}

func (c customer) waitForSuccess(t *testing.T, transaction httpapi.Transaction) httpapi.Transaction {
	t.Helper()
	require.NoError(t, fixture.WaitUntil(t.Context(), func() (bool, error) {
		err := c.send(t.Context(), http.MethodGet, "/v1/transactions/"+transaction.ID.String(), nil, &transaction)
		return transaction.Status != httpapi.TransactionStatusPending, err
	}))
	require.Equal(t, httpapi.TransactionStatusSuccess, transaction.Status)
	return transaction
}

func (c customer) getBalance(t *testing.T) int64 {
	t.Helper()
	return requireResponse[httpapi.Home](t, c.client, http.MethodGet, "/v1/home", nil).Wallet.Balance
}
