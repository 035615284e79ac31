// Package schedule calculates what a flat-interest loan costs, when it is due, and how
// repayments are allocated. It reads and writes nothing.
package schedule

import "math"

// BasisPointsPerUnit is 100% in basis points.
const BasisPointsPerUnit = 10_000

// Terms determine a loan's cost.
type Terms struct {
	Amount                 int64
	TermMonths             int
	MonthlyRateBasisPoints int64
	// Fee is deducted from Amount at disbursement.
	Fee int64
}

// ApplyRate returns basisPoints of amount, rounded half up.
func ApplyRate(amount, basisPoints int64) int64 {
	return (amount*basisPoints + BasisPointsPerUnit/2) / BasisPointsPerUnit
}

// GetReceivedAmount returns what the borrower's wallet gains.
func (t Terms) GetReceivedAmount() int64 {
	return t.Amount - t.Fee
}

// CalculateInterest returns the interest of the whole term, rounded once.
func (t Terms) CalculateInterest() int64 {
	return ApplyRate(t.Amount, t.MonthlyRateBasisPoints*int64(t.TermMonths))
}

// CalculateTotal returns the total to repay.
func (t Terms) CalculateTotal() int64 {
	return t.Amount + t.CalculateInterest()
}

// CalculateInstallment returns the amounts of installment number, counted from 1.
func (t Terms) CalculateInstallment(number int) Installment {
	count, interest := int64(t.TermMonths), t.CalculateInterest()
	installment := Installment{Number: number, Principal: t.Amount / count, Interest: interest / count}
	if number == t.TermMonths {
		installment.Principal += t.Amount % count
		installment.Interest += interest % count
	}
	return installment
}

// CalculateAPRBasisPoints returns the nominal APR: 12 times the monthly rate at which the
// installments' present value equals the received amount. It finds that rate by bisection.
func (t Terms) CalculateAPRBasisPoints() int {
	const iterationCount, monthsPerYear = 50, 12
	lowRate, highRate := 0.0, float64(t.CalculateTotal())/float64(t.GetReceivedAmount())
	for range iterationCount {
		rate := (lowRate + highRate) / 2
		if t.calculatePresentValue(rate) > float64(t.GetReceivedAmount()) {
			lowRate = rate
		} else {
			highRate = rate
		}
	}
	return int(math.Round(lowRate * monthsPerYear * BasisPointsPerUnit))
}

func (t Terms) calculatePresentValue(monthlyRate float64) float64 {
	var value float64
	for number := t.TermMonths; number >= 1; number-- {
		value = (value + float64(t.CalculateInstallment(number).GetAmount())) / (1 + monthlyRate)
	}
	return value
}
