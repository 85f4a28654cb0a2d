// Package i18n holds the Arabic and English text that the server shows to users.
package i18n

import (
	"embed"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"go.yaml.in/yaml/v3"
	"golang.org/x/text/language"

	"areesh/server/internal/model"
)

// Params holds a message's template values. "Count" also selects the plural form.
type Params = map[string]any

//go:embed locales/*.yaml
var catalogues embed.FS

var (
	localizers = mustLoadLocalizers()
	// The first language is the fallback.
	matcher = language.NewMatcher([]language.Tag{language.English, language.Arabic})
)

func mustLoadLocalizers() map[model.Locale]*goi18n.Localizer {
	bundle := goi18n.NewBundle(language.English)
	bundle.RegisterUnmarshalFunc("yaml", yaml.Unmarshal)
	paths, err := fs.Glob(catalogues, "locales/*.yaml")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(catalogues, path); err != nil {
			panic("load catalogue " + path + ": " + err.Error())
		}
	}
	return map[model.Locale]*goi18n.Localizer{
		model.LocaleArabic:  goi18n.NewLocalizer(bundle, string(model.LocaleArabic)),
		model.LocaleEnglish: goi18n.NewLocalizer(bundle, string(model.LocaleEnglish)),
	}
}

// Translate returns the message with messageID in locale. params may be nil.
func Translate(locale model.Locale, messageID string, params Params) string {
	text, err := localizers[locale].Localize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: params,
		PluralCount:  params["Count"],
	})
	if err != nil {
		slog.Error("translate message", "messageId", messageID, "locale", locale, "error", err)
		return messageID
	}
	return text
}

// MatchLocale returns the supported locale that best fits an Accept-Language header.
func MatchLocale(acceptLanguage string) model.Locale {
	// The app sends exactly one of these, and matching is slow.
	if locale := model.Locale(acceptLanguage); locale == model.LocaleArabic || locale == model.LocaleEnglish {
		return locale
	}
	tag, _ := language.MatchStrings(matcher, acceptLanguage)
	base, _ := tag.Base()
	return model.Locale(base.String())
}
