package sms

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const (
	sendTimeout        = 10 * time.Second
	maxIdleConnections = 16
	maxResponseBytes   = 4 << 10
)

// KannelConfig is the address of Kannel's smsbox and a sendsms-user there. That user needs
// "concatenation = true" and "max-messages = 5", or Kannel truncates a text at 160 characters.
type KannelConfig struct {
	// URL is the sendsms address, such as http://127.0.0.1:13013/cgi-bin/sendsms.
	URL      string `env:"KANNEL_URL,notEmpty"`
	Username string `env:"KANNEL_USERNAME,notEmpty"`
	Password string `env:"KANNEL_PASSWORD,notEmpty"`
	Sender   string `env:"KANNEL_SENDER" envDefault:"Agaseke"`
}

// Validate reports a URL that Send cannot use.
func (config KannelConfig) Validate() error {
	address, err := url.Parse(config.URL)
	if err != nil || address.Host == "" || address.RawQuery != "" || (address.Scheme != "http" && address.Scheme != "https") {
		return errors.New("KANNEL_URL must be an http or https URL without a query")
	}
	return nil
}

// KannelClient is the Gateway of Kannel's sendsms HTTP interface.
type KannelClient struct {
	config     KannelConfig
	httpClient *http.Client
}

// NewKannelClient returns a client of the gateway that config describes.
func NewKannelClient(config KannelConfig) *KannelClient {
	return &KannelClient{config: config, httpClient: &http.Client{
		Timeout:   sendTimeout,
		Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections, IdleConnTimeout: 30 * time.Second},
		// A redirect would pass the query, with the password, to another server as the referrer.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Send implements Gateway. It converts text to the GSM 7-bit alphabet.
func (c *KannelClient) Send(ctx context.Context, to, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.config.URL, nil)
	if err != nil {
		return fmt.Errorf("build Kannel request: %w", removeURL(err))
	}
	request.URL.RawQuery = url.Values{
		"username": {c.config.Username},
		"password": {c.config.Password},
		"from":     {c.config.Sender},
		"to":       {to},
		"text":     {convertToGSM7(text)},
		"charset":  {"UTF-8"},
		"coding":   {"0"}, // 7-bit
	}.Encode()

	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("call Kannel: %w", removeURL(err))
	}
	defer response.Body.Close()
	// Reading the body lets the connection be reused. An error body can quote the number.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)

	// Kannel answers 202 to both "0: Accepted for delivery" and "3: Queued for later delivery".
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("call Kannel: status %d, expected 202", response.StatusCode)
	}
	return nil
}

// removeURL unwraps a url.Error, whose text holds the password, the number and the message.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
