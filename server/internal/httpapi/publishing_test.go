package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func listErrorFields(fieldErrors []api.FieldError) []string {
	fields := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		fields[index] = fieldError.Field
	}
	return fields
}

func TestListingIsPublishedOnceItHasThreePhotos(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	mediaIDs := []uuid.UUID{uploadPhoto(t, owner).MediaID, uploadPhoto(t, owner).MediaID, uploadPhoto(t, owner).MediaID}
	draft := createDraft(owner, apptest.JSON{
		"type": "farm", "nameEn": "Lemon Grove", "lat": 23.68, "lng": 57.89, "capacity": 10, "priceWeekday": 40_000,
		"checkInTime": "14:00", "checkOutTime": "11:00", "mediaIds": mediaIDs[:2],
	})
	publishPath := getEditorPath(draft.ID) + "/publish"

	refusal := owner.Post(publishPath, nil).RequireFieldError("mediaIds", "too_few_photos")
	assert.Equal(t, "Add at least 3 photos", refusal.Message)
	assert.Empty(t, searchIDs(app.NewClient(), ""))

	editProperty(owner, draft.ID, apptest.JSON{"mediaIds": mediaIDs})
	owner.Post(publishPath, nil).RequireStatus(http.StatusOK)
	assert.Equal(t, []uuid.UUID{draft.ID}, searchIDs(app.NewClient(), "q=lemon"))
}

func TestPublishingListsEverythingThatIsMissing(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	draft := createDraft(owner, apptest.JSON{})

	body := owner.Post(getEditorPath(draft.ID)+"/publish", nil).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	expectedFields := []string{"type", "nameAr", "lat", "capacity", "priceWeekday", "checkInTime", "checkOutTime", "mediaIds"}
	assert.Equal(t, expectedFields, listErrorFields(*body.Fields))
	assert.Equal(t, *body.Fields, draft.PublishErrors)
}

func TestEditCannotLeaveAPublishedListingBelowThePublishingRules(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)
	path := getEditorPath(listing.ID)
	original := owner.Get(path).Body

	owner.Patch(path, apptest.JSON{"mediaIds": []uuid.UUID{}}).RequireFieldError("mediaIds", "too_few_photos")
	owner.Patch(path, apptest.JSON{"priceWeekday": 0}).RequireFieldError("priceWeekday", "price_required")
	owner.Patch(path, apptest.JSON{"nameAr": "", "nameEn": " "}).RequireFieldError("nameAr", "name_required")
	owner.Patch(path, apptest.JSON{"dayUsePriceWeekday": 9000}).RequireFieldError("dayUseEndTime", "day_use_end_time_required")
	owner.Patch(path, apptest.JSON{"dayUsePriceWeekend": 9000}).RequireFieldError("dayUsePriceWeekday", "day_use_price_required")

	assert.JSONEq(t, string(original), string(owner.Get(path).Body))
}

func TestUnpublishedListingKeepsItsPhotosForAnUpcomingBooking(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t, fixture.AsDraft)
	fixture.CreateBooking(t, app.DB, listing, fixture.CreateUser(t, app.DB))

	response := owner.Patch(getEditorPath(listing.ID), apptest.JSON{"mediaIds": []uuid.UUID{}})

	response.RequireFieldError("mediaIds", "too_few_photos")
}

func TestUnpublishingReturnsAListingToDraft(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t)

	unpublished := apptest.Decode[api.OwnerProperty](owner.Post(getEditorPath(listing.ID)+"/unpublish", nil))

	assert.Equal(t, api.PropertyStatusDraft, unpublished.Status)
	assert.Empty(t, searchIDs(owner, ""))
}

func TestRepublishingDoesNotMakeAListingTheNewest(t *testing.T) {
	t.Parallel()
	app, owner, older := startWithListing(t)
	newer := fixture.CreateProperty(t, app.DB, owner.User)
	app.Clock.Advance(time.Hour)

	owner.Post(getEditorPath(older.ID)+"/unpublish", nil).RequireStatus(http.StatusOK)
	owner.Post(getEditorPath(older.ID)+"/publish", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, searchIDs(owner, "sort=newest"))
}

func TestOwnerCannotLiftASuspension(t *testing.T) {
	t.Parallel()
	_, owner, listing := startWithListing(t, fixture.AsSuspended)

	owner.Post(getEditorPath(listing.ID)+"/publish", nil).RequireError(http.StatusConflict, "listing_suspended")
	owner.Post(getEditorPath(listing.ID)+"/unpublish", nil).RequireError(http.StatusConflict, "listing_suspended")
}
