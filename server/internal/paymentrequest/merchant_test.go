package paymentrequest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/merchant"
)

const merchantRequestsPath = "/v1/merchant/requests"

func createMerchantRequest(t *testing.T, shop *apitest.Business, key uuid.UUID, draft httpapi.PaymentRequestDraft) httpapi.MerchantRequest {
	t.Helper()
	return apitest.Decode[httpapi.MerchantRequest](t, shop.WithHeader("Idempotency-Key", key.String()).Post(t, merchantRequestsPath, draft))
}

func getMerchantRequest(t *testing.T, shop *apitest.Business, id uuid.UUID) httpapi.MerchantRequest {
	t.Helper()
	return apitest.Decode[httpapi.MerchantRequest](t, shop.Get(t, merchantRequestsPath+"/"+id.String()))
}

func TestApprovalPaysTheMerchant(t *testing.T) {
	f := newFixture(t)
	shop := f.server.CreateMerchant(t)
	id := createMerchantRequest(t, shop, uuid.New(), f.newDraft()).ID

	transaction := apitest.Decode[httpapi.Transaction](t, approveRequest(t, f.payer, id))

	assert.Equal(t, shop.Name, transaction.CounterpartyName)
	assert.Equal(t, transaction.Reference, getMerchantRequest(t, shop, id).TransactionReference)
	assert.EqualValues(t, requestedAmount, shop.GetBalance(t))
	assert.Contains(t, string(shop.Get(t, "/v1/merchant/payments").Body), transaction.Reference)
}

func TestMerchantRetryReturnsTheOriginalRequest(t *testing.T) {
	f := newFixture(t)
	shop, key := f.server.CreateMerchant(t), uuid.New()
	original := createMerchantRequest(t, shop, key, f.newDraft())
	declineRequest(t, f.payer, original.ID)

	replay := createMerchantRequest(t, shop, key, f.newDraft())

	assert.Equal(t, original.ID, replay.ID)
	assert.Equal(t, httpapi.PaymentRequestStatusDeclined, replay.Status)
	assert.Len(t, apitest.Decode[httpapi.MerchantRequestPage](t, shop.Get(t, merchantRequestsPath)).Items, 1)
}

func TestMerchantSetsTheLifetime(t *testing.T) {
	f := newFixture(t)
	shop, draft := f.server.CreateMerchant(t), f.newDraft()
	draft.LifetimeSeconds = 300
	id := createMerchantRequest(t, shop, uuid.New(), draft).ID

	f.server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, httpapi.PaymentRequestStatusExpired, getMerchantRequest(t, shop, id).Status)
}

func TestMerchantCancelsOnlyItsOwnRequest(t *testing.T) {
	f := newFixture(t)
	shop, otherShop := f.server.CreateMerchant(t), f.server.CreateMerchant(t)
	path := merchantRequestsPath + "/" + createMerchantRequest(t, shop, uuid.New(), f.newDraft()).ID.String()

	assert.Equal(t, "not_found", otherShop.Get(t, path).ErrorCode)
	assert.Equal(t, "not_found", otherShop.Post(t, path+"/cancellation", nil).ErrorCode)
	cancelled := apitest.Decode[httpapi.MerchantRequest](t, shop.Post(t, path+"/cancellation", nil))
	assert.Equal(t, httpapi.PaymentRequestStatusCancelled, cancelled.Status)
}

func TestInactiveMerchantCannotBePaid(t *testing.T) {
	f := newFixture(t)
	shop := f.server.CreateMerchant(t)
	id := createMerchantRequest(t, shop, uuid.New(), f.newDraft()).ID
	require.NoError(t, merchant.SetActive(t.Context(), f.server.DB, shop.ID, false))

	assert.Equal(t, "requester_unavailable", approveRequest(t, f.payer, id).ErrorCode)
}
