package payment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestQuoteReturnsRecipientFeeAndBalanceAfter(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	server.SetAirtimeFee(t, 20)

	response := payer.CreateQuote(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, "0730-000-123", 1000))

	assert.Equal(t, httpapi.Quote{
		Recipient:      httpapi.Recipient{Account: "+250730000123", Network: httpapi.NetworkCodeNetB},
		Direction:      httpapi.DirectionOut,
		Amount:         1000,
		Fee:            20,
		Total:          1020,
		Balance:        5000,
		BalanceAfter:   3980,
		IsFirstPayment: true,
	}, apitest.Decode[httpapi.Quote](t, response))
}

func TestQuoteNamesMissingAmount(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(300))

	response := payer.CreateQuote(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 500))

	refusal := apitest.Decode[httpapi.Quote](t, response).Refusal
	assert.Equal(t, httpapi.ErrorCodeInsufficientBalance, refusal.Code)
	assert.EqualValues(t, 200, refusal.Params["missingAmount"])
}

func TestQuoteRejectsInvalidDetails(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)
	for _, testCase := range []struct {
		details  httpapi.PaymentDetails
		expected string
	}{
		{apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 99), "amount_below_minimum"},
		{apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, -500), "amount_below_minimum"},
		{apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 100_001), "amount_above_maximum"},
		{apitest.NewDetails(httpapi.PaymentTypeAirtime, "0750000123", 500), "phone_prefix_unsupported"},
		{apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 10_000_001), "amount_above_maximum"},
		{apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 499), "amount_below_minimum"},
		{apitest.NewDetails(httpapi.PaymentTypeElectricity, "0421", 500), "meter_invalid"},
		{apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.UnknownMeterNumber, 500), "meter_not_found"},
	} {
		assert.Equal(t, testCase.expected, payer.CreateQuote(t, testCase.details).ErrorCode, "%+v", testCase.details)
	}
}

func TestLookupResolvesOwnerOfGroupedMeterNumber(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	response := payer.Post(t, "/v1/recipient-lookups", httpapi.PaymentTarget{Type: httpapi.PaymentTypeElectricity, Account: "0421 5566-778"})

	expected := httpapi.Recipient{Account: fakeprovider.MeterNumber, Name: fakeprovider.MeterOwner}
	assert.Equal(t, expected, apitest.Decode[httpapi.Recipient](t, response))
}

func TestLookupReportsUnavailableProvider(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeUnavailable)

	response := payer.Post(t, "/v1/recipient-lookups", httpapi.PaymentTarget{Type: httpapi.PaymentTypeElectricity, Account: fakeprovider.MeterNumber})

	assert.Equal(t, "provider_unavailable", response.ErrorCode)
}

func TestLookupsAreRateLimited(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)
	target := httpapi.PaymentTarget{Type: httpapi.PaymentTypeAirtime, Account: payer.Phone}

	responses := apitest.RunConcurrently(101, func(int) apitest.Response { return payer.Post(t, "/v1/recipient-lookups", target) })

	assert.Equal(t, map[string]int{"": 100, "rate_limited": 1}, apitest.CountErrorCodes(responses))
}

func TestRefusedPaymentsShareTheLookupLimit(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)
	details := apitest.NewTransferDetails(httpapi.TransferDestinationUser, "0720000142", 500)

	responses := apitest.RunConcurrently(101, func(int) apitest.Response { return payer.Pay(t, details) })

	assert.Equal(t, map[string]int{"recipient_has_no_wallet": 100, "rate_limited": 1}, apitest.CountErrorCodes(responses))
	assert.Empty(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, payer.Phone, 500)).ErrorCode)
}

func TestRateLimitedQuoteCallsNoProvider(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	details := apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 500)
	apitest.RunConcurrently(100, func(int) apitest.Response { return payer.CreateQuote(t, details) })
	expectedRequestCount := server.Provider.CountRequests()

	assert.Equal(t, "rate_limited", payer.CreateQuote(t, details).ErrorCode)
	assert.Equal(t, expectedRequestCount, server.Provider.CountRequests())
}

func TestValidPaymentIsAcceptedAboveTheLookupLimit(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(500))
	details := apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 500)
	apitest.RunConcurrently(101, func(int) apitest.Response { return payer.CreateQuote(t, details) })

	assert.Empty(t, payer.Pay(t, details).ErrorCode)
}

func TestPaymentAboveTheRefusalLimitCallsNoProvider(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t)
	unknownMeter := apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.UnknownMeterNumber, 500)
	apitest.RunConcurrently(100, func(int) apitest.Response { return payer.Pay(t, unknownMeter) })
	expectedRequestCount := server.Provider.CountRequests()

	for _, details := range []httpapi.PaymentDetails{
		unknownMeter,
		apitest.NewDetails(httpapi.PaymentTypeTax, fakeprovider.UnknownTaxReference, 500),
		apitest.NewTransferDetails(httpapi.TransferDestinationMobileMoney, "0720000142", 500),
	} {
		assert.Equal(t, "rate_limited", payer.Pay(t, details).ErrorCode)
	}
	assert.Equal(t, expectedRequestCount, server.Provider.CountRequests())
}

func TestRepeatedKeyReturnsItsPaymentAboveTheRefusalLimit(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(500))
	key := uuid.New()
	submission := payer.NewSubmission(apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 500), 0)
	expected := apitest.Decode[httpapi.Transaction](t, payer.SubmitPayment(t, key, submission))
	unknownMeter := apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.UnknownMeterNumber, 500)
	apitest.RunConcurrently(101, func(int) apitest.Response { return payer.Pay(t, unknownMeter) })

	actual := apitest.Decode[httpapi.Transaction](t, payer.SubmitPayment(t, key, submission))

	assert.Equal(t, expected.ID, actual.ID)
}
