package paymentrequest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestApprovalPaysTheRequester(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)

	transaction := apitest.Decode[httpapi.Transaction](t, approveRequest(t, f.payer, id))

	request := getRequest(t, f.requester, id)
	assert.Equal(t, httpapi.PaymentRequestStatusApproved, request.Status)
	assert.Equal(t, transaction.Reference, request.TransactionReference)
	assert.EqualValues(t, requestedAmount, f.requester.GetBalance(t))
	assert.EqualValues(t, openingBalance-requestedAmount, f.payer.GetBalance(t))
	assert.Contains(t, f.server.ListSMS(t, f.requester.Phone)[0], "Aline Uwase paid your request for 2,000 RWF")
}

func TestApprovalOfAnotherAmountIsRefused(t *testing.T) {
	f := newFixture(t)
	details := newApproval(f.createRequest(t))
	details.Amount--

	assert.Equal(t, "amount_below_minimum", f.payer.Pay(t, details).ErrorCode)
}

func TestDeclineTellsTheRequesterWhy(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)

	declineRequest(t, f.payer, id)

	assert.Equal(t, httpapi.DeclineReasonWrongAmount, getRequest(t, f.requester, id).DeclineReason)
	assert.Equal(t, "Aline Uwase declined your request for 2,000 RWF.", listNotifications(t, f.requester)[0].Body)
	assert.Equal(t, "request_not_pending", approveRequest(t, f.payer, id).ErrorCode)
}

func TestRepeatedDeclineSucceedsAndNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)
	declineRequest(t, f.payer, id)

	assert.Empty(t, declineRequest(t, f.payer, id).ErrorCode)
	assert.Len(t, listNotifications(t, f.requester), 1)
}

func TestCancellationTellsThePayer(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)

	cancelRequest(t, f.requester, id)

	assert.Equal(t, "Request cancelled", listNotifications(t, f.payer)[0].Title)
	assert.Equal(t, "request_not_pending", approveRequest(t, f.payer, id).ErrorCode)
}

func TestRequestExpiresWithoutTheJob(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)

	f.server.Clock.Advance(defaultLifetime)

	assert.Equal(t, httpapi.PaymentRequestStatusExpired, listRequests(t, f.payer, httpapi.PaymentRequestRolePayer)[0].Status)
	assert.Zero(t, f.payer.GetHome(t).PendingRequestCount)
	assert.Equal(t, "request_expired", approveRequest(t, f.payer, id).ErrorCode)
	assert.Equal(t, "request_expired", declineRequest(t, f.payer, id).ErrorCode)
}

func TestExpiryNotifiesTheRequesterOnce(t *testing.T) {
	f := newFixture(t)
	f.createRequest(t)

	f.server.AdvanceClock(t, defaultLifetime)
	f.server.AdvanceClock(t, time.Minute)

	notifications := listNotifications(t, f.requester)
	assert.Len(t, notifications, 1)
	assert.Equal(t, "Request expired", notifications[0].Title)
}

func TestRequestThatCannotExpireDoesNotBlockLaterRequests(t *testing.T) {
	f := newFixture(t)
	f.server.RejectWrites(t, "payment_requests", "id", f.createRequest(t))
	f.createRequest(t)
	f.server.Clock.Advance(defaultLifetime)

	require.Error(t, f.server.PaymentRequests.ExpireOverdue(t.Context()))

	assert.Len(t, listNotifications(t, f.requester), 1)
}

func TestOnlyTheRightSideCanActOnARequest(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)
	otherUser := f.server.CreateUser(t, apitest.WithBalance(openingBalance))

	responses := []apitest.Response{
		otherUser.Get(t, "/v1/requests/"+id.String()),
		approveRequest(t, otherUser, id),
		declineRequest(t, otherUser, id),
		cancelRequest(t, otherUser, id),
		approveRequest(t, f.requester, id),
		declineRequest(t, f.requester, id),
		cancelRequest(t, f.payer, id),
	}

	assert.Equal(t, map[string]int{"not_found": len(responses)}, apitest.CountErrorCodes(responses))
}
