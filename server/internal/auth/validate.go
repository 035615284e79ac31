package auth

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
)

const (
	maxNameLength    = 100
	nationalIDLength = 16
	ascendingDigits  = "0123456789"
	descendingDigits = "9876543210"
)

var pinPattern = regexp.MustCompile(`^[0-9]{5}$`)

func parseFullName(text string) (string, error) {
	name := input.NormalizeText(text)
	if !strings.ContainsFunc(name, unicode.IsLetter) {
		return "", apperror.Invalid("name_invalid", "fullName has no letter")
	}
	if length := utf8.RuneCountInString(name); length > maxNameLength {
		return "", apperror.Invalid("name_too_long", "fullName has %d characters, maximum %d", length, maxNameLength).
			With("maxLength", maxNameLength)
	}
	return name, nil
}

func parseNationalID(text string) (string, error) {
	digits, ok := input.ParseDigits(text)
	if !ok || len(digits) != nationalIDLength {
		return "", apperror.Invalid("national_id_invalid", "nationalId is not %d digits", nationalIDLength)
	}
	return digits, nil
}

func validatePINFormat(pin string) error {
	if !pinPattern.MatchString(pin) {
		return apperror.Invalid("pin_invalid", "PIN is not 5 digits")
	}
	return nil
}

// validateNewPIN refuses one repeated digit and a sequence. A sequence does not wrap: 78901 is valid.
func validateNewPIN(pin string) error {
	if err := validatePINFormat(pin); err != nil {
		return err
	}
	isRepeated := strings.Count(pin, pin[:1]) == len(pin)
	if isRepeated || strings.Contains(ascendingDigits, pin) || strings.Contains(descendingDigits, pin) {
		return apperror.Invalid("pin_too_simple", "PIN is one repeated digit or a sequence")
	}
	return nil
}
