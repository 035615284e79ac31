package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
)

// settledTransfer is 2,000 sent from a wallet of 5,000 to an empty one.
type settledTransfer struct {
	payer, payee *apitest.User
	reference    string
}

func createSettledTransfer(t *testing.T, server *apitest.Server) settledTransfer {
	t.Helper()
	payer, payee := server.CreateUser(t, apitest.WithBalance(5_000)), server.CreateUser(t)
	reference := payer.WaitForSettlement(t, payer.SendMoney(t, payee, 2_000)).Reference
	server.WaitForTasks(t)
	return settledTransfer{payer, payee, reference}
}

func TestReverseOneTransferThreeTimesCreditsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5_000)), server.CreateUser(t, apitest.WithBalance(9_000))
	reference := payer.WaitForSettlement(t, payer.SendMoney(t, payee, 2_000)).Reference

	apitest.RunConcurrently(3, func(int) error {
		_, err := runChange(t, server, "payment", "reverse", reference)
		return err
	})
	requireRefused(t, server, "has status reversed", "payment", "reverse", reference)

	assert.EqualValues(t, 5_000, payer.GetBalance(t))
	assert.EqualValues(t, 9_000, payee.GetBalance(t))
	assert.Equal(t, []string{"payment reverse"}, listAuditedActions(t, server))
}

func TestReversalShowsInBothHistories(t *testing.T) {
	server := apitest.NewServer(t)
	sent := createSettledTransfer(t, server)

	requireAudited(t, server, "payment", "reverse", sent.reference)

	for expectedDirection, customer := range map[httpapi.Direction]*apitest.User{"in": sent.payer, "out": sent.payee} {
		history := customer.ListTransactions(t)
		assert.Equal(t, httpapi.TransactionTypeReversal, history[0].Type)
		assert.Equal(t, expectedDirection, history[0].Direction)
		assert.Equal(t, sent.reference, history[0].Counterparty)
		assert.EqualValues(t, 2_000, history[0].Amount)
		assert.Equal(t, httpapi.TransactionStatusReversed, history[1].Status)
		assert.Contains(t, server.ListSMS(t, customer.Phone)[0], "was reversed")
	}
}

func TestReversalIsRefusedWhenThePayeeIsShort(t *testing.T) {
	server := apitest.NewServer(t)
	sent := createSettledTransfer(t, server)
	sent.payee.WaitForSettlement(t, sent.payee.BuyAirtime(t, 100))

	requireRefused(t, server, "holds 1900, below the 2000", "payment", "reverse", sent.reference)

	assert.Equal(t, httpapi.TransactionStatusSuccess, sent.payer.ListTransactions(t)[0].Status)
}

func TestReversalDebitsAFrozenWallet(t *testing.T) {
	server := apitest.NewServer(t)
	sent := createSettledTransfer(t, server)
	requireChange(t, server, "wallet", "freeze", sent.payee.Phone)

	requireAudited(t, server, "payment", "reverse", sent.reference)

	assert.Zero(t, sent.payee.GetBalance(t))
}

func TestReversalDebitDoesNotUseTheDailyLimit(t *testing.T) {
	server := apitest.NewServer(t)
	sent := createSettledTransfer(t, server)
	sent.payer.SendMoney(t, sent.payee, 1_000)
	requireChange(t, server, "wallet", "set-limit", sent.payee.Phone, "1000")

	requireAudited(t, server, "payment", "reverse", sent.reference)

	assert.Empty(t, sent.payee.BuyAirtime(t, 1_000).ErrorCode)
}

func TestProviderPaymentIsReversedWithItsFeeOnlyWithARefundReference(t *testing.T) {
	server := apitest.NewServer(t)
	requireChange(t, server, "fee", "set", "electricity", "0", "20")
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	reference := payer.WaitForSettlement(t, payer.PayWithFee(t, electricityDetails, 20)).Reference

	requireRefused(t, server, "refund reference", "payment", "reverse", reference)
	requireAudited(t, server, "payment", "reverse", reference, "--refund-reference", "RF-1")

	home := payer.GetHome(t)
	assert.EqualValues(t, 5_000, home.Wallet.Balance)
	assert.EqualValues(t, 2_020, home.RecentTransactions[0].Amount)
	assert.Zero(t, home.LastElectricityPurchase)
	feeBalance, err := ledger.SumEntries(t.Context(), server.DB, ledger.FeeAccount)
	require.NoError(t, err)
	assert.Zero(t, feeBalance)
}

