package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/payment"
)

func (c businessCommands) newPayoutAccountCommand() *cobra.Command {
	var bankCode string
	command := c.newBusinessChange("set-payout-account <code> <account>", "Set the mobile money number or bank account of its payouts",
		func(ctx context.Context, tx *database.Tx, call invocation, business merchant.Business) error {
			holderName, err := call.Merchants.SetPayoutAccount(ctx, tx.DB, business.ID, call.args[1], bankCode)
			call.printRow(fmt.Sprintf("Payouts of %s go to the account of %s.", business.Name, holderName))
			return err
		})
	command.Flags().StringVar(&bankCode, "bank", "", "the bank's BIC; without it, the account is a mobile money number")
	return command
}

func payOutBusiness(ctx context.Context, tx *database.Tx, call invocation, business merchant.Business) error {
	amount, err := parseFrancs("amount", call.args[1], payment.MaxAmount)
	if err != nil {
		return err
	}
	transaction, err := call.Merchants.PayOut(ctx, tx, business, amount, call.args[2])
	if err != nil {
		return err
	}
	call.printRow(fmt.Sprintf("Payout %s of %d RWF to %s is pending.", transaction.Reference, amount, transaction.Counterparty))
	return nil
}

func showBusiness(ctx context.Context, call invocation, business merchant.Business) error {
	balance, err := ledger.SumEntries(ctx, call.DB, business.GetAccount())
	if err != nil {
		return err
	}
	payouts, err := merchant.ListPayouts(ctx, call.DB, business.ID)
	if err != nil {
		return err
	}
	call.printRow("Name", business.Name)
	call.printRow("Active", business.IsActive)
	call.printRow("Balance", balance)
	call.printRow("Payout account", business.PayoutAccount.Number, business.PayoutAccount.InstitutionCode)
	call.printRow()
	call.printRow("TIME", "LABEL", "REFERENCE", "ACCOUNT", "AMOUNT", "STATUS", "FAILURE")
	for _, payout := range payouts {
		call.printRow(payout.CreatedAt, payout.Label, payout.Reference, payout.Counterparty, payout.Amount, payout.Status, payout.FailureReason)
	}
	return nil
}
