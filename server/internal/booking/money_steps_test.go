package booking_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
)

type simulationStep struct {
	name string
	run  func(*simulation)
}

// Booking and paying are repeated, so that enough bookings are confirmed for the other steps.
var simulationSteps = append(
	slices.Repeat([]simulationStep{
		{"book", bookRandomStay},
		{"pay", bindRandomBooking(payWithRandomCard, "awaiting_payment")},
	}, 4),
	simulationStep{"approve", bindRandomBooking(approveRequest, "requested")},
	simulationStep{"pay after cancelling", bindRandomBooking(payAfterCancelling, "awaiting_payment")},
	simulationStep{"repeat callbacks", bindRandomBooking(repeatCallbacks, "confirmed", "completed", "cancelled_guest", "expired")},
	simulationStep{"cancel as guest", bindRandomBooking(cancelAsGuest, "requested", "awaiting_payment", "confirmed")},
	simulationStep{"cancel as owner or staff", bindRandomBooking(cancelAsOwnerOrStaff, "confirmed", "completed")},
	simulationStep{"set a seasonal rate", setRandomRate},
	simulationStep{"advance the clock", advanceByRandomDuration},
	simulationStep{"pay out", settlePayouts},
)

// bindRandomBooking returns a step that applies run to a booking with one of statuses, if there is one.
func bindRandomBooking(run func(*simulation, *oracleBooking), statuses ...api.BookingStatus) func(*simulation) {
	return func(s *simulation) {
		if candidates := s.filterBookings(statuses...); len(candidates) > 0 {
			run(s, drawItem(s, candidates))
		}
	}
}

// checkSuccess reports whether response succeeded, and fails the test for an error outside allowedCodes.
func (s *simulation) checkSuccess(response *apptest.Response, allowedCodes ...string) bool {
	outcomes := slices.Collect(maps.Keys(apptest.CountOutcomes([]*apptest.Response{response})))
	require.Subset(s.t, append(allowedCodes, apptest.Success), outcomes)
	return outcomes[0] == apptest.Success
}

func bookRandomStay(s *simulation) {
	listing, startDate := drawItem(s, s.listings), s.drawDate()
	stay, dateCount := model.Stay{StayType: model.StayTypeEvent, StartDate: startDate, EndDate: startDate}, 1
	if listing.DayUsePriceWeekday != nil && s.drawBoolean() {
		stay.StayType = model.StayTypeDayUse
	} else if listing.PricingUnit == model.PricingUnitNight {
		dateCount += s.random.IntN(3)
		stay.StayType, stay.EndDate = model.StayTypeOvernight, startDate.AddDays(dateCount)
	}
	booking := &oracleBooking{listing: listing, guest: drawItem(s, s.guests)}
	for dayOffset := range dateCount {
		booking.dates = append(booking.dates, startDate.AddDays(dayOffset))
		booking.subtotal += listing.getExpectedPrice(startDate.AddDays(dayOffset), stay.StayType == model.StayTypeDayUse)
	}

	response := booking.guest.Post("/bookings", apptest.JSON{
		"propertyId": listing.ID, "stayType": stay.StayType, "startDate": stay.StartDate, "endDate": stay.EndDate,
		"guests": 2, "expectedTotal": booking.subtotal + booking.getExpectedFee(),
	})
	if !s.checkSuccess(response, "dates_unavailable", "too_late_to_book", "hold_limit", "request_limit") {
		return
	}
	booking.Booking = apptest.Decode[api.Booking](response)
	if isResumed := slices.ContainsFunc(s.bookings, func(other *oracleBooking) bool { return other.ID == booking.ID }); !isResumed {
		s.bookings = append(s.bookings, booking)
	}
}

func approveRequest(s *simulation, booking *oracleBooking) {
	response := booking.listing.owner.Post(bookingtest.GetPath(booking.Booking)+"/approve", nil)
	s.checkSuccess(response, "dates_unavailable", "request_expired", "guest_at_hold_limit")
}

