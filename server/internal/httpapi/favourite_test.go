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

func addFavourite(guest *apptest.Client, propertyID uuid.UUID) {
	guest.Put("/favourites/"+propertyID.String(), nil).RequireStatus(http.StatusNoContent)
}

func listFavouriteIDs(guest *apptest.Client) []uuid.UUID {
	return apptest.Decode[api.FavouriteIds](guest.Get("/favourite-ids")).PropertyIds
}

func TestFavouritesArePagedLastSavedFirst(t *testing.T) {
	t.Parallel()
	app, owner, savedLast := startWithListing(t)
	savedFirst := fixture.CreateProperty(t, app.DB, owner.User)
	guest := app.SignInAsNewUser()
	addFavourite(guest, savedFirst.ID)
	app.Clock.Advance(time.Minute)
	addFavourite(guest, savedLast.ID)

	assert.Equal(t, []uuid.UUID{savedLast.ID, savedFirst.ID}, listAllCardIDs(guest, "/favourites?limit=1"))
}

func TestFavouriteHasTheSameCardAsSearch(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t)
	guest := app.SignInAsNewUser()

	addFavourite(guest, listing.ID)

	assert.Equal(t, searchCards(guest, ""), apptest.Decode[api.PropertyCardList](guest.Get("/favourites")).Items)
}

func TestSavingTwiceStoresOneFavourite(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t)
	guest := app.SignInAsNewUser()

	addFavourite(guest, listing.ID)
	addFavourite(guest, listing.ID)

	assert.Equal(t, []uuid.UUID{listing.ID}, listFavouriteIDs(guest))
}

func TestRemovingAFavouriteAffectsOnlyTheCaller(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t)
	guest, otherGuest := app.SignInAsNewUser(), app.SignInAsNewUser()
	addFavourite(guest, listing.ID)
	addFavourite(otherGuest, listing.ID)

	guest.Delete("/favourites/" + listing.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFavouriteIDs(guest))
	assert.Len(t, listFavouriteIDs(otherGuest), 1)
}

func TestFavouritesOmitAnUnpublishedListing(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	guest := app.SignInAsNewUser()
	addFavourite(guest, listing.ID)

	owner.Post(getEditorPath(listing.ID)+"/unpublish", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, apptest.Decode[api.PropertyCardList](guest.Get("/favourites")).Items)
}

func TestDraftCannotBeSavedAsAFavourite(t *testing.T) {
	t.Parallel()
	app, _, draft := startWithListing(t, fixture.AsDraft)

	app.SignInAsNewUser().Put("/favourites/"+draft.ID.String(), nil).RequireError(http.StatusNotFound, "listing_unavailable")
}
