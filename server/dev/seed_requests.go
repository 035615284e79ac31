package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
)

var requestSeeds = []sampleRequest{
	{Requester: claudinePhone, PayerPhone: alinePhone, Amount: 3_000, Reason: "Wedding contribution", IsExpired: true},
	{Requester: "012345", PayerPhone: alinePhone, Amount: 6_800, Reason: "Order 1042: vegetables and rice"},
	{Requester: ericPhone, PayerPhone: alinePhone, Amount: 2_500, Reason: "Lunch on Friday"},
	{Requester: alinePhone, PayerPhone: claudinePhone, Amount: 5_000, Reason: "Moto to Nyabugogo"},
}

// seedRequests creates each request of requestSeeds once: its key derives from its reason.
func seedRequests(ctx context.Context, stack *fixture.Stack) error {
	stack.Clock.Set(clock.System{}.Now())
	for _, seed := range requestSeeds {
		_, err := createSampleRequest(ctx, stack, uuid.NewSHA1(uuid.Nil, []byte(seed.Reason)), seed)
		// A refusal means that the developer has since closed or changed one of the accounts.
		if err != nil && apperror.GetCode(err) == "" {
			return fmt.Errorf("seed request %q: %w", seed.Reason, err)
		}
	}
	return nil
}
