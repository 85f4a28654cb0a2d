// Package jobs triggers periodic functions through asynq. The functions read
// their work from PostgreSQL, so a lost or repeated trigger is harmless.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"golang.org/x/sync/semaphore"

	"areesh/server/internal/model"
)

const (
	// A job that waits for an unresponsive provider outlasts its triggers. Without
	// this limit on each instance, its runs would take the workers of every other job.
	maxConcurrentRuns = 4
	// An idle worker polls its queue at this interval; asynq's default is one second.
	pollInterval = 100 * time.Millisecond
	// Every instance has a scheduler. While a job is queued or running, other
	// triggers of it are dropped, for at most this long in case its instance died.
	deduplicationPeriod = 5 * time.Second
	jobTimeout          = 5 * time.Minute
)

// Job is a periodic function. It must be safe to run repeatedly and concurrently.
type Job struct {
	Name string
	// Schedule is "@every 10s" or a cron expression in Asia/Muscat.
	Schedule string
	Run      func(ctx context.Context) error
}

// Run schedules and executes jobs on the named queue until ctx ends.
func Run(ctx context.Context, redisURL, queueName string, jobs []Job) error {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{
		Location: model.Muscat,
		LogLevel: asynq.WarnLevel,
		Logger:   queueLogger{},
	})
	worker := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       maxConcurrentRuns * len(jobs),
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: pollInterval,
		LogLevel:          asynq.WarnLevel,
		Logger:            queueLogger{},
	})

	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		handlers.Handle(job.Name, newHandler(job))
		_, err := scheduler.Register(job.Schedule, asynq.NewTask(job.Name, nil),
			asynq.Queue(queueName), asynq.Unique(deduplicationPeriod), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
	}

	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// newHandler reports no failure to asynq, because the next trigger is the retry.
func newHandler(job Job) asynq.HandlerFunc {
	runs := semaphore.NewWeighted(maxConcurrentRuns)
	return func(ctx context.Context, _ *asynq.Task) error {
		if !runs.TryAcquire(1) {
			return nil
		}
		defer runs.Release(1)
		if err := job.Run(ctx); err != nil {
			slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}
