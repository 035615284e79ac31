package statement

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

const (
	maxMonths = 12
	// maxLoadedRows bounds the memory of Load, and of the phone that builds the PDF.
	maxLoadedRows = 20_000
)

// RateLimit applies per user to statements of both formats.
var RateLimit = ratelimit.Rule{Name: "statement", MaxCount: 20, Window: 10 * time.Minute}

// balanceChangeSQL is a transaction's effect on its wallet. A pending debit is already held,
// and a reversed transaction keeps its effect because its reversal row undoes it.
const balanceChangeSQL = `CASE
	WHEN status = 'failed' THEN 0
	WHEN direction = 'out' THEN -(amount + fee)
	WHEN status = 'pending' THEN 0
	ELSE amount END`

// Row is one transaction of a statement, with the balance after it.
type Row struct {
	Reference        string
	Type             payment.Type
	Status           payment.Status
	Counterparty     string
	CounterpartyName string
	Note             string
	Tokens           []string `gorm:"serializer:json"`
	Amount           int64
	Fee              int64
	BalanceChange    int64
	Balance          int64
	CreatedAt        time.Time
}

// Statement is a period's rows, oldest first, and their totals.
type Statement struct {
	OpeningBalance int64
	ClosingBalance int64
	TotalIn        int64
	TotalOut       int64
	Rows           []Row
}

// Load returns the owner's statement for period.
func Load(ctx context.Context, db *gorm.DB, owner user.User, period Period) (Statement, error) {
	var statement Statement
	openingBalance, err := visitRows(ctx, db, owner, period, func(row Row) error {
		if len(statement.Rows) == maxLoadedRows {
			return apperror.Refused("statement_too_large", "statement has more than %d rows", maxLoadedRows).With("maxRows", maxLoadedRows)
		}
		statement.Rows = append(statement.Rows, row)
		statement.TotalIn += max(row.BalanceChange, 0)
		statement.TotalOut += max(-row.BalanceChange, 0)
		return nil
	})
	statement.OpeningBalance = openingBalance
	statement.ClosingBalance = openingBalance + statement.TotalIn - statement.TotalOut
	return statement, err
}

// visitRows calls visit with each row of period, oldest first. The rows and the opening balance
// come from one snapshot. visit runs while a database connection is held, so it must not wait.
func visitRows(ctx context.Context, db *gorm.DB, owner user.User, period Period, visit func(Row) error) (openingBalance int64, err error) {
	if period.Start.IsZero() || period.End.IsZero() || period.End.After(period.Start.AddDate(0, maxMonths, 0)) {
		return 0, apperror.Invalid("statement_range_too_long", "period is longer than %d months", maxMonths).With("maxMonths", maxMonths)
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		history := tx.Table("transactions").Where("user_id = ?", owner.ID).Session(&gorm.Session{})
		err := history.Where("created_at < ?", period.Start).Select("coalesce(sum(" + balanceChangeSQL + "), 0)").Scan(&openingBalance).Error
		if err != nil {
			return err
		}
		rows, err := period.apply(history).
			Select("reference, type, status, counterparty, note, tokens, amount, fee, created_at, "+balanceChangeSQL+" AS balance_change, "+
				"coalesce("+payment.LoanProductNameSQL+" ->> ?, counterparty_name) AS counterparty_name", owner.Language).
			Order("created_at, id").
			Rows()
		if err != nil {
			return err
		}
		defer rows.Close()

		balance := openingBalance
		for rows.Next() {
			var row Row
			if err := tx.ScanRows(rows, &row); err != nil {
				return err
			}
			balance += row.BalanceChange
			row.Balance = balance
			if err := visit(row); err != nil {
				return err
			}
		}
		return rows.Err()
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return openingBalance, err
}
