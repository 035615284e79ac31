package provider_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/provider"
)

func TestLookupNameReturnsMeterOwner(t *testing.T) {
	client, _ := newFakeClient(t)

	actual, err := client.LookupName(t.Context(), meterAccount)

	require.NoError(t, err)
	assert.Equal(t, "Aline Uwase", actual)
}

func TestLookupNameSupportsEachAccountType(t *testing.T) {
	client, _ := newFakeClient(t)

	for _, account := range []provider.Account{
		phoneAccount,
		bankAccount,
		{Provider: provider.NetworkB, Number: "+250728123456"},
		{Provider: provider.EWallet, Number: "100023456789", InstitutionCode: "PARTNER"},
		{Provider: provider.Electricity, Number: "0421556677801"},
	} {
		actual, err := client.LookupName(t.Context(), account)

		require.NoError(t, err, account)
		assert.NotEmpty(t, actual, account)
	}
}

func TestLookupNameReportsUnknownAccount(t *testing.T) {
	client, _ := newFakeClient(t)

	for _, account := range []provider.Account{
		{Provider: provider.Electricity, Number: fakeprovider.UnknownMeterNumber},
		{Provider: provider.NetworkA, Number: fakeprovider.UnknownPhoneNumber},
		{Provider: provider.Bank, Number: fakeprovider.UnknownAccountNumber, InstitutionCode: "BKIGRWRW"},
		{Provider: provider.Electricity, Number: fakeprovider.MeterNumber + "$msisdn@1"},
		{Provider: provider.Electricity, Number: fakeprovider.MeterNumber + "/accountname?"},
	} {
		_, err := client.LookupName(t.Context(), account)

		assert.ErrorIs(t, err, provider.ErrNotFound, account)
	}
}

func TestLookupNameJoinsNameParts(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusOK, `{"name":{"firstName":"Émile","lastName":"N'Gabo"}}`)

	actual, err := client.LookupName(t.Context(), phoneAccount)

	require.NoError(t, err)
	assert.Equal(t, "Émile N'Gabo", actual)
}

func TestLookupNameTreatsProxy404AsUnavailable(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusNotFound, "<html>Not Found</html>")

	_, err := client.LookupName(t.Context(), phoneAccount)

	require.Error(t, err)
	assert.NotErrorIs(t, err, provider.ErrNotFound)
}

func TestLookupBillReportsPaymentOptions(t *testing.T) {
	client, _ := newFakeClient(t)
	type options struct{ isPaid, allowsPartialPayment bool }

	for reference, expected := range map[string]options{
		fakeprovider.FullPaymentTaxReference:    {},
		fakeprovider.PartialPaymentTaxReference: {allowsPartialPayment: true},
		fakeprovider.PaidTaxReference:           {isPaid: true},
	} {
		bill, err := client.LookupBill(t.Context(), reference)

		require.NoError(t, err)
		assert.Equal(t, expected, options{bill.IsPaid(), bill.MinimumAmount < bill.AmountDue}, reference)
	}
}

func TestLookupBillReportsUnknownReference(t *testing.T) {
	client, _ := newFakeClient(t)

	_, err := client.LookupBill(t.Context(), fakeprovider.UnknownTaxReference)

	assert.ErrorIs(t, err, provider.ErrNotFound)
}

func TestTaxPaymentReducesAmountDue(t *testing.T) {
	client, _ := newFakeClient(t)
	account := provider.Account{Provider: provider.Tax, Number: fakeprovider.PartialPaymentTaxReference}
	buyProduct(t, client, account, provider.ProductTax, 20_000)

	bill, err := client.LookupBill(t.Context(), account.Number)

	require.NoError(t, err)
	assert.EqualValues(t, 100_000, bill.AmountDue)
}
