package provider

import (
	"math/big"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/provider/gsma"
)

func FuzzParseAmount(f *testing.F) {
	for _, text := range []string{"500", "500.00", "500.50", "500.", "-1", "1e3", "0500", "9223372036854775808", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual, err := parseAmount(text, gsma.Currency)
		if err != nil {
			return
		}
		expected, isNumber := new(big.Rat).SetString(text)
		require.True(t, isNumber)
		require.Equal(t, expected.RatString(), big.NewInt(actual).String())
		require.GreaterOrEqual(t, actual, int64(0))
	})
}
