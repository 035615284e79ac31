package transfer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/provider"
)

const (
	bank        = httpapi.TransferDestinationBank
	eWallet     = httpapi.TransferDestinationEwallet
	mobileMoney = httpapi.TransferDestinationMobileMoney
	defaultFee  = 20
)

func newDetails(destination httpapi.TransferDestination, institutionCode, account string) httpapi.PaymentDetails {
	details := apitest.NewTransferDetails(destination, account, 15_000)
	details.Target.InstitutionCode = institutionCode
	return details
}

var providerTransfers = map[provider.Name]httpapi.PaymentDetails{
	provider.Bank:     newDetails(bank, "BKIGRWRW", "1000-2345-6789"),
	provider.EWallet:  newDetails(eWallet, "PARTNER", "1000 2345 6789"),
	provider.NetworkB: newDetails(mobileMoney, "", "0720 000 142"),
}

func TestTransferProviderOutcomes(t *testing.T) {
	for _, details := range providerTransfers {
		t.Run(string(details.Target.Destination), func(t *testing.T) { apitest.RunProviderOutcomes(t, details) })
	}
}

func TestPayoutReachesTheDestinationsProviderWithoutTheFee(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(50_000))
	for expectedProvider, details := range providerTransfers {
		transaction := payer.WaitForSettlement(t, payer.PayWithFee(t, details, defaultFee))

		records := server.Provider.ListRecords()
		record := records[len(records)-1]
		assert.Equal(t, expectedProvider, record.Provider)
		assert.Equal(t, provider.KindPayout, record.Kind)
		assert.Equal(t, details.Target.InstitutionCode, record.InstitutionCode)
		assert.Equal(t, transaction.Counterparty, record.AccountNumber)
		assert.Equal(t, details.Amount, record.Amount)
	}
}

func TestQuoteNamesTheHolderTheBankAndTheFee(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(50_000))

	quote := apitest.Decode[httpapi.Quote](t, payer.CreateQuote(t, providerTransfers[provider.Bank]))

	assert.Equal(t, "100023456789", quote.Recipient.Account)
	assert.NotEmpty(t, quote.Recipient.Name)
	assert.Equal(t, "Bank of Kigali", quote.Recipient.Description)
	assert.EqualValues(t, 15_020, quote.Total)
}

func TestOwnMobileMoneyNumberIsAccepted(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(50_000))

	transaction := payer.WaitForSettlement(t, payer.PayWithFee(t, newDetails(mobileMoney, "", payer.Phone), defaultFee))

	assert.Equal(t, httpapi.TransactionStatusSuccess, transaction.Status)
}

func TestUnresolvedAccountBlocksTheTransfer(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(50_000))
	server.Provider.SetOutcome(fakeprovider.Scope{AccountNumber: "503503503"}, fakeprovider.OutcomeUnavailable)
	for _, testCase := range []struct {
		details  httpapi.PaymentDetails
		expected string
	}{
		{newDetails(bank, "BKIGRWRW", fakeprovider.UnknownAccountNumber), "recipient_not_found"},
		{newDetails(mobileMoney, "", fakeprovider.UnknownPhoneNumber), "recipient_not_found"},
		{newDetails(bank, "BKIGRWRW", "503503503"), "provider_unavailable"},
		{newDetails(bank, "BKIGRWRW", "12345"), "account_number_invalid"},
		{newDetails(eWallet, "PARTNER", "1000x23456"), "account_number_invalid"},
		{newDetails(bank, "", "100023456789"), "institution_unavailable"},
		{newDetails(bank, "PARTNER", "100023456789"), "institution_unavailable"},
	} {
		assert.Equal(t, testCase.expected, payer.PayWithFee(t, testCase.details, defaultFee).ErrorCode, "%+v", testCase.details.Target)
	}
	assert.EqualValues(t, 50_000, payer.GetBalance(t))
}

func TestCatalogListsTheFeeOfEachDestination(t *testing.T) {
	client := apitest.NewServer(t).NewClient()

	fees := apitest.Decode[httpapi.Catalog](t, client.Get(t, "/v1/catalog")).Transfers.Fees

	assert.ElementsMatch(t, []httpapi.TransferFee{
		{Destination: httpapi.TransferDestinationUser},
		{Destination: bank, Fee: defaultFee},
		{Destination: eWallet, Fee: defaultFee},
		{Destination: mobileMoney, Fee: defaultFee},
	}, fees)
}
