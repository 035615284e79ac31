package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/app"
)

// runQuery runs the command line against server and returns its output.
func runQuery(t *testing.T, server *apitest.Server, args ...string) (string, error) {
	t.Helper()
	return runWithInput(t, server, "", args...)
}

// runWithInput is runQuery with input on standard input.
func runWithInput(t *testing.T, server *apitest.Server, input string, args ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	root := newRootCommand(commandFactory{openApp: func() (*app.App, func(), error) { return server.App, func() {}, nil }})
	root.SetIn(strings.NewReader(input))
	root.SetOut(&output)
	root.SetErr(&output)
	root.SetArgs(args)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

// runChange is runQuery with an operator and a reason.
func runChange(t *testing.T, server *apitest.Server, args ...string) (string, error) {
	t.Helper()
	return runQuery(t, server, append(args, "--operator", "operator-1", "--reason", "Customer request")...)
}

// requireChange is runChange for a change that must succeed.
func requireChange(t *testing.T, server *apitest.Server, args ...string) string {
	t.Helper()
	output, err := runChange(t, server, args...)
	require.NoError(t, err)
	return output
}
