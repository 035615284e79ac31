package guest

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/message"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
)

// SettleOperation applies the result of a guest's collection, vending or refund.
func (s *Service) SettleOperation(ctx context.Context, tx *database.Tx, settled operation.Operation, result operation.Result) error {
	purchase, err := loadPurchase(ctx, tx.DB, settled.TransactionID)
	if err != nil {
		return err
	}
	switch {
	case settled.Kind == operation.KindCollection && result.IsSuccess:
		return s.startVending(ctx, tx, purchase)
	case settled.Kind == operation.KindCollection:
		return s.failCollection(ctx, tx, purchase, result)
	case settled.Kind == operation.KindVending && result.IsSuccess:
		return s.completeVending(ctx, tx, purchase, result)
	case settled.Kind == operation.KindVending:
		return s.failVending(ctx, tx, purchase, result)
	case result.IsSuccess:
		return s.completeRefund(ctx, tx, purchase)
	default:
		return s.failRefund(ctx, tx, purchase)
	}
}

func (s *Service) startVending(ctx context.Context, tx *database.Tx, purchase *Purchase) error {
	transaction := purchase.Transaction
	definition, err := s.deps.Payments.GetDefinition(transaction.Type)
	if err != nil {
		return err
	}
	if err := purchase.changeStage(ctx, tx, StageCollecting, StageVending); err != nil {
		return err
	}
	entries := ledger.ListTransferEntries(ledger.ProviderAccount, ledger.ClearingAccount, transaction.GetTotal())
	if err := s.postEntries(ctx, tx, purchase, entries); err != nil {
		return err
	}
	return s.deps.Operations.Create(ctx, tx, operation.Request{
		TransactionID: transaction.ID,
		Reference:     transaction.Reference,
		Kind:          definition.OperationKind,
		Account:       provider.Account{Provider: purchase.VendingProvider, Number: transaction.Counterparty},
		Amount:        transaction.Amount,
		Product:       definition.Product,
	})
}

// failCollection sends an SMS only for a delayed result: an earlier one is on the guest's screen.
func (s *Service) failCollection(ctx context.Context, tx *database.Tx, purchase *Purchase, result operation.Result) error {
	isDelayed := purchase.Transaction.IsDelayed(s.deps.Clock.Now())
	if err := purchase.changeStage(ctx, tx, StageCollecting, StageNotCollected); err != nil {
		return err
	}
	if err := s.deps.Payments.StoreResult(ctx, tx, &purchase.Transaction, result); err != nil || !isDelayed {
		return err
	}
	return s.sendSMS(ctx, tx, purchase, "guest.not_collected")
}

func (s *Service) completeVending(ctx context.Context, tx *database.Tx, purchase *Purchase, result operation.Result) error {
	transaction := &purchase.Transaction
	if err := purchase.changeStage(ctx, tx, StageVending, StageDelivered); err != nil {
		return err
	}
	if err := s.deps.Payments.StoreResult(ctx, tx, transaction, result); err != nil {
		return err
	}
	if err := s.postEntries(ctx, tx, purchase, payment.ListSettlementEntries(*transaction, ledger.ProviderAccount)); err != nil {
		return err
	}
	if len(transaction.Tokens) > 0 {
		if err := s.deps.Payments.SendTokenSMS(ctx, tx, purchase.Language, *transaction); err != nil || transaction.SMSPhone == purchase.PayerPhone {
			return err
		}
	}
	return s.sendSMS(ctx, tx, purchase, "guest.delivered."+string(transaction.Type))
}

func (s *Service) failVending(ctx context.Context, tx *database.Tx, purchase *Purchase, result operation.Result) error {
	if err := s.deps.Payments.StoreResult(ctx, tx, &purchase.Transaction, result); err != nil {
		return err
	}
	return s.startRefund(ctx, tx, purchase, StageVending)
}

// changeStage stores the purchase at the next stage, and fails unless it was at the expected one.
func (p *Purchase) changeStage(ctx context.Context, tx *database.Tx, expected, next Stage) error {
	p.Stage = next
	rowCount, err := gorm.G[Purchase](tx.DB).
		Where("transaction_id = ? AND stage = ?", p.TransactionID, expected).
		Select("stage", "refund_attempt_count", "next_refund_at").
		Updates(ctx, *p)
	if err == nil && rowCount != 1 {
		return fmt.Errorf("guest purchase %s is not at stage %s", p.TransactionID, expected)
	}
	return err
}

func (s *Service) postEntries(ctx context.Context, tx *database.Tx, purchase *Purchase, entries []ledger.Entry) error {
	return ledger.Post(ctx, tx, ledger.Posting{TransactionID: purchase.TransactionID, PostedAt: s.deps.Clock.Now(), Entries: entries})
}

// sendSMS names the recipient's account and never its owner.
func (s *Service) sendSMS(ctx context.Context, tx *database.Tx, purchase *Purchase, messageID string) error {
	transaction := purchase.Transaction
	transaction.CounterpartyName = ""
	text := message.Localize(purchase.Language, messageID, map[string]any{
		"Amount":    transaction.Amount,
		"Fee":       transaction.Fee,
		"Total":     transaction.GetTotal(),
		"Account":   transaction.DescribeCounterparty(),
		"Reference": transaction.Reference,
		"Time":      transaction.CreatedAt,
	})
	return s.deps.SMSOutbox.Add(ctx, tx, purchase.PayerPhone, text)
}
