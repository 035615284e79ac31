package merchant_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
)

const paymentsPath = "/v1/merchant/payments"

func payMerchant(t *testing.T, payer *apitest.User, code string, amount int64) apitest.Response {
	t.Helper()
	return payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeMerchant, code, amount))
}

func TestPaymentCreditsTheMerchantAtOnce(t *testing.T) {
	server := apitest.NewServer(t)
	shop, payer := server.CreateMerchant(t), server.CreateUser(t, apitest.WithBalance(5000))

	transaction := apitest.Decode[httpapi.Transaction](t, payMerchant(t, payer, shop.Code, 2500))

	assert.Equal(t, httpapi.TransactionStatusSuccess, transaction.Status)
	assert.Equal(t, shop.Name, transaction.CounterpartyName)
	assert.EqualValues(t, 2500, payer.GetBalance(t))
	assert.EqualValues(t, 2500, shop.GetBalance(t))
}

func TestCodeKeepsItsLeadingZero(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	_, err := server.CreateBusiness(t.Context(), merchant.Registration{Kind: merchant.KindMerchant, Code: "012345"})
	require.NoError(t, err)

	assert.Empty(t, payMerchant(t, payer, "012 345", 100).ErrorCode)
	assert.Equal(t, "merchant_not_found", payMerchant(t, payer, "12345", 100).ErrorCode)
}

func TestPaymentRefusesAnInactiveMerchantAndAnAgent(t *testing.T) {
	server := apitest.NewServer(t)
	shop, payer := server.CreateMerchant(t), server.CreateUser(t, apitest.WithBalance(5000))
	require.NoError(t, merchant.SetActive(t.Context(), server.DB, shop.ID, false))

	assert.Equal(t, "merchant_not_found", payMerchant(t, payer, shop.Code, 100).ErrorCode)
	assert.Equal(t, "merchant_not_found", payMerchant(t, payer, server.CreateAgent(t).Code, 100).ErrorCode)
}

func TestPaymentWaitsForNoMerchantLock(t *testing.T) {
	server := apitest.NewServer(t)
	shop, payer := server.CreateMerchant(t), server.CreateUser(t, apitest.WithBalance(5000))

	err := database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		require.NoError(t, tx.Exec("SELECT FROM businesses FOR UPDATE").Error)
		require.NoError(t, ledger.LockAccount(t.Context(), tx, shop.GetAccount()))

		assert.Empty(t, payMerchant(t, payer, shop.Code, 100).ErrorCode)
		return nil
	})
	require.NoError(t, err)
}

func TestMerchantPagesThroughOnlyItsOwnPayments(t *testing.T) {
	server := apitest.NewServer(t)
	shop, payer := server.CreateMerchant(t), server.CreateUser(t, apitest.WithBalance(5000))
	payMerchant(t, payer, shop.Code, 100)
	payMerchant(t, payer, server.CreateMerchant(t).Code, 200)
	latest := apitest.Decode[httpapi.Transaction](t, payMerchant(t, payer, shop.Code, 300))

	first := apitest.Decode[httpapi.ReceivedPaymentPage](t, shop.Get(t, paymentsPath+"?limit=1"))
	second := apitest.Decode[httpapi.ReceivedPaymentPage](t, shop.Get(t, paymentsPath+"?cursor="+first.NextCursor))

	require.Len(t, first.Items, 1)
	assert.Equal(t, latest.Reference, first.Items[0].Reference)
	assert.Equal(t, payer.FullName, first.Items[0].PayerName)
	require.Len(t, second.Items, 1)
	assert.EqualValues(t, 100, second.Items[0].Amount)
}

func TestMerchantAPIRefusesOtherCredentials(t *testing.T) {
	server := apitest.NewServer(t)

	for _, client := range []apitest.Client{server.NewClient(), server.CreateAgent(t).Client, server.CreateUser(t).Client} {
		assert.Equal(t, "api_key_invalid", client.Get(t, paymentsPath).ErrorCode)
	}
}

func TestRateLimitAppliesPerKey(t *testing.T) {
	server := apitest.NewServer(t)
	shop, otherShop := server.CreateMerchant(t), server.CreateMerchant(t)
	for range 600 {
		// The clock runs, and the window must not end.
		server.Clock.Set(apitest.StartTime.Add(time.Minute))
		_, err := server.Merchants.Authenticate(t.Context(), merchant.KindMerchant, shop.APIKey)
		require.NoError(t, err)
	}

	assert.Equal(t, "rate_limited", shop.Get(t, paymentsPath).ErrorCode)
	assert.Empty(t, otherShop.Get(t, paymentsPath).ErrorCode)
}
