package calendar_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestOwnerCalendarSeparatesBlocksHoldsBookingsAndExternalBookings(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-03", "2027-04-03")
	scenario.CreateBooking(fixture.NewStay("2027-04-05", "2027-04-06"))
	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-30", "2027-05-02"))
	externalBooking := createExternalBooking(scenario, nil)

	actual := scenario.GetOwnerCalendar()

	assert.Equal(t, []string{"2027-04-03"}, bookingtest.FormatDates(actual.BlockedDates))
	assert.Equal(t, []api.ExternalBooking{externalBooking}, actual.ExternalBookings)
	require.Len(t, actual.Bookings, 2)
	assert.Equal(t, api.BookingStatusAwaitingPayment, actual.Bookings[0].Status)
	assert.Equal(t, api.BookingStatusConfirmed, actual.Bookings[1].Status)
}

func TestOwnerCalendarOmitsBookingsThatOccupyNoneOfItsDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	scenario.CreateBooking(defaultStay)
	fixture.CreateBooking(t, scenario.DB, scenario.Property, scenario.Guest.User, func(booking *model.Booking) {
		booking.Stay = fixture.NewStay("2027-03-30", "2027-04-01")
	})

	assert.Empty(t, scenario.GetOwnerCalendar().Bookings)
}

func TestOwnerCalendarListsABookingThatStartsBeforeItOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	fixture.CreateBooking(t, scenario.DB, scenario.Property, scenario.Guest.User, func(booking *model.Booking) {
		booking.Stay = fixture.NewStay("2027-03-30", "2027-04-04")
	})

	assert.Len(t, scenario.GetOwnerCalendar().Bookings, 1)
}

func TestOnlyTheOwnerCanReadOrChangeACalendar(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	otherUser := scenario.Guest
	propertyPath := "/owner/properties/" + scenario.Property.ID.String()
	externalBookingPath := getExternalBookingPath(createExternalBooking(scenario, nil))

	for _, response := range []*apptest.Response{
		otherUser.Get(propertyPath + "/calendar?fromDate=2027-04-01&toDate=2027-04-30"),
		otherUser.Put(getBlockPath(scenario, "2027-04-02", "2027-04-02"), nil),
		otherUser.Delete(getBlockPath(scenario, "2027-04-02", "2027-04-02")),
		otherUser.Post(propertyPath+"/seasonal-rates", newRateBody(nil)),
		otherUser.Delete("/owner/seasonal-rates/" + createRate(scenario, nil).ID.String()),
		otherUser.Post(propertyPath+"/external-bookings", newExternalBookingBody(nil)),
		otherUser.Put(externalBookingPath, newExternalBookingBody(nil)),
		otherUser.Delete(externalBookingPath),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}
