package recipient

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/payment"
)

// List returns the user's saved recipients, most recently used or saved first.
// Recency is read from the transactions, so a payment writes nothing for it.
func List(ctx context.Context, db *gorm.DB, userID uuid.UUID) ([]SavedRecipient, error) {
	recipients, err := gorm.G[SavedRecipient](db).Raw(`
		SELECT * FROM saved_recipients s WHERE user_id = ?
		ORDER BY greatest(created_at, (
		    SELECT max(t.created_at) FROM transactions t
		    WHERE t.user_id = s.user_id AND t.counterparty = s.account AND t.institution_code = s.institution_code
		)) DESC, id DESC`, userID).Find(ctx)
	if err != nil {
		return nil, err
	}
	purchases, err := listLastPurchases(ctx, db, userID)
	if err != nil {
		return nil, err
	}
	for _, purchase := range purchases {
		index := slices.IndexFunc(recipients, func(saved SavedRecipient) bool {
			return saved.Kind == KindMeter && saved.Account == purchase.Counterparty
		})
		// The index is -1 for a meter that was saved between the two queries.
		if index >= 0 {
			recipients[index].LastPurchase = &purchase
		}
	}
	return recipients, nil
}

func listLastPurchases(ctx context.Context, db *gorm.DB, userID uuid.UUID) ([]payment.Transaction, error) {
	return gorm.G[payment.Transaction](db).Raw(`
		SELECT purchase.*, s.nickname FROM saved_recipients s, LATERAL (
		    SELECT * FROM transactions t
		    WHERE t.user_id = s.user_id AND t.counterparty = s.account AND t.tokens IS NOT NULL AND t.status = 'success'
		    ORDER BY t.created_at DESC LIMIT 1
		) purchase
		WHERE s.user_id = ? AND s.kind = ?`, userID, KindMeter).Find(ctx)
}
