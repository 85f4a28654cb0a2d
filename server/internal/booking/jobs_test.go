package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestUnpaidHoldExpiresAfterFifteenMinutesAndFreesItsDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.AdvanceClock(15*time.Minute - time.Second)
	require.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(booking).Status)

	scenario.AdvanceClock(time.Second)

	assert.Equal(t, api.BookingStatusExpired, scenario.GetGuestView(booking).Status)
	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestHoldExpiryClosesTheCardForm(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	cardFormURL := scenario.OpenCardForm(scenario.CreateBooking(defaultStay))

	scenario.AdvanceClock(15 * time.Minute)

	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard).RequireStatus(http.StatusGone)
	assert.Empty(t, scenario.Processor.ListCharges())
}

func TestHoldExpiryConfirmsAPaymentWhoseCallbacksWereLost(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)
	scenario.Clock.Advance(15 * time.Minute)

	require.NoError(t, scenario.Bookings.ExpireOverdueHolds(t.Context()))

	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestHoldExpiryCancelsAPaymentWhoseSessionWasNeverCreated(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.Processor.SetFault(fake.FaultOutage)
	scenario.Guest.Post(bookingtest.GetPath(booking)+"/payments", nil).RequireStatus(http.StatusServiceUnavailable)
	scenario.Processor.SetFault(fake.NoFault)

	scenario.AdvanceClock(15 * time.Minute)

	assert.Equal(t, api.PaymentStatusCancelled, scenario.GetGuestView(booking).Payment.Status)
}

func TestHoldExpiresFiveMinutesLaterIfTheProcessorIsUnreachable(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.OpenCardForm(booking)
	scenario.Processor.SetFault(fake.FaultOutage)
	scenario.AdvanceClock(20*time.Minute - time.Second)
	require.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(booking).Status)

	scenario.AdvanceClock(time.Second)

	assert.Equal(t, api.BookingStatusExpired, scenario.GetGuestView(booking).Status)
}

func TestUnansweredRequestExpiresAfterTwentyFourHours(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)
	scenario.AdvanceClock(24*time.Hour - time.Second)
	require.Equal(t, api.BookingStatusRequested, scenario.GetGuestView(request).Status)

	scenario.AdvanceClock(time.Second)

	assert.Equal(t, api.BookingStatusExpired, scenario.GetGuestView(request).Status)
	assert.Contains(t, scenario.ListNotificationTemplates(scenario.Owner), "owner_request_expired")
}

func TestRequestExpiresWhenItsStartDateIsOver(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	request := scenario.CreateBooking(fixture.NewStay("2027-04-01", "2027-04-05"))

	assert.WithinDuration(t, bookingtest.ParseTime("2027-04-02 00:00:00"), *request.RequestExpiresAt, 0)
}

func TestBothSidesAreRemindedOnceADayBeforeCheckIn(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-14 13:59:59")
	scenario.RunJobs()
	require.NotContains(t, scenario.ListNotificationTemplates(scenario.Guest), "arrival_reminder")

	scenario.AdvanceClock(time.Second)
	scenario.AdvanceClock(time.Minute)

	assert.Equal(t, []string{"booking_confirmed", "arrival_reminder"}, scenario.ListNotificationTemplates(scenario.Guest))
	assert.Equal(t, []string{"owner_booking_confirmed", "owner_arrival_reminder"}, scenario.ListNotificationTemplates(scenario.Owner))
}

func TestBookingConfirmedWithinADayOfCheckInHasNoReminder(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-01", "2027-04-02"))

	scenario.AdvanceClock(time.Minute)

	assert.Equal(t, []string{"booking_confirmed"}, scenario.ListNotificationTemplates(scenario.Guest))
}

func TestBookingCompletesAtCheckOutAndPromptsAReview(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-17 10:59:59")
	scenario.RunJobs()
	require.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)

	scenario.AdvanceClock(time.Second)

	assert.Equal(t, api.BookingStatusCompleted, scenario.GetGuestView(booking).Status)
	assert.Equal(t, []string{"booking_confirmed", "review_prompt"}, scenario.ListNotificationTemplates(scenario.Guest))
}
