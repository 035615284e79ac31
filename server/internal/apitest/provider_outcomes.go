package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/provider/gsma"
)

const (
	outcomeOpeningBalance = 500_000
	// outcomePollInterval is above the longest delay between two polls.
	outcomePollInterval = time.Hour
)

var providerOutcomeCases = []struct {
	name    string
	outcome fakeprovider.Outcome
	// pollCount is the number of polls before which the payment must still be pending.
	pollCount      int
	expectedStatus httpapi.TransactionStatus
}{
	{"success", fakeprovider.OutcomeSucceed, 0, httpapi.TransactionStatusSuccess},
	{"refused submission", fakeprovider.OutcomeRefuse, 0, httpapi.TransactionStatusFailed},
	{"failed status", fakeprovider.OutcomeDecline, 0, httpapi.TransactionStatusFailed},
	{"lost response", fakeprovider.OutcomeDropResponse, 1, httpapi.TransactionStatusSuccess},
	{"timeout, then 401 on the second attempt", fakeprovider.OutcomeTimeoutThenUnauthorized, 2, httpapi.TransactionStatusSuccess},
	{"lost callback", fakeprovider.OutcomeLoseCallback, 1, httpapi.TransactionStatusSuccess},
	{"repeated callback", fakeprovider.OutcomeRepeatCallback, 0, httpapi.TransactionStatusSuccess},
}

// RunProviderOutcomes makes the payment once for each way in which a provider can answer.
// Each subtest has its own server, on which the setUp functions run first. It checks the
// status, the balance and the provider's records, and then verifies the ledger.
func RunProviderOutcomes(t *testing.T, details httpapi.PaymentDetails, setUp ...func(*testing.T, *Server)) {
	t.Helper()
	for _, testCase := range providerOutcomeCases {
		t.Run(testCase.name, func(t *testing.T) {
			server := NewServer(t)
			for _, run := range setUp {
				run(t, server)
			}
			payer := server.CreateUser(t, WithBalance(outcomeOpeningBalance))
			quote := Decode[httpapi.Quote](t, payer.CreateQuote(t, details))
			earlierCount := countCompletedRecords(server)
			server.Provider.SetOutcome(fakeprovider.Scope{}, testCase.outcome)

			accepted := payer.PayWithFee(t, details, quote.Fee)
			server.WaitForTasks(t)
			for range testCase.pollCount {
				require.Equal(t, httpapi.TransactionStatusPending, payer.ListTransactions(t)[0].Status)
				// A pending debit is held, and a pending credit is not yet added.
				require.Equal(t, min(quote.Balance, quote.BalanceAfter), payer.GetBalance(t))
				server.AdvanceClock(t, outcomePollInterval)
			}
			transaction := payer.WaitForSettlement(t, accepted)
			server.AdvanceClock(t, outcomePollInterval)

			expectedBalance, expectedCount := quote.Balance, earlierCount
			if testCase.expectedStatus == httpapi.TransactionStatusSuccess {
				expectedBalance, expectedCount = quote.BalanceAfter, earlierCount+1
			}
			assert.Equal(t, testCase.expectedStatus, transaction.Status)
			assert.Equal(t, expectedBalance, payer.GetBalance(t))
			assert.Equal(t, expectedCount, countCompletedRecords(server), "completed provider records")
		})
	}
}

func countCompletedRecords(server *Server) int {
	count := 0
	for _, record := range server.Provider.ListRecords() {
		if record.Status == gsma.StatusCompleted {
			count++
		}
	}
	return count
}
