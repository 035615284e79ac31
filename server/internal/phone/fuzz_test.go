package phone

import (
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apperror"
)

func FuzzParse(f *testing.F) {
	for _, text := range []string{"+250 780 000 123", "00250730000123", "(0780) 000-123", "\u202a780000123\u202c", "0750000123", "٠٧٨", "", "\x00"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		number, err := Parse(text)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err))
			return
		}
		require.Regexp(t, `^\+2507[2389]\d{7}$`, number)
		reparsed, err := Parse(FormatNational(number))
		require.NoError(t, err)
		require.Equal(t, number, reparsed)
	})
}
