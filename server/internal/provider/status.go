package provider

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"agaseke/server/internal/provider/gsma"
)

// State is the provider's result for a submission.
type State int

// States. The zero value is pending, so an empty Status settles nothing.
const (
	StatePending State = iota
	StateSucceeded
	StateFailed
)

// FailureReason is the cause of a failed or refused submission.
type FailureReason string

// Failure reasons.
const (
	ReasonInsufficientFunds FailureReason = "insufficient_funds"
	ReasonDeclined          FailureReason = "declined"
	ReasonPayerTimeout      FailureReason = "payer_timeout"
	ReasonAccountNotFound   FailureReason = "account_not_found"
	ReasonProviderRefused   FailureReason = "provider_refused"
)

// Identifiers are the provider's names for a submission. Either may be empty.
type Identifiers struct {
	ServerCorrelationID  string
	TransactionReference string
}

// Status is an authenticated answer about a submission.
type Status struct {
	Identifiers
	State State
	// PollLimit is the number of GetRequestState calls allowed; 0 is unlimited.
	PollLimit     int
	FailureReason FailureReason
	// Tokens are electricity tokens in entry order.
	Tokens []string
	// Units is the electricity bought, as a decimal number of kWh.
	Units string

	amount   string
	currency string
}

// HasAmount reports whether the provider's transaction is for expected RWF.
func (status Status) HasAmount(expected int64) bool {
	actual, err := parseAmount(status.amount, status.currency)
	return err == nil && actual == expected
}

var (
	linkPattern  = regexp.MustCompile(`^/(requeststates|transactions)/([^/?#]+)$`)
	unitsPattern = regexp.MustCompile(`^\d{1,7}(\.\d{1,4})?$`)
)

// GetRequestState polls an asynchronous submission. Identifiers in the Status
// are valid even with an error.
func (client *Client) GetRequestState(ctx context.Context, name Name, serverCorrelationID string) (Status, error) {
	var state gsma.RequestState
	if err := client.getJSON(ctx, name, "/requeststates/"+url.PathEscape(serverCorrelationID), &state); err != nil {
		return Status{}, fmt.Errorf("get request state from provider %s: %w", name, err)
	}
	return client.resolveRequestState(ctx, name, state)
}

// GetTransaction reads the provider's transaction with the given reference.
func (client *Client) GetTransaction(ctx context.Context, name Name, reference string) (Status, error) {
	var transaction gsma.Transaction
	if err := client.getJSON(ctx, name, "/transactions/"+url.PathEscape(reference), &transaction); err != nil {
		return Status{}, fmt.Errorf("get transaction from provider %s: %w", name, err)
	}
	return convertTransaction(transaction), nil
}

// RecoverResponse returns the identifiers of a submission whose response was
// lost, or ErrNotFound if the provider has no record of correlationID.
func (client *Client) RecoverResponse(ctx context.Context, name Name, correlationID string) (Identifiers, error) {
	var response gsma.Response
	err := client.getJSON(ctx, name, "/responses/"+url.PathEscape(correlationID), &response)
	if failure, ok := errors.AsType[*responseError](err); ok && failure.statusCode == http.StatusNotFound {
		return Identifiers{}, ErrNotFound
	}
	if err != nil {
		return Identifiers{}, fmt.Errorf("get response from provider %s: %w", name, err)
	}

	// Only the identifier is kept, so no request ever leaves the base URL.
	match := linkPattern.FindStringSubmatch(strings.TrimPrefix(response.Link, client.getBaseURL(name)))
	if match == nil {
		return Identifiers{}, fmt.Errorf("link from provider %s is not a request state or transaction under the base URL", name)
	}
	identifier, err := url.PathUnescape(match[2])
	if err != nil {
		return Identifiers{}, fmt.Errorf("decode link from provider %s: %w", name, err)
	}
	if match[1] == "requeststates" {
		return Identifiers{ServerCorrelationID: identifier}, nil
	}
	return Identifiers{TransactionReference: identifier}, nil
}

// resolveRequestState reads the transaction of a completed request, because a
// request state has no amount and no tokens.
func (client *Client) resolveRequestState(ctx context.Context, name Name, state gsma.RequestState) (Status, error) {
	var status Status
	var err error
	switch strings.ToLower(state.Status) {
	case gsma.StatusFailed:
		cause := state.Error
		if cause.Code == "" {
			cause = state.ErrorReference
		}
		// This attempt failed because an earlier one exists, which may have paid.
		if strings.EqualFold(cause.Code, gsma.CodeDuplicateRequest) {
			return Status{}, ErrDuplicate
		}
		status = Status{State: StateFailed, FailureReason: getFailureReason(cause)}
	case gsma.StatusCompleted:
		if state.ObjectReference == "" {
			err = fmt.Errorf("completed request state from provider %s has no objectReference", name)
		} else {
			status, err = client.GetTransaction(ctx, name, state.ObjectReference)
		}
	}
	status.Identifiers = Identifiers{
		ServerCorrelationID:  state.ServerCorrelationID,
		TransactionReference: state.ObjectReference,
	}
	status.PollLimit = state.PollLimit
	return status, err
}

func convertTransaction(transaction gsma.Transaction) Status {
	status := Status{
		Identifiers: Identifiers{TransactionReference: transaction.Reference},
		amount:      transaction.Amount,
		currency:    transaction.Currency,
	}
	// An unknown status word stays pending.
	switch strings.ToLower(transaction.Status) {
	case gsma.StatusCompleted:
		status.State = StateSucceeded
	case gsma.StatusFailed:
		status.State, status.FailureReason = StateFailed, ReasonProviderRefused
	case gsma.StatusDeclined:
		status.State, status.FailureReason = StateFailed, ReasonDeclined
	case gsma.StatusExpired:
		status.State, status.FailureReason = StateFailed, ReasonPayerTimeout
	}
	for _, key := range gsma.TokenKeys {
		if token := transaction.Metadata.Get(key); token != "" {
			status.Tokens = append(status.Tokens, token)
		}
	}
	// Malformed units are omitted, so that they cannot block the tokens.
	status.Units = unitsPattern.FindString(transaction.Metadata.Get(gsma.KeyUnits))
	return status
}

func getFailureReason(cause gsma.Error) FailureReason {
	switch {
	case strings.EqualFold(cause.Parameters.Get(gsma.KeyReason), gsma.StatusExpired):
		return ReasonPayerTimeout
	case strings.EqualFold(cause.Code, gsma.CodeInsufficientFunds):
		return ReasonInsufficientFunds
	case strings.EqualFold(cause.Code, gsma.CodeRequestDeclined):
		return ReasonDeclined
	case strings.EqualFold(cause.Code, gsma.CodeIdentifierError):
		return ReasonAccountNotFound
	default:
		return ReasonProviderRefused
	}
}
