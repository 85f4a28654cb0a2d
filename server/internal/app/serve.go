package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"areesh/server/internal/jobs"
)

// shutdownTimeout exceeds the timeout of an ordinary request.
const shutdownTimeout = 20 * time.Second

// Serve runs the HTTP server, the workers and the periodic jobs until ctx ends,
// and then waits for the requests and jobs in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error { return jobs.Run(ctx, a.Config.RedisURL, a.Config.RedisPrefix, a.jobs) })
	return group.Wait()
}

// RunWorkers runs the workers until ctx ends.
func (a *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, worker := range a.workers {
		group.Go(func() error { return worker(ctx) })
	}
	return group.Wait()
}

// RunJobs runs every periodic job once, whatever its schedule, and then the
// outbox tasks that are due.
func (a *App) RunJobs(ctx context.Context) error {
	var errs []error
	for _, job := range a.jobs {
		if err := job.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(append(errs, a.Outbox.ProcessDue(ctx))...)
}

// scheduleJob registers a periodic job. See jobs.Job for the format of schedule.
func (a *App) scheduleJob(name, schedule string, run func(ctx context.Context) error) {
	a.jobs = append(a.jobs, jobs.Job{Name: name, Schedule: schedule, Run: run})
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		// A photo upload on a slow mobile connection needs minutes.
		ReadTimeout:    2 * time.Minute,
		WriteTimeout:   3 * time.Minute,
		MaxHeaderBytes: 32 << 10,
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
