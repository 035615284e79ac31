package message

import (
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/user"
)

var fieldPattern = regexp.MustCompile(`[{ (]\.([A-Za-z]\w*)`)

// listFields returns the template fields that each message of language uses.
func listFields(language user.Language) map[string][]string {
	fieldsByID := map[string][]string{}
	for id, message := range catalogs[language].messages {
		fields := map[string]bool{}
		for _, match := range fieldPattern.FindAllStringSubmatch(message.Other, -1) {
			fields[match[1]] = true
		}
		fieldsByID[id] = slices.Sorted(maps.Keys(fields))
	}
	return fieldsByID
}

func TestEveryLanguageHasTheSameMessagesAndFields(t *testing.T) {
	expected := listFields(user.English)

	require.NotEmpty(t, expected)
	assert.Equal(t, expected, listFields(user.French))
	assert.Equal(t, expected, listFields(user.Kinyarwanda))
}

func TestEveryMessageIsAValidTemplate(t *testing.T) {
	for language, catalog := range catalogs {
		for id, message := range catalog.messages {
			_, err := catalog.parser.Parse(message.Other, "", "")
			assert.NoError(t, err, "%s in %s", id, language)
		}
	}
}

func TestLocalizeUsesTheRequestedLanguage(t *testing.T) {
	data := map[string]any{"Text": "N'Gabo <Émile> {{.Text}}"}

	assert.Equal(t, "Agaseke\u00a0: N'Gabo <Émile> {{.Text}}", Localize(user.French, "notification.sms", data))
	assert.Equal(t, "Agaseke: N'Gabo <Émile> {{.Text}}", Localize(user.Kinyarwanda, "notification.sms", data))
}

func TestLocalizeReturnsAnUnknownID(t *testing.T) {
	assert.Equal(t, "unknown.title", Localize(user.English, "unknown.title", nil))
}

func TestRenderRejectsAMissingValue(t *testing.T) {
	_, err := Render(user.English, "notification.sms", map[string]any{})

	assert.ErrorContains(t, err, "Text")
}

func TestReadMessagesRejectsARepeatedID(t *testing.T) {
	file := &fstest.MapFile{Data: []byte("greeting: Muraho")}

	_, err := readMessages(fstest.MapFS{"locales/auth.rw.yaml": file, "locales/loan.rw.yaml": file}, user.Kinyarwanda)

	assert.ErrorContains(t, err, "repeats the message ID greeting")
}

func TestTemplateFunctionsFormatValuesAndTheirJSONForms(t *testing.T) {
	for _, testCase := range []struct {
		language user.Language
		template string
		value    any
		expected string
	}{
		{user.English, "{{amount .}}", 0, "0 RWF"},
		{user.English, "{{amount .}}", int64(12_500), "12,500 RWF"},
		{user.French, "{{amount .}}", int64(1_500), "1\u00a0500 RWF"},
		{user.Kinyarwanda, "{{amount .}}", json.Number("10000000"), "10,000,000 RWF"},
		{user.English, "{{date .}}", time.Date(2027, 1, 31, 22, 0, 0, 0, time.UTC), "01/02/2027"},
		{user.French, "{{dateTime .}}", "2027-01-10T17:00:00.123456Z", "10/01/2027 19:00"},
		{user.English, "{{month .}}", "2027-01", "01/2027"},
		{user.English, "{{decimal .}}", "41.5", "41.5"},
		{user.French, "{{decimal .}}", "41.5", "41,5"},
	} {
		parsed, err := catalogs[testCase.language].parser.Parse(testCase.template, "", "")
		require.NoError(t, err)

		actual, err := parsed.Execute(testCase.value)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}
