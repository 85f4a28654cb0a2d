package payout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

func TestPayableBookingsOfAnOwnerEnterOnePayout(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000)
	h.createPayableBooking(32_050)
	otherOwner := addOwner(t, h.App)
	otherOwner.saveBankAccount(secondIBAN, holderName)
	otherOwner.createPayableBooking(7_000)

	payouts := h.schedulePayouts()

	require.Len(t, payouts, 1)
	assert.Equal(t, int64(132_050), payouts[0].Amount)
	assert.Len(t, payouts[0].Items, 2)
}

func TestBookingIsNotPayableUntil24HoursAfterCheckOut(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000, func(booking *model.Booking) { booking.CheckOutAt = booking.CheckOutAt.Add(time.Second) })

	assert.Empty(t, h.schedulePayouts())
}

func TestGuestCancellationEarnsWhatWasNotRefunded(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000, func(booking *model.Booking) {
		booking.Status, booking.ConfirmedAt, booking.RefundAmount = model.BookingStatusCancelledGuest, new(h.Clock.Now()), 40_000
	})

	assert.Equal(t, int64(60_000), h.schedulePayouts()[0].Amount)
}

func TestFullyRefundedBookingEarnsNothing(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000, func(booking *model.Booking) {
		booking.Status, booking.ConfirmedAt, booking.RefundAmount = model.BookingStatusCancelledOwner, new(h.Clock.Now()), 105_000
	})

	assert.Empty(t, h.schedulePayouts())
}

func TestBookingThatWasNeverConfirmedEarnsNothing(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000, func(booking *model.Booking) { booking.Status = model.BookingStatusCancelledGuest })

	assert.Empty(t, h.schedulePayouts())
}

func TestConcurrentJobsScheduleABookingOnce(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000)

	var jobs errgroup.Group
	for range 4 {
		jobs.Go(func() error { return h.Payouts.SchedulePayouts(t.Context()) })
	}

	require.NoError(t, jobs.Wait())
	assert.Len(t, h.schedulePayouts(), 1)
	assert.Equal(t, 1, h.countNotifications(model.NotificationPayoutScheduled))
}

func TestEarningsWaitForABankAccount(t *testing.T) {
	t.Parallel()
	h := addOwner(t, apptest.Start(t))
	h.createPayableBooking(100_000)
	require.Empty(t, h.schedulePayouts())

	h.saveBankAccount(firstIBAN, holderName)

	assert.Len(t, h.schedulePayouts(), 1)
}

func TestEarningsWaitWhileThePropertyIsSuspended(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000)
	h.setPropertyStatus(model.PropertyStatusSuspended)
	require.Empty(t, h.schedulePayouts())

	h.setPropertyStatus(model.PropertyStatusPublished)

	assert.Len(t, h.schedulePayouts(), 1)
}
