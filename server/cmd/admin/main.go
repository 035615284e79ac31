// Command admin is the operations staff's command line. Each command group has its own file.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"agaseke/server/cmd/internal/release"
	"agaseke/server/internal/app"
	"agaseke/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand(commandFactory{openApp: openReleaseApp}).ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func openReleaseApp() (*app.App, func(), error) {
	settings, err := release.LoadSettings()
	if err != nil {
		return nil, nil, err
	}
	return release.OpenApp(settings)
}

func newRootCommand(factory commandFactory) *cobra.Command {
	root := newGroupCommand("admin", "Operate an Agaseke deployment",
		factory.newAuditCommand(),
		factory.newAgentCommand(),
		factory.newMerchantCommand(),
		factory.newBundleCommand(),
		factory.newNetworkCommand(),
		factory.newInstitutionCommand(),
		factory.newFeeCommand(),
		factory.newPaymentCommand(),
		factory.newUserCommand(),
		factory.newWalletCommand(),
		newLedgerCommand(),
		factory.newLoanCommand(),
		factory.newPartnerCommand(),
		factory.newProductCommand(),
		factory.newProgramCommand(),
		factory.newPromotionCommand(),
		factory.newTicketCommand(),
	)
	root.SilenceUsage = true
	return root
}

// newGroupCommand returns a command that only holds subcommands. Without Args and RunE,
// cobra would answer a misspelled subcommand with help and exit status 0.
func newGroupCommand(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// runWithDatabase adapts a command that needs only DATABASE_URL.
func runWithDatabase(run func(command *cobra.Command, db *gorm.DB) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, _ []string) error {
		settings, err := env.ParseAs[release.DatabaseSettings]()
		if err != nil {
			return err
		}
		db, err := release.OpenDatabase(settings)
		if err != nil {
			return err
		}
		defer database.Close(db)
		return run(command, db)
	}
}
