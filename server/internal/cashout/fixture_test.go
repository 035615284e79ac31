package cashout_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	initialBalance = 20_000
	amount         = 5000
	fee            = 200
)

// withdrawal is an active cash-out of amount.
type withdrawal struct {
	httpapi.CashOut
	server   *apitest.Server
	agent    *apitest.Business
	customer *apitest.User
}

func startWithdrawal(t *testing.T, server *apitest.Server) withdrawal {
	t.Helper()
	w := withdrawal{server: server, agent: server.CreateAgent(t), customer: server.CreateUser(t, apitest.WithBalance(initialBalance))}
	require.Empty(t, w.requestCashOut(t).ErrorCode)
	w.CashOut = w.customer.GetHome(t).ActiveCashOut
	return w
}

func (w withdrawal) requestCashOut(t *testing.T) apitest.Response {
	t.Helper()
	return w.customer.PayWithFee(t, apitest.NewDetails(httpapi.PaymentTypeCashout, w.agent.Code, amount), fee)
}

func (w withdrawal) redeem(t *testing.T) apitest.Response {
	t.Helper()
	return w.redeemWith(t, uuid.New(), w.Code)
}

func (w withdrawal) redeemWith(t *testing.T, key uuid.UUID, code string) apitest.Response {
	t.Helper()
	return w.agent.WithHeader("Idempotency-Key", key.String()).
		Post(t, "/v1/agent/redemptions", httpapi.RedemptionRequest{Phone: w.customer.Phone, Code: code})
}

func (w withdrawal) cancel(t *testing.T) apitest.Response {
	t.Helper()
	return w.customer.Post(t, "/v1/cash-outs/"+w.TransactionID.String()+"/cancellation", nil)
}

func (w withdrawal) getWrongCode() string {
	if w.Code == "000000" {
		return "000001"
	}
	return "000000"
}

func (w withdrawal) assertRedeemed(t *testing.T) {
	t.Helper()
	assert.Equal(t, httpapi.TransactionStatusSuccess, w.customer.GetTransaction(t, w.TransactionID).Status)
	assert.EqualValues(t, initialBalance-amount-fee, w.customer.GetBalance(t))
	assert.EqualValues(t, amount, w.agent.GetBalance(t))
}

func (w withdrawal) assertRefunded(t *testing.T, expectedReason httpapi.FailureReason) {
	t.Helper()
	assert.Equal(t, expectedReason, w.customer.GetTransaction(t, w.TransactionID).FailureReason)
	assert.EqualValues(t, initialBalance, w.customer.GetBalance(t))
	assert.Zero(t, w.agent.GetBalance(t))
}
