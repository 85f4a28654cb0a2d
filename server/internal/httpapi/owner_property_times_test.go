package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func TestCheckInCannotMoveBeforeAnUpcomingCheckOut(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	fixture.CreateBooking(t, app.DB, listing, fixture.CreateUser(t, app.DB))
	path := getEditorPath(listing.ID)

	owner.Patch(path, apptest.JSON{"checkInTime": "11:00", "checkOutTime": "09:00"}).RequireStatus(http.StatusOK)
	owner.Patch(path, apptest.JSON{"checkInTime": "10:59"}).RequireFieldError("checkInTime", "times_overlap_booking")
}

func TestCheckOutCannotMoveAfterAnUpcomingCheckIn(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	fixture.CreateBooking(t, app.DB, listing, fixture.CreateUser(t, app.DB))
	path := getEditorPath(listing.ID)

	owner.Patch(path, apptest.JSON{"checkInTime": "16:00", "checkOutTime": "14:00"}).RequireStatus(http.StatusOK)
	owner.Patch(path, apptest.JSON{"checkOutTime": "14:01"}).RequireFieldError("checkOutTime", "times_overlap_booking")
}

func TestEventCannotBeExtendedIntoTheNextDaysBooking(t *testing.T) {
	t.Parallel()
	app, owner, hall := startWithListing(t, fixture.AsWeddingHall)
	fixture.CreateBooking(t, app.DB, hall, fixture.CreateUser(t, app.DB), func(booking *model.Booking) {
		booking.Stay = fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-16")
	})

	response := owner.Patch(getEditorPath(hall.ID), apptest.JSON{"checkInTime": "18:00", "checkOutTime": "17:00"})

	response.RequireFieldError("checkOutTime", "times_overlap_booking")
}

func TestBookingThatHasEndedDoesNotRestrictTheTimes(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	booking := fixture.CreateBooking(t, app.DB, listing, fixture.CreateUser(t, app.DB))
	app.Clock.Advance(app.Clock.Until(booking.CheckOutAt))

	response := owner.Patch(getEditorPath(listing.ID), apptest.JSON{"checkInTime": "09:00", "checkOutTime": "08:00"})

	response.RequireStatus(http.StatusOK)
}

func TestDraftHallCanBecomeAFarmBeforeItsTimesAreCorrected(t *testing.T) {
	t.Parallel()
	_, owner, hall := startWithListing(t, fixture.AsWeddingHall, fixture.AsDraft)

	farm := editProperty(owner, hall.ID, apptest.JSON{"type": "farm"})

	assert.Equal(t, []string{"checkOutTime"}, listErrorFields(farm.PublishErrors))
}
