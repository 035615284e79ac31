package provider

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"

	"agaseke/server/internal/provider/gsma"
)

const (
	maxResponseBytes          = 256 << 10
	maxIdleConnectionsPerHost = 64
)

// Client calls the providers. It is safe for concurrent use.
type Client struct {
	configs    map[Name]Config
	httpClient *http.Client
}

// NewClient returns a client of the providers in configs.
func NewClient(configs map[Name]Config) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionsPerHost
	return &Client{
		configs: configs,
		httpClient: &http.Client{
			Transport: transport,
			// A redirect would forward the API key to another address.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// responseError is a response whose status is not 2xx.
type responseError struct {
	statusCode int
	body       gsma.Error
}

func (err *responseError) Error() string {
	return fmt.Sprintf("HTTP status %d with errorCode %.40q", err.statusCode, err.body.Code)
}

func (err *responseError) hasCode(code string) bool {
	return strings.EqualFold(err.body.Code, code)
}

type request struct {
	method  string
	path    string
	headers map[string]string
	body    []byte
}

func (client *Client) getBaseURL(name Name) string {
	return strings.TrimSuffix(client.configs[name].BaseURL, "/")
}

func (client *Client) getJSON(ctx context.Context, name Name, path string, result any) error {
	_, body, err := client.sendRequest(ctx, name, request{method: http.MethodGet, path: path})
	if err != nil {
		return err
	}
	return json.Unmarshal(body, result)
}

// sendRequest returns the status code and body of a 2xx response, and a
// *responseError for any other response.
func (client *Client) sendRequest(ctx context.Context, name Name, request request) (int, []byte, error) {
	config, isConfigured := client.configs[name]
	if !isConfigured {
		return 0, nil, errors.New("provider is not configured")
	}
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(config.Timeout, DefaultTimeout))
	defer cancel()

	httpRequest, err := http.NewRequestWithContext(
		ctx, request.method, client.getBaseURL(name)+request.path, bytes.NewReader(request.body))
	if err != nil {
		return 0, nil, removeURL(err)
	}
	httpRequest.Header.Set("Accept", "application/json")
	httpRequest.Header.Set(gsma.HeaderClientID, config.ClientID)
	httpRequest.Header.Set(gsma.HeaderAPIKey, config.APIKey)
	for key, value := range request.headers {
		httpRequest.Header.Set(key, value)
	}

	response, err := client.httpClient.Do(httpRequest)
	if err != nil {
		return 0, nil, removeURL(err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return 0, nil, fmt.Errorf("read response of at most %d bytes: %w", maxResponseBytes, err)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		failure := &responseError{statusCode: response.StatusCode}
		// A proxy's error page is not JSON, and leaves the error code empty.
		_ = json.Unmarshal(body, &failure.body)
		return 0, nil, failure
	}
	return response.StatusCode, body, nil
}

// removeURL unwraps a *url.Error, whose URL can contain an account number.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
