package main

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
)

const (
	tokenDigitCount = 20
	maxTokenCount   = 3
)

var unitsPattern = regexp.MustCompile(`^\d+(\.\d+)?$`)

func (f commandFactory) newSettleCommand() *cobra.Command {
	var tokens []string
	var units string
	usage := "settle <operation-id> <success|failed> <provider-reference>"
	command := f.newChange(usage, "Apply the result that the provider confirmed", func(ctx context.Context, tx *database.Tx, call invocation) error {
		id, err := parseUUID("operation-id", call.args[0])
		if err != nil {
			return err
		}
		status := operation.Status(call.args[1])
		if status != operation.StatusSuccess && status != operation.StatusFailed {
			return fmt.Errorf("result %q is not success or failed", status)
		}
		result := operation.Result{IsSuccess: status == operation.StatusSuccess, ProviderReference: call.args[2]}
		if len(tokens) > 0 || units != "" {
			if result.Tokens, result.Units, err = parseDelivery(tokens, units); err != nil {
				return err
			}
		}
		call.printRow(fmt.Sprintf("Operation %s is settled: %s.", id, status))
		return call.Operations.SettleManually(ctx, tx, id, result, call.SettleOperation)
	})
	command.Flags().StringArrayVar(&tokens, "token", nil, "an electricity token; repeat the flag in entry order")
	command.Flags().StringVar(&units, "units", "", "the kWh of the tokens, such as 19.0")
	return command
}

func parseDelivery(tokenTexts []string, unitsText string) (tokens []string, units string, err error) {
	units = strings.Replace(strings.TrimSpace(unitsText), ",", ".", 1)
	if len(tokenTexts) == 0 || len(tokenTexts) > maxTokenCount || !unitsPattern.MatchString(units) {
		return nil, "", fmt.Errorf("electricity requires 1 to %d --token flags, and --units as a decimal number", maxTokenCount)
	}
	for _, text := range tokenTexts {
		token, ok := input.ParseDigits(text)
		if !ok || len(token) != tokenDigitCount {
			return nil, "", fmt.Errorf("token %q is not %d digits", text, tokenDigitCount)
		}
		tokens = append(tokens, token)
	}
	return tokens, units, nil
}

func clearOperationFlag(ctx context.Context, tx *database.Tx, call invocation) error {
	id, err := parseUUID("operation-id", call.args[0])
	if err != nil {
		return err
	}
	call.printRow(fmt.Sprintf("Operation %s has no flag.", id))
	return call.Operations.ClearFlag(ctx, tx, id)
}

func retryGuestRefund(ctx context.Context, tx *database.Tx, call invocation) error {
	transactions, err := payment.ListByReference(ctx, tx.DB, call.args[0])
	if err != nil {
		return err
	}
	purchase := transactions[0]
	if !purchase.IsGuest() {
		return fmt.Errorf("payment %s is not a guest purchase", purchase.Reference)
	}
	operations, err := operation.ListByTransaction(ctx, tx.DB, purchase.ID)
	if err != nil {
		return err
	}
	for _, item := range operations {
		if item.Flag != "" {
			return fmt.Errorf("operation %s is flagged, so the provider may have paid; review it and clear its flag first", item.ID)
		}
	}
	call.printRow(fmt.Sprintf("The refund of %s is sent again.", purchase.Reference))
	return call.Guests.RetryRefund(ctx, tx, purchase.ID)
}
