package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/httpapi"
)

// NewDetails returns the details of a payment that needs only an account and an amount.
func NewDetails(paymentType httpapi.PaymentType, account string, amount int64) httpapi.PaymentDetails {
	return httpapi.PaymentDetails{Target: httpapi.PaymentTarget{Type: paymentType, Account: account}, Amount: amount}
}

// NewSubmission returns a submission of details with the user's PIN and the given fee.
func (u *User) NewSubmission(details httpapi.PaymentDetails, fee int64) httpapi.PaymentSubmission {
	return httpapi.PaymentSubmission{Details: details, ExpectedTotal: details.Amount + fee, Credential: httpapi.Credential{Pin: u.PIN}}
}

// CreateQuote prices a payment.
func (u *User) CreateQuote(t testing.TB, details httpapi.PaymentDetails) Response {
	t.Helper()
	return u.Post(t, "/v1/quotes", details)
}

// SubmitPayment sends submission with the given idempotency key.
func (u *User) SubmitPayment(t testing.TB, key uuid.UUID, submission httpapi.PaymentSubmission) Response {
	t.Helper()
	return u.WithHeader("Idempotency-Key", key.String()).Post(t, "/v1/payments", submission)
}

// Pay submits a free payment with a new key.
func (u *User) Pay(t testing.TB, details httpapi.PaymentDetails) Response {
	t.Helper()
	return u.PayWithFee(t, details, 0)
}

// PayWithFee submits a payment with a new key, expecting the given fee.
func (u *User) PayWithFee(t testing.TB, details httpapi.PaymentDetails, fee int64) Response {
	t.Helper()
	return u.SubmitPayment(t, uuid.New(), u.NewSubmission(details, fee))
}

// BuyAirtime submits an airtime purchase for the user's own number.
func (u *User) BuyAirtime(t testing.TB, amount int64) Response {
	t.Helper()
	return u.Pay(t, NewDetails(httpapi.PaymentTypeAirtime, u.Phone, amount))
}

// WaitForSettlement returns the transaction of an accepted payment once it is no longer pending.
func (u *User) WaitForSettlement(t testing.TB, accepted Response) httpapi.Transaction {
	t.Helper()
	transaction := Decode[httpapi.Transaction](t, accepted)
	WaitUntil(t, func() bool {
		transaction = u.GetTransaction(t, transaction.ID)
		return transaction.Status != httpapi.TransactionStatusPending
	})
	return transaction
}

// SetAirtimeFee sets the fee of every airtime purchase.
func (s *Server) SetAirtimeFee(t testing.TB, fee int64) {
	t.Helper()
	require.NoError(t, s.DB.Exec("UPDATE fee_tiers SET fee = ? WHERE payment_type = 'airtime'", fee).Error)
}
