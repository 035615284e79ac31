//go:build faults

package faults

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
)

const recoveryTimeout = 15 * time.Minute

var pendingQueries = []string{
	"SELECT count(*) FROM transactions WHERE status = 'pending'",
	"SELECT count(*) FROM provider_operations WHERE status = 'pending'",
	"SELECT count(*) FROM guest_purchases WHERE stage NOT IN ('delivered', 'not_collected', 'refunded')",
	"SELECT count(*) FROM sms_outbox",
}

// mismatchedOperationsQuery counts the wallet transactions whose status differs from their
// operation's, or that have several, and the guests charged for neither a delivery nor a refund.
const mismatchedOperationsQuery = `
	SELECT count(*) FROM (
		SELECT FROM transactions t JOIN provider_operations o ON o.transaction_id = t.id
		WHERE t.user_id IS NOT NULL
		GROUP BY t.id HAVING count(*) > 1 OR bool_or(o.status <> t.status)
		UNION ALL
		SELECT FROM guest_purchases JOIN provider_operations USING (transaction_id)
		WHERE status = 'success'
		GROUP BY transaction_id HAVING sum(CASE kind WHEN 'collection' THEN amount ELSE -amount END) <> 0
	) mismatches`

func (d *deployment) queryNumber(t *testing.T, query string) (number int64) {
	t.Helper()
	require.NoError(t, d.db.Raw(query).Scan(&number).Error)
	return number
}

func (d *deployment) waitUntilNothingIsPending(t *testing.T) {
	deadline := time.Now().Add(recoveryTimeout)
	for _, query := range pendingQueries {
		for count := d.queryNumber(t, query); count > 0; count = d.queryNumber(t, query) {
			require.True(t, time.Now().Before(deadline), "%s is %d after %s", query, count, recoveryTimeout)
			time.Sleep(time.Second)
		}
	}
}

// checkPayments requires one transaction for each acknowledged payment, and none for a refused
// or voided one. It returns the payers' transactions by note.
func (d *deployment) checkPayments(t *testing.T, payments []*plannedPayment, events *counter) map[string]payment.Transaction {
	rows, err := gorm.G[payment.Transaction](d.db).Where("note <> '' AND NOT (type = 'transfer' AND direction = 'in')").Find(t.Context())
	require.NoError(t, err)
	transactions := map[string]payment.Transaction{}
	for _, row := range rows {
		transactions[row.Note] = row
		events.addCount("result: "+string(row.Status), 1)
	}
	require.Len(t, transactions, len(rows), "a payment was posted twice")
	events.addCount("result: refused or voided", len(payments)-len(rows))

	for _, planned := range payments {
		transaction, isPosted := transactions[planned.details.Note]
		require.Equal(t, planned.transactionID, transaction.ID, planned.details.Note)
		if !isPosted {
			continue
		}
		require.Equal(t, planned.details.Amount, transaction.Amount, planned.details.Note)
		if planned.details.Target.Type == httpapi.PaymentTypeCashout {
			require.Equal(t, planned.isRedeemed, transaction.Status == payment.StatusSuccess, planned.details.Note)
		}
	}
	return transactions
}

// checkBalances compares each balance with the sum of the planned payments that succeeded.
func checkBalances(t *testing.T, customers []customer, payments []*plannedPayment, transactions map[string]payment.Transaction) {
	changes := map[uuid.UUID]int64{}
	for _, planned := range payments {
		switch {
		case planned.guestPhone != "" || transactions[planned.details.Note].Status != payment.StatusSuccess:
		case planned.details.Target.Type == httpapi.PaymentTypeTopup:
			changes[planned.payer.id] += planned.details.Amount
		default:
			changes[planned.payer.id] -= planned.details.Amount + planned.fee
			changes[planned.payee] += planned.details.Amount
		}
	}
	for _, account := range customers {
		assert.Equal(t, openingBalance+changes[account.id], account.getBalance(t), account.phone)
	}
}

// checkProviderRecords requires that the provider executed exactly the successful operations,
// and that the ledger's provider account equals what it paid out less what it collected.
func (d *deployment) checkProviderRecords(t *testing.T, records []fakeprovider.Record) {
	type movement struct {
		kind          operation.Kind
		accountNumber string
		amount        int64
	}
	executed := map[string]movement{}
	var expectedBalance int64
	for _, record := range records {
		if !record.IsExecuted() {
			continue
		}
		executed[record.CorrelationID] = movement{record.Kind, record.AccountNumber, record.Amount}
		d.addPersonalData(append(record.Tokens, record.AccountNumber)...)
		if record.Kind == operation.KindCollection {
			expectedBalance -= record.Amount
		} else {
			expectedBalance += record.Amount
		}
	}

	successes, err := gorm.G[operation.Operation](d.db).Where("status = 'success'").Find(t.Context())
	require.NoError(t, err)
	for _, success := range successes {
		expected := movement{success.Kind, success.AccountNumber, success.Amount}
		require.Equal(t, expected, executed[success.ID.String()], "operation %s", success.ID)
		delete(executed, success.ID.String())
	}
	assert.Empty(t, executed, "executed by the provider, but not successful here")
	assert.Zero(t, d.queryNumber(t, mismatchedOperationsQuery), "transactions that differ from their operations")
	assert.Zero(t, d.queryNumber(t, "SELECT count(*) FROM provider_operations WHERE flag <> ''"), "flagged operations")
	actualBalance, err := ledger.SumEntries(t.Context(), d.db, ledger.ProviderAccount)
	require.NoError(t, err)
	assert.Equal(t, expectedBalance, actualBalance, "provider account")
	t.Logf("%d executed provider records match", len(successes))
}
