package paymentrequest_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestRequestShowsInBothListsAndOnHome(t *testing.T) {
	f := newFixture(t)

	f.createRequest(t)

	received := listRequests(t, f.payer, httpapi.PaymentRequestRolePayer)
	require.Len(t, received, 1)
	assert.Equal(t, "Eric Mugisha", received[0].CounterpartyName)
	assert.Equal(t, "Lunch", received[0].Reason)
	assert.Equal(t, defaultLifetime, received[0].ExpiresAt.Sub(received[0].CreatedAt))
	assert.Equal(t, "Aline Uwase", listRequests(t, f.requester, httpapi.PaymentRequestRoleRequester)[0].CounterpartyName)
	assert.Empty(t, listRequests(t, f.requester, httpapi.PaymentRequestRolePayer))
	assert.EqualValues(t, 1, f.payer.GetHome(t).PendingRequestCount)
	assert.Zero(t, f.requester.GetHome(t).PendingRequestCount)
}

func TestRequestNotifiesThePayer(t *testing.T) {
	f := newFixture(t)

	id := f.createRequest(t)

	notification := listNotifications(t, f.payer)[0]
	assert.Equal(t, httpapi.NotificationCategoryRequests, notification.Category)
	assert.Equal(t, "Eric Mugisha asks you for 2,000 RWF: Lunch", notification.Body)
	assert.Equal(t, httpapi.NotificationSubject{Type: "request", ID: id}, notification.Subject)
}

func TestInvalidDraftCreatesNothing(t *testing.T) {
	f := newFixture(t)
	for expected, change := range map[string]func(*httpapi.PaymentRequestDraft){
		"recipient_is_self":       func(draft *httpapi.PaymentRequestDraft) { draft.PayerPhone = f.requester.Phone },
		"recipient_has_no_wallet": func(draft *httpapi.PaymentRequestDraft) { draft.PayerPhone = "0720000142" },
		"amount_below_minimum":    func(draft *httpapi.PaymentRequestDraft) { draft.Amount = 99 },
		"amount_above_maximum":    func(draft *httpapi.PaymentRequestDraft) { draft.Amount = 10_000_001 },
		"request_reason_required": func(draft *httpapi.PaymentRequestDraft) { draft.Reason = "  " },
		"note_too_long":           func(draft *httpapi.PaymentRequestDraft) { draft.Reason = strings.Repeat("a", 141) },
		"invalid_request":         func(draft *httpapi.PaymentRequestDraft) { draft.LifetimeSeconds = 59 },
	} {
		draft := f.newDraft()
		change(&draft)

		assert.Equal(t, expected, f.submitDraft(t, uuid.New(), draft).ErrorCode)
	}
	assert.Empty(t, listRequests(t, f.requester, httpapi.PaymentRequestRoleRequester))
}

func TestConcurrentRequestsStopAtThreePerPair(t *testing.T) {
	f := newFixture(t)

	responses := apitest.RunConcurrently(10, func(int) apitest.Response { return f.submitDraft(t, uuid.New(), f.newDraft()) })

	assert.Equal(t, map[string]int{"": 3, "request_limit_reached": 7}, apitest.CountErrorCodes(responses))
}

func TestExpiredRequestsDoNotCountTowardTheLimit(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.createRequest(t)
	}
	f.server.Clock.Advance(defaultLifetime)

	f.createRequest(t)

	assert.EqualValues(t, 1, f.payer.GetHome(t).PendingRequestCount)
}

func TestCancellingAndAskingAgainIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 20 {
		cancelRequest(t, f.requester, f.createRequest(t))
	}

	assert.Equal(t, "rate_limited", f.submitDraft(t, uuid.New(), f.newDraft()).ErrorCode)
}

func TestConcurrentRetriesCreateOneRequest(t *testing.T) {
	f := newFixture(t)
	key := uuid.New()

	responses := apitest.RunConcurrently(6, func(int) apitest.Response { return f.submitDraft(t, key, f.newDraft()) })

	assert.Equal(t, map[string]int{"": 6}, apitest.CountErrorCodes(responses))
	assert.EqualValues(t, 1, f.payer.GetHome(t).PendingRequestCount)
}

func TestKeyOfAnotherRequestIsRefused(t *testing.T) {
	f := newFixture(t)
	key, draft := uuid.New(), f.newDraft()
	f.submitDraft(t, key, draft)
	draft.Amount++

	assert.Equal(t, "idempotency_key_reused", f.submitDraft(t, key, draft).ErrorCode)
}

func TestRequestToAWalletThatClosedAfterTheLookupIsRefused(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec("UPDATE wallets SET status = 'closed' WHERE user_id = ?", f.payer.ID).Error)

	assert.Equal(t, "recipient_has_no_wallet", f.submitDraft(t, uuid.New(), f.newDraft()).ErrorCode)
}
