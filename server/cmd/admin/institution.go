package main

import (
	"context"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/transfer"
)

func (f commandFactory) newInstitutionCommand() *cobra.Command {
	return newGroupCommand("institution", "Manage the banks and partner e-wallets that customers can send to",
		f.newQuery("list", "List every bank and partner e-wallet", listInstitutions),
		f.newChange("add <bank|ewallet> <code> <name>", "Add an institution, or rename and enable an existing one", addInstitution),
		f.newChange("disable <code>", "Refuse new transfers to an institution", disableInstitution),
	)
}

func listInstitutions(ctx context.Context, call invocation) error {
	institutions, err := transfer.ListInstitutions(ctx, call.DB)
	if err != nil {
		return err
	}
	call.printRow("KIND", "CODE", "NAME", "ACTIVE")
	for _, institution := range institutions {
		call.printRow(institution.Destination, institution.Code, institution.Name, institution.IsActive)
	}
	return nil
}

func addInstitution(ctx context.Context, tx *database.Tx, call invocation) error {
	institution, err := transfer.AddInstitution(ctx, tx, payment.Destination(call.args[0]), call.args[1], call.args[2])
	call.printRow("Customers can send to " + institution.Name + ".")
	return err
}

func disableInstitution(ctx context.Context, tx *database.Tx, call invocation) error {
	call.printRow("New transfers to " + call.args[0] + " are refused.")
	return transfer.DisableInstitution(ctx, tx, call.args[0])
}
