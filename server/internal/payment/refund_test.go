package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/app"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/payment"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
)

// cancelUnderFault returns a confirmed booking that was cancelled with a refund of 50.000, which has not been sent yet.
func cancelUnderFault(scenario *bookingtest.Scenario, fault fake.ProcessorFault) api.Booking {
	booking := scenario.CreateConfirmedBooking(bookingtest.DefaultStay)
	scenario.SetTime("2027-04-12 14:00:00")
	scenario.Processor.SetFault(fault)
	return apptest.Decode[api.Booking](bookingtest.SubmitCancellation(scenario.Guest, booking, 50_000))
}

func attemptRefund(scenario *bookingtest.Scenario, attemptCount int) {
	for range attemptCount {
		scenario.AdvanceClock(time.Hour)
	}
}

func listFailedRefunds(scenario *bookingtest.Scenario) []api.FailedRefund {
	return apptest.Decode[api.FailedRefundList](scenario.SignInAsStaff().Get("/staff/failed-refunds")).Items
}

func TestRefundStaysPendingUntilTheProcessorRecovers(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := cancelUnderFault(scenario, fake.FaultOutage)
	attemptRefund(scenario, 12)
	require.Equal(t, &api.Refund{Amount: 50_000, Status: api.RefundStatusPending}, scenario.GetGuestView(booking).Refund)

	scenario.Processor.SetFault(fake.NoFault)
	attemptRefund(scenario, 1)

	booking = scenario.GetGuestView(booking)
	assert.Equal(t, api.RefundStatusDone, booking.Refund.Status)
	assert.Equal(t, api.PaymentStatusRefunded, booking.Payment.Status)
}

func TestRefundIsNotRepeatedWhenTheProcessorsResponseIsLost(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := cancelUnderFault(scenario, fake.FaultLostResponses)
	attemptRefund(scenario, 2)

	scenario.Processor.SetFault(fake.NoFault)
	attemptRefund(scenario, 1)

	assert.Equal(t, api.RefundStatusDone, scenario.GetGuestView(booking).Refund.Status)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 50_000}}, scenario.Processor.ListCharges())
}

func TestRefundIsSentByARestartedServer(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	cancelUnderFault(scenario, fake.NoFault)
	restarted, err := app.New(scenario.Config, scenario.Dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, restarted.Close()) })

	require.NoError(t, restarted.RunJobs(t.Context()))

	assert.EqualValues(t, 50_000, scenario.Processor.ListCharges()[0].RefundAmount)
}

func TestGuestIsNotifiedOnceWhenTheRefundIsAccepted(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	cancelUnderFault(scenario, fake.NoFault)
	refund, err := database.FindOne[model.Refund](scenario.DB)
	require.NoError(t, err)

	require.NoError(t, scenario.Outbox.Enqueue(scenario.DB, payment.RefundTask{RefundID: refund.ID}))
	scenario.RunJobs()

	assert.Equal(t, []string{"booking_confirmed", "booking_cancelled", "refund_issued"}, scenario.ListNotificationTemplates(scenario.Guest))
}

func TestRepeatedTaskOfACompletedRefundDoesNotCallTheProcessor(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	cancelUnderFault(scenario, fake.NoFault)
	scenario.RunJobs()
	refund, err := database.FindOne[model.Refund](scenario.DB)
	require.NoError(t, err)
	scenario.Processor.SetFault(fake.FaultOutage)

	err = scenario.Payments.SendRefund(t.Context(), payment.RefundTask{RefundID: refund.ID})

	assert.NoError(t, err)
}

func TestSupportIsMailedOnceAboutARefundThatKeepsFailing(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := cancelUnderFault(scenario, fake.FaultOutage)
	attemptRefund(scenario, 4)
	require.Empty(t, scenario.Mail.ListMessages())

	attemptRefund(scenario, 3)

	messages := scenario.Mail.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, scenario.Config.SupportEmail, messages[0].To)
	assert.Contains(t, messages[0].Text, "OMR 50.000 for booking "+booking.Ref)
}

func TestRefundIsListedAsFailedFromTheFifthFailureUntilItSucceeds(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := cancelUnderFault(scenario, fake.FaultOutage)
	attemptRefund(scenario, 4)
	require.Empty(t, listFailedRefunds(scenario))

	attemptRefund(scenario, 1)
	require.Equal(t, booking.Ref, listFailedRefunds(scenario)[0].BookingRef)

	scenario.Processor.SetFault(fake.NoFault)
	attemptRefund(scenario, 1)
	assert.Empty(t, listFailedRefunds(scenario))
}
