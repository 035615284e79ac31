package bill_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/payment"
)

// The fake's bills: 30,000 payable in full only, and 120,000 payable from 1,000.
const (
	fullReference    = fakeprovider.FullPaymentTaxReference
	partialReference = fakeprovider.PartialPaymentTaxReference
)

func payTax(t *testing.T, payer *apitest.User, reference string, amount int64) apitest.Response {
	t.Helper()
	return payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTax, reference, amount))
}

func lookupTax(t *testing.T, payer *apitest.User, reference string) apitest.Response {
	t.Helper()
	return payer.Post(t, "/v1/recipient-lookups", httpapi.PaymentTarget{Type: httpapi.PaymentTypeTax, Account: reference})
}

func TestTaxProviderOutcomes(t *testing.T) {
	apitest.RunProviderOutcomes(t, apitest.NewDetails(httpapi.PaymentTypeTax, fullReference, 30_000))
}

func TestTaxLookupShowsWhatRemainsAfterPartialPayment(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(50_000))
	payer.WaitForSettlement(t, payTax(t, payer, partialReference, 20_000))

	recipient := apitest.Decode[httpapi.Recipient](t, lookupTax(t, payer, " 2000-000 001"))

	assert.NotEmpty(t, recipient.Name)
	assert.Equal(t, httpapi.Recipient{Account: partialReference, Name: recipient.Name, Description: "Income tax", MinAmount: 1000, MaxAmount: 100_000}, recipient)
}

func TestTaxRefusalsMoveNoMoney(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(200_000))

	for name, testCase := range map[string]struct {
		reference    string
		amount       int64
		expectedCode string
	}{
		"letters":                  {"12AB", 1000, "tax_reference_invalid"},
		"unknown reference":        {fakeprovider.UnknownTaxReference, 1000, "tax_reference_not_found"},
		"already paid":             {fakeprovider.PaidTaxReference, 1000, "tax_already_paid"},
		"overpayment":              {partialReference, 120_001, "amount_above_maximum"},
		"part of a full-only bill": {fullReference, 29_999, "amount_below_minimum"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, payTax(t, payer, testCase.reference, testCase.amount).ErrorCode)
			assert.EqualValues(t, 200_000, payer.GetBalance(t))
		})
	}
}

func TestTaxIsLookedUpAgainAtPayment(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := server.CreateUser(t, apitest.WithBalance(30_000)), server.CreateUser(t, apitest.WithBalance(30_000))
	require.Empty(t, lookupTax(t, second, fullReference).ErrorCode)
	first.WaitForSettlement(t, payTax(t, first, fullReference, 30_000))

	assert.Equal(t, "tax_already_paid", payTax(t, second, fullReference, 30_000).ErrorCode)
}

func TestPendingTaxPaymentBlocksOtherUsersUntilItFails(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t, apitest.WithBalance(5000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	accepted := payTax(t, first, partialReference, 1000)
	server.WaitForTasks(t)

	assert.Equal(t, "tax_payment_pending", payTax(t, second, partialReference, 1000).ErrorCode)

	server.Provider.ReleasePending(fakeprovider.OutcomeDecline)
	first.WaitForSettlement(t, accepted)
	assert.Empty(t, payTax(t, second, partialReference, 1000).ErrorCode)
}

func TestConcurrentTaxPaymentsPostOne(t *testing.T) {
	server := apitest.NewServer(t)
	payers := make([]*apitest.User, 6)
	for index := range payers {
		payers[index] = server.CreateUser(t, apitest.WithBalance(30_000))
	}
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)

	counts := apitest.CountErrorCodes(apitest.RunConcurrently(len(payers), func(index int) apitest.Response {
		return payTax(t, payers[index], fullReference, 30_000)
	}))

	assert.Equal(t, 1, counts[""])
	assert.Equal(t, 5, counts["tax_payment_pending"]+counts["tax_bill_changed"])
}

func TestTaxOrderIsRefusedIfAnotherPaymentSettledSinceItsLookup(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := server.CreateUser(t, apitest.WithBalance(30_000)), server.CreateUser(t, apitest.WithBalance(30_000))
	details := payment.Details{Target: payment.Target{Type: payment.TypeTax, Account: fullReference}, Amount: 30_000}
	staleOrder, err := server.Payments.PrepareOrder(t.Context(), second.User, details)
	require.NoError(t, err)
	first.WaitForSettlement(t, payTax(t, first, fullReference, 30_000))

	err = database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		_, err := server.Payments.PostOrder(t.Context(), tx, staleOrder)
		return err
	})

	assert.Equal(t, "tax_bill_changed", apperror.GetCode(err))
	assert.EqualValues(t, 30_000, second.GetBalance(t))
}
