//go:build faults

package faults

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const errVoided refusal = "idempotency_key_voided"

// expectedRefusals are the refusals that a valid payment can get. Any other fails the test.
var expectedRefusals = []refusal{
	errVoided, "insufficient_balance", "daily_limit_exceeded", "cashout_already_active",
	"tax_payment_pending", "rate_limited", "provider_unavailable",
}

// counter counts events by name. It is safe for concurrent use.
type counter struct {
	mutex  sync.Mutex
	counts map[string]int
}

func (c *counter) addCount(name string, count int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts[name] += count
}

// load sends planned payments and records what the server acknowledged.
type load struct {
	agent  client
	events *counter
}

// answer is the response to one submission or key resolution.
type answer struct {
	transactionID uuid.UUID
	err           error
}

// runPayment sends the payment until its outcome is certain, and checks that all answers agree.
func (l load) runPayment(ctx context.Context, payment *plannedPayment) error {
	answers := l.sendPayment(ctx, payment)
	final := answers[0]
	// A refusal is final only if no other request with the key can still be in progress.
	if final.err != nil && (len(answers) > 1 || errors.Is(final.err, errUnknownOutcome)) {
		if final = payment.resolveKey(ctx); final.err != nil {
			return final.err
		}
		if err := l.checkResolution(ctx, payment, final); err != nil {
			return err
		}
	}
	for _, earlier := range answers {
		code, isRefusal := errors.AsType[refusal](earlier.err)
		switch {
		case isRefusal && !slices.Contains(expectedRefusals, code):
			return fmt.Errorf("unexpected refusal %w", code)
		case isRefusal:
			l.events.addCount("refusal: "+string(code), 1)
		case earlier.err != nil:
			l.events.addCount("client: unknown outcome", 1)
		case earlier.transactionID != final.transactionID:
			return fmt.Errorf("one key has transactions %s and %s", earlier.transactionID, final.transactionID)
		}
	}
	payment.transactionID = final.transactionID
	if payment.transactionID != uuid.Nil && payment.details.Target.Type == httpapi.PaymentTypeCashout {
		return l.finishCashOut(ctx, payment)
	}
	return nil
}

// sendPayment applies the payment's strategy, and returns the answers, newest first.
func (l load) sendPayment(ctx context.Context, payment *plannedPayment) []answer {
	if payment.strategy == strategyDuplicate || payment.strategy == strategyRaceVoid {
		return apitest.RunConcurrently(2, func(index int) answer {
			if index == 1 && payment.strategy == strategyRaceVoid {
				// The delay puts the void before, during or after the payment's database transaction.
				time.Sleep(time.Duration(payment.details.Amount%50) * time.Millisecond)
				return payment.resolveKey(ctx)
			}
			return payment.submit(ctx)
		})
	}
	answers := []answer{payment.submit(ctx)}
	for payment.strategy == strategyRetry && errors.Is(answers[0].err, errUnknownOutcome) && len(answers) < maxRequestAttempts {
		time.Sleep(requestRetryDelay)
		answers = slices.Insert(answers, 0, payment.submit(ctx))
		l.events.addCount("client: retry", 1)
	}
	return answers
}

// checkResolution sends the request of a voided key again, as a delayed original would arrive.
func (l load) checkResolution(ctx context.Context, payment *plannedPayment, resolution answer) error {
	if resolution.transactionID != uuid.Nil {
		l.events.addCount("client: key resolved to a payment", 1)
		return nil
	}
	l.events.addCount("client: key voided", 1)
	if delayed := payment.submit(ctx); !errors.Is(delayed.err, errVoided) && !errors.Is(delayed.err, errUnknownOutcome) {
		return fmt.Errorf("voided key got %+v", delayed)
	}
	return nil
}

func (l load) finishCashOut(ctx context.Context, payment *plannedPayment) error {
	if !payment.isRedeemed {
		path := "/v1/cash-outs/" + payment.transactionID.String() + "/cancellation"
		return payment.payer.sendUntilAnswered(ctx, http.MethodPost, path, nil, new(httpapi.Transaction))
	}
	var status httpapi.CashOutStatus
	if err := payment.payer.sendUntilAnswered(ctx, http.MethodGet, "/v1/cash-out", nil, &status); err != nil {
		return err
	}
	redemption := httpapi.RedemptionRequest{Phone: payment.payer.phone, Code: status.ActiveCashOut.Code}
	return l.agent.withKey(payment.key).sendUntilAnswered(ctx, http.MethodPost, "/v1/agent/redemptions", redemption, new(httpapi.ReceivedPayment))
}

func (p *plannedPayment) submit(ctx context.Context) answer {
	caller := p.payer.withKey(p.key)
	if p.guestPhone != "" {
		submission := apitest.NewGuestSubmission(p.details)
		submission.Order.PayerPhone = p.guestPhone
		var purchase httpapi.GuestPurchase
		err := caller.send(ctx, http.MethodPost, "/v1/guest/purchase", submission, &purchase)
		return answer{purchase.Transaction.ID, err}
	}
	submission := newSubmission(p.details)
	submission.ExpectedTotal += p.fee
	if !p.usesPIN {
		submission.Credential = httpapi.Credential{BiometricKey: p.payer.biometricKey}
	}
	var transaction httpapi.Transaction
	err := caller.send(ctx, http.MethodPost, "/v1/payments", submission, &transaction)
	return answer{transaction.ID, err}
}

// resolveKey answers uuid.Nil for a key that is now void.
func (p *plannedPayment) resolveKey(ctx context.Context) answer {
	caller := p.payer.withKey(p.key)
	if p.guestPhone != "" {
		var resolution struct{ Purchase httpapi.GuestPurchase }
		err := caller.sendUntilAnswered(ctx, http.MethodPost, "/v1/guest/key-resolutions", nil, &resolution)
		return answer{resolution.Purchase.Transaction.ID, err}
	}
	var resolution struct{ Transaction httpapi.Transaction }
	err := caller.sendUntilAnswered(ctx, http.MethodPost, "/v1/payment-key-resolutions", nil, &resolution)
	return answer{resolution.Transaction.ID, err}
}
