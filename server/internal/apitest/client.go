package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/httpapi"
)

var httpClient = &http.Client{Timeout: time.Minute}

var getRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := httpapi.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client calls the API and validates each response against openapi.yaml.
type Client struct {
	baseURL string
	header  http.Header
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// ErrorCode and ErrorParams are empty after a success. JSON numbers are float64.
	ErrorCode   string
	ErrorParams map[string]any
}

// NewClient returns a client without a credential.
func (s *Server) NewClient() Client {
	return NewClient(s.URL)
}

// NewClient returns a client of the server at baseURL, without a credential.
func NewClient(baseURL string) Client {
	return Client{baseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of the client that sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy of the client that sends the bearer token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Send sends a request. body is nil, raw bytes, or a value to encode as JSON.
func (c Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	maps.Copy(request.Header, c.header)
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	validateResponse(t, request, response)
	if response.Status >= http.StatusBadRequest {
		var apiError httpapi.Error
		require.NoError(t, json.Unmarshal(response.Body, &apiError))
		response.ErrorCode, response.ErrorParams = string(apiError.Code), apiError.Params
	}
	return response
}

// Decode returns the body of a response that must be a success.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	require.Less(t, response.Status, http.StatusBadRequest, "%s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RunConcurrently calls send count times at once and returns the results by index.
func RunConcurrently[Result any](count int, send func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = send(index) })
	}
	group.Wait()
	return results
}

// CountErrorCodes counts the responses by error code; "" counts the successes.
func CountErrorCodes(responses []Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		counts[response.ErrorCode]++
	}
	return counts
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := getRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
	require.NoError(t, err)
}
