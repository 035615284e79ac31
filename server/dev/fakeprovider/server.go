// Package fakeprovider is an in-memory HTTP server of the provider API in
// docs/providers.md, with fault injection. It serves every provider.Name.
package fakeprovider

import (
	"cmp"
	"context"
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/provider/gsma"
)

const (
	clientID           = "agaseke"
	apiPath            = "/v1.2/mm"
	defaultResultDelay = 10 * time.Second
	callbackTimeout    = 10 * time.Second
	maxRequestBytes    = 64 << 10
)

// Options configures a Server. The zero value suits tests.
type Options struct {
	// CollectionDelay is the time that a payer takes to answer the prompt.
	CollectionDelay time.Duration
	// ResultDelay is the delay of OutcomeDelay. The default is 10 seconds.
	ResultDelay time.Duration
	// PollLimit limits the polls of each request state; 0 is unlimited.
	PollLimit int
	// Clock selects the month of the electricity tariff. The default is clock.System.
	Clock clock.Clock
}

// Server is the fake. Serve it with net/http, because OutcomeDropResponse
// aborts the connection. It is safe for concurrent use.
type Server struct {
	options        Options
	mux            *http.ServeMux
	callbackClient *http.Client
	ctx            context.Context
	cancel         context.CancelFunc

	requestCount atomic.Int64

	mutex         sync.Mutex
	outcomes      map[Scope]Outcome
	outcomeCounts map[Outcome]int
	random        *rand.Rand
	faultPercent  int
	operations    []*operation
	// operationsByID indexes each operation by its client correlation ID,
	// server correlation ID and transaction reference.
	operationsByID map[string]*operation
	taxPaid        map[string]int64
	meterSpending  map[meterMonth]int64
}

// New returns a fake on which every operation succeeds.
func New(options Options) *Server {
	options.ResultDelay = cmp.Or(options.ResultDelay, defaultResultDelay)
	if options.Clock == nil {
		options.Clock = clock.System{}
	}
	server := &Server{
		options: options,
		mux:     http.NewServeMux(),
		callbackClient: &http.Client{
			Timeout:   callbackTimeout,
			Transport: &http.Transport{MaxIdleConnsPerHost: 64},
		},
		outcomes:       map[Scope]Outcome{},
		outcomeCounts:  map[Outcome]int{},
		operationsByID: map[string]*operation{},
		taxPaid:        map[string]int64{},
		meterSpending:  map[meterMonth]int64{},
	}
	server.ctx, server.cancel = context.WithCancel(context.Background())

	server.addRoute("GET", "/accounts/{accountId}/accountname", server.getAccountName)
	server.addRoute("GET", "/accounts/{accountId}/bills", server.listBills)
	server.addRoute("POST", "/transactions/type/{type}", server.createTransaction)
	server.addRoute("GET", "/transactions/{id}", server.getTransaction)
	server.addRoute("GET", "/requeststates/{id}", server.getRequestState)
	server.addRoute("GET", "/responses/{id}", server.getResponse)
	server.mux.HandleFunc("GET /records", func(writer http.ResponseWriter, _ *http.Request) {
		writeResponse(writer, response{statusCode: http.StatusOK, body: server.ListRecords()})
	})
	return server
}

// GetConfigs returns the client settings for a fake that is served at baseURL.
func (server *Server) GetConfigs(baseURL string) map[provider.Name]provider.Config {
	configs := map[provider.Name]provider.Config{}
	for _, name := range provider.Names {
		configs[name] = provider.Config{
			BaseURL:   baseURL + "/" + string(name) + apiPath,
			ClientID:  clientID,
			APIKey:    getAPIKey(name),
			AccountID: "agaseke-float",
		}
	}
	return configs
}

// ServeHTTP implements http.Handler.
func (server *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	server.requestCount.Add(1)
	server.mux.ServeHTTP(writer, request)
}

// CountRequests returns the number of requests received so far.
func (server *Server) CountRequests() int64 {
	return server.requestCount.Load()
}

// Close cancels delayed results, callbacks and withheld responses.
func (server *Server) Close() {
	server.cancel()
	server.callbackClient.CloseIdleConnections()
}

func getAPIKey(name provider.Name) string { return "dev-key-" + string(name) }

type response struct {
	statusCode int
	body       any
	// isDropped closes the connection without a response.
	isDropped bool
	// isWithheld sends nothing until the client disconnects.
	isWithheld bool
}

func newErrorResponse(statusCode int, category, code string) response {
	return response{statusCode: statusCode, body: gsma.Error{Category: category, Code: code}}
}

var (
	notFoundResponse     = newErrorResponse(http.StatusNotFound, "identification", gsma.CodeIdentifierError)
	unauthorizedResponse = newErrorResponse(http.StatusUnauthorized, "authorisation", "clientAuthorisationError")
	malformedResponse    = newErrorResponse(http.StatusBadRequest, "validation", "formatError")
	unavailableResponse  = newErrorResponse(http.StatusServiceUnavailable, "serviceUnavailable", "genericError")
)

// addRoute registers an authenticated route for every provider.
func (server *Server) addRoute(method, path string, handle func(provider.Name, *http.Request) response) {
	server.mux.HandleFunc(method+" /{provider}"+apiPath+path, func(writer http.ResponseWriter, request *http.Request) {
		name := provider.Name(request.PathValue("provider"))
		if !slices.Contains(provider.Names, name) ||
			request.Header.Get(gsma.HeaderClientID) != clientID ||
			request.Header.Get(gsma.HeaderAPIKey) != getAPIKey(name) {
			writeResponse(writer, unauthorizedResponse)
			return
		}
		request.Body = http.MaxBytesReader(writer, request.Body, maxRequestBytes)

		result := handle(name, request)
		if result.isWithheld {
			select {
			case <-request.Context().Done():
			case <-server.ctx.Done():
			}
		}
		if result.isWithheld || result.isDropped {
			panic(http.ErrAbortHandler)
		}
		writeResponse(writer, result)
	})
}

func writeResponse(writer http.ResponseWriter, result response) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(result.statusCode)
	// A write fails only if the client disconnected.
	_ = json.NewEncoder(writer).Encode(result.body)
}
