package httpapi

import (
	"context"

	"agaseke/server/internal/ledger"
	"agaseke/server/internal/page"
)

const recentTransactionCount = 5

func (h *handlers) GetHome(ctx context.Context, _ GetHomeRequestObject) (GetHomeResponseObject, error) {
	caller := getPrincipal(ctx).User
	wallet, err := ledger.GetWallet(ctx, h.DB, caller.ID)
	if err != nil {
		return nil, err
	}
	recent, err := h.Payments.ListTransactions(ctx, caller.ID, page.Request{Limit: recentTransactionCount})
	if err != nil {
		return nil, err
	}
	lastPurchase, err := h.Payments.FindLastElectricityPurchase(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	activeCashOut, err := h.findActiveCashOut(ctx)
	if err != nil {
		return nil, err
	}
	dueLoan, err := h.readDueLoan(ctx)
	if err != nil {
		return nil, err
	}
	pendingRequestCount, err := h.PaymentRequests.CountPending(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	hasUnread, err := h.Notifications.HasUnread(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	return GetHome200JSONResponse{
		User:                    convertUser(caller),
		Wallet:                  h.convertWallet(wallet),
		DueLoan:                 dueLoan,
		RecentTransactions:      convertAll(recent.Items, h.convertTransaction),
		LastElectricityPurchase: h.convertOptionalTransaction(lastPurchase),
		PendingRequestCount:     pendingRequestCount,
		HasUnreadNotifications:  hasUnread,
		ActiveCashOut:           activeCashOut,
	}, nil
}

func (h *handlers) convertWallet(wallet ledger.Wallet) Wallet {
	converted := Wallet{Balance: wallet.Balance, Status: WalletStatus(wallet.Status)}
	if wallet.IsCapped(h.Clock.Now()) {
		converted.PinResetCap.LimitAmount = ledger.PINResetDailyLimit
		if !wallet.IsCappedUntilVerification {
			converted.PinResetCap.EndsAt = convertOptionalTime(wallet.CappedUntil)
		}
	}
	return converted
}
