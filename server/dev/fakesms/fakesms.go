// Package fakesms is an in-memory HTTP server of Kannel's sendsms interface.
package fakesms

import (
	"io"
	"net/http"
	"slices"
	"sync"
	"time"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/sms"
)

const (
	sendPath = "/cgi-bin/sendsms"
	username = "agaseke"
	password = "dev-kannel-password"
)

// Message is an accepted SMS.
type Message struct {
	To     string    `json:"to"`
	Text   string    `json:"text"`
	SentAt time.Time `json:"sentAt"`
}

// Options configures a Server. The zero value suits tests.
type Options struct {
	// Clock sets Message.SentAt. The default is clock.System.
	Clock clock.Clock
	// OnMessage is called with each accepted message.
	OnMessage func(Message)
}

// Server is the fake. It is safe for concurrent use.
type Server struct {
	options Options

	mutex     sync.Mutex
	messages  []Message
	isFailing bool
}

// New returns a fake that accepts every message.
func New(options Options) *Server {
	if options.Clock == nil {
		options.Clock = clock.System{}
	}
	return &Server{options: options}
}

// GetConfig returns the client settings for a fake that is served at baseURL.
func (server *Server) GetConfig(baseURL string) sms.KannelConfig {
	return sms.KannelConfig{URL: baseURL + sendPath, Username: username, Password: password, Sender: "Agaseke"}
}

// SetFailing makes the fake answer 503 to later messages, or accept them again.
func (server *Server) SetFailing(isFailing bool) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.isFailing = isFailing
}

// ListMessages returns the messages sent to the number to, or to anyone if to is "", newest first.
func (server *Server) ListMessages(to string) []Message {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(server.messages) {
		if to == "" || message.To == to {
			messages = append(messages, message)
		}
	}
	return messages
}

// ServeHTTP implements http.Handler.
func (server *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	statusCode, body := server.acceptMessage(request)
	writer.WriteHeader(statusCode)
	// A write fails only if the client disconnected.
	_, _ = io.WriteString(writer, body)
}

func (server *Server) acceptMessage(request *http.Request) (statusCode int, body string) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	query := request.URL.Query()
	switch {
	case request.URL.Path != sendPath:
		return http.StatusNotFound, "Unknown request."
	case query.Get("username") != username || query.Get("password") != password:
		return http.StatusForbidden, "Authorization failed for sendsms"
	case query.Get("to") == "" || query.Get("from") == "" || query.Get("text") == "":
		return http.StatusBadRequest, "Wrong sendsms args, rejected"
	case server.isFailing:
		return http.StatusServiceUnavailable, "Temporal failure, try again later."
	}
	message := Message{To: query.Get("to"), Text: query.Get("text"), SentAt: server.options.Clock.Now()}
	server.messages = append(server.messages, message)
	if server.options.OnMessage != nil {
		server.options.OnMessage(message)
	}
	return http.StatusAccepted, "0: Accepted for delivery"
}
