package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/internal/staff"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func listAuditEntries(client *apptest.Client) []api.AuditEntry {
	return apptest.Decode[api.AuditEntryList](client.Get("/staff/audit-log")).Items
}

func TestRevokedStaffTokenIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsStaff()

	require.NoError(t, staff.RevokeTokens(t.Context(), app.DB, apptest.StaffName))

	client.Get("/staff/tickets").RequireStatus(http.StatusUnauthorized)
}

func TestAuditLogRecordsEachStaffActionWithItsActorAndTarget(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market, client := app.CreateMarketplace(), app.SignInAsStaff()
	booking := createUpcomingBooking(t, app, market, model.BookingStatusConfirmed)
	client.Post("/staff/payout-batches", nil).RequireStatus(http.StatusOK)
	actions := []struct {
		expectedAction, path string
		targetID             uuid.UUID
	}{
		{"answer_ticket", "/staff/tickets/{id}/replies", market.TicketID},
		{"close_ticket", "/staff/tickets/{id}/close", market.TicketID},
		{"hide_review", "/staff/reviews/{id}/hide", market.ReviewID},
		{"restore_review", "/staff/reviews/{id}/restore", market.ReviewID},
		{"suspend_property", "/staff/properties/{id}/suspend", market.Property.ID},
		{"restore_property", "/staff/properties/{id}/restore", market.Property.ID},
		{"cancel_booking", "/staff/bookings/{id}/cancel", booking.ID},
		{"mark_payout_failed", "/staff/payouts/{id}/failed", market.PayoutID},
	}
	for _, action := range actions {
		client.Post(strings.Replace(action.path, "{id}", action.targetID.String(), 1), api.TicketReplyInput{Text: "Done."})

		entry := listAuditEntries(client)[0]
		require.Equal(t, action.expectedAction, entry.Action)
		require.Equal(t, action.targetID, entry.TargetID)
		require.Equal(t, apptest.StaffName, entry.StaffName)
	}
}

func TestRefusedStaffActionLeavesNoAuditEntry(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsStaff()

	client.Post("/staff/tickets/"+uuid.NewString()+"/close", nil).RequireStatus(http.StatusNotFound)

	require.Empty(t, listAuditEntries(client))
}

func TestSuspendedListingIsUnavailableUntilStaffRestoreIt(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsStaff()
	path := "/properties/" + fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB)).ID.String()

	client.Post("/staff"+path+"/suspend", nil).RequireStatus(http.StatusNoContent)
	app.NewClient().Get(path).RequireError(http.StatusNotFound, "listing_unavailable")

	client.Post("/staff"+path+"/restore", nil).RequireStatus(http.StatusNoContent)
	app.NewClient().Get(path).RequireStatus(http.StatusOK)
}

func TestLicenceVerifiedByStaffShowsOnListing(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	property := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB), func(property *model.Property) {
		property.LicenceNumber = "L1234"
	})
	path := "/properties/" + property.ID.String()

	app.SignInAsStaff().Post("/staff"+path+"/verify-licence", api.LicenceVerification{LicenceNumber: "L1234"})

	require.True(t, apptest.Decode[api.Property](app.NewClient().Get(path)).IsLicenceVerified)
}

func TestStaffFindBookingByReferenceInAnyCase(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	booking := app.CreateMarketplace().Booking

	response := app.SignInAsStaff().Get("/staff/bookings?ref=" + strings.ToLower(booking.Ref))

	require.Equal(t, booking.ID, apptest.Decode[api.Booking](response).ID)
}

func TestStaffCancellationRefundsTotal(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	booking := createUpcomingBooking(t, app, app.CreateMarketplace(), model.BookingStatusConfirmed)

	response := app.SignInAsStaff().Post("/staff/bookings/"+booking.ID.String()+"/cancel", nil)

	require.Equal(t, booking.Total, apptest.Decode[api.Booking](response).Refund.Amount)
}

func TestStaffListRefundThatKeepsFailing(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsStaff()
	booking := createUpcomingBooking(t, app, app.CreateMarketplace(), model.BookingStatusConfirmed)
	app.Processor.SetFault(fake.FaultOutage)
	client.Post("/staff/bookings/"+booking.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
	for range 10 {
		app.AdvanceClock(time.Hour)
	}

	refunds := apptest.Decode[api.FailedRefundList](client.Get("/staff/failed-refunds")).Items

	require.Len(t, refunds, 1)
	require.Equal(t, booking.Ref, refunds[0].BookingRef)
}

func TestStaffListCreatedPayoutBatch(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market, client := app.CreateMarketplace(), app.SignInAsStaff()

	client.Post("/staff/payout-batches", nil).RequireStatus(http.StatusOK)

	batches := apptest.Decode[api.PayoutBatchList](client.Get("/staff/payout-batches")).Items
	require.Len(t, batches, 1)
	require.Equal(t, market.Booking.Subtotal, batches[0].Amount)
}

func downloadBankFile(client *apptest.Client) *apptest.Response {
	batch := apptest.Decode[api.PayoutBatch](client.Post("/staff/payout-batches", nil))
	return client.Get("/staff/payout-batches/" + batch.ID.String() + "/csv")
}

func TestBankFileIsAnAttachment(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.CreateMarketplace()

	response := downloadBankFile(app.SignInAsStaff())

	require.Contains(t, string(response.Body), apptest.IBAN)
	require.Regexp(t, `^attachment; filename=.*-1\.csv$`, response.Header.Get("Content-Disposition"))
}

func TestBankFileDownloadIsAudited(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.CreateMarketplace()
	client := app.SignInAsStaff()

	downloadBankFile(client)

	require.Equal(t, "export_payout_batch", listAuditEntries(client)[0].Action)
}
