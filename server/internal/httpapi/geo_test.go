package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

func TestAddressOfAPinIsInTheRequestsLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()
	client.Locale = model.LocaleArabic

	address := apptest.Decode[api.Address](client.Get("/geo/address?lat=23.68&lng=57.89"))

	assert.Equal(t, "بركاء، جنوب الباطنة", address.Address)
}

func TestAddressListsTheFiveNearestWilayats(t *testing.T) {
	t.Parallel()
	address := apptest.Decode[api.Address](apptest.Start(t).NewClient().Get("/geo/address?lat=23.68&lng=57.89"))

	assert.Len(t, address.NearestWilayats, 5)
	assert.Equal(t, api.Location{Governorate: "OM-BJ", Wilayat: new("barka")}, address.NearestWilayats[0])
}

func TestPinOutsideOmanIsRefused(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	owner.Get("/geo/address?lat=24.19167&lng=55.76056").RequireError(http.StatusUnprocessableEntity, "outside_oman")
	owner.Post("/owner/properties", apptest.JSON{"lat": 24.19167, "lng": 55.76056}).RequireFieldError("lat", "outside_oman")
}

func TestNewPinFillsInTheRegionAndAddress(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)

	edited := editProperty(owner, listing.ID, apptest.JSON{"lat": 22.93, "lng": 57.53})

	assert.Equal(t, new(api.Governorate("OM-DA")), edited.Governorate)
	assert.Equal(t, new("nizwa"), edited.Wilayat)
	assert.Equal(t, "Nizwa, Al Dakhiliyah", edited.Address)
}

func TestUnchangedPinKeepsTheOwnersWilayat(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)
	editProperty(owner, listing.ID, apptest.JSON{"wilayat": "nakhal"})

	edited := editProperty(owner, listing.ID, apptest.JSON{"lat": listing.Lat, "lng": listing.Lng})

	assert.Equal(t, new("nakhal"), edited.Wilayat)
}

func TestWilayatMustBelongToTheGovernorate(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	response := owner.Post("/owner/properties", apptest.JSON{"governorate": "OM-ZU", "wilayat": "barka"})

	response.RequireFieldError("wilayat", "wilayat_mismatch")
}

func TestPartlyTypedTextSuggestsLocations(t *testing.T) {
	t.Parallel()
	suggestions := apptest.Decode[api.LocationList](apptest.Start(t).NewClient().Get("/search/suggestions?q=musc"))

	assert.Equal(t, []api.Location{{Governorate: "OM-MA"}, {Governorate: "OM-MA", Wilayat: new("muscat")}}, suggestions.Items)
}
