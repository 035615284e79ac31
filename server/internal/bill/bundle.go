// Package bill defines the airtime, electricity, bundle and tax payment types.
package bill

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/catalog"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

// TypeBundle is the payment type of a bundle.
const TypeBundle payment.Type = "bundle"

// DefineBundle returns the purchase of a catalog bundle for a phone number.
func DefineBundle(db *gorm.DB) payment.Definition {
	return payment.Definition{
		Type:          TypeBundle,
		Direction:     payment.DirectionOut,
		MinAmount:     1,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: bundleFinder{db: db}.findRecipient,
		OperationKind: operation.KindVending,
		Product:       provider.ProductBundle,
	}
}

type bundleFinder struct {
	db *gorm.DB
}

func (f bundleFinder) findRecipient(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	recipient, err := payment.FindSubscriber(ctx, payer, target)
	if err != nil {
		return payment.Recipient{}, err
	}
	bundle, err := catalog.GetBundle(ctx, f.db, target.ProductCode)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return payment.Recipient{}, err
	}
	if !bundle.IsOnSale {
		return payment.Recipient{}, apperror.Refused("bundle_unavailable", "productCode names no bundle on sale")
	}
	if bundle.Network != recipient.Network {
		return payment.Recipient{}, apperror.Refused("bundle_network_mismatch", "bundle %s is for %s, but the number is on %s", bundle.Code, bundle.Network, recipient.Network)
	}
	recipient.ProductCode = bundle.Code
	recipient.Description = bundle.Name
	recipient.ValidityDays = bundle.ValidityDays
	recipient.MinAmount, recipient.MaxAmount = bundle.Price, bundle.Price
	recipient.AmountRefusal = apperror.Conflict("bundle_price_changed", "amount is not the price %d of bundle %s", bundle.Price, bundle.Code).
		With("priceAmount", bundle.Price)
	return recipient, nil
}
