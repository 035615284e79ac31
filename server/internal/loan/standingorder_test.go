package loan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/app"
	"agaseke/server/internal/httpapi"
)

const missedTitle = "Standing order not paid"

func requireStandingOrder(t *testing.T, borrower *apitest.Borrower, amount int64, dayOfMonth int) httpapi.StandingOrder {
	t.Helper()
	return apitest.Decode[httpapi.Loan](t, borrower.SaveStandingOrder(t, amount, dayOfMonth)).StandingOrder
}

// createOrderOnDay15 returns a borrower whose order of one installment first runs on 15 January.
func createOrderOnDay15(t *testing.T, userOptions ...apitest.UserOption) (*apitest.Server, *apitest.Borrower) {
	t.Helper()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t, userOptions...)
	requireStandingOrder(t, borrower, installmentAmount, 15)
	return server, borrower
}

// createRefusedRun is createOrderOnDay15 after a first attempt with a balance of 17,600.
func createRefusedRun(t *testing.T) (*apitest.Server, *apitest.Borrower) {
	t.Helper()
	server, borrower := createOrderOnDay15(t)
	borrower.WaitForSettlement(t, borrower.BuyAirtime(t, 100_000))
	server.AdvanceClockTo(t, "2027-01-15 06:00")
	return server, borrower
}

func TestStandingOrderStartsWithTheNextOccurrenceOfItsDay(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t)

	for dayOfMonth, expected := range map[int]string{9: "2027-02-09 06:00", 10: "2027-02-10 06:00", 11: "2027-01-11 06:00"} {
		assert.Equal(t, apitest.ParseKigaliTime(t, expected), requireStandingOrder(t, borrower, installmentAmount, dayOfMonth).NextRunAt)
	}
}

func TestInvalidStandingOrderIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)

	assert.Equal(t, "standing_order_day_invalid", borrower.SaveStandingOrder(t, 1_000, 29).ErrorCode)
	assert.Equal(t, "standing_order_day_invalid", borrower.SaveStandingOrder(t, 1_000, 0).ErrorCode)
	assert.Equal(t, "amount_below_minimum", borrower.SaveStandingOrder(t, 99, 5).ErrorCode)
	assert.Equal(t, "loan_not_active", server.CreateApplicant(t).SaveStandingOrder(t, 1_000, 5).ErrorCode)
}

func TestChangingAStandingOrderNeedsThePIN(t *testing.T) {
	t.Parallel()
	_, borrower := createOrderOnDay15(t)
	borrower.PIN = "13579"

	assert.Equal(t, "pin_incorrect", borrower.SaveStandingOrder(t, 1_000, 5).ErrorCode)
	assert.Equal(t, installmentAmount, borrower.GetLoan(t).StandingOrder.Amount)
}

func TestStandingOrderPaysFromSixInTheMorning(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	server.AdvanceClockTo(t, "2027-01-15 05:55")
	require.Empty(t, listRepaymentAmounts(t, borrower))

	server.AdvanceClockTo(t, "2027-01-15 06:00")

	order := borrower.GetLoan(t).StandingOrder
	assert.Equal(t, []int64{installmentAmount}, listRepaymentAmounts(t, borrower))
	assert.Equal(t, httpapi.StandingOrderResultPaid, order.LastRun.Result)
	assert.Equal(t, apitest.ParseKigaliTime(t, "2027-02-15 06:00"), order.NextRunAt)
}

func TestStoppedStandingOrderStaysOff(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)

	require.Empty(t, borrower.Send(t, http.MethodDelete, borrower.GetLoanPath()+"/standing-order", nil).ErrorCode)
	server.AdvanceClockTo(t, "2027-01-15 06:00")

	assert.Equal(t, httpapi.StandingOrder{Amount: installmentAmount, DayOfMonth: 15}, borrower.GetLoan(t).StandingOrder)
	assert.Empty(t, listRepaymentAmounts(t, borrower))
}

