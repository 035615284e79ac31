package deletion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func createUserWithBalance(t *testing.T, server *apitest.Server, balance int64) *apitest.User {
	t.Helper()
	holder := server.CreateUser(t, apitest.WithBalance(100+balance))
	holder.WaitForSettlement(t, holder.BuyAirtime(t, 100))
	return holder
}

func sendClosingTransfer(t *testing.T, holder *apitest.User, account string, amount int64) apitest.Response {
	t.Helper()
	return holder.Pay(t, apitest.NewDetails(httpapi.PaymentTypeClosingTransfer, account, amount))
}

func TestClosingTransferEmptiesTheWalletWithoutAFee(t *testing.T) {
	holder := createUserWithBalance(t, newServer(t), 119)
	require.True(t, getStatus(t, holder).IsClosingTransferAllowed)

	transaction := holder.WaitForSettlement(t, sendClosingTransfer(t, holder, holder.Phone, 119))

	assert.Equal(t, httpapi.TransactionStatusSuccess, transaction.Status)
	assert.Empty(t, getStatus(t, holder).Blockers)
}

func TestFailedClosingTransferReturnsTheBalance(t *testing.T) {
	server := newServer(t)
	holder := createUserWithBalance(t, server, 40)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)

	holder.WaitForSettlement(t, sendClosingTransfer(t, holder, holder.Phone, 40))

	assert.EqualValues(t, 40, holder.GetBalance(t))
}

func TestClosingTransferRefusesATransferableBalance(t *testing.T) {
	holder := createUserWithBalance(t, newServer(t), 120)

	assert.False(t, getStatus(t, holder).IsClosingTransferAllowed)
	assert.Equal(t, "closing_transfer_unavailable", sendClosingTransfer(t, holder, holder.Phone, 120).ErrorCode)
}

func TestClosingTransferRefusesPartOfTheBalance(t *testing.T) {
	holder := createUserWithBalance(t, newServer(t), 40)

	assert.Equal(t, "closing_transfer_unavailable", sendClosingTransfer(t, holder, holder.Phone, 39).ErrorCode)
}

func TestClosingTransferRefusesAnotherNumber(t *testing.T) {
	holder := createUserWithBalance(t, newServer(t), 40)

	assert.Equal(t, "closing_transfer_unavailable", sendClosingTransfer(t, holder, "0790000123", 40).ErrorCode)
}
