package fakeprovider

import (
	"maps"
	"math/rand/v2"

	"agaseke/server/internal/provider"
)

// Outcome is how the fake treats a submission.
type Outcome string

const (
	// OutcomeSucceed answers 202, executes, and sends the callback.
	OutcomeSucceed Outcome = "succeed"
	// OutcomeSucceedSynchronously executes and answers 201, with no callback.
	OutcomeSucceedSynchronously Outcome = "succeed_synchronously"
	// OutcomeInsufficientFunds answers 202, then fails.
	OutcomeInsufficientFunds Outcome = "insufficient_funds"
	// OutcomeDecline answers 202, then fails as declined by the payer.
	OutcomeDecline Outcome = "decline"
	// OutcomeExpire answers 202, then fails as not answered by the payer.
	OutcomeExpire Outcome = "expire"
	// OutcomeRefuse answers 400 and records nothing.
	OutcomeRefuse Outcome = "refuse"
	// OutcomeStayPending answers 202 and waits for ReleasePending.
	OutcomeStayPending Outcome = "stay_pending"
	// OutcomeDelay succeeds after Options.ResultDelay.
	OutcomeDelay Outcome = "delay"
	// OutcomeDropResponse executes and closes the connection, with no callback.
	OutcomeDropResponse Outcome = "drop_response"
	// OutcomeTimeout executes and never answers, with no callback.
	OutcomeTimeout Outcome = "timeout"
	// OutcomeTimeoutThenUnauthorized executes and answers 504, with no callback.
	// /responses answers 404 until a second attempt, which gets 401.
	OutcomeTimeoutThenUnauthorized Outcome = "timeout_then_unauthorized"
	// OutcomeServerError answers 500 and records nothing.
	OutcomeServerError Outcome = "server_error"
	// OutcomeUnavailable answers 503 to submissions and lookups.
	OutcomeUnavailable Outcome = "unavailable"
	// OutcomeLoseCallback succeeds with no callback.
	OutcomeLoseCallback Outcome = "lose_callback"
	// OutcomeRepeatCallback succeeds and sends three concurrent callbacks.
	OutcomeRepeatCallback Outcome = "repeat_callback"
	// OutcomeContradictCallback succeeds, and its callback reports a failure.
	OutcomeContradictCallback Outcome = "contradict_callback"
	// OutcomeWrongAmount succeeds with 1 RWF less than the requested amount.
	OutcomeWrongAmount Outcome = "wrong_amount"
)

// Outcomes lists every Outcome.
var Outcomes = []Outcome{
	OutcomeSucceed, OutcomeSucceedSynchronously, OutcomeInsufficientFunds, OutcomeDecline, OutcomeExpire,
	OutcomeRefuse, OutcomeStayPending, OutcomeDelay, OutcomeDropResponse, OutcomeTimeout,
	OutcomeTimeoutThenUnauthorized, OutcomeServerError, OutcomeUnavailable, OutcomeLoseCallback,
	OutcomeRepeatCallback, OutcomeContradictCallback, OutcomeWrongAmount,
}

// randomFaults are the faults that resolve without an operator.
var randomFaults = []Outcome{
	OutcomeInsufficientFunds, OutcomeDecline, OutcomeRefuse, OutcomeDropResponse,
	OutcomeTimeoutThenUnauthorized, OutcomeServerError, OutcomeLoseCallback,
	OutcomeRepeatCallback, OutcomeContradictCallback,
}

// Scope selects submissions. An empty field matches every value.
type Scope struct {
	AccountNumber string
	Kind          provider.Kind
}

// SetOutcome sets the outcome of later submissions in scope. An account's
// outcome takes precedence over a kind's, and Scope{} applies to the rest.
func (server *Server) SetOutcome(scope Scope, outcome Outcome) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.outcomes[scope] = outcome
}

// ClearOutcome undoes SetOutcome for scope.
func (server *Server) ClearOutcome(scope Scope) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	delete(server.outcomes, scope)
}

// SetRandomFaults gives a fault to faultPercent of the submissions that have no
// outcome set. The same seed gives the same sequence of outcomes.
func (server *Server) SetRandomFaults(seed uint64, faultPercent int) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.random = rand.New(rand.NewPCG(seed, 0))
	server.faultPercent = faultPercent
}

// ResetOutcomes makes every later submission succeed.
func (server *Server) ResetOutcomes() {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	clear(server.outcomes)
	server.faultPercent = 0
}

// CountOutcomes returns how many submissions got each outcome.
func (server *Server) CountOutcomes() map[Outcome]int {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	return maps.Clone(server.outcomeCounts)
}

func (server *Server) findOutcome(scope Scope) Outcome {
	for _, candidate := range []Scope{scope, {AccountNumber: scope.AccountNumber}, {Kind: scope.Kind}, {}} {
		if outcome, isSet := server.outcomes[candidate]; isSet {
			return outcome
		}
	}
	return ""
}

func (server *Server) selectOutcome(scope Scope) Outcome {
	if outcome := server.findOutcome(scope); outcome != "" {
		return outcome
	}
	if server.faultPercent > 0 && server.random.IntN(100) < server.faultPercent {
		return randomFaults[server.random.IntN(len(randomFaults))]
	}
	return OutcomeSucceed
}
