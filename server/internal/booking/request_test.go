package booking_test

import (
	"net/http"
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

func TestRequestHoldsNoDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	request := scenario.CreateBooking(defaultStay)

	assert.Equal(t, api.BookingStatusRequested, request.Status)
	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestRequestForUnavailableDatesIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	fixture.BlockDates(t, scenario.DB, scenario.Property, fixture.NewDateRange("2027-04-16", "2027-04-16"))

	scenario.SubmitBooking(scenario.Guest, defaultStay).RequireError(http.StatusConflict, "dates_unavailable")
}

func TestGuestHasAtMostTenOpenRequests(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	for day := 1; day <= 10; day++ {
		scenario.CreateBooking(newNightInMay(day))
	}

	scenario.SubmitBooking(scenario.Guest, defaultStay).RequireError(http.StatusConflict, "request_limit")
}

func TestRequestCannotBePaid(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)

	scenario.Guest.Post(bookingtest.GetPath(request)+"/payments", nil).RequireError(http.StatusConflict, "booking_changed")
}

func TestApprovalHoldsTheDatesForTheConfiguredDuration(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.StartWithSettings(t, apptest.Settings{"APPROVAL_HOLD_DURATION": "45m"}, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)
	scenario.AdvanceClock(3 * time.Hour)

	approved := scenario.ApproveBooking(request)

	assert.Equal(t, api.BookingStatusAwaitingPayment, approved.Status)
	assert.WithinDuration(t, scenario.Clock.Now().Add(45*time.Minute), *approved.HoldExpiresAt, 0)
	assert.Equal(t, []string{"2027-04-15", "2027-04-16"}, scenario.ListUnavailableDates())
}

func TestSecondApprovalOfOverlappingRequestsIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	second := scenario.CreateOtherGuestBooking(fixture.NewStay("2027-04-16", "2027-04-18"))
	scenario.ApproveBooking(scenario.CreateBooking(fixture.NewStay("2027-04-15", "2027-04-17")))

	response := scenario.Owner.Post(bookingtest.GetPath(second)+"/approve", nil)

	response.RequireError(http.StatusConflict, "dates_unavailable")
	assert.Equal(t, api.BookingStatusRequested, scenario.GetOwnerView(second).Status)
}

func TestRequestShowsWhetherItsDatesAreFree(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateOtherGuestBooking(defaultStay)
	require.True(t, *scenario.GetOwnerView(request).AreDatesFree)

	scenario.ApproveBooking(scenario.CreateBooking(defaultStay))

	assert.False(t, *scenario.GetOwnerView(request).AreDatesFree)
}

func TestApprovalCannotExceedTheGuestsHoldLimit(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	for day := 1; day <= 3; day++ {
		scenario.ApproveBooking(scenario.CreateBooking(newNightInMay(day)))
	}
	request := scenario.CreateBooking(defaultStay)

	scenario.Owner.Post(bookingtest.GetPath(request)+"/approve", nil).RequireError(http.StatusConflict, "guest_at_hold_limit")
}

func TestOverdueRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)

	scenario.Clock.Advance(24 * time.Hour)

	scenario.Owner.Post(bookingtest.GetPath(request)+"/approve", nil).RequireError(http.StatusConflict, "request_expired")
}

func TestRequestCannotBeApprovedWithinTwoHoursOfCheckOut(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode, fixture.AsWeddingHall)
	request := scenario.CreateBooking(fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-01"))

	scenario.SetTime("2027-04-01 21:00:01")

	scenario.Owner.Post(bookingtest.GetPath(request)+"/approve", nil).RequireError(http.StatusConflict, "request_expired")
}

func TestDeclineEndsTheRequestAndNotifiesTheGuest(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)

	declined := apptest.Decode[api.Booking](scenario.Owner.Post(bookingtest.GetPath(request)+"/decline", nil))

	assert.Equal(t, api.BookingStatusDeclined, declined.Status)
	assert.Equal(t, []string{"booking_declined"}, scenario.ListNotificationTemplates(scenario.Guest))
}

func TestRequestIsAnsweredOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	approved := scenario.ApproveBooking(scenario.CreateBooking(defaultStay))

	for _, operation := range []string{"/approve", "/decline"} {
		scenario.Owner.Post(bookingtest.GetPath(approved)+operation, nil).RequireError(http.StatusConflict, "booking_changed")
	}
}

func TestConfirmationDeclinesOnlyOverlappingRequests(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	overlapping := scenario.CreateOtherGuestBooking(fixture.NewStay("2027-04-16", "2027-04-18"))
	adjacent := scenario.CreateOtherGuestBooking(fixture.NewStay("2027-04-17", "2027-04-18"))

	scenario.PayBooking(scenario.ApproveBooking(scenario.CreateBooking(defaultStay)))

	assert.Equal(t, api.BookingStatusDeclined, scenario.GetOwnerView(overlapping).Status)
	assert.Equal(t, api.BookingStatusRequested, scenario.GetOwnerView(adjacent).Status)
}
