package contract

import (
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

// ownedResources create a record of the caller's, by the path before {id} or by operation ID.
var ownedResources = map[string]func(*caller) uuid.UUID{
	"/v1/transactions/": (*caller).buyElectricity,
	"/v1/cash-outs/":    func(c *caller) uuid.UUID { return c.startCashOut().TransactionID },
	"/v1/devices/":      func(c *caller) uuid.UUID { return c.getFirstID("/v1/devices") },
	"/v1/tickets/":      func(c *caller) uuid.UUID { return c.getUser().OpenTicket(c.t).Ticket.ID },
	"/v1/attachments/": func(c *caller) uuid.UUID {
		return c.getUser().OpenTicket(c.t, apitest.CreatePDF(100)).Attachments[0].ID
	},
	"/v1/notifications/": func(c *caller) uuid.UUID {
		c.receiveRequest()
		return c.getFirstID("/v1/notifications")
	},
	"/v1/saved-recipients/": func(c *caller) uuid.UUID {
		c.getUser().Post(c.t, "/v1/saved-recipients", httpapi.SavedRecipientDraft{TransactionID: c.buyElectricity(), Nickname: "Home"})
		return apitest.Decode[httpapi.SavedRecipientList](c.t, c.getUser().Get(c.t, "/v1/saved-recipients")).SavedRecipients[0].ID
	},
	"/v1/requests/": (*caller).receiveRequest,
	"cancelPaymentRequest": func(c *caller) uuid.UUID {
		return c.createRequest(c.getUser().Client, "/v1/requests", c.server.CreateUser(c.t))
	},
	"/v1/merchant/requests/": (*caller).receiveRequest,
	"cancelLoan":             (*caller).applyForLoan,
	"/v1/loans/": func(c *caller) uuid.UUID {
		id := c.applyForLoan()
		require.NoError(c.t, c.server.ApproveLoan(c.t.Context(), id, ""))
		return id
	},
}

// publicResources have no owner.
var publicResources = map[string]uuid.UUID{
	"/v1/loan-products/":      fixture.PersonalProduct.ID,
	"/v1/provider-callbacks/": uuid.New(),
}

func (op operation) getPathPrefix() string {
	prefix, _, _ := strings.Cut(op.path, "{")
	return prefix
}

func (op operation) hasOwnedID() bool {
	_, isPublic := publicResources[op.getPathPrefix()]
	return strings.Contains(op.path, "{") && !isPublic
}

// createResource returns an ID for the operation's path.
func (c *caller) createResource(op operation) uuid.UUID {
	for _, key := range []string{op.OperationID, op.getPathPrefix()} {
		if create, ok := ownedResources[key]; ok {
			return create(c)
		}
	}
	require.Contains(c.t, publicResources, op.getPathPrefix(), "add the path to ownedResources or publicResources")
	return publicResources[op.getPathPrefix()]
}

func (c *caller) getFirstID(listPath string) uuid.UUID {
	return apitest.Decode[struct{ Items []struct{ ID uuid.UUID } }](c.t, c.getUser().Get(c.t, listPath)).Items[0].ID
}

func (c *caller) addMoney() {
	require.NoError(c.t, c.server.AddMoney(c.t.Context(), c.getUser().Account, 200_000))
}

func (c *caller) buyElectricity() (transactionID uuid.UUID) {
	c.addMoney()
	accepted := c.getUser().Pay(c.t, apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 1_000))
	return c.getUser().WaitForSettlement(c.t, accepted).ID
}

func (c *caller) buyAsGuest() (key string) {
	key = uuid.NewString()
	guest := apitest.Guest{Client: c.server.NewClient().WithHeader("Idempotency-Key", key)}
	submission := apitest.NewGuestSubmission(apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 1_000))
	submission.Order.PayerPhone = c.getUser().Phone
	guest.Buy(c.t, submission)
	guest.WaitForStage(c.t, "delivered")
	return key
}

func (c *caller) startCashOut() httpapi.CashOut {
	c.addMoney()
	c.getUser().PayWithFee(c.t, apitest.NewDetails(httpapi.PaymentTypeCashout, c.getAgent().Code, 1_000), 80)
	return c.getUser().GetHome(c.t).ActiveCashOut
}

// receiveRequest returns a request from the caller's merchant to the caller's user.
func (c *caller) receiveRequest() uuid.UUID {
	return c.createRequest(c.getMerchant().Client, "/v1/merchant/requests", c.getUser())
}

func (c *caller) createRequest(requester apitest.Client, path string, payer *apitest.User) uuid.UUID {
	draft := httpapi.PaymentRequestDraft{PayerPhone: payer.Phone, Amount: 1_000, Reason: "Rent"}
	return apitest.Decode[struct{ ID uuid.UUID }](c.t, requester.WithHeader("Idempotency-Key", uuid.NewString()).Post(c.t, path, draft)).ID
}

func (c *caller) applyForLoan() uuid.UUID {
	application, err := c.server.ApplyForLoan(c.t.Context(), c.getUser().Account, fixture.PersonalProduct, 120_000, 6)
	require.NoError(c.t, err)
	return application.ID
}
