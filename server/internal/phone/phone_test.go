package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/phone"
)

func TestParseAcceptsUsualSpellings(t *testing.T) {
	for _, text := range []string{
		"+250 780 000 123", "250780000123", "0780-000-123", "780000123", "00250780000123",
		"+250 (0) 780.000.123", "\u202a+250\u00a0780\u2011000\u2011123\u202c",
	} {
		actual, err := phone.Parse(text)

		require.NoError(t, err, text)
		assert.Equal(t, "+250780000123", actual, text)
	}
}

func TestParseRejectsMalformedNumbers(t *testing.T) {
	for _, text := range []string{"", "078000012", "07800001234", "+254780000123", "078000012a"} {
		_, err := phone.Parse(text)

		assert.Equal(t, "phone_invalid", apperror.GetCode(err), text)
	}
}

func TestParseRejectsUnsupportedPrefix(t *testing.T) {
	_, err := phone.Parse("0750000123")

	assert.Equal(t, "phone_prefix_unsupported", apperror.GetCode(err))
}

func TestGetNetworkReadsPrefix(t *testing.T) {
	assert.Equal(t, phone.NetworkA, phone.GetNetwork("+250790000123"))
	assert.Equal(t, phone.NetworkB, phone.GetNetwork("+250730000123"))
}
