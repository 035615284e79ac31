package main

import (
	"net/http"

	"agaseke/server/internal/merchant"
)

type businessLogin struct {
	Kind   merchant.Kind `json:"kind"`
	Code   string        `json:"code"`
	Name   string        `json:"name"`
	APIKey string        `json:"apiKey"`
}

// The dev panel redeems a cash-out through the agent API, with a key from this route.
func (c *controls) addBusinessRoutes() {
	c.Handle("GET /dev/businesses", handleQuery(listSeedBusinesses))
}

func listSeedBusinesses(*http.Request) (any, error) {
	logins := make([]businessLogin, len(businessSeeds))
	for index, seed := range businessSeeds {
		logins[index] = businessLogin{Kind: seed.Kind, Code: seed.Code, Name: seed.Name, APIKey: seed.APIKey}
	}
	return logins, nil
}
