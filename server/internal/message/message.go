// Package message renders the text of SMS and notifications in a user's language.
//
// Each domain owns the files locales/<domain>.<language>.yaml. Nested keys join with dots
// to form a message ID, and a message is a text/template with the functions of format.go.
// go-i18n reserves the keys id, description, hash, zero, one, two, few, many and other.
package message

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"strings"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/nicksnyder/go-i18n/v2/i18n/template"
	"go.yaml.in/yaml/v3"
	"golang.org/x/text/language"

	"agaseke/server/internal/user"
)

//go:embed locales/*.yaml
var localeFiles embed.FS

var catalogs = map[user.Language]catalog{
	user.English: mustLoadCatalog(user.English, language.English, ",", "."),
	user.French:  mustLoadCatalog(user.French, language.French, "\u00a0", ","),
	// go-i18n refuses a language that has no CLDR plural rule, as Kinyarwanda has none.
	user.Kinyarwanda: mustLoadCatalog(user.Kinyarwanda, language.English, ",", "."),
}

// frenchSpacing keeps punctuation on the line of its word, without invisible characters in the files.
var frenchSpacing = strings.NewReplacer(" :", "\u00a0:", "« ", "«\u00a0", " »", "\u00a0»")

// Localize renders the message id with data. An unknown ID or a missing value is a
// programming error that must not fail a payment: it is logged, and the result is id.
func Localize(language user.Language, id string, data map[string]any) string {
	text, err := Render(language, id, data)
	if err != nil {
		slog.Error("localize message", "id", id, "language", language, "error", err)
		return id
	}
	return text
}

// Render is Localize with the error returned.
func Render(language user.Language, id string, data map[string]any) (string, error) {
	catalog, exists := catalogs[language]
	if !exists {
		return "", fmt.Errorf("language %q is not supported", language)
	}
	return catalog.localizer.Localize(&i18n.LocalizeConfig{MessageID: id, TemplateData: data, TemplateParser: catalog.parser})
}

// Exists reports whether the message id is defined.
func Exists(id string) bool {
	_, exists := catalogs[user.English].messages[id]
	return exists
}

type catalog struct {
	messages  map[string]*i18n.Message
	localizer *i18n.Localizer
	parser    template.Parser
}

// cachingParser lets go-i18n parse each template once, which is safe because
// a catalog always passes the same functions.
type cachingParser struct{ *template.TextParser }

func (cachingParser) Cacheable() bool { return true }

func mustLoadCatalog(code user.Language, pluralRuleTag language.Tag, thousandsSeparator, decimalSeparator string) catalog {
	messages, err := readMessages(localeFiles, code)
	if err != nil {
		panic(err)
	}
	bundle := i18n.NewBundle(pluralRuleTag)
	for _, message := range messages {
		if code == user.French {
			message.Other = frenchSpacing.Replace(message.Other)
		}
		bundle.MustAddMessages(pluralRuleTag, message)
	}
	return catalog{
		messages:  messages,
		localizer: i18n.NewLocalizer(bundle),
		parser:    cachingParser{&template.TextParser{Funcs: createFunctions(thousandsSeparator, decimalSeparator), Option: "missingkey=error"}},
	}
}

func readMessages(files fs.FS, code user.Language) (map[string]*i18n.Message, error) {
	paths, err := fs.Glob(files, "locales/*."+string(code)+".yaml")
	if err != nil {
		return nil, err
	}
	messages := map[string]*i18n.Message{}
	for _, path := range paths {
		content, err := fs.ReadFile(files, path)
		if err != nil {
			return nil, err
		}
		file, err := i18n.ParseMessageFileBytes(content, path, map[string]i18n.UnmarshalFunc{"yaml": yaml.Unmarshal})
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		for _, message := range file.Messages {
			if messages[message.ID] != nil {
				return nil, fmt.Errorf("%s repeats the message ID %s", path, message.ID)
			}
			messages[message.ID] = message
		}
	}
	return messages, nil
}
