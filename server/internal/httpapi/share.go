package httpapi

import (
	"cmp"
	"errors"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"areesh/server/internal/config"
	"areesh/server/internal/geo"
	"areesh/server/internal/i18n"
	"areesh/server/internal/media"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
	"areesh/server/internal/property"
)

var (
	sharePage            = mustParsePage("share.html")
	shareUnavailablePage = mustParsePage("share_unavailable.html")
)

// shareData is what a browser or a link preview shows of a listing.
type shareData struct {
	Region      string
	Price       string
	Capacity    string
	Description string
	RatingAvg   float64
	PhotoURL    string
	// PreviewPhotoURL is the card size, because WhatsApp ignores large preview images.
	PreviewPhotoURL string
	ShareURL        string
	AppURL          template.URL
	Apps            config.Apps
}

func (s *Server) getShareURL(propertyID uuid.UUID) string {
	return s.Config.PublicURL + sharePath + "/" + propertyID.String()
}

// buildAppURL returns the link that opens the app at path, which starts with a slash.
func (s *Server) buildAppURL(path string) template.URL {
	//nolint:gosec // The scheme is a setting, and html/template refuses custom schemes.
	return template.URL(s.Config.Apps.URLScheme + ":/" + path)
}

// serveSharePage answers a share link on a device without the app.
func (s *Server) serveSharePage(c *gin.Context) {
	locale := getPageLocale(c)
	view, err := s.findSharedListing(c)
	if errors.Is(err, property.ErrNotFound) {
		title := i18n.TranslateError(locale, property.ErrNotFound).Message
		data := shareData{AppURL: s.buildAppURL("/")}
		renderPage(c, http.StatusNotFound, shareUnavailablePage, pageView{Locale: locale, Title: title, Data: data})
		return
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	data := s.toShareData(locale, view.Listing)
	renderPage(c, http.StatusOK, sharePage, pageView{Locale: locale, Title: view.GetName(locale), Data: data})
}

func (s *Server) findSharedListing(c *gin.Context) (property.GuestView, error) {
	propertyID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return property.GuestView{}, property.ErrNotFound
	}
	return s.Properties.GetGuestView(c.Request.Context(), uuid.Nil, propertyID)
}

func (s *Server) toShareData(locale model.Locale, listing property.Listing) shareData {
	wilayat, _ := geo.GetWilayat(listing.Wilayat)
	description := cmp.Or(listing.Description, listing.DescriptionEn)
	if locale == model.LocaleEnglish {
		description = cmp.Or(listing.DescriptionEn, listing.Description)
	}
	priceParams := i18n.Params{"Price": money.Format(listing.FromPrice)}
	coverID := listing.Images[0].MediaID
	return shareData{
		Region:          property.FormatAddress(wilayat, locale),
		Price:           i18n.Translate(locale, "share.price_per_"+string(listing.PricingUnit), priceParams),
		Capacity:        i18n.Translate(locale, "share.capacity", i18n.Params{"Count": listing.Capacity}),
		Description:     description,
		RatingAvg:       listing.RatingAvg,
		PhotoURL:        s.Media.GetURL(coverID, media.SizeGallery),
		PreviewPhotoURL: s.Media.GetURL(coverID, media.SizeCard),
		ShareURL:        s.getShareURL(listing.ID),
		AppURL:          s.buildAppURL(sharePath + "/" + listing.ID.String()),
		Apps:            s.Config.Apps,
	}
}
