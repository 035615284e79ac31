package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/message"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

func sendCallback(t *testing.T, server *apitest.Server) {
	t.Helper()
	records := server.Provider.ListRecords()
	path := "/v1/provider-callbacks/" + records[len(records)-1].CorrelationID
	response := server.NewClient().Send(t, http.MethodPut, path, map[string]string{"transactionStatus": "completed"})
	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestSuccessCreditsFeeAccount(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.SetAirtimeFee(t, 20)

	payer.WaitForSettlement(t, payer.PayWithFee(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 1000), 20))

	earnedFees, err := ledger.SumEntries(t.Context(), server.DB, ledger.FeeAccount)
	require.NoError(t, err)
	assert.EqualValues(t, 20, earnedFees)
	assert.EqualValues(t, 3980, payer.GetBalance(t))
}

func TestFailureReturnsAmountAndFee(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.SetAirtimeFee(t, 20)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)

	transaction := payer.WaitForSettlement(t, payer.PayWithFee(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 1000), 20))

	assert.Equal(t, httpapi.TransactionStatusFailed, transaction.Status)
	assert.EqualValues(t, 5000, payer.GetBalance(t))
}

func TestFailedTopUpCreditsNothing(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeInsufficientFunds)

	transaction := payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 1000)))

	assert.Equal(t, httpapi.FailureReasonInsufficientFunds, transaction.FailureReason)
	assert.Zero(t, payer.GetBalance(t))
}

func TestTopUpCreditsOnceForConcurrentCallbacksAndPoll(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeLoseCallback)
	accepted := payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 10_000))
	server.WaitForTasks(t)

	apitest.RunConcurrently(3, func(index int) any {
		if index == 0 {
			server.AdvanceClock(t, 121*time.Second)
		} else {
			sendCallback(t, server)
		}
		return nil
	})

	payer.WaitForSettlement(t, accepted)
	server.WaitForTasks(t)
	assert.EqualValues(t, 10_000, payer.GetBalance(t))
}

func TestForgedCallbackLeavesPaymentPending(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 10_000))
	server.WaitForTasks(t)

	sendCallback(t, server)
	server.WaitForTasks(t)

	assert.Equal(t, httpapi.TransactionStatusPending, payer.ListTransactions(t)[0].Status)
	assert.Zero(t, payer.GetBalance(t))
}

func TestPaymentIsDelayedAfter120Seconds(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	transaction := apitest.Decode[httpapi.Transaction](t, payer.BuyAirtime(t, 1000))

	server.AdvanceClock(t, 121*time.Second)

	assert.False(t, transaction.IsDelayed)
	assert.True(t, payer.GetTransaction(t, transaction.ID).IsDelayed)
}

func TestDelayedResultGoesBySMSWhenNoDeviceIsConnected(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeLoseCallback)
	transaction := apitest.Decode[httpapi.Transaction](t, payer.BuyAirtime(t, 1000))
	server.WaitForTasks(t)

	server.AdvanceClock(t, 121*time.Second)

	assert.Contains(t, server.ListSMS(t, payer.Phone)[0], "New balance 4,000 RWF. Ref "+transaction.Reference)
}

func TestEveryProviderPaymentTypeHasItsNotifications(t *testing.T) {
	for _, definition := range apitest.NewServer(t).Payments.ListDefinitions() {
		if definition.OperationKind == "" {
			continue
		}
		for _, status := range []payment.Status{payment.StatusSuccess, payment.StatusFailed} {
			transaction := payment.Transaction{Type: definition.Type, Direction: definition.Direction, Status: status, SettledAt: &apitest.StartTime}
			request := payment.BuildNotification(transaction, 0)

			for _, id := range []string{request.MessageID + ".title", request.MessageID + ".body"} {
				_, err := message.Render(user.English, id, request.Data)
				assert.NoError(t, err, id)
			}
		}
	}
}
