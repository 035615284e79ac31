package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"

	"github.com/spf13/cobra"
	"github.com/spf13/pflag"

	"agaseke/server/internal/app"
	"agaseke/server/internal/audit"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
)

// commandFactory builds the commands that run against the application.
type commandFactory struct {
	openApp func() (application *app.App, closeApplication func(), err error)
}

// invocation is one run of a command.
type invocation struct {
	*app.App
	args []string
	// reason is the --reason of a change.
	reason string
	output *tabwriter.Writer
}

// printRow prints cells in aligned columns, with times in Kigali. Control characters become
// spaces, so that a user's text cannot add rows or drive the terminal.
func (i invocation) printRow(cells ...any) {
	texts := make([]string, len(cells))
	for index, cell := range cells {
		if instant, ok := cell.(time.Time); ok {
			cell = formatTime(instant)
		}
		texts[index] = strings.Join(strings.FieldsFunc(fmt.Sprint(cell), unicode.IsControl), " ")
	}
	fmt.Fprintln(i.output, strings.Join(texts, "\t"))
}

func formatTime(instant time.Time) string {
	return instant.In(clock.Kigali).Format("2006-01-02 15:04")
}

// newQuery returns a command that changes nothing. Each <name> in usage is one required argument.
func (f commandFactory) newQuery(usage, summary string, run func(ctx context.Context, call invocation) error) *cobra.Command {
	return &cobra.Command{
		Use:   usage,
		Short: summary,
		Args:  cobra.ExactArgs(strings.Count(usage, "<")),
		RunE: func(command *cobra.Command, args []string) error {
			application, closeApplication, err := f.openApp()
			if err != nil {
				return err
			}
			defer closeApplication()
			// Output is held back until run succeeds, so it never reports a change that rolled back.
			var output strings.Builder
			call := invocation{App: application, args: args, output: tabwriter.NewWriter(&output, 0, 0, 2, ' ', 0)}
			if err := errors.Join(run(command.Context(), call), call.output.Flush()); err != nil {
				return err
			}
			_, err = fmt.Fprint(command.OutOrStdout(), output.String())
			return err
		},
	}
}

// newChange returns a command whose change commits together with its audit record.
func (f commandFactory) newChange(usage, summary string, run func(ctx context.Context, tx *database.Tx, call invocation) error) *cobra.Command {
	var command *cobra.Command
	var operator, reason string
	command = f.newQuery(usage, summary, func(ctx context.Context, call invocation) error {
		operator, call.reason = strings.TrimSpace(operator), strings.TrimSpace(reason)
		if operator == "" || call.reason == "" {
			return errors.New("a change requires --reason, and --operator or ADMIN_OPERATOR")
		}
		return database.Transact(ctx, call.DB, func(tx *database.Tx) error {
			if err := run(ctx, tx, call); err != nil {
				return err
			}
			return audit.Write(ctx, tx, audit.Record{
				Operator:  operator,
				Reason:    call.reason,
				Action:    strings.TrimPrefix(command.CommandPath(), "admin "),
				Arguments: listArguments(command, call.args),
				CreatedAt: call.Clock.Now(),
			})
		})
	})
	command.Flags().StringVar(&operator, "operator", os.Getenv("ADMIN_OPERATOR"), "who makes the change (default $ADMIN_OPERATOR)")
	command.Flags().StringVar(&reason, "reason", "", "why, for the audit record")
	return command
}

func listArguments(command *cobra.Command, args []string) []string {
	arguments := append([]string{}, args...)
	command.Flags().Visit(func(flag *pflag.Flag) {
		if flag.Name != "operator" && flag.Name != "reason" {
			arguments = append(arguments, "--"+flag.Name+"="+flag.Value.String())
		}
	})
	return arguments
}
