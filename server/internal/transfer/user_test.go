package transfer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/user"
)

func setWalletStatus(t *testing.T, server *apitest.Server, holder *apitest.User, status ledger.WalletStatus) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE wallets SET status = ? WHERE user_id = ?", status, holder.ID).Error)
}

func TestTransferShowsInBothHistories(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000), apitest.WithName("Aline Uwase"))
	payee := server.CreateUser(t, apitest.WithName("N'Gabo Émile"))
	details := apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, 2000)
	details.Note = " Rent, January "

	debit := apitest.Decode[httpapi.Transaction](t, payer.Pay(t, details))

	assert.Equal(t, httpapi.TransactionStatusSuccess, debit.Status)
	assert.Equal(t, "N'Gabo Émile", debit.CounterpartyName)
	assert.Equal(t, "Rent, January", debit.Note)
	assert.Equal(t, debit.ID, payer.ListTransactions(t)[0].ID)
	credit := payee.ListTransactions(t)[0]
	assert.Equal(t, httpapi.DirectionIn, credit.Direction)
	assert.Equal(t, debit.Reference, credit.Reference)
	assert.Equal(t, payer.Phone, credit.Counterparty)
	assert.Equal(t, "Aline Uwase", credit.CounterpartyName)
	assert.Equal(t, "Rent, January", credit.Note)
	assert.EqualValues(t, 3000, payer.GetBalance(t))
	assert.EqualValues(t, 2000, payee.GetBalance(t))
}

func TestPayeeGetsNotificationAndSMSInOwnLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000), apitest.WithName("Aline Uwase"))
	payee := server.CreateUser(t, apitest.WithBalance(500), apitest.WithLanguage(user.Kinyarwanda))

	payer.SendMoney(t, payee, 2000)

	received := apitest.Decode[httpapi.NotificationPage](t, payee.Get(t, "/v1/notifications")).Items[0]
	assert.Equal(t, "Wakiriye amafaranga", received.Title)
	assert.Equal(t, payee.ListTransactions(t)[0].ID, received.Subject.ID)
	assert.Regexp(t, "Wakiriye 2,000 RWF avuye kuri Aline Uwase .* Asigaye 2,500 RWF", server.ListSMS(t, payee.Phone)[0])
}

func TestUsersPayingEachOtherConcurrentlyLoseNothing(t *testing.T) {
	server := apitest.NewServer(t)
	first := server.CreateUser(t, apitest.WithBalance(5000))
	second := server.CreateUser(t, apitest.WithBalance(5000))

	responses := apitest.RunConcurrently(20, func(index int) apitest.Response {
		if index%2 == 0 {
			return first.SendMoney(t, second, 300)
		}
		return second.SendMoney(t, first, 100)
	})

	assert.Equal(t, map[string]int{"": 20}, apitest.CountErrorCodes(responses))
	assert.EqualValues(t, 3000, first.GetBalance(t))
	assert.EqualValues(t, 7000, second.GetBalance(t))
}

func TestFrozenPayeeCanReceive(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t)
	setWalletStatus(t, server, payee, ledger.WalletFrozen)

	payer.SendMoney(t, payee, 2000)

	assert.EqualValues(t, 2000, payee.GetBalance(t))
}

func TestClosedPayeeCannotReceive(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t)
	setWalletStatus(t, server, payee, ledger.WalletClosed)

	response := payer.SendMoney(t, payee, 2000)

	assert.Equal(t, "recipient_has_no_wallet", response.ErrorCode)
	assert.EqualValues(t, 5000, payer.GetBalance(t))
}

func TestTransferToUserRefusesInvalidDetails(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t)
	for expected, change := range map[string]func(*httpapi.PaymentDetails){
		"recipient_is_self":       func(details *httpapi.PaymentDetails) { details.Target.Account = strings.TrimPrefix(payer.Phone, "+25") },
		"recipient_has_no_wallet": func(details *httpapi.PaymentDetails) { details.Target.Account = "0720000142" },
		"phone_invalid":           func(details *httpapi.PaymentDetails) { details.Target.Account = "072" },
		"invalid_request":         func(details *httpapi.PaymentDetails) { details.Target.Destination = "" },
		"amount_below_minimum":    func(details *httpapi.PaymentDetails) { details.Amount = 99 },
		"insufficient_balance":    func(details *httpapi.PaymentDetails) { details.Amount = 5001 },
		"note_too_long":           func(details *httpapi.PaymentDetails) { details.Note = strings.Repeat("é", 141) },
	} {
		details := apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, 1000)
		change(&details)

		assert.Equal(t, expected, payer.Pay(t, details).ErrorCode)
	}
	assert.EqualValues(t, 5000, payer.GetBalance(t))
}
