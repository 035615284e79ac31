package main

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseFrancs(f *testing.F) {
	for _, text := range []string{"5000", "5,000", "1.000.000", "5\u202f000", "500,50", "-500", "1e3", "99999999999999999999", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		amount, err := parseFrancs("amount", text, maxDailyLimit)
		if err != nil {
			return
		}
		require.True(t, amount >= 0 && amount <= maxDailyLimit)
		require.False(t, strings.ContainsAny(text, "-+e"))
		require.NotRegexp(t, `[.,]\d{1,2}$`, text, "a fraction was read as francs")
	})
}

func FuzzPercentFlag(f *testing.F) {
	for _, text := range []string{"1.75", "2,5 %", "100%", "0.001", "-1", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var percent percentFlag
		if percent.Set(text) != nil {
			return
		}
		expected, err := strconv.ParseFloat(strings.NewReplacer(",", ".", "%", "", " ", "").Replace(strings.TrimSpace(text)), 64)
		require.NoError(t, err)
		require.InDelta(t, expected*100, float64(percent), 0.01)
	})
}
