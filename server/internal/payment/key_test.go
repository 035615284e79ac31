package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func submitAirtime(t *testing.T, payer *apitest.User, key uuid.UUID, amount int64) apitest.Response {
	t.Helper()
	return payer.SubmitPayment(t, key, payer.NewSubmission(apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, amount), 0))
}

func resolveKey(t *testing.T, payer *apitest.User, key uuid.UUID) httpapi.KeyResolution {
	t.Helper()
	response := payer.WithHeader("Idempotency-Key", key.String()).Post(t, "/v1/payment-key-resolutions", nil)
	return apitest.Decode[httpapi.KeyResolution](t, response)
}

func TestRepeatedKeyReturnsOriginalTransaction(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	key := uuid.New()

	first := apitest.Decode[httpapi.Transaction](t, submitAirtime(t, payer, key, 1000))
	second := apitest.Decode[httpapi.Transaction](t, submitAirtime(t, payer, key, 1000))

	assert.Equal(t, first.Reference, second.Reference)
	assert.EqualValues(t, 4000, payer.GetBalance(t))
}

func TestRepeatedKeyWithDifferentAmountConflicts(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	key := uuid.New()
	submitAirtime(t, payer, key, 1000)

	response := submitAirtime(t, payer, key, 2000)

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.EqualValues(t, 4000, payer.GetBalance(t))
}

func TestReplayAfterSpendingWholeBalanceReturnsOriginalTransaction(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(1000))
	key := uuid.New()
	original := payer.WaitForSettlement(t, submitAirtime(t, payer, key, 1000))

	replayed := apitest.Decode[httpapi.Transaction](t, submitAirtime(t, payer, key, 1000))

	assert.Equal(t, original, replayed)
}

func TestConcurrentRequestsWithOneKeyDebitOnce(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(1000))
	key := uuid.New()

	responses := apitest.RunConcurrently(10, func(int) apitest.Response { return submitAirtime(t, payer, key, 1000) })

	assert.Equal(t, map[string]int{"": 10}, apitest.CountErrorCodes(responses))
	assert.Len(t, payer.ListTransactions(t), 2)
}

func TestRefusalLeavesKeyUsable(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(500))
	key := uuid.New()
	submitAirtime(t, payer, key, 1000)

	response := submitAirtime(t, payer, key, 500)

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestKeysOfDifferentUsersAreIndependent(t *testing.T) {
	server := apitest.NewServer(t)
	first := server.CreateUser(t, apitest.WithBalance(1000))
	second := server.CreateUser(t, apitest.WithBalance(1000))
	key := uuid.New()
	submitAirtime(t, first, key, 1000)

	submitAirtime(t, second, key, 300)

	assert.EqualValues(t, 700, second.GetBalance(t))
}

func TestKeyResolutionReturnsPostedTransaction(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	key := uuid.New()
	posted := apitest.Decode[httpapi.Transaction](t, submitAirtime(t, payer, key, 1000))

	resolution := resolveKey(t, payer, key)

	assert.Equal(t, posted.ID, resolution.Transaction.ID)
}

func TestVoidedKeyRefusesDelayedRequest(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	key := uuid.New()
	resolveKey(t, payer, key)

	response := submitAirtime(t, payer, key, 1000)

	assert.Equal(t, "idempotency_key_voided", response.ErrorCode)
	assert.EqualValues(t, 5000, payer.GetBalance(t))
}

func TestKeyResolutionAgreesWithRacingPayment(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))

	for range 20 {
		key := uuid.New()
		hasPosted := apitest.RunConcurrently(2, func(index int) bool {
			if index == 0 {
				return submitAirtime(t, payer, key, 100).ErrorCode == ""
			}
			return resolveKey(t, payer, key).Transaction.ID != uuid.Nil
		})

		assert.Equal(t, hasPosted[0], hasPosted[1])
	}
}
