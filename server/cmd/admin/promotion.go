package main

import (
	"context"

	"github.com/spf13/cobra"

	"agaseke/server/internal/database"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/user"
)

func (f commandFactory) newPromotionCommand() *cobra.Command {
	texts := map[user.Language]*notification.PromotionText{user.English: {}, user.French: {}, user.Kinyarwanda: {}}
	send := f.newChange("send", "Notify the customers who turned promotions on", func(ctx context.Context, tx *database.Tx, call invocation) error {
		promotion := notification.Promotion{}
		for language, text := range texts {
			promotion[language] = *text
		}
		recipientCount, err := call.Notifications.SendPromotion(ctx, tx, promotion)
		call.printRow("Recipients", recipientCount)
		return err
	})
	for language, text := range texts {
		send.Flags().StringVar(&text.Title, "title-"+string(language), "", "the title in "+string(language))
		send.Flags().StringVar(&text.Body, "body-"+string(language), "", "the text in "+string(language))
	}
	return newGroupCommand("promotion", "Send news and offers", send)
}
