package calendar_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func listAlternativeStartDates(scenario *bookingtest.Scenario, stay model.Stay) []string {
	response := scenario.Guest.Get(fmt.Sprintf("/properties/%s/alternative-dates?stayType=%s&startDate=%s&endDate=%s",
		scenario.Property.ID, stay.StayType, stay.StartDate, stay.EndDate))
	var startDates []string
	for _, alternative := range apptest.Decode[api.DateRangeList](response).Items {
		startDates = append(startDates, alternative.StartDate.String())
	}
	return startDates
}

func TestHoldLooksFreeOnlyToItsGuest(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.CreateBooking(defaultStay)

	availability := apptest.Decode[api.Availability](scenario.RequestAvailability(scenario.Guest, "2027-04-01", "2027-04-30"))
	assert.Empty(t, availability.UnavailableDates)
	scenario.RequestQuote(scenario.Guest, defaultStay).RequireStatus(http.StatusOK)
	scenario.RequestQuote(scenario.SignInAsNewUser(), defaultStay).RequireError(http.StatusConflict, "dates_unavailable")
}

func TestConfirmedDatesAreUnavailableToTheirGuestToo(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.CreateConfirmedBooking(defaultStay)

	scenario.RequestQuote(scenario.Guest, defaultStay).RequireError(http.StatusConflict, "dates_unavailable")
}

func TestAvailabilityOfADraftIsVisibleOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsDraft)

	scenario.RequestAvailability(scenario.Owner, "2027-04-01", "2027-04-30").RequireStatus(http.StatusOK)
	scenario.RequestAvailability(scenario.Guest, "2027-04-01", "2027-04-30").RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestAvailabilityCoversOneTo366Dates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	assert.Len(t, apptest.Decode[api.Availability](scenario.RequestAvailability(scenario.Guest, "2027-04-01", "2028-03-31")).Prices, 366)
	scenario.RequestAvailability(scenario.Guest, "2027-04-01", "2028-04-01").RequireFieldError("toDate", "date_range_too_long")
	scenario.RequestAvailability(scenario.Guest, "2027-04-02", "2027-04-01").RequireFieldError("toDate", "date_range_reversed")
}

func TestAlternativesAreTheNearestFreeStaysOfTheSameLength(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	fixture.BlockDates(t, scenario.DB, scenario.Property, fixture.NewDateRange("2027-04-14", "2027-04-16"))
	fixture.BlockDates(t, scenario.DB, scenario.Property, fixture.NewDateRange("2027-04-18", "2027-04-18"))

	assert.Equal(t, []string{"2027-04-12", "2027-04-19", "2027-04-11"}, listAlternativeStartDates(scenario, defaultStay))
}

func TestAlternativesAreNotInThePast(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.SetTime("2027-04-15 09:00:00")

	assert.Equal(t, []string{"2027-04-16", "2027-04-17", "2027-04-18"}, listAlternativeStartDates(scenario, defaultStay))
}

func TestAlternativesMeetTheMinimumStay(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	createRate(scenario, apptest.JSON{"fromDate": "2027-04-01", "toDate": "2027-04-30", "minimumNights": 3})

	assert.Equal(t, []string{"2027-05-01", "2027-05-02", "2027-05-03"}, listAlternativeStartDates(scenario, defaultStay))
}
