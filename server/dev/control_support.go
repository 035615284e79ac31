package main

import (
	"context"
	"net/http"

	"agaseke/server/internal/database"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/user"
)

type ticketCommand struct {
	Number int64  `json:"number"`
	Text   string `json:"text"`
}

var samplePromotion = notification.Promotion{
	user.English:     {Title: "Weekend bundles", Body: "Buy a data bundle from your wallet, with no fee."},
	user.French:      {Title: "Forfaits du week-end", Body: "Achetez un forfait internet avec votre portefeuille, sans frais."},
	user.Kinyarwanda: {Title: "Amapaki y’impera z’icyumweru", Body: "Gura ipaki ya interineti ukoresheje ikofi yawe, nta kiguzi."},
}

func (c *controls) addSupportRoutes() {
	c.Handle("GET /dev/mail", handleQuery(func(*http.Request) (any, error) { return c.stack.Mail.ListMessages(), nil }))
	c.Handle("POST /dev/ticket-replies", handleCommand(func(ctx context.Context, command ticketCommand) (any, error) {
		return command, database.Transact(ctx, c.stack.DB, func(tx *database.Tx) error {
			return c.stack.Support.Answer(ctx, tx, command.Number, command.Text)
		})
	}))
	c.Handle("POST /dev/ticket-closures", handleCommand(func(ctx context.Context, command ticketCommand) (any, error) {
		return command, database.Transact(ctx, c.stack.DB, func(tx *database.Tx) error { return c.stack.Support.Close(ctx, tx, command.Number) })
	}))
	c.Handle("POST /dev/promotions", handleQuery(c.sendSamplePromotion))
}

func (c *controls) sendSamplePromotion(request *http.Request) (any, error) {
	var recipientCount int64
	err := database.Transact(request.Context(), c.stack.DB, func(tx *database.Tx) (err error) {
		recipientCount, err = c.stack.Notifications.SendPromotion(request.Context(), tx, samplePromotion)
		return err
	})
	return map[string]int64{"recipientCount": recipientCount}, err
}
