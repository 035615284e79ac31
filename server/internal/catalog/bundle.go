package catalog

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/phone"
)

// BundleKind is what a bundle holds.
type BundleKind string

// The kinds of bundle.
const (
	BundleVoice BundleKind = "voice"
	BundleData  BundleKind = "data"
)

// Bundle is a network's voice or data product. A withdrawn bundle keeps its row.
type Bundle struct {
	// Code is the network's own product code.
	Code    string `gorm:"primaryKey"`
	Network phone.Network
	Kind    BundleKind
	// Name is shown in every language.
	Name         string
	ValidityDays int
	Price        int64
	IsOnSale     bool
}

// ListBundles returns every bundle by network and kind, cheapest first.
func ListBundles(ctx context.Context, db *gorm.DB) ([]Bundle, error) {
	return gorm.G[Bundle](db).Order("network, kind, price, code").Find(ctx)
}

// ListBundlesOnSale returns the bundles that are not withdrawn, cheapest first.
func ListBundlesOnSale(ctx context.Context, db *gorm.DB) ([]Bundle, error) {
	return gorm.G[Bundle](db).Where("is_on_sale").Order("price, code").Find(ctx)
}

// GetBundle returns a bundle, on sale or not.
func GetBundle(ctx context.Context, db *gorm.DB, code string) (Bundle, error) {
	return gorm.G[Bundle](db).Where("code = ?", code).Take(ctx)
}
