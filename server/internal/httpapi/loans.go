package httpapi

import (
	"context"

	"github.com/google/uuid"

	"agaseke/server/internal/loan"
)

func (h *handlers) GetLoanOverview(ctx context.Context, _ GetLoanOverviewRequestObject) (GetLoanOverviewResponseObject, error) {
	overview, err := h.Loans.GetOverview(ctx, getPrincipal(ctx).User.ID)
	if err != nil {
		return nil, err
	}
	return GetLoanOverview200JSONResponse{
		Products:     convertAll(overview.Offers, convertLoanOffer),
		Applications: convertAll(overview.Applications, h.convertLoanSummary),
		ActiveLoans:  convertAll(overview.ActiveLoans, h.convertLoanSummary),
		ClosedLoans:  convertAll(overview.ClosedLoans, h.convertLoanSummary),
	}, nil
}

func (h *handlers) GetLoanKeyFacts(ctx context.Context, request GetLoanKeyFactsRequestObject) (GetLoanKeyFactsResponseObject, error) {
	terms, err := h.Loans.CalculateTerms(ctx, request.ID, request.Params.Amount, request.Params.TermMonths)
	if err != nil {
		return nil, err
	}
	return GetLoanKeyFacts200JSONResponse(convertKeyFacts(terms)), nil
}

func (h *handlers) ApplyForLoan(ctx context.Context, request ApplyForLoanRequestObject) (ApplyForLoanResponseObject, error) {
	body := request.Body
	submitted, err := h.Loans.Apply(ctx, getPrincipal(ctx), loan.Application{
		ProductID:           body.ProductID,
		Amount:              body.Amount,
		TermMonths:          body.TermMonths,
		Purpose:             body.Purpose,
		Business:            parseBusiness(body.Business),
		ExpectedFee:         body.ExpectedFee,
		ExpectedTotalAmount: body.ExpectedTotalAmount,
		Credential:          parseCredential(body.Credential),
	})
	if err != nil {
		return nil, err
	}
	return ApplyForLoan201JSONResponse(h.convertLoan(submitted, nil)), nil
}

func (h *handlers) GetLoan(ctx context.Context, request GetLoanRequestObject) (GetLoanResponseObject, error) {
	response, err := h.readLoan(ctx, request.ID)
	return GetLoan200JSONResponse(response), err
}

func (h *handlers) CancelLoan(ctx context.Context, request CancelLoanRequestObject) (CancelLoanResponseObject, error) {
	cancelled, err := h.Loans.Cancel(ctx, getPrincipal(ctx).User.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return CancelLoan200JSONResponse(h.convertLoan(cancelled, nil)), nil
}

func (h *handlers) SaveStandingOrder(ctx context.Context, request SaveStandingOrderRequestObject) (SaveStandingOrderResponseObject, error) {
	err := h.Loans.SaveStandingOrder(ctx, getPrincipal(ctx), request.ID, loan.StandingOrderUpdate{
		Amount:     request.Body.Amount,
		DayOfMonth: request.Body.DayOfMonth,
		Credential: parseCredential(request.Body.Credential),
	})
	if err != nil {
		return nil, err
	}
	response, err := h.readLoan(ctx, request.ID)
	return SaveStandingOrder200JSONResponse(response), err
}

func (h *handlers) StopStandingOrder(ctx context.Context, request StopStandingOrderRequestObject) (StopStandingOrderResponseObject, error) {
	if err := h.Loans.StopStandingOrder(ctx, getPrincipal(ctx).User.ID, request.ID); err != nil {
		return nil, err
	}
	response, err := h.readLoan(ctx, request.ID)
	return StopStandingOrder200JSONResponse(response), err
}

// readLoan returns one of the caller's loans with its standing order.
func (h *handlers) readLoan(ctx context.Context, id uuid.UUID) (Loan, error) {
	record, err := h.Loans.Get(ctx, getPrincipal(ctx).User.ID, id)
	if err != nil {
		return Loan{}, err
	}
	order, err := loan.FindStandingOrder(ctx, h.DB, id)
	return h.convertLoan(record, order), err
}

// readDueLoan returns the zero value, which responses omit, if no installment is late or due soon.
func (h *handlers) readDueLoan(ctx context.Context) (LoanSummary, error) {
	dueLoan, err := h.Loans.FindDueLoan(ctx, getPrincipal(ctx).User.ID)
	if dueLoan == nil {
		return LoanSummary{}, err
	}
	return h.convertLoanSummary(*dueLoan), err
}

func parseBusiness(business BusinessDetails) loan.Business {
	return loan.Business{
		Name:         business.Name,
		Sector:       string(business.Sector),
		District:     string(business.District),
		MonthlySales: business.MonthlySales,
		TIN:          business.Tin,
	}
}
