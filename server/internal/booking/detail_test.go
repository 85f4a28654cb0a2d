package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/test/bookingtest"
	"areesh/server/test/eventtest"
	"areesh/server/test/fixture"
)

func TestAllowedActionsFollowTheStatusAndTheViewer(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	type actions = []api.BookingAction

	for status, expected := range map[model.BookingStatus]struct{ guest, owner actions }{
		model.BookingStatusRequested:       {actions{"cancel", "chat"}, actions{"approve", "decline", "chat"}},
		model.BookingStatusAwaitingPayment: {actions{"pay", "cancel", "chat"}, actions{"chat"}},
		model.BookingStatusConfirmed:       {actions{"cancel", "chat"}, actions{"cancel", "chat"}},
		model.BookingStatusCompleted:       {actions{"review", "chat"}, actions{"chat"}},
		model.BookingStatusExpired:         {actions{"book_again", "chat"}, actions{"chat"}},
		model.BookingStatusDeclined:        {actions{"chat"}, actions{"chat"}},
		model.BookingStatusCancelledGuest:  {actions{"chat"}, actions{"chat"}},
		model.BookingStatusCancelledOwner:  {actions{"chat"}, actions{"chat"}},
	} {
		booking := insertBooking(t, scenario, status, defaultStay)

		assert.Equal(t, expected.guest, scenario.GetGuestView(booking).AllowedActions, "guest, status %s", status)
		assert.Equal(t, expected.owner, scenario.GetOwnerView(booking).AllowedActions, "owner, status %s", status)
	}
}

func TestCreationReturnsTheSameDetailAsALaterRead(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	created := scenario.CreateBooking(defaultStay)

	assert.Equal(t, scenario.GetGuestView(created), created)
}

func TestBookAgainIsNotOfferedForAStayThatHasBegun(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	booking := insertBooking(t, scenario, model.BookingStatusExpired, fixture.NewStay("2027-03-31", "2027-04-03"))

	assert.NotContains(t, scenario.GetGuestView(booking).AllowedActions, api.BookingActionBookAgain)
}

func TestReviewIsOfferedForThirtyDaysAfterCheckOut(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := insertBooking(t, scenario, model.BookingStatusCompleted, defaultStay)
	scenario.SetTime("2027-05-17 11:00:00")
	require.WithinDuration(t, scenario.Clock.Now(), *scenario.GetGuestView(booking).ReviewDeadline, 0)

	scenario.Clock.Advance(time.Second)

	assert.NotContains(t, scenario.GetGuestView(booking).AllowedActions, api.BookingActionReview)
}

func TestReviewedBookingShowsItsReviewInsteadOfTheAction(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := insertBooking(t, scenario, model.BookingStatusCompleted, fixture.NewStay("2027-03-25", "2027-03-27"))

	review := api.BookingReview{Stars: 4, Text: "A clean and quiet house."}
	scenario.Guest.Post(bookingtest.GetPath(booking)+"/review", review).RequireStatus(http.StatusOK)

	booking = scenario.GetGuestView(booking)
	assert.Equal(t, &review, booking.Review)
	assert.NotContains(t, booking.AllowedActions, api.BookingActionReview)
}

func TestTimelineListsEveryEventInOrder(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	booking := scenario.PayBooking(scenario.ApproveBooking(scenario.CreateBooking(defaultStay)))
	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireStatus(http.StatusOK)
	scenario.RunJobs()

	var kinds []api.BookingEventKind
	for _, entry := range scenario.GetGuestView(booking).Timeline {
		kinds = append(kinds, entry.Kind)
	}

	assert.Equal(t, []api.BookingEventKind{"requested", "approved", "confirmed", "cancelled_guest", "refund_requested", "refund_done"}, kinds)
}

func TestRequestShowsTheOwnerWhatTheyWouldEarn(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	request := scenario.GetOwnerView(scenario.CreateBooking(defaultStay))

	assert.EqualValues(t, 100_000, request.OwnerEarnings)
}

func TestTransitionPublishesALiveEventToBothSides(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	subscriber := eventtest.Subscribe(t, event.NewBus(scenario.Redis, scenario.Config.RedisPrefix))

	booking := scenario.CreateBooking(defaultStay)
	scenario.RunJobs()

	expected := event.NewBookingChanged(booking.ID, scenario.Property.ID, scenario.Guest.User.ID, scenario.Owner.User.ID)
	assert.Equal(t, expected, subscriber.ReceiveEvent(t))
}
