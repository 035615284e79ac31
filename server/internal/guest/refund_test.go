package guest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/provider"
)

// startOwedRefund makes a purchase whose vending and first refund are both refused.
func startOwedRefund(t *testing.T, server *apitest.Server) apitest.Guest {
	t.Helper()
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)
	server.Provider.SetOutcome(fakeprovider.Scope{Kind: provider.KindCollection}, fakeprovider.OutcomeSucceedSynchronously)
	buyer := startGuestPurchase(t, server, guestAirtime)
	apitest.WaitUntil(t, func() bool {
		owed := listOwedRefunds(t, server)
		return len(owed) == 1 && owed[0].Stage == guest.StageRefundFailed
	})
	return buyer
}

func listOwedRefunds(t *testing.T, server *apitest.Server) []guest.Purchase {
	t.Helper()
	owed, err := server.Guests.ListOwedRefunds(t.Context(), uuid.Nil)
	require.NoError(t, err)
	return owed
}

func retryRefund(t *testing.T, server *apitest.Server, transactionID uuid.UUID) error {
	t.Helper()
	return database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return server.Guests.RetryRefund(t.Context(), tx, transactionID)
	})
}

func TestFailedGuestVendingRefundsAmountAndFeeOnce(t *testing.T) {
	server := apitest.NewServer(t)
	server.SetAirtimeFee(t, 20)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRepeatCallback)
	server.Provider.SetOutcome(fakeprovider.Scope{Kind: provider.KindVending}, fakeprovider.OutcomeDecline)
	submission := guestAirtime
	submission.ExpectedTotal = 1020

	startGuestPurchase(t, server, submission).WaitForStage(t, httpapi.GuestStageRefunded)
	server.AdvanceClock(t, time.Hour)

	assert.Equal(t, map[provider.Kind][]int64{provider.KindCollection: {1020}, provider.KindPayout: {1020}}, listExecutedAmounts(server))
	texts := server.ListSMS(t, apitest.GuestPayerPhone)
	require.Len(t, texts, 1)
	assert.Contains(t, texts[0], "We refunded 1,020 RWF")
}

func TestFailedRefundIsRetriedUntilProviderPays(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := startOwedRefund(t, server)
	require.Equal(t, httpapi.GuestStageRefunding, buyer.GetPurchase(t).Stage)
	server.Provider.ResetOutcomes()

	server.AdvanceClock(t, 10*time.Minute)

	buyer.WaitForStage(t, httpapi.GuestStageRefunded)
	assert.Empty(t, listOwedRefunds(t, server))
	assert.Equal(t, []int64{1000}, listExecutedAmounts(server)[provider.KindPayout])
}

func TestRefundStaysOwedAfterItsLastAutomaticAttempt(t *testing.T) {
	server := apitest.NewServer(t)
	startOwedRefund(t, server)

	for range 6 {
		server.AdvanceClock(t, 25*time.Hour)
	}

	owed := listOwedRefunds(t, server)
	require.Len(t, owed, 1)
	assert.Equal(t, 5, owed[0].RefundAttemptCount)
	assert.Nil(t, owed[0].NextRefundAt)
	assert.Len(t, server.ListSMS(t, apitest.GuestPayerPhone), 1)
}

func TestRefundWithFlaggedOperationIsNotRetriedAutomatically(t *testing.T) {
	server := apitest.NewServer(t)
	startOwedRefund(t, server)
	require.NoError(t, server.DB.Exec("UPDATE provider_operations SET flag = 'contradictory_result' WHERE kind = 'payout'").Error)

	server.AdvanceClock(t, time.Hour)

	assert.Equal(t, 1, listOwedRefunds(t, server)[0].RefundAttemptCount)
}

func TestConcurrentRefundRetriesPayOnce(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := startOwedRefund(t, server)
	transactionID := buyer.GetPurchase(t).Transaction.ID
	server.Provider.ResetOutcomes()

	apitest.RunConcurrently(4, func(int) error { return retryRefund(t, server, transactionID) })
	buyer.WaitForStage(t, httpapi.GuestStageRefunded)
	server.AdvanceClock(t, time.Hour)

	assert.Equal(t, []int64{1000}, listExecutedAmounts(server)[provider.KindPayout])
	assert.ErrorContains(t, retryRefund(t, server, transactionID), "is at stage refunded")
}

func TestVerifyReportsGuestFundsThatAreNoLongerOwed(t *testing.T) {
	server := apitest.NewServer(t)
	startOwedRefund(t, server)
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("UPDATE guest_purchases SET stage = 'refunded', next_refund_at = NULL").Error)

	violations, err := ledger.Verify(t.Context(), tx)

	require.NoError(t, err)
	require.Len(t, violations, 1)
	assert.Contains(t, violations[0], "clearing holds 1000")
}

func TestRefundThatCannotBeRetriedDoesNotBlockLaterRefunds(t *testing.T) {
	server := apitest.NewServer(t)
	startOwedRefund(t, server)
	later := startGuestPurchase(t, server, guestAirtime)
	apitest.WaitUntil(t, func() bool {
		owed := listOwedRefunds(t, server)
		return len(owed) == 2 && owed[1].Stage == guest.StageRefundFailed
	})
	server.RejectWrites(t, "guest_purchases", "transaction_id", listOwedRefunds(t, server)[0].TransactionID)
	server.Provider.ResetOutcomes()
	server.Clock.Advance(10 * time.Minute)

	require.Error(t, server.Guests.RetryDueRefunds(t.Context()))

	later.WaitForStage(t, httpapi.GuestStageRefunded)
}
