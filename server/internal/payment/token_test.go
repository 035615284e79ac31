package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/input"
)

const tenantPhone = "+250720000142"

func buyElectricityForTenant(t *testing.T, payer *apitest.User, meter string) apitest.Response {
	t.Helper()
	details := apitest.NewDetails(httpapi.PaymentTypeElectricity, meter, 2000)
	details.SmsPhone = tenantPhone
	return payer.Pay(t, details)
}

func resendToken(t *testing.T, payer *apitest.User, transaction httpapi.Transaction) apitest.Response {
	t.Helper()
	return payer.Post(t, "/v1/transactions/"+transaction.ID.String()+"/token-sms", nil)
}

func TestTokenGoesToPayerByDefault(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))

	transaction := payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 2000)))

	require.Len(t, transaction.Electricity.Tokens, 1)
	assert.Contains(t, server.ListSMS(t, payer.Phone)[0], input.GroupDigits(transaction.Electricity.Tokens[0]))
}

func TestThreeTokensAreNumberedInEntryOrder(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))

	transaction := payer.WaitForSettlement(t, buyElectricityForTenant(t, payer, fakeprovider.KeyChangeMeterNumber))

	require.Len(t, transaction.Electricity.Tokens, 3)
	assert.Contains(t, server.ListSMS(t, tenantPhone)[0], "3) "+input.GroupDigits(transaction.Electricity.Tokens[2]))
}

func TestCallbackAfter180SecondsDeliversOneToken(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	accepted := buyElectricityForTenant(t, payer, fakeprovider.MeterNumber)
	server.WaitForTasks(t)
	server.AdvanceClock(t, 180*time.Second)

	server.Provider.ReleasePending(fakeprovider.OutcomeSucceed)

	payer.WaitForSettlement(t, accepted)
	assert.Len(t, server.ListSMS(t, tenantPhone), 1)
	assert.EqualValues(t, 3000, payer.GetBalance(t))
}

func TestTokenIsResentAtMostThreeTimes(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	transaction := payer.WaitForSettlement(t, buyElectricityForTenant(t, payer, fakeprovider.MeterNumber))

	responses := apitest.RunConcurrently(5, func(int) apitest.Response { return resendToken(t, payer, transaction) })

	assert.Equal(t, map[string]int{"": 3, "token_resend_unavailable": 2}, apitest.CountErrorCodes(responses))
	assert.Len(t, server.ListSMS(t, tenantPhone), 4)
}

func TestTokenIsNotResentAfter24Hours(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	transaction := payer.WaitForSettlement(t, buyElectricityForTenant(t, payer, fakeprovider.MeterNumber))

	server.AdvanceClock(t, 24*time.Hour+time.Second)

	assert.Equal(t, "token_resend_unavailable", resendToken(t, payer, transaction).ErrorCode)
}

func TestTokenOfAReversedPurchaseIsNotResent(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	transaction := payer.WaitForSettlement(t, buyElectricityForTenant(t, payer, fakeprovider.MeterNumber))

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		_, err := server.Reversals.Reverse(t.Context(), tx, transaction.Reference, "PRV-R-1")
		return err
	}))

	assert.Equal(t, "token_resend_unavailable", resendToken(t, payer, transaction).ErrorCode)
}

func TestHomeHoldsLastElectricityPurchase(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	transaction := payer.WaitForSettlement(t, buyElectricityForTenant(t, payer, fakeprovider.MeterNumber))
	payer.BuyAirtime(t, 100)

	assert.Equal(t, transaction, payer.GetHome(t).LastElectricityPurchase)
}
