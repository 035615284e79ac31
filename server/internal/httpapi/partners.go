package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"agaseke/server/internal/loan"
	"agaseke/server/internal/page"
	"agaseke/server/internal/partner"
)

func (h *handlers) GetPartnerDashboard(ctx context.Context, _ GetPartnerDashboardRequestObject) (GetPartnerDashboardResponseObject, error) {
	loans, err := h.readSponsoredLoans(ctx, page.Request{})
	if err != nil {
		return nil, err
	}
	partnerID := getPrincipal(ctx).User.ID
	totals, err := h.Loans.SumSponsored(ctx, partnerID)
	if err != nil {
		return nil, err
	}
	fees, err := h.Partners.GetFeeSummary(ctx, partnerID)
	if err != nil {
		return nil, err
	}
	return GetPartnerDashboard200JSONResponse{
		LoanCount:         totals.LoanCount,
		ActiveLoanCount:   totals.ActiveLoanCount,
		LateLoanCount:     totals.LateLoanCount,
		DisbursedAmount:   totals.DisbursedAmount,
		OutstandingAmount: totals.OutstandingAmount,
		TotalFees:         convertFeeSums(fees.Total),
		Months:            convertAll(fees.Months, convertFeeMonth),
		NextPayoutDate:    types.Date{Time: fees.NextPayoutAt},
		Loans:             loans,
	}, nil
}

func (h *handlers) ListSponsoredLoans(ctx context.Context, request ListSponsoredLoansRequestObject) (ListSponsoredLoansResponseObject, error) {
	loans, err := h.readSponsoredLoans(ctx, page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return ListSponsoredLoans200JSONResponse(loans), err
}

// readSponsoredLoans refuses a caller who is not a partner.
func (h *handlers) readSponsoredLoans(ctx context.Context, request page.Request) (SponsoredLoanPage, error) {
	caller := getPrincipal(ctx).User
	if err := partner.CheckPartner(caller); err != nil {
		return SponsoredLoanPage{}, err
	}
	result, err := h.Loans.ListSponsored(ctx, caller.ID, request)
	return SponsoredLoanPage{Items: convertAll(result.Items, convertSponsoredLoan), NextCursor: result.NextCursor}, err
}

func convertSponsoredLoan(sponsored loan.SponsoredLoan) SponsoredLoan {
	return SponsoredLoan{
		Reference:         sponsored.Reference,
		BorrowerInitials:  sponsored.BorrowerInitials,
		ProductName:       LoanProductName(sponsored.ProductName),
		Status:            LoanStatus(sponsored.Status),
		IsLate:            sponsored.IsLate,
		Amount:            sponsored.Amount,
		OutstandingAmount: sponsored.OutstandingAmount,
		DisbursedAt:       sponsored.DisbursedAt.UTC(),
	}
}

func convertFeeSums(sums partner.FeeSums) PartnerFeeSums {
	return PartnerFeeSums{EarnedAmount: sums.EarnedAmount, PaidOutAmount: sums.PaidOutAmount, PaidAmount: sums.PaidAmount}
}

func convertFeeMonth(month partner.FeeMonth) PartnerFeeMonth {
	return PartnerFeeMonth{Month: month.Month, Fees: convertFeeSums(month.FeeSums)}
}
