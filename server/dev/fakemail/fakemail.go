// Package fakemail is an in-memory SMTP server on loopback.
package fakemail

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"agaseke/server/internal/mail"
)

// Message is an accepted mail, decoded.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Server is the fake. It is safe for concurrent use.
type Server struct {
	listener  net.Listener
	isFailing atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free port until Close.
func Start() (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{listener: listener}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go server.serveConnection(textproto.NewConn(connection))
		}
	}()
	return server, nil
}

// Close stops accepting connections.
func (server *Server) Close() {
	server.listener.Close()
}

// GetConfig returns the client settings that send to the address to through this fake.
func (server *Server) GetConfig(to string) mail.SMTPConfig {
	address := server.listener.Addr().(*net.TCPAddr)
	return mail.SMTPConfig{Host: address.IP.String(), Port: address.Port, From: "server@agaseke.example", To: to}
}

// SetFailing makes the fake answer 451 to later messages, or accept them again.
func (server *Server) SetFailing(isFailing bool) {
	server.isFailing.Store(isFailing)
}

// ListMessages returns the accepted messages, newest first.
func (server *Server) ListMessages() []Message {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	messages := append([]Message{}, server.messages...)
	slices.Reverse(messages)
	return messages
}

func (server *Server) serveConnection(connection *textproto.Conn) {
	defer connection.Close()
	for reply := "220 fakemail"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		switch command, _, _ := strings.Cut(line, " "); command {
		case "DATA":
			reply = "250 accepted"
			if err := server.receiveMessage(connection); err != nil {
				reply = "451 " + err.Error()
			}
		case "QUIT":
			reply = "221 closing"
		default:
			reply = "250 ok"
		}
	}
}

func (server *Server) receiveMessage(connection *textproto.Conn) error {
	if err := connection.PrintfLine("354 send the message"); err != nil {
		return err
	}
	content, err := connection.ReadDotBytes()
	if err != nil {
		return err
	}
	if server.isFailing.Load() {
		return errors.New("the fake is set to fail")
	}
	parsed, err := netmail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	text, textErr := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err := errors.Join(subjectErr, textErr); err != nil {
		return err
	}
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.messages = append(server.messages, Message{To: parsed.Header.Get("To"), Subject: subject, Text: string(text)})
	return nil
}
