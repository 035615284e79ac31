package guest

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

// Stage is the progress of a purchase without an account.
type Stage string

// The stages. Clearing holds the guest's money while vending, refunding or refund_failed.
const (
	StageCollecting   Stage = "collecting"
	StageNotCollected Stage = "not_collected"
	StageVending      Stage = "vending"
	StageDelivered    Stage = "delivered"
	StageRefunding    Stage = "refunding"
	StageRefundFailed Stage = "refund_failed"
	StageRefunded     Stage = "refunded"
)

// Purchase is airtime or electricity paid by mobile money. It has at most one
// pending provider operation: the collection, the vending or a refund.
type Purchase struct {
	TransactionID      uuid.UUID `gorm:"primaryKey"`
	Stage              Stage
	Language           user.Language
	PayerPhone         string
	PayerProvider      provider.Name
	VendingProvider    provider.Name
	RefundAttemptCount int
	// NextRefundAt is nil unless a failed refund has an automatic attempt left.
	NextRefundAt *time.Time
	Transaction  payment.Transaction `gorm:"-"`
}

// TableName implements GORM's schema.Tabler.
func (Purchase) TableName() string { return "guest_purchases" }

// GetPurchase returns the purchase that key created.
func (s *Service) GetPurchase(ctx context.Context, key uuid.UUID) (*Purchase, error) {
	transactionID, err := s.deps.Payments.GetTransactionID(ctx, payment.GuestUserID, key)
	if err != nil {
		return nil, err
	}
	return loadPurchase(ctx, s.deps.DB, transactionID)
}

// GetPurchaseOrVoidKey is payment.Service.GetPaymentOrVoidKey for a guest's key.
func (s *Service) GetPurchaseOrVoidKey(ctx context.Context, key uuid.UUID) (*Purchase, error) {
	transaction, err := s.deps.Payments.GetPaymentOrVoidKey(ctx, payment.GuestUserID, key)
	if transaction == nil || err != nil {
		return nil, err
	}
	return loadPurchase(ctx, s.deps.DB, transaction.ID)
}

// ResendToken sends the token SMS again, for the purchase that key created.
func (s *Service) ResendToken(ctx context.Context, key uuid.UUID) (*Purchase, error) {
	purchase, err := s.GetPurchase(ctx, key)
	if err != nil {
		return nil, err
	}
	purchase.Transaction, err = s.deps.Payments.ResendTokenByID(ctx, purchase.Language, purchase.TransactionID)
	return purchase, err
}

// loadPurchase reads the transaction second, so that it is never older than the stage.
func loadPurchase(ctx context.Context, db *gorm.DB, transactionID uuid.UUID) (*Purchase, error) {
	purchase, err := gorm.G[Purchase](db).Where("transaction_id = ?", transactionID).Take(ctx)
	if err != nil {
		return nil, err
	}
	purchase.Transaction, err = payment.GetTransactionByID(ctx, db, transactionID)
	return &purchase, err
}

// MaskName returns "Al*** Uw***" for "Aline Uwase": enough for a guest who knows
// the owner to recognize the meter.
func MaskName(name string) string {
	words := strings.Fields(name)
	for index, word := range words {
		letters := []rune(word)
		words[index] = string(letters[:min(2, len(letters)/2)]) + "***"
	}
	return strings.Join(words, " ")
}
