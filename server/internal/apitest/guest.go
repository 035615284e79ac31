package apitest

import (
	"testing"

	"github.com/google/uuid"

	"agaseke/server/internal/httpapi"
)

// GuestPayerPhone is the mobile money number of NewGuestSubmission.
const GuestPayerPhone = "+250788123456"

// Guest is a caller without an account, with the key of one purchase.
type Guest struct {
	Client
}

// NewGuest returns a guest with a new key.
func (s *Server) NewGuest() Guest {
	return Guest{Client: s.NewClient().WithHeader("Idempotency-Key", uuid.NewString())}
}

// NewGuestSubmission returns a free purchase in English, paid by GuestPayerPhone.
func NewGuestSubmission(details httpapi.PaymentDetails) httpapi.GuestSubmission {
	return httpapi.GuestSubmission{
		Order:         httpapi.GuestOrder{Details: details, PayerPhone: GuestPayerPhone},
		ExpectedTotal: details.Amount,
		Language:      "en",
	}
}

// Buy sends submission with the guest's key.
func (g Guest) Buy(t testing.TB, submission httpapi.GuestSubmission) Response {
	t.Helper()
	return g.Post(t, "/v1/guest/purchase", submission)
}

// GetPurchase reads the guest's purchase.
func (g Guest) GetPurchase(t testing.TB) httpapi.GuestPurchase {
	t.Helper()
	return Decode[httpapi.GuestPurchase](t, g.Get(t, "/v1/guest/purchase"))
}

// WaitForStage returns the guest's purchase once it is at stage.
func (g Guest) WaitForStage(t testing.TB, stage httpapi.GuestStage) (purchase httpapi.GuestPurchase) {
	t.Helper()
	WaitUntil(t, func() bool {
		purchase = g.GetPurchase(t)
		return purchase.Stage == stage
	})
	return purchase
}
