package bill_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/provider"
)

const (
	networkAPhone = "+250788123456"
	networkBPhone = "+250722418305"
)

func newBundleDetails(number, code string, amount int64) httpapi.PaymentDetails {
	details := apitest.NewDetails(httpapi.PaymentTypeBundle, number, amount)
	details.Target.ProductCode = code
	return details
}

func TestBundleProviderOutcomes(t *testing.T) {
	apitest.RunProviderOutcomes(t, newBundleDetails(networkAPhone, "A-DATA-3GB", 2000))
}

func TestListBundlesOmitsWithdrawnBundles(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("UPDATE bundles SET is_on_sale = false WHERE code = 'A-VOICE-250'").Error)

	bundles := apitest.Decode[httpapi.BundleList](t, server.CreateUser(t).Get(t, "/v1/bundles")).Items

	assert.Len(t, bundles, 11)
	assert.Equal(t, httpapi.Bundle{Code: "B-VOICE-250", Network: "netB", Kind: "voice", Name: "250 min", ValidityDays: 1, Price: 200}, bundles[0])
}

func TestBundleForPortedNumberGoesToChosenNetwork(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	details := newBundleDetails(networkAPhone, "B-DATA-3GB", 2000)
	details.Target.Network = "netB"

	transaction := payer.WaitForSettlement(t, payer.Pay(t, details))

	records := server.Provider.ListRecords()
	record := records[len(records)-1]
	assert.Equal(t, "3 GB", transaction.Description)
	assert.Equal(t, provider.NetworkB, record.Provider)
	assert.Equal(t, "B-DATA-3GB", record.ProductCode)
}

func TestBundleQuoteAndTransactionHaveTheValidity(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	details := newBundleDetails(networkAPhone, "A-DATA-3GB", 2000)

	quote := apitest.Decode[httpapi.Quote](t, payer.CreateQuote(t, details))
	transaction := payer.WaitForSettlement(t, payer.Pay(t, details))

	assert.Equal(t, 7, quote.Recipient.ValidityDays)
	assert.Equal(t, 7, transaction.ValidityDays)
}

func TestBundleRefusalsMoveNoMoney(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	require.NoError(t, server.DB.Exec("UPDATE bundles SET is_on_sale = false WHERE code = 'A-VOICE-250'").Error)

	for name, testCase := range map[string]struct {
		details      httpapi.PaymentDetails
		expectedCode string
	}{
		"withdrawn":       {newBundleDetails(networkAPhone, "A-VOICE-250", 200), "bundle_unavailable"},
		"unknown code":    {newBundleDetails(networkAPhone, "", 200), "bundle_unavailable"},
		"other network":   {newBundleDetails(networkBPhone, "A-DATA-3GB", 2000), "bundle_network_mismatch"},
		"below the price": {newBundleDetails(networkAPhone, "A-DATA-3GB", 1999), "bundle_price_changed"},
		"above the price": {newBundleDetails(networkAPhone, "A-DATA-3GB", 2001), "bundle_price_changed"},
		"invalid number":  {newBundleDetails("0788", "A-DATA-3GB", 2000), "phone_invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, payer.Pay(t, testCase.details).ErrorCode)
			assert.EqualValues(t, 5000, payer.GetBalance(t))
		})
	}
}
