package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakemail"
	"agaseke/server/internal/mail"
)

func startFake(t *testing.T) (*fakemail.Server, *mail.SMTPClient) {
	t.Helper()
	fake, err := fakemail.Start()
	require.NoError(t, err)
	t.Cleanup(fake.Close)
	return fake, mail.NewSMTPClient(fake.GetConfig("support@agaseke.example"))
}

func TestSendKeepsLineBreaksInASubjectAsText(t *testing.T) {
	fake, client := startFake(t)
	subject := "Reçu\r\nBcc: other@agaseke.example"

	require.NoError(t, client.Send(t.Context(), mail.Message{Subject: subject, Text: "Hello"}))

	assert.Equal(t, subject, fake.ListMessages()[0].Subject)
}

func TestSendKeepsAccentsMarkupAndALoneDotInTheText(t *testing.T) {
	fake, client := startFake(t)
	text := "N'Gabo Émile <b>=1+1</b>\n.\nQUIT\n"

	require.NoError(t, client.Send(t.Context(), mail.Message{Subject: "Hello", Text: text}))

	assert.Equal(t, text, fake.ListMessages()[0].Text)
}

func TestValidateNamesAnInvalidSender(t *testing.T) {
	config := mail.SMTPConfig{Host: "localhost", Port: 587, From: "agaseke", To: "support@agaseke.example"}

	assert.ErrorContains(t, config.Validate(), "MAIL_FROM")
}
