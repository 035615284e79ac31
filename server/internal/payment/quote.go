package payment

import (
	"context"
	"errors"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/user"
)

// Quote is an order with its effect on the payer's wallet.
type Quote struct {
	Order
	Warnings
	Balance      int64
	BalanceAfter int64
	// Refusal is why the wallet cannot pay now, or nil.
	Refusal *apperror.Error
}

// CreateQuote prices a payment and writes nothing.
func (s *Service) CreateQuote(ctx context.Context, payer user.User, details Details) (Quote, error) {
	if err := s.deps.Limiter.Consume(ctx, lookupRule, payer.ID.String()); err != nil {
		return Quote{}, err
	}
	order, err := s.PrepareOrder(ctx, payer, details)
	if err != nil {
		return Quote{}, err
	}
	wallet, err := ledger.GetWallet(ctx, s.deps.DB, payer.ID)
	if err != nil {
		return Quote{}, err
	}
	quote := Quote{Order: order, Balance: wallet.Balance, BalanceAfter: wallet.Balance - order.GetTotal()}
	if order.Definition.Direction == DirectionIn {
		quote.BalanceAfter = wallet.Balance + order.Amount
	}
	if err := checkWallet(ctx, s.deps.DB, wallet, order, s.deps.Clock.Now()); err != nil && !errors.As(err, &quote.Refusal) {
		return Quote{}, err
	}
	quote.Warnings, err = s.findWarnings(ctx, order)
	return quote, err
}
