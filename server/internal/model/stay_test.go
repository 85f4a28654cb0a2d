package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

func TestStayPeriodIsInMuscatTime(t *testing.T) {
	t.Parallel()
	event := fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-15")

	for name, testCase := range map[string]struct {
		stay               model.Stay
		checkOutTime       string
		expectedCheckOutAt string
	}{
		"overnight":             {fixture.NewStay("2027-04-15", "2027-04-17"), "11:00", "17 Apr 07:00 UTC"},
		"day use":               {fixture.NewSingleDateStay(model.StayTypeDayUse, "2027-04-15"), "11:00", "15 Apr 18:00 UTC"},
		"event before midnight": {event, "23:30", "15 Apr 19:30 UTC"},
		"event past midnight":   {event, "05:00", "16 Apr 01:00 UTC"},
		"event of 24 hours":     {event, "15:00", "16 Apr 11:00 UTC"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			property := model.Property{CheckInTime: "15:00", CheckOutTime: testCase.checkOutTime, DayUseEndTime: "22:00"}

			checkInAt, checkOutAt, err := testCase.stay.GetPeriod(property)

			require.NoError(t, err)
			assert.Equal(t, "15 Apr 11:00 UTC", checkInAt.Format("2 Jan 15:04 MST"))
			assert.Equal(t, testCase.expectedCheckOutAt, checkOutAt.Format("2 Jan 15:04 MST"))
		})
	}
}
