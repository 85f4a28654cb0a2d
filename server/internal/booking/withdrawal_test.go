package booking_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func unpublishListing(scenario *bookingtest.Scenario) {
	scenario.Owner.Post(fmt.Sprintf("/owner/properties/%s/unpublish", scenario.Property.ID), nil).RequireStatus(http.StatusOK)
}

func TestWithdrawingAListingDeclinesRequestsAndExpiresHolds(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(newNightInMay(1))
	hold := scenario.ApproveBooking(scenario.CreateBooking(defaultStay))

	unpublishListing(scenario)

	assert.Equal(t, api.BookingStatusDeclined, scenario.GetGuestView(request).Status)
	assert.Equal(t, api.BookingStatusExpired, scenario.GetGuestView(hold).Status)
	assert.Zero(t, fixture.CountRows[model.BlockedDay](t, scenario.DB))
}

func TestWithdrawnListingIsNotOfferedForBookingAgain(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	hold := scenario.CreateBooking(defaultStay)

	unpublishListing(scenario)

	assert.NotContains(t, scenario.GetGuestView(hold).AllowedActions, api.BookingActionBookAgain)
}

func TestConfirmedBookingKeepsThePropertyOfAWithdrawnListing(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	unpublishListing(scenario)

	booking = scenario.GetGuestView(booking)
	assert.Equal(t, api.BookingStatusConfirmed, booking.Status)
	assert.Equal(t, scenario.Property.NameEn, booking.Property.NameEn)
	assert.InDelta(t, *scenario.Property.Lat, booking.Property.Lat, 0)
	assert.NotNil(t, booking.Property.CoverPhoto)
}

func TestDeletingTheGuestsAccountCancelsTheirHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	hold := scenario.CreateBooking(defaultStay)

	scenario.Guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.BookingStatusCancelledGuest, scenario.GetOwnerView(hold).Status)
	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestBookingOfADeletedGuestIsAnonymous(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay, apptest.JSON{"note": "We arrive late"})

	scenario.Guest.Delete("/me").RequireStatus(http.StatusNoContent)

	booking = scenario.GetOwnerView(booking)
	assert.Equal(t, "Former guest", booking.Guest.DisplayName)
	assert.Empty(t, booking.Note)
	assert.NotContains(t, booking.AllowedActions, api.BookingActionChat)
}
