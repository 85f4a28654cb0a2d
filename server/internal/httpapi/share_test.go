package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func openSharePage(t *testing.T, locale model.Locale, overrides ...func(*model.Property)) (api.Property, string) {
	t.Helper()
	app, _, listing := startWithListing(t, overrides...)
	browser := app.NewClient()
	browser.Locale = locale
	shared := apptest.Decode[api.Property](getListing(browser, listing.ID))
	response := browser.GetURL(shared.ShareURL)
	response.RequireStatus(http.StatusOK)
	return shared, string(response.Body)
}

func TestSharePageHasOpenGraphTags(t *testing.T) {
	t.Parallel()
	shared, page := openSharePage(t, model.LocaleEnglish)

	assert.Contains(t, page, `property="og:title" content="Palm Rest House"`)
	assert.Contains(t, page, `property="og:description" content="Barka, South Al Batinah · From OMR 40.000 per night"`)
	assert.Contains(t, page, `property="og:image" content="`+shared.Photos[0].CardURL+`"`)
}

func TestSharePageLinksToTheListingInTheApp(t *testing.T) {
	t.Parallel()
	shared, page := openSharePage(t, model.LocaleEnglish)

	assert.Contains(t, page, `href="areesh://p/`+shared.ID.String()+`"`)
}

func TestSharePageIsInTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	_, page := openSharePage(t, model.LocaleArabic)

	assert.Contains(t, page, `property="og:title" content="استراحة النخيل"`)
	assert.Contains(t, page, "حتى 10 ضيوف")
}

func TestSharePagePricesAHallPerEvent(t *testing.T) {
	t.Parallel()
	_, page := openSharePage(t, model.LocaleEnglish, fixture.AsWeddingHall)

	assert.Contains(t, page, "From OMR 40.000 per event")
}

func TestSharePageShowsMarkupAsText(t *testing.T) {
	t.Parallel()
	_, page := openSharePage(t, model.LocaleEnglish, func(property *model.Property) {
		property.NameEn, property.Description = `"><script>`, "<script>"
	})

	assert.NotContains(t, page, "<script>")
	assert.Contains(t, page, "&lt;script&gt;")
}

func TestSharePageOfASuspendedOrUnknownListingIsUnavailable(t *testing.T) {
	t.Parallel()
	app, _, suspended := startWithListing(t, fixture.AsSuspended)

	for _, id := range []string{suspended.ID.String(), uuid.NewString(), "truncated"} {
		response := app.NewClient().GetURL(app.URL + "/p/" + id)

		response.RequireStatus(http.StatusNotFound)
		assert.Contains(t, string(response.Body), "<h1>Listing unavailable</h1>")
	}
}
