package bill

import (
	"context"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

const (
	minMeterDigits = 11
	maxMeterDigits = 13
)

// DefineElectricity returns the purchase of tokens for a prepaid meter.
func DefineElectricity(providers *provider.Client) payment.Definition {
	return payment.Definition{
		Type:          payment.TypeElectricity,
		Direction:     payment.DirectionOut,
		MinAmount:     500,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: meterFinder{providers: providers}.findRecipient,
		OperationKind: operation.KindVending,
		Product:       provider.ProductElectricity,
	}
}

type meterFinder struct {
	providers *provider.Client
}

func (f meterFinder) findRecipient(ctx context.Context, _ user.User, target payment.Target) (payment.Recipient, error) {
	meter, ok := input.ParseDigits(target.Account)
	if !ok || len(meter) < minMeterDigits || len(meter) > maxMeterDigits {
		return payment.Recipient{}, apperror.Invalid("meter_invalid", "meter number is not %d to %d digits", minMeterDigits, maxMeterDigits)
	}
	account := provider.Account{Provider: provider.Electricity, Number: meter}
	name, err := f.providers.LookupName(ctx, account)
	if err != nil {
		return payment.Recipient{}, payment.ConvertLookupError(ctx, err, "meter_not_found")
	}
	return payment.Recipient{Account: meter, Name: name, ProviderAccount: account}, nil
}
