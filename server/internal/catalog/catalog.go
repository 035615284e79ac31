// Package catalog stores the reference data that operations edit.
package catalog

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/phone"
)

// Network is a mobile network's display label.
type Network struct {
	Code  phone.Network `gorm:"primaryKey"`
	Label string
}

// ListNetworks returns the networks in code order.
func ListNetworks(ctx context.Context, db *gorm.DB) ([]Network, error) {
	return gorm.G[Network](db).Order("code").Find(ctx)
}