func TestStandingOrderPaysOnlyTheOutstandingAmountAndEnds(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t, apitest.WithBalance(100_000))
	borrower.RequireRepayment(t, totalAmount-5_000)

	for _, kigaliTime := range []string{"2027-01-15 06:00", "2027-01-15 07:00", "2027-02-15 06:00"} {
		server.AdvanceClockTo(t, kigaliTime, borrower.User)
	}

	actual := borrower.GetLoan(t)
	assert.Equal(t, []int64{totalAmount - 5_000, 5_000}, listRepaymentAmounts(t, borrower))
	assert.Equal(t, httpapi.LoanStatusClosed, actual.Summary.Status)
	assert.False(t, actual.StandingOrder.IsActive)
}

func TestManualClosureEndsTheStandingOrder(t *testing.T) {
	t.Parallel()
	_, borrower := createOrderOnDay15(t, apitest.WithBalance(100_000))

	borrower.RequireRepayment(t, totalAmount)

	assert.False(t, borrower.GetLoan(t).StandingOrder.IsActive)
}

func TestChangingTheDayDoesNotPayAMonthTwice(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	server.AdvanceClockTo(t, "2027-01-15 06:00")

	order := requireStandingOrder(t, borrower, installmentAmount, 20)

	assert.Equal(t, apitest.ParseKigaliTime(t, "2027-02-20 06:00"), order.NextRunAt)
}

func TestShortBalanceMakesNoPartialPaymentAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, borrower := createRefusedRun(t)

	server.AdvanceClock(t, time.Hour)

	order := borrower.GetLoan(t).StandingOrder
	assert.Empty(t, listRepaymentAmounts(t, borrower))
	assert.Equal(t, httpapi.StandingOrderResultInsufficientBalance, order.LastRun.Result)
	assert.True(t, order.IsRetrying)
	assert.Len(t, listNotificationBodies(t, borrower.User, missedTitle), 1)
	assert.Contains(t, server.ListSMS(t, borrower.Phone)[0], "could not pay 22,400 RWF: your balance is too low. We will try again every hour today.")
}

func TestRetryPaysOnceMoneyIsAdded(t *testing.T) {
	t.Parallel()
	server, borrower := createRefusedRun(t)
	require.NoError(t, server.AddMoney(t.Context(), borrower.Account, 10_000))

	server.AdvanceClock(t, time.Hour)

	assert.Equal(t, []int64{installmentAmount}, listRepaymentAmounts(t, borrower))
}

func TestRetryUsesALoweredAmount(t *testing.T) {
	t.Parallel()
	server, borrower := createRefusedRun(t)
	requireStandingOrder(t, borrower, 15_000, 15)

	server.AdvanceClock(t, time.Hour)

	assert.Equal(t, []int64{15_000}, listRepaymentAmounts(t, borrower))
}

func TestRetriesEndWithTheDay(t *testing.T) {
	t.Parallel()
	server, borrower := createRefusedRun(t)

	server.AdvanceClockTo(t, "2027-01-15 23:00")

	order := borrower.GetLoan(t).StandingOrder
	assert.False(t, order.IsRetrying)
	assert.Equal(t, apitest.ParseKigaliTime(t, "2027-02-15 06:00"), order.NextRunAt)
}

func TestFrozenWalletPaysNoStandingOrder(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	freezeWallet(t, server, borrower.User)

	server.AdvanceClockTo(t, "2027-01-15 06:00")

	assert.Equal(t, httpapi.StandingOrderResultWalletFrozen, borrower.GetLoan(t).StandingOrder.LastRun.Result)
}

func TestRunsMissedThroughDowntimeAreMadeUp(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)

	server.AdvanceClockTo(t, "2027-02-17 12:00", borrower.User)

	assert.Equal(t, []int64{installmentAmount, installmentAmount}, listRepaymentAmounts(t, borrower))
}

// createDowntimePastDueDate returns a borrower whose late notice and standing order of amount are both overdue.
func createDowntimePastDueDate(t *testing.T, amount int64) (*apitest.Server, *apitest.Borrower) {
	t.Helper()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	requireStandingOrder(t, borrower, amount, 10)
	server.Clock.Set(apitest.ParseKigaliTime(t, "2027-02-12 12:00"))
	server.RenewSessions(t, borrower.User)
	return server, borrower
}

