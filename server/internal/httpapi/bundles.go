package httpapi

import (
	"context"

	"agaseke/server/internal/catalog"
)

func (h *handlers) ListBundles(ctx context.Context, _ ListBundlesRequestObject) (ListBundlesResponseObject, error) {
	bundles, err := catalog.ListBundlesOnSale(ctx, h.DB)
	if err != nil {
		return nil, err
	}
	return ListBundles200JSONResponse{Items: convertAll(bundles, convertBundle)}, nil
}

func convertBundle(bundle catalog.Bundle) Bundle {
	return Bundle{
		Code:         bundle.Code,
		Network:      NetworkCode(bundle.Network),
		Kind:         BundleKind(bundle.Kind),
		Name:         bundle.Name,
		ValidityDays: bundle.ValidityDays,
		Price:        bundle.Price,
	}
}
