package input

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzNormalizeText(f *testing.F) {
	for _, text := range []string{"  N'Gabo \n E\u0301mile ", "a\u200b\u202eb\x00", "e\u200d\u0301", "\xff\xc3", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		normalized := NormalizeText(text)

		require.True(t, utf8.ValidString(normalized))
		require.False(t, strings.ContainsAny(normalized, "\x00\t\r\n\u202e"))
		require.Equal(t, strings.Join(strings.Fields(normalized), " "), normalized)
	})
}

func FuzzParseDigits(f *testing.F) {
	for _, text := range []string{"0421 5566-778", "(1).2\u20133", "12a3", "１２３", "", "\xff"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		digits, ok := ParseDigits(text)
		if !ok {
			return
		}
		require.Regexp(t, `^[0-9]+$`, digits)
		reparsed, _ := ParseDigits(GroupDigits(digits))
		require.Equal(t, digits, reparsed)
	})
}
