// Package contract tests every operation of openapi.yaml, so that a new one is tested without a new test.
package contract

import (
	"cmp"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	sessionToken = "sessionToken"
	merchantKey  = "merchantKey"
	agentKey     = "agentKey"

	jsonType = "application/json"
	formType = "multipart/form-data"
)

// operation is one method and path of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
	// scheme is the security scheme, or "" for a public operation.
	scheme string
}

// runForOperations runs test for each matching operation, on one server.
func runForOperations(t *testing.T, isMatch func(operation) bool, test func(*testing.T, *apitest.Server, operation)) {
	t.Parallel()
	document, err := httpapi.LoadDocument()
	require.NoError(t, err)
	server := apitest.NewLoanServer(t)
	for _, path := range document.Paths.InMatchingOrder() {
		operations := document.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			op := operation{Operation: operations[method], method: method, path: path}
			for _, requirement := range *cmp.Or(op.Security, &document.Security) {
				for scheme := range requirement {
					op.scheme = scheme
				}
			}
			if isMatch(op) {
				// Each operation starts with unused rate limits.
				server.Clock.Advance(time.Hour)
				t.Run(op.OperationID, func(t *testing.T) { test(t, server, op) })
			}
		}
	}
}

// getBodySchema returns the request body's content type and schema, or "" and nil.
func (op operation) getBodySchema() (contentType string, schema *openapi3.Schema) {
	if op.RequestBody != nil {
		for contentType, content := range op.RequestBody.Value.Content {
			return contentType, content.Schema.Value
		}
	}
	return "", nil
}

// request is a call of an operation, in a form that a test can edit.
type request struct {
	operation
	client      apitest.Client
	parameters  map[string]string
	contentType string
	// body is nil, raw bytes, or an object to encode as contentType.
	body any
}

func (r request) send(t *testing.T) apitest.Response {
	t.Helper()
	client, path, query := r.client, r.path, url.Values{}
	for _, parameter := range r.Parameters {
		name := parameter.Value.Name
		value, isSet := r.parameters[name]
		switch {
		case !isSet:
		case parameter.Value.In == openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
		case parameter.Value.In == openapi3.ParameterInHeader:
			// net/http refuses to send a control character in a header.
			client = client.WithHeader(name, url.PathEscape(value))
		default:
			query.Set(name, value)
		}
	}
	contentType, body := r.contentType, r.body
	if object, isObject := body.(map[string]any); isObject && contentType == formType {
		form := apitest.TicketForm{Fields: map[string]string{}}
		for name, value := range object {
			form.Fields[name] = fmt.Sprint(value)
		}
		contentType, body = form.Encode(t)
	}
	return client.WithHeader("Content-Type", contentType).Send(t, r.method, path+"?"+query.Encode(), body)
}
