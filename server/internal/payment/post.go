package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

// PostOrder posts an order that the payer authorized earlier, such as a standing order's.
// The caller makes it idempotent within tx.
func (s *Service) PostOrder(ctx context.Context, tx *database.Tx, order Order) (*Transaction, error) {
	transaction := s.buildTransaction(order)
	return transaction, s.post(ctx, tx, order, transaction)
}

func (s *Service) buildTransaction(order Order) *Transaction {
	transaction := &Transaction{
		ID:               database.NewID(),
		Reference:        CreateReference(),
		UserID:           order.Payer.ID,
		Type:             order.Definition.Type,
		Direction:        order.Definition.Direction,
		Channel:          ChannelWallet,
		Status:           StatusPending,
		Counterparty:     order.Recipient.Account,
		CounterpartyName: order.Recipient.Name,
		Network:          order.Recipient.Network,
		Destination:      order.Recipient.Destination,
		InstitutionCode:  order.Recipient.InstitutionCode,
		ProductCode:      order.Recipient.ProductCode,
		Description:      order.Recipient.Description,
		ValidityDays:     order.Recipient.ValidityDays,
		Note:             order.Note,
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

// post checks the payer's wallet under its lock, stores the transaction and moves its money.
func (s *Service) post(ctx context.Context, tx *database.Tx, order Order, transaction *Transaction) error {
	userIDs := []uuid.UUID{order.Payer.ID}
	if account := order.Recipient.LedgerAccount; account.Kind == ledger.KindWallet {
		userIDs = append(userIDs, account.OwnerID)
	}
	wallets, err := ledger.LockWallets(ctx, tx, userIDs...)
	if err != nil {
		return err
	}
	if err := checkWallet(ctx, tx.DB, wallets[order.Payer.ID], order, transaction.CreatedAt); err != nil {
		return err
	}
	if order.Recipient.LedgerAccount.Kind == "" {
		err = s.postPending(ctx, tx, order, transaction)
	} else {
		err = s.postInternal(ctx, tx, order, transaction, wallets)
	}
	if err != nil || order.Definition.OnPost == nil {
		return err
	}
	return order.Definition.OnPost(ctx, tx, *transaction)
}

// postPending holds a debit in clearing and starts the provider operation, if there is one.
func (s *Service) postPending(ctx context.Context, tx *database.Tx, order Order, transaction *Transaction) error {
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
	if order.Recipient.ProviderAccount.Provider == "" {
		return nil
	}
	return s.deps.Operations.Create(ctx, tx, operation.Request{
		TransactionID: transaction.ID,
		Reference:     transaction.Reference,
		Kind:          order.Definition.OperationKind,
		Account:       order.Recipient.ProviderAccount,
		Amount:        order.Amount,
		Product:       order.Definition.Product,
		ProductCode:   order.Recipient.ProductCode,
	})
}

// postInternal pays a ledger account at once. A payee with a wallet gets a transaction of
// their own and a notification; the payer has the response.
func (s *Service) postInternal(ctx context.Context, tx *database.Tx, order Order, debit *Transaction, wallets map[uuid.UUID]ledger.Wallet) error {
	debit.Status = StatusSuccess
	debit.SettledAt = &debit.CreatedAt
	transactions := []Transaction{*debit}
	payee := order.Recipient.LedgerAccount
	if payee.Kind == ledger.KindWallet {
		if wallets[payee.OwnerID].Status == ledger.WalletClosed {
			return apperror.NotFound("recipient_has_no_wallet", "wallet %s is closed", payee.OwnerID)
		}
		credit := buildPayeeTransaction(order, *debit)
		transactions = append(transactions, credit)
		if err := s.deps.Notifications.Notify(ctx, tx, BuildNotification(credit, wallets[payee.OwnerID].Balance+credit.Amount)); err != nil {
			return err
		}
	}
	if err := tx.WithContext(ctx).Create(&transactions).Error; err != nil {
		return err
	}
	s.deps.Events.PublishChange(tx, debit.UserID, event.TagWallet)
	return s.postEntries(ctx, tx, debit.ID,
		ledger.Entry{Account: ledger.GetWalletAccount(debit.UserID), Amount: -debit.GetTotal()},
		ledger.Entry{Account: payee, Amount: debit.Amount},
		ledger.Entry{Account: ledger.FeeAccount, Amount: debit.Fee},
	)
}

func buildPayeeTransaction(order Order, debit Transaction) Transaction {
	credit := debit
	credit.ID = database.NewID()
	credit.UserID = order.Recipient.LedgerAccount.OwnerID
	credit.Direction = DirectionIn
	credit.Counterparty = order.Payer.Phone
	credit.CounterpartyName = order.Payer.FullName
	credit.Fee = 0
	return credit
}

func (s *Service) postEntries(ctx context.Context, tx *database.Tx, transactionID uuid.UUID, entries ...ledger.Entry) error {
	return ledger.Post(ctx, tx, ledger.Posting{TransactionID: transactionID, PostedAt: s.deps.Clock.Now(), Entries: entries})
}
