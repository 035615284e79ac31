package message

import (
	"fmt"
	"strconv"
	"strings"
	"text/template"
	"time"

	"golang.org/x/text/language"
	textmessage "golang.org/x/text/message"

	"agaseke/server/internal/clock"
)

// createFunctions returns the template functions. Each also accepts its value's JSON form,
// in which notifications store their data.
//
//	{{amount .Total}}        12,500 RWF
//	{{date .CreatedAt}}      31/01/2027, in Kigali
//	{{dateTime .CreatedAt}}  31/01/2027 19:05
//	{{month .Month}}         01/2027, from 2027-01
//	{{decimal .Units}}       41.5
func createFunctions(thousandsSeparator, decimalSeparator string) template.FuncMap {
	return template.FuncMap{
		"amount":   func(value any) (string, error) { return formatAmount(value, thousandsSeparator) },
		"date":     func(value any) (string, error) { return formatTime(value, "02/01/2006") },
		"dateTime": func(value any) (string, error) { return formatTime(value, "02/01/2006 15:04") },
		"month":    formatMonth,
		"decimal":  func(value string) string { return strings.Replace(value, ".", decimalSeparator, 1) },
	}
}

func formatAmount(value any, thousandsSeparator string) (string, error) {
	amount, err := strconv.ParseInt(fmt.Sprint(value), 10, 64)
	if err != nil {
		return "", fmt.Errorf("amount of type %T is not an integer", value)
	}
	text := textmessage.NewPrinter(language.English).Sprintf("%d RWF", amount)
	return strings.ReplaceAll(text, ",", thousandsSeparator), nil
}

func formatMonth(value string) (string, error) {
	month, err := time.Parse("2006-01", value)
	return month.Format("01/2006"), err
}

func formatTime(value any, layout string) (string, error) {
	instant, isTime := value.(time.Time)
	if !isTime {
		if err := instant.UnmarshalText(fmt.Append(nil, value)); err != nil {
			return "", fmt.Errorf("time of type %T is neither a time.Time nor RFC 3339 text", value)
		}
	}
	return instant.In(clock.Kigali).Format(layout), nil
}
