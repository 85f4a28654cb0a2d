package payout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/internal/payout"
	"areesh/server/test/fixture"
)

func TestBalanceCountsEachEarningOnce(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.markPaid(h.createBatchedPayout(1_000))
	h.createBatchedPayout(200)
	h.markFailed(h.createBatchedPayout(30))
	fixture.CreateBooking(t, h.DB, h.property, fixture.CreateUser(t, h.DB), func(future *model.Booking) { future.Subtotal = 4 })

	expected := payout.Balance{UpcomingAmount: 34, ScheduledAmount: 200, PaidAmount: 1_000}
	assert.Equal(t, expected, h.getSummary().Balance)
}

func TestPaidPayoutCountsInTheOmaniMonthOfItsPayment(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayout(20_000)
	paidInMay := h.createBatchedPayout(100_000)

	h.Clock.Advance(h.Clock.Until(time.Date(2027, time.May, 1, 0, 30, 0, 0, model.Muscat)))
	h.markPaid(paidInMay)

	assert.Equal(t, []payout.MonthTotal{
		{FirstDate: fixture.ParseDate("2026-12-01")},
		{FirstDate: fixture.ParseDate("2027-01-01")},
		{FirstDate: fixture.ParseDate("2027-02-01")},
		{FirstDate: fixture.ParseDate("2027-03-01")},
		{FirstDate: fixture.ParseDate("2027-04-01"), ScheduledAmount: 20_000},
		{FirstDate: fixture.ParseDate("2027-05-01"), PaidAmount: 100_000},
	}, h.getSummary().Months)
}
