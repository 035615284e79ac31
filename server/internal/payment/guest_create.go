package payment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

const maxGuestAmount = 100_000

// guestIPRule is generous, because carriers put many customers behind one address.
var guestIPRule = ratelimit.Rule{Name: "guest_prompt", MaxCount: 300, Window: 10 * time.Minute}

// GuestDetails describes a guest's purchase and the mobile money account that pays it.
type GuestDetails struct {
	Details      Details       `json:"details"`
	PayerPhone   string        `json:"payerPhone"`
	PayerNetwork phone.Network `json:"payerNetwork,omitzero"`
}

// GuestSubmission is a confirmed guest purchase. Its JSON form is the request that the key is bound to.
type GuestSubmission struct {
	GuestDetails
	Key           uuid.UUID     `json:"-"`
	ClientIP      string        `json:"-"`
	Language      user.Language `json:"-"`
	ExpectedTotal int64         `json:"expectedTotal"`
}

// GuestOrder is a validated and priced guest purchase.
type GuestOrder struct {
	Order
	PayerAccount provider.Account
}

// LookupGuestRecipient is LookupRecipient for a guest. The caller limits its rate.
func (s *Service) LookupGuestRecipient(ctx context.Context, target Target) (Recipient, error) {
	definition, err := s.getGuestDefinition(target.Type)
	if err != nil {
		return Recipient{}, err
	}
	recipient, err := definition.FindRecipient(ctx, user.User{}, target)
	recipient.MinAmount, recipient.MaxAmount = definition.MinAmount, definition.MaxAmount
	return recipient, err
}

// PrepareGuestOrder is PrepareOrder for a guest.
func (s *Service) PrepareGuestOrder(ctx context.Context, details GuestDetails) (GuestOrder, error) {
	definition, err := s.getGuestDefinition(details.Details.Target.Type)
	if err != nil {
		return GuestOrder{}, err
	}
	if err := CheckAmount(details.Details.Amount, definition.MinAmount, definition.MaxAmount); err != nil {
		return GuestOrder{}, err
	}
	payer, err := FindSubscriber(ctx, user.User{}, Target{Account: details.PayerPhone, Network: details.PayerNetwork})
	if err != nil {
		return GuestOrder{}, err
	}
	order, err := s.PrepareOrder(ctx, user.User{ID: guestUserID, Phone: payer.Account}, details.Details)
	return GuestOrder{Order: order, PayerAccount: payer.ProviderAccount}, err
}

// CreateGuestPurchase prompts the payer at most once per key. A repeated submission returns
// the original purchase. A refusal sends no prompt and leaves the key unused.
func (s *Service) CreateGuestPurchase(ctx context.Context, submission GuestSubmission) (*GuestPurchase, error) {
	transaction, err := s.postOnce(ctx, guestUserID, submission.Key, submission, func(key paymentKey) (*Transaction, error) {
		return s.startCollection(ctx, submission, key)
	})
	if err != nil {
		return nil, err
	}
	return loadGuestPurchase(ctx, s.deps.DB, transaction.ID)
}

func (s *Service) startCollection(ctx context.Context, submission GuestSubmission, key paymentKey) (*Transaction, error) {
	order, err := s.PrepareGuestOrder(ctx, submission.GuestDetails)
	if err != nil {
		return nil, err
	}
	if err := order.checkTotal(submission.ExpectedTotal); err != nil {
		return nil, err
	}
	if err := s.deps.Limiter.Consume(ctx, guestIPRule, submission.ClientIP); err != nil {
		return nil, err
	}
	if err := s.deps.Limiter.Consume(ctx, promptRule, order.PayerAccount.Number); err != nil {
		return nil, err
	}

	transaction := s.buildTransaction(order.Order)
	transaction.Channel = ChannelMobileMoney
	purchase := GuestPurchase{
		TransactionID:   transaction.ID,
		Stage:           GuestCollecting,
		Language:        submission.Language,
		PayerPhone:      order.PayerAccount.Number,
		PayerProvider:   order.PayerAccount.Provider,
		VendingProvider: order.Recipient.ProviderAccount.Provider,
		Transaction:     *transaction,
	}
	return transaction, database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		if err := insertKey(ctx, tx.DB, key.bind(*transaction)); err != nil {
			return err
		}
		if err := gorm.G[Transaction](tx.DB).Create(ctx, transaction); err != nil {
			return err
		}
		if err := gorm.G[GuestPurchase](tx.DB).Create(ctx, &purchase); err != nil {
			return err
		}
		return s.deps.Operations.Create(ctx, tx, purchase.buildPayerRequest(operation.KindCollection))
	})
}

// getGuestDefinition returns a type that guests may buy, with their amount range.
func (s *Service) getGuestDefinition(paymentType Type) (Definition, error) {
	if paymentType != TypeAirtime && paymentType != TypeElectricity {
		return Definition{}, apperror.Invalid("invalid_request", "type %q requires an account", paymentType)
	}
	definition, err := s.GetDefinition(paymentType)
	definition.MaxAmount = min(definition.MaxAmount, maxGuestAmount)
	return definition, err
}

// buildPayerRequest returns the collection of the total from the payer, or its refund.
func (p GuestPurchase) buildPayerRequest(kind operation.Kind) operation.Request {
	return operation.Request{
		TransactionID: p.TransactionID,
		Reference:     p.Transaction.Reference,
		Kind:          kind,
		Account:       provider.Account{Provider: p.PayerProvider, Number: p.PayerPhone},
		Amount:        p.Transaction.GetTotal(),
	}
}
