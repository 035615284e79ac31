package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/audit"
	"agaseke/server/internal/page"
)

// listAuditedActions returns the audit record's commands, newest first.
func listAuditedActions(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	records, err := audit.List(t.Context(), server.DB, page.Request{})
	require.NoError(t, err)
	var actions []string
	for _, record := range records.Items {
		actions = append(actions, record.Action)
	}
	return actions
}

// requireAudited runs a change that must succeed and add exactly its own audit record.
func requireAudited(t *testing.T, server *apitest.Server, args ...string) string {
	t.Helper()
	expected := append([]string{args[0] + " " + args[1]}, listAuditedActions(t, server)...)
	output := requireChange(t, server, args...)
	require.Equal(t, expected, listAuditedActions(t, server))
	return output
}

// requireRefused runs a change that must fail with expectedMessage and add no audit record.
func requireRefused(t *testing.T, server *apitest.Server, expectedMessage string, args ...string) {
	t.Helper()
	expected := listAuditedActions(t, server)
	_, err := runChange(t, server, args...)
	require.ErrorContains(t, err, expectedMessage)
	require.Equal(t, expected, listAuditedActions(t, server))
}

func TestAuditListShowsOperatorArgumentsAndReason(t *testing.T) {
	server := apitest.NewServer(t)
	requireChange(t, server, "fee", "set", "airtime", "0", "10")

	output, err := runQuery(t, server, "audit", "list")

	require.NoError(t, err)
	assert.Regexp(t, `2027-01-10 09:00 +operator-1 +fee set +airtime 0 10 +Customer request`, output)
}

func TestChangeWithoutReasonChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)

	_, err := runQuery(t, server, "wallet", "freeze", customer.Phone, "--operator", "operator-1", "--reason", " ")

	require.ErrorContains(t, err, "--reason")
	assert.EqualValues(t, "active", customer.GetHome(t).Wallet.Status)
	assert.Empty(t, listAuditedActions(t, server))
}
