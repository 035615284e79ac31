package emvqr

import (
	_ "embed"
	"encoding/base64"
	"html/template"
	"io"
	"unicode/utf8"

	qr "github.com/piglig/go-qr"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	modulePixels     = 24
	quietZoneModules = 4
	maxNameFontSize  = 9.0
	// nameWidth divided by a name's length is a font size at which the name fits the page.
	nameWidth = 170.0
)

//go:embed poster.svg.tmpl
var posterSource string

var posterTemplate = template.Must(template.New("poster").Parse(posterSource))

// WritePoster writes an A5 SVG page with the QR code, and the merchant's name and code as text.
func (c Code) WritePoster(writer io.Writer) error {
	symbol, err := qr.EncodeText(c.Encode(), qr.Medium)
	if err != nil {
		return err
	}
	image, err := symbol.ToPNGBytes(qr.NewQrCodeImgConfig(modulePixels, quietZoneModules))
	if err != nil {
		return err
	}
	return posterTemplate.Execute(writer, map[string]any{
		"Code":         c,
		"Amount":       message.NewPrinter(language.English).Sprintf("%d", c.Amount),
		"Image":        base64.StdEncoding.EncodeToString(image),
		"NameFontSize": min(maxNameFontSize, nameWidth/float64(utf8.RuneCountInString(c.Name))),
	})
}