func TestTopUpReversalDebitsTheWallet(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t, apitest.WithBalance(5_000))

	requireAudited(t, server, "payment", "reverse", customer.ListTransactions(t)[0].Reference, "--refund-reference", "RF-1")

	assert.Zero(t, customer.GetBalance(t))
}

func TestMerchantPaymentReversalDebitsTheMerchant(t *testing.T) {
	server := apitest.NewServer(t)
	payer, shop := server.CreateUser(t, apitest.WithBalance(5_000)), server.CreateMerchant(t)
	reference := payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeMerchant, shop.Code, 2_000))).Reference

	requireAudited(t, server, "payment", "reverse", reference)

	assert.EqualValues(t, 5_000, payer.GetBalance(t))
	assert.Zero(t, shop.GetBalance(t))
}

func TestMerchantPaymentReversalIsRefusedAfterAPayout(t *testing.T) {
	server := apitest.NewServer(t)
	payer, shop := server.CreateUser(t, apitest.WithBalance(5_000)), server.CreateMerchant(t)
	reference := payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeMerchant, shop.Code, 2_000))).Reference
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		subscriber, err := payment.FindSubscriber(t.Context(), payer.User, payment.Target{Account: "0788000111"})
		require.NoError(t, err)
		_, err = server.Payments.PostPayout(t.Context(), tx, shop.GetAccount(), subscriber, 500)
		return err
	}))

	requireRefused(t, server, "merchant to debit holds 1500", "payment", "reverse", reference)
}

func TestCashOutReversalDebitsTheAgentAndReturnsTheFee(t *testing.T) {
	server := apitest.NewServer(t)
	customer, agent := server.CreateUser(t, apitest.WithBalance(5_000)), server.CreateAgent(t)
	accepted := customer.PayWithFee(t, apitest.NewDetails(httpapi.PaymentTypeCashout, agent.Code, 2_000), 200)
	redemption := httpapi.RedemptionRequest{Phone: customer.Phone, Code: customer.GetHome(t).ActiveCashOut.Code}
	require.Empty(t, agent.WithHeader("Idempotency-Key", database.NewID().String()).Post(t, "/v1/agent/redemptions", redemption).ErrorCode)

	requireAudited(t, server, "payment", "reverse", customer.WaitForSettlement(t, accepted).Reference)

	assert.EqualValues(t, 5_000, customer.GetBalance(t))
	assert.Zero(t, agent.GetBalance(t))
}

func TestReversalCannotBeReversed(t *testing.T) {
	server := apitest.NewServer(t)
	sent := createSettledTransfer(t, server)
	requireChange(t, server, "payment", "reverse", sent.reference)

	requireRefused(t, server, "type reversal cannot be reversed", "payment", "reverse", sent.payer.ListTransactions(t)[0].Reference)
}

func TestLoanTransactionCannotBeReversed(t *testing.T) {
	server := apitest.NewServer(t)
	borrower := server.CreateUser(t)
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		credit := payment.Credit{UserID: borrower.ID, Type: payment.TypeLoanDisbursement, Source: ledger.ProviderAccount, Amount: 1_000}
		_, err := server.Payments.PostCredit(t.Context(), tx, credit)
		return err
	}))

	requireRefused(t, server, "type loan_disbursement cannot be reversed", "payment", "reverse", borrower.ListTransactions(t)[0].Reference)
}

func TestPendingPaymentCannotBeReversed(t *testing.T) {
	server := apitest.NewServer(t)
	_, pending := startUnresolvedPayment(t, server, fakeprovider.OutcomeStayPending, electricityDetails)

	requireRefused(t, server, "has status pending", "payment", "reverse", pending.Reference, "--refund-reference", "RF-1")
}

func TestGuestPurchaseCannotBeReversed(t *testing.T) {
	server := apitest.NewServer(t)
	purchase := apitest.Decode[httpapi.GuestPurchase](t, server.NewGuest().Buy(t, apitest.NewGuestSubmission(electricityDetails)))

	requireRefused(t, server, "guest purchase", "payment", "reverse", purchase.Transaction.Reference, "--refund-reference", "RF-1")
}
