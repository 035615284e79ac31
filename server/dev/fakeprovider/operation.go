package fakeprovider

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"agaseke/server/internal/provider"
	"agaseke/server/internal/provider/gsma"
)

const repeatedCallbackCount = 3

// Record is the fake's own account of a submission that it accepted.
type Record struct {
	CorrelationID   string           `json:"correlationId"`
	Reference       string           `json:"reference"`
	Provider        provider.Name    `json:"provider"`
	Kind            provider.Kind    `json:"kind"`
	AccountNumber   string           `json:"accountNumber"`
	InstitutionCode string           `json:"institutionCode,omitempty"`
	Amount          int64            `json:"amount"`
	Product         provider.Product `json:"product,omitempty"`
	ProductCode     string           `json:"productCode,omitempty"`
	// Status is a gsma status. Money moved only if it is gsma.StatusCompleted.
	Status       string   `json:"status"`
	Tokens       []string `json:"tokens,omitempty"`
	Units        string   `json:"units,omitempty"`
	AttemptCount int      `json:"attemptCount"`
	PollCount    int      `json:"pollCount"`
}

// IsExecuted reports whether the money moved.
func (record Record) IsExecuted() bool { return record.Status == gsma.StatusCompleted }

type operation struct {
	Record
	request             gsma.Transaction
	serverCorrelationID string
	callbackURL         string
	outcome             Outcome
	failure             gsma.Error
}

var genericFailure = gsma.Error{Category: "businessRule", Code: "genericError"}

// ListRecords returns the accepted submissions, oldest first.
func (server *Server) ListRecords() []Record {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	records := make([]Record, len(server.operations))
	for index, operation := range server.operations {
		records[index] = operation.Record
	}
	return records
}

// ReleasePending finishes every submission held by OutcomeStayPending with the
// result and callback of outcome, and returns their count.
func (server *Server) ReleasePending(outcome Outcome) int {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	releasedCount := 0
	for _, operation := range server.operations {
		if operation.outcome == OutcomeStayPending && operation.Status == gsma.StatusPending {
			operation.outcome = outcome
			server.finishOperation(operation)
			releasedCount++
		}
	}
	return releasedCount
}

// InvertResult turns a success into a failure, or a failure into a success,
// and sends a callback. It reports whether correlationID had a result.
func (server *Server) InvertResult(correlationID string) bool {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	operation := server.operationsByID[correlationID]
	if operation == nil || operation.Status == gsma.StatusPending {
		return false
	}
	if operation.IsExecuted() {
		operation.outcome = OutcomeDecline
	} else {
		operation.outcome = OutcomeSucceed
	}
	server.finishOperation(operation)
	return true
}

func (server *Server) finishOperationAfter(operation *operation, delay time.Duration) {
	if delay == 0 {
		server.finishOperation(operation)
		return
	}
	time.AfterFunc(delay, func() {
		server.mutex.Lock()
		defer server.mutex.Unlock()
		if server.ctx.Err() == nil {
			server.finishOperation(operation)
		}
	})
}

// finishOperation sets the result and sends the callbacks. The caller holds the mutex.
func (server *Server) finishOperation(operation *operation) {
	operation.Status, operation.failure = server.executeOperation(operation)

	var body any = operation.buildTransaction()
	if !operation.IsExecuted() {
		body = operation.failure
	}
	callbackCount := 1
	switch operation.outcome {
	case OutcomeSucceedSynchronously, OutcomeDropResponse, OutcomeTimeout,
		OutcomeTimeoutThenUnauthorized, OutcomeLoseCallback:
		callbackCount = 0
	case OutcomeRepeatCallback:
		callbackCount = repeatedCallbackCount
	case OutcomeContradictCallback:
		body = genericFailure
	}
	for range callbackCount {
		go func() {
			if err := server.sendCallback(operation.callbackURL, body); err != nil && server.ctx.Err() == nil {
				slog.Warn("fake provider callback failed", "error", err)
			}
		}()
	}
}

// executeOperation returns the final status and, for a failure, its cause.
func (server *Server) executeOperation(operation *operation) (string, gsma.Error) {
	switch operation.outcome {
	case OutcomeInsufficientFunds:
		return gsma.StatusFailed, gsma.Error{Category: "businessRule", Code: gsma.CodeInsufficientFunds}
	case OutcomeDecline:
		return gsma.StatusDeclined, gsma.Error{Category: "authorisation", Code: gsma.CodeRequestDeclined}
	case OutcomeExpire:
		failure := genericFailure
		failure.Parameters = gsma.Pairs{{Key: gsma.KeyReason, Value: gsma.StatusExpired}}
		return gsma.StatusExpired, failure
	case OutcomeRefuse:
		return gsma.StatusFailed, genericFailure
	case OutcomeWrongAmount:
		operation.Amount--
	}

	switch operation.Product {
	case provider.ProductElectricity:
		operation.Tokens = generateTokens(operation.AccountNumber)
		operation.Units = server.buyUnits(operation.AccountNumber, operation.Amount)
	case provider.ProductTax:
		if errorCode := server.payTax(operation.AccountNumber, operation.Amount); errorCode != "" {
			return gsma.StatusFailed, gsma.Error{Category: "businessRule", Code: errorCode}
		}
	}
	return gsma.StatusCompleted, gsma.Error{}
}

func (server *Server) sendCallback(callbackURL string, body any) error {
	if callbackURL == "" {
		return nil
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(server.ctx, http.MethodPut, callbackURL, bytes.NewReader(encoded))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := server.callbackClient.Do(request)
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func (operation *operation) buildTransaction() gsma.Transaction {
	transaction := operation.request
	transaction.Reference = operation.Reference
	transaction.Type = provider.TransactionTypes[operation.Kind]
	transaction.Status = operation.Status
	transaction.Amount = strconv.FormatInt(operation.Amount, 10)
	if operation.Units != "" {
		transaction.Metadata = gsma.Pairs{{Key: gsma.KeyUnits, Value: operation.Units}}
		for index, token := range operation.Tokens {
			transaction.Metadata = append(transaction.Metadata, gsma.Pair{Key: gsma.TokenKeys[index], Value: token})
		}
	}
	return transaction
}

func (operation *operation) buildRequestState(pollLimit int) gsma.RequestState {
	state := gsma.RequestState{
		ServerCorrelationID: operation.serverCorrelationID,
		Status:              operation.Status,
		NotificationMethod:  "callback",
		PollLimit:           pollLimit,
		Error:               operation.failure,
	}
	if operation.Status != gsma.StatusPending {
		state.ObjectReference = operation.Reference
	}
	if operation.failure.Code != "" {
		state.Status = gsma.StatusFailed
	}
	return state
}
