package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestAnotherUserCannotReadOrCancelABooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking, otherUser := scenario.CreateConfirmedBooking(defaultStay), scenario.SignInAsNewUser()

	otherUser.Get(bookingtest.GetPath(booking)).RequireStatus(http.StatusNotFound)
	otherUser.Get(bookingtest.GetPath(booking) + "/refund-quote").RequireStatus(http.StatusNotFound)
	bookingtest.SubmitCancellation(otherUser, booking, 105_000).RequireStatus(http.StatusNotFound)

	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestGuestCannotAnswerTheirOwnRequest(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)

	for _, operation := range []string{"/approve", "/decline"} {
		scenario.Guest.Post(bookingtest.GetPath(request)+operation, nil).RequireStatus(http.StatusNotFound)
	}
}

func TestOnlyTheGuestCanPay(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	scenario.Owner.Post(bookingtest.GetPath(booking)+"/payments", nil).RequireStatus(http.StatusNotFound)
}

func TestPhoneNumbersAreVisibleOnlyWhileTheBookingIsConfirmed(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	hold := scenario.CreateBooking(defaultStay)
	confirmed := scenario.PayBooking(hold)
	cancelled := apptest.Decode[api.Booking](bookingtest.SubmitCancellation(scenario.Owner, confirmed, 105_000))

	assert.Equal(t, &scenario.Guest.User.Phone, confirmed.Guest.Phone)
	assert.Equal(t, &scenario.Owner.User.Phone, confirmed.Owner.Phone)
	for _, booking := range []api.Booking{hold, cancelled} {
		assert.Nil(t, booking.Guest.Phone)
		assert.Nil(t, booking.Owner.Phone)
	}
}

func TestOwnerDoesNotSeeWhyACardWasRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	scenario.SubmitCard(scenario.OpenCardForm(booking), fake.InsufficientFundsCard)

	assert.Nil(t, scenario.GetOwnerView(booking).Payment.RefusalReason)
}
