package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestRequestIsSentToTheOwnerBySMS(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	scenario.CreateBooking(defaultStay)
	scenario.RunJobs()

	assert.Equal(t, []string{"booking_requested"}, scenario.ListNotificationTemplates(scenario.Owner))
	assert.Len(t, scenario.SMS.ListMessages(scenario.Owner.User.Phone), 1)
}

func TestSecondRequestToAnOwnerWithinAnHourSendsNoSMS(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	scenario.CreateBooking(defaultStay)
	scenario.AdvanceClock(time.Hour - time.Second)

	scenario.CreateBooking(defaultStay, apptest.JSON{"guests": 3})
	scenario.RunJobs()

	assert.Len(t, scenario.SMS.ListMessages(scenario.Owner.User.Phone), 1)
}

func TestSecondRequestToAnOwnerAfterAnHourSendsAnSMS(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	scenario.CreateBooking(defaultStay)
	scenario.AdvanceClock(time.Hour)

	scenario.CreateBooking(defaultStay, apptest.JSON{"guests": 3})
	scenario.RunJobs()

	assert.Len(t, scenario.SMS.ListMessages(scenario.Owner.User.Phone), 2)
}

func TestRequestsOfTwoGuestsEachSendAnSMS(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	scenario.CreateBooking(defaultStay)
	scenario.CreateOtherGuestBooking(defaultStay)
	scenario.RunJobs()

	assert.Len(t, scenario.SMS.ListMessages(scenario.Owner.User.Phone), 2)
}

func TestApprovalSendsTheGuestAnSMSWithTheDeadline(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	scenario.ApproveBooking(scenario.CreateBooking(defaultStay))
	scenario.RunJobs()

	messages := scenario.SMS.ListMessages(scenario.Guest.User.Phone)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "10:15")
}
