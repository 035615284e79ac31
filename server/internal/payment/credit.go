package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
)

// Credit is money that a ledger account pays into a wallet.
type Credit struct {
	UserID uuid.UUID
	Type   Type
	// Source pays Amount plus Fee. It is not a wallet.
	Source ledger.Account
	// Amount is exactly what the wallet gains. Fee is withheld before the money reaches the wallet.
	Amount           int64
	Fee              int64
	Counterparty     string
	CounterpartyName string
	Description      string
}

// PostCredit posts a successful incoming transaction. The caller holds the wallet's lock, makes
// the credit idempotent within tx, and notifies the user. A closed wallet refuses it.
func (s *Service) PostCredit(ctx context.Context, tx *database.Tx, credit Credit) (*Transaction, error) {
	now := s.deps.Clock.Now()
	transaction := &Transaction{
		ID:               database.NewID(),
		Reference:        CreateReference(),
		UserID:           credit.UserID,
		Type:             credit.Type,
		Direction:        DirectionIn,
		Channel:          ChannelWallet,
		Status:           StatusSuccess,
		Counterparty:     credit.Counterparty,
		CounterpartyName: credit.CounterpartyName,
		Description:      credit.Description,
		Amount:           credit.Amount,
		Fee:              credit.Fee,
		CreatedAt:        now,
		SettledAt:        &now,
	}
	if err := gorm.G[Transaction](tx.DB).Create(ctx, transaction); err != nil {
		return nil, err
	}
	s.deps.Events.PublishChange(tx, credit.UserID, event.TagWallet)
	return transaction, s.postEntries(ctx, tx, transaction.ID,
		ledger.Entry{Account: credit.Source, Amount: -transaction.GetTotal()},
		ledger.Entry{Account: ledger.GetWalletAccount(credit.UserID), Amount: credit.Amount},
		ledger.Entry{Account: ledger.FeeAccount, Amount: credit.Fee},
	)
}
