package calendar_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

// newRateBody returns a rate of 90.000 for Friday 16 April.
func newRateBody(overrides apptest.JSON) apptest.JSON {
	body := apptest.JSON{"label": "Eid", "fromDate": "2027-04-16", "toDate": "2027-04-16", "price": 90_000}
	maps.Copy(body, overrides)
	return body
}

func submitRate(scenario *bookingtest.Scenario, overrides apptest.JSON) *apptest.Response {
	return scenario.Owner.Post(fmt.Sprintf("/owner/properties/%s/seasonal-rates", scenario.Property.ID), newRateBody(overrides))
}

func createRate(scenario *bookingtest.Scenario, overrides apptest.JSON) api.SeasonalRate {
	return apptest.Decode[api.SeasonalRate](submitRate(scenario, overrides))
}

func getSubtotal(scenario *bookingtest.Scenario, stay model.Stay) int64 {
	return apptest.Decode[api.Quote](scenario.RequestQuote(scenario.Guest, stay)).Subtotal
}

func TestGuestAndOwnerCalendarsShowEachDatesPrice(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	createRate(scenario, apptest.JSON{"dayUsePrice": 55_000, "minimumNights": 2})
	expected := []api.DatePrice{
		{Date: fixture.ParseDate("2027-04-15"), Price: 40_000, DayUsePrice: new(int64(25_000))},
		{Date: fixture.ParseDate("2027-04-16"), Price: 90_000, DayUsePrice: new(int64(55_000)), MinimumNights: new(2)},
		{Date: fixture.ParseDate("2027-04-17"), Price: 60_000, DayUsePrice: new(int64(35_000))},
	}

	availability := apptest.Decode[api.Availability](scenario.RequestAvailability(scenario.Guest, "2027-04-15", "2027-04-17"))

	assert.Equal(t, expected, availability.Prices)
	assert.Subset(t, scenario.GetOwnerCalendar().Prices, expected)
}

func TestSeasonalDayUseIsChargedAsQuoted(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	createRate(scenario, apptest.JSON{"dayUsePrice": 32_050})
	quote := apptest.Decode[api.Quote](scenario.RequestQuote(scenario.Guest, fridayDayUse))

	booking := scenario.CreateConfirmedBooking(fridayDayUse, apptest.JSON{"expectedTotal": quote.Total})

	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 33_653}}, scenario.Processor.ListCharges())
}

func TestNewestRateWinsADate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	createRate(scenario, apptest.JSON{"fromDate": "2027-04-10", "toDate": "2027-04-20", "price": 90_000})

	createRate(scenario, apptest.JSON{"price": 70_000})

	assert.EqualValues(t, 90_000+70_000, getSubtotal(scenario, defaultStay))
}

func TestRateAppliesToAHall(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsWeddingHall)

	createRate(scenario, nil)

	assert.EqualValues(t, 90_000, getSubtotal(scenario, fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-16")))
}

func TestRateReplacesOneWithTheSameDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	createRate(scenario, nil)

	rate := createRate(scenario, apptest.JSON{"price": 70_000})

	assert.Equal(t, []api.SeasonalRate{rate}, scenario.GetOwnerCalendar().SeasonalRates)
}

func TestDeletingARateRestoresTheRegularPrice(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	rate := createRate(scenario, nil)

	scenario.Owner.Delete("/owner/seasonal-rates/" + rate.ID.String()).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 100_000, getSubtotal(scenario, defaultStay))
}

func TestStayBelowTheMinimumIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	createRate(scenario, apptest.JSON{"minimumNights": 2})
	scenario.RequestQuote(scenario.Guest, defaultStay).RequireStatus(http.StatusOK)

	response := scenario.SubmitBooking(scenario.Guest, fixture.NewStay("2027-04-16", "2027-04-17"))

	assert.Equal(t, "These dates need a stay of at least 2 nights.", response.RequireFieldError("endDate", "minimum_stay").Message)
}

func TestDayUseIgnoresTheMinimumStay(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	createRate(scenario, apptest.JSON{"minimumNights": 3})

	scenario.SubmitBooking(scenario.Guest, fridayDayUse).RequireStatus(http.StatusOK)
}

func TestInvalidRateFieldsAreReported(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)

	submitRate(scenario, apptest.JSON{"label": "  "}).RequireFieldError("label", "required")
	submitRate(scenario, apptest.JSON{"label": strings.Repeat("ع", 41)}).RequireFieldError("label", "too_long")
	submitRate(scenario, apptest.JSON{"price": 0}).RequireFieldError("price", "zero_seasonal_price")
	submitRate(scenario, apptest.JSON{"dayUsePrice": 0}).RequireFieldError("dayUsePrice", "zero_seasonal_price")
	submitRate(scenario, apptest.JSON{"toDate": "2027-04-15"}).RequireFieldError("toDate", "date_range_reversed")
}

func TestRateOfAHallHasNoDayUsePriceOrMinimumStay(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsWeddingHall)

	response := submitRate(scenario, apptest.JSON{"dayUsePrice": 30_000, "minimumNights": 2})

	response.RequireFieldError("dayUsePrice", "day_use_not_enabled")
	response.RequireFieldError("minimumNights", "minimum_stay_for_event")
}

func TestPropertyHasAtMostOneHundredUpcomingRates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	for range 100 {
		fixture.CreateSeasonalRate(t, scenario.DB, scenario.Property, fixture.NewDateRange("2027-07-01", "2027-08-31"))
	}

	submitRate(scenario, nil).RequireError(http.StatusConflict, "seasonal_rate_limit")
}
