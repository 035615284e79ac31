package payment_test

import (
	"testing"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func TestTopUpProviderOutcomes(t *testing.T) {
	apitest.RunProviderOutcomes(t, apitest.NewDetails(httpapi.PaymentTypeTopup, "0788123456", 5000))
}

func TestAirtimeProviderOutcomes(t *testing.T) {
	apitest.RunProviderOutcomes(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, "0728123456", 1000))
}

func TestElectricityProviderOutcomes(t *testing.T) {
	apitest.RunProviderOutcomes(t, apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 2000))
}
