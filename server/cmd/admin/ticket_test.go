package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestTicketReplyAnswersAndNotifiesTheCustomer(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)
	ticket := customer.OpenTicket(t).Ticket

	_, err := runWithInput(t, server, "We resent it.\nSorry.\n", "ticket", "reply", "1001", "--operator=operator-1", "--reason=Answer")

	require.NoError(t, err)
	thread := customer.GetTicket(t, ticket.ID)
	assert.Equal(t, httpapi.TicketStatusAnswered, thread.Ticket.Status)
	assert.Equal(t, "We resent it.\nSorry.", thread.Messages[1].Body)
	assert.Contains(t, strings.Join(server.ListSMS(t, customer.Phone), "\n"), "no. 1001")
}

func TestTicketCloseMovesTheTicketToTheClosedList(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateUser(t).OpenTicket(t)

	requireChange(t, server, "ticket", "close", "1001")

	for status, expectedCount := range map[string]int{"open": 0, "closed": 1} {
		output, err := runQuery(t, server, "ticket", "list", "--status", status)
		require.NoError(t, err)
		assert.Equal(t, expectedCount, strings.Count(output, "1001"), status)
	}
}

func TestTicketShowPrintsTheMessageAndTheAttachmentPath(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateUser(t)
	thread := customer.OpenTicket(t, apitest.CreatePDF(100))

	output, err := runQuery(t, server, "ticket", "show", "#1001")

	require.NoError(t, err)
	assert.Contains(t, output, "> "+thread.Messages[0].Body)
	assert.Contains(t, output, server.Support.GetAttachmentPath(customer.ID, thread.Attachments[0].ID))
}
