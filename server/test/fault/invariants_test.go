package fault_test

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/dev/fake"
)

const soldDatesQuery = `
	SELECT start_date + night_index AS date, id AS booking_id
	FROM bookings, generate_series(0, end_date - start_date - 1) AS night_index
	WHERE status = 'confirmed'`

const ledgerQuery = `
	SELECT ref AS booking_ref, payments.amount, coalesce(refunds.amount, 0) AS refund_amount
	FROM payments
	JOIN bookings ON bookings.id = payments.booking_id
	LEFT JOIN refunds ON payment_id = payments.id AND completed_at IS NOT NULL
	WHERE payments.status IN ('authorised', 'refunded')`

// assertInvariants waits for the background work, and then checks what must hold after any fault.
func (w *workload) assertInvariants() {
	require.Eventually(w.t, func() bool {
		w.skipOutboxDelays()
		return w.isSettled()
	}, waitTimeout, pollInterval, "background work did not resume after the fault")

	assert.ElementsMatch(w.t, w.outcomes, w.listActualOutcomes(), "acknowledged and stored bookings differ")
	assert.ElementsMatch(w.t, w.messageIDs, selectRows[uuid.UUID](w.cluster, "SELECT id FROM messages"),
		"acknowledged and stored messages differ")
	assert.ElementsMatch(w.t, w.processor.ListCharges(), selectRows[fake.Charge](w.cluster, ledgerQuery),
		"ledgers of the processor and the database differ")
	w.assertEachDateIsSoldOnce()
	w.assertEachConfirmationIsNotifiedOnce()
}

// listActualOutcomes takes each booking's status from the database, and its net charge from the processor.
func (w *workload) listActualOutcomes() []outcome {
	netChargeByRef := map[string]int64{}
	for _, charge := range w.processor.ListCharges() {
		netChargeByRef[charge.BookingRef] += charge.Amount - charge.RefundAmount
	}
	outcomes := selectRows[outcome](w.cluster, "SELECT ref AS booking_ref, status FROM bookings")
	for index := range outcomes {
		outcomes[index].NetCharge = netChargeByRef[outcomes[index].BookingRef]
	}
	return outcomes
}

// assertEachDateIsSoldOnce relies on the primary key of blocked_days, which has each date at most once.
func (w *workload) assertEachDateIsSoldOnce() {
	const selectDatesFrom = "SELECT concat_ws(' ', date, booking_id) FROM "
	assert.ElementsMatch(w.t,
		selectRows[string](w.cluster, selectDatesFrom+"("+soldDatesQuery+") AS sold_dates"),
		selectRows[string](w.cluster, selectDatesFrom+"blocked_days"),
		"dates of confirmed bookings and blocked dates differ")
}

func (w *workload) assertEachConfirmationIsNotifiedOnce() {
	assert.ElementsMatch(w.t,
		selectRows[string](w.cluster, "SELECT id FROM bookings WHERE confirmed_at IS NOT NULL"),
		selectRows[string](w.cluster, "SELECT target ->> 'bookingId' FROM notifications WHERE template = 'owner_booking_confirmed'"),
		"confirmations and the owner's notifications differ")
}
