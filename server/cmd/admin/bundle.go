package main

import (
	"context"
	"errors"
	"fmt"
	"regexp"

	"github.com/spf13/cobra"
	"github.com/spf13/pflag"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/database"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
)

const maxValidityDays = 366

var bundleCodePattern = regexp.MustCompile(`^[\w.-]{1,40}$`)

func (f commandFactory) newBundleCommand() *cobra.Command {
	return newGroupCommand("bundle", "Manage the bundle catalog",
		f.newQuery("list", "List the bundles, withdrawn ones included", listBundles),
		f.newBundleAddCommand(),
		f.newBundleChangeCommand(),
		f.newBundleSaleCommand("withdraw <code>", "Stop selling a bundle", false),
		f.newBundleSaleCommand("restore <code>", "Sell a withdrawn bundle again", true),
	)
}

func listBundles(ctx context.Context, call invocation) error {
	bundles, err := catalog.ListBundles(ctx, call.DB)
	printBundles(call, bundles...)
	return err
}

func (f commandFactory) newBundleAddCommand() *cobra.Command {
	bundle := catalog.Bundle{IsOnSale: true}
	command := f.newChange("add <code> <network> <kind>", "Add a voice or data bundle under the network's product code",
		func(ctx context.Context, tx *database.Tx, call invocation) error {
			bundle.Code, bundle.Network, bundle.Kind = call.args[0], phone.Network(call.args[1]), catalog.BundleKind(call.args[2])
			if err := checkBundle(&bundle); err != nil {
				return err
			}
			result := tx.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&bundle)
			if result.Error == nil && result.RowsAffected == 0 {
				return fmt.Errorf("bundle %q already exists", bundle.Code)
			}
			printBundles(call, bundle)
			return result.Error
		})
	addBundleFlags(command.Flags(), &bundle)
	return command
}

func (f commandFactory) newBundleChangeCommand() *cobra.Command {
	var command *cobra.Command
	var changes catalog.Bundle
	command = f.newChange("change <code>", "Change a bundle's name, validity or price",
		func(ctx context.Context, tx *database.Tx, call invocation) error {
			return updateBundle(ctx, tx, call, func(bundle *catalog.Bundle) {
				copyIfChanged(command.Flags(), "name", &bundle.Name, changes.Name)
				copyIfChanged(command.Flags(), "days", &bundle.ValidityDays, changes.ValidityDays)
				copyIfChanged(command.Flags(), "price", &bundle.Price, changes.Price)
			})
		})
	addBundleFlags(command.Flags(), &changes)
	command.MarkFlagsOneRequired("name", "days", "price")
	return command
}

func (f commandFactory) newBundleSaleCommand(usage, summary string, isOnSale bool) *cobra.Command {
	return f.newChange(usage, summary, func(ctx context.Context, tx *database.Tx, call invocation) error {
		return updateBundle(ctx, tx, call, func(bundle *catalog.Bundle) { bundle.IsOnSale = isOnSale })
	})
}

func addBundleFlags(flags *pflag.FlagSet, bundle *catalog.Bundle) {
	flags.StringVar(&bundle.Name, "name", "", `the name shown in every language, such as "3 GB"`)
	flags.IntVar(&bundle.ValidityDays, "days", 0, "validity in days")
	flags.Int64Var(&bundle.Price, "price", 0, "price in RWF")
}

// updateBundle applies change to the bundle that the first argument names.
func updateBundle(ctx context.Context, tx *database.Tx, call invocation, change func(*catalog.Bundle)) error {
	bundle, err := gorm.G[catalog.Bundle](tx.DB, database.RowLock).Where("code = ?", call.args[0]).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("bundle %q does not exist", call.args[0])
	}
	if err != nil {
		return err
	}
	change(&bundle)
	if err := checkBundle(&bundle); err != nil {
		return err
	}
	printBundles(call, bundle)
	return tx.WithContext(ctx).Save(&bundle).Error
}

// checkBundle validates the bundle and normalizes its name.
func checkBundle(bundle *catalog.Bundle) (err error) {
	switch {
	case !bundleCodePattern.MatchString(bundle.Code):
		return fmt.Errorf("code %q is not 1 to 40 letters, digits, dots, hyphens or underscores", bundle.Code)
	case bundle.Kind != catalog.BundleVoice && bundle.Kind != catalog.BundleData:
		return fmt.Errorf("kind %q is not %s or %s", bundle.Kind, catalog.BundleVoice, catalog.BundleData)
	case bundle.ValidityDays < 1 || bundle.ValidityDays > maxValidityDays:
		return fmt.Errorf("--days %d is not from 1 to %d", bundle.ValidityDays, maxValidityDays)
	case bundle.Price < 1 || bundle.Price > payment.MaxAmount:
		return fmt.Errorf("--price %d is not from 1 to %d", bundle.Price, payment.MaxAmount)
	}
	bundle.Name, err = parseCatalogLabel("--name", bundle.Name)
	return errors.Join(err, checkNetwork(bundle.Network))
}

func printBundles(call invocation, bundles ...catalog.Bundle) {
	call.printRow("CODE", "NETWORK", "KIND", "NAME", "DAYS", "PRICE", "STATUS")
	for _, bundle := range bundles {
		status := "withdrawn"
		if bundle.IsOnSale {
			status = "on sale"
		}
		call.printRow(bundle.Code, bundle.Network, bundle.Kind, bundle.Name, bundle.ValidityDays, bundle.Price, status)
	}
}
