package outbox

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

var errProviderDown = errors.New("provider is down")

type testTask struct {
	Index int `json:"index"`
}

func (testTask) Kind() string { return "test" }

// harness has a handler for testTask that records its calls and returns handlerErr.
type harness struct {
	service    *Service
	clock      *clockwork.FakeClock
	handlerErr error

	mutex sync.Mutex
	tasks []Task
}

func newHarness(t *testing.T, maxAttempts int) *harness {
	t.Helper()
	clock := testdb.NewClock()
	h := &harness{service: &Service{DB: testdb.Open(t, clock), Clock: clock}, clock: clock}
	Register(h.service, maxAttempts, func(_ context.Context, task testTask) error {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.tasks = append(h.tasks, task)
		return h.handlerErr
	})
	return h
}

func (h *harness) enqueueTasks(t *testing.T, tasks ...Task) {
	t.Helper()
	require.NoError(t, h.service.Enqueue(h.service.DB, tasks...))
}

func (h *harness) processAfter(t *testing.T, delay time.Duration) {
	t.Helper()
	h.clock.Advance(delay)
	require.NoError(t, h.service.ProcessDue(t.Context()))
}

func TestSuccessfulTaskRunsOnce(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	h.enqueueTasks(t, testTask{Index: 7})

	h.processAfter(t, 0)
	h.processAfter(t, maxRetryDelay)

	assert.Equal(t, []Task{testTask{Index: 7}}, h.tasks)
}

func TestTaskOfARolledBackTransactionNeverRuns(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	require.Error(t, h.service.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, h.service.Enqueue(tx, testTask{}))
		return errors.New("roll back")
	}))

	h.processAfter(t, 0)

	assert.Empty(t, h.tasks)
}

func TestFailedTaskWaitsForItsRetryDelay(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	h.handlerErr = errProviderDown
	h.enqueueTasks(t, testTask{})

	h.processAfter(t, 0)
	h.processAfter(t, minRetryDelay-time.Second)

	assert.Len(t, h.tasks, 1)
}

func TestTaskIsDiscardedAfterMaxAttempts(t *testing.T) {
	t.Parallel()
	h := newHarness(t, 2)
	h.handlerErr = errProviderDown
	h.enqueueTasks(t, testTask{})

	for range 3 {
		h.processAfter(t, maxRetryDelay)
	}

	assert.Len(t, h.tasks, 2)
}

func TestTaskOfAStoppedWorkerRunsWhenItsLeaseExpires(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	h.enqueueTasks(t, testTask{})
	_, err := h.service.leaseDueTasks(t.Context())
	require.NoError(t, err)

	h.processAfter(t, leaseDuration-time.Second)
	require.Empty(t, h.tasks)
	h.processAfter(t, time.Second)

	assert.Len(t, h.tasks, 1)
}

func TestConcurrentWorkersRunEachTaskOnce(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	expectedTasks := make([]Task, 10*batchSize)
	for index := range expectedTasks {
		expectedTasks[index] = testTask{Index: index}
	}
	h.enqueueTasks(t, expectedTasks...)

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return h.service.ProcessDue(t.Context()) })
	}

	require.NoError(t, workers.Wait())
	assert.ElementsMatch(t, expectedTasks, h.tasks)
}

func TestTaskWithoutAHandlerIsKept(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	clear(h.service.handlers)
	h.enqueueTasks(t, testTask{})

	h.processAfter(t, 0)

	assert.Equal(t, 1, fixture.CountRows[model.OutboxTask](t, h.service.DB))
}

func TestPanicInAHandlerIsRecordedAsAFailure(t *testing.T) {
	t.Parallel()
	h := newHarness(t, UnlimitedAttempts)
	Register(h.service, UnlimitedAttempts, func(context.Context, testTask) error { panic("nil map") })
	h.enqueueTasks(t, testTask{})

	h.processAfter(t, 0)

	var row model.OutboxTask
	require.NoError(t, h.service.DB.Take(&row).Error)
	assert.Equal(t, "handler panicked: nil map", row.LastError)
}

func TestRetryDelayDoublesUpToOneHour(t *testing.T) {
	t.Parallel()
	expectedDelays := map[int]time.Duration{1: 5 * time.Second, 2: 10 * time.Second, 5: 80 * time.Second, 100: time.Hour}
	for attemptCount, expected := range expectedDelays {
		assert.Equal(t, expected, calculateRetryDelay(attemptCount), "attempt count %d", attemptCount)
	}
}
