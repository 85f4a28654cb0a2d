package payout_test

import (
	"bytes"
	"encoding/csv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/payout"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

const (
	firstIBAN  = "OM810180000001299123456"
	secondIBAN = "OM570270000001234567890"
	holderName = "خالد البلوشي"
)

// harness is the app with one owner, who has a property and a bank account.
type harness struct {
	*apptest.App

	t        *testing.T
	owner    model.User
	property model.Property
}

func newHarness(t *testing.T) harness {
	t.Helper()
	h := addOwner(t, apptest.Start(t))
	h.saveBankAccount(firstIBAN, holderName)
	return h
}

// addOwner returns the harness of another owner, who has no bank account.
func addOwner(t *testing.T, app *apptest.App) harness {
	t.Helper()
	owner := fixture.CreateUser(t, app.DB)
	return harness{App: app, t: t, owner: owner, property: fixture.CreateProperty(t, app.DB, owner)}
}

func (h harness) saveBankAccount(iban, name string) {
	_, err := h.Payouts.SaveBankAccount(h.t.Context(), h.owner.ID, payout.BankAccountInput{IBAN: iban, HolderName: name})
	require.NoError(h.t, err)
}

// createPayableBooking creates a booking that checked out exactly 24 hours ago.
func (h harness) createPayableBooking(subtotal int64, overrides ...func(*model.Booking)) model.Booking {
	setDefaults := func(booking *model.Booking) {
		booking.Status, booking.Subtotal = model.BookingStatusCompleted, subtotal
		booking.CheckOutAt = h.Clock.Now().Add(-24 * time.Hour)
	}
	overrides = append([]func(*model.Booking){setDefaults}, overrides...)
	return fixture.CreateBooking(h.t, h.DB, h.property, fixture.CreateUser(h.t, h.DB), overrides...)
}

// schedulePayouts runs the daily job and returns all the owner's payouts, newest first.
func (h harness) schedulePayouts() []model.Payout {
	require.NoError(h.t, h.Payouts.SchedulePayouts(h.t.Context()))
	page, err := h.Payouts.ListPayouts(h.t.Context(), h.owner.ID, database.PageRequest{Limit: 100})
	require.NoError(h.t, err)
	return page.Items
}

func (h harness) createPayout(amount int64) model.Payout {
	h.createPayableBooking(amount)
	return h.schedulePayouts()[0]
}

func (h harness) createBatchedPayout(amount int64) model.Payout {
	scheduled := h.createPayout(amount)
	h.createBatch()
	return scheduled
}

func (h harness) createBatch() model.PayoutBatch {
	batch, err := h.Payouts.CreateBatch(h.DB)
	require.NoError(h.t, err)
	return batch
}

// exportRecords returns the rows of a batch's CSV, without the header.
func (h harness) exportRecords(batch model.PayoutBatch) [][]string {
	file, err := h.Payouts.ExportBatch(h.DB, batch.ID)
	require.NoError(h.t, err)
	records, err := csv.NewReader(bytes.NewReader(file.Content)).ReadAll()
	require.NoError(h.t, err)
	return records[1:]
}

func (h harness) markPaid(batched model.Payout) model.Payout {
	paid, err := h.Payouts.MarkPaid(h.DB, batched.ID)
	require.NoError(h.t, err)
	return paid
}

func (h harness) markFailed(batched model.Payout) {
	_, err := h.Payouts.MarkFailed(h.DB, batched.ID)
	require.NoError(h.t, err)
}

func (h harness) setPropertyStatus(status model.PropertyStatus) {
	require.NoError(h.t, h.DB.Model(&h.property).Update("status", status).Error)
}

func (h harness) getSummary() payout.Summary {
	summary, err := h.Payouts.GetSummary(h.t.Context(), h.owner.ID)
	require.NoError(h.t, err)
	return summary
}

func (h harness) countNotifications(kind model.NotificationKind) int {
	return fixture.CountRows[model.Notification](h.t, h.DB.Where("user_id = ? AND kind = ?", h.owner.ID, kind))
}
