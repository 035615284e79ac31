package fakeprovider

import (
	"cmp"
	"hash/crc32"
	"net/http"
	"regexp"
	"strings"

	"agaseke/server/internal/provider"
	"agaseke/server/internal/provider/gsma"
)

// Accounts with a documented behavior. Every other well-formed number has a
// holder, whose name depends only on the number.
const (
	// MeterNumber belongs to MeterOwner and returns one token.
	MeterNumber = "04215566778"
	MeterOwner  = "Aline Uwase"
	// KeyChangeMeterNumber returns three tokens.
	KeyChangeMeterNumber = "04215566333"
	UnknownMeterNumber   = "04215566404"

	UnknownPhoneNumber = "+250780000404"
	// UnknownAccountNumber exists at no bank and no e-wallet.
	UnknownAccountNumber = "4040404040"
)

// Sample is a value to try, for the dev panel.
type Sample struct {
	Label string `json:"label"`
	Value string `json:"value"`
}

// ListSamples lists values that show each lookup result.
func ListSamples() []Sample {
	return []Sample{
		{"Meter of " + MeterOwner, MeterNumber},
		{"Meter with three tokens", KeyChangeMeterNumber},
		{"Unknown meter", UnknownMeterNumber},
		{"Tax payable in full only", FullPaymentTaxReference},
		{"Tax payable in part", PartialPaymentTaxReference},
		{"Tax already paid", PaidTaxReference},
		{"Unknown tax reference", UnknownTaxReference},
		{"Mobile money number", "+250788123456"},
		{"Unknown mobile money number", UnknownPhoneNumber},
		{"Bank or e-wallet account", "100023456789"},
		{"Unknown bank or e-wallet account", UnknownAccountNumber},
	}
}

var (
	phoneNumberPattern   = regexp.MustCompile(`^\+2507\d{8}$`)
	meterNumberPattern   = regexp.MustCompile(`^(\d{11}|\d{13})$`)
	accountNumberPattern = regexp.MustCompile(`^\+?\d{6,20}$`)

	holderNames = []string{
		"Jean Bosco Habimana", "Claudine Mukamana", "Eric Niyonzima", "Diane Ingabire",
		"Patrick Mugisha", "Grace Umutoni", "Olivier Nshimiyimana", "Josiane Uwimana",
	}
)

func parseAccount(name provider.Name, identifiers gsma.Pairs) provider.Account {
	key := gsma.KeyPhoneNumber
	switch name {
	case provider.Bank:
		key = gsma.KeyBankAccount
	case provider.EWallet:
		key = gsma.KeyWalletID
	case provider.Electricity, provider.Tax:
		key = gsma.KeyConsumerNumber
	}
	institutionCode := cmp.Or(identifiers.Get(gsma.KeyBIC), identifiers.Get(gsma.KeyServiceProvider))
	return provider.Account{Provider: name, Number: identifiers.Get(key), InstitutionCode: institutionCode}
}

// findHolderName returns "" for an account that does not exist.
func findHolderName(account provider.Account) string {
	number := account.Number
	var exists bool
	switch account.Provider {
	case provider.Electricity:
		if number == MeterNumber {
			return MeterOwner
		}
		exists = meterNumberPattern.MatchString(number) && number != UnknownMeterNumber
	case provider.Tax:
		exists = taxReferencePattern.MatchString(number)
	case provider.Bank, provider.EWallet:
		exists = account.InstitutionCode != "" && accountNumberPattern.MatchString(number) && number != UnknownAccountNumber
	default:
		exists = phoneNumberPattern.MatchString(number) && number != UnknownPhoneNumber
	}
	if !exists {
		return ""
	}
	return holderNames[int(crc32.ChecksumIEEE([]byte(number)))%len(holderNames)]
}

// readAccount answers with what read returns for the account in the path.
func (server *Server) readAccount(name provider.Name, request *http.Request, read func(number, holderName string) any) response {
	var identifiers gsma.Pairs
	for identifier := range strings.SplitSeq(request.PathValue("accountId"), "$") {
		key, value, _ := strings.Cut(identifier, "@")
		identifiers = append(identifiers, gsma.Pair{Key: key, Value: value})
	}
	account := parseAccount(name, identifiers)

	server.mutex.Lock()
	defer server.mutex.Unlock()
	if server.findOutcome(Scope{AccountNumber: account.Number}) == OutcomeUnavailable {
		return unavailableResponse
	}
	holderName := findHolderName(account)
	if holderName == "" {
		return notFoundResponse
	}
	return response{statusCode: http.StatusOK, body: read(account.Number, holderName)}
}

func (server *Server) getAccountName(name provider.Name, request *http.Request) response {
	return server.readAccount(name, request, func(_, holderName string) any {
		return gsma.AccountName{Name: gsma.Name{FullName: holderName}}
	})
}
