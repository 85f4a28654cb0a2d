package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"areesh/server/internal/model"
)

// step is an action that the replay runs with the clock set to runAt.
type step struct {
	runAt time.Time
	run   func(ctx context.Context) error
}

func (s *seeder) scheduleStep(runAt time.Time, run func(ctx context.Context) error) {
	s.steps = append(s.steps, step{runAt: runAt, run: run})
}

// runSteps runs the scheduled steps in chronological order.
func (s *seeder) runSteps(ctx context.Context) error {
	slices.SortStableFunc(s.steps, func(first, second step) int { return first.runAt.Compare(second.runAt) })
	for _, step := range s.steps {
		s.app.Clock.Advance(s.app.Clock.Until(step.runAt))
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("run step at %s: %w", step.runAt.Format(time.RFC3339), err)
		}
	}
	return s.app.RunJobs(ctx)
}

// getDate returns the date that is dayOffset days after today.
func (s *seeder) getDate(dayOffset int) model.Date {
	return model.GetMuscatDate(s.endTime).AddDays(dayOffset)
}
