package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"agaseke/server/internal/ledger"
)

func newLedgerCommand() *cobra.Command {
	return newGroupCommand("ledger", "Inspect the ledger", &cobra.Command{
		Use:   "verify",
		Short: "Check postings, balances and clearing; exit with status 1 on a violation",
		Args:  cobra.NoArgs,
		RunE:  runWithDatabase(verifyLedger),
	})
}

func verifyLedger(command *cobra.Command, db *gorm.DB) error {
	violations, err := ledger.Verify(command.Context(), db)
	if err != nil {
		return err
	}
	for _, violation := range violations {
		fmt.Fprintln(command.OutOrStdout(), violation)
	}
	if len(violations) > 0 {
		return fmt.Errorf("ledger violations: %d", len(violations))
	}
	fmt.Fprintln(command.OutOrStdout(), "The ledger is consistent.")
	return nil
}
