package support_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
)

func listTickets(t *testing.T, customer *apitest.User) []httpapi.Ticket {
	t.Helper()
	return apitest.Decode[httpapi.TicketPage](t, customer.Get(t, "/v1/tickets")).Items
}

func sendReply(t *testing.T, customer *apitest.User, ticketID, key uuid.UUID) apitest.Response {
	t.Helper()
	return customer.WithHeader("Idempotency-Key", key.String()).Post(t, "/v1/tickets/"+ticketID.String()+"/replies", httpapi.TicketReply{Body: "Any news?"})
}

func TestTicketIsMailedToSupportWithItsTransaction(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t, apitest.WithBalance(500))
	topUp := customer.ListTransactions(t)[0]
	form := apitest.NewTicketForm()
	form.Fields = map[string]string{"subject": "Reçu\r\nBcc: x", "body": "Line 1\r\n\r\nLine 2 ", "transactionId": topUp.ID.String()}

	thread := apitest.Decode[httpapi.TicketThread](t, customer.SubmitTicket(t, form))

	server.WaitForTasks(t)
	assert.Equal(t, topUp.Reference, thread.Transaction.Reference)
	require.Len(t, server.Mail.ListMessages(), 1)
	sent := server.Mail.ListMessages()[0]
	assert.Equal(t, "<support@agaseke.example>", sent.To)
	assert.Equal(t, "[Ticket 1001] Reçu Bcc: x", sent.Subject)
	assert.Contains(t, sent.Text, "Transaction: "+topUp.Reference+"\n\n> Line 1\n> \n> Line 2\n")
}

func TestMailIsRetriedAfterTheMailServerFails(t *testing.T) {
	server := apitest.NewServer(t)
	server.Mail.SetFailing(true)
	server.CreateUser(t).OpenTicket(t)
	server.WaitForTasks(t)
	require.Empty(t, server.Mail.ListMessages())
	server.Mail.SetFailing(false)

	server.AdvanceClock(t, time.Minute)
	server.AdvanceClock(t, time.Hour)

	assert.Len(t, server.Mail.ListMessages(), 1)
}

func TestConcurrentSubmissionsOfOneFormCreateOneTicket(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)
	form := apitest.NewTicketForm(apitest.CreatePDF(100))

	responses := apitest.RunConcurrently(8, func(int) apitest.Response { return customer.SubmitTicket(t, form) })

	server.WaitForTasks(t)
	assert.Equal(t, map[string]int{"": 8}, apitest.CountErrorCodes(responses))
	tickets := listTickets(t, customer)
	require.Len(t, tickets, 1)
	thread := customer.GetTicket(t, tickets[0].ID)
	assert.Len(t, thread.Messages, 1)
	assert.Len(t, thread.Attachments, 1)
	assert.Len(t, server.Mail.ListMessages(), 1)
}

func TestEditedResubmissionKeepsBothTextsInOneTicket(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)
	form := apitest.NewTicketForm()
	customer.SubmitTicket(t, form)
	form.Fields["body"] = "No SMS arrived. Meter 04215566778."
	form.Files = [][]byte{apitest.CreatePDF(100)}

	thread := apitest.Decode[httpapi.TicketThread](t, customer.SubmitTicket(t, form))

	assert.Len(t, listTickets(t, customer), 1)
	assert.Len(t, thread.Messages, 2)
	assert.Len(t, thread.Attachments, 1)
}

func TestInvalidTextIsRefusedWithItsLimit(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)
	for field, maxLength := range map[string]int{"subject": 100, "body": 4000} {
		for _, text := range []string{" \n\u200b", strings.Repeat("é", maxLength+1)} {
			form := apitest.NewTicketForm()
			form.Fields[field] = text

			response := customer.SubmitTicket(t, form)

			assert.Equal(t, "ticket_"+field+"_invalid", response.ErrorCode)
			assert.EqualValues(t, maxLength, response.ErrorParams["maxLength"])
		}
	}
}

func TestSixthTicketInAnHourIsRateLimited(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)
	for range 5 {
		customer.OpenTicket(t)
	}

	assert.Equal(t, "rate_limited", customer.SubmitTicket(t, apitest.NewTicketForm()).ErrorCode)
	assert.Len(t, listTickets(t, customer), 5)
}

func TestRepeatedReplyReopensAClosedTicketWithOneMessage(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)
	ticket, key := customer.OpenTicket(t).Ticket, uuid.New()
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error { return server.Support.Close(t.Context(), tx, ticket.Number) }))

	sendReply(t, customer, ticket.ID, key)
	sendReply(t, customer, ticket.ID, key)

	thread := customer.GetTicket(t, ticket.ID)
	assert.Equal(t, httpapi.TicketStatusOpen, thread.Ticket.Status)
	assert.Len(t, thread.Messages, 2)
}

func TestAnotherUsersRecordsAreNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	owner, other := server.CreateUser(t, apitest.WithBalance(500)), server.CreateUser(t)
	thread := owner.OpenTicket(t, apitest.CreatePDF(100))
	form := apitest.NewTicketForm()
	form.Fields["transactionId"] = owner.ListTransactions(t)[0].ID.String()

	responses := []apitest.Response{
		other.Get(t, "/v1/tickets/"+thread.Ticket.ID.String()),
		other.Get(t, "/v1/attachments/"+thread.Attachments[0].ID.String()),
		sendReply(t, other, thread.Ticket.ID, uuid.New()),
		other.SubmitTicket(t, form),
	}

	assert.Equal(t, map[string]int{"not_found": 4}, apitest.CountErrorCodes(responses))
	assert.Empty(t, listTickets(t, other))
}
