package main

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/provider"
)

// refusedKinds fails single steps of a payment, such as a guest's vending or refund.
type refusedKinds struct {
	Kinds []provider.Kind `json:"kinds"`
}

type refusalControls struct {
	provider *fakeprovider.Server
	mutex    sync.Mutex
	refused  refusedKinds
}

func (c *controls) addRefusalRoutes() {
	group := &refusalControls{provider: c.stack.Provider, refused: refusedKinds{Kinds: []provider.Kind{}}}
	c.Handle("GET /dev/provider/refusals", handleQuery(group.getRefusals))
	c.Handle("PUT /dev/provider/refusals", handleCommand(group.setRefusals))
}

func (c *refusalControls) getRefusals(*http.Request) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.refused, nil
}

func (c *refusalControls) setRefusals(_ context.Context, refused refusedKinds) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, kind := range []provider.Kind{provider.KindCollection, provider.KindVending, provider.KindPayout} {
		if slices.Contains(refused.Kinds, kind) {
			c.provider.SetOutcome(fakeprovider.Scope{Kind: kind}, fakeprovider.OutcomeRefuse)
		} else {
			c.provider.ClearOutcome(fakeprovider.Scope{Kind: kind})
		}
	}
	c.refused = refused
	return refused, nil
}
