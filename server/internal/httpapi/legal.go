package httpapi

import (
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

type legalPageData struct {
	SupportEmail string
}

// newLegalPageHandler serves templates/legal/<name>.<locale>.html.
func (s *Server) newLegalPageHandler(name string) gin.HandlerFunc {
	pages := map[model.Locale]*template.Template{
		model.LocaleArabic:  mustParsePage("legal/page.html", "legal/"+name+".ar.html"),
		model.LocaleEnglish: mustParsePage("legal/page.html", "legal/"+name+".en.html"),
	}
	return func(c *gin.Context) {
		locale := getPageLocale(c)
		renderPage(c, http.StatusOK, pages[locale], pageView{
			Locale: locale,
			Title:  i18n.Translate(locale, "legal."+name, nil),
			Data:   legalPageData{SupportEmail: s.Config.SupportEmail},
		})
	}
}
