package support_test

import (
	"bufio"
	"bytes"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
)

const maxAttachmentBytes = 5 << 20

func TestThreeAttachmentsAtTheLimitDownloadUnchanged(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)
	files := [][]byte{apitest.CreatePDF(maxAttachmentBytes), apitest.CreatePDF(maxAttachmentBytes - 1), apitest.CreatePDF(maxAttachmentBytes - 2)}

	thread := customer.OpenTicket(t, files...)

	require.Len(t, thread.Attachments, 3)
	for index, attachment := range thread.Attachments {
		response := customer.Get(t, "/v1/attachments/"+attachment.ID.String())
		assert.True(t, bytes.Equal(files[index], response.Body))
		assert.Equal(t, fmt.Sprintf(`attachment; filename="ticket-1001-%d.pdf"`, index+1), response.Header.Get("Content-Disposition"))
	}
}

func TestAttachmentRefusalsNameTheLimit(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)
	pdf := apitest.CreatePDF(100)
	for _, testCase := range []struct {
		files          [][]byte
		expectedCode   string
		expectedParams map[string]any
	}{
		{[][]byte{apitest.CreatePDF(maxAttachmentBytes + 1)}, "attachment_too_large", map[string]any{"maxMegabytes": 5.0}},
		{[][]byte{pdf, pdf, pdf, pdf}, "attachment_limit", map[string]any{"maxCount": 3.0}},
		{[][]byte{pdf, []byte("<html><p>Hello</p></html>")}, "attachment_type_unsupported", map[string]any{}},
		{[][]byte{{}}, "attachment_type_unsupported", map[string]any{}},
	} {
		response := customer.SubmitTicket(t, apitest.NewTicketForm(testCase.files...))

		assert.Equal(t, testCase.expectedCode, response.ErrorCode)
		assert.Equal(t, testCase.expectedParams, response.ErrorParams)
	}
	assert.Empty(t, listTickets(t, customer))
}

func TestLargeUploadsAreLimitedPerUser(t *testing.T) {
	server := apitest.NewServer(t)
	customer, otherCustomer := server.CreateUser(t), server.CreateUser(t)
	// A repeated key opens no ticket, so the limit on tickets does not apply.
	form := apitest.NewTicketForm(apitest.CreatePDF(100 << 10))
	for range 10 {
		require.Empty(t, customer.SubmitTicket(t, form).ErrorCode)
	}

	assert.Equal(t, "body_too_large", customer.SubmitTicket(t, form).ErrorCode)
	assert.Empty(t, otherCustomer.SubmitTicket(t, form).ErrorCode)
}

func TestJSONInPlaceOfTheFormIsInvalid(t *testing.T) {
	customer := apitest.NewServer(t).CreateUser(t)

	response := customer.WithHeader("Idempotency-Key", uuid.NewString()).Post(t, "/v1/tickets", map[string]string{"subject": "Hello"})

	assert.Equal(t, "invalid_request", response.ErrorCode)
}

func TestLargeBodyIsRefusedUnreadUnlessItIsASignedInUpload(t *testing.T) {
	server := apitest.NewServer(t)
	token := server.CreateUser(t).SessionToken
	const form = "multipart/form-data; boundary=b"
	for name, request := range map[string]struct {
		path, token, contentType string
		sizeBytes                int
	}{
		"no session":       {"/v1/tickets", "expired", form, 1 << 20},
		"JSON":             {"/v1/tickets", token, "application/json", 1 << 20},
		"another route":    {"/v1/quotes", token, form, 1 << 20},
		"above the limits": {"/v1/tickets", token, form, 16 << 20},
	} {
		t.Run(name, func(t *testing.T) {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
			require.NoError(t, err)
			defer connection.Close()

			// No body follows, so an answer shows that the server did not wait for one.
			_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
				request.path, request.token, request.contentType, request.sizeBytes)
			require.NoError(t, err)

			response, err := http.ReadResponse(bufio.NewReader(connection), nil)
			require.NoError(t, err)
			defer response.Body.Close()
			assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
		})
	}
}
