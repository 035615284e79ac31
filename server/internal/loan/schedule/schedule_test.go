package schedule

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/internal/clock"
)

var (
	disbursedAt   = time.Date(2027, time.January, 10, 9, 0, 0, 0, clock.Kigali)
	sixMonthTerms = Terms{Amount: 120_000, TermMonths: 6, MonthlyRateBasisPoints: 200}
)

func drawTerms(t *rapid.T) Terms {
	return Terms{
		Amount:                 rapid.Int64Range(1_000, 10_000_000).Draw(t, "amount"),
		TermMonths:             rapid.IntRange(1, 60).Draw(t, "termMonths"),
		MonthlyRateBasisPoints: rapid.Int64Range(0, 1_000).Draw(t, "monthlyRateBasisPoints"),
	}
}

func TestLastInstallmentTakesTheRemainders(t *testing.T) {
	cases := []struct {
		terms                                            Terms
		principal, lastPrincipal, interest, lastInterest int64
	}{
		{sixMonthTerms, 20_000, 20_000, 2_400, 2_400},
		{Terms{Amount: 100_000, TermMonths: 3, MonthlyRateBasisPoints: 230}, 33_333, 33_334, 2_300, 2_300},
		{Terms{Amount: 55_555, TermMonths: 12, MonthlyRateBasisPoints: 175}, 4_629, 4_636, 972, 975},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.terms.Amount), func(t *testing.T) {
			installments := Build(testCase.terms, disbursedAt)

			require.Len(t, installments, testCase.terms.TermMonths)
			for _, actual := range installments {
				expected := []int64{testCase.principal, testCase.interest}
				if actual.Number == testCase.terms.TermMonths {
					expected = []int64{testCase.lastPrincipal, testCase.lastInterest}
				}
				assert.Equal(t, expected, []int64{actual.Principal, actual.Interest}, "installment %d", actual.Number)
			}
		})
	}
}

func TestAPRIncludesTheFee(t *testing.T) {
	termsWithFee := sixMonthTerms
	termsWithFee.Fee = 2_400

	assert.Equal(t, 4005, sixMonthTerms.CalculateAPRBasisPoints())
	assert.Equal(t, 4745, termsWithFee.CalculateAPRBasisPoints())
}

func TestAPROfAFreeLoanIsZero(t *testing.T) {
	assert.Zero(t, Terms{Amount: 100_000, TermMonths: 3}.CalculateAPRBasisPoints())
}

func TestApplyRateRoundsHalfUp(t *testing.T) {
	assert.EqualValues(t, 201, ApplyRate(10_025, 200))
	assert.EqualValues(t, 200, ApplyRate(10_024, 200))
}

func TestDueDatesAreClampedToTheLastDayOfTheMonth(t *testing.T) {
	// In UTC it is still 30 January.
	installments := Build(Terms{Amount: 30_000, TermMonths: 3}, time.Date(2027, time.January, 31, 0, 30, 0, 0, clock.Kigali).UTC())

	var actual []string
	for _, installment := range installments {
		actual = append(actual, installment.DueDate.Format(time.DateOnly))
	}
	assert.Equal(t, []string{"2027-02-28", "2027-03-31", "2027-04-30"}, actual)
}

func TestInstallmentIsLateFromMidnightAfterItsDueDate(t *testing.T) {
	first := Build(sixMonthTerms, disbursedAt)[0]
	midnight := time.Date(2027, time.February, 11, 0, 0, 0, 0, clock.Kigali)

	assert.Equal(t, StatusDue, first.GetStatus(midnight.Add(-time.Second)))
	assert.Equal(t, StatusLate, first.GetStatus(midnight))
}

func TestRepaymentCoversInterestBeforePrincipal(t *testing.T) {
	repaid, _ := Build(sixMonthTerms, disbursedAt).Repay(22_400 + 3_000)

	assert.EqualValues(t, 2*2_400, repaid.SumPaidInterest())
}

func TestNextDueSumsTheLateInstallments(t *testing.T) {
	repaid, _ := Build(sixMonthTerms, disbursedAt).Repay(400)

	due, _ := repaid.FindNextDue(disbursedAt.AddDate(0, 2, 1))

	assert.Equal(t, Due{Amount: 44_400, Number: 1, DueDate: repaid[0].DueDate, DaysUntilDue: -29}, due)
}

func TestAnyScheduleSumsToPrincipalPlusInterest(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		terms := drawTerms(t)

		var principal, interest int64
		for _, installment := range Build(terms, disbursedAt) {
			require.Positive(t, installment.Principal)
			principal += installment.Principal
			interest += installment.Interest
		}

		exactInterest := float64(terms.Amount*terms.MonthlyRateBasisPoints*int64(terms.TermMonths)) / BasisPointsPerUnit
		assert.Equal(t, terms.Amount, principal)
		assert.InDelta(t, exactInterest, interest, 0.5)
		assert.Equal(t, terms.CalculateTotal(), principal+interest)
	})
}

func TestAnyScheduleHasOneDueDateInEachFollowingMonth(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		start := disbursedAt.AddDate(0, 0, rapid.IntRange(0, 1_500).Draw(t, "dayOffset"))

		for _, installment := range Build(drawTerms(t), start) {
			monthCount := (installment.DueDate.Year()-start.Year())*12 + int(installment.DueDate.Month()-start.Month())
			assert.Equal(t, installment.Number, monthCount)
			assert.LessOrEqual(t, installment.DueDate.Day(), start.Day())
		}
	})
}

func TestNoSequenceOfRepaymentsOverpays(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		terms := drawTerms(t)
		installments := Build(terms, disbursedAt)
		outstandingAmount := terms.CalculateTotal()

		for range rapid.IntRange(1, 30).Draw(t, "repaymentCount") {
			amount := rapid.Int64Range(-1, outstandingAmount+2).Draw(t, "repayment")
			var isAccepted bool
			installments, isAccepted = installments.Repay(amount)

			require.Equal(t, amount >= 1 && amount <= outstandingAmount, isAccepted)
			if isAccepted {
				outstandingAmount -= amount
			}
			require.Equal(t, outstandingAmount, installments.SumOutstanding())
			for index, installment := range installments {
				require.GreaterOrEqual(t, installment.GetUnpaidAmount(), int64(0))
				require.False(t, index > installments.CountPaid() && installment.PaidAmount > 0, "installment %d is paid before an older one", index+1)
			}
		}
	})
}
