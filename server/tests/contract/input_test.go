package contract

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

// badValue replaces one parameter or field of a valid request.
type badValue struct {
	name string
	// text is the value in a parameter or a form; literal is the value in JSON.
	text, literal string
}

func newBadString(name, text, escapedText string) badValue {
	return badValue{name, text, `"` + escapedText + `"`}
}

func newBadLiteral(literal string) badValue { return badValue{literal, literal, literal} }

func (v badValue) String() string               { return v.text }
func (v badValue) MarshalJSON() ([]byte, error) { return []byte(v.literal), nil }

var badValues = []badValue{
	newBadString("NUL", "a\x00b", `a\u0000b`),
	newBadString("invalid UTF-8", "a\xff\xc3", "a\xff\\ud800"),
	newBadString("long text", strings.Repeat("9", 2_000), strings.Repeat("9", 60_000)),
	newBadString("query syntax", `'%_\:*&|(@x?{{`, `'%_\\:*&|(@x?{{`),
	newBadLiteral("9223372036854775807"),
	newBadLiteral("-9223372036854775808"),
	newBadLiteral("99999999999999999999"),
	newBadLiteral("1e999"),
	newBadLiteral("1.5"),
	newBadLiteral("null"),
	newBadLiteral("[[]]"),
}

// isFreeText reports a field that may accept, clean or ignore any string.
func isFreeText(schema *openapi3.Schema) bool {
	return schema.Type.Is(openapi3.TypeString) && schema.Format == "" && len(schema.Enum) == 0
}

func checkResponse(t *testing.T, response apitest.Response, isSuccessAllowed bool, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	assert.NotEqual(t, "rate_limited", response.ErrorCode, "%s was not examined", description)
	if !isSuccessAllowed {
		assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, description)
	}
}

func hasBody(op operation) bool { return op.RequestBody != nil }

// The other tests change one value in a sample, and prove little if the sample itself is refused.
func TestOperationAcceptsItsSample(t *testing.T) {
	isPlainHTTP := func(op operation) bool { return op.Responses.Status(http.StatusSwitchingProtocols) == nil }
	runForOperations(t, isPlainHTTP, func(t *testing.T, server *apitest.Server, op operation) {
		response := newCaller(t, server).newRequest(op).send(t)

		assert.Empty(t, response.ErrorCode, "add what the operation needs to sampleValues: %s", response.Body)
	})
}

func TestOperationRefusesBadParameters(t *testing.T) {
	hasParameters := func(op operation) bool { return len(op.Parameters) > 0 }
	runForOperations(t, hasParameters, func(t *testing.T, server *apitest.Server, op operation) {
		sample := newCaller(t, server).newRequest(op)
		for _, reference := range op.Parameters {
			parameter, changed := reference.Value, sample
			changed.parameters = maps.Clone(sample.parameters)
			for _, value := range badValues {
				changed.parameters[parameter.Name] = value.text
				checkResponse(t, changed.send(t), isFreeText(parameter.Schema.Value), parameter.Name+" = "+value.name)
			}
			// These are well-formed dates and cursors, at the ends of their ranges.
			for _, text := range []string{"0000-01-01", "9999-12-31", "-36028797018963968_" + uuid.Nil.String(), "36028797018963967_" + uuid.Nil.String()} {
				changed.parameters[parameter.Name] = text
				checkResponse(t, changed.send(t), true, parameter.Name+" = "+text)
			}
			delete(changed.parameters, parameter.Name)
			checkResponse(t, changed.send(t), !parameter.Required, "no "+parameter.Name)
		}
	})
}

func TestOperationRefusesBadFields(t *testing.T) {
	runForOperations(t, hasBody, func(t *testing.T, server *apitest.Server, op operation) {
		contentType, bodySchema := op.getBodySchema()
		sample := newCaller(t, server).newRequest(op)
		for path, schema := range listFields(bodySchema) {
			for _, value := range badValues {
				changed := sample
				changed.body = replaceField(sample.body, strings.Split(path, "."), value)

				response := changed.send(t)

				isString := contentType == formType || strings.HasPrefix(value.literal, `"`)
				checkResponse(t, response, isString && isFreeText(schema), path+" = "+value.name)
				// A success, or a lock after wrong guesses, would make later requests fail early.
				if response.ErrorCode == "" || response.ErrorParams["attemptsLeft"] == 1.0 {
					server.Clock.Advance(time.Minute)
					sample = newCaller(t, server).newRequest(op)
				}
			}
		}
	})
}

// listFields returns the schema of every nested field, by its path with dots.
func listFields(schema *openapi3.Schema) map[string]*openapi3.Schema {
	fields := map[string]*openapi3.Schema{}
	for name, property := range schema.Properties {
		fields[name] = property.Value
		for path, nested := range listFields(property.Value) {
			fields[name+"."+path] = nested
		}
	}
	return fields
}

// replaceField returns a copy of parent with value at path.
func replaceField(parent any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	object := maps.Clone(parent.(map[string]any))
	object[path[0]] = replaceField(object[path[0]], path[1:], value)
	return object
}

func TestOperationRefusesMalformedBodies(t *testing.T) {
	runForOperations(t, hasBody, func(t *testing.T, server *apitest.Server, op operation) {
		sample := newCaller(t, server).newRequest(op)
		valid, err := json.Marshal(sample.body)
		require.NoError(t, err)
		bodies := map[string]string{
			"empty": "", "truncated": string(valid[:len(valid)-1]), "trailing data": string(valid) + "x", "null": "null", "array": "[]",
			"binary": "\x00\xff\x1f\x8b", "deep nesting": strings.Repeat("[", 60_000), "oversized": string(valid) + strings.Repeat(" ", 64<<10),
		}
		for name, body := range bodies {
			changed := sample
			changed.body = []byte(body)
			checkResponse(t, changed.send(t), false, name)
		}

		contentTypes := []string{"", jsonType, "text/plain", "application/xml", "application/x-www-form-urlencoded", formType + "; boundary=x", ";;"}
		for _, contentType := range slices.DeleteFunc(contentTypes, func(other string) bool { return other == sample.contentType }) {
			changed := sample
			changed.contentType, changed.body = contentType, valid
			checkResponse(t, changed.send(t), false, "Content-Type "+contentType)
		}
	})
}

// The sample payment is airtime, but each payment type parses its target in its own way.
func TestEveryPaymentTypeHandlesBadTargets(t *testing.T) {
	isLookup := func(op operation) bool { return op.OperationID == "lookupRecipient" }
	runForOperations(t, isLookup, func(t *testing.T, server *apitest.Server, op operation) {
		_, schema := op.getBodySchema()
		sample := newCaller(t, server).newRequest(op)
		for _, paymentType := range schema.Properties["type"].Value.Enum {
			for _, destination := range schema.Properties["destination"].Value.Enum {
				if paymentType != string(httpapi.PaymentTypeTransfer) && destination != string(httpapi.TransferDestinationUser) {
					continue
				}
				server.Clock.Advance(time.Hour)
				for _, field := range []string{"account", "institutionCode", "productCode"} {
					for _, value := range badValues {
						sample.body = map[string]any{"type": paymentType, "destination": destination, "account": "0788123456"}
						sample.body = replaceField(sample.body, []string{field}, value)
						checkResponse(t, sample.send(t), true, fmt.Sprint(paymentType, " ", field, " = ", value.name))
					}
				}
			}
		}
	})
}
