package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

func TestLegalPagesRenderInBothLanguages(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	expectedRootTags := map[model.Locale]string{
		model.LocaleArabic:  `<html lang="ar" dir="rtl">`,
		model.LocaleEnglish: `<html lang="en" dir="ltr">`,
	}
	for locale, expectedRootTag := range expectedRootTags {
		client.Locale = locale
		for _, path := range []string{"/privacy", "/terms", "/account-deletion"} {
			response := client.GetURL(app.URL + path)

			response.RequireStatus(http.StatusOK)
			assert.Regexp(t, "(?s)"+expectedRootTag+".*mailto:"+app.Config.SupportEmail+".*</html>", string(response.Body))
		}
	}
}

func TestLanguageParameterOverridesBrowserLanguage(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	response := app.NewClient().GetURL(app.URL + "/privacy?lang=ar")

	assert.Contains(t, string(response.Body), "<h1>سياسة الخصوصية</h1>")
}
