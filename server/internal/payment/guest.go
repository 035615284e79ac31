package payment

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

// GuestStage is the progress of a purchase without an account.
type GuestStage string

// The stages. Clearing holds the guest's money while vending, refunding or refund_failed.
const (
	GuestCollecting   GuestStage = "collecting"
	GuestNotCollected GuestStage = "not_collected"
	GuestVending      GuestStage = "vending"
	GuestDelivered    GuestStage = "delivered"
	GuestRefunding    GuestStage = "refunding"
	GuestRefundFailed GuestStage = "refund_failed"
	GuestRefunded     GuestStage = "refunded"
)

// guestUserID is the user ID of every guest's key and transaction.
var guestUserID = uuid.Nil

// GuestPurchase is airtime or electricity paid by mobile money. It has at most one
// pending provider operation: the collection, the vending or a refund.
type GuestPurchase struct {
	TransactionID      uuid.UUID `gorm:"primaryKey"`
	Stage              GuestStage
	Language           user.Language
	PayerPhone         string
	PayerProvider      provider.Name
	VendingProvider    provider.Name
	RefundAttemptCount int
	// NextRefundAt is nil unless a failed refund has an automatic attempt left.
	NextRefundAt *time.Time
	Transaction  Transaction `gorm:"-"`
}

// IsGuest reports whether the transaction belongs to a GuestPurchase.
func (t Transaction) IsGuest() bool {
	return t.UserID == guestUserID && t.Channel == ChannelMobileMoney
}

// GetGuestPurchase returns the purchase that key created.
func (s *Service) GetGuestPurchase(ctx context.Context, key uuid.UUID) (*GuestPurchase, error) {
	stored, err := s.getKey(ctx, guestUserID, key)
	if err != nil {
		return nil, err
	}
	return loadGuestPurchase(ctx, s.deps.DB, stored.TransactionID.UUID)
}

// GetGuestPurchaseOrVoidKey is GetPaymentOrVoidKey for a guest's key.
func (s *Service) GetGuestPurchaseOrVoidKey(ctx context.Context, key uuid.UUID) (*GuestPurchase, error) {
	transaction, err := s.GetPaymentOrVoidKey(ctx, guestUserID, key)
	if transaction == nil || err != nil {
		return nil, err
	}
	return loadGuestPurchase(ctx, s.deps.DB, transaction.ID)
}

// ResendGuestToken is ResendToken for the purchase that key created.
func (s *Service) ResendGuestToken(ctx context.Context, key uuid.UUID) (*GuestPurchase, error) {
	purchase, err := s.GetGuestPurchase(ctx, key)
	if err != nil {
		return nil, err
	}
	purchase.Transaction, err = s.resendToken(ctx, purchase.Language, purchase.TransactionID)
	return purchase, err
}

// loadGuestPurchase reads the transaction second, so that it is never older than the stage.
func loadGuestPurchase(ctx context.Context, db *gorm.DB, transactionID uuid.UUID) (*GuestPurchase, error) {
	purchase, err := gorm.G[GuestPurchase](db).Where("transaction_id = ?", transactionID).Take(ctx)
	if err != nil {
		return nil, err
	}
	purchase.Transaction, err = getTransactionByID(ctx, db, transactionID)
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
