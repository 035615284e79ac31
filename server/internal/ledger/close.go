package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
)

// CloseWallet closes the user's empty wallet permanently. The caller holds its lock.
func CloseWallet(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	rowCount, err := gorm.G[Wallet](tx.DB).Where("user_id = ? AND balance = 0", userID).Update(ctx, "status", WalletClosed)
	if err == nil && rowCount == 0 {
		return fmt.Errorf("close wallet %s: balance is not 0", userID)
	}
	return err
}
