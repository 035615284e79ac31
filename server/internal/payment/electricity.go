package payment

import (
	"context"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

const (
	minMeterDigits = 11
	maxMeterDigits = 13
)

func (s *Service) defineElectricity() Definition {
	return Definition{
		Type:          TypeElectricity,
		Direction:     DirectionOut,
		MinAmount:     500,
		MaxAmount:     MaxAmount,
		FindRecipient: s.findMeter,
		OperationKind: operation.KindVending,
		Product:       provider.ProductElectricity,
	}
}

func (s *Service) findMeter(ctx context.Context, _ user.User, target Target) (Recipient, error) {
	meter, ok := input.ParseDigits(target.Account)
	if !ok || len(meter) < minMeterDigits || len(meter) > maxMeterDigits {
		return Recipient{}, apperror.Invalid("meter_invalid", "meter number is not %d to %d digits", minMeterDigits, maxMeterDigits)
	}
	account := provider.Account{Provider: provider.Electricity, Number: meter}
	name, err := s.deps.Providers.LookupName(ctx, account)
	if err != nil {
		return Recipient{}, ConvertLookupError(ctx, err, "meter_not_found")
	}
	return Recipient{Account: meter, Name: name, ProviderAccount: account}, nil
}
