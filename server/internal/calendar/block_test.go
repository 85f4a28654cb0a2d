package calendar_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func getBlockPath(scenario *bookingtest.Scenario, fromDate, toDate string) string {
	return fmt.Sprintf("/owner/properties/%s/blocked-days?fromDate=%s&toDate=%s", scenario.Property.ID, fromDate, toDate)
}

func blockDates(scenario *bookingtest.Scenario, fromDate, toDate string) {
	scenario.Owner.Put(getBlockPath(scenario, fromDate, toDate), nil).RequireStatus(http.StatusNoContent)
}

func unblockDates(scenario *bookingtest.Scenario, fromDate, toDate string) {
	scenario.Owner.Delete(getBlockPath(scenario, fromDate, toDate)).RequireStatus(http.StatusNoContent)
}

func TestBlockIncludesBothEndsOfItsRange(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	blockDates(scenario, "2027-04-10", "2027-04-11")

	assert.Equal(t, []string{"2027-04-10", "2027-04-11"}, scenario.ListUnavailableDates())
}

func TestBlockMayOverlapAnEarlierBlock(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-10", "2027-04-11")

	blockDates(scenario, "2027-04-11", "2027-04-12")

	assert.Equal(t, []string{"2027-04-10", "2027-04-11", "2027-04-12"}, scenario.ListUnavailableDates())
}

func TestUnblockFreesOnlyItsRange(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-10", "2027-04-12")

	unblockDates(scenario, "2027-04-11", "2027-04-11")

	assert.Equal(t, []string{"2027-04-10", "2027-04-12"}, scenario.ListUnavailableDates())
}

func TestHeldOrBookedDateCannotBeBlockedOrUnblocked(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateBooking(fixture.NewStay("2027-04-05", "2027-04-06"))
	scenario.CreateConfirmedBooking(fixture.NewStay("2027-04-07", "2027-04-08"))
	createExternalBooking(scenario, apptest.JSON{"fromDate": "2027-04-09", "toDate": "2027-04-09"})
	occupiedDates := []string{"2027-04-05", "2027-04-07", "2027-04-09"}

	for _, date := range occupiedDates {
		scenario.Owner.Put(getBlockPath(scenario, date, date), nil).RequireError(http.StatusConflict, "dates_booked")
		scenario.Owner.Delete(getBlockPath(scenario, date, date)).RequireError(http.StatusConflict, "dates_booked")
	}

	assert.Equal(t, occupiedDates, scenario.ListUnavailableDates())
}

func TestBlockReportsAnInvalidRangeAtItsField(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	scenario.Owner.Put(getBlockPath(scenario, "2027-03-31", "2027-04-02"), nil).RequireFieldError("fromDate", "date_in_past")
	scenario.Owner.Put(getBlockPath(scenario, "2027-04-03", "2027-04-02"), nil).RequireFieldError("toDate", "date_range_reversed")
	scenario.Owner.Put(getBlockPath(scenario, "2027-04-03", "2999-01-01"), nil).RequireFieldError("toDate", "date_beyond_horizon")
}
