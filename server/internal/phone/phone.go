// Package phone parses Rwandan mobile numbers and maps them to networks.
package phone

import (
	"regexp"
	"slices"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
)

// Network is a mobile network's code.
type Network string

// The mobile networks.
const (
	NetworkA Network = "netA"
	NetworkB Network = "netB"
)

const countryCode = "+250"

// Prefixes lists each network's prefixes in national form.
var Prefixes = map[Network][]string{
	NetworkA: {"078", "079"},
	NetworkB: {"072", "073"},
}

var numberPattern = regexp.MustCompile(`^(?:(?:\+|00)?250)?0?(7[0-9]{8})$`)

// Parse returns text as +2507XXXXXXXX, if it is a number of a supported network.
func Parse(text string) (string, error) {
	match := numberPattern.FindStringSubmatch(input.RemoveSeparators(text))
	if match == nil {
		return "", apperror.Invalid("phone_invalid", "phone number is not 9 digits starting with 7 after the country code")
	}
	number := countryCode + match[1]
	if GetNetwork(number) == "" {
		return "", apperror.Invalid("phone_prefix_unsupported", "phone prefix 0%s belongs to no supported network", match[1][:2])
	}
	return number, nil
}

// GetNetwork returns the network that issued number, a result of Parse.
func GetNetwork(number string) Network {
	prefix := FormatNational(number)[:3]
	for network, prefixes := range Prefixes {
		if slices.Contains(prefixes, prefix) {
			return network
		}
	}
	return ""
}

// FormatNational returns number, a result of Parse, as "0780 000 123".
func FormatNational(number string) string {
	digits := number[len(countryCode):]
	return "0" + digits[:3] + " " + digits[3:6] + " " + digits[6:]
}
