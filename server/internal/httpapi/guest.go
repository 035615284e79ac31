package httpapi

import (
	"context"

	"agaseke/server/internal/guest"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

func (h *handlers) LookupGuestRecipient(ctx context.Context, request LookupGuestRecipientRequestObject) (LookupGuestRecipientResponseObject, error) {
	recipient, err := h.Guests.LookupRecipient(ctx, parseTarget(*request.Body))
	if err != nil {
		return nil, err
	}
	return LookupGuestRecipient200JSONResponse(convertGuestRecipient(recipient)), nil
}

func (h *handlers) CreateGuestQuote(ctx context.Context, request CreateGuestQuoteRequestObject) (CreateGuestQuoteResponseObject, error) {
	order, err := h.Guests.PrepareOrder(ctx, parseGuestOrder(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateGuestQuote200JSONResponse{Recipient: convertGuestRecipient(order.Recipient), Amount: order.Amount, Fee: order.Fee, Total: order.GetTotal()}, nil
}

func (h *handlers) CreateGuestPurchase(ctx context.Context, request CreateGuestPurchaseRequestObject) (CreateGuestPurchaseResponseObject, error) {
	purchase, err := h.Guests.CreatePurchase(ctx, guest.Submission{
		OrderDetails:  parseGuestOrder(request.Body.Order),
		Key:           request.Params.IdempotencyKey,
		ClientIP:      getClientIP(ctx),
		Language:      user.Language(request.Body.Language),
		ExpectedTotal: request.Body.ExpectedTotal,
	})
	if err != nil {
		return nil, err
	}
	return CreateGuestPurchase201JSONResponse(h.convertGuestPurchase(*purchase)), nil
}

func (h *handlers) GetGuestPurchase(ctx context.Context, request GetGuestPurchaseRequestObject) (GetGuestPurchaseResponseObject, error) {
	purchase, err := h.Guests.GetPurchase(ctx, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return GetGuestPurchase200JSONResponse(h.convertGuestPurchase(*purchase)), nil
}

func (h *handlers) GetGuestPurchaseOrVoidKey(ctx context.Context, request GetGuestPurchaseOrVoidKeyRequestObject) (GetGuestPurchaseOrVoidKeyResponseObject, error) {
	purchase, err := h.Guests.GetPurchaseOrVoidKey(ctx, request.Params.IdempotencyKey)
	if purchase == nil || err != nil {
		return GetGuestPurchaseOrVoidKey200JSONResponse{}, err
	}
	return GetGuestPurchaseOrVoidKey200JSONResponse{Purchase: h.convertGuestPurchase(*purchase)}, nil
}

func (h *handlers) ResendGuestToken(ctx context.Context, request ResendGuestTokenRequestObject) (ResendGuestTokenResponseObject, error) {
	purchase, err := h.Guests.ResendToken(ctx, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return ResendGuestToken200JSONResponse(h.convertGuestPurchase(*purchase)), nil
}

func parseGuestOrder(order GuestOrder) guest.OrderDetails {
	return guest.OrderDetails{Details: parseDetails(order.Details), PayerPhone: order.PayerPhone, PayerNetwork: phone.Network(order.PayerNetwork)}
}

func convertGuestRecipient(recipient payment.Recipient) Recipient {
	recipient.Name = guest.MaskName(recipient.Name)
	return convertRecipient(recipient)
}

func (h *handlers) convertGuestPurchase(purchase guest.Purchase) GuestPurchase {
	// To the guest, a failed refund is one that has not arrived yet.
	if purchase.Stage == guest.StageRefundFailed {
		purchase.Stage = guest.StageRefunding
	}
	purchase.Transaction.CounterpartyName = guest.MaskName(purchase.Transaction.CounterpartyName)
	return GuestPurchase{Stage: GuestStage(purchase.Stage), PayerPhone: purchase.PayerPhone, Transaction: h.convertTransaction(purchase.Transaction)}
}
