package main

import (
	"context"

	"github.com/spf13/cobra"
	"github.com/spf13/pflag"

	"agaseke/server/internal/database"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/user"
)

func (f commandFactory) newProgramCommand() *cobra.Command {
	return newGroupCommand("program", "Manage the terms on which partners sponsor loans",
		f.newQuery("list", "List the programs, closed ones included", listPrograms),
		f.newProgramAddCommand(),
		f.newProgramChangeCommand(),
	)
}

func listPrograms(ctx context.Context, call invocation) error {
	programs, err := partner.ListPrograms(ctx, call.DB)
	if err != nil {
		return err
	}
	call.printRow("CODE", "PARTNER", "PHONE", "INTEREST SHARE", "PAYS LOAN FEE", "OPEN")
	for _, program := range programs {
		account, err := user.Get(ctx, call.DB, program.PartnerID)
		if err != nil {
			return err
		}
		call.printRow(program.Code, account.FullName, account.Phone, formatPercent(program.InterestShareBasisPoints), program.PaysLoanFee, program.IsOpen)
	}
	return nil
}

func (f commandFactory) newProgramAddCommand() *cobra.Command {
	var program partner.Program
	command := f.newChange("add <code> <phone>", "Add a program for a partner", func(ctx context.Context, tx *database.Tx, call invocation) error {
		account, err := getCustomer(ctx, tx.DB, call.args[1])
		if err != nil {
			return err
		}
		program.Code, program.PartnerID = call.args[0], account.ID
		call.printRow("Added program " + program.Code + " for " + account.FullName + ".")
		return partner.CreateProgram(ctx, tx, program)
	})
	addProgramFlags(command.Flags(), &program)
	cobra.CheckErr(command.MarkFlagRequired("interest-share"))
	return command
}

func (f commandFactory) newProgramChangeCommand() *cobra.Command {
	var command *cobra.Command
	var changes partner.Program
	command = f.newChange("change <code>", "Change a program for new approvals", func(ctx context.Context, tx *database.Tx, call invocation) error {
		call.printRow("Changed program " + call.args[0] + ".")
		return partner.UpdateProgram(ctx, tx, call.args[0], func(program *partner.Program) {
			copyIfChanged(command.Flags(), "interest-share", &program.InterestShareBasisPoints, changes.InterestShareBasisPoints)
			copyIfChanged(command.Flags(), "pays-loan-fee", &program.PaysLoanFee, changes.PaysLoanFee)
			copyIfChanged(command.Flags(), "open", &program.IsOpen, changes.IsOpen)
		})
	})
	addProgramFlags(command.Flags(), &changes)
	return command
}

func addProgramFlags(flags *pflag.FlagSet, program *partner.Program) {
	flags.Var((*percentFlag)(&program.InterestShareBasisPoints), "interest-share", "the partner's share of repaid interest")
	flags.BoolVar(&program.PaysLoanFee, "pays-loan-fee", false, "the partner's wallet pays the borrower's loan fee")
	flags.BoolVar(&program.IsOpen, "open", true, "sponsor new loans")
}
