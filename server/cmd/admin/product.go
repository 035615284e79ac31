package main

import (
	"context"

	"github.com/spf13/cobra"
	"github.com/spf13/pflag"

	"agaseke/server/internal/database"
	"agaseke/server/internal/loan"
)

func (f commandFactory) newProductCommand() *cobra.Command {
	return newGroupCommand("product", "Manage the loan products",
		f.newQuery("list", "List the products, withdrawn ones included", listProducts),
		f.newProductAddCommand(),
		f.newProductChangeCommand(),
	)
}

func listProducts(ctx context.Context, call invocation) error {
	products, err := loan.ListProducts(ctx, call.DB)
	call.printRow("CODE", "NAME", "BUSINESS", "MINIMUM", "MAXIMUM", "MONTHS", "MONTHLY RATE", "FEE", "OFFERED")
	for _, product := range products {
		call.printRow(product.Code, product.Name.En, product.IsBusiness, product.MinAmount, product.MaxAmount, product.FormatTerms(),
			formatPercent(product.MonthlyRateBasisPoints), formatPercent(product.FeeBasisPoints), product.IsOffered)
	}
	return err
}

func (f commandFactory) newProductAddCommand() *cobra.Command {
	var product loan.Product
	command := f.newChange("add <code>", "Add a product", func(ctx context.Context, tx *database.Tx, call invocation) error {
		product.Code = call.args[0]
		call.printRow("Added product " + product.Code + ".")
		return loan.SaveProduct(ctx, tx, product)
	})
	addProductFlags(command.Flags(), &product)
	// Without this, a forgotten flag would offer an interest-free loan.
	cobra.CheckErr(command.MarkFlagRequired("monthly-rate"))
	return command
}

func (f commandFactory) newProductChangeCommand() *cobra.Command {
	var command *cobra.Command
	var changes loan.Product
	command = f.newChange("change <code>", "Change a product for new applications", func(ctx context.Context, tx *database.Tx, call invocation) error {
		call.printRow("Changed product " + call.args[0] + ".")
		return loan.UpdateProduct(ctx, tx, call.args[0], func(product *loan.Product) {
			flags := command.Flags()
			copyIfChanged(flags, "name-en", &product.Name.En, changes.Name.En)
			copyIfChanged(flags, "name-fr", &product.Name.Fr, changes.Name.Fr)
			copyIfChanged(flags, "name-rw", &product.Name.Rw, changes.Name.Rw)
			copyIfChanged(flags, "business", &product.IsBusiness, changes.IsBusiness)
			copyIfChanged(flags, "min-amount", &product.MinAmount, changes.MinAmount)
			copyIfChanged(flags, "max-amount", &product.MaxAmount, changes.MaxAmount)
			copyIfChanged(flags, "months", &product.TermsMonths, changes.TermsMonths)
			copyIfChanged(flags, "monthly-rate", &product.MonthlyRateBasisPoints, changes.MonthlyRateBasisPoints)
			copyIfChanged(flags, "fee", &product.FeeBasisPoints, changes.FeeBasisPoints)
			copyIfChanged(flags, "offered", &product.IsOffered, changes.IsOffered)
		})
	})
	addProductFlags(command.Flags(), &changes)
	return command
}

func addProductFlags(flags *pflag.FlagSet, product *loan.Product) {
	flags.StringVar(&product.Name.En, "name-en", "", "name in English")
	flags.StringVar(&product.Name.Fr, "name-fr", "", "name in French")
	flags.StringVar(&product.Name.Rw, "name-rw", "", "name in Kinyarwanda")
	flags.BoolVar(&product.IsBusiness, "business", false, "ask for business details")
	flags.Int64Var(&product.MinAmount, "min-amount", 0, "smallest loan in RWF")
	flags.Int64Var(&product.MaxAmount, "max-amount", 0, "largest loan in RWF")
	flags.IntSliceVar(&product.TermsMonths, "months", nil, "terms in months, such as 3,6,12")
	flags.Var((*percentFlag)(&product.MonthlyRateBasisPoints), "monthly-rate", "flat interest a month")
	flags.Var((*percentFlag)(&product.FeeBasisPoints), "fee", "fee deducted at disbursement")
	flags.BoolVar(&product.IsOffered, "offered", true, "accept applications")
}
