package catalog

import (
	"context"
	"errors"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
)

// FeeTier is the fee of a payment type from MinAmount up to the type's next tier.
type FeeTier struct {
	PaymentType string `gorm:"primaryKey"`
	MinAmount   int64  `gorm:"primaryKey"`
	Fee         int64
}

// CalculateFee returns the fee for amount. An amount that no tier covers is free.
func CalculateFee(ctx context.Context, db *gorm.DB, paymentType string, amount int64) (int64, error) {
	tier, err := gorm.G[FeeTier](db).
		Where("payment_type = ? AND min_amount <= ?", paymentType, amount).
		Order("min_amount DESC").
		Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, nil
	}
	return tier.Fee, err
}

// ListFeeTiers returns the whole fee table, by payment type and amount.
func ListFeeTiers(ctx context.Context, db *gorm.DB) ([]FeeTier, error) {
	return gorm.G[FeeTier](db).Order("payment_type, min_amount").Find(ctx)
}

// SetFeeTier adds the tier, or replaces the fee of the tier with its type and MinAmount.
func SetFeeTier(ctx context.Context, db *gorm.DB, tier FeeTier) error {
	return gorm.G[FeeTier](db, clause.OnConflict{UpdateAll: true}).Create(ctx, &tier)
}

// RemoveFeeTier deletes a tier, so that the tier below it covers its amounts.
func RemoveFeeTier(ctx context.Context, db *gorm.DB, paymentType string, minAmount int64) error {
	rowCount, err := gorm.G[FeeTier](db).Where("payment_type = ? AND min_amount = ?", paymentType, minAmount).Delete(ctx)
	if err == nil && rowCount == 0 {
		return apperror.NotFound("not_found", "fee type %s has no tier from %d", paymentType, minAmount)
	}
	return err
}
