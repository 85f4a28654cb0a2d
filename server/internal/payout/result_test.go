package payout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/payout"
)

func TestMarkPaidRecordsTheTime(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	paid := h.markPaid(h.createBatchedPayout(100_000))

	assert.Equal(t, model.PayoutPaid, paid.Status)
	assert.Equal(t, new(h.Clock.Now()), paid.PaidAt)
}

func TestOwnerIsNotifiedOfEachResult(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.markPaid(h.createBatchedPayout(100_000))
	h.markFailed(h.createBatchedPayout(100_000))

	assert.Equal(t, 1, h.countNotifications(model.NotificationPayoutPaid))
	assert.Equal(t, 1, h.countNotifications(model.NotificationPayoutFailed))
}

func TestBookingsOfAFailedPayoutEnterTheNextOne(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.markFailed(h.createBatchedPayout(100_000))

	assert.Equal(t, int64(120_000), h.createPayout(20_000).Amount)
}

func TestBookingsOfAPaidPayoutEnterNoOther(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.markPaid(h.createBatchedPayout(100_000))

	assert.Len(t, h.schedulePayouts(), 1)
}

func TestPaidAndFailedAreFinal(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	paid, failed := h.createBatchedPayout(100_000), h.createBatchedPayout(100_000)
	h.markPaid(paid)
	h.markFailed(failed)

	_, markFailedErr := h.Payouts.MarkFailed(h.DB, paid.ID)
	_, markPaidErr := h.Payouts.MarkPaid(h.DB, failed.ID)

	require.ErrorIs(t, markFailedErr, payout.ErrStatusFinal)
	require.ErrorIs(t, markPaidErr, payout.ErrStatusFinal)
}

func TestPayoutOutsideABatchCannotBeMarked(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	_, err := h.Payouts.MarkPaid(h.DB, h.createPayout(100_000).ID)

	assert.ErrorIs(t, err, payout.ErrNotInBatch)
}

func TestUnknownPayoutIsNotFound(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	_, err := h.Payouts.MarkPaid(h.DB, model.NewID())

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
