package main

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/database"
	"agaseke/server/internal/deletion"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/transfer"
)

var freeTypes = []payment.Type{payment.TypeTopUp, payment.TypeLoanRepayment, deletion.TypeClosingTransfer}

func (f commandFactory) newFeeCommand() *cobra.Command {
	return newGroupCommand("fee", "Edit the fee table",
		f.newQuery("list", "List the tiers of every fee type", listFees),
		f.newChange("set <fee-type> <from-amount> <fee>", "Set the fee from an amount up to the next tier", setFee),
		f.newChange("remove <fee-type> <from-amount>", "Remove a tier; the tier below then covers its amounts", removeFee),
	)
}

func listFees(ctx context.Context, call invocation) error {
	tiers, err := catalog.ListFeeTiers(ctx, call.DB)
	if err != nil {
		return err
	}
	call.printRow("FEE TYPE", "FROM", "FEE")
	for _, feeType := range listFeeTypes(call.Payments) {
		// Amounts below the first stored tier are free.
		if !slices.ContainsFunc(tiers, func(tier catalog.FeeTier) bool { return tier.PaymentType == feeType && tier.MinAmount == 0 }) {
			call.printRow(feeType, 0, 0)
		}
		for _, tier := range tiers {
			if tier.PaymentType == feeType {
				call.printRow(feeType, tier.MinAmount, tier.Fee)
			}
		}
	}
	return nil
}

func setFee(ctx context.Context, tx *database.Tx, call invocation) error {
	tier, err := parseFeeTier(call)
	if err != nil {
		return err
	}
	if tier.Fee, err = parseFrancs("fee", call.args[2], payment.MaxAmount); err != nil {
		return err
	}
	call.printRow(fmt.Sprintf("%s costs %d RWF from %d RWF.", tier.PaymentType, tier.Fee, tier.MinAmount))
	return catalog.SetFeeTier(ctx, tx.DB, tier)
}

func removeFee(ctx context.Context, tx *database.Tx, call invocation) error {
	tier, err := parseFeeTier(call)
	if err != nil {
		return err
	}
	call.printRow(fmt.Sprintf("Removed the %s tier from %d RWF.", tier.PaymentType, tier.MinAmount))
	return catalog.RemoveFeeTier(ctx, tx.DB, tier.PaymentType, tier.MinAmount)
}

// parseFeeTier reads the <fee-type> and <from-amount> arguments.
func parseFeeTier(call invocation) (tier catalog.FeeTier, err error) {
	tier.PaymentType = call.args[0]
	if feeTypes := listFeeTypes(call.Payments); !slices.Contains(feeTypes, tier.PaymentType) {
		return tier, fmt.Errorf("fee-type %q is not one of %s", tier.PaymentType, strings.Join(feeTypes, ", "))
	}
	tier.MinAmount, err = parseFrancs("from-amount", call.args[1], payment.MaxAmount)
	return tier, err
}

// listFeeTypes returns what can carry a fee.
func listFeeTypes(payments *payment.Service) []string {
	var feeTypes []string
	for _, definition := range payments.ListDefinitions() {
		switch {
		case definition.Type == transfer.Type:
			for _, destination := range payment.Destinations {
				feeTypes = append(feeTypes, payment.GetFeeType(definition.Type, destination))
			}
		case !slices.Contains(freeTypes, definition.Type):
			feeTypes = append(feeTypes, payment.GetFeeType(definition.Type, ""))
		}
	}
	slices.Sort(feeTypes)
	return feeTypes
}
