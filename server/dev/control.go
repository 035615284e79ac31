package main

import (
	"context"
	"encoding/json"
	"net/http"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
)

const maxControlBodyBytes = 64 << 10

// controls serves the routes of the dev panel and the end-to-end tests.
// Each group of routes has its own control_<group>.go file.
type controls struct {
	*http.ServeMux
	stack *fixture.Stack
}

func newControlHandler(stack *fixture.Stack) http.Handler {
	c := &controls{ServeMux: http.NewServeMux(), stack: stack}
	c.addAccountRoutes()
	c.addBusinessRoutes()
	c.addClockRoutes()
	c.addLoanRoutes()
	c.addProviderRoutes()
	c.addRequestRoutes()
	c.addRefusalRoutes()
	c.addReversalRoutes()
	c.addSMSRoutes()
	c.addSupportRoutes()
	// Loopback does not keep out a web page that is open in the developer's browser.
	return http.NewCrossOriginProtection().Handler(c)
}

// handleQuery answers with the JSON of read's result. An apperror is a 400, and any other error a 500.
func handleQuery(read func(request *http.Request) (any, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		result, err := read(request)
		if err != nil {
			result = map[string]string{"message": err.Error()}
			if apperror.GetCode(err) != "" {
				writer.WriteHeader(http.StatusBadRequest)
			} else {
				writer.WriteHeader(http.StatusInternalServerError)
			}
		}
		// A write fails only if the client disconnected.
		_ = json.NewEncoder(writer).Encode(result)
	}
}

// handleCommand is handleQuery for a request with a JSON body.
func handleCommand[Body any](execute func(ctx context.Context, body Body) (any, error)) http.HandlerFunc {
	return handleQuery(func(request *http.Request) (any, error) {
		decoder := json.NewDecoder(http.MaxBytesReader(nil, request.Body, maxControlBodyBytes))
		decoder.DisallowUnknownFields()
		var body Body
		if err := decoder.Decode(&body); err != nil {
			return nil, apperror.Invalid("invalid_request", "decode body: %v", err)
		}
		return execute(request.Context(), body)
	})
}
