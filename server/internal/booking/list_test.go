package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

// insertBooking stores a booking of the scenario's guest without the steps that lead to status.
func insertBooking(t *testing.T, scenario *bookingtest.Scenario, status model.BookingStatus, stay model.Stay) api.Booking {
	t.Helper()
	row := fixture.CreateBooking(t, scenario.DB, scenario.Property, scenario.Guest.User, func(booking *model.Booking) {
		booking.Status, booking.Stay = status, stay
	})
	return scenario.GetGuestView(api.Booking{ID: row.ID})
}

func getRefs(summaries []api.BookingSummary) []string {
	var refs []string
	for _, summary := range summaries {
		refs = append(refs, summary.Ref)
	}
	return refs
}

// listRefs reads a whole list in pages of two. path has a query string.
func listRefs(client *apptest.Client, path string) []string {
	page := apptest.Decode[api.BookingSummaryList](client.Get(path + "&limit=2"))
	refs := getRefs(page.Items)
	for page.NextCursor != nil {
		page = apptest.Decode[api.BookingSummaryList](client.Get(path + "&limit=2&cursor=" + *page.NextCursor))
		refs = append(refs, getRefs(page.Items)...)
	}
	return refs
}

func TestEachGroupListsItsStatusesInStayOrder(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	insertRef := func(status model.BookingStatus, day int) string {
		return insertBooking(t, scenario, status, newNightInMay(day)).Ref
	}
	confirmed, requested, held := insertRef("confirmed", 3), insertRef("requested", 1), insertRef("awaiting_payment", 2)
	laterCompleted, earlierCompleted := insertRef("completed", 5), insertRef("completed", 4)
	expired, declined := insertRef("expired", 9), insertRef("declined", 8)
	cancelledByGuest, cancelledByOwner := insertRef("cancelled_guest", 7), insertRef("cancelled_owner", 6)

	for group, expectedRefs := range map[string][]string{
		"upcoming":  {requested, held, confirmed},
		"past":      {laterCompleted, earlierCompleted},
		"cancelled": {expired, declined, cancelledByGuest, cancelledByOwner},
	} {
		assert.Equal(t, expectedRefs, listRefs(scenario.Guest, "/bookings?group="+group))
		assert.Equal(t, expectedRefs, listRefs(scenario.Owner, "/owner/bookings?group="+group))
	}
}

func TestListWithoutAGroupIsNewestFirst(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	first := scenario.CreateBooking(newNightInMay(2))
	second := scenario.CreateBooking(newNightInMay(3))
	third := scenario.CreateBooking(newNightInMay(1))

	assert.Equal(t, []string{third.Ref, second.Ref, first.Ref}, listRefs(scenario.Guest, "/bookings?"))
}

func TestGuestAndOwnerListsAreSeparate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.CreateBooking(defaultStay)

	assert.Empty(t, listRefs(scenario.Owner, "/bookings?"))
	assert.Empty(t, listRefs(scenario.Guest, "/owner/bookings?propertyId="+scenario.Property.ID.String()))
}

func TestOwnerListCanBeLimitedToOneProperty(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	otherProperty := fixture.CreateProperty(t, scenario.DB, scenario.Owner.User)
	scenario.CreateBooking(defaultStay)
	booking := scenario.CreateBooking(defaultStay, apptest.JSON{"propertyId": otherProperty.ID})

	assert.Equal(t, []string{booking.Ref}, listRefs(scenario.Owner, "/owner/bookings?propertyId="+otherProperty.ID.String()))
}

func TestListRowAgreesWithTheDetail(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	expected := apptest.Decode[api.BookingSummary](scenario.SubmitBooking(scenario.Guest, defaultStay))
	expected.GuestName = "Noor Al Kindi"

	page := apptest.Decode[api.BookingSummaryList](scenario.Guest.Get("/bookings"))

	assert.Equal(t, []api.BookingSummary{expected}, page.Items)
}

func TestDashboardListsTheRequestThatExpiresFirstAtTheTop(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	expiresTomorrow := scenario.CreateBooking(defaultStay)
	expiresTonight := scenario.CreateBooking(fixture.NewStay("2027-04-01", "2027-04-02"))
	scenario.ApproveBooking(scenario.CreateBooking(newNightInMay(1)))

	dashboard := apptest.Decode[api.OwnerDashboard](scenario.Owner.Get("/owner/dashboard"))

	assert.Equal(t, []string{expiresTonight.Ref, expiresTomorrow.Ref}, getRefs(dashboard.PendingRequests))
}

func TestDashboardListsTheConfirmedArrivalsOfTheDateInOman(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	arrival := insertBooking(t, scenario, model.BookingStatusConfirmed, newNightInMay(2))
	insertBooking(t, scenario, model.BookingStatusCancelledGuest, newNightInMay(2))
	insertBooking(t, scenario, model.BookingStatusConfirmed, newNightInMay(1))
	insertBooking(t, scenario, model.BookingStatusConfirmed, newNightInMay(3))
	scenario.SetTime("2027-05-02 00:30:00")

	dashboard := apptest.Decode[api.OwnerDashboard](scenario.Owner.Get("/owner/dashboard"))

	assert.Equal(t, []string{arrival.Ref}, getRefs(dashboard.Arrivals))
}

func TestDashboardHasNoBookingsOfOtherOwners(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	insertBooking(t, scenario, model.BookingStatusRequested, defaultStay)
	insertBooking(t, scenario, model.BookingStatusConfirmed, fixture.NewStay("2027-04-01", "2027-04-02"))

	dashboard := apptest.Decode[api.OwnerDashboard](scenario.Guest.Get("/owner/dashboard"))

	assert.Empty(t, dashboard.PendingRequests)
	assert.Empty(t, dashboard.Arrivals)
}
