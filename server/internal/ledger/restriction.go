package ledger

import (
	"context"

	"agaseke/server/internal/database"
)

// SaveRestrictions stores the wallet's status, daily limit and cap. The caller holds its lock.
func SaveRestrictions(ctx context.Context, tx *database.Tx, wallet Wallet) error {
	return tx.WithContext(ctx).Select("status", "daily_out_limit", "capped_until", "is_capped_until_verification").Updates(&wallet).Error
}
