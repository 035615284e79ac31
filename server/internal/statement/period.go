// Package statement reads a user's records: the filtered history, monthly totals and statements.
package statement

import (
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
)

// Period runs from Start up to, and excluding, End. A zero time leaves that side open.
type Period struct {
	Start time.Time
	End   time.Time
}

// NewPeriod returns the Kigali days from the date of firstDay through the date of lastDay.
// Either may be the zero time.
func NewPeriod(firstDay, lastDay time.Time) (Period, error) {
	var period Period
	if !firstDay.IsZero() {
		period.Start = getMidnight(firstDay)
	}
	if !lastDay.IsZero() {
		period.End = getMidnight(lastDay.AddDate(0, 0, 1))
		if lastDay.Before(firstDay) {
			return Period{}, apperror.Invalid("date_range_invalid", "from %s is after to %s", firstDay.Format(time.DateOnly), lastDay.Format(time.DateOnly))
		}
	}
	return period, nil
}

func getMidnight(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, clock.Kigali)
}

func (p Period) apply(query *gorm.DB) *gorm.DB {
	if !p.Start.IsZero() {
		query = query.Where("created_at >= ?", p.Start)
	}
	if !p.End.IsZero() {
		query = query.Where("created_at < ?", p.End)
	}
	return query
}
