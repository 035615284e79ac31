package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
)

const (
	defaultDailyOutLimit = 1_000_000
	// PINResetDailyLimit replaces a higher daily limit while a wallet is capped.
	PINResetDailyLimit = 20_000
)

// WalletStatus says which postings a wallet takes part in.
type WalletStatus string

// A frozen wallet can receive but not pay. A closed wallet refuses every posting.
const (
	WalletActive WalletStatus = "active"
	WalletFrozen WalletStatus = "frozen"
	WalletClosed WalletStatus = "closed"
)

// Wallet is a user's balance and the limits on spending it.
type Wallet struct {
	UserID                    uuid.UUID `gorm:"primaryKey"`
	Balance                   int64
	DailyOutLimit             int64
	Status                    WalletStatus
	CappedUntil               *time.Time
	IsCappedUntilVerification bool
}

// IsCapped reports whether the cap that follows a PIN reset applies at now.
func (w Wallet) IsCapped(now time.Time) bool {
	return w.IsCappedUntilVerification || (w.CappedUntil != nil && now.Before(*w.CappedUntil))
}

// CreateWallet creates the user's empty wallet.
func CreateWallet(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return gorm.G[Wallet](tx.DB).Create(ctx, &Wallet{UserID: userID, DailyOutLimit: defaultDailyOutLimit, Status: WalletActive})
}

// GetWallet reads the user's wallet without a lock.
func GetWallet(ctx context.Context, db *gorm.DB, userID uuid.UUID) (Wallet, error) {
	return gorm.G[Wallet](db).Where("user_id = ?", userID).Take(ctx)
}

// LockWallets locks the users' wallets until tx ends, in ID order to prevent deadlocks.
// A transaction that changes two wallets must lock both in one call, before any other row.
func LockWallets(ctx context.Context, tx *database.Tx, userIDs ...uuid.UUID) (map[uuid.UUID]Wallet, error) {
	rows, err := gorm.G[Wallet](tx.DB, database.RowLock).Where("user_id IN ?", userIDs).Order("user_id").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("lock wallets: %w", err)
	}
	wallets := make(map[uuid.UUID]Wallet, len(rows))
	for _, wallet := range rows {
		wallets[wallet.UserID] = wallet
	}
	return wallets, nil
}

// CapWalletUntil applies the PIN reset cap until endsAt. It never shortens an earlier cap.
func CapWalletUntil(ctx context.Context, tx *database.Tx, userID uuid.UUID, endsAt time.Time) error {
	_, err := gorm.G[Wallet](tx.DB).Where("user_id = ?", userID).
		Update(ctx, "capped_until", gorm.Expr("greatest(capped_until, ?)", endsAt))
	return err
}

// CapWalletUntilVerification applies the PIN reset cap until operations verify the customer.
func CapWalletUntilVerification(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := gorm.G[Wallet](tx.DB).Where("user_id = ?", userID).Update(ctx, "is_capped_until_verification", true)
	return err
}
