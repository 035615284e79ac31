package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/database"
	"agaseke/server/internal/testdb"
	"agaseke/server/internal/user"
)

// executeAdmin runs the command line on the database at databaseURL and returns its output.
func executeAdmin(t *testing.T, databaseURL string, args ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", databaseURL)
	var output strings.Builder
	root := newRootCommand(commandFactory{openApp: openReleaseApp})
	root.SetOut(&output)
	root.SetErr(&output)
	root.SetArgs(args)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func TestLedgerVerifyAcceptsAConsistentLedger(t *testing.T) {
	output, err := executeAdmin(t, testdb.NewURL(t), "ledger", "verify")

	require.NoError(t, err)
	assert.Equal(t, "The ledger is consistent.\n", output)
}

func TestLedgerVerifyFailsOnABalanceWithoutEntries(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	db, err := database.Open(databaseURL, 1)
	require.NoError(t, err)
	defer database.Close(db)
	holder := user.User{ID: database.NewID(), Language: user.English}
	require.NoError(t, db.Create(&holder).Error)
	require.NoError(t, db.Exec("INSERT INTO wallets VALUES (?, 500, 0, 'active', NULL, false)", holder.ID).Error)

	output, err := executeAdmin(t, databaseURL, "ledger", "verify")

	require.EqualError(t, err, "ledger violations: 1")
	assert.Contains(t, output, "has balance 500, but its entries sum to 0")
}

func TestLedgerVerifyNamesAMissingSetting(t *testing.T) {
	_, err := executeAdmin(t, "", "ledger", "verify")

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestMisspelledSubcommandFails(t *testing.T) {
	_, err := executeAdmin(t, "", "ledger", "verfy")

	assert.ErrorContains(t, err, `unknown command "verfy"`)
}
