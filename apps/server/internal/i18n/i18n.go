// Package i18n holds the server's English and Russian messages.
//
// Each domain has its own files in locales/. A records API message has only an English text.
package i18n

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Locale is a supported language.
type Locale string

// The supported languages.
const (
	English Locale = "en"
	Russian Locale = "ru"
)

//go:embed locales/*.json
var localeFiles embed.FS

var (
	matcher    = language.NewMatcher([]language.Tag{language.English, language.Russian})
	localizers = mustLoadLocalizers()
)

func mustLoadLocalizers() map[Locale]*goi18n.Localizer {
	bundle := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(fmt.Errorf("list message files: %w", err))
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(fmt.Errorf("load message file %s: %w", path, err))
		}
	}
	return map[Locale]*goi18n.Localizer{
		English: goi18n.NewLocalizer(bundle, string(English)),
		Russian: goi18n.NewLocalizer(bundle, string(Russian)),
	}
}

// MatchLocale picks the language for an Accept-Language header; the default is English.
func MatchLocale(acceptLanguage string) Locale {
	if _, index := language.MatchStrings(matcher, acceptLanguage); index == 1 {
		return Russian
	}
	return English
}

// Translate renders a message, in English if locale lacks it. An unknown ID is returned as is.
func Translate(locale Locale, messageID string, params map[string]any) string {
	// Localize also returns an error when it falls back to English, so only the text is checked.
	text, _ := localizers[locale].Localize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
	if text == "" {
		return messageID
	}
	return text
}

type acceptLanguageKey struct{}

// WithAcceptLanguage stores the request's Accept-Language header in ctx.
func WithAcceptLanguage(ctx context.Context, acceptLanguage string) context.Context {
	return context.WithValue(ctx, acceptLanguageKey{}, acceptLanguage)
}

// GetLocale returns the language of the current request.
func GetLocale(ctx context.Context) Locale {
	acceptLanguage, _ := ctx.Value(acceptLanguageKey{}).(string)
	return MatchLocale(acceptLanguage)
}
