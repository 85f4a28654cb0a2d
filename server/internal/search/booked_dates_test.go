package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/calendar"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

func TestBookedDatesFollowABookingFromHoldToRelease(t *testing.T) {
	t.Parallel()
	service := newService(t)
	db := service.DB
	readBookedDates := func() (bookedDates string) {
		require.NoError(t, db.Raw("SELECT booked_dates::text FROM properties").Scan(&bookedDates).Error)
		return bookedDates
	}

	booking := fixture.CreateBooking(t, db, createListing(t, service), fixture.CreateUser(t, db), func(booking *model.Booking) {
		booking.Status = model.BookingStatusAwaitingPayment
	})
	assert.Equal(t, "{}", readBookedDates())

	require.NoError(t, calendar.ConfirmDates(db, booking))
	assert.Equal(t, "{[2027-04-15,2027-04-17)}", readBookedDates())

	require.NoError(t, calendar.ReleaseDates(db, booking))
	assert.Equal(t, "{}", readBookedDates())
}
