package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/testdb"
	"agaseke/server/internal/user"
)

// createWallet returns a database with one wallet that holds 1,000 RWF.
func createWallet(t *testing.T) (*gorm.DB, ledger.Account) {
	t.Helper()
	db := testdb.New(t)
	owner := user.User{ID: uuid.New(), Language: user.English}
	require.NoError(t, db.Create(&owner).Error)
	require.NoError(t, database.Transact(t.Context(), db, func(tx *database.Tx) error {
		return ledger.CreateWallet(t.Context(), tx, owner.ID)
	}))
	wallet := ledger.GetWalletAccount(owner.ID)
	require.NoError(t, moveMoney(t, db, ledger.ProviderAccount, wallet, 1000))
	return db, wallet
}

func postEntries(t *testing.T, db *gorm.DB, entries ...ledger.Entry) error {
	t.Helper()
	return database.Transact(t.Context(), db, func(tx *database.Tx) error {
		return ledger.Post(t.Context(), tx, ledger.Posting{TransactionID: uuid.New(), PostedAt: time.Now(), Entries: entries})
	})
}

func moveMoney(t *testing.T, db *gorm.DB, from, to ledger.Account, amount int64) error {
	t.Helper()
	return postEntries(t, db, ledger.Entry{Account: from, Amount: -amount}, ledger.Entry{Account: to, Amount: amount})
}

func listViolations(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	violations, err := ledger.Verify(t.Context(), db)
	require.NoError(t, err)
	return violations
}

func TestPostUpdatesWalletBalance(t *testing.T) {
	db, account := createWallet(t)

	require.NoError(t, moveMoney(t, db, account, ledger.FeeAccount, 300))

	wallet, err := ledger.GetWallet(t.Context(), db, account.OwnerID)
	require.NoError(t, err)
	assert.EqualValues(t, 700, wallet.Balance)
}

func TestPostRejectsUnbalancedEntries(t *testing.T) {
	db, wallet := createWallet(t)

	err := postEntries(t, db, ledger.Entry{Account: wallet, Amount: 1})

	assert.ErrorContains(t, err, "sum to 1, expected 0")
}

func TestPostRejectsOverdraft(t *testing.T) {
	db, wallet := createWallet(t)

	err := moveMoney(t, db, wallet, ledger.FeeAccount, 1001)

	assert.ErrorIs(t, err, gorm.ErrCheckConstraintViolated)
}

func TestPostRejectsClosedWallet(t *testing.T) {
	db, wallet := createWallet(t)
	require.NoError(t, db.Exec("UPDATE wallets SET status = 'closed'").Error)

	err := moveMoney(t, db, ledger.ProviderAccount, wallet, 1)

	assert.Equal(t, "wallet_closed", apperror.GetCode(err))
}

func TestEntriesAreImmutable(t *testing.T) {
	db, _ := createWallet(t)

	for _, statement := range []string{"UPDATE ledger_entries SET amount = 1", "DELETE FROM ledger_entries", "TRUNCATE ledger_entries"} {
		assert.ErrorContains(t, db.Exec(statement).Error, "append-only")
	}
}

func TestVerifyReportsBalanceThatDiffersFromEntries(t *testing.T) {
	db, wallet := createWallet(t)
	require.NoError(t, db.Exec("UPDATE wallets SET balance = 1001").Error)

	expected := "wallet " + wallet.OwnerID.String() + " has balance 1001, but its entries sum to 1000"
	assert.Equal(t, []string{expected}, listViolations(t, db))
}

func TestVerifyReportsUnbalancedPosting(t *testing.T) {
	db, _ := createWallet(t)
	require.NoError(t, db.Exec(`
		INSERT INTO ledger_entries (posting_id, transaction_id, account_kind, owner_id, amount, created_at)
		SELECT posting_id, transaction_id, 'fee', owner_id, 5, created_at FROM ledger_entries LIMIT 1`).Error)

	violations := listViolations(t, db)

	require.Len(t, violations, 1)
	assert.Contains(t, violations[0], "sums to 5, expected 0")
}

func TestVerifyReportsClearingWithoutPendingPayment(t *testing.T) {
	db, wallet := createWallet(t)
	require.NoError(t, moveMoney(t, db, wallet, ledger.ClearingAccount, 300))

	violations := listViolations(t, db)

	require.Len(t, violations, 1)
	assert.Contains(t, violations[0], "clearing holds 300")
}
