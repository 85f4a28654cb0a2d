package booking_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

var defaultStay = bookingtest.DefaultStay

func newNightInMay(day int) model.Stay {
	return fixture.NewStay(fmt.Sprintf("2027-05-%02d", day), fmt.Sprintf("2027-05-%02d", day+1))
}

func TestThursdayToSaturdayCostsAWeekdayAndAWeekendNightPlusTheFee(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	booking := scenario.CreateBooking(fixture.NewStay("2027-04-15", "2027-04-17"))

	assert.EqualValues(t, 100_000, booking.Subtotal)
	assert.EqualValues(t, 5_000, booking.ServiceFee)
	assert.EqualValues(t, 105_000, booking.Total)
}

func TestInstantBookingHoldsItsDatesForFifteenMinutes(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	booking := scenario.CreateBooking(defaultStay)

	assert.Equal(t, api.BookingStatusAwaitingPayment, booking.Status)
	assert.WithinDuration(t, scenario.Clock.Now().Add(15*time.Minute), *booking.HoldExpiresAt, 0)
	assert.Equal(t, []string{"2027-04-15", "2027-04-16"}, scenario.ListUnavailableDates())
}

func TestStaysMayShareACheckOutAndCheckInDate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateOtherGuestBooking(fixture.NewStay("2027-04-15", "2027-04-18"))

	scenario.SubmitBooking(scenario.Guest, fixture.NewStay("2027-04-12", "2027-04-15")).RequireStatus(http.StatusOK)
	scenario.SubmitBooking(scenario.Guest, fixture.NewStay("2027-04-18", "2027-04-19")).RequireStatus(http.StatusOK)
}

func TestStayThatIncludesABookedNightIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-15", "2027-04-18"))

	for _, endDate := range []string{"2027-04-16", "2027-04-19"} {
		response := scenario.SubmitBooking(scenario.SignInAsNewUser(), fixture.NewStay("2027-04-14", endDate))

		assert.Equal(t, "These dates were just taken", response.RequireError(http.StatusConflict, "dates_unavailable").Message)
	}
}

func TestEventOccupiesItsOneDate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsWeddingHall)

	scenario.CreateBooking(fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-16"))

	assert.Equal(t, []string{"2027-04-16"}, scenario.ListUnavailableDates())
}

func TestDayUseExcludesTheNightOfItsDate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	scenario.CreateOtherGuestBooking(fixture.NewSingleDateStay(model.StayTypeDayUse, "2027-04-16"))

	response := scenario.SubmitBooking(scenario.Guest, fixture.NewStay("2027-04-16", "2027-04-17"))

	response.RequireError(http.StatusConflict, "dates_unavailable")
}

func TestBookingAtAnOutdatedTotalIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.UpdateProperty(map[string]any{"price_weekday": 45_000})

	response := scenario.SubmitBooking(scenario.Guest, defaultStay, apptest.JSON{"expectedTotal": 105_000})

	response.RequireError(http.StatusConflict, "price_changed")
	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestInvalidBookingFieldsAreReported(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"guests", 11, "capacity_exceeded"},
		{"note", strings.Repeat("ع", 501), "too_long"},
		{"startDate", "2027-03-31", "date_in_past"},
		{"endDate", "2027-04-15", "night_required"},
		{"endDate", "2999-12-31", "date_beyond_horizon"},
		{"stayType", "day_use", "stay_type_not_offered"},
	} {
		response := scenario.SubmitBooking(scenario.Guest, defaultStay, apptest.JSON{testCase.field: testCase.value})

		response.RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestBookingMayReachTheCapacity(t *testing.T) {
	t.Parallel()

	booking := bookingtest.Start(t).CreateBooking(defaultStay, apptest.JSON{"guests": 10})

	assert.Equal(t, 10, booking.Guests)
}

func TestNoteMayReachItsMaximumLengthAfterNormalisation(t *testing.T) {
	t.Parallel()
	note := strings.Repeat("ع", 500)

	booking := bookingtest.Start(t).CreateBooking(defaultStay, apptest.JSON{"note": " " + note + "\x00"})

	assert.Equal(t, note, booking.Note)
}

func TestOwnerCannotBookTheirOwnProperty(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.SubmitBooking(scenario.Owner, defaultStay).RequireError(http.StatusConflict, "own_property_booking")
}

func TestUnpublishedPropertyCannotBeBooked(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsDraft)

	scenario.SubmitBooking(scenario.Guest, defaultStay).RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestBookingAgainWithTheSameDetailsResumesTheHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	first := scenario.CreateBooking(defaultStay)
	scenario.OpenCardForm(first)
	scenario.AdvanceClock(5 * time.Minute)

	second := scenario.CreateBooking(defaultStay)

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, api.BookingStatusAwaitingPayment, second.Status)
	assert.Equal(t, first.HoldExpiresAt, second.HoldExpiresAt)
}

func TestBookingAgainAfterTheDeadlineStartsANewHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	first := scenario.CreateBooking(defaultStay)
	scenario.Clock.Advance(15 * time.Minute)

	second := scenario.CreateBooking(defaultStay)

	assert.NotEqual(t, first.ID, second.ID)
	assert.Contains(t, second.AllowedActions, api.BookingActionPay)
}

func TestOverlappingBookingReplacesTheGuestsHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	first := scenario.CreateBooking(defaultStay)

	scenario.CreateBooking(fixture.NewStay("2027-04-16", "2027-04-18"))

	assert.Equal(t, api.BookingStatusCancelledGuest, scenario.GetGuestView(first).Status)
	assert.Equal(t, []string{"2027-04-16", "2027-04-17"}, scenario.ListUnavailableDates())
}

func TestRefusedReplacementKeepsTheGuestsHold(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	first := scenario.CreateBooking(defaultStay)
	scenario.CreateOtherGuestBooking(fixture.NewStay("2027-04-17", "2027-04-18"))

	response := scenario.SubmitBooking(scenario.Guest, fixture.NewStay("2027-04-16", "2027-04-18"))

	response.RequireError(http.StatusConflict, "dates_unavailable")
	assert.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(first).Status)
}

func TestEditingTheListingDoesNotChangeABooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, func(property *model.Property) {
		property.FamiliesOnly, property.HouseRules, property.SecurityDeposit = true, "No fireworks", 20_000
	})
	booking := scenario.CreateConfirmedBooking(defaultStay)
	require.Equal(t, api.HouseRules{FamiliesOnly: true, Text: "No fireworks", SecurityDeposit: 20_000}, booking.Rules)

	scenario.UpdateProperty(map[string]any{
		"price_weekday": 99_000, "check_in_time": "18:00", "cancel_policy": "strict",
		"families_only": false, "house_rules": "", "security_deposit": 50_000,
	})

	assert.Equal(t, booking, scenario.GetGuestView(booking))
}
