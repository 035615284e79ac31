package loan

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

const maxRejectionReasonLength = 300

// Review marks a submitted application as under review.
func (s *Service) Review(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	loan, err := lockLoan(ctx, tx, "id = ?", id)
	if err != nil {
		return err
	}
	if loan.Status != StatusSubmitted {
		return apperror.Conflict("loan_already_decided", "loan %s has status %s, expected submitted", loan.Reference, loan.Status)
	}
	return s.changeStatus(ctx, tx, &loan, StatusUnderReview)
}

// Reject refuses an undecided application. The borrower reads reason.
func (s *Service) Reject(ctx context.Context, tx *database.Tx, id uuid.UUID, reason string) error {
	loan, err := s.startDecision(ctx, tx, id)
	if err != nil {
		return err
	}
	if loan.RejectionReason, err = input.ParseText(reason, "rejection reason", "invalid_request", maxRejectionReasonLength); err != nil {
		return err
	}
	if err := s.changeStatus(ctx, tx, &loan, StatusRejected); err != nil {
		return err
	}
	return s.notify(ctx, tx, loan, "rejected", notification.SMSWhenDisconnected, map[string]any{"Amount": loan.Amount, "Reason": loan.RejectionReason})
}

// Approve writes the schedule of an undecided application and disburses it. A programCode
// other than "" makes that program's partner the sponsor.
func (s *Service) Approve(ctx context.Context, tx *database.Tx, id uuid.UUID, programCode string) error {
	borrower, err := getBorrower(ctx, tx, id)
	if err != nil {
		return err
	}
	program, err := lockParties(ctx, tx, borrower.ID, programCode)
	if err != nil {
		return err
	}
	loan, err := s.startDecision(ctx, tx, id)
	if err != nil {
		return err
	}
	if program != nil {
		if err := s.assignSponsor(ctx, tx, &loan, *program); err != nil {
			return err
		}
	}
	loan.DisbursedAt = new(s.deps.Clock.Now())
	if err := s.changeStatus(ctx, tx, &loan, StatusApproved, StatusDisbursed); err != nil {
		return err
	}
	return s.disburse(ctx, tx, loan, borrower.Language)
}

// startDecision locks an undecided application. A decision includes a review.
func (s *Service) startDecision(ctx context.Context, tx *database.Tx, id uuid.UUID) (Loan, error) {
	loan, err := lockLoan(ctx, tx, "id = ?", id)
	if err != nil {
		return Loan{}, err
	}
	if loan.Status == StatusSubmitted {
		if err := s.changeStatus(ctx, tx, &loan, StatusUnderReview); err != nil {
			return Loan{}, err
		}
	}
	return loan, loan.checkUndecided()
}

func getBorrower(ctx context.Context, tx *database.Tx, loanID uuid.UUID) (borrower user.User, err error) {
	err = tx.WithContext(ctx).Where("id = (SELECT user_id FROM loans WHERE id = ?)", loanID).Take(&borrower).Error
	return borrower, err
}

// lockParties locks the wallets of the borrower and of the program's partner, and returns
// the program. It returns nil for the programCode "".
func lockParties(ctx context.Context, tx *database.Tx, borrowerID uuid.UUID, programCode string) (*partner.Program, error) {
	if programCode == "" {
		_, err := ledger.LockWallets(ctx, tx, borrowerID)
		return nil, err
	}
	program, err := partner.GetProgram(ctx, tx.DB, programCode)
	if err != nil {
		return nil, err
	}
	if program.PartnerID == borrowerID {
		return nil, apperror.Refused("invalid_request", "the partner of program %q is the borrower", programCode)
	}
	wallets, err := ledger.LockWallets(ctx, tx, borrowerID, program.PartnerID)
	if err != nil {
		return nil, err
	}
	// A partner's removal closes the program under the wallet's lock, so read it again.
	if program, err = partner.GetProgram(ctx, tx.DB, programCode); err != nil {
		return nil, err
	}
	if !program.IsOpen || wallets[program.PartnerID].Status == ledger.WalletClosed {
		return nil, apperror.Refused("invalid_request", "program %q or its partner's wallet is closed", programCode)
	}
	return &program, nil
}

func (s *Service) assignSponsor(ctx context.Context, tx *database.Tx, loan *Loan, program partner.Program) error {
	loan.SponsorID = uuid.NullUUID{UUID: program.PartnerID, Valid: true}
	loan.SponsorShareBasisPoints = program.InterestShareBasisPoints
	if !program.PaysLoanFee || loan.Fee == 0 {
		return nil
	}
	loan.SponsoredFee, loan.Fee = loan.Fee, 0
	fee := partner.Fee{PartnerID: program.PartnerID, LoanID: loan.ID, Amount: loan.SponsoredFee}
	if err := s.deps.Partners.ChargeLoanFee(ctx, tx, fee, loan.Reference); err != nil {
		return fmt.Errorf("charge loan fee %d to the partner of program %q: %w", fee.Amount, program.Code, err)
	}
	return nil
}

func (s *Service) disburse(ctx context.Context, tx *database.Tx, loan Loan, language user.Language) error {
	installments := schedule.Build(loan.Terms, *loan.DisbursedAt)
	rows := make([]installmentRow, len(installments))
	for index, installment := range installments {
		rows[index] = installmentRow{LoanID: loan.ID, Installment: installment, NextNoticeAt: new(getReminderTime(installment))}
	}
	if err := tx.WithContext(ctx).Create(&rows).Error; err != nil {
		return err
	}
	_, err := s.deps.Payments.PostCredit(ctx, tx, payment.Credit{
		UserID:           loan.UserID,
		Type:             payment.TypeLoanDisbursement,
		Source:           ledger.GetLoanAccount(loan.ID),
		Amount:           loan.GetReceivedAmount(),
		Fee:              loan.Fee,
		Counterparty:     loan.Reference,
		CounterpartyName: loan.ProductName.Localize(language),
	})
	if err != nil {
		return err
	}
	return s.notify(ctx, tx, loan, "approved", notification.SMSWhenDisconnected, map[string]any{
		"ReceivedAmount":    loan.GetReceivedAmount(),
		"InstallmentAmount": installments[0].GetAmount(),
		"DueDate":           installments[0].DueDate,
	})
}
