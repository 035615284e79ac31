package main

import (
	"cmp"
	"context"
	"net/http"
	"slices"
	"sync"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/phone"
)

type providerState struct {
	// Outcome applies to the accounts that have none of their own.
	Outcome  fakeprovider.Outcome   `json:"outcome"`
	Outcomes []fakeprovider.Outcome `json:"outcomes"`
	Samples  []fakeprovider.Sample  `json:"samples"`
}

type outcomeChange struct {
	Outcome fakeprovider.Outcome `json:"outcome"`
	// Account limits the outcome to one phone number, meter number or other account.
	Account string `json:"account"`
}

type pendingRelease struct {
	// Outcome is "succeed" by default.
	Outcome fakeprovider.Outcome `json:"outcome"`
}

type providerControls struct {
	provider *fakeprovider.Server
	mutex    sync.Mutex
	outcome  fakeprovider.Outcome
}

func (c *controls) addProviderRoutes() {
	group := &providerControls{provider: c.stack.Provider, outcome: fakeprovider.OutcomeSucceed}
	c.Handle("GET /dev/provider", handleQuery(group.getState))
	c.Handle("PUT /dev/provider", handleCommand(group.setOutcome))
	c.Handle("POST /dev/provider/releases", handleCommand(group.releasePending))
}

func (c *providerControls) getState(*http.Request) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return providerState{Outcome: c.outcome, Outcomes: fakeprovider.Outcomes, Samples: fakeprovider.ListSamples()}, nil
}

func (c *providerControls) setOutcome(_ context.Context, change outcomeChange) (any, error) {
	if err := checkOutcome(change.Outcome); err != nil {
		return nil, err
	}
	if number, err := phone.Parse(change.Account); err == nil {
		change.Account = number
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.provider.SetOutcome(fakeprovider.Scope{AccountNumber: change.Account}, change.Outcome)
	if change.Account == "" {
		c.outcome = change.Outcome
	}
	return change, nil
}

// releasePending finishes the operations that the outcome "stay_pending" holds.
func (c *providerControls) releasePending(_ context.Context, release pendingRelease) (any, error) {
	outcome := cmp.Or(release.Outcome, fakeprovider.OutcomeSucceed)
	if err := checkOutcome(outcome); err != nil {
		return nil, err
	}
	return map[string]int{"releasedCount": c.provider.ReleasePending(outcome)}, nil
}

func checkOutcome(outcome fakeprovider.Outcome) error {
	if !slices.Contains(fakeprovider.Outcomes, outcome) {
		return apperror.Invalid("invalid_request", "outcome %q is not one of %v", outcome, fakeprovider.Outcomes)
	}
	return nil
}
