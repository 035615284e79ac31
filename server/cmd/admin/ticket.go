package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/page"
	"agaseke/server/internal/support"
	"agaseke/server/internal/user"
)

const maxReplyBytes = 64 << 10

func (f commandFactory) newTicketCommand() *cobra.Command {
	return newGroupCommand("ticket", "Read and answer customers' messages",
		f.newTicketListCommand(),
		f.newQuery("show <number>", "Print a ticket with its messages and the paths of its attachments", showTicket),
		f.newTicketReplyCommand(),
		f.newTicketChange("close <number>", "Close a ticket", func(ctx context.Context, tx *database.Tx, call invocation, number int64) error {
			call.printRow(fmt.Sprintf("Ticket %d is closed.", number))
			return call.Support.Close(ctx, tx, number)
		}),
	)
}

func (f commandFactory) newTicketListCommand() *cobra.Command {
	var status, cursor string
	command := f.newQuery("list", "List tickets, newest first", func(ctx context.Context, call invocation) error {
		if !slices.Contains([]support.Status{support.StatusOpen, support.StatusAnswered, support.StatusClosed}, support.Status(status)) {
			return fmt.Errorf("--status %q is not open, answered or closed", status)
		}
		tickets, err := call.Support.ListByStatus(ctx, support.Status(status), page.Request{Cursor: cursor})
		call.printRow("NUMBER", "OPENED", "SUBJECT")
		for _, ticket := range tickets.Items {
			call.printRow(ticket.Number, ticket.CreatedAt, ticket.Subject)
		}
		if tickets.NextCursor != "" {
			call.printRow("Next page: --cursor " + tickets.NextCursor)
		}
		return err
	})
	command.Flags().StringVar(&status, "status", string(support.StatusOpen), "open, answered or closed")
	command.Flags().StringVar(&cursor, "cursor", "", "the page to list")
	return command
}

// newTicketReplyCommand takes no text as an argument, because the audit record keeps the
// arguments after the customer's data is erased.
func (f commandFactory) newTicketReplyCommand() *cobra.Command {
	var text []byte
	command := f.newTicketChange("reply <number>", "Answer with the text on standard input, and notify the customer",
		func(ctx context.Context, tx *database.Tx, call invocation, number int64) error {
			call.printRow(fmt.Sprintf("Ticket %d is answered.", number))
			return call.Support.Answer(ctx, tx, number, string(text))
		})
	command.PreRunE = func(command *cobra.Command, _ []string) (err error) {
		text, err = io.ReadAll(io.LimitReader(command.InOrStdin(), maxReplyBytes+1))
		if len(text) > maxReplyBytes {
			return errors.New("standard input is above 64 KB")
		}
		return err
	}
	return command
}

func (f commandFactory) newTicketChange(usage, summary string, run func(ctx context.Context, tx *database.Tx, call invocation, number int64) error) *cobra.Command {
	return f.newChange(usage, summary, func(ctx context.Context, tx *database.Tx, call invocation) error {
		number, err := parseTicketNumber(call.args[0])
		if err != nil {
			return err
		}
		return run(ctx, tx, call, number)
	})
}

func parseTicketNumber(text string) (int64, error) {
	number, err := strconv.ParseInt(strings.TrimPrefix(text, "#"), 10, 64)
	if err != nil {
		return 0, fmt.Errorf("number %q is not a ticket number", text)
	}
	return number, nil
}

func showTicket(ctx context.Context, call invocation) error {
	number, err := parseTicketNumber(call.args[0])
	if err != nil {
		return err
	}
	thread, err := call.Support.GetThreadByNumber(ctx, number)
	if err != nil {
		return err
	}
	customer, err := user.Get(ctx, call.DB, thread.UserID)
	if err != nil {
		return err
	}
	call.printRow("Subject", thread.Subject)
	call.printRow("Status", thread.Status)
	call.printRow("Customer", customer.FullName+", "+customer.Phone)
	call.printRow("Language", customer.Language)
	if thread.TransactionReference != "" {
		call.printRow("Transaction", thread.TransactionReference)
	}
	for _, attachment := range thread.Attachments {
		call.printRow(attachment.Name, call.Support.GetAttachmentPath(customer.ID, attachment.ID))
	}
	for _, message := range thread.Messages {
		author := "Customer"
		if message.IsFromSupport {
			author = "Support"
		}
		call.printRow()
		call.printRow(author + ", " + formatTime(message.CreatedAt))
		for line := range strings.Lines(message.Body) {
			call.printRow("> " + line)
		}
	}
	return nil
}
