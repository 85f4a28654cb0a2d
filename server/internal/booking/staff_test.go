package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
)

func cancelAsStaff(scenario *bookingtest.Scenario, booking api.Booking) *apptest.Response {
	return scenario.SignInAsStaff().Post("/staff"+bookingtest.GetPath(booking)+"/cancel", nil)
}

func saveBankAccount(owner *apptest.Client) {
	owner.Put("/owner/bank-account", apptest.JSON{"iban": "OM810180000001299123456", "holderName": "Salim"}).RequireStatus(http.StatusOK)
}

func TestStaffCancellationOfACompletedBookingRefundsTheTotal(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-17 12:00:00")
	scenario.RunJobs()

	cancelled := apptest.Decode[api.Booking](cancelAsStaff(scenario, booking))
	scenario.RunJobs()

	assert.Equal(t, api.BookingStatusCancelledOwner, cancelled.Status)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 105_000}}, scenario.Processor.ListCharges())
}

func TestStaffCannotCancelABookingInAPayout(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	saveBankAccount(scenario.Owner)
	booking := scenario.CreateConfirmedBooking(defaultStay)

	scenario.SetTime("2027-04-18 11:00:00")
	scenario.RunJobs()

	cancelAsStaff(scenario, booking).RequireError(http.StatusConflict, "booking_in_payout")
}

func TestStaffCannotCancelAnUnpaidBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	cancelAsStaff(scenario, scenario.CreateBooking(defaultStay)).RequireError(http.StatusConflict, "booking_changed")
}
