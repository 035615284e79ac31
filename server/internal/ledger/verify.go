package ledger

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

const maxViolationsPerInvariant = 100

// Each query returns one sentence per violation. One statement reads one snapshot,
// so verification is exact while payments run.
var invariantQueries = []string{
	`SELECT format('posting %s sums to %s, expected 0', posting_id, sum(amount))
	 FROM ledger_entries GROUP BY posting_id HAVING sum(amount) <> 0`,

	`SELECT format('wallet %s has balance %s, but its entries sum to %s', user_id, balance, coalesce(total, 0))
	 FROM wallets LEFT JOIN (
	     SELECT owner_id, sum(amount) AS total FROM ledger_entries WHERE account_kind = 'wallet' GROUP BY owner_id
	 ) entries ON owner_id = user_id
	 WHERE balance <> coalesce(total, 0)`,

	`SELECT format('clearing holds %s for transaction %s, expected %s', coalesce(actual, 0), id, coalesce(expected, 0))
	 FROM (
	     SELECT transaction_id AS id, sum(amount) AS actual FROM ledger_entries
	     WHERE account_kind = 'clearing' GROUP BY transaction_id
	 ) held FULL JOIN (
	     SELECT id, amount + fee AS expected FROM transactions
	     WHERE status = 'pending' AND direction = 'out' AND channel = 'wallet'
	     UNION ALL
	     SELECT id, amount + fee FROM guest_purchases JOIN transactions ON id = transaction_id
	     WHERE stage IN ('vending', 'refunding', 'refund_failed')
	 ) owed USING (id)
	 WHERE coalesce(actual, 0) <> coalesce(expected, 0)`,

	loanInvariantQuery,
	partnerInvariantQuery,
}

// Verify returns the ledger's violations: postings that do not sum to zero, wallet balances
// that differ from their entries, clearing amounts that differ from the pending payments and
// the guest funds that were collected but neither vended nor refunded, and
// loan and partner accounts that differ from their schedules and fees.
func Verify(ctx context.Context, db *gorm.DB) ([]string, error) {
	var violations []string
	for _, query := range invariantQueries {
		var rows []string
		if err := db.WithContext(ctx).Raw(query+" LIMIT ?", maxViolationsPerInvariant).Scan(&rows).Error; err != nil {
			return nil, fmt.Errorf("verify ledger: %w", err)
		}
		violations = append(violations, rows...)
	}
	return violations, nil
}
