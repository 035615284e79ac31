package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/paymentrequest"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

type sampleRequest struct {
	// Requester is a user's phone number or a merchant code.
	Requester  string `json:"requester"`
	PayerPhone string `json:"payerPhone"`
	Amount     int64  `json:"amount"`
	Reason     string `json:"reason"`
	IsExpired  bool   `json:"isExpired"`
}

func (c *controls) addRequestRoutes() {
	c.Handle("POST /dev/requests", handleCommand(func(ctx context.Context, sample sampleRequest) (any, error) {
		request, err := createSampleRequest(ctx, c.stack, uuid.New(), sample)
		return map[string]uuid.UUID{"id": request.ID}, err
	}))
}

func createSampleRequest(ctx context.Context, stack *fixture.Stack, key uuid.UUID, sample sampleRequest) (paymentrequest.Request, error) {
	requester, err := findRequester(ctx, stack, sample.Requester)
	if err != nil {
		return paymentrequest.Request{}, err
	}
	draft := paymentrequest.Draft{Key: key, PayerPhone: sample.PayerPhone, Amount: sample.Amount, Reason: sample.Reason}
	if sample.IsExpired {
		draft.Lifetime = time.Microsecond
	}
	return stack.PaymentRequests.Create(ctx, requester, draft)
}

func findRequester(ctx context.Context, stack *fixture.Stack, account string) (paymentrequest.Requester, error) {
	if number, err := phone.Parse(account); err == nil {
		holder, err := user.GetByPhone(ctx, stack.DB, number)
		return paymentrequest.NewUserRequester(holder), err
	}
	business, err := merchant.GetByCode(ctx, stack.DB, merchant.KindMerchant, account)
	return paymentrequest.NewMerchantRequester(business), err
}
