package apitest

import (
	"bytes"
	"mime/multipart"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/httpapi"
)

// TicketForm is a submission of the Contact Us form.
type TicketForm struct {
	Key    uuid.UUID
	Fields map[string]string
	Files  [][]byte
}

// NewTicketForm returns a valid form with a new key.
func NewTicketForm(files ...[]byte) TicketForm {
	return TicketForm{Key: uuid.New(), Fields: map[string]string{"subject": "Missing token", "body": "No SMS arrived."}, Files: files}
}

// CreatePDF returns sizeBytes bytes that start as a PDF does.
func CreatePDF(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, "%PDF-1.7\n")
	return content
}

// Encode returns the multipart body. Every file claims to be a picture, whatever its content.
func (f TicketForm) Encode(t testing.TB) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range f.Fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	for _, content := range f.Files {
		part, err := writer.CreateFormFile("attachments", "../photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

// SubmitTicket sends form.
func (c Client) SubmitTicket(t testing.TB, form TicketForm) Response {
	t.Helper()
	contentType, body := form.Encode(t)
	return c.WithHeader("Content-Type", contentType).WithHeader("Idempotency-Key", form.Key.String()).Post(t, "/v1/tickets", body)
}

// OpenTicket opens a ticket with these attachments.
func (u *User) OpenTicket(t testing.TB, files ...[]byte) httpapi.TicketThread {
	t.Helper()
	return Decode[httpapi.TicketThread](t, u.SubmitTicket(t, NewTicketForm(files...)))
}

// GetTicket reads one of the user's tickets.
func (u *User) GetTicket(t testing.TB, id uuid.UUID) httpapi.TicketThread {
	t.Helper()
	return Decode[httpapi.TicketThread](t, u.Get(t, "/v1/tickets/"+id.String()))
}
