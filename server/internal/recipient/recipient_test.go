package recipient_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/recipient"
)

const collectionPath = "/v1/saved-recipients"

var (
	airtimeDetails     = apitest.NewDetails(httpapi.PaymentTypeAirtime, "0720000142", 500)
	electricityDetails = apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 500)
)

type customer struct{ *apitest.User }

func createCustomer(t *testing.T, server *apitest.Server) customer {
	t.Helper()
	return customer{server.CreateUser(t, apitest.WithBalance(10_000))}
}

func (c customer) payAndSave(t *testing.T, details httpapi.PaymentDetails, nickname string) apitest.Response {
	t.Helper()
	transaction := c.WaitForSettlement(t, c.Pay(t, details))
	return c.Post(t, collectionPath, httpapi.SavedRecipientDraft{TransactionID: transaction.ID, Nickname: nickname})
}

func (c customer) listSaved(t *testing.T) []httpapi.SavedRecipient {
	t.Helper()
	return apitest.Decode[httpapi.SavedRecipientList](t, c.Get(t, collectionPath)).SavedRecipients
}

func (c customer) getFirstPath(t *testing.T) string {
	t.Helper()
	return collectionPath + "/" + c.listSaved(t)[0].ID.String()
}

func TestListOrdersByLastUse(t *testing.T) {
	server := apitest.NewServer(t)
	payer := createCustomer(t, server)
	payer.payAndSave(t, airtimeDetails, "Mama")
	server.AdvanceClock(t, time.Minute)
	payer.payAndSave(t, electricityDetails, "Home meter")
	require.Equal(t, "Home meter", payer.listSaved(t)[0].Nickname)
	server.AdvanceClock(t, time.Minute)

	payer.Pay(t, airtimeDetails)

	assert.Equal(t, "Mama", payer.listSaved(t)[0].Nickname)
}

func TestSavedMeterHasItsNewestToken(t *testing.T) {
	server := apitest.NewServer(t)
	payer := createCustomer(t, server)
	payer.payAndSave(t, electricityDetails, "Home meter")
	server.AdvanceClock(t, time.Minute)

	newest := payer.WaitForSettlement(t, payer.Pay(t, electricityDetails))

	assert.Equal(t, newest, payer.listSaved(t)[0].LastPurchase)
}

func TestNicknameIsOnTheOwnersTransactionsOnly(t *testing.T) {
	server := apitest.NewServer(t)
	payer, other := createCustomer(t, server), createCustomer(t, server)
	other.Pay(t, electricityDetails)

	payer.payAndSave(t, electricityDetails, "  Home   meter ")

	home := payer.GetHome(t)
	assert.Equal(t, "Home meter", home.RecentTransactions[0].Nickname)
	assert.Equal(t, "Home meter", home.LastElectricityPurchase.Nickname)
	assert.Empty(t, other.ListTransactions(t)[0].Nickname)
}

func TestSavingAgainReplacesTheNickname(t *testing.T) {
	payer := createCustomer(t, apitest.NewServer(t))
	payer.payAndSave(t, airtimeDetails, "Mama")

	payer.payAndSave(t, airtimeDetails, "N'Gabo Émile")

	saved := payer.listSaved(t)
	require.Len(t, saved, 1)
	assert.Equal(t, "N'Gabo Émile", saved[0].Nickname)
}

func TestSaveRefusesABlankOrLongNickname(t *testing.T) {
	payer := createCustomer(t, apitest.NewServer(t))

	for _, nickname := range []string{" ", strings.Repeat("é", 41)} {
		assert.Equal(t, "nickname_invalid", payer.payAndSave(t, airtimeDetails, nickname).ErrorCode)
	}
}

func TestSaveRefusesAMerchant(t *testing.T) {
	server := apitest.NewServer(t)
	details := apitest.NewDetails(httpapi.PaymentTypeMerchant, server.CreateMerchant(t).Code, 500)

	assert.Equal(t, "invalid_request", createCustomer(t, server).payAndSave(t, details, "Shop").ErrorCode)
}

func TestSaveRefusesMoreThanOneHundredRecipients(t *testing.T) {
	server := apitest.NewServer(t)
	payer := createCustomer(t, server)
	for index := range 100 {
		transaction := payment.Transaction{UserID: payer.ID, Counterparty: fmt.Sprintf("+250788000%03d", index)}
		require.NoError(t, recipient.Save(t.Context(), server.DB, transaction, "Friend", apitest.StartTime))
	}

	assert.Equal(t, "saved_recipient_limit", payer.payAndSave(t, airtimeDetails, "Mama").ErrorCode)
	assert.Len(t, payer.listSaved(t), 100)
}

func TestRenameAndRemoveChangeTheHistory(t *testing.T) {
	payer := createCustomer(t, apitest.NewServer(t))
	payer.payAndSave(t, airtimeDetails, "Mama")

	payer.Send(t, http.MethodPatch, payer.getFirstPath(t), httpapi.SavedRecipientUpdate{Nickname: "Papa"})
	assert.Equal(t, "Papa", payer.ListTransactions(t)[0].Nickname)

	payer.Send(t, http.MethodDelete, payer.getFirstPath(t), nil)
	assert.Empty(t, payer.ListTransactions(t)[0].Nickname)
}

func TestAnotherUsersRecordsAreNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	payer, other := createCustomer(t, server), createCustomer(t, server)
	payer.payAndSave(t, airtimeDetails, "Mama")
	draft := httpapi.SavedRecipientDraft{TransactionID: payer.ListTransactions(t)[0].ID, Nickname: "Papa"}

	assert.Equal(t, "not_found", other.Post(t, collectionPath, draft).ErrorCode)
	assert.Equal(t, "not_found", other.Send(t, http.MethodPatch, payer.getFirstPath(t), httpapi.SavedRecipientUpdate{Nickname: "Papa"}).ErrorCode)
	assert.Equal(t, "not_found", other.Send(t, http.MethodDelete, payer.getFirstPath(t), nil).ErrorCode)
}
