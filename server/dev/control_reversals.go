package main

import (
	"context"

	"agaseke/server/internal/database"
)

type reversalRequest struct {
	Reference string `json:"reference"`
}

func (c *controls) addReversalRoutes() {
	c.Handle("POST /dev/reversals", handleCommand(func(ctx context.Context, request reversalRequest) (any, error) {
		return request, database.Transact(ctx, c.stack.DB, func(tx *database.Tx) error {
			_, err := c.stack.Reversals.Reverse(ctx, tx, request.Reference, "FAKE-REFUND")
			return err
		})
	}))
}
