package main

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/page"
	"agaseke/server/internal/user"
)

var loanStatusFilters = map[string][]loan.Status{
	"undecided":    loan.UndecidedStatuses,
	"submitted":    {loan.StatusSubmitted},
	"under_review": {loan.StatusUnderReview},
	"rejected":     {loan.StatusRejected},
	"cancelled":    {loan.StatusCancelled},
	"disbursed":    {loan.StatusDisbursed},
	"closed":       {loan.StatusClosed},
}

func (f commandFactory) newLoanCommand() *cobra.Command {
	var programCode string
	approve := f.newLoanDecision("approve", "Approve an application and disburse it", func(ctx context.Context, tx *database.Tx, call invocation, id uuid.UUID) error {
		return call.Loans.Approve(ctx, tx, id, programCode)
	})
	approve.Flags().StringVar(&programCode, "program", "", "the sponsor's program")
	return newGroupCommand("loan", "Review and decide loan applications",
		f.newLoanListCommand(),
		f.newQuery("show <reference>", "Show a loan, its borrower and its schedule", showLoan),
		f.newLoanDecision("review", "Tell the borrower that a review has started", func(ctx context.Context, tx *database.Tx, call invocation, id uuid.UUID) error {
			return call.Loans.Review(ctx, tx, id)
		}),
		approve,
		f.newLoanDecision("reject", "Reject an application; the borrower reads --reason", func(ctx context.Context, tx *database.Tx, call invocation, id uuid.UUID) error {
			return call.Loans.Reject(ctx, tx, id, call.reason)
		}),
	)
}

// newLoanDecision returns a command that changes the status of the loan that its argument names.
func (f commandFactory) newLoanDecision(name, summary string, decide func(context.Context, *database.Tx, invocation, uuid.UUID) error) *cobra.Command {
	return f.newChange(name+" <reference>", summary, func(ctx context.Context, tx *database.Tx, call invocation) error {
		record, err := loan.GetByReference(ctx, tx.DB, call.args[0])
		if err != nil {
			return err
		}
		if err := decide(ctx, tx, call, record.ID); err != nil {
			return err
		}
		record, err = loan.GetByReference(ctx, tx.DB, record.Reference)
		call.printRow(fmt.Sprintf("Loan %s of %d RWF has status %s.", record.Reference, record.Amount, record.Status))
		return err
	})
}

func (f commandFactory) newLoanListCommand() *cobra.Command {
	var status, cursor string
	command := f.newQuery("list", "List loans, newest first", func(ctx context.Context, call invocation) error {
		statuses, ok := loanStatusFilters[status]
		if !ok {
			return fmt.Errorf("status %q is not one of %v", status, slices.Sorted(maps.Keys(loanStatusFilters)))
		}
		loans, err := loan.ListByStatus(ctx, call.DB, statuses, page.Request{Cursor: cursor})
		call.printRow("REFERENCE", "APPLIED", "STATUS", "PRODUCT", "AMOUNT", "MONTHS", "OUTSTANDING", "LATE")
		for _, record := range loans.Items {
			due, _ := record.Installments.FindNextDue(call.Clock.Now())
			call.printRow(record.Reference, record.CreatedAt, record.Status, record.ProductName.En, record.Amount, record.TermMonths,
				record.Installments.SumOutstanding(), due.IsLate())
		}
		if loans.NextCursor != "" {
			call.printRow("Next page: --cursor " + loans.NextCursor)
		}
		return err
	})
	command.Flags().StringVar(&status, "status", "undecided", "undecided, or one status")
	command.Flags().StringVar(&cursor, "cursor", "", "the page to list")
	return command
}

func showLoan(ctx context.Context, call invocation) error {
	record, err := loan.GetByReference(ctx, call.DB, call.args[0])
	if err != nil {
		return err
	}
	call.printRow("Loan", record.Reference+", "+record.ProductName.En)
	call.printRow("Terms", fmt.Sprintf("%d RWF over %d months at %s a month; fee %d, total to repay %d",
		record.Amount, record.TermMonths, formatPercent(record.MonthlyRateBasisPoints), record.Fee, record.CalculateTotal()))
	call.printRow("Purpose", record.Purpose)
	if business := record.Business; business != nil {
		call.printRow("Business", fmt.Sprintf("%s; %s in %s; monthly sales %d; TIN %q", business.Name, business.Sector, business.District, business.MonthlySales, business.TIN))
	}
	for _, change := range record.Timeline {
		call.printRow(change.Status, change.At)
	}
	if record.RejectionReason != "" {
		call.printRow("Reason", record.RejectionReason)
	}
	if record.SponsorID.Valid {
		sponsor, err := user.Get(ctx, call.DB, record.SponsorID.UUID)
		if err != nil {
			return err
		}
		call.printRow("Sponsor", fmt.Sprintf("%s; interest share %s; paid fee %d", sponsor.FullName, formatPercent(record.SponsorShareBasisPoints), record.SponsoredFee))
	}
	for _, installment := range record.Installments {
		call.printRow(fmt.Sprintf("Installment %d", installment.Number), fmt.Sprintf("%s: %d of %d paid; %s",
			installment.DueDate.Format(time.DateOnly), installment.PaidAmount, installment.GetAmount(), installment.GetStatus(call.Clock.Now())))
	}
	return printBorrower(ctx, call, record.UserID)
}

// printBorrower prints what a reviewer needs to know of the borrower today.
func printBorrower(ctx context.Context, call invocation, userID uuid.UUID) error {
	borrower, err := user.Get(ctx, call.DB, userID)
	if err != nil {
		return err
	}
	wallet, err := ledger.GetWallet(ctx, call.DB, userID)
	if err != nil {
		return err
	}
	overview, err := call.Loans.GetOverview(ctx, userID)
	call.printRow("Borrower", fmt.Sprintf("%s, %s; language %s", borrower.FullName, borrower.Phone, borrower.Language))
	call.printRow("Customer since", borrower.CreatedAt)
	call.printRow("Wallet", fmt.Sprintf("%s; balance %d; PIN reset cap %t", wallet.Status, wallet.Balance, wallet.IsCapped(call.Clock.Now())))
	for _, record := range slices.Concat(overview.ActiveLoans, overview.ClosedLoans) {
		due, _ := record.Installments.FindNextDue(call.Clock.Now())
		call.printRow("Borrower's loan", fmt.Sprintf("%s of %d; %s; outstanding %d; late %t",
			record.Reference, record.Amount, record.Status, record.Installments.SumOutstanding(), due.IsLate()))
	}
	return err
}
