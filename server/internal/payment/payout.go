package payment

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

// PostPayout holds amount of an append-only account in clearing, and sends it to the
// recipient's ProviderAccount. The caller holds ledger.LockAccount on source.
func (s *Service) PostPayout(ctx context.Context, tx *database.Tx, source ledger.Account, recipient Recipient, amount int64) (*Transaction, error) {
	if err := CheckAmount(amount, 1, MaxAmount); err != nil {
		return nil, err
	}
	balance, err := ledger.SumEntries(ctx, tx.DB, source)
	if err != nil {
		return nil, err
	}
	if amount > balance {
		return nil, apperror.Refused("insufficient_balance", "amount %d is above balance %d", amount, balance).
			With("missingAmount", amount-balance)
	}
	transaction := s.buildTransaction(Order{Definition: Definition{Type: TypePayout, Direction: DirectionOut}, Recipient: recipient, Amount: amount})
	if err := gorm.G[Transaction](tx.DB).Create(ctx, transaction); err != nil {
		return nil, err
	}
	if err := s.postEntries(ctx, tx, transaction.ID, ledger.ListTransferEntries(source, ledger.ClearingAccount, amount)...); err != nil {
		return nil, err
	}
	return transaction, s.deps.Operations.Create(ctx, tx, operation.Request{
		TransactionID: transaction.ID,
		Reference:     transaction.Reference,
		Kind:          operation.KindPayout,
		Account:       recipient.ProviderAccount,
		Amount:        amount,
	})
}

// releasePayout moves a settled payout from clearing to the provider, or back to its source.
func (s *Service) releasePayout(ctx context.Context, tx *database.Tx, transaction Transaction) error {
	account := ledger.ProviderAccount
	if transaction.Status == StatusFailed {
		err := tx.WithContext(ctx).Table("ledger_entries").Select("account_kind AS kind, owner_id").
			Where("transaction_id = ? AND amount < 0", transaction.ID).Take(&account).Error
		if err != nil {
			return err
		}
	}
	return s.postEntries(ctx, tx, transaction.ID, ledger.ListTransferEntries(ledger.ClearingAccount, account, transaction.Amount)...)
}
