package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestAuthenticationPrecedesValidation(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Post(t, "/v1/quotes", []byte("{"))

	assert.Equal(t, "session_expired", response.ErrorCode)
}

func TestFractionalAmountIsRejectedWithFieldName(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	response := payer.Post(t, "/v1/quotes", []byte(`{"target": {"type": "airtime", "account": "0780000123"}, "amount": 500.5}`))

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, string(response.Body), "field amount")
}

func TestJSONBodyAbove64KBIsRejected(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	response := payer.CreateQuote(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, strings.Repeat("7", 64*1024), 500))

	assert.Equal(t, "body_too_large", response.ErrorCode)
}

func TestClientThatIsStillSendingReceivesBodyTooLarge(t *testing.T) {
	client := apitest.NewServer(t).NewClient()

	response := client.Post(t, "/v1/verifications", make([]byte, 8<<20))

	assert.Equal(t, "body_too_large", response.ErrorCode)
}
