package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"

	"agaseke/server"
	"agaseke/server/internal/apperror"
)

var pathTemplateReplacer = strings.NewReplacer("{", ":", "}", "")

// LoadDocument parses and validates openapi.yaml, once. Callers share the result and must not change it.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, err
	}
	return document, document.Validate(loader.Context)
})

// registerGuards puts authentication and then validation, both as openapi.yaml declares
// them, in front of every operation.
func (h *handlers) registerGuards(router fiber.Router) error {
	document, err := LoadDocument()
	if err != nil {
		return err
	}
	for _, path := range document.Paths.InMatchingOrder() {
		pathItem := document.Paths.Value(path)
		for method, operation := range pathItem.Operations() {
			security := document.Security
			if operation.Security != nil {
				security = *operation.Security
			}
			authenticate, err := h.getAuthenticator(security)
			if err != nil {
				return err
			}
			if len(security) == 0 && (slices.Contains(operation.Tags, "Auth") || slices.Contains(operation.Tags, "Guest")) {
				authenticate = h.limitByIP
			}
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			router.Add([]string{method}, pathTemplateReplacer.Replace(path), createOperationLabeler(operation.OperationID), authenticate, createValidator(route))
			if isUpload(operation) {
				router.Add([]string{method}, pathTemplateReplacer.Replace(path), parseForm)
			}
		}
	}
	return nil
}

// isUpload reports a multipart body, which its handler validates: the validator would decode each file.
func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[fiber.MIMEMultipartForm] != nil
}

func createValidator(route *routers.Route) fiber.Handler {
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true}
	options.ExcludeRequestBody = isUpload(route.Operation)
	hasJSONBody := route.Operation.RequestBody != nil && !isUpload(route.Operation)
	return func(c fiber.Ctx) error {
		// The validator stops reading after the first JSON value.
		if hasJSONBody && !json.Valid(c.BodyRaw()) {
			return apperror.Invalid("invalid_request", "request body is not one JSON value")
		}
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return fiber.ErrBadRequest
		}
		pathParams := map[string]string{}
		for _, name := range c.Route().Params {
			pathParams[name] = c.Params(name)
		}
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.Context(), input); err != nil {
			return apperror.Invalid("invalid_request", "%s", describeValidationError(err))
		}
		// The generated handler binds the validated value instead of decoding the body again.
		if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
			c.Locals(validatedBodyLocalsKey, body.ValidatedValue())
		}
		return c.Next()
	}
}

// describeValidationError names the field without quoting the body, which may hold a PIN.
func describeValidationError(err error) string {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err.Error()
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return "field " + field + ": " + schemaError.Reason
}

func setDeadline(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}
