package fakeprovider

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"agaseke/server/internal/provider"
	"agaseke/server/internal/provider/gsma"
)

// parseOperation returns nil for a malformed submission.
func parseOperation(name provider.Name, request *http.Request) *operation {
	var body gsma.Transaction
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil
	}
	var kind provider.Kind
	for candidate, transactionType := range provider.TransactionTypes {
		if transactionType == request.PathValue("type") {
			kind = candidate
		}
	}
	party := body.CreditParty
	if kind == provider.KindCollection {
		party = body.DebitParty
	}
	correlationID := request.Header.Get(gsma.HeaderCorrelationID)
	amount, err := strconv.ParseInt(body.Amount, 10, 64)
	if err != nil || amount <= 0 || body.Currency != gsma.Currency || kind == "" || uuid.Validate(correlationID) != nil {
		return nil
	}
	account := parseAccount(name, party)
	return &operation{
		Record: Record{
			CorrelationID:   correlationID,
			Reference:       "FP" + rand.Text()[:14],
			Provider:        name,
			Kind:            kind,
			AccountNumber:   account.Number,
			InstitutionCode: account.InstitutionCode,
			Amount:          amount,
			Product:         provider.Product(body.SubType),
			ProductCode:     body.Metadata.Get(gsma.KeyProductCode),
			Status:          gsma.StatusPending,
			AttemptCount:    1,
		},
		request:             body,
		serverCorrelationID: uuid.NewString(),
		callbackURL:         request.Header.Get(gsma.HeaderCallbackURL),
	}
}

// isSupported reports whether the provider offers the kind and product.
func (record Record) isSupported() bool {
	isVending := record.Kind == provider.KindVending
	switch record.Provider {
	case provider.Electricity:
		return isVending && record.Product == provider.ProductElectricity
	case provider.Tax:
		return isVending && record.Product == provider.ProductTax
	case provider.Bank, provider.EWallet:
		return record.Kind == provider.KindPayout
	default:
		return !isVending || record.Product == provider.ProductAirtime ||
			(record.Product == provider.ProductBundle && record.ProductCode != "")
	}
}

func (server *Server) createTransaction(name provider.Name, request *http.Request) response {
	operation := parseOperation(name, request)
	if operation == nil {
		return malformedResponse
	}
	if !operation.isSupported() {
		return newErrorResponse(http.StatusBadRequest, "businessRule", "transactionTypeError")
	}
	account := provider.Account{Provider: name, Number: operation.AccountNumber, InstitutionCode: operation.InstitutionCode}
	if findHolderName(account) == "" {
		return notFoundResponse
	}

	server.mutex.Lock()
	defer server.mutex.Unlock()
	if original := server.operationsByID[operation.CorrelationID]; original != nil {
		original.AttemptCount++
		if original.outcome == OutcomeTimeoutThenUnauthorized && original.AttemptCount == 2 {
			return unauthorizedResponse
		}
		return newErrorResponse(http.StatusBadRequest, "businessRule", gsma.CodeDuplicateRequest)
	}

	operation.outcome = server.selectOutcome(Scope{AccountNumber: operation.AccountNumber, Kind: operation.Kind})
	server.outcomeCounts[operation.outcome]++
	switch operation.outcome {
	case OutcomeRefuse:
		return response{statusCode: http.StatusBadRequest, body: genericFailure}
	case OutcomeServerError:
		return newErrorResponse(http.StatusInternalServerError, "internal", "genericError")
	case OutcomeUnavailable:
		return unavailableResponse
	default:
		return server.acceptOperation(operation)
	}
}

func (server *Server) acceptOperation(operation *operation) response {
	server.operations = append(server.operations, operation)
	for _, id := range []string{operation.CorrelationID, operation.serverCorrelationID, operation.Reference} {
		server.operationsByID[id] = operation
	}
	accepted := response{statusCode: http.StatusAccepted, body: operation.buildRequestState(server.options.PollLimit)}

	switch {
	case operation.outcome == OutcomeStayPending:
	case operation.outcome == OutcomeDelay:
		server.finishOperationAfter(operation, server.options.ResultDelay)
	case operation.Kind == provider.KindCollection && operation.outcome != OutcomeSucceedSynchronously:
		server.finishOperationAfter(operation, server.options.CollectionDelay)
	default:
		server.finishOperation(operation)
	}

	switch operation.outcome {
	case OutcomeSucceedSynchronously:
		return response{statusCode: http.StatusCreated, body: operation.buildTransaction()}
	case OutcomeDropResponse:
		return response{isDropped: true}
	case OutcomeTimeout:
		return response{isWithheld: true}
	case OutcomeTimeoutThenUnauthorized:
		return response{statusCode: http.StatusGatewayTimeout, body: "gateway timeout"}
	default:
		return accepted
	}
}

// readOperation answers from the provider's operation with the path's ID.
func (server *Server) readOperation(name provider.Name, request *http.Request, read func(*operation) response) response {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	operation := server.operationsByID[request.PathValue("id")]
	if operation == nil || operation.Provider != name {
		return notFoundResponse
	}
	return read(operation)
}

func (server *Server) getTransaction(name provider.Name, request *http.Request) response {
	return server.readOperation(name, request, func(operation *operation) response {
		return response{statusCode: http.StatusOK, body: operation.buildTransaction()}
	})
}

func (server *Server) getRequestState(name provider.Name, request *http.Request) response {
	return server.readOperation(name, request, func(operation *operation) response {
		operation.PollCount++
		pollLimit := server.options.PollLimit
		if pollLimit > 0 && operation.PollCount > pollLimit {
			return newErrorResponse(http.StatusBadRequest, "businessRule", "rateLimitError")
		}
		return response{statusCode: http.StatusOK, body: operation.buildRequestState(pollLimit)}
	})
}

func (server *Server) getResponse(name provider.Name, request *http.Request) response {
	return server.readOperation(name, request, func(operation *operation) response {
		if operation.outcome == OutcomeTimeoutThenUnauthorized && operation.AttemptCount == 1 {
			return notFoundResponse
		}
		link := "/transactions/" + operation.Reference
		if operation.Status == gsma.StatusPending {
			link = "/requeststates/" + operation.serverCorrelationID
		}
		return response{statusCode: http.StatusOK, body: gsma.Response{Link: link}}
	})
}
