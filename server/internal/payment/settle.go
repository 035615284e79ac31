package payment

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

// SettleOperation applies a provider's final result to its transaction. It is the
// operation.SettleFunc of every payment type.
func (s *Service) SettleOperation(ctx context.Context, tx *database.Tx, settled operation.Operation, result operation.Result) error {
	transaction, err := gorm.G[Transaction](tx.DB).Where("id = ?", settled.TransactionID).Take(ctx)
	if err != nil {
		return err
	}
	transaction.Status = StatusFailed
	if result.IsSuccess {
		transaction.Status = StatusSuccess
	}
	transaction.FailureReason = string(result.FailureReason)
	transaction.Tokens = result.Tokens
	transaction.Units = result.Units
	return s.settle(ctx, tx, transaction, ledger.ProviderAccount)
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
	transaction.SettledAt = new(s.deps.Clock.Now())
	rowCount, err := gorm.G[Transaction](tx.DB).
		Where("id = ? AND status = ?", transaction.ID, StatusPending).
		Select("status", "failure_reason", "tokens", "units", "settled_at").
		Updates(ctx, transaction)
	if err != nil {
		return err
	}
	if rowCount != 1 {
		return fmt.Errorf("transaction %s is not pending", transaction.ID)
	}
	if transaction.Type == TypePayout {
		return s.releasePayout(ctx, tx, transaction)
	}
	if entries := listSettlementEntries(transaction, counterpart); len(entries) > 0 {
		if err := s.postEntries(ctx, tx, transaction.ID, entries...); err != nil {
			return err
		}
	}
	return s.notifySettlement(ctx, tx, transaction)
}

func listSettlementEntries(transaction Transaction, counterpart ledger.Account) []ledger.Entry {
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
