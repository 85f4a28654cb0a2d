package httpapi

import (
	"embed"
	"html/template"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

//go:embed templates
var templateFiles embed.FS

// pageView is the data of every HTML template.
type pageView struct {
	Locale model.Locale
	Title  string
	// Data holds the values that are specific to the page.
	Data any
}

// Translate returns a catalogue message in the page's language.
func (v pageView) Translate(messageID string) string {
	return i18n.Translate(v.Locale, messageID, nil)
}

// mustParsePage combines the layout with files that define "content" and, optionally, "head"
// and "headerAction".
func mustParsePage(fileNames ...string) *template.Template {
	patterns := []string{"templates/layout.html", "templates/*.svg"}
	for _, fileName := range fileNames {
		patterns = append(patterns, "templates/"+fileName)
	}
	return template.Must(template.ParseFS(templateFiles, patterns...))
}

func renderPage(c *gin.Context, status int, page *template.Template, view pageView) {
	c.Header("Content-Security-Policy", "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; frame-ancestors 'none'")
	// The content depends on Accept-Language, so a shared cache must not reuse it.
	c.Header("Cache-Control", "private, no-cache")
	c.Render(status, render.HTML{Template: page, Data: view})
}

// getPageLocale prefers the lang parameter, which the app sets because the
// browser's language may differ from the app's.
func getPageLocale(c *gin.Context) model.Locale {
	if language := c.Query("lang"); language != "" {
		return i18n.MatchLocale(language)
	}
	return getLocale(c)
}
