package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/partner"
)

const (
	deletionPath       = "/v1/account-deletion"
	cancellationPeriod = 14 * 24 * time.Hour
)

// newServer also marks the test as parallel.
func newServer(t *testing.T) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t)
}

func getStatus(t *testing.T, holder *apitest.User) httpapi.DeletionStatus {
	t.Helper()
	return apitest.Decode[httpapi.DeletionStatus](t, holder.Get(t, deletionPath))
}

func requestDeletion(t *testing.T, holder *apitest.User) apitest.Response {
	t.Helper()
	return holder.Post(t, deletionPath, httpapi.PinAuthorization{Pin: holder.PIN})
}

func deleteAccount(t *testing.T, server *apitest.Server, holder *apitest.User) {
	t.Helper()
	require.Empty(t, requestDeletion(t, holder).ErrorCode)
	server.AdvanceClock(t, cancellationPeriod)
	require.Equal(t, "session_expired", holder.Get(t, "/v1/home").ErrorCode)
}

func assertBlocked(t *testing.T, holder *apitest.User, expected ...httpapi.DeletionBlocker) {
	t.Helper()
	assert.Equal(t, expected, getStatus(t, holder).Blockers)
	assert.Equal(t, "deletion_blocked", requestDeletion(t, holder).ErrorCode)
}

func TestStatusListsEveryBlockerAtOnce(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t, apitest.WithBalance(5000))
	require.NoError(t, server.CreateLoanProducts(t.Context()))
	_, err := server.ApplyForLoan(t.Context(), holder.Account, fixture.PersonalProduct, 120_000, 6)
	require.NoError(t, err)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	require.Empty(t, holder.BuyAirtime(t, 1000).ErrorCode)
	require.NoError(t, server.DB.Exec("UPDATE wallets SET status = 'frozen'").Error)

	assertBlocked(t, holder, "wallet_frozen", "transaction_pending", "application_open", "balance_remaining")
}

func TestPaymentUnderReviewBlocksDeletion(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t, apitest.WithBalance(1000))
	transaction := holder.WaitForSettlement(t, holder.BuyAirtime(t, 1000))

	require.NoError(t, server.DB.Exec("UPDATE provider_operations SET flag = 'contradictory_result' WHERE transaction_id = ?", transaction.ID).Error)

	assertBlocked(t, holder, "transaction_pending")
}

func TestActiveLoanBlocksItsBorrowerAndItsSponsor(t *testing.T) {
	server := newServer(t)
	borrower, sponsor := server.CreateUser(t), server.CreateUser(t)
	require.NoError(t, server.CreateLoanProducts(t.Context()))
	require.NoError(t, server.CreateProgram(t.Context(), partner.Program{Code: "growth", PartnerID: sponsor.ID}))
	application, err := server.ApplyForLoan(t.Context(), borrower.Account, fixture.PersonalProduct, 120_000, 6)
	require.NoError(t, err)
	require.NoError(t, server.ApproveLoan(t.Context(), application.ID, "growth"))

	assertBlocked(t, borrower, "loan_active", "balance_remaining")
	assertBlocked(t, sponsor, "sponsored_loan_active")
}

func TestEarnedFeeBlocksItsPartnerUntilItIsPaidOut(t *testing.T) {
	server := newServer(t)
	require.NoError(t, server.CreateLoanProducts(t.Context()))
	sponsor := server.CreatePartner(t, partner.Program{Code: "share", InterestShareBasisPoints: 2_500})
	server.CreateSponsoredBorrower(t, "share", apitest.WithBalance(20_000)).RequireRepayment(t, 134_400)

	assertBlocked(t, sponsor, "partner_fees_unpaid")

	server.AdvanceClockTo(t, "2027-02-01 00:00")
	assertBlocked(t, sponsor, "balance_remaining")
}

func TestRequestNeedsThePIN(t *testing.T) {
	holder := newServer(t).CreateUser(t)

	assert.Equal(t, "pin_incorrect", holder.Post(t, deletionPath, httpapi.PinAuthorization{Pin: "13570"}).ErrorCode)
	assert.Zero(t, getStatus(t, holder).DueAt)
}

func TestRequestAnnouncesItsDateOnHomeAndBySMS(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t)

	require.Empty(t, requestDeletion(t, holder).ErrorCode)

	assert.WithinDuration(t, apitest.StartTime.Add(cancellationPeriod), holder.GetHome(t).User.DeletionDueAt, time.Hour)
	assert.Contains(t, server.ListSMS(t, holder.Phone)[0], "24/01/2027")
}

func TestRepeatedRequestKeepsTheFirstDate(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t)
	require.Empty(t, requestDeletion(t, holder).ErrorCode)
	expected := getStatus(t, holder).DueAt
	server.AdvanceClock(t, cancellationPeriod-time.Hour)

	require.Empty(t, requestDeletion(t, holder).ErrorCode)

	assert.Equal(t, expected, getStatus(t, holder).DueAt)
}

func TestCancelKeepsTheAccount(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t)
	require.Empty(t, requestDeletion(t, holder).ErrorCode)

	require.Empty(t, holder.Send(t, http.MethodDelete, deletionPath, nil).ErrorCode)
	server.AdvanceClock(t, cancellationPeriod)

	assert.Zero(t, holder.GetHome(t).User.DeletionDueAt)
}

func TestMoneyReceivedAfterTheRequestCancelsIt(t *testing.T) {
	server := newServer(t)
	holder, payer := server.CreateUser(t), server.CreateUser(t, apitest.WithBalance(500))
	require.Empty(t, requestDeletion(t, holder).ErrorCode)
	require.Empty(t, payer.SendMoney(t, holder, 500).ErrorCode)
	server.WaitForTasks(t)

	server.AdvanceClock(t, cancellationPeriod)

	assert.Zero(t, getStatus(t, holder).DueAt)
	assert.EqualValues(t, 500, holder.GetBalance(t))
	assert.Contains(t, server.ListSMS(t, holder.Phone)[0], "could not delete")
}

func TestTransferRacingTheJobLeavesNoMoneyInAClosedWallet(t *testing.T) {
	server := newServer(t)
	holder, payer := server.CreateUser(t), server.CreateUser(t, apitest.WithBalance(500))
	require.Empty(t, requestDeletion(t, holder).ErrorCode)
	server.Clock.Advance(cancellationPeriod)

	errorCodes := apitest.RunConcurrently(3, func(index int) string {
		if index == 0 {
			return payer.SendMoney(t, holder, 500).ErrorCode
		}
		assert.NoError(t, server.Deletions.DeleteDueAccounts(t.Context()))
		return ""
	})

	wallet, err := ledger.GetWallet(t.Context(), server.DB, holder.ID)
	require.NoError(t, err)
	assert.Equal(t, wallet.Status == ledger.WalletClosed, errorCodes[0] == "recipient_has_no_wallet")
	assert.Equal(t, wallet.Status == ledger.WalletClosed, wallet.Balance == 0)
}

func TestDeletionFreesThePhoneNumberAndNationalID(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t)
	deleteAccount(t, server, holder)

	account, err := server.CreateAccount(t.Context(), fixture.AccountOptions{Phone: holder.Phone, NationalID: holder.NationalID})

	require.NoError(t, err)
	assert.NotEqual(t, holder.ID, account.ID)
}
