package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
)

const maxDailyLimit = 100_000_000

// walletChange edits a locked wallet, or refuses.
type walletChange func(ctx context.Context, tx *database.Tx, call invocation, wallet *ledger.Wallet) error

func (f commandFactory) newWalletCommand() *cobra.Command {
	return newGroupCommand("wallet", "Restrict or release a customer's wallet",
		f.newWalletChange("freeze <phone>", "Block payments and cash-outs; the wallet still receives", "wallet.frozen",
			createStatusChange(ledger.WalletActive, ledger.WalletFrozen)),
		f.newWalletChange("unfreeze <phone>", "Allow payments again", "wallet.unfrozen",
			createStatusChange(ledger.WalletFrozen, ledger.WalletActive)),
		f.newWalletChange("set-limit <phone> <amount>", "Set the daily limit", "wallet.limitChanged", setDailyLimit),
		f.newWalletChange("lift-cap <phone> <device-id>", "Lift the PIN reset cap of a verified customer who holds the device",
			"wallet.capLifted", liftCap),
	)
}

// newWalletChange returns a command that changes the wallet of <phone>, and sends its holder messageID.
func (f commandFactory) newWalletChange(usage, summary, messageID string, change walletChange) *cobra.Command {
	return f.newChange(usage, summary, func(ctx context.Context, tx *database.Tx, call invocation) error {
		customer, err := getCustomer(ctx, tx.DB, call.args[0])
		if err != nil {
			return err
		}
		wallets, err := ledger.LockWallets(ctx, tx, customer.ID)
		if err != nil {
			return err
		}
		wallet := wallets[customer.ID]
		if err := change(ctx, tx, call, &wallet); err != nil {
			return err
		}
		if err := ledger.SaveRestrictions(ctx, tx, wallet); err != nil {
			return err
		}
		call.printRow("Name", customer.FullName)
		printWallet(call, wallet)
		return call.Notifications.Notify(ctx, tx, notification.Request{
			UserID:      customer.ID,
			Category:    notification.CategoryAccount,
			MessageID:   messageID,
			Data:        map[string]any{"DailyLimit": wallet.DailyOutLimit},
			ChangedTags: []string{event.TagWallet},
			SMS:         notification.SMSAlways,
		})
	})
}

func createStatusChange(expectedStatus, newStatus ledger.WalletStatus) walletChange {
	return func(_ context.Context, _ *database.Tx, _ invocation, wallet *ledger.Wallet) error {
		if wallet.Status != expectedStatus {
			return fmt.Errorf("wallet is %s, expected %s", wallet.Status, expectedStatus)
		}
		wallet.Status = newStatus
		return nil
	}
}

func setDailyLimit(_ context.Context, _ *database.Tx, call invocation, wallet *ledger.Wallet) (err error) {
	wallet.DailyOutLimit, err = parseFrancs("amount", call.args[1], maxDailyLimit)
	return err
}

func liftCap(ctx context.Context, tx *database.Tx, call invocation, wallet *ledger.Wallet) error {
	deviceID, err := parseUUID("device-id", call.args[1])
	if err != nil {
		return err
	}
	if !wallet.IsCapped(call.Clock.Now()) {
		return errors.New("wallet has no PIN reset cap")
	}
	wallet.CappedUntil = nil
	wallet.IsCappedUntilVerification = false
	return auth.VerifyDevice(ctx, tx, wallet.UserID, deviceID)
}
