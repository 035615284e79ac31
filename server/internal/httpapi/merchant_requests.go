package httpapi

import (
	"context"

	"agaseke/server/internal/page"
	"agaseke/server/internal/paymentrequest"
)

func (h *handlers) ListMerchantRequests(ctx context.Context, request ListMerchantRequestsRequestObject) (ListMerchantRequestsResponseObject, error) {
	result, err := h.PaymentRequests.ListSent(ctx, getBusiness(ctx).ID, page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return ListMerchantRequests200JSONResponse{Items: convertAll(result.Items, convertMerchantRequest), NextCursor: result.NextCursor}, err
}

func (h *handlers) CreateMerchantRequest(ctx context.Context, request CreateMerchantRequestRequestObject) (CreateMerchantRequestResponseObject, error) {
	requester := paymentrequest.NewMerchantRequester(getBusiness(ctx))
	created, err := h.PaymentRequests.Create(ctx, requester, parseRequestDraft(request.Params.IdempotencyKey, *request.Body))
	return CreateMerchantRequest201JSONResponse(convertMerchantRequest(created)), err
}

func (h *handlers) GetMerchantRequest(ctx context.Context, request GetMerchantRequestRequestObject) (GetMerchantRequestResponseObject, error) {
	found, err := h.PaymentRequests.Get(ctx, getBusiness(ctx).ID, request.ID)
	return GetMerchantRequest200JSONResponse(convertMerchantRequest(found)), err
}

func (h *handlers) CancelMerchantRequest(ctx context.Context, request CancelMerchantRequestRequestObject) (CancelMerchantRequestResponseObject, error) {
	cancelled, err := h.PaymentRequests.Cancel(ctx, getBusiness(ctx).ID, request.ID)
	return CancelMerchantRequest200JSONResponse(convertMerchantRequest(cancelled)), err
}

// convertMerchantRequest omits the payer's name. It gives the stored status, so that a merchant
// never reads "expired" while an approval that started in time is committing.
func convertMerchantRequest(request paymentrequest.Request) MerchantRequest {
	return MerchantRequest{
		ID:                   request.ID,
		Status:               PaymentRequestStatus(request.Status),
		PayerPhone:           request.PayerPhone,
		Amount:               request.Amount,
		Reason:               request.Reason,
		DeclineReason:        DeclineReason(request.DeclineReason),
		TransactionReference: request.TransactionReference,
		ExpiresAt:            request.ExpiresAt.UTC(),
		CreatedAt:            request.CreatedAt.UTC(),
	}
}
