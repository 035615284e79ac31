package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
)

// businessCommands builds the commands that merchants and agents have in common.
type businessCommands struct {
	commandFactory
	kind merchant.Kind
}

func (f commandFactory) newMerchantCommand() *cobra.Command {
	commands := businessCommands{commandFactory: f, kind: merchant.KindMerchant}
	return newGroupCommand("merchant", "Manage merchants", append(commands.listCommands(), commands.newQRCommand())...)
}

func (f commandFactory) newAgentCommand() *cobra.Command {
	commands := businessCommands{commandFactory: f, kind: merchant.KindAgent}
	return newGroupCommand("agent", "Manage cash-out agents", commands.listCommands()...)
}

func (c businessCommands) listCommands() []*cobra.Command {
	return []*cobra.Command{
		c.newCreateCommand(),
		c.newListCommand(),
		c.newBusinessChange("activate <code>", "Accept its customers and its API key again", createActivation(true)),
		c.newBusinessChange("deactivate <code>", "Refuse its customers and its API key", createActivation(false)),
		c.newBusinessChange("rotate-key <code>", "Replace its API key; the old key stops working at once", rotateAPIKey),
		c.newPayoutAccountCommand(),
		c.newBusinessChange("pay-out <code> <amount> <label>", "Send money to its payout account, once per label", payOutBusiness),
		c.newBusinessQuery("show <code>", "Show its balance, payout account and latest payouts", showBusiness),
	}
}

type businessChange func(ctx context.Context, tx *database.Tx, call invocation, business merchant.Business) error

// newBusinessChange is newChange for a command whose first argument is a business's code.
func (c businessCommands) newBusinessChange(usage, summary string, run businessChange) *cobra.Command {
	return c.newChange(usage, summary, func(ctx context.Context, tx *database.Tx, call invocation) error {
		business, err := merchant.GetByCode(ctx, tx.DB, c.kind, call.args[0])
		if err != nil {
			return err
		}
		return run(ctx, tx, call, business)
	})
}

// newBusinessQuery is newQuery for a command whose first argument is a business's code.
func (c businessCommands) newBusinessQuery(usage, summary string, run func(context.Context, invocation, merchant.Business) error) *cobra.Command {
	return c.newQuery(usage, summary, func(ctx context.Context, call invocation) error {
		business, err := merchant.GetByCode(ctx, call.DB, c.kind, call.args[0])
		if err != nil {
			return err
		}
		return run(ctx, call, business)
	})
}

func (c businessCommands) newCreateCommand() *cobra.Command {
	var city string
	command := c.newChange("create <code> <name>", "Create one with a 6-digit code, and print its API key", func(ctx context.Context, tx *database.Tx, call invocation) error {
		apiKey := merchant.GenerateAPIKey(c.kind)
		business, err := merchant.Create(ctx, tx.DB, merchant.Registration{
			Kind:      c.kind,
			Code:      call.args[0],
			Name:      call.args[1],
			City:      city,
			APIKey:    apiKey,
			CreatedAt: call.Clock.Now(),
		})
		printAPIKey(call, business, apiKey)
		return err
	})
	command.Flags().StringVar(&city, "city", "Kigali", "where it trades")
	return command
}

func (c businessCommands) newListCommand() *cobra.Command {
	var afterCode string
	command := c.newQuery("list", "List them by code, with what each is owed", func(ctx context.Context, call invocation) error {
		businesses, err := merchant.List(ctx, call.DB, c.kind, afterCode)
		if err != nil {
			return err
		}
		call.printRow("CODE", "NAME", "CITY", "ACTIVE", "BALANCE")
		for _, business := range businesses {
			balance, err := ledger.SumEntries(ctx, call.DB, business.GetAccount())
			if err != nil {
				return err
			}
			call.printRow(business.Code, business.Name, business.City, business.IsActive, balance)
		}
		if len(businesses) == merchant.ListPageSize {
			call.printRow("Next page: --after " + businesses[len(businesses)-1].Code)
		}
		return nil
	})
	command.Flags().StringVar(&afterCode, "after", "", "the last code of the previous page")
	return command
}

func createActivation(isActive bool) businessChange {
	return func(ctx context.Context, tx *database.Tx, call invocation, business merchant.Business) error {
		call.printRow(fmt.Sprintf("%s (%s) active: %t", business.Name, business.Code, isActive))
		return merchant.SetActive(ctx, tx.DB, business.ID, isActive)
	}
}

func rotateAPIKey(ctx context.Context, tx *database.Tx, call invocation, business merchant.Business) error {
	apiKey := merchant.GenerateAPIKey(business.Kind)
	printAPIKey(call, business, apiKey)
	return merchant.SetAPIKey(ctx, tx.DB, business.ID, apiKey)
}

func printAPIKey(call invocation, business merchant.Business, apiKey string) {
	call.printRow(fmt.Sprintf("API key of %s (%s), shown only now:", business.Name, business.Code))
	call.printRow(apiKey)
}
