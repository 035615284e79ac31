package statement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/payment"
)

const summaryMonthCount = 6

// MonthTotals is the money that entered and left a wallet in one Kigali month.
type MonthTotals struct {
	// Month has the form 2027-01.
	Month    string
	MoneyIn  DirectionTotals
	MoneyOut DirectionTotals
}

// DirectionTotals is a total and its parts, largest first.
type DirectionTotals struct {
	Total int64
	Types []TypeTotal
}

// TypeTotal sums the transactions of one type that changed the balance.
type TypeTotal struct {
	Type  payment.Type
	Total int64
	Count int
}

// SummarizeMonths returns the month of now and the five before it, oldest first.
// Its totals equal those of each month's statement.
func SummarizeMonths(ctx context.Context, db *gorm.DB, userID uuid.UUID, now time.Time) ([]MonthTotals, error) {
	year, month, _ := now.In(clock.Kigali).Date()
	start := time.Date(year, month-summaryMonthCount+1, 1, 0, 0, 0, 0, clock.Kigali)
	months := make([]MonthTotals, summaryMonthCount)
	monthsByKey := map[string]*MonthTotals{}
	for index := range months {
		months[index].Month = start.AddDate(0, index, 0).Format("2006-01")
		monthsByKey[months[index].Month] = &months[index]
	}

	var groups []struct {
		Month     string
		Direction payment.Direction
		TypeTotal
	}
	period := Period{Start: start, End: start.AddDate(0, summaryMonthCount, 0)}
	err := period.apply(db.WithContext(ctx).Table("transactions")).
		Select("to_char(created_at AT TIME ZONE 'Africa/Kigali', 'YYYY-MM') AS month, direction, type, abs(sum("+balanceChangeSQL+")) AS total, count(*) AS count").
		Where("user_id = ? AND "+balanceChangeSQL+" <> 0", userID).
		Group("month, direction, type").
		Order("total DESC, type").
		Scan(&groups).Error
	for _, group := range groups {
		totals := &monthsByKey[group.Month].MoneyOut
		if group.Direction == payment.DirectionIn {
			totals = &monthsByKey[group.Month].MoneyIn
		}
		totals.Total += group.Total
		totals.Types = append(totals.Types, group.TypeTotal)
	}
	return months, err
}
