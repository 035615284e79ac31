package cashout_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/cashout"
	"agaseke/server/internal/httpapi"
)

const raceCount = 8

// unexpiredClock is the clock of an instance for which a code has not expired yet.
type unexpiredClock struct{}

func (unexpiredClock) Now() time.Time { return apitest.StartTime }

func TestRedemptionCreditsTheAgentAndIsListed(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	redemption := apitest.Decode[httpapi.ReceivedPayment](t, w.redeemWith(t, uuid.New(), w.Code[:3]+" "+w.Code[3:]))

	w.assertRedeemed(t)
	assert.EqualValues(t, amount, redemption.Amount)
	assert.Equal(t, []httpapi.ReceivedPayment{redemption}, apitest.Decode[httpapi.ReceivedPaymentPage](t, w.agent.Get(t, "/v1/agent/redemptions")).Items)
}

func TestRepeatedKeyReturnsTheOriginalRedemption(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	key := uuid.New()

	responses := apitest.RunConcurrently(4, func(int) apitest.Response { return w.redeemWith(t, key, w.Code) })

	for _, response := range responses {
		assert.Equal(t, w.TransactionID, apitest.Decode[httpapi.ReceivedPayment](t, response).ID)
	}
	w.assertRedeemed(t)
}

func TestRepeatedKeyLeavesALaterCashOutActive(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	key := uuid.New()
	original := w.redeemWith(t, key, w.Code)
	w.requestCashOut(t)

	assert.Equal(t, original.Body, w.redeemWith(t, key, w.Code).Body)
	assert.NotZero(t, w.customer.GetHome(t).ActiveCashOut)
}

func TestKeyOfAnotherRedemptionIsRefused(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	key := uuid.New()
	w.redeemWith(t, key, w.Code)

	assert.Equal(t, "idempotency_key_reused", w.redeemWith(t, key, w.getWrongCode()).ErrorCode)
	w.customer = w.server.CreateUser(t)
	assert.Equal(t, "idempotency_key_reused", w.redeemWith(t, key, w.Code).ErrorCode)
}

func TestConcurrentRedemptionsPayOnce(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	responses := apitest.RunConcurrently(5, func(int) apitest.Response { return w.redeem(t) })

	assert.Equal(t, map[string]int{"": 1, "cashout_not_active": 4}, apitest.CountErrorCodes(responses))
	w.assertRedeemed(t)
}

func TestRedemptionRacingCancelMovesMoneyOnce(t *testing.T) {
	server := apitest.NewServer(t)
	for range raceCount {
		w := startWithdrawal(t, server)
		requests := []func(*testing.T) apitest.Response{w.redeem, w.cancel}

		responses := apitest.RunConcurrently(2, func(index int) apitest.Response { return requests[index](t) })

		assert.Equal(t, map[string]int{"": 1, "cashout_not_active": 1}, apitest.CountErrorCodes(responses))
		if responses[0].ErrorCode == "" {
			w.assertRedeemed(t)
		} else {
			w.assertRefunded(t, httpapi.FailureReasonCashoutCancelled)
		}
	}
}

func TestRedemptionRacingExpiryMovesMoneyOnce(t *testing.T) {
	server := apitest.NewServer(t)
	otherInstance := cashout.NewService(server.DB, unexpiredClock{}, server.Payments, server.Config.Auth.HashSecret)
	for range raceCount {
		w := startWithdrawal(t, server)
		server.Clock.Advance(15 * time.Minute)

		errs := apitest.RunConcurrently(3, func(index int) error {
			if index > 0 {
				return server.CashOuts.RefundExpired(t.Context())
			}
			_, err := otherInstance.Redeem(t.Context(), cashout.Redemption{Agent: w.agent.Business.Business, Key: uuid.New(), Phone: w.customer.Phone, Code: w.Code})
			return err
		})

		assert.Equal(t, []error{nil, nil}, errs[1:])
		if errs[0] == nil {
			w.assertRedeemed(t)
		} else {
			w.assertRefunded(t, httpapi.FailureReasonCashoutExpired)
		}
	}
}

func TestExpiredCodeIsRefusedBeforeTheJobRuns(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	w.server.Clock.Advance(15 * time.Minute)

	response := w.redeem(t)

	assert.Equal(t, "cashout_not_active", response.ErrorCode)
	assert.Equal(t, "expired", response.ErrorParams["status"])
}

func TestCorrectCodeWorksAfterFourWrongCodes(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	for attemptsLeft := 4; attemptsLeft > 0; attemptsLeft-- {
		assert.EqualValues(t, attemptsLeft, w.redeemWith(t, uuid.New(), w.getWrongCode()).ErrorParams["attemptsLeft"])
	}

	w.redeem(t)

	w.assertRedeemed(t)
}

func TestFiveWrongCodesRefundTheCustomer(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))

	responses := apitest.RunConcurrently(8, func(int) apitest.Response { return w.redeemWith(t, uuid.New(), w.getWrongCode()) })

	assert.Equal(t, map[string]int{"cashout_code_incorrect": 5, "cashout_not_active": 3}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "cashout_not_active", w.redeem(t).ErrorCode)
	w.assertRefunded(t, httpapi.FailureReasonCashoutBlocked)
}

func TestAnotherAgentCanNeitherRedeemNorBlockTheCode(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	other := w
	other.agent = w.server.CreateAgent(t)
	for range 5 {
		assert.Equal(t, "cashout_not_found", other.redeemWith(t, uuid.New(), w.getWrongCode()).ErrorCode)
	}

	assert.Equal(t, "cashout_not_found", other.redeem(t).ErrorCode)
	assert.Empty(t, w.redeem(t).ErrorCode)
}

func TestFrozenWalletCannotBeRedeemedAndCanCancel(t *testing.T) {
	w := startWithdrawal(t, apitest.NewServer(t))
	require.NoError(t, w.server.DB.Exec("UPDATE wallets SET status = 'frozen'").Error)

	assert.Equal(t, "wallet_frozen", w.redeem(t).ErrorCode)

	w.cancel(t)
	w.assertRefunded(t, httpapi.FailureReasonCashoutCancelled)
}
