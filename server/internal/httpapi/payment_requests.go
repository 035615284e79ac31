package httpapi

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/page"
	"agaseke/server/internal/paymentrequest"
)

func (h *handlers) ListPaymentRequests(ctx context.Context, request ListPaymentRequestsRequestObject) (ListPaymentRequestsResponseObject, error) {
	listRequests := h.PaymentRequests.ListReceived
	if request.Params.Role == PaymentRequestRoleRequester {
		listRequests = h.PaymentRequests.ListSent
	}
	result, err := listRequests(ctx, getPrincipal(ctx).User.ID, page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	items := convertAll(result.Items, func(item paymentrequest.Request) PaymentRequest { return h.convertPaymentRequest(ctx, item) })
	return ListPaymentRequests200JSONResponse{Items: items, NextCursor: result.NextCursor}, err
}

func (h *handlers) CreatePaymentRequest(ctx context.Context, request CreatePaymentRequestRequestObject) (CreatePaymentRequestResponseObject, error) {
	requester := paymentrequest.NewUserRequester(getPrincipal(ctx).User)
	created, err := h.PaymentRequests.Create(ctx, requester, parseRequestDraft(request.Params.IdempotencyKey, *request.Body))
	return CreatePaymentRequest201JSONResponse(h.convertPaymentRequest(ctx, created)), err
}

func (h *handlers) GetPaymentRequest(ctx context.Context, request GetPaymentRequestRequestObject) (GetPaymentRequestResponseObject, error) {
	found, err := h.PaymentRequests.Get(ctx, getPrincipal(ctx).User.ID, request.ID)
	return GetPaymentRequest200JSONResponse(h.convertPaymentRequest(ctx, found)), err
}

func (h *handlers) DeclinePaymentRequest(ctx context.Context, request DeclinePaymentRequestRequestObject) (DeclinePaymentRequestResponseObject, error) {
	declined, err := h.PaymentRequests.Decline(ctx, getPrincipal(ctx).User.ID, request.ID, string(request.Body.Reason))
	return DeclinePaymentRequest200JSONResponse(h.convertPaymentRequest(ctx, declined)), err
}

func (h *handlers) CancelPaymentRequest(ctx context.Context, request CancelPaymentRequestRequestObject) (CancelPaymentRequestResponseObject, error) {
	cancelled, err := h.PaymentRequests.Cancel(ctx, getPrincipal(ctx).User.ID, request.ID)
	return CancelPaymentRequest200JSONResponse(h.convertPaymentRequest(ctx, cancelled)), err
}

func parseRequestDraft(key uuid.UUID, draft PaymentRequestDraft) paymentrequest.Draft {
	return paymentrequest.Draft{
		Key:        key,
		PayerPhone: draft.PayerPhone,
		Amount:     draft.Amount,
		Reason:     draft.Reason,
		Lifetime:   time.Duration(draft.LifetimeSeconds) * time.Second,
	}
}

// convertPaymentRequest returns the request as the calling user sees it.
func (h *handlers) convertPaymentRequest(ctx context.Context, request paymentrequest.Request) PaymentRequest {
	now := h.Clock.Now()
	converted := PaymentRequest{
		ID:                   request.ID,
		Role:                 PaymentRequestRolePayer,
		Status:               PaymentRequestStatus(request.GetStatus(now)),
		Counterparty:         request.Requester.Account,
		CounterpartyName:     request.Requester.Name,
		IsFromMerchant:       request.Requester.IsMerchant,
		Amount:               request.Amount,
		Reason:               request.Reason,
		DeclineReason:        DeclineReason(request.DeclineReason),
		TransactionReference: request.TransactionReference,
		ExpiresAt:            request.ExpiresAt.UTC(),
		CreatedAt:            request.CreatedAt.UTC(),
	}
	if request.Requester.ID == getPrincipal(ctx).User.ID {
		converted.Role, converted.Counterparty, converted.CounterpartyName = PaymentRequestRoleRequester, request.PayerPhone, request.PayerName
	}
	if converted.Status == PaymentRequestStatusPending {
		converted.ExpiresInSeconds = int(math.Ceil(request.ExpiresAt.Sub(now).Seconds()))
	}
	return converted
}
