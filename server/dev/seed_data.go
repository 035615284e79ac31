package main

import (
	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

const (
	alinePhone    = "+250780000123"
	ericPhone     = "+250730000456"
	claudinePhone = "+250790000789"
	josianePhone  = "+250780000246"
)

// seeds are the test logins of the dev panel. The people are invented.
var seeds = []seedAccount{
	{
		AccountOptions: fixture.AccountOptions{Phone: alinePhone, FullName: "Aline Uwase", NationalID: "1199470012345021", Language: user.English},
		description:    "Four weeks of airtime and electricity",
		payments: []seedPayment{
			{27, "8h12m", payment.TypeTopUp, alinePhone, 60_000, payment.StatusSuccess},
			{27, "8h20m", payment.TypeElectricity, fakeprovider.MeterNumber, 10_000, payment.StatusSuccess},
			{22, "12h47m", payment.TypeAirtime, alinePhone, 2_000, payment.StatusSuccess},
			{16, "19h5m", payment.TypeAirtime, "+250722418305", 1_500, payment.StatusSuccess},
			{9, "7h38m", payment.TypeAirtime, alinePhone, 3_000, payment.StatusFailed},
			{9, "7h44m", payment.TypeAirtime, alinePhone, 3_000, payment.StatusSuccess},
			{4, "17h26m", payment.TypeTopUp, alinePhone, 50_000, payment.StatusSuccess},
			{3, "13h9m", payment.TypeAirtime, ericPhone, 500, payment.StatusSuccess},
			{1, "9h41m", payment.TypeAirtime, alinePhone, 1_000, payment.StatusSuccess},
			{1, "18h52m", payment.TypeElectricity, fakeprovider.MeterNumber, 5_000, payment.StatusSuccess},
		},
	},
	{
		AccountOptions: fixture.AccountOptions{Phone: ericPhone, FullName: "Eric Niyonzima", NationalID: "1198880045678034", Language: user.Kinyarwanda},
		description:    "A low balance",
		payments: []seedPayment{
			{6, "16h3m", payment.TypeTopUp, ericPhone, 3_000, payment.StatusSuccess},
			{6, "16h7m", payment.TypeElectricity, fakeprovider.KeyChangeMeterNumber, 2_000, payment.StatusSuccess},
			{2, "6h55m", payment.TypeAirtime, ericPhone, 700, payment.StatusSuccess},
		},
	},
	{
		AccountOptions: fixture.AccountOptions{Phone: claudinePhone, FullName: "Claudine Mukamana", NationalID: "1200170078901047", Language: user.French},
		description:    "An empty wallet and a request to approve",
	},
	{
		AccountOptions: fixture.AccountOptions{Phone: josianePhone, FullName: "Josiane Uwimana", NationalID: "1198570024680058", Language: user.English},
		description:    "Pays tax, with enough for every sample bill",
		payments: []seedPayment{
			{12, "10h15m", payment.TypeTopUp, josianePhone, 250_000, payment.StatusSuccess},
			{12, "10h24m", payment.TypeTax, "2000004417", 40_000, payment.StatusSuccess},
		},
	},
	// seedLoans creates these two, with their longer history.
	{AccountOptions: borrowerSeed, description: "A loan with 2 of 6 installments paid"},
	{AccountOptions: sponsorSeed, description: "A partner with sponsored loans and months of fees"},
}
