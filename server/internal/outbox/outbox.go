// Package outbox stores side effects in the transaction that causes them, and runs each at
// least once after that transaction commits.
package outbox

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// UnlimitedAttempts is the maxAttempts of a task that is retried until it succeeds.
const UnlimitedAttempts = 0

// Task is a struct that describes one side effect. It is stored as JSON.
type Task interface {
	// Kind selects the handler. It is called on the zero value too.
	Kind() string
}

// Service enqueues and runs tasks.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock

	handlers map[string]handler
}

type handler struct {
	maxAttempts int
	run         func(context.Context, model.OutboxTask) error
}

// Register sets the handler for tasks of type T. A task that has failed maxAttempts times is
// discarded. Register every handler before the first call to ProcessDue.
func Register[T Task](s *Service, maxAttempts int, handle func(context.Context, T) error) {
	if s.handlers == nil {
		s.handlers = map[string]handler{}
	}
	var zero T
	s.handlers[zero.Kind()] = handler{
		maxAttempts: maxAttempts,
		run: func(ctx context.Context, row model.OutboxTask) error {
			var task T
			if err := json.Unmarshal(row.Payload, &task); err != nil {
				return fmt.Errorf("decode payload: %w", err)
			}
			return handle(ctx, task)
		},
	}
}

// Enqueue stores tasks in tx. They are due as soon as tx commits.
func (s *Service) Enqueue(tx *gorm.DB, tasks ...Task) error {
	if len(tasks) == 0 {
		return nil
	}
	now := s.Clock.Now()
	rows := make([]model.OutboxTask, len(tasks))
	for index, task := range tasks {
		payload, err := json.Marshal(task)
		if err != nil {
			return fmt.Errorf("encode outbox task of kind %q: %w", task.Kind(), err)
		}
		rows[index] = model.OutboxTask{Kind: task.Kind(), Payload: payload, NextAttemptAt: now, CreatedAt: now}
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d outbox tasks: %w", len(rows), err)
	}
	return nil
}
