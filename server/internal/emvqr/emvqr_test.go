package emvqr

import (
	"encoding/xml"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testShop = Code{MerchantCode: "012345", Name: "TEST SHOP", City: "KIGALI", Category: "5411"}

func TestCalculateCRCMatchesTheCheckValue(t *testing.T) {
	assert.Equal(t, uint16(0x29B1), calculateCRC([]byte("123456789")))
}

func TestEncodeWritesAStaticCode(t *testing.T) {
	assert.Equal(t, "00020101021126240010rw.agaseke01060123455204541153036465802RW5909TEST SHOP6006KIGALI6304F416", testShop.Encode())
}

func TestEncodeWritesAFixedAmount(t *testing.T) {
	code := testShop
	code.Amount = 2500

	assert.Equal(t, "00020101021226240010rw.agaseke0106012345520454115303646540425005802RW5909TEST SHOP6006KIGALI6304F997", code.Encode())
}

func TestEncodeWritesANameAs25ASCIICharacters(t *testing.T) {
	code := Code{MerchantCode: "012345", Name: strings.Repeat("É", 40)}

	assert.Contains(t, code.Encode(), "5925"+strings.Repeat("E", 25)+"6006Kigali")
}

func TestWritePosterKeepsTheNameAsText(t *testing.T) {
	var output strings.Builder
	require.NoError(t, Code{MerchantCode: "012345", Name: "N'Gabo & <Fils>"}.WritePoster(&output))

	var poster struct {
		Texts []string `xml:"text"`
	}
	require.NoError(t, xml.Unmarshal([]byte(output.String()), &poster))
	assert.Subset(t, poster.Texts, []string{"N'Gabo & <Fils>", "012345"})
}
