package payment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func listAmounts(page httpapi.TransactionPage) []int64 {
	var amounts []int64
	for _, transaction := range page.Items {
		amounts = append(amounts, transaction.Amount)
	}
	return amounts
}

func TestNewTransactionDoesNotShiftNextPage(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	for _, amount := range []int64{100, 200, 300} {
		payer.BuyAirtime(t, amount)
	}
	first := apitest.Decode[httpapi.TransactionPage](t, payer.Get(t, "/v1/transactions?limit=2"))
	payer.BuyAirtime(t, 400)

	second := apitest.Decode[httpapi.TransactionPage](t, payer.Get(t, "/v1/transactions?limit=2&cursor="+first.NextCursor))

	assert.Equal(t, []int64{300, 200}, listAmounts(first))
	assert.Equal(t, []int64{100, 5000}, listAmounts(second))
	assert.Empty(t, second.NextCursor)
}

func TestListTransactionsRejectsMalformedCursor(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	assert.Equal(t, "invalid_request", payer.Get(t, "/v1/transactions?cursor=abc").ErrorCode)
}

func TestGetTransactionHidesAnotherUsersTransaction(t *testing.T) {
	server := apitest.NewServer(t)
	transaction := server.CreateUser(t, apitest.WithBalance(5000)).ListTransactions(t)[0]

	response := server.CreateUser(t).Get(t, "/v1/transactions/"+transaction.ID.String())

	assert.Equal(t, "not_found", response.ErrorCode)
}
