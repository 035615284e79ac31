package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/partner"
)

func (f commandFactory) newPartnerCommand() *cobra.Command {
	return newGroupCommand("partner", "Manage the partners who sponsor loans",
		f.newQuery("list", "List the partners, with their loans and unpaid fees", listPartners),
		f.newChange("add <phone>", "Make an account holder a partner", addPartner),
		f.newChange("remove <phone>", "End a partnership and close its programs", removePartner),
	)
}

func listPartners(ctx context.Context, call invocation) error {
	partners, err := partner.List(ctx, call.DB)
	if err != nil {
		return err
	}
	call.printRow("PHONE", "NAME", "ACTIVE LOANS", "LATE LOANS", "OUTSTANDING", "UNPAID FEES")
	for _, account := range partners {
		totals, err := call.Loans.SumSponsored(ctx, account.ID)
		if err != nil {
			return err
		}
		unpaidAmount, err := ledger.SumEntries(ctx, call.DB, ledger.GetPartnerAccount(account.ID))
		if err != nil {
			return err
		}
		call.printRow(account.Phone, account.FullName, totals.ActiveLoanCount, totals.LateLoanCount, totals.OutstandingAmount, unpaidAmount)
	}
	return nil
}

func addPartner(ctx context.Context, tx *database.Tx, call invocation) error {
	account, err := getCustomer(ctx, tx.DB, call.args[0])
	if err != nil {
		return err
	}
	call.printRow(account.FullName + " is a partner.")
	return call.Partners.Add(ctx, tx, account.ID)
}

func removePartner(ctx context.Context, tx *database.Tx, call invocation) error {
	account, err := getCustomer(ctx, tx.DB, call.args[0])
	if err != nil {
		return err
	}
	if _, err := ledger.LockWallets(ctx, tx, account.ID); err != nil {
		return err
	}
	obligations, err := loan.GetObligations(ctx, tx.DB, account.ID)
	if err != nil {
		return err
	}
	if obligations.HasActiveSponsoredLoan || obligations.HasUnpaidPartnerFees {
		return fmt.Errorf("partner %s has an active sponsored loan or unpaid fees; close their programs instead", account.Phone)
	}
	call.printRow(account.FullName + " is not a partner.")
	return call.Partners.Remove(ctx, tx, account.ID)
}
