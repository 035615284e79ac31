package statement_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
)

const januaryQuery = "?from=2027-01-01&to=2027-01-31"

func getStatement(t *testing.T, owner *apitest.User, query string) httpapi.Statement {
	t.Helper()
	return apitest.Decode[httpapi.Statement](t, owner.Get(t, "/v1/statement"+query))
}

// payAtMonthEnd sends 100 in the last second of January in Kigali, and 200 a second later.
func payAtMonthEnd(t *testing.T) *apitest.User {
	t.Helper()
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t)
	server.Clock.Set(time.Date(2027, time.January, 31, 21, 59, 59, 0, time.UTC))
	payer.SendMoney(t, payee, 100)
	server.Clock.Set(time.Date(2027, time.January, 31, 22, 0, 0, 0, time.UTC))
	payer.SendMoney(t, payee, 200)
	return payer
}

func TestStatementEndsAtKigaliMidnight(t *testing.T) {
	payer := payAtMonthEnd(t)

	january := getStatement(t, payer, januaryQuery)
	february := getStatement(t, payer, "?from=2027-02-01&to=2027-02-01")

	assert.Len(t, january.Rows, 2)
	assert.EqualValues(t, 4900, january.ClosingBalance)
	assert.EqualValues(t, 4900, february.OpeningBalance)
	assert.EqualValues(t, 4700, february.ClosingBalance)
}

func TestMonthlySummaryGroupsByKigaliMonthAndType(t *testing.T) {
	months := apitest.Decode[httpapi.MonthlySummary](t, payAtMonthEnd(t).Get(t, "/v1/monthly-summary")).Months

	require.Len(t, months, 6)
	assert.Equal(t, "2026-09", months[0].Month)
	assert.Equal(t, httpapi.MonthTotals{
		Month:    "2027-01",
		MoneyIn:  httpapi.DirectionTotals{Total: 5000, Types: []httpapi.TypeTotal{{Type: httpapi.TransactionTypeTopup, Total: 5000, Count: 1}}},
		MoneyOut: httpapi.DirectionTotals{Total: 100, Types: []httpapi.TypeTotal{{Type: httpapi.TransactionTypeTransfer, Total: 100, Count: 1}}},
	}, months[4])
	assert.EqualValues(t, 200, months[5].MoneyOut.Total)
}

func TestStatementCoversAtMostTwelveMonths(t *testing.T) {
	owner := apitest.NewServer(t).CreateUser(t)

	for _, path := range []string{"/v1/statement", "/v1/statement/csv"} {
		assert.Empty(t, owner.Get(t, path+"?from=2026-01-10&to=2027-01-09").ErrorCode)
		refusal := owner.Get(t, path+"?from=2026-01-10&to=2027-01-10")
		assert.Equal(t, "statement_range_too_long", refusal.ErrorCode)
		assert.EqualValues(t, 12, refusal.ErrorParams["maxMonths"])
	}
}

// createRandomHistory makes payments of every direction and status over 20 days of January.
func createRandomHistory(t *testing.T, server *apitest.Server, owner *apitest.User, random *rand.Rand) {
	t.Helper()
	other := server.CreateUser(t, apitest.WithBalance(500_000))
	outcomes := []fakeprovider.Outcome{fakeprovider.OutcomeSucceed, fakeprovider.OutcomeRefuse, fakeprovider.OutcomeStayPending}
	for index := range 60 {
		server.Clock.Set(apitest.StartTime.Add(time.Duration(index) * 8 * time.Hour))
		server.Provider.SetOutcome(fakeprovider.Scope{}, outcomes[random.IntN(len(outcomes))])
		amount := 500 + random.Int64N(5000)
		var response apitest.Response
		switch random.IntN(5) {
		case 0:
			response = owner.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, owner.Phone, amount))
		case 1:
			response = owner.BuyAirtime(t, amount)
		case 2:
			response = owner.PayWithFee(t, apitest.NewTransferDetails(httpapi.TransferDestinationMobileMoney, other.Phone, amount), 20)
		case 3:
			response = owner.SendMoney(t, other, amount)
		case 4:
			response = other.SendMoney(t, owner, amount)
		}
		transaction := apitest.Decode[httpapi.Transaction](t, response)
		server.WaitForTasks(t)
		if transaction.Destination == httpapi.TransferDestinationUser && random.IntN(3) == 0 {
			require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
				_, err := server.Reversals.Reverse(t.Context(), tx, transaction.Reference, "")
				return err
			}))
		}
	}
}

func TestStatementsOfARandomHistoryAddUpToTheWalletBalance(t *testing.T) {
	server := apitest.NewServer(t)
	owner := server.CreateUser(t, apitest.WithBalance(500_000))
	createRandomHistory(t, server, owner, rand.New(rand.NewPCG(2027, 1)))

	var balance int64
	statuses := map[httpapi.TransactionStatus]bool{}
	for _, query := range []string{"?from=2027-01-01&to=2027-01-14", "?from=2027-01-15&to=2027-01-15", "?from=2027-01-16&to=2027-01-30"} {
		actual := getStatement(t, owner, query)
		assert.Equal(t, balance, actual.OpeningBalance, query)
		for _, row := range actual.Rows {
			balance += row.BalanceChange
			statuses[row.Status] = true
			assert.Equal(t, balance, row.Balance, row.Reference)
		}
		assert.Equal(t, balance, actual.ClosingBalance, query)
	}

	assert.Len(t, statuses, 4, "the history must hold every status")
	assert.Equal(t, owner.GetBalance(t), balance)
}
