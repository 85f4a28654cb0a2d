package calendar_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

var (
	defaultStay  = bookingtest.DefaultStay
	fridayDayUse = fixture.NewSingleDateStay(model.StayTypeDayUse, "2027-04-16")
)

func TestQuoteHasTheBreakdownAndTheCancellationTermsAsDates(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	actual := apptest.Decode[api.Quote](scenario.RequestQuote(scenario.NewClient(), defaultStay))

	assert.Equal(t, api.Quote{
		StayType: api.StayTypeOvernight,
		NightlyPrices: []api.NightlyPrice{
			{Date: fixture.ParseDate("2027-04-15"), Price: 40_000, Kind: api.RateKindWeekday},
			{Date: fixture.ParseDate("2027-04-16"), Price: 60_000, Kind: api.RateKindWeekend},
		},
		Subtotal:     100_000,
		ServiceFee:   5_000,
		Total:        105_000,
		CheckInAt:    bookingtest.ParseTime("2027-04-15 14:00:00"),
		CheckOutAt:   bookingtest.ParseTime("2027-04-17 11:00:00"),
		CancelPolicy: api.CancelPolicyModerate,
		RefundTiers: []api.RefundTier{
			{Until: bookingtest.ParseTime("2027-04-10 14:00:00"), RefundAmount: 100_000},
			{Until: bookingtest.ParseTime("2027-04-15 14:00:00"), RefundAmount: 50_000},
		},
	}, actual)
}

func TestQuoteOfAHallDefaultsToAnEvent(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.AsWeddingHall)

	response := scenario.Guest.Get(fmt.Sprintf("/properties/%s/quote?startDate=2027-04-16&endDate=2027-04-16", scenario.Property.ID))

	assert.Equal(t, api.StayTypeEvent, apptest.Decode[api.Quote](response).StayType)
}

func TestQuoteReportsInvalidDatesAtTheirField(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	twoDayUse := model.Stay{StayType: model.StayTypeDayUse, StartDate: defaultStay.StartDate, EndDate: defaultStay.EndDate}

	for _, testCase := range []struct {
		stay                        model.Stay
		expectedField, expectedCode string
	}{
		{fixture.NewStay("2027-04-15", "2027-04-15"), "endDate", "night_required"},
		{fixture.NewStay("2027-04-15", "2027-04-14"), "endDate", "night_required"},
		{twoDayUse, "endDate", "single_date_required"},
		{fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-16"), "stayType", "stay_type_not_offered"},
	} {
		scenario.RequestQuote(scenario.Guest, testCase.stay).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestQuoteNamesTheCapacityThatTheGuestsExceed(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	response := scenario.Guest.Get(fmt.Sprintf("/properties/%s/quote?startDate=2027-04-15&endDate=2027-04-16&guests=11", scenario.Property.ID))

	assert.Equal(t, "This place takes up to 10 guests.", response.RequireFieldError("guests", "capacity_exceeded").Message)
}

func TestStayEndsAtMost365DaysAfterToday(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.RequestQuote(scenario.Guest, fixture.NewStay("2028-03-30", "2028-03-31")).RequireStatus(http.StatusOK)
	scenario.RequestQuote(scenario.Guest, fixture.NewStay("2028-03-31", "2028-04-01")).RequireFieldError("endDate", "date_beyond_horizon")
}

func TestTodayEndsAtMidnightInOman(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.SetTime("2027-04-15 23:59:59")
	scenario.RequestQuote(scenario.Guest, defaultStay).RequireStatus(http.StatusOK)

	scenario.Clock.Advance(time.Second)

	scenario.RequestQuote(scenario.Guest, defaultStay).RequireFieldError("startDate", "date_in_past")
}

func TestNothingIsBookedWithinTwoHoursOfCheckOut(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	scenario.SetTime("2027-04-16 20:00:00")
	scenario.RequestQuote(scenario.Guest, fridayDayUse).RequireStatus(http.StatusOK)

	scenario.Clock.Advance(time.Second)

	scenario.SubmitBooking(scenario.Guest, fridayDayUse).RequireFieldError("startDate", "too_late_to_book")
}
