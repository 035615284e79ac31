package loan_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestRepaymentGoesToTheOldestInstallment(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t)

	borrower.RequireRepayment(t, 30_000)

	actual := borrower.GetLoan(t)
	assert.Equal(t, httpapi.InstallmentStatusPaid, actual.Installments[0].Status)
	assert.EqualValues(t, 7_600, actual.Installments[1].PaidAmount)
	assert.EqualValues(t, 14_800, actual.Summary.NextDue.Amount)
	assert.Equal(t, receivedAmount-30_000, borrower.GetBalance(t))
}

func TestRepaymentAboveTheOutstandingAmountNamesIt(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t, apitest.WithBalance(100_000))

	response := borrower.Repay(t, totalAmount+1)

	assert.Equal(t, "amount_above_maximum", response.ErrorCode)
	assert.EqualValues(t, totalAmount, response.ErrorParams["maxAmount"])
}

func TestFullRepaymentClosesTheLoan(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t, apitest.WithBalance(100_000))

	borrower.RequireRepayment(t, totalAmount)

	overview := getOverview(t, borrower.User)
	assert.Empty(t, overview.ActiveLoans)
	assert.Len(t, overview.ClosedLoans, 1)
	assert.Len(t, listNotificationBodies(t, borrower.User, "Loan repaid"), 1)
	assert.Equal(t, "loan_not_active", borrower.Repay(t, 100).ErrorCode)
}

func TestReplayedFinalRepaymentReturnsTheOriginal(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t, apitest.WithBalance(100_000))
	key := uuid.New()
	submission := borrower.NewSubmission(apitest.NewDetails(httpapi.PaymentTypeLoanRepayment, borrower.LoanReference, totalAmount), 0)
	original := apitest.Decode[httpapi.Transaction](t, borrower.SubmitPayment(t, key, submission))

	replayed := apitest.Decode[httpapi.Transaction](t, borrower.SubmitPayment(t, key, submission))

	assert.Equal(t, original.ID, replayed.ID)
}

func TestConcurrentRepaymentsNeverOverpay(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t, apitest.WithBalance(300_000))

	responses := apitest.RunConcurrently(4, func(int) apitest.Response { return borrower.Repay(t, 50_000) })

	assert.Equal(t, map[string]int{"": 2, "amount_above_maximum": 2}, apitest.CountErrorCodes(responses))
}

func TestRepaymentIsOutsideThePINResetCap(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	capWallet(t, server, borrower.User)

	borrower.RequireRepayment(t, installmentAmount)

	assert.Empty(t, borrower.BuyAirtime(t, 20_000).ErrorCode)
	assert.Equal(t, "pin_reset_cap_exceeded", borrower.BuyAirtime(t, 100).ErrorCode)
}

func TestHomeShowsAnInstallmentFromSevenDaysBefore(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)

	server.AdvanceClockTo(t, "2027-02-02 23:00")
	assert.Zero(t, borrower.GetHome(t).DueLoan)
	server.AdvanceClockTo(t, "2027-02-03 00:00")
	assert.Equal(t, 7, borrower.GetHome(t).DueLoan.NextDue.DaysUntilDue)
}

func TestHomeShowsALateInstallment(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)

	server.AdvanceClockTo(t, "2027-02-11 00:00", borrower.User)

	assert.True(t, borrower.GetHome(t).DueLoan.NextDue.IsLate)
}

func TestReminderIsSentOnceTwoDaysBefore(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	server.AdvanceClockTo(t, "2027-02-07 23:00")
	require.Empty(t, listNotificationBodies(t, borrower.User, "Installment due soon"))

	server.AdvanceClockTo(t, "2027-02-08 07:00")
	server.AdvanceClockTo(t, "2027-02-10 23:00", borrower.User)

	expected := []string{"22,400 RWF is due on 10/02/2027. Loan " + borrower.LoanReference}
	assert.Equal(t, expected, listNotificationBodies(t, borrower.User, "Installment due soon"))
}

func TestNoticeThatCannotBeStoredDoesNotBlockOtherNotices(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	server.RejectWrites(t, "installments", "loan_id", server.CreateBorrower(t).LoanID)
	borrower := server.CreateBorrower(t)
	server.Clock.Set(apitest.ParseKigaliTime(t, "2027-02-08 07:00"))

	require.Error(t, server.Loans.SendNotices(t.Context()))

	assert.Len(t, listNotificationBodies(t, borrower.User, "Installment due soon"), 1)
}

func TestLateNoticeIsSentOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)

	for _, kigaliTime := range []string{"2027-02-08 07:00", "2027-02-11 07:00", "2027-02-12 07:00"} {
		server.AdvanceClockTo(t, kigaliTime, borrower.User)
	}

	assert.Len(t, listNotificationBodies(t, borrower.User, "Installment late"), 1)
}

func TestPaidInstallmentGetsNoNotice(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	borrower.RequireRepayment(t, installmentAmount)

	server.AdvanceClockTo(t, "2027-02-08 07:00")

	assert.Empty(t, listNotificationBodies(t, borrower.User, "Installment due soon"))
}
