package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
)

// GuestUserID is the user ID of every guest's key and transaction.
var GuestUserID = uuid.Nil

// IsGuest reports whether the transaction was created by CreateWalletlessPayment.
func (t Transaction) IsGuest() bool {
	return t.UserID == GuestUserID && t.Channel == ChannelMobileMoney
}

// CreateWalletlessPayment stores a pending transaction of GuestUserID at most once per key, which it
// binds to the JSON form of request. It moves no money: the OnPost of the order that authorize returns
// starts the collection, and the caller ends the transaction with StoreResult.
func (s *Service) CreateWalletlessPayment(ctx context.Context, keyValue uuid.UUID, request any, authorize func() (Order, error)) (*Transaction, error) {
	return s.postOnce(ctx, GuestUserID, keyValue, request, func(key paymentKey) (*Transaction, error) {
		order, err := authorize()
		if err != nil {
			return nil, err
		}
		transaction := s.buildTransaction(order)
		transaction.Channel = ChannelMobileMoney
		return transaction, database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
			if err := insertKey(ctx, tx.DB, key.bindTransaction(*transaction)); err != nil {
				return err
			}
			if err := gorm.G[Transaction](tx.DB).Create(ctx, transaction); err != nil {
				return err
			}
			return order.Definition.OnPost(ctx, tx, *transaction)
		})
	})
}
