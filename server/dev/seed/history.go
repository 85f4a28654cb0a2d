package seed

import (
	"slices"
	"time"

	"areesh/server/internal/model"
)

// reviewCounts repeats over the listings, so that their ratings differ and some have none.
var reviewCounts = []int{10, 4, 6, 5, 7, 2, 6, 8, 3, 0, 4, 2, 3, 5, 1, 0, 3}

// generateBookings returns a listing's reviewed stays, 13 days apart, and one upcoming stay.
// They leave days -7 to 2, and all from day 12, free for the bookings in activity.yaml.
func (s *seeder) generateBookings(listingIndex int) []sampleBooking {
	listing := s.data.Listings[listingIndex]
	// The test guest has index 0 and only the bookings in activity.yaml.
	otherGuestCount := len(s.guests) - 1
	upcoming := sampleBooking{
		Status:     model.BookingStatusConfirmed,
		Listing:    listing.NameEn,
		GuestIndex: 1 + (listingIndex+3)%otherGuestCount,
		Age:        4*day + time.Duration(listingIndex)*time.Hour,
		StartDay:   3 + (listingIndex+3)%7,
		NightCount: 2,
		GuestCount: listing.Capacity / 2,
	}
	if listing.Type == model.PropertyTypeWeddingHall {
		upcoming.NightCount = 0
	}

	bookings := []sampleBooking{upcoming}
	reviews := slices.Concat(s.data.Reviews.ByType[listing.Type], s.data.Reviews.General)
	for reviewIndex := range reviewCounts[listingIndex%len(reviewCounts)] {
		dayCountSinceStart := 10 + listingIndex%9 + 13*reviewIndex
		past := upcoming
		past.Status = model.BookingStatusCompleted
		past.GuestIndex = 1 + (2*listingIndex+reviewIndex)%otherGuestCount
		past.Age += time.Duration(dayCountSinceStart) * day
		past.StartDay = -dayCountSinceStart
		past.Review = &reviews[reviewIndex]
		bookings = append(bookings, past)
	}
	return bookings
}
