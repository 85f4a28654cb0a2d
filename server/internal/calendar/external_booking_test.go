package calendar_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func newExternalBookingBody(overrides apptest.JSON) apptest.JSON {
	body := apptest.JSON{"fromDate": "2027-04-15", "toDate": "2027-04-16", "guestName": "Khalid Al Rawahi"}
	maps.Copy(body, overrides)
	return body
}

func submitExternalBooking(scenario *bookingtest.Scenario, overrides apptest.JSON) *apptest.Response {
	return scenario.Owner.Post(fmt.Sprintf("/owner/properties/%s/external-bookings", scenario.Property.ID), newExternalBookingBody(overrides))
}

func createExternalBooking(scenario *bookingtest.Scenario, overrides apptest.JSON) api.ExternalBooking {
	return apptest.Decode[api.ExternalBooking](submitExternalBooking(scenario, overrides))
}

func getExternalBookingPath(booking api.ExternalBooking) string {
	return "/owner/external-bookings/" + booking.ID.String()
}

func TestExternalBookingBlocksItsDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	createExternalBooking(scenario, nil)

	assert.Equal(t, []string{"2027-04-15", "2027-04-16"}, scenario.ListUnavailableDates())
}

func TestExternalBookingKeepsItsAmountAndNote(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	createExternalBooking(scenario, apptest.JSON{"amount": 85_500, "note": "دفع نصف المبلغ"})

	booking := scenario.GetOwnerCalendar().ExternalBookings[0]
	assert.EqualValues(t, 85_500, *booking.Amount)
	assert.Equal(t, "دفع نصف المبلغ", booking.Note)
}

func TestExternalBookingAcceptsMobileLandlineAndForeignNumbers(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	path := getExternalBookingPath(createExternalBooking(scenario, nil))

	for typed, expected := range map[string]string{"٩٢١٢ ٣٤٥٦": "+96892123456", "2412 3456": "24123456", "+971 50-123 4567": "+971501234567"} {
		response := scenario.Owner.Put(path, newExternalBookingBody(apptest.JSON{"phone": typed}))

		assert.Equal(t, expected, *apptest.Decode[api.ExternalBooking](response).Phone)
	}
}

func TestInvalidExternalBookingFieldsAreReportedTogether(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	response := submitExternalBooking(scenario, apptest.JSON{"guestName": "\x00", "phone": "call me", "note": strings.Repeat("a", 501)})

	response.RequireFieldError("guestName", "required")
	response.RequireFieldError("phone", "invalid_contact_number")
	response.RequireFieldError("note", "too_long")
}

func TestExternalBookingReplacesABlock(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-16", "2027-04-17")

	createExternalBooking(scenario, nil)

	assert.Equal(t, []string{"2027-04-17"}, bookingtest.FormatDates(scenario.GetOwnerCalendar().BlockedDates))
}

func TestExternalBookingCannotTakeHeldDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateBooking(defaultStay)

	submitExternalBooking(scenario, nil).RequireError(http.StatusConflict, "dates_booked")
}

func TestMovingAnExternalBookingMovesItsBlock(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	path := getExternalBookingPath(createExternalBooking(scenario, nil))

	body := newExternalBookingBody(apptest.JSON{"fromDate": "2027-04-16", "toDate": "2027-04-17"})
	scenario.Owner.Put(path, body).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-04-16", "2027-04-17"}, scenario.ListUnavailableDates())
}

func TestRefusedMoveKeepsTheExternalBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createExternalBooking(scenario, nil)
	scenario.CreateBooking(fixture.NewStay("2027-04-17", "2027-04-18"))

	response := scenario.Owner.Put(getExternalBookingPath(booking), newExternalBookingBody(apptest.JSON{"toDate": "2027-04-17"}))

	response.RequireError(http.StatusConflict, "dates_booked")
	assert.Equal(t, []api.ExternalBooking{booking}, scenario.GetOwnerCalendar().ExternalBookings)
}

func TestExternalBookingThatHasBegunCanBeExtended(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	path := getExternalBookingPath(createExternalBooking(scenario, nil))
	scenario.SetTime("2027-04-16 18:00:00")

	scenario.Owner.Put(path, newExternalBookingBody(apptest.JSON{"toDate": "2027-04-18"})).RequireStatus(http.StatusOK)
}

func TestDeletingAnExternalBookingFreesItsDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createExternalBooking(scenario, nil)

	scenario.Owner.Delete(getExternalBookingPath(booking)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, scenario.ListUnavailableDates())
}

func TestExternalBookingIsAnArrivalOnItsFirstDateForItsOwnerOnly(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	arrival := createExternalBooking(scenario, apptest.JSON{"fromDate": "2027-04-01", "toDate": "2027-04-02"})
	createExternalBooking(scenario, nil)

	ownerDashboard := apptest.Decode[api.OwnerDashboard](scenario.Owner.Get("/owner/dashboard"))
	otherDashboard := apptest.Decode[api.OwnerDashboard](scenario.Guest.Get("/owner/dashboard"))

	expected := api.ExternalArrival{Booking: arrival, PropertyNameAr: scenario.Property.NameAr, PropertyNameEn: scenario.Property.NameEn}
	assert.Equal(t, []api.ExternalArrival{expected}, ownerDashboard.ExternalArrivals)
	assert.Empty(t, otherDashboard.ExternalArrivals)
}

func TestDeletingAnAccountErasesItsDetailsFromExternalBookings(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	createExternalBooking(scenario, apptest.JSON{"phone": scenario.Guest.User.Phone})
	unrelated := createExternalBooking(scenario, apptest.JSON{"fromDate": "2027-04-20", "toDate": "2027-04-20"})

	scenario.Guest.Delete("/me").RequireStatus(http.StatusNoContent)

	bookings := scenario.GetOwnerCalendar().ExternalBookings
	assert.Empty(t, bookings[0].GuestName)
	assert.Nil(t, bookings[0].Phone)
	assert.Equal(t, unrelated, bookings[1])
}

func TestConcurrentUpdateDoesNotRestoreADeletedExternalBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	path := getExternalBookingPath(createExternalBooking(scenario, nil))

	responses := apptest.SendInParallel(20, func(index int) *apptest.Response {
		if index == 0 {
			return scenario.Owner.Delete(path)
		}
		return scenario.Owner.Put(path, newExternalBookingBody(nil))
	})

	responses[0].RequireStatus(http.StatusNoContent)
	assert.Empty(t, scenario.ListUnavailableDates())
}
