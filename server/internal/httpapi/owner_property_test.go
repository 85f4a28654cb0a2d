package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// startWithListing returns an app with one published property and its signed-in owner.
func startWithListing(t *testing.T, overrides ...func(*model.Property)) (*apptest.App, *apptest.Client, model.Property) {
	t.Helper()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	return app, owner, fixture.CreateProperty(t, app.DB, owner.User, overrides...)
}

func getEditorPath(propertyID uuid.UUID) string {
	return "/owner/properties/" + propertyID.String()
}

func createDraft(owner *apptest.Client, fields apptest.JSON) api.OwnerProperty {
	return apptest.Decode[api.OwnerProperty](owner.Post("/owner/properties", fields))
}

func editProperty(owner *apptest.Client, propertyID uuid.UUID, fields apptest.JSON) api.OwnerProperty {
	return apptest.Decode[api.OwnerProperty](owner.Patch(getEditorPath(propertyID), fields))
}

func TestFirstDraftMakesTheUserAnOwner(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).SignInAsNewUser()

	createDraft(user, apptest.JSON{})

	assert.True(t, apptest.Decode[api.User](user.Get("/me")).IsOwner)
}

func TestDraftKeepsEveryField(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	fields := apptest.JSON{
		"type": "farm", "nameAr": "مزرعة الريم", "nameEn": "Al Reem <Farm>", "description": "هادئة", "descriptionEn": "Quiet",
		"governorate": "OM-BJ", "wilayat": "nakhal", "lat": 23.6, "lng": 57.8, "address": "Way 12",
		"capacity": 12, "bedroomCount": 3, "bathroomCount": 2, "amenities": []any{"private_pool", "wifi"},
		"priceWeekday": 40_500, "priceWeekend": 60_000, "thursdayIsWeekend": true,
		"dayUsePriceWeekday": 25_000, "dayUsePriceWeekend": 35_000, "dayUseEndTime": "22:00",
		"checkInTime": "14:00", "checkOutTime": "11:00", "bookingMode": "request", "cancelPolicy": "strict",
		"familiesOnly": true, "partiesAllowed": true, "houseRules": "No pets", "securityDeposit": 20_000,
		"licenceNumber": "L-123",
	}

	draft := createDraft(owner, fields)

	actual := apptest.Decode[apptest.JSON](owner.Get(getEditorPath(draft.ID)))
	for field, expected := range fields {
		assert.EqualValues(t, expected, actual[field], field)
	}
}

func TestEditKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t, fixture.WithDayUse)
	expected := apptest.Decode[api.OwnerProperty](owner.Get(getEditorPath(listing.ID)))
	expected.Capacity = new(25)

	assert.Equal(t, expected, editProperty(owner, listing.ID, apptest.JSON{"capacity": 25}))
}

func TestEditClearsNullFields(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t, fixture.AsDraft)

	edited := editProperty(owner, listing.ID, apptest.JSON{"priceWeekday": nil, "priceWeekend": nil})

	assert.Nil(t, edited.PriceWeekday)
	assert.Nil(t, edited.PriceWeekend)
}

func TestEditNormalisesTypedText(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)

	edited := editProperty(owner, listing.ID, apptest.JSON{"nameEn": " Palm\x00  Farm\n", "licenceNumber": "L-١٢٣"})

	assert.Equal(t, "Palm Farm", edited.NameEn)
	assert.Equal(t, "L-123", edited.LicenceNumber)
}

func TestPropertyNameLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)
	path := getEditorPath(listing.ID)

	owner.Patch(path, apptest.JSON{"nameAr": strings.Repeat("ع", 60)}).RequireStatus(http.StatusOK)
	owner.Patch(path, apptest.JSON{"nameAr": strings.Repeat("ع", 61)}).RequireFieldError("nameAr", "too_long")
}

func TestEditReportsAnInvalidValueAtItsField(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t, fixture.AsDraft, fixture.WithDayUse)

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"priceWeekday", -1, "below_minimum"},
		{"priceWeekend", 0, "price_not_positive"},
		{"dayUsePriceWeekday", 0, "price_not_positive"},
		{"checkInTime", "24:00", "invalid_value"},
		{"checkOutTime", "14:01", "check_out_after_check_in"},
		{"dayUseEndTime", "14:00", "day_use_ends_too_early"},
		{"wilayat", "dubai", "wilayat_mismatch"},
		{"lat", 23.5, "pin_required"},
		{"description", strings.Repeat("a", 2001), "too_long"},
		{"mediaIds", make([]uuid.UUID, 31), "too_many_photos"},
	} {
		response := owner.Patch(getEditorPath(listing.ID), apptest.JSON{testCase.field: testCase.value})

		response.RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestWeddingHallIsPricedPerEvent(t *testing.T) {
	t.Parallel()
	draft := createDraft(apptest.Start(t).SignInAsNewUser(), apptest.JSON{"type": "wedding_hall"})

	assert.Equal(t, api.PricingUnitEvent, draft.PricingUnit)
}

func TestReorderingPhotosChangesTheCover(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)
	images := listing.CardImages

	edited := editProperty(owner, listing.ID, apptest.JSON{
		"mediaIds": []uuid.UUID{images[2].MediaID, images[0].MediaID, images[1].MediaID},
	})

	assert.Equal(t, images[2].MediaID, edited.Photos[0].MediaID)
	assert.Equal(t, edited.Photos[0].CardURL, searchCards(owner, "")[0].Photos[0].URL)
}

func TestAnotherUsersUploadCannotBeAttached(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	upload := fixture.CreateMedia(t, app.DB, fixture.CreateUser(t, app.DB))

	response := app.SignInAsNewUser().Post("/owner/properties", apptest.JSON{"mediaIds": []uuid.UUID{upload.ID}})

	response.RequireFieldError("mediaIds", "unknown_media")
}

func TestLicenceStaysVerifiedUntilItsNumberChanges(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t, func(property *model.Property) {
		property.LicenceNumber, property.LicenceVerifiedAt = "L-1", new(testdb.StartTime)
	})

	assert.True(t, editProperty(owner, listing.ID, apptest.JSON{"licenceNumber": "L-1"}).IsLicenceVerified)
	assert.False(t, editProperty(owner, listing.ID, apptest.JSON{"licenceNumber": "L-2"}).IsLicenceVerified)
}

func TestOwnerListsOnlyTheirPropertiesNewestFirst(t *testing.T) {
	t.Parallel()
	app, owner, older := startWithListing(t)
	newer := createDraft(owner, apptest.JSON{})
	createDraft(app.SignInAsNewUser(), apptest.JSON{})

	items := apptest.Decode[api.OwnerPropertyList](owner.Get("/owner/properties")).Items

	require.Len(t, items, 2)
	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, []uuid.UUID{items[0].ID, items[1].ID})
}

func TestPropertyThatWasNeverBookedCanBeDeleted(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	guest := app.SignInAsNewUser()
	guest.Put("/favourites/"+listing.ID.String(), nil).RequireStatus(http.StatusNoContent)
	guest.Post("/conversations", apptest.JSON{"propertyId": listing.ID}).RequireStatus(http.StatusOK)

	owner.Delete(getEditorPath(listing.ID)).RequireStatus(http.StatusNoContent)

	owner.Get(getEditorPath(listing.ID)).RequireStatus(http.StatusNotFound)
}

func TestPropertyThatWasBookedCannotBeDeleted(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	fixture.CreateBooking(t, app.DB, listing, fixture.CreateUser(t, app.DB))

	owner.Delete(getEditorPath(listing.ID)).RequireError(http.StatusConflict, "property_has_bookings")
}
