package main

import (
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

var apiKeyPattern = regexp.MustCompile(`agaseke_\w+`)

func TestCreatedAgentCanUseItsPrintedKey(t *testing.T) {
	server := apitest.NewServer(t)

	apiKey := apiKeyPattern.FindString(requireChange(t, server, "agent", "create", "004200", "Remera Kiosk"))

	assert.Empty(t, server.NewClient().WithToken(apiKey).Get(t, "/v1/agent/redemptions").ErrorCode)
	auditOutput, err := runQuery(t, server, "audit", "list")
	require.NoError(t, err)
	assert.Contains(t, auditOutput, "agent create")
	assert.NotContains(t, auditOutput, apiKey)
}

func TestMerchantCreateRefusesATakenOrMalformedCode(t *testing.T) {
	server := apitest.NewServer(t)

	for code, expected := range map[string]string{server.CreateMerchant(t).Code: "is taken", "12345": "is not 6 digits"} {
		output, err := runChange(t, server, "merchant", "create", code, "Shop")

		require.ErrorContains(t, err, expected)
		assert.NotRegexp(t, apiKeyPattern, output)
	}
}

func TestRotateKeyReplacesTheKey(t *testing.T) {
	server := apitest.NewServer(t)
	shop := server.CreateMerchant(t)

	apiKey := apiKeyPattern.FindString(requireChange(t, server, "merchant", "rotate-key", shop.Code))

	assert.Equal(t, "api_key_invalid", shop.Get(t, "/v1/merchant/payments").ErrorCode)
	assert.Empty(t, shop.WithToken(apiKey).Get(t, "/v1/merchant/payments").ErrorCode)
}

func TestDeactivateRefusesTheKeyUntilActivate(t *testing.T) {
	server := apitest.NewServer(t)
	shop := server.CreateMerchant(t)

	requireChange(t, server, "merchant", "deactivate", shop.Code)
	assert.Equal(t, "api_key_invalid", shop.Get(t, "/v1/merchant/payments").ErrorCode)

	requireChange(t, server, "merchant", "activate", shop.Code)
	assert.Empty(t, shop.Get(t, "/v1/merchant/payments").ErrorCode)
}

func TestPayOutShowsInTheBalanceAndThePayouts(t *testing.T) {
	server := apitest.NewServer(t)
	shop := server.CreateMerchant(t)
	server.CreateUser(t, apitest.WithBalance(5000)).Pay(t, apitest.NewDetails(httpapi.PaymentTypeMerchant, shop.Code, 5000))
	requireChange(t, server, "merchant", "set-payout-account", shop.Code, "1000 2345 6789", "--bank", "BKIGRWRW")
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeSucceedSynchronously)

	requireChange(t, server, "merchant", "pay-out", shop.Code, "3000", "2027-W01")
	server.WaitForTasks(t)

	details, err := runQuery(t, server, "merchant", "show", shop.Code)
	require.NoError(t, err)
	assert.Regexp(t, `2027-W01 +\S+ +100023456789 +3000 +success`, details)
	list, err := runQuery(t, server, "merchant", "list")
	require.NoError(t, err)
	assert.Regexp(t, shop.Code+` +Kimironko Shop +Kigali +true +2000`, list)
}

func TestSetPayoutAccountRefusesAnUnknownAccount(t *testing.T) {
	server := apitest.NewServer(t)

	_, err := runChange(t, server, "agent", "set-payout-account", server.CreateAgent(t).Code, fakeprovider.UnknownPhoneNumber)

	assert.ErrorContains(t, err, "look up the payout account")
}

func TestMerchantQRWritesAPosterAndNeverOverwrites(t *testing.T) {
	server := apitest.NewServer(t)
	shop := server.CreateMerchant(t)
	path := filepath.Join(t.TempDir(), "shop.svg")

	output, err := runQuery(t, server, "merchant", "qr", shop.Code, path, "--amount", "2500")

	require.NoError(t, err)
	assert.Contains(t, output, "rw.agaseke0106"+shop.Code+"52045999530364654042500")
	assert.FileExists(t, path)
	_, err = runQuery(t, server, "merchant", "qr", shop.Code, path)
	assert.ErrorIs(t, err, os.ErrExist)
}
