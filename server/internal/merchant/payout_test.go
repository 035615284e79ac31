package merchant_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/payment"
)

// createOwedMerchant returns a merchant with a payout account and a balance of 5,000.
func createOwedMerchant(t *testing.T, outcome fakeprovider.Outcome) (*apitest.Server, *apitest.Business) {
	t.Helper()
	server := apitest.NewServer(t)
	shop := server.CreateMerchant(t)
	payMerchant(t, server.CreateUser(t, apitest.WithBalance(5000)), shop.Code, 5000)
	_, err := server.Merchants.SetPayoutAccount(t.Context(), server.DB, shop.ID, "0788 123 456", "")
	require.NoError(t, err)
	server.Provider.SetOutcome(fakeprovider.Scope{}, outcome)
	return server, shop
}

func payOut(t *testing.T, server *apitest.Server, shop *apitest.Business, amount int64, label string) error {
	t.Helper()
	return database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		business, err := merchant.Get(t.Context(), tx.DB, shop.ID)
		if err == nil {
			_, err = server.Merchants.PayOut(t.Context(), tx, business, amount, label)
		}
		return err
	})
}

func listPayouts(t *testing.T, server *apitest.Server, shop *apitest.Business) []merchant.Payout {
	t.Helper()
	payouts, err := merchant.ListPayouts(t.Context(), server.DB, shop.ID)
	require.NoError(t, err)
	return payouts
}

func TestPayoutSettlesOnce(t *testing.T) {
	for _, testCase := range []struct {
		outcome         fakeprovider.Outcome
		expectedStatus  payment.Status
		expectedBalance int64
	}{
		{fakeprovider.OutcomeSucceed, payment.StatusSuccess, 2000},
		{fakeprovider.OutcomeRepeatCallback, payment.StatusSuccess, 2000},
		{fakeprovider.OutcomeLoseCallback, payment.StatusSuccess, 2000},
		{fakeprovider.OutcomeTimeoutThenUnauthorized, payment.StatusSuccess, 2000},
		{fakeprovider.OutcomeRefuse, payment.StatusFailed, 5000},
	} {
		t.Run(string(testCase.outcome), func(t *testing.T) {
			server, shop := createOwedMerchant(t, testCase.outcome)

			require.NoError(t, payOut(t, server, shop, 3000, "week 1"))
			apitest.WaitUntil(t, func() bool {
				server.AdvanceClock(t, 2*time.Minute)
				return listPayouts(t, server, shop)[0].Status != payment.StatusPending
			})

			assert.Equal(t, testCase.expectedStatus, listPayouts(t, server, shop)[0].Status)
			assert.Equal(t, testCase.expectedBalance, shop.GetBalance(t))
			assert.Len(t, apitest.Decode[httpapi.ReceivedPaymentPage](t, shop.Get(t, paymentsPath)).Items, 1)
		})
	}
}

func TestPendingPayoutIsHeldInClearing(t *testing.T) {
	server, shop := createOwedMerchant(t, fakeprovider.OutcomeStayPending)

	require.NoError(t, payOut(t, server, shop, 3000, "week 1"))

	heldAmount, err := ledger.SumEntries(t.Context(), server.DB, ledger.ClearingAccount)
	require.NoError(t, err)
	assert.EqualValues(t, 3000, heldAmount)
}

func TestConcurrentPayoutsNeverExceedTheBalance(t *testing.T) {
	server, shop := createOwedMerchant(t, fakeprovider.OutcomeSucceed)

	apitest.RunConcurrently(6, func(index int) error { return payOut(t, server, shop, 2000, strconv.Itoa(index)) })

	assert.Len(t, listPayouts(t, server, shop), 2)
	assert.EqualValues(t, 1000, shop.GetBalance(t))
}

func TestRepeatedLabelPaysOnce(t *testing.T) {
	server, shop := createOwedMerchant(t, fakeprovider.OutcomeSucceed)

	apitest.RunConcurrently(4, func(int) error { return payOut(t, server, shop, 1000, "week 1") })

	require.ErrorContains(t, payOut(t, server, shop, 1000, "week 1"), "already exists")
	assert.EqualValues(t, 4000, shop.GetBalance(t))
}

func TestPayoutRequiresAPayoutAccount(t *testing.T) {
	server := apitest.NewServer(t)

	assert.ErrorContains(t, payOut(t, server, server.CreateAgent(t), 1000, "week 1"), "has no payout account")
}
