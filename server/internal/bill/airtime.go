package bill

import (
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
)

// DefineAirtime returns the purchase of airtime for a phone number.
func DefineAirtime() payment.Definition {
	return payment.Definition{
		Type:          payment.TypeAirtime,
		Direction:     payment.DirectionOut,
		MinAmount:     100,
		MaxAmount:     100_000,
		FindRecipient: payment.FindSubscriber,
		OperationKind: operation.KindVending,
		Product:       provider.ProductAirtime,
	}
}
