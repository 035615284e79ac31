package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	hungNumber = "+250788999000"
	// hungPaymentCount is several times the workers of one queue.
	hungPaymentCount = 80
)

// startHungPayments submits payments that network A receives and never answers.
func startHungPayments(t *testing.T, server *apitest.Server, payer *apitest.User) {
	t.Helper()
	server.Provider.SetOutcome(fakeprovider.Scope{AccountNumber: hungNumber}, fakeprovider.OutcomeTimeout)
	for range hungPaymentCount {
		require.Empty(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, hungNumber, 100)).ErrorCode)
	}
}

// assertHungPaymentsStillQueued fails if the awaited work was queued behind the hung payments.
func assertHungPaymentsStillQueued(t *testing.T, server *apitest.Server) {
	t.Helper()
	var unclaimedCount int64
	require.NoError(t, server.DB.Table("provider_operations").Where("account_number = ? AND claim_count = 0", hungNumber).Count(&unclaimedCount).Error)
	assert.Positive(t, unclaimedCount)
}

func TestHungProviderDoesNotDelayAnotherProvider(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(20_000))
	startHungPayments(t, server, payer)

	settled := payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 1_000)))

	assert.Equal(t, httpapi.TransactionStatusSuccess, settled.Status)
	assertHungPaymentsStillQueued(t, server)
}

func TestHungProviderDoesNotDelaySMS(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(20_000)), server.CreateUser(t)
	earlierSMSCount := len(server.ListSMS(t, payee.Phone))
	startHungPayments(t, server, payer)

	require.Empty(t, payer.Pay(t, apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, 500)).ErrorCode)

	apitest.WaitUntil(t, func() bool { return len(server.SMS.ListMessages(payee.Phone)) > earlierSMSCount })
	assertHungPaymentsStillQueued(t, server)
}
