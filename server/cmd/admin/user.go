package main

import (
	"context"

	"github.com/spf13/cobra"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/page"
)

const shownTransactionCount = 20

func (f commandFactory) newUserCommand() *cobra.Command {
	return newGroupCommand("user", "Look up customers",
		f.newQuery("show <phone>", "Show a customer's wallet, devices and newest transactions", showUser),
	)
}

func showUser(ctx context.Context, call invocation) error {
	customer, err := getCustomer(ctx, call.DB, call.args[0])
	if err != nil {
		return err
	}
	wallet, err := ledger.GetWallet(ctx, call.DB, customer.ID)
	if err != nil {
		return err
	}
	devices, err := auth.ListUserDevices(ctx, call.DB, customer.ID)
	if err != nil {
		return err
	}
	transactions, err := call.Payments.ListTransactions(ctx, customer.ID, page.Request{Limit: shownTransactionCount})
	if err != nil {
		return err
	}

	call.printRow("Name", customer.FullName)
	call.printRow("Phone", customer.Phone)
	call.printRow("National ID", "ends in "+customer.NationalID[len(customer.NationalID)-4:])
	call.printRow("Language", customer.Language)
	call.printRow("Signed up", customer.CreatedAt)
	printWallet(call, wallet)
	call.printRow()
	call.printRow("DEVICE", "NAME", "PLATFORM", "ADDED", "LAST SEEN", "PROVISIONAL")
	for _, device := range devices {
		call.printRow(device.ID, device.Name, device.Platform, device.CreatedAt, device.LastSeenAt, device.IsProvisional)
	}
	call.printRow()
	call.printRow("REFERENCE", "TIME", "TYPE", "DIRECTION", "STATUS", "AMOUNT", "FEE", "COUNTERPARTY")
	for _, item := range transactions.Items {
		call.printRow(item.Reference, item.CreatedAt, item.Type, item.Direction, item.Status, item.Amount, item.Fee, item.Counterparty)
	}
	return nil
}

func printWallet(call invocation, wallet ledger.Wallet) {
	call.printRow("Wallet", wallet.Status)
	call.printRow("Balance", wallet.Balance)
	call.printRow("Daily limit", wallet.DailyOutLimit)
	switch {
	case wallet.IsCappedUntilVerification:
		call.printRow("PIN reset cap", "until verification")
	case wallet.IsCapped(call.Clock.Now()):
		call.printRow("PIN reset cap", "until "+formatTime(*wallet.CappedUntil))
	default:
		call.printRow("PIN reset cap", "none")
	}
}
