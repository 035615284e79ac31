// Package provider is the client of the mobile networks, electricity vendor,
// tax authority, bank switch and partner e-wallet. Each implements the GSMA Mobile
// Money API 1.2 with the profile in docs/providers.md.
//
// No error of this package contains an account number, name or credential.
package provider

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"agaseke/server/internal/provider/gsma"
)

// Name identifies a provider.
type Name string

// Providers. Each network serves mobile money, airtime and bundles.
const (
	NetworkA    Name = "network_a"
	NetworkB    Name = "network_b"
	Electricity Name = "electricity"
	Tax         Name = "tax"
	Bank        Name = "bank"
	EWallet     Name = "ewallet"
)

// Names lists every provider.
var Names = []Name{NetworkA, NetworkB, Electricity, Tax, Bank, EWallet}

// ErrNotFound means that the provider has no such account, bill or request.
var ErrNotFound = errors.New("provider has no matching record")

// Account is a customer's account at a provider.
type Account struct {
	Provider Name
	// Number is an E.164 phone number, a meter number, a tax reference, or a
	// bank or e-wallet account number.
	Number string
	// InstitutionCode is a bank's BIC or a partner e-wallet's code, and otherwise empty.
	InstitutionCode string
}

func (account Account) listIdentifiers() gsma.Pairs {
	switch account.Provider {
	case Bank:
		return gsma.Pairs{
			{Key: gsma.KeyBankAccount, Value: account.Number},
			{Key: gsma.KeyBIC, Value: account.InstitutionCode},
		}
	case EWallet:
		return gsma.Pairs{
			{Key: gsma.KeyWalletID, Value: account.Number},
			{Key: gsma.KeyServiceProvider, Value: account.InstitutionCode},
		}
	case Electricity, Tax:
		return gsma.Pairs{{Key: gsma.KeyConsumerNumber, Value: account.Number}}
	default:
		return gsma.Pairs{{Key: gsma.KeyPhoneNumber, Value: account.Number}}
	}
}

// parseAmount parses a GSMA amount, such as "500" or "500.00", as whole RWF.
func parseAmount(text, currency string) (int64, error) {
	whole, fraction, _ := strings.Cut(text, ".")
	amount, err := strconv.ParseInt(whole, 10, 64)
	if err != nil || amount < 0 || strings.Trim(fraction, "0") != "" || currency != gsma.Currency {
		return 0, fmt.Errorf("amount %q in currency %q is not whole %s", text, currency, gsma.Currency)
	}
	return amount, nil
}
