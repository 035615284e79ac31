package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/merchant"
	"agaseke/server/internal/page"
)

type businessKey struct{}

func (h *handlers) createBusinessAuthenticator(kind merchant.Kind) fiber.Handler {
	return func(c fiber.Ctx) error {
		business, err := h.Merchants.Authenticate(c.Context(), kind, getBearerToken(c))
		if err != nil {
			return err
		}
		c.SetContext(context.WithValue(c.Context(), businessKey{}, business))
		return c.Next()
	}
}

// getBusiness returns the caller of an operation that requires a merchant's or an agent's key.
func getBusiness(ctx context.Context) merchant.Business {
	return ctx.Value(businessKey{}).(merchant.Business)
}

func (h *handlers) ListMerchantPayments(ctx context.Context, request ListMerchantPaymentsRequestObject) (ListMerchantPaymentsResponseObject, error) {
	result, err := h.listReceivedPayments(ctx, page.Request(request.Params))
	return ListMerchantPayments200JSONResponse(result), err
}

func (h *handlers) ListRedemptions(ctx context.Context, request ListRedemptionsRequestObject) (ListRedemptionsResponseObject, error) {
	result, err := h.listReceivedPayments(ctx, page.Request(request.Params))
	return ListRedemptions200JSONResponse(result), err
}

func (h *handlers) listReceivedPayments(ctx context.Context, request page.Request) (ReceivedPaymentPage, error) {
	result, err := merchant.ListReceivedPayments(ctx, h.DB, getBusiness(ctx), request)
	return ReceivedPaymentPage{Items: convertAll(result.Items, convertReceivedPayment), NextCursor: result.NextCursor}, err
}

func convertReceivedPayment(received merchant.ReceivedPayment) ReceivedPayment {
	return ReceivedPayment{
		ID:         received.ID,
		Reference:  received.Reference,
		Status:     TransactionStatus(received.Status),
		Amount:     received.Amount,
		PayerName:  received.PayerName,
		Note:       received.Note,
		ReceivedAt: received.CreatedAt.UTC(),
	}
}
