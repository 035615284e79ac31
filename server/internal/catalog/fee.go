package catalog

import (
	"context"
	"errors"

	"gorm.io/gorm"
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
