package fake_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
)

func startWithCardForm(t *testing.T) (scenario *bookingtest.Scenario, cardFormURL string) {
	t.Helper()
	scenario = bookingtest.Start(t)
	return scenario, scenario.OpenCardForm(scenario.CreateBooking(bookingtest.DefaultStay))
}

func TestCardFormShowsTheAmountInTheGuestsLanguage(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	for locale, expectedAmount := range map[model.Locale]string{model.LocaleEnglish: "OMR 105.000", model.LocaleArabic: "105.000 ر.ع."} {
		scenario.Guest.Locale = locale
		booking := scenario.CreateBooking(bookingtest.DefaultStay, apptest.JSON{"note": locale})

		assert.Contains(t, string(scenario.NewClient().GetURL(scenario.OpenCardForm(booking)).Body), expectedAmount)
	}
}

func TestCardNumberMayHaveArabicDigitsAndSpaces(t *testing.T) {
	t.Parallel()
	scenario, cardFormURL := startWithCardForm(t)

	scenario.SubmitCard(cardFormURL, "٤٢٤٢ ٤٢٤٢ 4242 4242")

	assert.Len(t, scenario.Processor.ListCharges(), 1)
}

func TestUnknownCardNumberLeavesTheFormOpen(t *testing.T) {
	t.Parallel()
	scenario, cardFormURL := startWithCardForm(t)

	scenario.SubmitCard(cardFormURL, "1234").RequireStatus(http.StatusUnprocessableEntity)

	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard).RequireStatus(http.StatusOK)
}

func TestSubmittingTheFormTwiceChargesOnce(t *testing.T) {
	t.Parallel()
	scenario, cardFormURL := startWithCardForm(t)

	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard)
	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard)

	assert.Len(t, scenario.Processor.ListCharges(), 1)
}

func TestSessionClosesAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	scenario, cardFormURL := startWithCardForm(t)

	scenario.Clock.Advance(30 * time.Minute)

	scenario.SubmitCard(cardFormURL, fake.AuthorisedCard).RequireStatus(http.StatusGone)
}

func TestRestoredLedgerEqualsTheOriginal(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(bookingtest.DefaultStay)
	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireStatus(http.StatusOK)
	scenario.OpenCardForm(scenario.CreateBooking(bookingtest.DefaultStay))
	scenario.RunJobs()
	restarted := fake.NewProcessor(scenario.Clock, scenario.URL)

	require.NoError(t, restarted.RestoreCharges(t.Context(), scenario.DB))

	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 100_000}}, restarted.ListCharges())
}
