package main

import (
	"context"
	"strings"

	"github.com/spf13/cobra"

	"agaseke/server/internal/audit"
	"agaseke/server/internal/page"
)

func (f commandFactory) newAuditCommand() *cobra.Command {
	var cursor string
	list := f.newQuery("list", "List changes, newest first", func(ctx context.Context, call invocation) error {
		records, err := audit.List(ctx, call.DB, page.Request{Cursor: cursor})
		if err != nil {
			return err
		}
		call.printRow("TIME", "OPERATOR", "ACTION", "ARGUMENTS", "REASON")
		for _, record := range records.Items {
			call.printRow(record.CreatedAt, record.Operator, record.Action, strings.Join(record.Arguments, " "), record.Reason)
		}
		if records.NextCursor != "" {
			call.printRow("Next page: --cursor " + records.NextCursor)
		}
		return nil
	})
	list.Flags().StringVar(&cursor, "cursor", "", "the page to list")
	return newGroupCommand("audit", "Read the record of changes", list)
}
