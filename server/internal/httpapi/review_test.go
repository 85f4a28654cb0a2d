package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

// reviewScenario is a published property whose guests can write reviews.
type reviewScenario struct {
	*apptest.App

	t        *testing.T
	property model.Property
}

// reviewer is a guest with a booking.
type reviewer struct {
	*apptest.Client

	booking model.Booking
}

func newReviewScenario(t *testing.T) reviewScenario {
	t.Helper()
	app := apptest.Start(t)
	return reviewScenario{App: app, t: t, property: fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))}
}

// createReviewer returns a guest whose booking has status and reaches check-out now.
func (s reviewScenario) createReviewer(status model.BookingStatus) reviewer {
	guest := s.SignInAsNewUser()
	booking := fixture.CreateBooking(s.t, s.DB, s.property, guest.User, func(booking *model.Booking) {
		booking.Status, booking.CheckOutAt = status, s.Clock.Now()
	})
	return reviewer{Client: guest, booking: booking}
}

func (s reviewScenario) addReview(stars int) api.Review {
	return apptest.Decode[api.Review](s.createReviewer(model.BookingStatusCompleted).submitStars(stars))
}

func (s reviewScenario) getPropertyResource(suffix string) *apptest.Response {
	return s.NewClient().Get("/properties/" + s.property.ID.String() + suffix)
}

func (s reviewScenario) listReviews() []api.Review {
	return apptest.Decode[api.ReviewList](s.getPropertyResource("/reviews")).Items
}

func (s reviewScenario) requireRating(expectedAverage float64, expectedCount int) {
	s.t.Helper()
	property := apptest.Decode[api.Property](s.getPropertyResource(""))
	require.InDelta(s.t, expectedAverage, property.RatingAvg, 0.001)
	require.Equal(s.t, expectedCount, property.RatingCount)
}

func (r reviewer) submitReview(stars int, text string) *apptest.Response {
	return r.Post("/bookings/"+r.booking.ID.String()+"/review", apptest.JSON{"stars": stars, "text": text})
}

func (r reviewer) submitStars(stars int) *apptest.Response {
	return r.submitReview(stars, "A lovely weekend.")
}

func TestReviewUpdatesPropertyRating(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)

	scenario.addReview(4)

	scenario.requireRating(4, 1)
}

func TestSecondReviewOfBookingIsRefused(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	guest := scenario.createReviewer(model.BookingStatusCompleted)
	guest.submitStars(4).RequireStatus(http.StatusOK)

	guest.submitStars(1).RequireError(http.StatusConflict, "already_reviewed")

	scenario.requireRating(4, 1)
}

func TestSimultaneousReviewsLeaveCorrectAverage(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	guests := make([]reviewer, 10)
	for index := range guests {
		guests[index] = scenario.createReviewer(model.BookingStatusCompleted)
	}

	apptest.SendInParallel(len(guests), func(index int) *apptest.Response { return guests[index].submitStars(index%5 + 1) })

	scenario.requireRating(3, 10)
}

func TestOnlyCompletedBookingCanBeReviewed(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)

	for _, status := range []model.BookingStatus{model.BookingStatusConfirmed, model.BookingStatusCancelledOwner} {
		scenario.createReviewer(status).submitStars(4).RequireError(http.StatusConflict, "booking_not_completed")
	}
}

func TestReviewPeriodEndsThirtyDaysAfterCheckOut(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	firstGuest := scenario.createReviewer(model.BookingStatusCompleted)
	secondGuest := scenario.createReviewer(model.BookingStatusCompleted)

	scenario.Clock.Advance(30 * 24 * time.Hour)
	firstGuest.submitStars(4).RequireStatus(http.StatusOK)

	scenario.Clock.Advance(time.Second)
	secondGuest.submitStars(4).RequireError(http.StatusConflict, "review_period_ended")
}

func TestOwnerCannotReviewBookingOfOwnProperty(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	owner := scenario.createReviewer(model.BookingStatusCompleted)
	owner.Client = scenario.SignIn(model.User{ID: scenario.property.OwnerID})

	owner.submitStars(5).RequireStatus(http.StatusNotFound)
}

func TestReviewOutsideLimitsIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	guest := newReviewScenario(t).createReviewer(model.BookingStatusCompleted)

	guest.submitStars(0).RequireFieldError("stars", "below_minimum")
	guest.submitStars(6).RequireFieldError("stars", "above_maximum")
	guest.submitReview(4, "  ممتاز جدا  ").RequireFieldError("text", "too_short")
	guest.submitReview(4, strings.Repeat("ج", 1001)).RequireFieldError("text", "too_long")
}

func TestReviewOfTenOrThousandCharactersIsAccepted(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)

	for _, length := range []int{10, 1000} {
		guest := scenario.createReviewer(model.BookingStatusCompleted)
		guest.submitReview(4, strings.Repeat("ج", length)).RequireStatus(http.StatusOK)
	}
}

func TestReviewsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	older, newer := scenario.addReview(3), scenario.addReview(5)

	firstPage := apptest.Decode[api.ReviewList](scenario.getPropertyResource("/reviews?limit=1"))
	lastPage := apptest.Decode[api.ReviewList](scenario.getPropertyResource("/reviews?limit=1&cursor=" + *firstPage.NextCursor))

	require.Equal(t, newer.ID, firstPage.Items[0].ID)
	require.Equal(t, older.ID, lastPage.Items[0].ID)
	require.Nil(t, lastPage.NextCursor)
}

func TestRatingSummaryCountsEachNumberOfStars(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	for _, stars := range []int{5, 5, 2} {
		scenario.addReview(stars)
	}

	actual := apptest.Decode[api.RatingSummary](scenario.getPropertyResource("/rating"))

	distribution := []api.StarCount{{Stars: 5, Count: 2}, {Stars: 4}, {Stars: 3}, {Stars: 2, Count: 1}, {Stars: 1}}
	require.Equal(t, api.RatingSummary{RatingAvg: 4, RatingCount: 3, Distribution: distribution}, actual)
}

func TestHiddenReviewIsExcludedFromListAndRatingUntilRestored(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	scenario.addReview(5)
	path := "/staff/reviews/" + scenario.addReview(1).ID.String()
	staff := scenario.SignInAsStaff()

	staff.Post(path+"/hide", nil).RequireStatus(http.StatusNoContent)
	scenario.requireRating(5, 1)
	require.Len(t, scenario.listReviews(), 1)

	staff.Post(path+"/restore", nil).RequireStatus(http.StatusNoContent)
	scenario.requireRating(3, 2)
	require.Len(t, scenario.listReviews(), 2)
}

func TestReviewsOfSuspendedListingAreUnavailable(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)

	scenario.SignInAsStaff().Post("/staff/properties/"+scenario.property.ID.String()+"/suspend", nil)

	scenario.getPropertyResource("/reviews").RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestReviewOfDeletedAccountShowsFormerGuest(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	guest := scenario.createReviewer(model.BookingStatusCompleted)
	guest.submitStars(4).RequireStatus(http.StatusOK)
	require.Equal(t, guest.User.DisplayName, scenario.listReviews()[0].AuthorName)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, "Former guest", scenario.listReviews()[0].AuthorName)
}
