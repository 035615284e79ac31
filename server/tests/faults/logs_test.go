//go:build faults

package faults

import (
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
)

// checkLogs fails if an instance's output holds personal data or a panic.
func (d *deployment) checkLogs(t *testing.T) {
	paths, err := filepath.Glob(filepath.Join(d.logDirectory, "*.log"))
	require.NoError(t, err)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		for line := range strings.Lines(string(content)) {
			require.NotContains(t, line, "panic")
			// A timestamp's fraction can equal a code.
			for _, word := range splitWords(timestampPattern.ReplaceAllString(line, "")) {
				_, isPersonal := d.personalData.Load(word)
				require.False(t, isPersonal, "log line holds %s: %s", word, line)
			}
		}
	}
}

// addPersonalData forbids the longest word of each value in the logs.
func (d *deployment) addPersonalData(values ...string) {
	for _, value := range values {
		d.personalData.Store(slices.MaxFunc(splitWords(value), func(a, b string) int { return len(a) - len(b) }), nil)
	}
}

var timestampPattern = regexp.MustCompile(`"time":"[^"]*"`)

func splitWords(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) })
}
