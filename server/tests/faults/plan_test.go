//go:build faults

package faults

import (
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const (
	merchantCode = "100001"
	bundleCode   = "A-DATA-2GB"
	agentCode    = "200001"
	// The provider executes every submission for timeoutPhone, and never answers it.
	timeoutPhone = "+250788000504"
	payoutPhone  = "+250788123456"
	bankAccount  = "100023456789"
	payoutFee    = 20
	// cashOutFee is the fee of every planned amount.
	cashOutFee = 200
)

// strategy is how a client sends a payment.
type strategy int

const (
	// strategyRetry repeats the request while its outcome is unknown.
	strategyRetry strategy = iota
	// strategyResolve calls getPaymentOrVoidKey after an unknown outcome, as the app does.
	strategyResolve
	// strategyDuplicate sends the request twice at once.
	strategyDuplicate
	// strategyRaceVoid sends the request and getPaymentOrVoidKey at once.
	strategyRaceVoid
)

var weightedStrategies = []strategy{
	strategyRetry, strategyRetry, strategyRetry, strategyRetry, strategyRetry, strategyRetry, strategyRetry, strategyRetry,
	strategyResolve, strategyResolve, strategyResolve, strategyResolve, strategyResolve, strategyResolve,
	strategyDuplicate, strategyRaceVoid,
}

// plannedPayment is one payment of the load. Its note is unique, so that a second posting
// is found even under another key.
type plannedPayment struct {
	key      uuid.UUID
	strategy strategy
	details  httpapi.PaymentDetails
	fee      int64
	payer    customer
	// payee is set for a transfer between users.
	payee uuid.UUID
	// guestPhone pays instead of payer, if it is set.
	guestPhone string
	usesPIN    bool
	// isRedeemed is whether a cash-out is redeemed or cancelled.
	isRedeemed bool

	// transactionID is what the server acknowledged: uuid.Nil after a refusal or a void.
	transactionID uuid.UUID
}

func planPayment(random *rand.Rand, index int, customers []customer) *plannedPayment {
	payerIndex := random.IntN(len(customers))
	payment := &plannedPayment{
		key:        uuid.New(),
		strategy:   weightedStrategies[random.IntN(len(weightedStrategies))],
		payer:      customers[payerIndex],
		usesPIN:    random.IntN(100) < 2,
		isRedeemed: random.IntN(2) == 0,
	}
	amount := 1_001 + random.Int64N(1_000)
	switch percentile := random.IntN(100); {
	case percentile < 30:
		payee := customers[(payerIndex+1+random.IntN(len(customers)-1))%len(customers)]
		payment.details, payment.payee = apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.phone, amount), payee.id
	case percentile < 42:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeMerchant, merchantCode, amount)
	case percentile < 57:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeTopup, payment.payer.phone, amount)
	case percentile < 67:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeAirtime, payment.payer.phone, amount)
	case percentile < 69:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeAirtime, timeoutPhone, amount)
	case percentile < 77:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, amount)
	case percentile < 80:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeBundle, payment.payer.phone, 500)
		payment.details.Target.ProductCode = bundleCode
	case percentile < 83:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeTax, fmt.Sprintf("2%09d", index), amount)
	case percentile < 88:
		payment.details, payment.fee = apitest.NewTransferDetails(httpapi.TransferDestinationMobileMoney, payoutPhone, amount), payoutFee
	case percentile < 92:
		payment.details, payment.fee = apitest.NewTransferDetails(httpapi.TransferDestinationBank, bankAccount, amount), payoutFee
		payment.details.Target.InstitutionCode = "BKIGRWRW"
	case percentile < 96:
		payment.details, payment.fee = apitest.NewDetails(httpapi.PaymentTypeCashout, agentCode, amount), cashOutFee
	default:
		payment.details = apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, amount)
		payment.guestPhone = fmt.Sprintf("+250722%06d", index)
	}
	payment.details.Note = fmt.Sprintf("payment %d", index)
	return payment
}
