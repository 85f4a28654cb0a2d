package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

// listTablesWithPersonalData returns the tables in which any column contains the user's name or number.
func listTablesWithPersonalData(t *testing.T, app *apptest.App, user model.User) []string {
	t.Helper()
	tables, err := app.DB.Migrator().GetTables()
	require.NoError(t, err)
	pattern := user.DisplayName + "|" + strings.TrimPrefix(user.Phone, "+")
	var matchingTables []string
	for _, table := range tables {
		var rowCount int
		require.NoError(t, app.DB.Raw("SELECT count(*) FROM "+table+" AS item WHERE item::text ~ ?", pattern).Scan(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func createUpcomingBooking(t *testing.T, app *apptest.App, market apptest.Marketplace, status model.BookingStatus) model.Booking {
	t.Helper()
	return fixture.CreateBooking(t, app.DB, market.Property, market.Guest.User, func(booking *model.Booking) {
		booking.Status = status
	})
}

func TestDeletedGuestsNameAndNumberAreInNoTable(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	guest := app.CreateMarketplace().Guest
	require.Greater(t, len(listTablesWithPersonalData(t, app, guest.User)), 5)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Empty(t, listTablesWithPersonalData(t, app, guest.User))
}

func TestDeletedOwnersNameRemainsOnlyInBankDetailsUntilLastPayout(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market, staff := app.CreateMarketplace(), app.SignInAsStaff()

	market.Owner.Delete("/me").RequireStatus(http.StatusNoContent)
	require.ElementsMatch(t, []string{"bank_accounts", "payouts"}, listTablesWithPersonalData(t, app, market.Owner.User))

	staff.Post("/staff/payout-batches", nil).RequireStatus(http.StatusOK)
	staff.Post("/staff/payouts/"+market.PayoutID.String()+"/paid", nil).RequireStatus(http.StatusOK)
	require.Empty(t, listTablesWithPersonalData(t, app, market.Owner.User))
}

func TestDeletionRemovesCredentialsAndSavedItems(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	guest := app.CreateMarketplace().Guest

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"sessions", "passkeys", "push_tokens", "favourites", "availability_alerts", "notifications"} {
		var rowCount int64
		require.NoError(t, app.DB.Table(table).Where("user_id = ?", guest.User.ID).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestDeletionUnpublishesListings(t *testing.T) {
	t.Parallel()
	market := apptest.Start(t).CreateMarketplace()

	market.Owner.Delete("/me").RequireStatus(http.StatusNoContent)

	market.Guest.Get("/properties/"+market.Property.ID.String()).RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestGuestDeletionCancelsUnpaidBooking(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	hold := createUpcomingBooking(t, app, market, model.BookingStatusAwaitingPayment)

	market.Guest.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, api.BookingStatusCancelledGuest, apptest.Decode[api.Booking](market.Owner.Get("/bookings/"+hold.ID.String())).Status)
}

func TestOwnerDeletionDeclinesOpenRequest(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	request := createUpcomingBooking(t, app, market, model.BookingStatusRequested)

	market.Owner.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, api.BookingStatusDeclined, apptest.Decode[api.Booking](market.Guest.Get("/bookings/"+request.ID.String())).Status)
}

func TestConfirmedBookingBlocksDeletionOfBothSidesAndIsNamed(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	booking := createUpcomingBooking(t, app, market, model.BookingStatusConfirmed)

	for _, client := range []*apptest.Client{market.Guest, market.Owner} {
		check := apptest.Decode[api.DeletionCheck](client.Get("/me/deletion-check"))
		refusal := client.Delete("/me").RequireError(http.StatusConflict, "deletion_blocked")

		require.Len(t, check.BlockingBookings, 1)
		require.Contains(t, refusal.Message, booking.Ref)
	}
}

func TestBlockedDeletionLeavesListingPublished(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	createUpcomingBooking(t, app, market, model.BookingStatusConfirmed)

	market.Owner.Delete("/me").RequireStatus(http.StatusConflict)

	require.Len(t, apptest.Decode[api.Property](market.Guest.Get("/properties/"+market.Property.ID.String())).Photos, 3)
}

func TestConfirmedBookingStopsBlockingDeletionAtCheckOut(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	booking := createUpcomingBooking(t, app, market, model.BookingStatusConfirmed)

	app.Clock.Advance(app.Clock.Until(booking.CheckOutAt))

	market.Guest.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestOwnerWhoIsOwedMoneyNeedsBankAccountBeforeDeletion(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	property := fixture.CreateProperty(t, app.DB, owner.User)
	booking := fixture.CreateBooking(t, app.DB, property, fixture.CreateUser(t, app.DB), func(booking *model.Booking) {
		booking.Status = model.BookingStatusCompleted
	})

	check := apptest.Decode[api.DeletionCheck](owner.Get("/me/deletion-check"))

	require.Equal(t, booking.Subtotal, check.OwedAmount)
	require.True(t, check.IsBankAccountRequired)
	owner.Delete("/me").RequireError(http.StatusConflict, "bank_account_required")
}

func TestNumberOfDeletedAccountRegistersAsNewAccount(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	deleted := app.SignInAsNewUser(func(user *model.User) { user.Phone = signInPhone })
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	user := apptest.Decode[api.Session](verifyCode(app.NewClient(), receiveCode(app))).User

	require.NotEqual(t, deleted.User.ID, user.ID)
}

func TestExportHasEachKindOfRecordOfTheUser(t *testing.T) {
	t.Parallel()
	market := apptest.Start(t).CreateMarketplace()
	expectedSections := map[*apptest.Client][]string{
		market.Guest: {
			"profile", "passkeys", "favourites", "availability_alerts", "bookings", "payments",
			"reviews", "messages", "tickets", "ticket_replies",
		},
		market.Owner: {"properties", "owner_bookings", "external_bookings", "seasonal_rates", "bank_account", "payouts"},
	}
	for client, sections := range expectedSections {
		export := apptest.Decode[map[string][]any](client.Get("/me/export"))

		for _, section := range sections {
			assert.Len(t, export[section], 1, section)
		}
	}
}
