package httpapi

import (
	"context"
	"slices"

	"agaseke/server/internal/transfer"
)

func (h *handlers) getTransferCatalog(ctx context.Context) (TransferCatalog, error) {
	institutions, err := transfer.ListInstitutions(ctx, h.DB)
	if err != nil {
		return TransferCatalog{}, err
	}
	institutions = slices.DeleteFunc(institutions, func(institution transfer.Institution) bool { return !institution.IsActive })
	fees, err := transfer.ListFees(ctx, h.DB)
	return TransferCatalog{Institutions: convertAll(institutions, convertInstitution), Fees: convertAll(fees, convertTransferFee)}, err
}

func convertInstitution(institution transfer.Institution) Institution {
	return Institution{Code: institution.Code, Name: institution.Name, Destination: TransferDestination(institution.Destination)}
}

func convertTransferFee(fee transfer.Fee) TransferFee {
	return TransferFee{Destination: TransferDestination(fee.Destination), MinAmount: fee.MinAmount, Fee: fee.Fee}
}
