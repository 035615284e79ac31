package ledger

import (
	"context"

	"agaseke/server/internal/database"
)

// LockAccount serializes the debits of an append-only account until tx ends. Take it after any
// wallet locks, and before SumEntries. Credits take no lock, since they only raise the balance.
func LockAccount(ctx context.Context, tx *database.Tx, account Account) error {
	name := string(account.Kind) + ":" + account.OwnerID.String()
	return tx.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}
