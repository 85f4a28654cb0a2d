package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/jobs"
	"areesh/server/test/testdb"
)

func TestFailedJobRunsAgainAtNextTrigger(t *testing.T) {
	t.Parallel()
	_, queueName := testdb.OpenRedis(t)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var runCount atomic.Int64
	job := jobs.Job{Name: "fail", Schedule: "@every 1s", Run: func(context.Context) error {
		if runCount.Add(1) == 2 {
			cancel()
		}
		return errors.New("simulated failure")
	}}

	require.NoError(t, jobs.Run(ctx, testdb.GetRedisURL(), queueName, []jobs.Job{job}))

	require.GreaterOrEqual(t, runCount.Load(), int64(2))
}

func TestInvalidScheduleIsReportedWithJobName(t *testing.T) {
	t.Parallel()
	_, queueName := testdb.OpenRedis(t)

	err := jobs.Run(t.Context(), testdb.GetRedisURL(), queueName, []jobs.Job{{Name: "expire_holds", Schedule: "often"}})

	require.ErrorContains(t, err, `schedule job expire_holds at "often"`)
}
