package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestAuthorisedCardConfirmsTheBookingAndChargesItsTotal(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	scenario.SubmitCard(scenario.OpenCardForm(booking), fake.AuthorisedCard)

	booking = scenario.GetGuestView(booking)
	assert.Equal(t, api.BookingStatusConfirmed, booking.Status)
	assert.Equal(t, api.PaymentStatusAuthorised, booking.Payment.Status)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000}}, scenario.Processor.ListCharges())
}

func TestConfirmationBooksTheDatesInTheOwnerCalendar(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	booking := scenario.CreateConfirmedBooking(defaultStay)

	assert.Equal(t, []api.CalendarBooking{{
		ID:        booking.ID,
		Status:    api.BookingStatusConfirmed,
		GuestName: "Noor Al Kindi",
		FromDate:  fixture.ParseDate("2027-04-15"),
		ToDate:    fixture.ParseDate("2027-04-16"),
	}}, scenario.GetOwnerCalendar().Bookings)
	assert.Equal(t, 2, fixture.CountRows[model.BlockedDay](t, scenario.DB.Where("reason = 'booking'")))
}

func TestConfirmationNotifiesBothSides(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.CreateConfirmedBooking(defaultStay)

	assert.Equal(t, []string{"booking_confirmed"}, scenario.ListNotificationTemplates(scenario.Guest))
	assert.Equal(t, []string{"owner_booking_confirmed"}, scenario.ListNotificationTemplates(scenario.Owner))
}

func TestOnlyASameDayBookingSendsTheOwnerAnSMS(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-01", "2027-04-02"))
	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-02", "2027-04-03"))
	scenario.RunJobs()

	messages := scenario.SMS.ListMessages(scenario.Owner.User.Phone)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "1 April")
}

func TestRefusedCardShowsTheReasonAndKeepsTheHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	for cardNumber, expectedReason := range map[string]string{
		fake.RefusedCard:           "Your bank declined the card",
		fake.InsufficientFundsCard: "There isn't enough money",
		fake.ExpiredCard:           "This card has expired",
	} {
		scenario.SubmitCard(scenario.OpenCardForm(booking), cardNumber)

		booking = scenario.GetGuestView(booking)
		assert.Equal(t, api.BookingStatusAwaitingPayment, booking.Status)
		assert.Equal(t, api.PaymentStatusRefused, booking.Payment.Status)
		assert.Contains(t, *booking.Payment.RefusalReason, expectedReason)
	}
	assert.Empty(t, scenario.Processor.ListCharges())
}

func TestRetryAfterAnUnreportedRefusalOpensANewSession(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.SubmitCardWithoutCallbacks(scenario.OpenCardForm(booking), fake.RefusedCard)

	scenario.PayBooking(booking)

	assert.Len(t, scenario.Processor.ListCharges(), 1)
}

func TestRetryAfterAnUnreportedChargeDoesNotChargeAgain(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.SubmitCardWithoutCallbacks(scenario.OpenCardForm(booking), fake.AuthorisedCard)

	response := scenario.Guest.Post(bookingtest.GetPath(booking)+"/payments", nil)

	response.RequireError(http.StatusConflict, "booking_changed")
	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestBookingHasOneOpenSession(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	responses := apptest.SendInParallel(5, func(int) *apptest.Response {
		return scenario.Guest.Post(bookingtest.GetPath(booking)+"/payments", nil)
	})

	expectedURL := scenario.OpenCardForm(booking)
	for _, response := range responses {
		assert.Equal(t, expectedURL, apptest.Decode[api.PaymentSession](response).URL)
	}
}

func TestPaymentIsReusedAfterAProcessorFailure(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	for _, fault := range []fake.ProcessorFault{fake.FaultOutage, fake.FaultLostResponses} {
		scenario.Processor.SetFault(fault)
		response := scenario.Guest.Post(bookingtest.GetPath(booking)+"/payments", nil)
		response.RequireError(http.StatusServiceUnavailable, "payment_unavailable")
		scenario.Processor.SetFault(fake.NoFault)
		scenario.RunJobs()
	}

	scenario.PayBooking(booking)

	assert.Equal(t, 1, fixture.CountRows[model.Payment](t, scenario.DB))
}

func TestOverdueHoldCannotBePaid(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)

	scenario.Clock.Advance(15 * time.Minute)

	scenario.Guest.Post(bookingtest.GetPath(booking)+"/payments", nil).RequireError(http.StatusConflict, "hold_expired")
}
