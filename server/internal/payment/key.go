package payment

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
)

// errKeyTaken rolls back a payment whose key a concurrent request stored first.
var errKeyTaken = errors.New("idempotency key is already stored")

// paymentKey is a used idempotency key. A voided key has no transaction.
type paymentKey struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	Key           uuid.UUID `gorm:"primaryKey"`
	RequestHash   []byte
	TransactionID uuid.NullUUID
	CreatedAt     time.Time
}

// bindTransaction returns the key as it is stored with transaction.
func (k paymentKey) bindTransaction(transaction Transaction) paymentKey {
	k.TransactionID = uuid.NullUUID{UUID: transaction.ID, Valid: true}
	k.CreatedAt = transaction.CreatedAt
	return k
}

// GetPaymentOrVoidKey returns the key's transaction. If there is none, it voids the key,
// so that a delayed request can no longer post, and returns nil.
func (s *Service) GetPaymentOrVoidKey(ctx context.Context, userID, key uuid.UUID) (*Transaction, error) {
	err := insertKey(ctx, s.deps.DB, paymentKey{UserID: userID, Key: key, CreatedAt: s.deps.Clock.Now()})
	if !errors.Is(err, errKeyTaken) {
		return nil, err
	}
	stored, err := s.getKey(ctx, userID, key)
	if err != nil || !stored.TransactionID.Valid {
		return nil, err
	}
	transaction, err := GetTransactionByID(ctx, s.deps.DB, stored.TransactionID.UUID)
	return &transaction, err
}

// GetTransactionID returns the ID of the key's transaction, or uuid.Nil for a voided key.
func (s *Service) GetTransactionID(ctx context.Context, userID, key uuid.UUID) (uuid.UUID, error) {
	stored, err := s.getKey(ctx, userID, key)
	return stored.TransactionID.UUID, err
}

// findReplay returns the transaction that key already posted, or nil if the key is unused.
func (s *Service) findReplay(ctx context.Context, key paymentKey) (*Transaction, error) {
	stored, err := s.getKey(ctx, key.UserID, key.Key)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return nil, nil
	case err != nil:
		return nil, err
	case !stored.TransactionID.Valid:
		return nil, apperror.Conflict("idempotency_key_voided", "Idempotency-Key %s was voided", key.Key)
	case !bytes.Equal(stored.RequestHash, key.RequestHash):
		return nil, apperror.Conflict("idempotency_key_reused", "Idempotency-Key %s belongs to a different request", key.Key)
	}
	transaction, err := GetTransactionByID(ctx, s.deps.DB, stored.TransactionID.UUID)
	return &transaction, err
}

func (s *Service) getKey(ctx context.Context, userID, key uuid.UUID) (paymentKey, error) {
	return gorm.G[paymentKey](s.deps.DB).Where("user_id = ? AND key = ?", userID, key).Take(ctx)
}

// insertKey waits for any uncommitted insert of the same key, so exactly one of a payment
// and its void succeeds.
func insertKey(ctx context.Context, db *gorm.DB, key paymentKey) error {
	result := db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&key)
	if result.Error == nil && result.RowsAffected == 0 {
		return errKeyTaken
	}
	return result.Error
}

func hashRequest(request any) ([]byte, error) {
	encoded, err := json.Marshal(request)
	hash := sha256.Sum256(encoded)
	return hash[:], err
}
