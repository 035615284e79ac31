package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

func (s *Service) buildTransaction(payerID uuid.UUID, order Order) *Transaction {
	transaction := &Transaction{
		ID:               database.NewID(),
		Reference:        createReference(),
		UserID:           payerID,
		Type:             order.Definition.Type,
		Direction:        order.Definition.Direction,
		Channel:          ChannelWallet,
		Status:           StatusPending,
		Counterparty:     order.Recipient.Account,
		CounterpartyName: order.Recipient.Name,
		Network:          order.Recipient.Network,
		Amount:           order.Amount,
		Fee:              order.Fee,
		SMSPhone:         order.SMSPhone,
		CreatedAt:        s.deps.Clock.Now(),
	}
	if transaction.Direction == DirectionIn {
		transaction.Channel = ChannelMobileMoney
	}
	return transaction
}

// post checks the wallet under its lock, stores the transaction and starts its provider operation.
func (s *Service) post(ctx context.Context, tx *database.Tx, order Order, transaction *Transaction) error {
	wallets, err := ledger.LockWallets(ctx, tx, transaction.UserID)
	if err != nil {
		return err
	}
	if err := s.checkWallet(ctx, tx.DB, wallets[transaction.UserID], order); err != nil {
		return err
	}
	if err := gorm.G[Transaction](tx.DB).Create(ctx, transaction); err != nil {
		return err
	}
	if transaction.Direction == DirectionOut {
		err := s.postEntries(ctx, tx, transaction.ID,
			ledger.Entry{Account: ledger.GetWalletAccount(transaction.UserID), Amount: -transaction.GetTotal()},
			ledger.Entry{Account: ledger.ClearingAccount, Amount: transaction.GetTotal()},
		)
		if err != nil {
			return err
		}
	}
	s.deps.Events.PublishChange(tx, transaction.UserID, event.TagWallet)
	return s.deps.Operations.Create(ctx, tx, operation.Request{
		TransactionID: transaction.ID,
		Reference:     transaction.Reference,
		Kind:          order.Definition.OperationKind,
		Account:       order.Recipient.ProviderAccount,
		Amount:        order.Amount,
		Product:       order.Definition.Product,
	})
}

func (s *Service) postEntries(ctx context.Context, tx *database.Tx, transactionID uuid.UUID, entries ...ledger.Entry) error {
	return ledger.Post(ctx, tx, ledger.Posting{TransactionID: transactionID, PostedAt: s.deps.Clock.Now(), Entries: entries})
}