func openCardForm(s *simulation, booking *oracleBooking) bool {
	response := booking.guest.Post(bookingtest.GetPath(booking.Booking)+"/payments", nil)
	if !s.checkSuccess(response, "payment_unavailable") {
		return false
	}
	booking.cardFormURL = apptest.Decode[api.PaymentSession](response).URL
	return true
}

func payWithRandomCard(s *simulation, booking *oracleBooking) {
	if openCardForm(s, booking) {
		cardNumber := drawItem(s, []string{fake.AuthorisedCard, fake.AuthorisedCard, fake.AuthorisedCard, fake.RefusedCard})
		s.SubmitCard(booking.cardFormURL, cardNumber).RequireStatus(http.StatusOK)
	}
}

// payAfterCancelling charges the card before the outbox has closed the session.
func payAfterCancelling(s *simulation, booking *oracleBooking) {
	if openCardForm(s, booking) {
		cancelAsGuest(s, booking)
		s.SubmitCard(booking.cardFormURL, fake.AuthorisedCard).RequireStatus(http.StatusOK)
	}
}

// repeatCallbacks posts a finished card form again, which repeats its webhooks and its redirect.
func repeatCallbacks(s *simulation, booking *oracleBooking) {
	if booking.cardFormURL != "" {
		require.Contains(s.t, []int{http.StatusOK, http.StatusGone}, s.SubmitCard(booking.cardFormURL, fake.AuthorisedCard).Status)
	}
}

func cancelAsGuest(s *simulation, booking *oracleBooking) {
	refundAmount := booking.getExpectedGuestRefund(s.Clock.Now())
	if s.checkSuccess(bookingtest.SubmitCancellation(booking.guest, booking.Booking, refundAmount), "booking_not_cancellable") {
		booking.guestRefund = refundAmount
	}
}

func cancelAsOwnerOrStaff(s *simulation, booking *oracleBooking) {
	if s.drawBoolean() {
		s.checkSuccess(s.staff.Post("/staff"+bookingtest.GetPath(booking.Booking)+"/cancel", nil), "booking_in_payout")
		return
	}
	total := booking.subtotal + booking.getExpectedFee()
	s.checkSuccess(bookingtest.SubmitCancellation(booking.listing.owner, booking.Booking, total), "booking_not_cancellable")
}

func setRandomRate(s *simulation) {
	listing, fromDate := drawItem(s, s.listings), s.drawDate()
	rate := oracleRate{fromDate: fromDate, toDate: fromDate.AddDays(s.random.IntN(8)), price: s.drawPrice()}
	body := apptest.JSON{"label": "Eid", "fromDate": rate.fromDate, "toDate": rate.toDate, "price": rate.price}
	if listing.DayUsePriceWeekday != nil && s.drawBoolean() {
		rate.dayUsePrice = s.drawPrice()
		body["dayUsePrice"] = rate.dayUsePrice
	}
	listing.owner.Post(fmt.Sprintf("/owner/properties/%s/seasonal-rates", listing.ID), body).RequireStatus(http.StatusOK)
	listing.rates = append(listing.rates, rate)
}

func advanceByRandomDuration(s *simulation) {
	s.Clock.Advance(drawItem(s, []time.Duration{16 * time.Minute, 7 * time.Hour, 25 * time.Hour, 73 * time.Hour, 121 * time.Hour}))
}

func settlePayouts(s *simulation) {
	var payoutIDs []uuid.UUID
	require.NoError(s.t, s.DB.Model(&model.Payout{}).Where("batch_id IS NULL").Order("amount").Pluck("id", &payoutIDs).Error)
	if len(payoutIDs) == 0 {
		return
	}
	s.staff.Post("/staff/payout-batches", nil).RequireStatus(http.StatusOK)
	for _, payoutID := range payoutIDs {
		result := drawItem(s, []string{"paid", "paid", "failed"})
		s.staff.Post(fmt.Sprintf("/staff/payouts/%s/%s", payoutID, result), nil).RequireStatus(http.StatusOK)
	}
}
