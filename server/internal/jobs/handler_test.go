package jobs

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestStalledJobOccupiesALimitedNumberOfWorkers(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		handler := newHandler(Job{Name: "stalled", Run: func(ctx context.Context) error {
			<-ctx.Done()
			return nil
		}})
		var busyWorkerCount atomic.Int64

		for range 3 * maxConcurrentRuns {
			busyWorkerCount.Add(1)
			go func() {
				defer busyWorkerCount.Add(-1)
				_ = handler(t.Context(), nil)
			}()
		}
		synctest.Wait()

		assert.EqualValues(t, maxConcurrentRuns, busyWorkerCount.Load())
	})
}