func TestLateNoticeDoesNotPrecedeAnOverdueStandingOrder(t *testing.T) {
	t.Parallel()
	server, borrower := createDowntimePastDueDate(t, installmentAmount)

	require.NoError(t, server.Loans.SendNotices(t.Context()))
	server.AdvanceClock(t, 5*time.Minute)

	assert.Equal(t, []int64{installmentAmount}, listRepaymentAmounts(t, borrower))
	assert.Empty(t, listNotificationBodies(t, borrower.User, "Installment late"))
}

func TestLateNoticeFollowsARefusedStandingOrder(t *testing.T) {
	t.Parallel()
	server, borrower := createDowntimePastDueDate(t, totalAmount)

	require.NoError(t, server.Loans.SendNotices(t.Context()))
	server.AdvanceClock(t, 5*time.Minute)

	assert.Empty(t, listRepaymentAmounts(t, borrower))
	assert.Len(t, listNotificationBodies(t, borrower.User, "Installment late"), 1)
}

func TestOrderOfACrashedWorkerRunsWhenItsLeaseEnds(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	require.NoError(t, server.DB.Exec("UPDATE standing_orders SET leased_until = ?", apitest.ParseKigaliTime(t, "2027-01-15 06:05")).Error)
	server.AdvanceClockTo(t, "2027-01-15 06:00")
	require.Empty(t, listRepaymentAmounts(t, borrower))

	server.AdvanceClockTo(t, "2027-01-15 06:05")

	assert.Len(t, listRepaymentAmounts(t, borrower), 1)
}

func TestTwoInstancesRunAStandingOrderOnce(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	instances := []*app.App{server.App, server.StartInstance(t)}
	server.Clock.Set(apitest.ParseKigaliTime(t, "2027-01-15 06:01"))

	errs := apitest.RunConcurrently(2, func(index int) error { return instances[index].Loans.EnqueueStandingOrders(t.Context()) })
	server.WaitForTasks(t)

	assert.Equal(t, []error{nil, nil}, errs)
	assert.Equal(t, []int64{installmentAmount}, listRepaymentAmounts(t, borrower))
}

func TestTwoInstancesThatBothLeaseAnOrderRunItOnce(t *testing.T) {
	t.Parallel()
	server, borrower := createOrderOnDay15(t)
	blocker := server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM wallets FOR NO KEY UPDATE").Error)

	// The first instance still waits for the wallet when its lease ends.
	errs := make(chan error)
	for index, instance := range []*app.App{server.App, server.StartInstance(t)} {
		server.Clock.Set(apitest.ParseKigaliTime(t, "2027-01-15 06:01").Add(time.Duration(index) * 10 * time.Minute))
		go func() { errs <- instance.Loans.RunStandingOrders(t.Context(), uuid.Nil) }()
		apitest.WaitUntil(t, func() bool {
			var leaseCount int64
			require.NoError(t, server.DB.Table("standing_orders").Where("leased_until > ?", server.Clock.Now()).Count(&leaseCount).Error)
			return leaseCount == 1
		})
	}
	blocker.Rollback()

	assert.Equal(t, []error{nil, nil}, []error{<-errs, <-errs})
	assert.Equal(t, []int64{installmentAmount}, listRepaymentAmounts(t, borrower))
}

func TestRepaymentRacingAStandingOrderNeverOverpays(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrowers := make([]*apitest.Borrower, 6)
	for index := range borrowers {
		borrowers[index] = server.CreateBorrower(t, apitest.WithBalance(200_000))
		requireStandingOrder(t, borrowers[index], 100_000, 15)
	}
	server.Clock.Set(apitest.ParseKigaliTime(t, "2027-01-15 06:01"))

	codes := apitest.RunConcurrently(len(borrowers)+1, func(index int) string {
		if index < len(borrowers) {
			return borrowers[index].Repay(t, 90_000).ErrorCode
		}
		assert.NoError(t, server.Loans.RunStandingOrders(t.Context(), uuid.Nil))
		return ""
	})
	server.WaitForTasks(t)

	expectedByCode := map[string][]int64{"": {90_000, totalAmount - 90_000}, "amount_above_maximum": {100_000}}
	for index, borrower := range borrowers {
		assert.ElementsMatch(t, expectedByCode[codes[index]], listRepaymentAmounts(t, borrower), "repayment code %q", codes[index])
	}
}
