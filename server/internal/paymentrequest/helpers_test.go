package paymentrequest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	openingBalance  = 10_000
	requestedAmount = 2000
	defaultLifetime = 72 * time.Hour
)

// fixture is a requester with an empty wallet and a payer with openingBalance.
type fixture struct {
	server    *apitest.Server
	requester *apitest.User
	payer     *apitest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{
		server:    server,
		requester: server.CreateUser(t, apitest.WithName("Eric Mugisha")),
		payer:     server.CreateUser(t, apitest.WithName("Aline Uwase"), apitest.WithBalance(openingBalance)),
	}
}

func (f fixture) newDraft() httpapi.PaymentRequestDraft {
	return httpapi.PaymentRequestDraft{PayerPhone: f.payer.Phone, Amount: requestedAmount, Reason: "Lunch"}
}

func (f fixture) submitDraft(t *testing.T, key uuid.UUID, draft httpapi.PaymentRequestDraft) apitest.Response {
	t.Helper()
	return f.requester.WithHeader("Idempotency-Key", key.String()).Post(t, "/v1/requests", draft)
}

func (f fixture) createRequest(t *testing.T) uuid.UUID {
	t.Helper()
	return apitest.Decode[httpapi.PaymentRequest](t, f.submitDraft(t, uuid.New(), f.newDraft())).ID
}

func newApproval(id uuid.UUID) httpapi.PaymentDetails {
	details := apitest.NewDetails(httpapi.PaymentTypeRequestPay, "", requestedAmount)
	details.Target.ProductCode = id.String()
	return details
}

func approveRequest(t *testing.T, caller *apitest.User, id uuid.UUID) apitest.Response {
	t.Helper()
	return caller.Pay(t, newApproval(id))
}

func declineRequest(t *testing.T, caller *apitest.User, id uuid.UUID) apitest.Response {
	t.Helper()
	return caller.Post(t, "/v1/requests/"+id.String()+"/decline", httpapi.PaymentRequestDecline{Reason: httpapi.DeclineReasonWrongAmount})
}

func cancelRequest(t *testing.T, caller *apitest.User, id uuid.UUID) apitest.Response {
	t.Helper()
	return caller.Post(t, "/v1/requests/"+id.String()+"/cancellation", nil)
}

func getRequest(t *testing.T, caller *apitest.User, id uuid.UUID) httpapi.PaymentRequest {
	t.Helper()
	return apitest.Decode[httpapi.PaymentRequest](t, caller.Get(t, "/v1/requests/"+id.String()))
}

func listRequests(t *testing.T, caller *apitest.User, role httpapi.PaymentRequestRole) []httpapi.PaymentRequest {
	t.Helper()
	return apitest.Decode[httpapi.PaymentRequestPage](t, caller.Get(t, "/v1/requests?role="+string(role))).Items
}

func listNotifications(t *testing.T, caller *apitest.User) []httpapi.Notification {
	t.Helper()
	return apitest.Decode[httpapi.NotificationPage](t, caller.Get(t, "/v1/notifications")).Items
}
