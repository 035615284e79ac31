package provider_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/provider"
)

func buyProduct(t *testing.T, client *provider.Client, account provider.Account, product provider.Product, amount int64) provider.Status {
	t.Helper()
	accepted, err := client.Submit(t.Context(), provider.Submission{
		CorrelationID: uuid.NewString(), Kind: provider.KindVending, Account: account, Product: product, Amount: amount,
	})
	require.NoError(t, err)
	status, err := client.GetRequestState(t.Context(), account.Provider, accepted.ServerCorrelationID)
	require.NoError(t, err)
	return status
}

func TestSubmitSendsAccountAndProduct(t *testing.T) {
	for name, expected := range map[string]provider.Submission{
		"collection":  {Kind: provider.KindCollection, Account: phoneAccount},
		"bank payout": {Kind: provider.KindPayout, Account: bankAccount},
		"airtime":     {Kind: provider.KindVending, Account: phoneAccount, Product: provider.ProductAirtime},
		"bundle":      {Kind: provider.KindVending, Account: phoneAccount, Product: provider.ProductBundle, ProductCode: "D7"},
	} {
		t.Run(name, func(t *testing.T) {
			client, fake := newFakeClient(t)
			expected.CorrelationID, expected.Amount = uuid.NewString(), 2_000

			_, err := client.Submit(t.Context(), expected)

			require.NoError(t, err)
			record := fake.ListRecords()[0]
			assert.Equal(t, expected, provider.Submission{
				CorrelationID: record.CorrelationID,
				Kind:          record.Kind,
				Account:       provider.Account{Provider: record.Provider, Number: record.AccountNumber, InstitutionCode: record.InstitutionCode},
				Amount:        record.Amount,
				Product:       record.Product,
				ProductCode:   record.ProductCode,
			})
		})
	}
}

func TestKeyChangeReturnsThreeTokensInOrder(t *testing.T) {
	client, fake := newFakeClient(t)
	account := provider.Account{Provider: provider.Electricity, Number: fakeprovider.KeyChangeMeterNumber}

	status := buyProduct(t, client, account, provider.ProductElectricity, 2_000)

	require.Len(t, status.Tokens, 3)
	assert.Equal(t, fake.ListRecords()[0].Tokens, status.Tokens)
}

func TestUnitsDependOnEarlierPurchasesOfMonth(t *testing.T) {
	client, _ := newFakeClient(t)

	first := buyProduct(t, client, meterAccount, provider.ProductElectricity, 2_000)
	second := buyProduct(t, client, meterAccount, provider.ProductElectricity, 2_000)

	assert.Equal(t, []string{"19.0", "6.1"}, []string{first.Units, second.Units})
}

func TestRepeatedSubmissionIsDuplicate(t *testing.T) {
	client, fake := newFakeClient(t)
	submission := newPayout()
	_, err := client.Submit(t.Context(), submission)
	require.NoError(t, err)

	_, err = client.Submit(t.Context(), submission)

	require.ErrorIs(t, err, provider.ErrDuplicate)
	assert.Len(t, fake.ListRecords(), 1)
}

func TestAsynchronousDuplicateIsNotFailure(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusAccepted, `{"status":"failed","error":{"errorCode":"duplicateRequest"}}`)

	_, err := client.Submit(t.Context(), newPayout())

	assert.ErrorIs(t, err, provider.ErrDuplicate)
}

func TestUnknownAccountIsRefusedWithReason(t *testing.T) {
	client, _ := newFakeClient(t)
	submission := newPayout()
	submission.Account.Number = fakeprovider.UnknownPhoneNumber

	_, err := client.Submit(t.Context(), submission)

	var refusal *provider.RefusalError
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, provider.ReasonAccountNotFound, refusal.Reason)
}

func TestAmbiguousResponseIsNotRefusal(t *testing.T) {
	for statusCode, body := range map[int]string{
		http.StatusBadRequest:          "<html>Bad Request</html>",
		http.StatusRequestTimeout:      `{"errorCode":"genericError"}`,
		http.StatusInternalServerError: `{"errorCode":"genericError"}`,
		http.StatusCreated:             `{"transactionStatus":`,
	} {
		_, err := newFixedResponseClient(t, statusCode, body).Submit(t.Context(), newPayout())

		require.Error(t, err, statusCode)
		_, isRefusal := errors.AsType[*provider.RefusalError](err)
		assert.False(t, isRefusal, statusCode)
	}
}

func TestUnknownStatusWordStaysPending(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusOK, `{"transactionStatus":"under review"}`)

	status, err := client.GetTransaction(t.Context(), provider.NetworkA, "R1")

	require.NoError(t, err)
	assert.Equal(t, provider.StatePending, status.State)
}

func TestFailureIsReadInSpellingOfStandardText(t *testing.T) {
	client := newFixedResponseClient(t, http.StatusOK, `{"status":"failed","errorReference":{"errorCode":"RequestDeclined"}}`)

	status, err := client.GetRequestState(t.Context(), provider.NetworkA, uuid.NewString())

	require.NoError(t, err)
	assert.Equal(t, provider.ReasonDeclined, status.FailureReason)
}

func TestHasAmountComparesWholeRWF(t *testing.T) {
	for _, testCase := range []struct {
		amount, currency string
		expected         bool
	}{
		{"1000", "RWF", true},
		{"1000.00", "RWF", true},
		{"1000.50", "RWF", false},
		{"999", "RWF", false},
		{"1000", "UGX", false},
		{"", "RWF", false},
	} {
		body := fmt.Sprintf(`{"amount":%q,"currency":%q}`, testCase.amount, testCase.currency)

		status, err := newFixedResponseClient(t, http.StatusOK, body).GetTransaction(t.Context(), provider.NetworkA, "R1")

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, status.HasAmount(1_000), body)
	}
}

func TestRecoverResponseAcceptsOnlyLinksUnderBaseURL(t *testing.T) {
	for link, expectedReference := range map[string]string{
		"/transactions/R1":                       "R1",
		"http://{host}/mm/transactions/R1":       "R1",
		"http://{host}/mm-other/transactions/R1": "",
		"http://{host}/other/transactions/R1":    "",
		"https://{host}/mm/transactions/R1":      "",
		"/transactions/../../other":              "",
	} {
		client := newFixedResponseClient(t, http.StatusOK, fmt.Sprintf(`{"link":%q}`, link))

		identifiers, err := client.RecoverResponse(t.Context(), provider.NetworkA, uuid.NewString())

		assert.Equal(t, expectedReference, identifiers.TransactionReference, link)
		assert.Equal(t, expectedReference == "", err != nil, link)
	}
}
