package main

import (
	"context"
	"net/http"

	"agaseke/server/internal/phone"
)

type smsGatewayState struct {
	IsFailing bool `json:"isFailing"`
}

func (c *controls) addSMSRoutes() {
	c.Handle("GET /dev/sms", handleQuery(c.listSMS))
	c.Handle("PUT /dev/sms-gateway", handleCommand(c.setSMSGatewayState))
}

func (c *controls) listSMS(request *http.Request) (any, error) {
	to := request.URL.Query().Get("to")
	if to == "" {
		return c.stack.SMS.ListMessages(""), nil
	}
	number, err := phone.Parse(to)
	if err != nil {
		return nil, err
	}
	return c.stack.SMS.ListMessages(number), nil
}

func (c *controls) setSMSGatewayState(_ context.Context, state smsGatewayState) (any, error) {
	c.stack.SMS.SetFailing(state.IsFailing)
	return state, nil
}
