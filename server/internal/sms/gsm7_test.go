package sms

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestConvertToGSM7(t *testing.T) {
	for text, expected := range map[string]string{
		"N'Gabo Émile, crédit à payer":  "N'Gabo Émile, crédit à payer",
		"reçu, prêt, dépôt, coût, Noël": "recu, pret, dépot, cout, Noel",
		"e\u0301chec":                   "échec",
		"12\u00a0500\u202fRWF":          "12 500 RWF",
		"l’œuvre « payée »…":            `l'oeuvre " payée "...`,
		"merci ❤️":                      "merci ?",
		"a\x00b\u200d":                  "a?b",
	} {
		assert.Equal(t, expected, convertToGSM7(text))
	}
}

func TestConvertToGSM7ReturnsOnlyTheAlphabet(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, character := range convertToGSM7(rapid.String().Draw(t, "text")) {
			assert.Contains(t, gsm7Alphabet, string(character))
		}
	})
}
