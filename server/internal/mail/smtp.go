package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 20 * time.Second

// SMTPConfig is the mail server, the account there, and the addresses of every message.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
	// To is required by httpapi.Config, which reads the same variable.
	To string `env:"SUPPORT_EMAIL"`
}

// Validate reports the settings that Send cannot use.
func (config SMTPConfig) Validate() error {
	_, envelopeErr := config.createEnvelope()
	_, clientErr := config.createClient()
	return errors.Join(envelopeErr, clientErr)
}

func (config SMTPConfig) createEnvelope() (*gomail.Msg, error) {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM: %w", err)
	}
	if err := envelope.To(config.To); err != nil {
		return nil, fmt.Errorf("SUPPORT_EMAIL: %w", err)
	}
	return envelope, nil
}

// createClient requires TLS, except for a relay on this machine that takes no password.
func (config SMTPConfig) createClient() (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout), gomail.WithoutRset()}
	isLoopback := config.Host == "localhost" || net.ParseIP(config.Host).IsLoopback()
	if config.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	} else if isLoopback && config.Username == "" {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT: %w", err)
	}
	return client, nil
}

// SMTPClient is the Gateway of an SMTP server. It opens a connection for each message.
type SMTPClient struct {
	config SMTPConfig
}

// NewSMTPClient returns a client of the server that config describes.
func NewSMTPClient(config SMTPConfig) *SMTPClient {
	return &SMTPClient{config: config}
}

// Send implements Gateway. go-mail encodes a subject's line breaks, so they cannot start a header.
func (c *SMTPClient) Send(ctx context.Context, message Message) error {
	envelope, err := c.config.createEnvelope()
	if err != nil {
		return err
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	client, err := c.config.createClient()
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return client.DialAndSendWithContext(ctx, envelope)
}
