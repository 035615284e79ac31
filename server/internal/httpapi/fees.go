package httpapi

import (
	"context"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/ledger"
)

func (h *handlers) GetFeesAndLimits(ctx context.Context, _ GetFeesAndLimitsRequestObject) (GetFeesAndLimitsResponseObject, error) {
	wallet, err := ledger.GetWallet(ctx, h.DB, getPrincipal(ctx).User.ID)
	if err != nil {
		return nil, err
	}
	allowance, err := h.Payments.GetAllowance(ctx, wallet)
	if err != nil {
		return nil, err
	}
	tiers, err := catalog.ListFeeTiers(ctx, h.DB)
	if err != nil {
		return nil, err
	}
	return GetFeesAndLimits200JSONResponse{
		FeeTiers: convertAll(tiers, func(tier catalog.FeeTier) FeeTableTier {
			return FeeTableTier{FeeType: tier.PaymentType, MinAmount: tier.MinAmount, Fee: tier.Fee}
		}),
		DailyLimit:  DailyLimit{LimitAmount: allowance.LimitAmount, SpentAmount: allowance.SpentAmount, RemainingAmount: allowance.GetRemainingAmount()},
		PinResetCap: h.convertWallet(wallet).PinResetCap,
	}, nil
}
