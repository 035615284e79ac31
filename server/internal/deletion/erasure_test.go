package deletion_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/deletion"
	"agaseke/server/internal/httpapi"
)

// retainedTables may still identify a deleted user. docs/data-deletion.md gives the reasons.
var retainedTables = []string{
	"users", "wallets", "transactions", "ledger_entries", "provider_operations",
	"cash_outs", "loans", "partner_programs", "partner_fees", "audit_records",
	// Only approved requests remain.
	"payment_requests",
	// Only the search index of other users' transactions remains.
	"counterparty_words",
}

// listTablesContaining scans the text of every row of every table.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) (matches []string) {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table+" AS scanned").Where("scanned::text ILIKE ?", "%"+text+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func saveRecipient(t *testing.T, payer *apitest.User, payment apitest.Response) {
	t.Helper()
	draft := httpapi.SavedRecipientDraft{TransactionID: apitest.Decode[httpapi.Transaction](t, payment).ID, Nickname: "Neighbor"}
	require.Empty(t, payer.Post(t, "/v1/saved-recipients", draft).ErrorCode)
}

func requestMoney(t *testing.T, requester, payer *apitest.User) {
	t.Helper()
	draft := httpapi.PaymentRequestDraft{PayerPhone: payer.Phone, Amount: 500, Reason: "Lunch"}
	require.Empty(t, requester.WithHeader("Idempotency-Key", uuid.NewString()).Post(t, "/v1/requests", draft).ErrorCode)
}

// createActiveUser returns a user with an empty wallet who has used each feature that stores personal data.
func createActiveUser(t *testing.T, server *apitest.Server) *apitest.User {
	t.Helper()
	holder := server.CreateUser(t, apitest.WithName("Clarisse Mukandayisenga"), apitest.WithBalance(1000))
	neighbor := server.CreateUser(t, apitest.WithBalance(500))
	saveRecipient(t, neighbor, neighbor.SendMoney(t, holder, 500))
	saveRecipient(t, holder, holder.SendMoney(t, neighbor, 500))
	holder.WaitForSettlement(t, holder.BuyAirtime(t, 1000))
	requestMoney(t, holder, neighbor)
	requestMoney(t, neighbor, holder)
	require.Empty(t, holder.Send(t, http.MethodPut, "/v1/notification-preferences", httpapi.NotificationPreferences{}).ErrorCode)
	form := apitest.NewTicketForm()
	form.Fields["body"] = "My name is " + holder.FullName
	require.Empty(t, holder.SubmitTicket(t, form).ErrorCode)
	return holder
}

func TestErasureLeavesPersonalDataOnlyInRetainedTables(t *testing.T) {
	server := newServer(t)
	holder := createActiveUser(t, server)

	deleteAccount(t, server, holder)

	// The last seven digits match the number in any spelling without separators.
	for _, text := range []string{holder.ID.String(), holder.Phone[len(holder.Phone)-7:], "Mukandayisenga", holder.NationalID} {
		tables := listTablesContaining(t, server, text)
		assert.Contains(t, tables, "users", text)
		assert.Subset(t, retainedTables, tables, text)
	}
}

func TestErasureRemovesUnpaidRequestsAndTheUsersSearchIndex(t *testing.T) {
	server := newServer(t)
	holder := createActiveUser(t, server)

	deleteAccount(t, server, holder)

	tables := listTablesContaining(t, server, holder.ID.String())
	assert.NotContains(t, tables, "payment_requests")
	assert.NotContains(t, tables, "counterparty_words")
}

func TestErasureRemovesAttachmentFiles(t *testing.T) {
	server := newServer(t)
	holder := server.CreateUser(t)
	path := server.Support.GetAttachmentPath(holder.ID, holder.OpenTicket(t, apitest.CreatePDF(100)).Attachments[0].ID)
	require.FileExists(t, path)

	deleteAccount(t, server, holder)

	assert.NoFileExists(t, path)
}

func TestEveryTableOfAUserIsErasedOrRetained(t *testing.T) {
	var tables []string
	require.NoError(t, newServer(t).DB.Raw(`
		SELECT table_name::text FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'
		UNION SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass`).Scan(&tables).Error)
	require.Contains(t, tables, "devices")

	for _, table := range tables {
		isErased := slices.ContainsFunc(deletion.Erasures, func(statement string) bool {
			return strings.Contains(statement, "DELETE FROM "+table+" ")
		})
		// Revoking the sessions deletes their rows.
		assert.True(t, isErased || table == "sessions" || slices.Contains(retainedTables, table), "%s is in neither erasures nor retainedTables", table)
	}
}
