package payment

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

// SettleWithResult applies a provider's final result to a pending transaction, and moves its money.
func (s *Service) SettleWithResult(ctx context.Context, tx *database.Tx, transaction Transaction, result operation.Result) error {
	transaction.applyResult(result)
	return s.settle(ctx, tx, transaction, ledger.ProviderAccount)
}

// StoreResult ends a transaction of CreateWalletlessPayment. The caller moves its money.
func (s *Service) StoreResult(ctx context.Context, tx *database.Tx, transaction *Transaction, result operation.Result) error {
	transaction.applyResult(result)
	return s.storeFinalStatus(ctx, tx, transaction)
}

func (t *Transaction) applyResult(result operation.Result) {
	t.Status = StatusFailed
	if result.IsSuccess {
		t.Status = StatusSuccess
	}
	t.FailureReason = string(result.FailureReason)
	t.Tokens = result.Tokens
	t.Units = result.Units
}

// CompletePending pays a pending debit that has no provider operation to account.
func (s *Service) CompletePending(ctx context.Context, tx *database.Tx, transaction Transaction, account ledger.Account) error {
	transaction.Status = StatusSuccess
	return s.settle(ctx, tx, transaction, account)
}

// FailPending returns the amount and fee of a pending debit that has no provider operation.
func (s *Service) FailPending(ctx context.Context, tx *database.Tx, transaction Transaction, failureReason string) error {
	transaction.Status = StatusFailed
	transaction.FailureReason = failureReason
	return s.settle(ctx, tx, transaction, ledger.Account{})
}

// settle stores the final status of a pending transaction and moves its money.
// counterpart is the account that a successful payment pays, or that a top-up comes from.
func (s *Service) settle(ctx context.Context, tx *database.Tx, transaction Transaction, counterpart ledger.Account) error {
	if err := s.storeFinalStatus(ctx, tx, &transaction); err != nil {
		return err
	}
	if transaction.Type == TypePayout {
		return s.releasePayout(ctx, tx, transaction)
	}
	if entries := ListSettlementEntries(transaction, counterpart); len(entries) > 0 {
		if err := s.postEntries(ctx, tx, transaction.ID, entries...); err != nil {
			return err
		}
	}
	return s.notifySettlement(ctx, tx, transaction)
}

// storeFinalStatus fails unless the stored transaction is pending.
func (s *Service) storeFinalStatus(ctx context.Context, tx *database.Tx, transaction *Transaction) error {
	transaction.SettledAt = new(s.deps.Clock.Now())
	rowCount, err := gorm.G[Transaction](tx.DB).
		Where("id = ? AND status = ?", transaction.ID, StatusPending).
		Select("status", "failure_reason", "tokens", "units", "settled_at").
		Updates(ctx, *transaction)
	if err != nil {
		return err
	}
	if rowCount != 1 {
		return fmt.Errorf("transaction %s is not pending", transaction.ID)
	}
	return nil
}

// ListSettlementEntries returns the entries of a settled transaction. counterpart is as for settle.
func ListSettlementEntries(transaction Transaction, counterpart ledger.Account) []ledger.Entry {
	wallet := ledger.GetWalletAccount(transaction.UserID)
	isSuccess := transaction.Status == StatusSuccess
	switch {
	case transaction.Direction == DirectionIn && isSuccess:
		return []ledger.Entry{
			{Account: counterpart, Amount: -transaction.Amount},
			{Account: wallet, Amount: transaction.Amount},
		}
	case transaction.Direction == DirectionIn:
		return nil
	case isSuccess:
		return []ledger.Entry{
			{Account: ledger.ClearingAccount, Amount: -transaction.GetTotal()},
			{Account: counterpart, Amount: transaction.Amount},
			{Account: ledger.FeeAccount, Amount: transaction.Fee},
		}
	default:
		return []ledger.Entry{
			{Account: ledger.ClearingAccount, Amount: -transaction.GetTotal()},
			{Account: wallet, Amount: transaction.GetTotal()},
		}
	}
}
