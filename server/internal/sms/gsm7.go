package sms

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// gsm7Alphabet is the default alphabet of 3GPP TS 23.038, followed by its extension table.
const gsm7Alphabet = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
	"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà" +
	"^{}\\[~]|€"

// gsm7Replacer covers the characters that Unicode does not decompose.
var gsm7Replacer = strings.NewReplacer(
	"’", "'", "‘", "'", "ʼ", "'", "`", "'", "“", `"`, "”", `"`, "«", `"`, "»", `"`,
	"–", "-", "—", "-", "‑", "-", "−", "-", "·", "-", "œ", "oe", "Œ", "OE", "\t", " ",
)

// convertToGSM7 transliterates the characters outside gsm7Alphabet, such as ê to e and a
// no-break space to a space. A character with no equivalent becomes a question mark.
func convertToGSM7(text string) string {
	var result strings.Builder
	for _, character := range gsm7Replacer.Replace(norm.NFC.String(text)) {
		if strings.ContainsRune(gsm7Alphabet, character) {
			result.WriteRune(character)
			continue
		}
		for _, component := range norm.NFKD.String(string(character)) {
			switch {
			case strings.ContainsRune(gsm7Alphabet, component):
				result.WriteRune(component)
			case !unicode.In(component, unicode.Mn, unicode.Cf):
				result.WriteByte('?')
			}
		}
	}
	return result.String()
}
