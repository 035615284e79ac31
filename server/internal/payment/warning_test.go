package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/payment"
)

var airtimeForFriend = apitest.NewDetails(httpapi.PaymentTypeAirtime, "0720000142", 500)

func quoteWarnings(t *testing.T, payer *apitest.User, details httpapi.PaymentDetails) payment.Warnings {
	t.Helper()
	quote := apitest.Decode[httpapi.Quote](t, payer.CreateQuote(t, details))
	return payment.Warnings{IsFirstPayment: quote.IsFirstPayment, IsPossibleDuplicate: quote.IsPossibleDuplicate}
}

func TestQuoteWarnsAboutANewRecipientButNotTheOwnNumber(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	assert.Equal(t, payment.Warnings{IsFirstPayment: true}, quoteWarnings(t, payer, airtimeForFriend))
	assert.Zero(t, quoteWarnings(t, payer, apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 500)))
}

func TestQuoteWarnsAboutTheSameAmountForFiveMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	payer.WaitForSettlement(t, payer.Pay(t, airtimeForFriend))

	server.AdvanceClock(t, 270*time.Second)
	assert.Equal(t, payment.Warnings{IsPossibleDuplicate: true}, quoteWarnings(t, payer, airtimeForFriend))
	assert.Zero(t, quoteWarnings(t, payer, apitest.NewDetails(httpapi.PaymentTypeAirtime, "0720 000 142", 600)))

	server.AdvanceClock(t, 31*time.Second)
	assert.Zero(t, quoteWarnings(t, payer, airtimeForFriend))
}

func TestQuoteWarnsAboutAPendingPayment(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	payer.Pay(t, airtimeForFriend)

	assert.True(t, quoteWarnings(t, payer, airtimeForFriend).IsPossibleDuplicate)
}

func TestQuoteIgnoresAFailedPayment(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeDecline)
	payer.WaitForSettlement(t, payer.Pay(t, airtimeForFriend))

	assert.Equal(t, payment.Warnings{IsFirstPayment: true}, quoteWarnings(t, payer, airtimeForFriend))
}

func TestQuoteWarnsAboutANumberWithANewHolder(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5_000))
	payee := server.CreateUser(t, apitest.WithName("Eric Mugisha"))
	payer.SendMoney(t, payee, 500)
	details := apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, 600)
	require.Zero(t, quoteWarnings(t, payer, details))

	require.NoError(t, server.DB.Exec("UPDATE users SET closed_at = now() WHERE id = ?", payee.ID).Error)
	_, err := server.CreateAccount(t.Context(), fixture.AccountOptions{Phone: payee.Phone, FullName: "Claudine Ingabire"})
	require.NoError(t, err)

	assert.True(t, quoteWarnings(t, payer, details).IsFirstPayment)
}
