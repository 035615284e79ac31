package main

import (
	"context"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/recipient"
)

// seedNicknames are the accounts that a seed user saves after paying them.
var seedNicknames = map[string]string{
	fakeprovider.MeterNumber: "Home meter",
	"+250722418305":          "Mama",
	ericPhone:                "Eric",
}

func saveSeedRecipient(ctx context.Context, stack *fixture.Stack, account fixture.Account, transaction payment.Transaction) error {
	nickname, isSaved := seedNicknames[transaction.Counterparty]
	if !isSaved || transaction.Counterparty == account.Phone {
		return nil
	}
	return recipient.Save(ctx, stack.DB, transaction, nickname, stack.Clock.Now())
}
