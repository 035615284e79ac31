package loan

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

const minRepaymentAmount = 1

func (s *Service) defineRepayment() payment.Definition {
	return payment.Definition{
		Type:          payment.TypeLoanRepayment,
		Direction:     payment.DirectionOut,
		MinAmount:     minRepaymentAmount,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: s.findRecipient,
		OnPost:        s.applyRepayment,
	}
}

func (s *Service) findRecipient(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	loan, err := getLoan(ctx, s.deps.DB, gorm.G[Loan](s.deps.DB).Where("reference = ? AND user_id = ?", target.Account, payer.ID))
	if err != nil {
		return payment.Recipient{}, err
	}
	return loan.buildRecipient(payer.Language), loan.checkActive()
}

func (l Loan) buildRecipient(language user.Language) payment.Recipient {
	return payment.Recipient{
		Account:       l.Reference,
		Name:          l.ProductName.Localize(language),
		MinAmount:     minRepaymentAmount,
		MaxAmount:     l.Installments.SumOutstanding(),
		LedgerAccount: ledger.GetLoanAccount(l.ID),
	}
}

// applyRepayment allocates a repayment that the pipeline has posted to the loan's account.
// It checks the loan again, because another repayment may have posted since the quote.
func (s *Service) applyRepayment(ctx context.Context, tx *database.Tx, repayment payment.Transaction) error {
	loan, err := lockLoan(ctx, tx, "reference = ?", repayment.Counterparty)
	if err != nil {
		return err
	}
	if err := loan.checkActive(); err != nil {
		return err
	}
	repaid, ok := loan.Installments.Repay(repayment.Amount)
	if !ok {
		return payment.CheckAmount(repayment.Amount, minRepaymentAmount, loan.Installments.SumOutstanding())
	}
	if err := savePaidAmounts(ctx, tx, loan, repaid); err != nil {
		return err
	}
	if err := s.distributeInterest(ctx, tx, loan, repaid, repayment); err != nil {
		return err
	}
	if repaid.SumOutstanding() == 0 {
		return s.closeLoan(ctx, tx, loan)
	}
	s.publishChange(tx, loan)
	return nil
}

func savePaidAmounts(ctx context.Context, tx *database.Tx, loan Loan, repaid schedule.Schedule) error {
	for index, installment := range repaid {
		if installment.PaidAmount == loan.Installments[index].PaidAmount {
			continue
		}
		columns := map[string]any{"paid_amount": installment.PaidAmount}
		if installment.GetUnpaidAmount() == 0 {
			columns["next_notice_at"] = nil
		}
		err := tx.WithContext(ctx).Table("installments").Where("loan_id = ? AND number = ?", loan.ID, installment.Number).Updates(columns).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// distributeInterest moves a repayment's interest from the loan's account to the sponsor and the operator.
func (s *Service) distributeInterest(ctx context.Context, tx *database.Tx, loan Loan, repaid schedule.Schedule, repayment payment.Transaction) error {
	interestBefore, interestAfter := loan.Installments.SumPaidInterest(), repaid.SumPaidInterest()
	interest := interestAfter - interestBefore
	if interest == 0 {
		return nil
	}
	// Rounding the running total makes the share independent of how the borrower splits repayments.
	share := schedule.ApplyRate(interestAfter, loan.SponsorShareBasisPoints) - schedule.ApplyRate(interestBefore, loan.SponsorShareBasisPoints)
	if share > 0 {
		if err := s.deps.Partners.RecordEarnedFee(ctx, tx, partner.Fee{PartnerID: loan.SponsorID.UUID, LoanID: loan.ID, Amount: share}); err != nil {
			return err
		}
	}
	return ledger.Post(ctx, tx, ledger.Posting{TransactionID: repayment.ID, PostedAt: repayment.CreatedAt, Entries: []ledger.Entry{
		{Account: ledger.GetLoanAccount(loan.ID), Amount: -interest},
		{Account: ledger.GetPartnerAccount(loan.SponsorID.UUID), Amount: share},
		{Account: ledger.InterestAccount, Amount: interest - share},
	}})
}

func (s *Service) closeLoan(ctx context.Context, tx *database.Tx, loan Loan) error {
	if err := s.changeStatus(ctx, tx, &loan, StatusClosed); err != nil {
		return err
	}
	if err := deactivateStandingOrder(ctx, tx, loan.ID); err != nil {
		return err
	}
	return s.notify(ctx, tx, loan, "closed", notification.SMSNever, map[string]any{"Amount": loan.Amount})
}
