package model

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func (m *machine) resolveKey(payer *wallet, key uuid.UUID) (transactionID uuid.UUID) {
	response := payer.WithHeader("Idempotency-Key", key.String()).Post(m.t, "/v1/payment-key-resolutions", nil)
	return apitest.Decode[struct{ Transaction httpapi.Transaction }](m.t, response).Transaction.ID
}

func (m *machine) ReplayKey(r *rapid.T) {
	p := drawItem(r, "payment", m.payments, matchAny)
	changed := p.submission
	changed.Details.Amount++

	require.Equal(m.t, p.id, apitest.Decode[httpapi.Transaction](m.t, p.payer.SubmitPayment(m.t, p.key, p.submission)).ID)
	require.Equal(m.t, "idempotency_key_reused", p.payer.SubmitPayment(m.t, p.key, changed).ErrorCode)
	require.Equal(m.t, p.id, m.resolveKey(p.payer, p.key))
}

func (m *machine) VoidKey(r *rapid.T) {
	p := newPayment(m.drawWallet(r), apitest.NewDetails(httpapi.PaymentTypeMerchant, m.merchant.Code, 500), 0)
	p.refusal = "idempotency_key_voided"

	require.Equal(m.t, uuid.Nil, m.resolveKey(p.payer, p.key))
	m.submitPayment(p)
}
