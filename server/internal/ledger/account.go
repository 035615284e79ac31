// Package ledger is the double-entry record of all money, and the only code that moves it.
package ledger

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// AccountKind is a class of ledger account.
type AccountKind string

// The kinds of account. Only a wallet has a balance row; the others are append-only,
// so that concurrent postings to them do not wait for each other.
const (
	KindWallet   AccountKind = "wallet"
	KindClearing AccountKind = "clearing"
	KindFee      AccountKind = "fee"
	KindProvider AccountKind = "provider"
)

// Account identifies a ledger account. OwnerID is uuid.Nil for the operator's accounts.
type Account struct {
	Kind    AccountKind
	OwnerID uuid.UUID
}

// The operator's accounts.
var (
	// ClearingAccount holds the money of pending payments.
	ClearingAccount = Account{Kind: KindClearing}
	// FeeAccount holds earned fees.
	FeeAccount = Account{Kind: KindFee}
	// ProviderAccount is the money paid to providers, less the money collected from them.
	ProviderAccount = Account{Kind: KindProvider}
)

// GetWalletAccount returns the account of a user's wallet.
func GetWalletAccount(userID uuid.UUID) Account {
	return Account{Kind: KindWallet, OwnerID: userID}
}

// SumEntries returns an account's balance from its entries.
func SumEntries(ctx context.Context, db *gorm.DB, account Account) (int64, error) {
	var balance int64
	err := db.WithContext(ctx).
		Raw("SELECT coalesce(sum(amount), 0) FROM ledger_entries WHERE owner_id = ? AND account_kind = ?", account.OwnerID, account.Kind).
		Scan(&balance).Error
	return balance, err
}
