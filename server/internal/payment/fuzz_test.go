package payment

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseReferencePrefix(f *testing.F) {
	for _, search := range []string{"7K2M-94QD-X8", "7k2m 9", "OIl0", "abc", "7K2M%", "ıſ12", ""} {
		f.Add(search)
	}
	f.Fuzz(func(t *testing.T, search string) {
		prefix, isReference := ParseReferencePrefix(search)
		if !isReference {
			return
		}
		require.Regexp(t, `^[0-9A-Z]{4}(-[0-9A-Z]{1,4}|-[0-9A-Z]{4}-[0-9A-Z]{1,2})?$`, prefix)
		reparsed, _ := ParseReferencePrefix(prefix)
		require.Equal(t, prefix, reparsed)
	})
}
