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

func TestSearchOfAGuestFollowsTheirBookingFromHoldToRelease(t *testing.T) {
	t.Parallel()
	service := newService(t)
	db := service.DB
	booking := fixture.CreateBooking(t, db, createListing(t, service), fixture.CreateUser(t, db), func(booking *model.Booking) {
		booking.Status = model.BookingStatusAwaitingPayment
	})
	filter := search.Filter{StartDate: booking.StartDate, EndDate: booking.EndDate, ViewerID: booking.GuestID}
	assert.Equal(t, 1, countMatches(t, service, filter))

	require.NoError(t, calendar.ConfirmDates(db, booking))
	assert.Zero(t, countMatches(t, service, filter))

	require.NoError(t, calendar.ReleaseDates(db, booking))
	assert.Equal(t, 1, countMatches(t, service, filter))
}

func TestEntryStoresBlocksAtBothEndsOfTheBookingHorizon(t *testing.T) {
	t.Parallel()
	service := newService(t)
	hall := createListing(t, service, fixture.AsWeddingHall)
	today := model.GetMuscatDate(service.Clock.Now())
	lastDate := today.AddDays(model.BookingHorizonDays)

	fixture.BlockDates(t, service.DB, hall, model.DateRange{FromDate: today, ToDate: today})
	fixture.BlockDates(t, service.DB, hall, model.DateRange{FromDate: lastDate, ToDate: lastDate})

	for date, expectedCount := range map[model.Date]int{today: 0, today.AddDays(1): 1, lastDate.AddDays(-1): 1, lastDate: 0} {
		assert.Equal(t, expectedCount, countMatches(t, service, search.Filter{StartDate: date}), "date %s", date)
	}
}

func TestBlocksOfAnEarlierYearExcludeNoDate(t *testing.T) {
	t.Parallel()
	service := newService(t)
	fixture.BlockDates(t, service.DB, createListing(t, service), fixture.NewDateRange("2026-01-10", "2026-01-12"))
	today := model.GetMuscatDate(service.Clock.Now())

	matchCount := countMatches(t, service, search.Filter{StartDate: today, EndDate: today.AddDays(model.BookingHorizonDays)})

	assert.Equal(t, 1, matchCount)
}

func countMatches(t *testing.T, service *search.Service, filter search.Filter) int {
	t.Helper()
	count, err := service.CountMatches(t.Context(), filter)
	require.NoError(t, err)
	return count.Value
}

// An amenity's bit comes from its index in the SQL type when stored, and in model.Amenities when searched.
func TestEveryAmenityFindsItsOwnProperty(t *testing.T) {
	t.Parallel()
	service := newService(t)
	listing := createListing(t, service)
	for _, amenity := range model.Amenities {
		listing.Amenities = []string{amenity}

		require.NoError(t, service.DB.Save(&listing).Error)

		assert.Equal(t, 1, countMatches(t, service, search.Filter{Amenities: listing.Amenities}), amenity)
	}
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
