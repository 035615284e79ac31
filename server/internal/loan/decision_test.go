package loan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan"
)

func TestApprovalWritesTheSchedule(t *testing.T) {
	t.Parallel()

	actual := apitest.NewLoanServer(t).CreateBorrower(t).GetLoan(t)

	assert.Equal(t, []httpapi.LoanStatus{"submitted", "under_review", "approved", "disbursed"}, listStatuses(actual))
	require.Len(t, actual.Installments, 6)
	for _, installment := range actual.Installments {
		assert.Equal(t, []int64{20_000, 2_400}, []int64{installment.Principal, installment.Interest})
	}
	assert.Equal(t, "2027-02-10", actual.Summary.NextDue.DueDate.String())
}

func TestApprovalCreditsTheAmountLessTheFee(t *testing.T) {
	t.Parallel()

	home := apitest.NewLoanServer(t).CreateBorrower(t).GetHome(t)

	assert.Equal(t, receivedAmount, home.Wallet.Balance)
	require.Len(t, home.RecentTransactions, 1)
	assert.Equal(t, httpapi.TransactionTypeLoanDisbursement, home.RecentTransactions[0].Type)
	assert.Equal(t, receivedAmount, home.RecentTransactions[0].Amount)
}

func TestApprovalIsSentBySMS(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)

	texts := server.ListSMS(t, server.CreateBorrower(t).Phone)

	require.Len(t, texts, 1)
	assert.Contains(t, texts[0], "117,600 RWF is in your wallet. First installment: 22,400 RWF on 10/02/2027")
}

func TestConcurrentApprovalsDisburseOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)

	codes := apitest.RunConcurrently(2, func(int) string { return apperror.GetCode(server.ApproveLoan(t.Context(), applicant.LoanID, "")) })

	assert.ElementsMatch(t, []string{"", "loan_already_decided"}, codes)
	assert.Equal(t, receivedAmount, applicant.GetBalance(t))
}

func TestExactlyOneOfConcurrentApprovalAndCancellationSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)

	codes := apitest.RunConcurrently(2, func(index int) string {
		if index == 0 {
			return applicant.Post(t, applicant.GetLoanPath()+"/cancellation", nil).ErrorCode
		}
		return apperror.GetCode(server.ApproveLoan(t.Context(), applicant.LoanID, ""))
	})

	assert.ElementsMatch(t, []string{"", "loan_already_decided"}, codes)
	assert.Equal(t, codes[0] == "", applicant.GetBalance(t) == 0)
}

func TestRejectionShowsItsReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)

	requireTransaction(t, server, func(tx *database.Tx) error {
		return server.Loans.Reject(t.Context(), tx, applicant.LoanID, "Too little wallet activity")
	})

	actual := applicant.GetLoan(t)
	assert.Equal(t, []httpapi.LoanStatus{"submitted", "under_review", "rejected"}, listStatuses(actual))
	assert.Equal(t, "Too little wallet activity", actual.RejectionReason)
	assert.Contains(t, server.ListSMS(t, applicant.Phone)[0], "Reason: Too little wallet activity")
}

func TestProductEditChangesNoApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)
	expected := applicant.GetLoan(t).KeyFacts
	product := fixture.PersonalProduct
	product.MonthlyRateBasisPoints, product.FeeBasisPoints = 500, 500

	requireTransaction(t, server, func(tx *database.Tx) error { return loan.SaveProduct(t.Context(), tx, product) })
	require.NoError(t, server.ApproveLoan(t.Context(), applicant.LoanID, ""))

	assert.Equal(t, expected, applicant.GetLoan(t).KeyFacts)
	assert.Equal(t, totalAmount, applicant.GetLoan(t).Summary.OutstandingAmount)
}

func TestObligationsFollowTheLoanStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	expectedByBorrower := map[*apitest.Borrower]loan.Obligations{
		server.CreateApplicant(t): {HasOpenApplication: true},
		server.CreateBorrower(t):  {HasActiveLoan: true},
	}
	for borrower, expected := range expectedByBorrower {
		actual, err := loan.GetObligations(t.Context(), server.DB, borrower.ID)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestVerifyReportsAScheduleThatDiffersFromTheLedger(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	server.CreateBorrower(t)
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("UPDATE installments SET paid_amount = 2500 WHERE number = 1").Error)

	violations, err := ledger.Verify(t.Context(), tx)

	require.NoError(t, err)
	require.Len(t, violations, 1)
	assert.Contains(t, violations[0], "has balance -120000, but its schedule expects -119900")
}
