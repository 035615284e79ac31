package payment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func getFeesAndLimits(t *testing.T, holder *apitest.User) httpapi.FeesAndLimits {
	t.Helper()
	return apitest.Decode[httpapi.FeesAndLimits](t, holder.Get(t, "/v1/fees-and-limits"))
}

func TestFeesAndLimitsListsTheFeeTable(t *testing.T) {
	holder := apitest.NewServer(t).CreateUser(t)

	assert.Subset(t, getFeesAndLimits(t, holder).FeeTiers, []httpapi.FeeTableTier{
		{FeeType: "transfer_bank", Fee: 20},
		{FeeType: "cashout", MinAmount: 1001, Fee: 200},
	})
}

func TestFeesAndLimitsCountsAmountAndFeeAsSpent(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))

	payer.WaitForSettlement(t, payer.PayWithFee(t, apitest.NewTransferDetails(httpapi.TransferDestinationMobileMoney, "0780000123", 1000), 20))

	assert.Equal(t, httpapi.DailyLimit{LimitAmount: 1_000_000, SpentAmount: 1020, RemainingAmount: 998_980}, getFeesAndLimits(t, payer).DailyLimit)
}

func TestFeesAndLimitsReportsThePINResetCap(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t)

	require.NoError(t, server.DB.Exec("UPDATE wallets SET is_capped_until_verification = true").Error)

	assert.EqualValues(t, 20_000, getFeesAndLimits(t, holder).DailyLimit.RemainingAmount)
}
