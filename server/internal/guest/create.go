package guest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

const maxAmount = 100_000

// ipRule has a high maximum, because carriers put many customers behind one address.
var ipRule = ratelimit.Rule{Name: "guest_prompt", MaxCount: 300, Window: 10 * time.Minute}

// OrderDetails describes a guest's purchase and the mobile money account that pays it.
type OrderDetails struct {
	Details      payment.Details `json:"details"`
	PayerPhone   string          `json:"payerPhone"`
	PayerNetwork phone.Network   `json:"payerNetwork,omitzero"`
}

// Submission is a confirmed guest purchase. Its JSON form is the request that the key is bound to.
type Submission struct {
	OrderDetails
	Key           uuid.UUID     `json:"-"`
	ClientIP      string        `json:"-"`
	Language      user.Language `json:"-"`
	ExpectedTotal int64         `json:"expectedTotal"`
}

// Order is a validated and priced guest purchase.
type Order struct {
	payment.Order
	PayerAccount provider.Account
}

// LookupRecipient validates the target and resolves its holder's name. The caller limits its rate.
func (s *Service) LookupRecipient(ctx context.Context, target payment.Target) (payment.Recipient, error) {
	definition, err := s.getDefinition(target.Type)
	if err != nil {
		return payment.Recipient{}, err
	}
	recipient, err := definition.FindRecipient(ctx, user.User{}, target)
	recipient.MinAmount, recipient.MaxAmount = definition.MinAmount, definition.MaxAmount
	return recipient, err
}

// PrepareOrder validates and prices a purchase.
func (s *Service) PrepareOrder(ctx context.Context, details OrderDetails) (Order, error) {
	definition, err := s.getDefinition(details.Details.Target.Type)
	if err != nil {
		return Order{}, err
	}
	if err := payment.CheckAmount(details.Details.Amount, definition.MinAmount, definition.MaxAmount); err != nil {
		return Order{}, err
	}
	payer, err := payment.FindSubscriber(ctx, user.User{}, payment.Target{Account: details.PayerPhone, Network: details.PayerNetwork})
	if err != nil {
		return Order{}, err
	}
	order, err := s.deps.Payments.PrepareOrder(ctx, user.User{ID: payment.GuestUserID, Phone: payer.Account}, details.Details)
	return Order{Order: order, PayerAccount: payer.ProviderAccount}, err
}

// CreatePurchase prompts the payer at most once per key. A repeated submission returns
// the original purchase. A refusal sends no prompt and leaves the key unused.
func (s *Service) CreatePurchase(ctx context.Context, submission Submission) (*Purchase, error) {
	transaction, err := s.deps.Payments.CreateWalletlessPayment(ctx, submission.Key, submission, func() (payment.Order, error) {
		return s.authorizeOrder(ctx, submission)
	})
	if err != nil {
		return nil, err
	}
	return loadPurchase(ctx, s.deps.DB, transaction.ID)
}

// authorizeOrder checks the total and the rate limits, and returns an order whose OnPost starts the collection.
func (s *Service) authorizeOrder(ctx context.Context, submission Submission) (payment.Order, error) {
	order, err := s.PrepareOrder(ctx, submission.OrderDetails)
	if err != nil {
		return payment.Order{}, err
	}
	if err := order.CheckTotal(submission.ExpectedTotal); err != nil {
		return payment.Order{}, err
	}
	if err := s.deps.Limiter.Consume(ctx, ipRule, submission.ClientIP); err != nil {
		return payment.Order{}, err
	}
	if err := s.deps.Limiter.Consume(ctx, payment.PromptRule, order.PayerAccount.Number); err != nil {
		return payment.Order{}, err
	}
	order.Definition.OnPost = func(ctx context.Context, tx *database.Tx, transaction payment.Transaction) error {
		return s.startCollection(ctx, tx, Purchase{
			TransactionID:   transaction.ID,
			Stage:           StageCollecting,
			Language:        submission.Language,
			PayerPhone:      order.PayerAccount.Number,
			PayerProvider:   order.PayerAccount.Provider,
			VendingProvider: order.Recipient.ProviderAccount.Provider,
			Transaction:     transaction,
		})
	}
	return order.Order, nil
}

func (s *Service) startCollection(ctx context.Context, tx *database.Tx, purchase Purchase) error {
	if err := gorm.G[Purchase](tx.DB).Create(ctx, &purchase); err != nil {
		return err
	}
	return s.deps.Operations.Create(ctx, tx, purchase.buildPayerRequest(operation.KindCollection))
}

// getDefinition returns a type that guests may buy, with their amount range.
func (s *Service) getDefinition(paymentType payment.Type) (payment.Definition, error) {
	if paymentType != payment.TypeAirtime && paymentType != payment.TypeElectricity {
		return payment.Definition{}, apperror.Invalid("invalid_request", "type %q requires an account", paymentType)
	}
	definition, err := s.deps.Payments.GetDefinition(paymentType)
	definition.MaxAmount = min(definition.MaxAmount, maxAmount)
	return definition, err
}

// buildPayerRequest returns the collection of the total from the payer, or its refund.
func (p Purchase) buildPayerRequest(kind operation.Kind) operation.Request {
	return operation.Request{
		TransactionID: p.TransactionID,
		Reference:     p.Transaction.Reference,
		Kind:          kind,
		Account:       provider.Account{Provider: p.PayerProvider, Number: p.PayerPhone},
		Amount:        p.Transaction.GetTotal(),
	}
}
