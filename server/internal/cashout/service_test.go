package cashout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/merchant"
)

func TestCashOutHoldsAmountAndFeeAndShowsItsCodeOnHome(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	assert.Regexp(t, `^\d{6}$`, w.Code)
	assert.InDelta(t, 15*60, w.ExpiresInSeconds, 60)
	assert.EqualValues(t, initialBalance-amount-fee, w.customer.GetBalance(t))
	assert.Zero(t, w.agent.GetBalance(t))
}

func TestCodeIsStoredEncrypted(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	var stored string
	require.NoError(t, w.server.DB.Raw("SELECT encode(encrypted_code, 'escape') FROM cash_outs").Scan(&stored).Error)

	assert.NotEmpty(t, stored)
	assert.NotContains(t, stored, w.Code)
}

func TestFeeChangesAboveEachTierLimit(t *testing.T) {
	server := apitest.NewServer(t)
	agent, customer := server.CreateAgent(t), server.CreateUser(t)
	quoteFee := func(quotedAmount int64) int64 {
		return apitest.Decode[httpapi.Quote](t, customer.CreateQuote(t, apitest.NewDetails(httpapi.PaymentTypeCashout, agent.Code, quotedAmount))).Fee
	}
	expectedFees := []int64{80, 200, 240, 300, 500, 950, 1750, 2500, 4300, 7000}

	for index, limit := range []int64{1000, 5000, 10_000, 20_000, 40_000, 75_000, 150_000, 300_000, 500_000} {
		assert.Equal(t, expectedFees[index], quoteFee(limit), limit)
		assert.Equal(t, expectedFees[index+1], quoteFee(limit+1), limit+1)
	}
}

func TestConcurrentCashOutsLeaveOneActive(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	w.cancel(t)

	responses := apitest.RunConcurrently(3, func(int) apitest.Response { return w.requestCashOut(t) })

	assert.Equal(t, map[string]int{"": 1, "cashout_already_active": 2}, apitest.CountErrorCodes(responses))
}

func TestCashOutIsUnavailableWithoutAnActiveAgent(t *testing.T) {
	server := apitest.NewServer(t)
	agent, customer := server.CreateAgent(t), server.CreateUser(t)
	assert.True(t, apitest.Decode[httpapi.CashOutStatus](t, customer.Get(t, "/v1/cash-out")).IsAvailable)

	require.NoError(t, merchant.SetActive(t.Context(), server.DB, agent.ID, false))

	assert.False(t, apitest.Decode[httpapi.CashOutStatus](t, customer.Get(t, "/v1/cash-out")).IsAvailable)
	assert.Equal(t, "agent_not_found", customer.CreateQuote(t, apitest.NewDetails(httpapi.PaymentTypeCashout, agent.Code, amount)).ErrorCode)
}

func TestRepeatedCancelRefundsOnce(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	responses := apitest.RunConcurrently(3, func(int) apitest.Response { return w.cancel(t) })

	assert.Equal(t, map[string]int{"": 3}, apitest.CountErrorCodes(responses))
	w.assertRefunded(t, httpapi.FailureReasonCashoutCancelled)
	assert.Zero(t, w.customer.GetHome(t).ActiveCashOut)
}

func TestAnotherUserCannotCancel(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	w.customer = w.server.CreateUser(t)

	assert.Equal(t, "not_found", w.cancel(t).ErrorCode)
}

func TestExpiryRefundsAfter15MinutesAndSaysSo(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	w.server.AdvanceClock(t, 14*time.Minute)
	assert.Equal(t, w.Code, w.customer.GetHome(t).ActiveCashOut.Code)
	w.server.AdvanceClock(t, time.Minute)

	w.assertRefunded(t, httpapi.FailureReasonCashoutExpired)
	assert.Contains(t, w.server.ListSMS(t, w.customer.Phone)[0], "expired. 5,200 RWF is back in your wallet")
}
