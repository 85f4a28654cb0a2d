package publishing_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/internal/media"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func startWithListing(t *testing.T, overrides ...func(*model.Property)) (*apptest.App, model.Property) {
	t.Helper()
	app := apptest.Start(t)
	return app, fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB), overrides...)
}

func reloadRow[Row any](t *testing.T, app *apptest.App, id uuid.UUID) Row {
	t.Helper()
	row, err := database.FindByID[Row](app.DB, id)
	require.NoError(t, err)
	return row
}

func TestWithdrawalEndsOnlyUnpaidBookings(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	withdrawals := map[string]func(model.Property) error{
		"unpublish": func(listing model.Property) error {
			_, err := app.Publishing.Unpublish(t.Context(), listing.OwnerID, listing.ID)
			return err
		},
		"suspend": func(listing model.Property) error { return app.Publishing.Suspend(app.DB, listing.ID) },
		"erase":   func(listing model.Property) error { return app.Publishing.EraseOwnerListings(app.DB, listing.OwnerID) },
	}
	expectedStatuses := map[model.BookingStatus]model.BookingStatus{
		model.BookingStatusRequested:       model.BookingStatusDeclined,
		model.BookingStatusAwaitingPayment: model.BookingStatusExpired,
		model.BookingStatusConfirmed:       model.BookingStatusConfirmed,
	}

	for name, withdraw := range withdrawals {
		for status, expectedStatus := range expectedStatuses {
			listing := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))
			guest := fixture.CreateUser(t, app.DB)
			booking := fixture.CreateBooking(t, app.DB, listing, guest, func(booking *model.Booking) { booking.Status = status })

			require.NoError(t, withdraw(listing))

			assert.Equal(t, expectedStatus, reloadRow[model.Booking](t, app, booking.ID).Status, name)
		}
	}
}

func TestRestoreReturnsToTheStatusBeforeTheFirstSuspension(t *testing.T) {
	t.Parallel()
	app, published := startWithListing(t)
	draft := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB), fixture.AsDraft)

	for _, listing := range []model.Property{published, draft} {
		require.NoError(t, app.Publishing.Suspend(app.DB, listing.ID))
		require.NoError(t, app.Publishing.Suspend(app.DB, listing.ID))

		require.NoError(t, app.Publishing.Restore(app.DB, listing.ID))

		assert.Equal(t, listing.Status, reloadRow[model.Property](t, app, listing.ID).Status)
	}
}

func TestRestoreDoesNotPublishAListingThatBecameIncomplete(t *testing.T) {
	t.Parallel()
	app, listing := startWithListing(t, fixture.AsSuspended)
	_, err := app.Properties.Update(t.Context(), listing.OwnerID, listing.ID, property.Input{MediaIDs: &[]uuid.UUID{}})
	require.NoError(t, err)

	require.NoError(t, app.Publishing.Restore(app.DB, listing.ID))

	assert.Equal(t, model.PropertyStatusDraft, reloadRow[model.Property](t, app, listing.ID).Status)
}

func TestErasureDeletesEveryUploadOfTheOwner(t *testing.T) {
	t.Parallel()
	app, listing := startWithListing(t)
	image, err := app.Media.Upload(t.Context(), listing.OwnerID, bytes.NewReader(fixture.EncodeJPEG(t, 40, 30)))
	require.NoError(t, err)

	require.NoError(t, app.Publishing.EraseOwnerListings(app.DB, listing.OwnerID))
	app.RunJobs()

	assert.Zero(t, fixture.CountRows[model.Media](t, app.DB))
	app.NewClient().GetURL(app.Media.GetURL(image.MediaID, media.SizeGallery)).RequireStatus(http.StatusNotFound)
}

func TestErasureLeavesADraftWithoutPhotosOrFreeText(t *testing.T) {
	t.Parallel()
	app, listing := startWithListing(t, func(listing *model.Property) {
		listing.Description, listing.HouseRules, listing.LicenceNumber = "Call 92123456", "Ask Salim", "L-1"
	})

	require.NoError(t, app.Publishing.EraseOwnerListings(app.DB, listing.OwnerID))

	erased := reloadRow[model.Property](t, app, listing.ID)
	assert.Equal(t, model.PropertyStatusDraft, erased.Status)
	assert.Empty(t, erased.CardImages)
	assert.Empty(t, erased.Description+erased.HouseRules+erased.LicenceNumber+erased.Address)
}

func TestErasureDoesNotLiftASuspension(t *testing.T) {
	t.Parallel()
	app, listing := startWithListing(t, fixture.AsSuspended)

	require.NoError(t, app.Publishing.EraseOwnerListings(app.DB, listing.OwnerID))

	assert.Equal(t, model.PropertyStatusSuspended, reloadRow[model.Property](t, app, listing.ID).Status)
}
