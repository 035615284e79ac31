// Package fakeservices serves the fake provider and the fake SMS gateway at one address, and
// the fake mail server at another, for a release binary that runs as another process.
package fakeservices

import (
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"agaseke/server/dev/fakemail"
	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fakesms"
)

// Server is an http.Handler. GET /sms?to=<phone> lists the messages sent, newest first.
type Server struct {
	*http.ServeMux
	Provider *fakeprovider.Server
	SMS      *fakesms.Server
	Mail     *fakemail.Server
}

// Start starts the mail server, and returns fakes on which every operation succeeds.
func Start() (*Server, error) {
	mailServer, err := fakemail.Start()
	if err != nil {
		return nil, err
	}
	server := &Server{
		ServeMux: http.NewServeMux(),
		Provider: fakeprovider.New(fakeprovider.Options{}),
		SMS:      fakesms.New(fakesms.Options{}),
		Mail:     mailServer,
	}
	server.Handle("/", server.Provider)
	server.Handle("/cgi-bin/", server.SMS)
	server.HandleFunc("GET /sms", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		// A write fails only if the client disconnected.
		_ = json.NewEncoder(writer).Encode(server.SMS.ListMessages(request.URL.Query().Get("to")))
	})
	return server, nil
}

// Close stops the mail server and the provider's callbacks.
func (server *Server) Close() {
	server.Provider.Close()
	server.Mail.Close()
}

// ListSettings returns, as NAME=value, the settings of a server that uses the fakes at baseURL.
func (server *Server) ListSettings(baseURL string) []string {
	kannel, smtp := server.SMS.GetConfig(baseURL), server.Mail.GetConfig("")
	settings := []string{
		"KANNEL_URL=" + kannel.URL, "KANNEL_USERNAME=" + kannel.Username, "KANNEL_PASSWORD=" + kannel.Password,
		"SMTP_HOST=" + smtp.Host, "SMTP_PORT=" + strconv.Itoa(smtp.Port), "MAIL_FROM=" + smtp.From,
	}
	for name, config := range server.Provider.GetConfigs(baseURL) {
		prefix := "PROVIDER_" + strings.ToUpper(string(name))
		settings = append(settings,
			prefix+"_BASE_URL="+config.BaseURL,
			prefix+"_CLIENT_ID="+config.ClientID,
			prefix+"_API_KEY="+config.APIKey,
			prefix+"_ACCOUNT_ID="+config.AccountID,
		)
	}
	slices.Sort(settings)
	return settings
}
