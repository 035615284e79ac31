package ledger

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type entryRow struct {
	AccountKind AccountKind
	OwnerID     uuid.UUID
	Amount      int64
}

// ListReversingEntries returns the entries that cancel the net effect of a transaction's postings.
func ListReversingEntries(ctx context.Context, db *gorm.DB, transactionID uuid.UUID) ([]Entry, error) {
	rows, err := gorm.G[entryRow](db).Raw(`
		SELECT account_kind, owner_id, -sum(amount) AS amount FROM ledger_entries
		WHERE transaction_id = ? GROUP BY account_kind, owner_id HAVING sum(amount) <> 0`, transactionID).Find(ctx)
	entries := make([]Entry, len(rows))
	for index, row := range rows {
		entries[index] = Entry{Account: Account{Kind: row.AccountKind, OwnerID: row.OwnerID}, Amount: row.Amount}
	}
	return entries, err
}
