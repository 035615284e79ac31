package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

// Entry adds Amount to an account: positive credits it, negative debits it.
type Entry struct {
	Account Account
	Amount  int64
}

// Posting is a set of entries that sum to zero.
type Posting struct {
	TransactionID uuid.UUID
	PostedAt      time.Time
	Entries       []Entry
}

// ListTransferEntries returns the entries that move amount from debited to credited.
func ListTransferEntries(debited, credited Account, amount int64) []Entry {
	return []Entry{{Account: debited, Amount: -amount}, {Account: credited, Amount: amount}}
}

var entryColumns = []clause.Column{
	{Name: "posting_id"}, {Name: "transaction_id"}, {Name: "account_kind"}, {Name: "owner_id"}, {Name: "amount"}, {Name: "created_at"},
}

// postStatement inserts the entries, adds them to their wallets, and returns the closed ones among those.
const postStatement = `
	WITH entries AS (
	    INSERT INTO ledger_entries ? RETURNING account_kind, owner_id, amount
	), changed AS (
	    UPDATE wallets SET balance = balance + (
	        SELECT sum(amount) FROM entries WHERE account_kind = 'wallet' AND owner_id = user_id
	    )
	    WHERE user_id IN ? AND status <> 'closed'
	    RETURNING user_id
	)
	SELECT owner_id FROM entries WHERE account_kind = 'wallet' AND owner_id NOT IN (SELECT user_id FROM changed)`

// Post writes the posting and updates the wallet balances, in the caller's transaction, which
// must roll back after an error. Entries of zero are skipped. The database refuses a negative
// wallet balance; callers check it first under LockWallets, to refuse with a cause.
func Post(ctx context.Context, tx *database.Tx, posting Posting) error {
	postingID := database.NewID()
	values := clause.Values{Columns: entryColumns}
	var walletUserIDs []uuid.UUID
	var sum int64
	for _, entry := range posting.Entries {
		if entry.Amount == 0 {
			continue
		}
		sum += entry.Amount
		values.Values = append(values.Values, []any{postingID, posting.TransactionID, entry.Account.Kind, entry.Account.OwnerID, entry.Amount, posting.PostedAt})
		if entry.Account.Kind == KindWallet {
			walletUserIDs = append(walletUserIDs, entry.Account.OwnerID)
		}
	}
	if sum != 0 {
		return fmt.Errorf("entries of transaction %s sum to %d, expected 0", posting.TransactionID, sum)
	}
	var closedUserIDs []string
	if err := tx.WithContext(ctx).Raw(postStatement, values, walletUserIDs).Find(&closedUserIDs).Error; err != nil {
		return fmt.Errorf("post transaction %s: %w", posting.TransactionID, err)
	}
	if len(closedUserIDs) > 0 {
		return apperror.Refused("wallet_closed", "wallet %s is closed", closedUserIDs[0])
	}
	return nil
}
