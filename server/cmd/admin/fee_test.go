package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func quoteAirtimeFee(t *testing.T, payer *apitest.User, amount int64) int64 {
	t.Helper()
	details := apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, amount)
	return apitest.Decode[httpapi.Quote](t, payer.CreateQuote(t, details)).Fee
}

func TestFeeTierAppliesFromItsAmountUntilRemoved(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)

	requireAudited(t, server, "fee", "set", "airtime", "5,000", "30")
	assert.EqualValues(t, 0, quoteAirtimeFee(t, payer, 4_999))
	assert.EqualValues(t, 30, quoteAirtimeFee(t, payer, 5_000))

	requireAudited(t, server, "fee", "remove", "airtime", "5 000")
	assert.EqualValues(t, 0, quoteAirtimeFee(t, payer, 5_000))
}

func TestFeeSetReplacesATiersFee(t *testing.T) {
	server := apitest.NewServer(t)

	requireAudited(t, server, "fee", "set", "transfer_bank", "0", "0")

	output, err := runQuery(t, server, "fee", "list")
	require.NoError(t, err)
	assert.Regexp(t, `transfer_bank +0 +0\n`, output)
	assert.Regexp(t, `transfer_ewallet +0 +20\n`, output)
}

func TestFeeChangeRefusesBadArguments(t *testing.T) {
	server := apitest.NewServer(t)

	for _, feeType := range []string{"airtme", "transfer", "topup", "loan_repayment", "closing_transfer"} {
		requireRefused(t, server, "is not one of airtime", "fee", "set", feeType, "0", "10")
	}
	for _, fee := range []string{"500.50", "1e3", "", "10000001"} {
		requireRefused(t, server, "is not a whole number of francs", "fee", "set", "airtime", "0", fee)
	}
	requireRefused(t, server, "has no tier from 77", "fee", "remove", "airtime", "77")
}
