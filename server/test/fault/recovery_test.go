package fault_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/test/sockettest"
)

func TestKilledInstanceLosesNothing(t *testing.T) {
	t.Parallel()
	w := newWorkload(startCluster(t))

	w.runRound(w.first.kill)
	w.first.start()
	w.runRound(w.second.kill)

	w.assertInvariants()
}

func TestRedisThatRestartsEmptyLosesNothing(t *testing.T) {
	t.Parallel()
	w := newWorkload(startCluster(t))

	w.runRound(w.redis.kill)
	w.runRound(w.redis.start)

	w.assertInvariants()
}

func TestDroppedDatabaseConnectionsLoseNothing(t *testing.T) {
	t.Parallel()
	w := newWorkload(startCluster(t))
	dropConnections := func() {
		require.NotEmpty(t, selectRows[bool](w.cluster, `
			SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`))
	}

	w.runRound(dropConnections)
	w.runRound(dropConnections)

	w.assertInvariants()
}

func TestProcessorTimeoutAfterItActedLosesNothing(t *testing.T) {
	t.Parallel()
	w := newWorkload(startCluster(t))
	var timeoutCount atomic.Int64
	waitForTimeout := func(ctx context.Context) {
		timeoutCount.Add(1)
		<-ctx.Done()
	}

	w.runRound(func() {
		for _, route := range processorRoutes {
			w.processor.delayNextResponse(route, waitForTimeout)
		}
	})

	w.assertInvariants()
	assert.Equal(t, int64(len(processorRoutes)), timeoutCount.Load())
}

func TestChatResumesAfterRedisRestart(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	firstSocket := sockettest.Connect(t, c.first.getURL(), c.owner.Token)
	secondSocket := sockettest.Connect(t, c.second.getURL(), c.owner.Token)

	c.redis.kill()
	c.redis.start()

	firstSocket.RequireClosed()
	secondSocket.RequireClosed()
	assertMessageCrossesInstances(t, c)
}

func TestRefundSurvivesProcessorOutageAndRestart(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	g := c.newGuest()
	held, err := g.createHold(t.Context(), newStay(0))
	require.NoError(t, err)
	_, err = g.payBooking(t.Context(), held)
	require.NoError(t, err)
	refundAmount := held.Subtotal / 2

	c.processor.SetFault(fake.FaultOutage)
	require.NoError(t, g.cancelBooking(t.Context(), held, api.BookingStatusConfirmed, refundAmount))
	hasRefundFailed := func() bool { return c.hasNoRows("SELECT FROM refunds WHERE failure_count = 0") }
	require.Eventually(t, hasRefundFailed, waitTimeout, pollInterval)
	c.first.kill()
	c.second.kill()
	failedCallCount := c.processor.countCalls(refundRoute)
	c.processor.SetFault(fake.NoFault)
	c.skipOutboxDelays()
	c.first.start()
	c.second.start()
	c.waitUntilSettled()

	assert.Equal(t, []fake.Charge{{BookingRef: held.Ref, Amount: held.Total, RefundAmount: refundAmount}}, c.processor.ListCharges())
	assert.Equal(t, failedCallCount+1, c.processor.countCalls(refundRoute))
}
