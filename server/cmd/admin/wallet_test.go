package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/phone"
)

func getOnlyDevice(t *testing.T, server *apitest.Server, customer *apitest.User) auth.Device {
	t.Helper()
	devices, err := auth.ListUserDevices(t.Context(), server.DB, customer.ID)
	require.NoError(t, err)
	require.Len(t, devices, 1)
	return devices[0]
}

// createCappedCustomer returns a customer in the state that a PIN reset on a new device leaves.
func createCappedCustomer(t *testing.T, server *apitest.Server) *apitest.User {
	t.Helper()
	customer := server.CreateUser(t, apitest.WithBalance(50_000))
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return ledger.CapWalletUntilVerification(t.Context(), tx, customer.ID)
	}))
	require.NoError(t, server.DB.Exec("UPDATE devices SET is_provisional = true WHERE user_id = ?", customer.ID).Error)
	return customer
}

func TestUserShowFindsANumberAsTypedAndMasksTheNationalID(t *testing.T) {
	server := apitest.NewServer(t)
	customer := createCappedCustomer(t, server)

	output, err := runQuery(t, server, "user", "show", phone.FormatNational(customer.Phone))

	require.NoError(t, err)
	assert.Regexp(t, `Balance +50000\n`, output)
	assert.Regexp(t, `PIN reset cap +until verification\n`, output)
	assert.Contains(t, output, getOnlyDevice(t, server, customer).ID.String())
	assert.Contains(t, output, customer.ListTransactions(t)[0].Reference)
	assert.NotContains(t, output, customer.NationalID)
}

func TestFrozenWalletPaysOnlyAfterUnfreeze(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t, apitest.WithBalance(5_000))

	requireAudited(t, server, "wallet", "freeze", customer.Phone)
	assert.Equal(t, "wallet_frozen", customer.BuyAirtime(t, 1_000).ErrorCode)
	assert.Contains(t, server.ListSMS(t, customer.Phone)[0], "Your wallet is frozen")

	requireAudited(t, server, "wallet", "unfreeze", customer.Phone)
	assert.Empty(t, customer.BuyAirtime(t, 1_000).ErrorCode)
}

func TestWalletSetLimitLimitsPayments(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t, apitest.WithBalance(5_000))

	requireAudited(t, server, "wallet", "set-limit", customer.Phone, "1,500")

	assert.Equal(t, "daily_limit_exceeded", customer.BuyAirtime(t, 1_501).ErrorCode)
	assert.Contains(t, server.ListSMS(t, customer.Phone)[0], "1,500 RWF")
}

func TestWalletLiftCapReleasesTheWalletAndVerifiesTheDevice(t *testing.T) {
	server := apitest.NewServer(t)
	customer := createCappedCustomer(t, server)

	requireAudited(t, server, "wallet", "lift-cap", customer.Phone, getOnlyDevice(t, server, customer).ID.String())

	assert.Empty(t, customer.BuyAirtime(t, 30_000).ErrorCode)
	assert.False(t, getOnlyDevice(t, server, customer).IsProvisional)
}

func TestWalletLiftCapRefusesAnotherCustomersDevice(t *testing.T) {
	server := apitest.NewServer(t)
	customer, other := createCappedCustomer(t, server), createCappedCustomer(t, server)

	requireRefused(t, server, "not a trusted device", "wallet", "lift-cap", customer.Phone, getOnlyDevice(t, server, other).ID.String())

	assert.Equal(t, "pin_reset_cap_exceeded", customer.BuyAirtime(t, 30_000).ErrorCode)
}

func TestWalletChangeRefusesWhatDoesNotApply(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)

	requireRefused(t, server, "wallet is active, expected frozen", "wallet", "unfreeze", customer.Phone)
	requireRefused(t, server, "has no PIN reset cap", "wallet", "lift-cap", customer.Phone, uuid.NewString())
	requireRefused(t, server, "has no account", "wallet", "freeze", "0720 999 999")
}
