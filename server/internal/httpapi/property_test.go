package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func getListing(client *apptest.Client, propertyID uuid.UUID) *apptest.Response {
	return client.Get("/properties/" + propertyID.String())
}

func TestAnyoneCanReadAPublishedListing(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t, fixture.WithDayUse, func(property *model.Property) {
		property.FamiliesOnly, property.HouseRules, property.SecurityDeposit = true, "No pets", 20_000
	})

	actual := apptest.Decode[api.Property](getListing(app.NewClient(), listing.ID))

	assert.Equal(t, owner.User.DisplayName, actual.OwnerName)
	assert.Equal(t, int64(40_000), actual.FromPrice)
	assert.Equal(t, &api.DayUse{PriceWeekday: 25_000, PriceWeekend: 35_000, EndTime: "22:00"}, actual.DayUse)
	assert.Equal(t, api.HouseRules{FamiliesOnly: true, Text: "No pets", SecurityDeposit: 20_000}, actual.Rules)
	assert.Len(t, actual.Photos, 3)
	assert.Equal(t, app.URL+"/p/"+listing.ID.String(), actual.ShareURL)
}

func TestEmptyListingNameFallsBackToTheOtherLanguage(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t, func(property *model.Property) { property.NameEn = "" })

	assert.Equal(t, listing.NameAr, apptest.Decode[api.Property](getListing(app.NewClient(), listing.ID)).NameEn)
	assert.Equal(t, listing.NameAr, searchCards(app.NewClient(), "")[0].NameEn)
}

func TestEmptyWeekendPriceIsShownAsTheWeekdayPrice(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t, func(property *model.Property) { property.PriceWeekend = nil })

	assert.Equal(t, listing.PriceWeekday, apptest.Decode[api.Property](getListing(app.NewClient(), listing.ID)).PriceWeekend)
}

func TestDraftSuspendedAndUnknownListingsAreUnavailable(t *testing.T) {
	t.Parallel()
	app, owner, draft := startWithListing(t, fixture.AsDraft)
	suspended := fixture.CreateProperty(t, app.DB, owner.User, fixture.AsSuspended)

	for _, propertyID := range []uuid.UUID{draft.ID, suspended.ID, uuid.New()} {
		body := getListing(app.SignInAsNewUser(), propertyID).RequireError(http.StatusNotFound, "listing_unavailable")

		assert.Equal(t, "Listing unavailable", body.Message)
	}
}

func TestOwnerPreviewsACompleteDraft(t *testing.T) {
	t.Parallel()
	_, owner, draft := startWithListing(t, fixture.AsDraft)

	assert.Equal(t, api.PropertyStatusDraft, apptest.Decode[api.Property](getListing(owner, draft.ID)).Status)
}

func TestPreviewOfAnIncompleteDraftNamesWhatIsMissing(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	getListing(owner, createDraft(owner, apptest.JSON{}).ID).RequireFieldError("type", "type_required")
}

func TestSignOutEndsTheOwnersPreview(t *testing.T) {
	t.Parallel()
	_, owner, draft := startWithListing(t, fixture.AsDraft)
	getListing(owner, draft.ID).RequireStatus(http.StatusOK)

	owner.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	getListing(owner, draft.ID).RequireStatus(http.StatusNotFound)
}

func TestRevocationByAnotherInstanceEndsTheOwnersPreviewWithinAMinute(t *testing.T) {
	t.Parallel()
	app, owner, draft := startWithListing(t, fixture.AsDraft)
	getListing(owner, draft.ID).RequireStatus(http.StatusOK)
	require.NoError(t, app.DB.Exec("DELETE FROM sessions").Error)

	app.Clock.Advance(time.Minute)

	getListing(owner, draft.ID).RequireStatus(http.StatusNotFound)
}
