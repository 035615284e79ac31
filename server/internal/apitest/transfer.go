package apitest

import (
	"testing"

	"agaseke/server/internal/httpapi"
)

// NewTransferDetails returns the details of a transfer that needs no institution.
func NewTransferDetails(destination httpapi.TransferDestination, account string, amount int64) httpapi.PaymentDetails {
	details := NewDetails(httpapi.PaymentTypeTransfer, account, amount)
	details.Target.Destination = destination
	return details
}

// SendMoney submits a transfer to another user's wallet.
func (u *User) SendMoney(t testing.TB, payee *User, amount int64) Response {
	t.Helper()
	return u.Pay(t, NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, amount))
}
