package main

import (
	"context"
	"fmt"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/merchant"
)

// businessSeeds are the merchants and agents of the dev panel. They are invented.
var businessSeeds = []merchant.Registration{
	{Kind: merchant.KindMerchant, Code: "012345", Name: "Kimironko Fresh", APIKey: "test_merchant_012345"},
	{Kind: merchant.KindMerchant, Code: "204060", Name: "Coopérative des Vanniers de Nyamirambo II", APIKey: "test_merchant_204060"},
	{Kind: merchant.KindAgent, Code: "100200", Name: "Remera Kiosk", APIKey: "test_agent_100200"},
	{Kind: merchant.KindAgent, Code: "007700", Name: "Boutique Nyirahabimana et Fils Nyabugogo", APIKey: "test_agent_007700"},
}

// seedBusinesses creates each business of businessSeeds that does not exist.
func seedBusinesses(ctx context.Context, stack *fixture.Stack) error {
	for _, seed := range businessSeeds {
		_, err := merchant.GetByCode(ctx, stack.DB, seed.Kind, seed.Code)
		if apperror.GetCode(err) != "" {
			_, err = stack.CreateBusiness(ctx, seed)
		}
		if err != nil {
			return fmt.Errorf("seed %s %s: %w", seed.Kind, seed.Code, err)
		}
	}
	return nil
}
