package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"agaseke/server/internal/loan"
	"agaseke/server/internal/loan/schedule"
)

func convertLoanOffer(offer loan.Offer) LoanProduct {
	converted := LoanProduct{
		ID:                     offer.ID,
		Name:                   LoanProductName(offer.Name),
		IsBusiness:             offer.IsBusiness,
		MinAmount:              offer.MinAmount,
		MaxAmount:              offer.MaxAmount,
		TermsMonths:            offer.TermsMonths,
		MonthlyRateBasisPoints: int(offer.MonthlyRateBasisPoints),
		FeeBasisPoints:         int(offer.FeeBasisPoints),
	}
	if offer.Refusal != nil {
		converted.Refusal = convertError(offer.Refusal)
	}
	return converted
}

func convertKeyFacts(terms schedule.Terms) LoanKeyFacts {
	return LoanKeyFacts{
		Amount:                 terms.Amount,
		TermMonths:             terms.TermMonths,
		MonthlyRateBasisPoints: int(terms.MonthlyRateBasisPoints),
		Fee:                    terms.Fee,
		ReceivedAmount:         terms.GetReceivedAmount(),
		InstallmentAmount:      terms.CalculateInstallment(1).GetAmount(),
		LastInstallmentAmount:  terms.CalculateInstallment(terms.TermMonths).GetAmount(),
		TotalInterest:          terms.CalculateInterest(),
		TotalAmount:            terms.CalculateTotal(),
		AprBasisPoints:         terms.CalculateAPRBasisPoints(),
	}
}

func (h *handlers) convertLoanSummary(record loan.Loan) LoanSummary {
	converted := LoanSummary{
		ID:                   record.ID,
		Reference:            record.Reference,
		ProductName:          LoanProductName(record.ProductName),
		Status:               LoanStatus(record.Status),
		Amount:               record.Amount,
		TermMonths:           record.TermMonths,
		TotalAmount:          record.CalculateTotal(),
		OutstandingAmount:    record.Installments.SumOutstanding(),
		PaidInstallmentCount: record.Installments.CountPaid(),
		CreatedAt:            record.CreatedAt.UTC(),
	}
	if due, ok := record.Installments.FindNextDue(h.Clock.Now()); ok {
		converted.NextDue = LoanDue{
			Amount:       due.Amount,
			Number:       due.Number,
			DueDate:      types.Date{Time: due.DueDate},
			DaysUntilDue: due.DaysUntilDue,
			IsLate:       due.IsLate(),
		}
	}
	return converted
}

func (h *handlers) convertLoan(record loan.Loan, order *loan.StandingOrder) Loan {
	converted := Loan{
		Summary:         h.convertLoanSummary(record),
		ProductID:       record.ProductID,
		KeyFacts:        convertKeyFacts(record.Terms),
		Purpose:         record.Purpose,
		Timeline:        convertAll(record.Timeline, convertLoanStatusChange),
		RejectionReason: record.RejectionReason,
		SponsoredFee:    record.SponsoredFee,
		Installments:    convertAll(record.Installments, h.convertInstallment),
	}
	if business := record.Business; business != nil {
		converted.Business = BusinessDetails{
			Name:         business.Name,
			Sector:       BusinessSector(business.Sector),
			District:     District(business.District),
			MonthlySales: business.MonthlySales,
			Tin:          business.TIN,
		}
	}
	if record.DisbursedAt != nil {
		converted.DueDayOfMonth = schedule.GetDate(*record.DisbursedAt).Day()
	}
	if order != nil {
		converted.StandingOrder = convertStandingOrder(*order)
	}
	return converted
}

func convertLoanStatusChange(change loan.StatusChange) LoanStatusChange {
	return LoanStatusChange{Status: LoanStatus(change.Status), At: change.At.UTC()}
}

func (h *handlers) convertInstallment(installment schedule.Installment) Installment {
	return Installment{
		Number:     installment.Number,
		DueDate:    types.Date{Time: installment.DueDate},
		Principal:  installment.Principal,
		Interest:   installment.Interest,
		Amount:     installment.GetAmount(),
		PaidAmount: installment.PaidAmount,
		Status:     InstallmentStatus(installment.GetStatus(h.Clock.Now())),
	}
}

func convertStandingOrder(order loan.StandingOrder) StandingOrder {
	converted := StandingOrder{
		Amount:     order.Amount,
		DayOfMonth: order.DayOfMonth,
		IsActive:   order.IsActive,
		LastRun:    StandingOrderRun{Result: StandingOrderResult(order.LastResult), Amount: order.LastAmount, At: convertOptionalTime(order.LastAttemptAt)},
	}
	if order.IsActive {
		converted.NextRunAt = order.NextAttemptAt.UTC()
		converted.IsRetrying = order.RetryUntil != nil
	}
	return converted
}
