package payment

import (
	"cmp"
	"context"
	"errors"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/catalog"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// Order is a validated and priced payment.
type Order struct {
	Definition Definition
	Recipient  Recipient
	Amount     int64
	Fee        int64
	SMSPhone   string
}

// GetTotal returns the amount plus the fee.
func (o Order) GetTotal() int64 {
	return o.Amount + o.Fee
}

// Quote is an order with its effect on the payer's wallet.
type Quote struct {
	Order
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
	order, err := s.prepareOrder(ctx, payer, details)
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
	if err := s.checkWallet(ctx, s.deps.DB, wallet, order); err != nil && !errors.As(err, &quote.Refusal) {
		return Quote{}, err
	}
	return quote, nil
}

func (s *Service) prepareOrder(ctx context.Context, payer user.User, details Details) (Order, error) {
	definition, err := s.getDefinition(details.Target.Type)
	if err != nil {
		return Order{}, err
	}
	if err := definition.checkAmount(details.Amount); err != nil {
		return Order{}, err
	}
	order := Order{Definition: definition, Amount: details.Amount}
	if definition.Type == TypeElectricity {
		if order.SMSPhone, err = phone.Parse(cmp.Or(details.SMSPhone, payer.Phone)); err != nil {
			return Order{}, err
		}
	}
	if order.Recipient, err = definition.FindRecipient(ctx, payer, details.Target); err != nil {
		return Order{}, err
	}
	if definition.Direction == DirectionOut {
		order.Fee, err = catalog.CalculateFee(ctx, s.deps.DB, string(definition.Type), order.Amount)
	}
	return order, err
}
