package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"areesh/server/internal/calendar"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
	"areesh/server/internal/search"
	"areesh/server/test/fixture"
)

func TestBookedDatesFollowABookingFromHoldToRelease(t *testing.T) {
	t.Parallel()
	service := newService(t)
	db := service.DB
	readBookedDates := func() (bookedDates string) {
		require.NoError(t, db.Raw("SELECT booked_dates::text FROM search_entries").Scan(&bookedDates).Error)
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

func countMatches(t *testing.T, service *search.Service, filter search.Filter) int {
	t.Helper()
	count, err := service.CountMatches(t.Context(), filter)
	require.NoError(t, err)
	return count.Value
}

func TestEveryAmenityCanBeSearchedFor(t *testing.T) {
	t.Parallel()
	service := newService(t)
	createListing(t, service, func(listing *model.Property) { listing.Amenities = model.Amenities })

	assert.Equal(t, 1, countMatches(t, service, search.Filter{Amenities: model.Amenities}))
}

func TestRenamedPropertyIsFoundOnlyByItsNewName(t *testing.T) {
	t.Parallel()
	service := newService(t)
	listing := createListing(t, service, func(listing *model.Property) { listing.NameEn = "Lemon" })
	listing.NameEn = "Falcon"

	require.NoError(t, property.Save(service.DB, listing))

	assert.Equal(t, 1, countMatches(t, service, search.Filter{Text: "falcon"}))
	assert.Zero(t, countMatches(t, service, search.Filter{Text: "lemon"}))
}

func TestSearchSeesEveryOneOfConcurrentBlocks(t *testing.T) {
	t.Parallel()
	service := newService(t)
	hall := createListing(t, service, fixture.AsWeddingHall)
	dates := fixture.NewDateRange("2027-04-10", "2027-04-29")

	var group errgroup.Group
	for _, date := range dates.ListDates() {
		day := model.BlockedDay{PropertyID: hall.ID, Date: date, Reason: model.BlockReasonOwner}
		group.Go(func() error { return service.DB.Create(&day).Error })
	}

	require.NoError(t, group.Wait())
	assert.Zero(t, countMatches(t, service, search.Filter{StartDate: dates.FromDate, EndDate: dates.ToDate}))
}
