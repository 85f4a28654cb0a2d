package outbox

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"areesh/server/internal/model"
)

const (
	// batchSize is the number of tasks that one worker leases and runs concurrently.
	batchSize      = 8
	handlerTimeout = 30 * time.Second
	// leaseDuration exceeds handlerTimeout, so only the task of a stopped process is leased twice.
	leaseDuration = time.Minute
	minRetryDelay = 5 * time.Second
	maxRetryDelay = time.Hour
)

const leaseQuery = `
	WITH due AS (
		SELECT id FROM outbox_tasks
		WHERE next_attempt_at <= ?
		ORDER BY next_attempt_at, id
		LIMIT ?
		FOR UPDATE SKIP LOCKED
	)
	UPDATE outbox_tasks
	SET attempt_count = attempt_count + 1, next_attempt_at = ?
	FROM due
	WHERE outbox_tasks.id = due.id
	RETURNING outbox_tasks.*`

// ProcessDue runs tasks until none is due. A handler's error reschedules its task; only database
// errors are returned. Any number of workers may call it concurrently.
func (s *Service) ProcessDue(ctx context.Context) error {
	for {
		rows, err := s.leaseDueTasks(ctx)
		if err != nil || len(rows) == 0 {
			return err
		}
		var group errgroup.Group
		for _, row := range rows {
			group.Go(func() error { return s.processTask(ctx, row) })
		}
		if err := group.Wait(); err != nil {
			return fmt.Errorf("record outbox task result: %w", err)
		}
	}
}

func (s *Service) leaseDueTasks(ctx context.Context) ([]model.OutboxTask, error) {
	now := s.Clock.Now()
	var rows []model.OutboxTask
	err := s.DB.WithContext(ctx).Raw(leaseQuery, now, batchSize, now.Add(leaseDuration)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lease outbox tasks: %w", err)
	}
	return rows, nil
}

func (s *Service) processTask(ctx context.Context, row model.OutboxTask) error {
	handlerErr := s.runHandler(ctx, row)

	// The result is recorded during a shutdown too, so that a finished task is not repeated.
	db := s.DB.WithContext(context.WithoutCancel(ctx))
	if handlerErr == nil {
		return db.Delete(&row).Error
	}

	logger := slog.With("kind", row.Kind, "taskId", row.ID, "attempt", row.AttemptCount, "error", handlerErr)
	if limit := s.handlers[row.Kind].maxAttempts; limit != UnlimitedAttempts && row.AttemptCount >= limit {
		logger.ErrorContext(ctx, "outbox task discarded after its last attempt")
		return db.Delete(&row).Error
	}
	logger.WarnContext(ctx, "outbox task failed")
	return db.Model(&row).Updates(model.OutboxTask{
		NextAttemptAt: s.Clock.Now().Add(calculateRetryDelay(row.AttemptCount)),
		LastError:     handlerErr.Error(),
	}).Error
}

func (s *Service) runHandler(ctx context.Context, row model.OutboxTask) (err error) {
	registered, isRegistered := s.handlers[row.Kind]
	if !isRegistered {
		return fmt.Errorf("no handler is registered for kind %q", row.Kind)
	}
	// An unrecovered panic would terminate every instance that leases this task.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("handler panicked: %v", value)
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	return registered.run(ctx, row)
}

func calculateRetryDelay(attemptCount int) time.Duration {
	delay := minRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}
