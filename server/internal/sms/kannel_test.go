package sms_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakesms"
	"agaseke/server/internal/sms"
)

const phoneNumber = "+250780000123"

func startFake(t *testing.T) (*fakesms.Server, sms.KannelConfig) {
	t.Helper()
	fake := fakesms.New(fakesms.Options{})
	server := httptest.NewServer(fake)
	t.Cleanup(server.Close)
	return fake, fake.GetConfig(server.URL)
}

func TestSendKeepsQuerySyntaxAsText(t *testing.T) {
	fake, config := startFake(t)

	require.NoError(t, sms.NewKannelClient(config).Send(t.Context(), phoneNumber, "reçu 1+1 &to=0788 100% #2"))

	messages := fake.ListMessages(phoneNumber)
	require.Len(t, messages, 1)
	assert.Equal(t, "recu 1+1 &to=0788 100% #2", messages[0].Text)
}

func TestSendReportsARefusal(t *testing.T) {
	_, config := startFake(t)
	config.Password = "incorrect"

	err := sms.NewKannelClient(config).Send(t.Context(), phoneNumber, "text")

	assert.EqualError(t, err, "call Kannel: status 403, expected 202")
}

func TestSendErrorHoldsNoNumberTextOrPassword(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	defer server.Close()
	client := sms.NewKannelClient(sms.KannelConfig{URL: server.URL, Password: "secret"})

	err := client.Send(t.Context(), phoneNumber, "token")

	require.Error(t, err)
	assert.NotRegexp(t, "780000123|token|secret", err.Error())
}

func TestSendDoesNotFollowARedirect(t *testing.T) {
	_, config := startFake(t)
	server := httptest.NewServer(http.RedirectHandler(config.URL, http.StatusFound))
	defer server.Close()
	config.URL = server.URL

	err := sms.NewKannelClient(config).Send(t.Context(), phoneNumber, "text")

	assert.ErrorContains(t, err, "status 302")
}

func TestValidateRejectsAURLWithoutAScheme(t *testing.T) {
	assert.ErrorContains(t, sms.KannelConfig{URL: "localhost:13013/cgi-bin/sendsms"}.Validate(), "KANNEL_URL")
}
