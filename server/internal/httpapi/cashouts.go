package httpapi

import (
	"context"

	"agaseke/server/internal/cashout"
	"agaseke/server/internal/merchant"
)

func (h *handlers) GetCashOutStatus(ctx context.Context, _ GetCashOutStatusRequestObject) (GetCashOutStatusResponseObject, error) {
	isAvailable, err := merchant.HasActive(ctx, h.DB, merchant.KindAgent)
	if err != nil {
		return nil, err
	}
	active, err := h.findActiveCashOut(ctx)
	return GetCashOutStatus200JSONResponse{IsAvailable: isAvailable, ActiveCashOut: active}, err
}

func (h *handlers) CancelCashOut(ctx context.Context, request CancelCashOutRequestObject) (CancelCashOutResponseObject, error) {
	transaction, err := h.CashOuts.Cancel(ctx, getPrincipal(ctx).User.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return CancelCashOut200JSONResponse(h.convertTransaction(transaction)), nil
}

func (h *handlers) RedeemCashOut(ctx context.Context, request RedeemCashOutRequestObject) (RedeemCashOutResponseObject, error) {
	received, err := h.CashOuts.Redeem(ctx, cashout.Redemption{
		Agent: getBusiness(ctx),
		Key:   request.Params.IdempotencyKey,
		Phone: request.Body.Phone,
		Code:  request.Body.Code,
	})
	if err != nil {
		return nil, err
	}
	return RedeemCashOut201JSONResponse(convertReceivedPayment(received)), nil
}

// findActiveCashOut returns the zero value, which responses omit, if the caller has none.
func (h *handlers) findActiveCashOut(ctx context.Context) (CashOut, error) {
	active, err := h.CashOuts.FindActive(ctx, getPrincipal(ctx).User.ID)
	if active == nil || err != nil {
		return CashOut{}, err
	}
	return CashOut{
		TransactionID:    active.Transaction.ID,
		Code:             active.Code,
		AgentName:        active.Transaction.CounterpartyName,
		Amount:           active.Transaction.Amount,
		ExpiresInSeconds: int(active.RemainingTime.Seconds()),
	}, nil
}
