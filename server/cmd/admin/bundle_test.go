package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func quoteBundle(t *testing.T, server *apitest.Server, code string, amount int64) apitest.Response {
	t.Helper()
	payer := server.CreateUser(t)
	details := apitest.NewDetails(httpapi.PaymentTypeBundle, payer.Phone, amount)
	details.Target.ProductCode = code
	return payer.CreateQuote(t, details)
}

func TestBundleAddPutsBundleOnSale(t *testing.T) {
	server := apitest.NewServer(t)

	requireChange(t, server, "bundle", "add", "A-NIGHT", "netA", "data", "--name", "5 GB", "--days", "1", "--price", "700")

	assert.Equal(t, "5 GB", apitest.Decode[httpapi.Quote](t, quoteBundle(t, server, "A-NIGHT", 700)).Recipient.Description)
}

func TestBundleChangeRefusesOldPrice(t *testing.T) {
	server := apitest.NewServer(t)

	output := requireChange(t, server, "bundle", "change", "A-DATA-3GB", "--price", "2500")

	assert.Regexp(t, `3 GB +7 +2500`, output)
	response := quoteBundle(t, server, "A-DATA-3GB", 2000)
	assert.Equal(t, "bundle_price_changed", response.ErrorCode)
	assert.EqualValues(t, 2500, response.ErrorParams["priceAmount"])
}

func TestBundleWithdrawStopsSalesUntilRestore(t *testing.T) {
	server := apitest.NewServer(t)

	requireChange(t, server, "bundle", "withdraw", "A-DATA-3GB")
	output, err := runQuery(t, server, "bundle", "list")
	require.NoError(t, err)
	assert.Regexp(t, `A-DATA-3GB .* withdrawn`, output)
	assert.Equal(t, "bundle_unavailable", quoteBundle(t, server, "A-DATA-3GB", 2000).ErrorCode)

	requireChange(t, server, "bundle", "restore", "A-DATA-3GB")
	assert.Empty(t, quoteBundle(t, server, "A-DATA-3GB", 2000).ErrorCode)
}

func TestNetworkLabelChangesCatalog(t *testing.T) {
	server := apitest.NewServer(t)

	requireChange(t, server, "network", "label", "netB", " Blue  Mobile ")

	assert.Equal(t, "Blue Mobile", apitest.Decode[httpapi.Catalog](t, server.NewClient().Get(t, "/v1/catalog")).Networks[1].Label)
}

func TestCatalogCommandsNameInvalidValue(t *testing.T) {
	server := apitest.NewServer(t)

	for commandLine, expectedMessage := range map[string]string{
		"bundle add A-DATA-3GB netA data --name 3GB --days 7 --price 9": "already exists",
		"bundle add X netC data --name 3GB --days 7 --price 9":          `network "netC"`,
		"bundle add X netA sms --name 3GB --days 7 --price 9":           `kind "sms"`,
		"bundle add X netA data --days 7 --price 9":                     "--name has 0 characters",
		"bundle change A-DATA-3GB --price 0":                            "--price 0",
		"bundle change A-DATA-3GB --days 0":                             "--days 0",
		"bundle withdraw X":                                             `bundle "X" does not exist`,
		"network label netC Other":                                      `network "netC"`,
	} {
		_, err := runChange(t, server, strings.Fields(commandLine)...)
		assert.ErrorContains(t, err, expectedMessage, commandLine)
	}
}
