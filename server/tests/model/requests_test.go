package model

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func (m *machine) CreateRequest(r *rapid.T) {
	payer := m.drawWallet(r)
	created := &request{payer: payer, requester: &m.merchantAccount, amount: drawAmount(r, payer), expiresAt: m.now.Add(requestLifetime)}
	caller, path := m.merchant.Client, "/v1/merchant/requests"
	if rapid.Bool().Draw(r, "is from a user") {
		requester := m.drawOtherWallet(r, payer)
		caller, path, created.requester = requester.Client, "/v1/requests", &requester.account
	}
	openCount := 0
	for _, other := range m.requests {
		if other.payer == payer && other.requester == created.requester && m.findRequestRefusal(other) == "" {
			openCount++
		}
	}

	response := caller.WithHeader("Idempotency-Key", uuid.NewString()).
		Post(m.t, path, httpapi.PaymentRequestDraft{PayerPhone: payer.Phone, Amount: created.amount, Reason: "Rent"})

	if openCount == maxOpenRequests {
		require.Equal(m.t, "request_limit_reached", response.ErrorCode)
		return
	}
	created.id = apitest.Decode[struct{ ID uuid.UUID }](m.t, response).ID
	m.requests = append(m.requests, created)
}

func (m *machine) ApproveRequest(r *rapid.T) {
	approved := drawItem(r, "request", m.requests, matchAny)
	details := apitest.NewDetails(httpapi.PaymentTypeRequestPay, "", approved.amount)
	details.Target.ProductCode = approved.id.String()
	p := newPayment(approved.payer, details, 0)
	p.payee, p.refusal = approved.requester, m.findRequestRefusal(approved)
	if m.submitPayment(p) {
		approved.isClosed = true
	}
}

func (m *machine) DeclineRequest(r *rapid.T) {
	declined := drawItem(r, "request", m.requests, func(other *request) bool { return !other.isClosed })

	response := declined.payer.Post(m.t, "/v1/requests/"+declined.id.String()+"/decline", httpapi.PaymentRequestDecline{Reason: "not_owed"})

	require.Equal(m.t, m.findRequestRefusal(declined), response.ErrorCode)
	declined.isClosed = response.ErrorCode == ""
}
