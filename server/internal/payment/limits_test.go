package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
)

func updateWallet(t *testing.T, server *apitest.Server, owner *apitest.User, column string, value any) {
	t.Helper()
	require.NoError(t, server.DB.Table("wallets").Where("user_id = ?", owner.ID).Update(column, value).Error)
}

func TestDailyLimitCountsPendingAmountAndFee(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	updateWallet(t, server, payer, "daily_out_limit", 2000)
	server.SetAirtimeFee(t, 20)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	details := apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 1000)
	payer.PayWithFee(t, details, 20)

	response := payer.PayWithFee(t, details, 20)

	assert.Equal(t, "daily_limit_exceeded", response.ErrorCode)
	assert.EqualValues(t, 980, response.ErrorParams["remainingAmount"])
}

func TestDailyLimitIgnoresFailedPayments(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	updateWallet(t, server, payer, "daily_out_limit", 1000)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)
	payer.WaitForSettlement(t, payer.BuyAirtime(t, 1000))

	assert.Empty(t, payer.BuyAirtime(t, 1000).ErrorCode)
}

func TestDailyLimitResetsAtKigaliMidnight(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	updateWallet(t, server, payer, "daily_out_limit", 1000)
	payer.BuyAirtime(t, 1000)
	midnight := clock.GetDayStart(apitest.StartTime).AddDate(0, 0, 1)

	server.Clock.Set(midnight.Add(-time.Minute))
	assert.Equal(t, "daily_limit_exceeded", payer.BuyAirtime(t, 1000).ErrorCode)
	server.Clock.Set(midnight)
	assert.Empty(t, payer.BuyAirtime(t, 1000).ErrorCode)
}

func TestPaymentThatWaitsPastMidnightUsesTheLimitOfItsOwnDay(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	updateWallet(t, server, payer, "daily_out_limit", 1000)
	payer.WaitForSettlement(t, payer.BuyAirtime(t, 1000))
	responses := make(chan apitest.Response, 1)

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		_, err := ledger.LockWallets(t.Context(), tx, payer.ID)
		go func() { responses <- payer.BuyAirtime(t, 1000) }()
		server.WaitForBlockedQuery(t)
		server.Clock.Set(clock.GetDayStart(apitest.StartTime).AddDate(0, 0, 1))
		return err
	}))

	assert.Equal(t, "daily_limit_exceeded", (<-responses).ErrorCode)
}

func TestConcurrentPaymentsNeverExceedDailyLimit(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(10_000))
	updateWallet(t, server, payer, "daily_out_limit", 2000)

	responses := apitest.RunConcurrently(6, func(int) apitest.Response { return payer.BuyAirtime(t, 1000) })

	assert.Equal(t, map[string]int{"": 2, "daily_limit_exceeded": 4}, apitest.CountErrorCodes(responses))
}

func TestPINResetCapLimitsPayments(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(50_000))
	updateWallet(t, server, payer, "is_capped_until_verification", true)

	assert.Equal(t, "pin_reset_cap_exceeded", payer.BuyAirtime(t, 20_001).ErrorCode)
}

func TestFrozenWalletCannotPay(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	updateWallet(t, server, payer, "status", "frozen")

	assert.Equal(t, "wallet_frozen", payer.BuyAirtime(t, 1000).ErrorCode)
}

func TestFrozenWalletCanAddMoney(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	updateWallet(t, server, payer, "status", "frozen")

	payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 1000)))

	assert.EqualValues(t, 1000, payer.GetBalance(t))
}
