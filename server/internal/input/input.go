// Package input normalizes values as people type or paste them.
package input

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"agaseke/server/internal/apperror"
)

// NormalizeText composes accents, removes invisible characters and collapses white space.
func NormalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

// ParseDigits removes the spaces, hyphens, dots, parentheses and invisible marks that group
// digits. ok is false if anything but digits remains, or nothing does.
func ParseDigits(text string) (digits string, ok bool) {
	digits = RemoveSeparators(text)
	return digits, digits != "" && strings.Trim(digits, "0123456789") == ""
}

// RemoveSeparators removes the characters that group the digits of a number or code.
func RemoveSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Pd, unicode.Cf) || strings.ContainsRune(".()", character) {
			return -1
		}
		return character
	}, text)
}

// GroupDigits writes digits in groups of four, as people read them out.
func GroupDigits(digits string) string {
	var groups []string
	for group := range slices.Chunk([]byte(digits), 4) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, " ")
}

// ParseText normalizes a required text field, and refuses it with errorCode if it is empty or too long.
func ParseText(text, fieldName, errorCode string, maxLength int) (string, error) {
	text = NormalizeText(text)
	if length := utf8.RuneCountInString(text); length == 0 || length > maxLength {
		return "", apperror.Invalid(errorCode, "%s has %d characters, expected 1 to %d", fieldName, length, maxLength).With("maxLength", maxLength)
	}
	return text, nil
}
