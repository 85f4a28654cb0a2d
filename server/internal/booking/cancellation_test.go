package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestModerateCancellationThreeDaysBeforeCheckInRefundsHalfTheSubtotal(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-12 14:00:00")

	cancelled := apptest.Decode[api.Booking](bookingtest.SubmitCancellation(scenario.Guest, booking, 50_000))
	scenario.RunJobs()

	assert.Equal(t, api.BookingStatusCancelledGuest, cancelled.Status)
	assert.EqualValues(t, 50_000, cancelled.OwnerEarnings)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 50_000}}, scenario.Processor.ListCharges())
}

func TestRefundQuoteDropsOneSecondAfterEachThreshold(t *testing.T) {
	t.Parallel()

	for policy, testCase := range map[model.CancelPolicy]struct {
		threshold                     string
		expectedBefore, expectedAfter int64
	}{
		model.CancelPolicyFlexible: {"2027-04-14 14:00:00", 100_000, 0},
		model.CancelPolicyModerate: {"2027-04-10 14:00:00", 100_000, 50_000},
		model.CancelPolicyStrict:   {"2027-04-08 14:00:00", 50_000, 0},
	} {
		t.Run(string(policy), func(t *testing.T) {
			t.Parallel()
			scenario := bookingtest.Start(t, func(property *model.Property) { property.CancelPolicy = policy })
			quotePath := bookingtest.GetPath(scenario.CreateConfirmedBooking(defaultStay)) + "/refund-quote"

			scenario.SetTime(testCase.threshold)
			assert.Equal(t, testCase.expectedBefore, apptest.Decode[api.RefundQuote](scenario.Guest.Get(quotePath)).RefundAmount)

			scenario.Clock.Advance(time.Second)
			assert.Equal(t, testCase.expectedAfter, apptest.Decode[api.RefundQuote](scenario.Guest.Get(quotePath)).RefundAmount)
		})
	}
}

func TestOwnerCancellationDuringTheStayRefundsTheTotal(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-17 10:59:59")

	cancelled := apptest.Decode[api.Booking](bookingtest.SubmitCancellation(scenario.Owner, booking, 105_000))
	scenario.RunJobs()

	assert.Equal(t, api.BookingStatusCancelledOwner, cancelled.Status)
	assert.Zero(t, cancelled.OwnerEarnings)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 105_000}}, scenario.Processor.ListCharges())
}

func TestCancellationWithoutARefundRecordsNone(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, func(property *model.Property) { property.CancelPolicy = model.CancelPolicyStrict })
	booking := scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-02", "2027-04-03"))

	cancelled := apptest.Decode[api.Booking](bookingtest.SubmitCancellation(scenario.Guest, booking, 0))

	assert.Nil(t, cancelled.Refund)
	assert.Equal(t, booking.Subtotal, cancelled.OwnerEarnings)
}

func TestCancellationFreesTheDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireStatus(http.StatusOK)

	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestCancellingARequestKeepsAnotherGuestsHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)
	scenario.ApproveBooking(scenario.CreateOtherGuestBooking(defaultStay))

	bookingtest.SubmitCancellation(scenario.Guest, request, 0).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-04-15", "2027-04-16"}, scenario.ListUnavailableDates())
}

func TestCancellationNotifiesBothSides(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireStatus(http.StatusOK)

	assert.Contains(t, scenario.ListNotificationTemplates(scenario.Guest), "booking_cancelled")
	assert.Contains(t, scenario.ListNotificationTemplates(scenario.Owner), "owner_booking_cancelled")
}

func TestCancellingAnInstantHoldDoesNotNotifyTheOwner(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	bookingtest.SubmitCancellation(scenario.Guest, scenario.CreateBooking(defaultStay), 0).RequireStatus(http.StatusOK)

	assert.Empty(t, scenario.ListNotificationTemplates(scenario.Owner))
}

func TestCancellingAHoldClosesTheCardForm(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	cardFormURL := scenario.OpenCardForm(booking)

	bookingtest.SubmitCancellation(scenario.Guest, booking, 0).RequireStatus(http.StatusOK)
	scenario.RunJobs()

	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard).RequireStatus(http.StatusGone)
}

func TestCancellationIsRefusedIfTheRefundHasChanged(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	scenario.SetTime("2027-04-10 14:00:01")

	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireError(http.StatusConflict, "booking_changed")
}

func TestCancellationIsRefusedIfTheStatusHasChanged(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, func(property *model.Property) { property.CancelPolicy = model.CancelPolicyStrict })
	hold := scenario.CreateBooking(fixture.NewStay("2027-04-02", "2027-04-03"))

	scenario.PayBooking(hold)

	bookingtest.SubmitCancellation(scenario.Guest, hold, 0).RequireError(http.StatusConflict, "booking_changed")
}

func TestGuestCannotCancelFromCheckIn(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	scenario.SetTime("2027-04-15 14:00:00")

	bookingtest.SubmitCancellation(scenario.Guest, booking, 50_000).RequireError(http.StatusConflict, "booking_not_cancellable")
}

func TestOwnerCannotCancelFromCheckOut(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	scenario.SetTime("2027-04-17 11:00:00")

	bookingtest.SubmitCancellation(scenario.Owner, booking, 105_000).RequireError(http.StatusConflict, "booking_not_cancellable")
}

func TestOwnerCannotCancelAHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	hold := scenario.CreateBooking(defaultStay)

	bookingtest.SubmitCancellation(scenario.Owner, hold, 0).RequireError(http.StatusConflict, "booking_not_cancellable")
}
