package schedule

import (
	"time"

	"agaseke/server/internal/clock"
)

// Status is an installment's state on a given date.
type Status string

// An unpaid installment is late from the day after its due date.
const (
	StatusDue  Status = "due"
	StatusPaid Status = "paid"
	StatusLate Status = "late"
)

// Installment is one month's repayment. Dates in this package are results of GetDate.
type Installment struct {
	Number     int
	DueDate    time.Time
	Principal  int64
	Interest   int64
	PaidAmount int64
}

// Schedule is a loan's installments, oldest first.
type Schedule []Installment

// Due is what a borrower should pay next.
type Due struct {
	// Amount is the rest of all late installments, or else the rest of the next one.
	Amount int64
	// Number and DueDate are those of the oldest unpaid installment.
	Number       int
	DueDate      time.Time
	DaysUntilDue int
}

// GetDate returns the Kigali date of instant as midnight UTC, the form of a PostgreSQL date.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.In(clock.Kigali).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// Build returns the unpaid schedule of a loan that is disbursed at disbursedAt.
func Build(terms Terms, disbursedAt time.Time) Schedule {
	installments := make(Schedule, terms.TermMonths)
	for index := range installments {
		installments[index] = terms.CalculateInstallment(index + 1)
		installments[index].DueDate = addMonths(GetDate(disbursedAt), index+1)
	}
	return installments
}

// addMonths clamps the day to the month's last; time.AddDate would overflow into the next month.
func addMonths(date time.Time, monthCount int) time.Time {
	year, month, day := date.Date()
	lastDate := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return lastDate.AddDate(0, 0, min(0, day-lastDate.Day()))
}

// GetAmount returns the principal plus the interest.
func (i Installment) GetAmount() int64 {
	return i.Principal + i.Interest
}

// GetUnpaidAmount returns what is left to pay.
func (i Installment) GetUnpaidAmount() int64 {
	return i.GetAmount() - i.PaidAmount
}

// GetStatus returns the installment's state at now.
func (i Installment) GetStatus(now time.Time) Status {
	switch {
	case i.GetUnpaidAmount() == 0:
		return StatusPaid
	case GetDate(now).After(i.DueDate):
		return StatusLate
	default:
		return StatusDue
	}
}

// SumOutstanding returns what is left to pay on the whole schedule.
func (s Schedule) SumOutstanding() int64 {
	var sum int64
	for _, installment := range s {
		sum += installment.GetUnpaidAmount()
	}
	return sum
}

// SumPaidInterest returns the interest that has been repaid.
func (s Schedule) SumPaidInterest() int64 {
	var sum int64
	for _, installment := range s {
		sum += min(installment.PaidAmount, installment.Interest)
	}
	return sum
}

// CountPaid returns the number of fully paid installments, which are the first ones.
func (s Schedule) CountPaid() int {
	for index, installment := range s {
		if installment.GetUnpaidAmount() > 0 {
			return index
		}
	}
	return len(s)
}

// FindNextDue returns what to pay next at now. ok is false if nothing is outstanding.
func (s Schedule) FindNextDue(now time.Time) (due Due, ok bool) {
	unpaid := s[s.CountPaid():]
	if len(unpaid) == 0 {
		return Due{}, false
	}
	oldest := unpaid[0]
	due = Due{
		Amount:       oldest.GetUnpaidAmount(),
		Number:       oldest.Number,
		DueDate:      oldest.DueDate,
		DaysUntilDue: int(oldest.DueDate.Sub(GetDate(now)) / (24 * time.Hour)),
	}
	for _, installment := range unpaid[1:] {
		if installment.GetStatus(now) == StatusLate {
			due.Amount += installment.GetUnpaidAmount()
		}
	}
	return due, true
}

// IsLate reports whether the due date has passed.
func (d Due) IsLate() bool {
	return d.DaysUntilDue < 0
}

// Repay returns a copy of the schedule with amount allocated to the oldest installments first.
// ok is false unless amount is between 1 and the outstanding amount.
func (s Schedule) Repay(amount int64) (repaid Schedule, ok bool) {
	if amount < 1 || amount > s.SumOutstanding() {
		return s, false
	}
	repaid = make(Schedule, len(s))
	for index, installment := range s {
		allocatedAmount := min(amount, installment.GetUnpaidAmount())
		installment.PaidAmount += allocatedAmount
		amount -= allocatedAmount
		repaid[index] = installment
	}
	return repaid, true
}
