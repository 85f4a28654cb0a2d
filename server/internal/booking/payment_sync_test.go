package booking_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/internal/payment"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func sendWebhook(scenario *bookingtest.Scenario, paymentID uuid.UUID, secret string) *apptest.Response {
	body := fmt.Sprintf(`{"paymentId": %q}`, paymentID)
	client := scenario.NewClient()
	request := client.NewRequest(http.MethodPost, scenario.URL+payment.WebhookPath, strings.NewReader(body))
	request.Header.Set(payment.SignatureHeader, payment.SignWebhook(secret, []byte(body)))
	return client.Send(request)
}

// createUnreportedCharge returns a hold whose card was charged without the server being told.
func createUnreportedCharge(scenario *bookingtest.Scenario) api.Booking {
	booking := scenario.CreateBooking(defaultStay)
	scenario.SubmitCardWithoutCallbacks(scenario.OpenCardForm(booking), fake.AuthorisedCard)
	return scenario.GetGuestView(booking)
}

func TestWebhookAloneConfirmsTheBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)

	sendWebhook(scenario, booking.Payment.ID, fake.WebhookSecret).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestRedirectAloneConfirmsTheBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.Processor.SetFault(fake.FaultLostWebhooks)

	scenario.SubmitCard(scenario.OpenCardForm(booking), fake.AuthorisedCard)

	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestPollingAloneConfirmsTheBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)
	require.Equal(t, api.PaymentStatusPending, booking.Payment.Status)

	scenario.RunJobs()

	assert.Equal(t, api.BookingStatusConfirmed, scenario.GetGuestView(booking).Status)
}

func TestRedirectAndThreeWebhooksTogetherConfirmOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)

	responses := apptest.SendInParallel(4, func(index int) *apptest.Response {
		if index == 0 {
			return scenario.NewClient().GetURL(scenario.URL + payment.ReturnPath + booking.Payment.ID.String())
		}
		return sendWebhook(scenario, booking.Payment.ID, fake.WebhookSecret)
	})
	scenario.RunJobs()

	assert.Equal(t, map[string]int{apptest.Success: 4}, apptest.CountOutcomes(responses))
	assert.Equal(t, []string{"owner_booking_confirmed"}, scenario.ListNotificationTemplates(scenario.Owner))
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000}}, scenario.Processor.ListCharges())
}

func TestCallbacksDoNotConfirmAnUnpaidBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	scenario.OpenCardForm(booking)
	paymentID := scenario.GetGuestView(booking).Payment.ID

	scenario.NewClient().GetURL(scenario.URL + payment.ReturnPath + paymentID.String()).RequireStatus(http.StatusOK)
	sendWebhook(scenario, paymentID, fake.WebhookSecret).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(booking).Status)
}

func TestWebhookWithAnIncorrectSignatureIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)

	response := sendWebhook(scenario, booking.Payment.ID, "incorrect-secret")

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(booking).Status)
}

func TestReturnPageOpensTheAppInTheGuestsLanguage(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.Guest.Locale = model.LocaleArabic
	booking := scenario.CreateBooking(defaultStay)

	page := string(scenario.SubmitCard(scenario.OpenCardForm(booking), fake.AuthorisedCard).Body)

	expectedLink := "areesh://payment-return/" + booking.ID.String() + "?ref=" + booking.Ref
	assert.Contains(t, page, `<html lang="ar"`)
	assert.Contains(t, page, `content="0; url=`+expectedLink)
	assert.Contains(t, page, `href="`+expectedLink)
}

func TestReturnPageOpensTheAppDuringAProcessorOutage(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	cardFormURL := scenario.OpenCardForm(scenario.CreateBooking(defaultStay))
	scenario.Processor.SetFault(fake.FaultOutage)

	response := scenario.SubmitCard(cardFormURL, fake.AuthorisedCard)

	assert.Contains(t, string(response.Body), "areesh://payment-return")
}

func TestReturnPageOfAnUnknownPaymentIsNotFound(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	for _, paymentID := range []string{uuid.NewString(), "invalid"} {
		app.NewClient().GetURL(app.URL + payment.ReturnPath + paymentID).RequireStatus(http.StatusNotFound)
	}
}

func TestPaymentSeenAfterACancellationIsRefundedInFull(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)
	bookingtest.SubmitCancellation(scenario.Guest, booking, 0).RequireStatus(http.StatusOK)

	scenario.RunJobs()

	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 105_000}}, scenario.Processor.ListCharges())
	assert.Contains(t, scenario.ListNotificationTemplates(scenario.Guest), "late_payment_refunded")
	assert.Zero(t, scenario.GetOwnerView(booking).OwnerEarnings)
}

func TestPaymentSeenAfterExpiryDuringAnOutageIsRefundedInFull(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := createUnreportedCharge(scenario)
	scenario.Processor.SetFault(fake.FaultOutage)
	scenario.AdvanceClock(20 * time.Minute)

	scenario.Processor.SetFault(fake.NoFault)
	scenario.RunJobs()

	booking = scenario.GetGuestView(booking)
	assert.Equal(t, api.BookingStatusExpired, booking.Status)
	assert.Equal(t, &api.Refund{Amount: 105_000, Status: api.RefundStatusDone}, booking.Refund)
}

func TestChargeOfAnotherAmountIsRefundedAndDoesNotConfirm(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateBooking(defaultStay)
	fixture.Insert(t, scenario.DB, model.Payment{ID: model.NewID(), BookingID: booking.ID, Status: model.PaymentStatusPending, Amount: 1_000})

	scenario.SubmitCard(scenario.OpenCardForm(booking), fake.AuthorisedCard)
	scenario.RunJobs()

	assert.Equal(t, api.BookingStatusAwaitingPayment, scenario.GetGuestView(booking).Status)
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 1_000, RefundAmount: 1_000}}, scenario.Processor.ListCharges())
}
