package main

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/provider"
)

var electricityDetails = apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 2_000)

// startUnresolvedPayment pays from a wallet of 5,000 with the outcome, and advances the clock by 30 minutes.
func startUnresolvedPayment(t *testing.T, server *apitest.Server, outcome fakeprovider.Outcome, details httpapi.PaymentDetails) (*apitest.User, operation.Operation) {
	t.Helper()
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, outcome)
	transaction := apitest.Decode[httpapi.Transaction](t, payer.Pay(t, details))
	server.WaitForTasks(t)
	server.AdvanceClock(t, 30*time.Minute)
	operations, err := operation.ListByTransaction(t.Context(), server.DB, transaction.ID)
	require.NoError(t, err)
	return payer, operations[0]
}

func listUnresolved(t *testing.T, server *apitest.Server) string {
	t.Helper()
	output, err := runQuery(t, server, "payment", "list")
	require.NoError(t, err)
	return output
}

func TestPaymentShowFindsAReferenceAsTyped(t *testing.T) {
	server := apitest.NewServer(t)
	_, pending := startUnresolvedPayment(t, server, fakeprovider.OutcomeStayPending, electricityDetails)
	lowerCase := strings.ToLower(pending.Reference)

	for _, text := range []string{lowerCase, strings.ReplaceAll(lowerCase, "-", ""), strings.NewReplacer("-", " ", "0", "O").Replace(pending.Reference)} {
		output, err := runQuery(t, server, "payment", "show", text)

		require.NoError(t, err)
		assert.Contains(t, output, pending.ID.String())
	}
}

func TestPaymentSettleDeliversTheToken(t *testing.T) {
	server := apitest.NewServer(t)
	payer, pending := startUnresolvedPayment(t, server, fakeprovider.OutcomeStayPending, electricityDetails)
	require.Contains(t, listUnresolved(t, server), pending.Reference)

	requireAudited(t, server, "payment", "settle", pending.ID.String(), "success", "EU-1", "--token", "5824 1093 7746 2081 3569", "--units", "19,0")

	delivery := payer.GetTransaction(t, pending.TransactionID).Electricity
	assert.Equal(t, []string{"58241093774620813569"}, delivery.Tokens)
	assert.Equal(t, "19.0", delivery.Units)
	assert.NotContains(t, listUnresolved(t, server), pending.Reference)
}

func TestPaymentSettleAsFailedRefundsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	payer, pending := startUnresolvedPayment(t, server, fakeprovider.OutcomeStayPending, electricityDetails)

	requireAudited(t, server, "payment", "settle", pending.ID.String(), "failed", "EU-1")
	requireRefused(t, server, "already settled", "payment", "settle", pending.ID.String(), "failed", "EU-1")

	assert.EqualValues(t, 5_000, payer.GetBalance(t))
}

func TestPaymentSettleRefusesAnIncompleteResult(t *testing.T) {
	server := apitest.NewServer(t)
	_, pending := startUnresolvedPayment(t, server, fakeprovider.OutcomeStayPending, electricityDetails)
	id, token := pending.ID.String(), strings.Repeat("1", 20)

	requireRefused(t, server, "provider's reference", "payment", "settle", id, "failed", " ")
	requireRefused(t, server, "not success or failed", "payment", "settle", id, "ok", "EU-1")
	requireRefused(t, server, "requires a token", "payment", "settle", id, "success", "EU-1")
	requireRefused(t, server, "--units", "payment", "settle", id, "success", "EU-1", "--token", token)
	requireRefused(t, server, "is not 20 digits", "payment", "settle", id, "success", "EU-1", "--token", "1234", "--units", "1")
	requireRefused(t, server, "only a successful electricity", "payment", "settle", id, "failed", "EU-1", "--token", token, "--units", "1")
}

func TestPaymentClearFlagRemovesTheFlag(t *testing.T) {
	server := apitest.NewServer(t)
	_, flagged := startUnresolvedPayment(t, server, fakeprovider.OutcomeWrongAmount, electricityDetails)
	require.Contains(t, listUnresolved(t, server), "amount_mismatch")

	requireAudited(t, server, "payment", "clear-flag", flagged.ID.String())

	assert.NotContains(t, listUnresolved(t, server), "amount_mismatch")
	requireRefused(t, server, "does not exist", "payment", "clear-flag", uuid.NewString())
}

func TestPaymentRetryRefundPaysTheGuestOnce(t *testing.T) {
	server := apitest.NewServer(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)
	server.Provider.SetOutcome(fakeprovider.Scope{Kind: provider.KindCollection}, fakeprovider.OutcomeSucceedSynchronously)
	buyer := server.NewGuest()
	reference := apitest.Decode[httpapi.GuestPurchase](t, buyer.Buy(t, apitest.NewGuestSubmission(electricityDetails))).Transaction.Reference
	apitest.WaitUntil(t, func() bool { return strings.Contains(listUnresolved(t, server), string(guest.StageRefundFailed)) })
	server.Provider.ResetOutcomes()

	requireAudited(t, server, "payment", "retry-refund", reference)
	requireRefused(t, server, "expected refund_failed", "payment", "retry-refund", reference)

	buyer.WaitForStage(t, httpapi.GuestStageRefunded)
	assert.Contains(t, listUnresolved(t, server), "Guest refunds owed: 0")
}
