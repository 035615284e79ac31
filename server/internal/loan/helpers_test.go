package loan_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
)

// The amounts of apitest's loan.
const (
	receivedAmount    int64 = 117_600
	installmentAmount int64 = 22_400
	totalAmount       int64 = 134_400
)

func newApplication() httpapi.LoanApplication {
	return httpapi.LoanApplication{
		ProductID:           fixture.PersonalProduct.ID,
		Amount:              120_000,
		TermMonths:          6,
		Purpose:             "School fees",
		ExpectedFee:         2_400,
		ExpectedTotalAmount: totalAmount,
		Credential:          httpapi.Credential{Pin: fixture.DefaultPIN},
	}
}

func newBusinessApplication() httpapi.LoanApplication {
	application := newApplication()
	application.ProductID = fixture.BusinessProduct.ID
	application.ExpectedFee, application.ExpectedTotalAmount = 1_800, 132_600
	application.Business = httpapi.BusinessDetails{Name: "Ituze Shop", Sector: "trade", District: "Huye", MonthlySales: 400_000}
	return application
}

func getOverview(t *testing.T, account *apitest.User) httpapi.LoanOverview {
	t.Helper()
	return apitest.Decode[httpapi.LoanOverview](t, account.Get(t, "/v1/loan-overview"))
}

func listStatuses(record httpapi.Loan) []httpapi.LoanStatus {
	var statuses []httpapi.LoanStatus
	for _, change := range record.Timeline {
		statuses = append(statuses, change.Status)
	}
	return statuses
}

// listNotificationBodies returns the bodies of the account's notifications with the title, newest first.
func listNotificationBodies(t *testing.T, account *apitest.User, title string) []string {
	t.Helper()
	var bodies []string
	for _, notification := range apitest.Decode[httpapi.NotificationPage](t, account.Get(t, "/v1/notifications?limit=100")).Items {
		if notification.Title == title {
			bodies = append(bodies, notification.Body)
		}
	}
	return bodies
}

// listRepaymentAmounts returns the borrower's repayments, oldest first.
func listRepaymentAmounts(t *testing.T, borrower *apitest.Borrower) []int64 {
	t.Helper()
	var amounts []int64
	for _, transaction := range slices.Backward(borrower.ListTransactions(t)) {
		if transaction.Type == httpapi.TransactionTypeLoanRepayment {
			amounts = append(amounts, transaction.Amount)
		}
	}
	return amounts
}

func requireTransaction(t *testing.T, server *apitest.Server, run func(tx *database.Tx) error) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), server.DB, run))
}

func capWallet(t *testing.T, server *apitest.Server, account *apitest.User) {
	t.Helper()
	requireTransaction(t, server, func(tx *database.Tx) error { return ledger.CapWalletUntilVerification(t.Context(), tx, account.ID) })
}

func freezeWallet(t *testing.T, server *apitest.Server, account *apitest.User) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE wallets SET status = 'frozen' WHERE user_id = ?", account.ID).Error)
}
