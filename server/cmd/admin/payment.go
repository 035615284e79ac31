package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/reversal"
	"agaseke/server/internal/user"
)

func (f commandFactory) newPaymentCommand() *cobra.Command {
	return newGroupCommand("payment", "Inspect and resolve payments",
		f.newQuery("show <reference>", "Show a payment with its provider operations", showPayment),
		f.newQuery("list", "List flagged operations, operations pending for 30 minutes, and guest refunds owed", listUnresolvedPayments),
		f.newSettleCommand(),
		f.newChange("clear-flag <operation-id>", "Mark a flagged operation as reviewed", clearOperationFlag),
		f.newChange("retry-refund <reference>", "Send a guest's failed refund again", retryGuestRefund),
		f.newReverseCommand(),
	)
}

func (f commandFactory) newReverseCommand() *cobra.Command {
	var refundReference string
	command := f.newChange("reverse <reference>", "Undo a successful payment, fee included", func(ctx context.Context, tx *database.Tx, call invocation) error {
		record, err := call.Reversals.Reverse(ctx, tx, call.args[0], refundReference)
		printReversal(call, record)
		return err
	})
	command.Flags().StringVar(&refundReference, "refund-reference", "", "the provider's reference of its refund, if a provider took part")
	return command
}

func showPayment(ctx context.Context, call invocation) error {
	transactions, err := payment.ListByReference(ctx, call.DB, call.args[0])
	if err != nil {
		return err
	}
	for _, transaction := range transactions {
		if err := printTransaction(ctx, call, transaction); err != nil {
			return err
		}
		call.printRow()
	}
	reversals, err := reversal.List(ctx, call.DB, transactions[0].Reference)
	if err != nil {
		return err
	}
	for _, record := range reversals {
		printReversal(call, record)
	}
	operations, err := operation.ListByTransaction(ctx, call.DB, transactions[0].ID)
	if len(operations) > 0 {
		printOperations(call, operations)
	}
	return err
}

func printTransaction(ctx context.Context, call invocation, transaction payment.Transaction) error {
	customer := "none"
	if transaction.UserID != uuid.Nil {
		holder, err := user.Get(ctx, call.DB, transaction.UserID)
		if err != nil {
			return err
		}
		customer = holder.Phone + " " + holder.FullName
	}
	call.printRow("Reference", transaction.Reference)
	call.printRow("Type", fmt.Sprintf("%s (%s)", transaction.Type, transaction.Direction))
	call.printRow("Status", joinWords(string(transaction.Status), transaction.FailureReason))
	call.printRow("Customer", customer)
	call.printRow("Counterparty", joinWords(transaction.Counterparty, transaction.CounterpartyName, transaction.Description))
	call.printRow("Amount", transaction.Amount)
	call.printRow("Fee", transaction.Fee)
	call.printRow("Time", transaction.CreatedAt)
	return nil
}

func joinWords(texts ...string) string {
	return strings.Join(strings.Fields(strings.Join(texts, " ")), " ")
}

func printReversal(call invocation, record reversal.Reversal) {
	call.printRow(fmt.Sprintf("Payment %s is reversed by %s.", record.OriginalReference, record.Reference))
	if record.RefundReference != "" {
		call.printRow("Provider's refund: " + record.RefundReference)
	}
}

func printOperations(call invocation, operations []operation.Operation) {
	call.printRow("OPERATION", "REFERENCE", "TIME", "KIND", "PROVIDER", "ACCOUNT", "AMOUNT", "STATUS", "FLAG", "PROVIDER REFERENCE", "LAST ERROR")
	for _, item := range operations {
		call.printRow(item.ID, item.Reference, item.CreatedAt, item.Kind, item.Provider, item.AccountNumber, item.Amount,
			item.Status, item.Flag, joinWords(item.ProviderReference, item.ManualReference), item.LastError)
	}
}

func listUnresolvedPayments(ctx context.Context, call invocation) error {
	operations, err := listAllPages(ctx, call.Operations.ListUnresolved, func(item operation.Operation) uuid.UUID { return item.ID })
	if err != nil {
		return err
	}
	refunds, err := listAllPages(ctx, call.Guests.ListOwedRefunds, func(item guest.Purchase) uuid.UUID { return item.TransactionID })
	if err != nil {
		return err
	}
	call.printRow(fmt.Sprintf("Unresolved operations: %d", len(operations)))
	printOperations(call, operations)
	call.printRow()
	call.printRow(fmt.Sprintf("Guest refunds owed: %d", len(refunds)))
	call.printRow("REFERENCE", "TIME", "PAYER", "AMOUNT", "STAGE", "ATTEMPTS", "NEXT ATTEMPT")
	for _, refund := range refunds {
		nextAttempt := "none"
		if refund.NextRefundAt != nil {
			nextAttempt = formatTime(*refund.NextRefundAt)
		}
		purchase := refund.Transaction
		call.printRow(purchase.Reference, purchase.CreatedAt, refund.PayerPhone, purchase.GetTotal(), refund.Stage, refund.RefundAttemptCount, nextAttempt)
	}
	return nil
}

// listAllPages reads a list that is paged by ascending ID, until a page is empty.
func listAllPages[Item any](ctx context.Context, listPage func(context.Context, uuid.UUID) ([]Item, error), getID func(Item) uuid.UUID) ([]Item, error) {
	var items []Item
	for afterID := uuid.Nil; ; afterID = getID(items[len(items)-1]) {
		pageItems, err := listPage(ctx, afterID)
		if err != nil || len(pageItems) == 0 {
			return items, err
		}
		items = append(items, pageItems...)
	}
}
