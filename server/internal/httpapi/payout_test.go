package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

var typedBankAccount = api.BankAccountInput{Iban: "om81 0180 0000 0129 9123 456", HolderName: " Khalid  Al Balushi "}

// scheduleOwnerPayout gives owner a bank account and a payout of one booking that earns 100.000.
func scheduleOwnerPayout(t *testing.T, app *apptest.App, owner *apptest.Client) (api.Payout, model.Booking) {
	t.Helper()
	owner.Put("/owner/bank-account", typedBankAccount).RequireStatus(http.StatusOK)
	booking := fixture.CreateBooking(t, app.DB, fixture.CreateProperty(t, app.DB, owner.User), fixture.CreateUser(t, app.DB))
	app.AdvanceClock(app.Clock.Until(booking.CheckOutAt) + 24*time.Hour)
	payouts := apptest.Decode[api.PayoutList](owner.Get("/owner/payouts")).Items
	require.Len(t, payouts, 1)
	return payouts[0], booking
}

func TestBankAccountIsNormalisedAndReturnedMasked(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	actual := apptest.Decode[api.BankAccount](owner.Put("/owner/bank-account", typedBankAccount))

	assert.Equal(t, api.BankAccount{Iban: "OM•• •••• 3456", HolderName: "Khalid Al Balushi"}, actual)
}

func TestBankAccountErrorsAreReportedAtTheirFields(t *testing.T) {
	t.Parallel()
	input := api.BankAccountInput{Iban: "om81 0180 0000 0129 9123 457", HolderName: strings.Repeat("خ", 71)}

	response := apptest.Start(t).SignInAsNewUser().Put("/owner/bank-account", input)

	response.RequireFieldError("iban", "invalid_iban")
	response.RequireFieldError("holderName", "too_long")
}

func TestPayoutDetailListsItsBookings(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	payout, booking := scheduleOwnerPayout(t, app, owner)

	detail := apptest.Decode[api.PayoutDetail](owner.Get("/owner/payouts/" + payout.ID.String()))

	assert.Equal(t, []uuid.UUID{booking.ID}, detail.Payout.BookingIds)
	assert.Equal(t, []api.PayoutBooking{{
		ID:             booking.ID,
		Ref:            booking.Ref,
		PropertyNameAr: "استراحة النخيل",
		PropertyNameEn: "Palm Rest House",
		StartDate:      booking.StartDate,
		EndDate:        booking.EndDate,
		Amount:         100_000,
	}}, detail.Bookings)
}

func TestPayoutSummaryHasTheBalanceAndTheBankAccount(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	payout, _ := scheduleOwnerPayout(t, app, owner)

	summary := apptest.Decode[api.PayoutSummary](owner.Get("/owner/payout-summary"))

	assert.Equal(t, payout.Amount, summary.ScheduledAmount)
	assert.Equal(t, payout.Amount, summary.Months[5].ScheduledAmount)
	assert.Equal(t, payout.Iban, summary.BankAccount.Iban)
}

func TestPayoutSummaryOmitsAMissingBankAccount(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	assert.Nil(t, apptest.Decode[api.PayoutSummary](owner.Get("/owner/payout-summary")).BankAccount)
}

func TestPayoutIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	payout, _ := scheduleOwnerPayout(t, app, app.SignInAsNewUser())
	otherUser := app.SignInAsNewUser()

	otherUser.Get("/owner/payouts/"+payout.ID.String()).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, apptest.Decode[api.PayoutList](otherUser.Get("/owner/payouts")).Items)
}
