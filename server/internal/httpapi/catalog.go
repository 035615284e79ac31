package httpapi

import (
	"context"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
)

func (h *handlers) GetCatalog(ctx context.Context, _ GetCatalogRequestObject) (GetCatalogResponseObject, error) {
	networks, err := catalog.ListNetworks(ctx, h.DB)
	if err != nil {
		return nil, err
	}
	transfers, err := h.getTransferCatalog(ctx)
	if err != nil {
		return nil, err
	}
	return GetCatalog200JSONResponse{
		Transfers:    transfers,
		Networks:     convertAll(networks, convertNetwork),
		AmountRanges: convertAll(h.Payments.ListDefinitions(), convertAmountRange),
		Support:      SupportContact{Phone: h.config.SupportPhone, Email: h.config.SupportEmail},
	}, nil
}

func convertNetwork(network catalog.Network) Network {
	return Network{Code: NetworkCode(network.Code), Label: network.Label, Prefixes: phone.Prefixes[network.Code]}
}

func convertAmountRange(definition payment.Definition) AmountRange {
	return AmountRange{Type: PaymentType(definition.Type), MinAmount: definition.MinAmount, MaxAmount: definition.MaxAmount}
}
