package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RowLock locks selected rows without blocking the foreign key checks of other transactions.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// RowLockOrSkip is RowLock for a job: it omits the rows that another transaction has locked.
var RowLockOrSkip = clause.Locking{Strength: RowLock.Strength, Options: clause.LockingOptionsSkipLocked}

// Tx is an open database transaction.
type Tx struct {
	*gorm.DB
	commitCallbacks []func()
}

// AfterCommit runs callback once the transaction has committed. A crash can skip it,
// so it may only speed up work that a stored row also describes.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Transact commits the work of run, or rolls it back if run returns an error.
// Inside run, use only tx: a query on db waits for a second connection and can deadlock the pool.
func Transact(ctx context.Context, db *gorm.DB, run func(tx *Tx) error) error {
	tx := &Tx{}
	err := db.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error {
		tx.DB = gormTx
		return run(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// TransactEach calls run for each key in a transaction of its own, so that a row that fails
// does not block the rest of a job's batch. It returns every error, with its key.
func TransactEach[Key any](ctx context.Context, db *gorm.DB, keys []Key, run func(context.Context, *Tx, Key) error) error {
	var errs []error
	for _, key := range keys {
		if err := Transact(ctx, db, func(tx *Tx) error { return run(ctx, tx, key) }); err != nil {
			errs = append(errs, fmt.Errorf("row %v: %w", key, err))
		}
		if ctx.Err() != nil {
			return ctx.Err()
		}
	}
	return errors.Join(errs...)
}
