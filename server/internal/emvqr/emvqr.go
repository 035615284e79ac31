// Package emvqr writes merchants' EMVCo merchant-presented QR codes. The app parses them.
package emvqr

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	networkID = "rw.agaseke"
	// generalRetailCategory is the ISO 18245 code of miscellaneous retail.
	generalRetailCategory = "5999"
	rwfCurrencyCode       = "646"
	maxNameLength         = 25
	maxCityLength         = 15
)

var nonASCIIPattern = regexp.MustCompile(`[^ -~]`)

// Code is the content of a merchant's QR code.
type Code struct {
	MerchantCode string
	Name         string
	City         string
	// Category is an ISO 18245 merchant category code; general retail by default.
	Category string
	// Amount is 0 for a static code, whose payer enters the amount.
	Amount int64
}

// Encode returns the text of the QR code.
func (c Code) Encode() string {
	initiationMethod, amountField := "11", ""
	if c.Amount > 0 {
		initiationMethod, amountField = "12", encodeField("54", strconv.FormatInt(c.Amount, 10))
	}
	payload := strings.Join([]string{
		encodeField("00", "01"),
		encodeField("01", initiationMethod),
		encodeField("26", encodeField("00", networkID)+encodeField("01", c.MerchantCode)),
		encodeField("52", cmp.Or(c.Category, generalRetailCategory)),
		encodeField("53", rwfCurrencyCode),
		amountField,
		encodeField("58", "RW"),
		encodeField("59", cmp.Or(convertToASCII(c.Name, maxNameLength), c.MerchantCode)),
		encodeField("60", cmp.Or(convertToASCII(c.City, maxCityLength), "Kigali")),
		"6304",
	}, "")
	return fmt.Sprintf("%s%04X", payload, calculateCRC([]byte(payload)))
}

// convertToASCII removes accents and other non-ASCII characters, and shortens the rest. Scanners
// guess the encoding of such characters, and a wrong guess would fail the CRC.
func convertToASCII(text string, maxLength int) string {
	return fmt.Sprintf("%.*s", maxLength, nonASCIIPattern.ReplaceAllString(norm.NFD.String(text), ""))
}

func encodeField(tag, value string) string {
	return fmt.Sprintf("%s%02d%s", tag, len(value), value)
}

// calculateCRC implements CRC-16/CCITT-FALSE.
func calculateCRC(data []byte) uint16 {
	crc := uint16(0xFFFF)
	for _, value := range data {
		crc ^= uint16(value) << 8
		for range 8 {
			crc = (crc << 1) ^ ((crc >> 15) * 0x1021)
		}
	}
	return crc
}
