package phone_test

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/phone"
)

const (
	propertySeed      = 250
	propertyCaseCount = 2000
)

// generateSubscriberNumber returns nine digits with a supported prefix.
func generateSubscriberNumber(random *rand.Rand) string {
	return fmt.Sprintf("7%c%07d", "2389"[random.IntN(4)], random.IntN(10_000_000))
}

// generateSpelling writes digits after a usual prefix, with separators at random positions.
func generateSpelling(random *rand.Rand, digits string) string {
	prefixes := []string{"", "0", "250", "+250", "00250", "+250(0)"}
	separators := []string{"", "", "", " ", "-", ".", "\u00a0", "\u202a"}
	var text strings.Builder
	for _, character := range prefixes[random.IntN(len(prefixes))] + digits {
		text.WriteString(string(character) + separators[random.IntN(len(separators))])
	}
	return text.String()
}

func runProperty(check func(random *rand.Rand, digits string)) {
	random := rand.New(rand.NewPCG(propertySeed, 0))
	for range propertyCaseCount {
		check(random, generateSubscriberNumber(random))
	}
}

func TestParseReadsAnySpellingAndItsOwnFormat(t *testing.T) {
	runProperty(func(random *rand.Rand, digits string) {
		for _, text := range []string{generateSpelling(random, digits), phone.FormatNational("+250" + digits)} {
			actual, err := phone.Parse(text)

			require.NoError(t, err, "%q", text)
			require.Equal(t, "+250"+digits, actual, "%q", text)
		}
	})
}

func TestParseRejectsAMissingDigitAnExtraDigitAndALetter(t *testing.T) {
	runProperty(func(random *rand.Rand, digits string) {
		index := random.IntN(len(digits))
		for _, corrupted := range []string{digits[:index] + digits[index+1:], digits + digits[index:index+1], digits[:index] + "x" + digits[index:]} {
			text := generateSpelling(random, corrupted)
			_, err := phone.Parse(text)

			require.Error(t, err, "%q", text)
		}
	})
}
