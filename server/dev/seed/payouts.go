package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// schedulePayouts runs the jobs daily, which completes stays and creates their
// payouts. Staff transfer them weekly, so the latest ones are still scheduled.
func (s *seeder) schedulePayouts() {
	for dayOffset := 1 - historyDayCount; dayOffset < 0; dayOffset++ {
		noon := s.getDate(dayOffset).In(model.Muscat).Add(12 * time.Hour)
		s.scheduleStep(noon, s.app.RunJobs)
		if dayOffset%7 == -4 {
			s.scheduleStep(noon, s.payScheduledPayouts)
		}
	}
}

func (s *seeder) payScheduledPayouts(ctx context.Context) error {
	return s.app.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var payoutIDs []uuid.UUID
		err := tx.Model(&model.Payout{}).Where("status = ?", model.PayoutScheduled).Pluck("id", &payoutIDs).Error
		if err != nil || len(payoutIDs) == 0 {
			return err
		}
		if _, err := s.app.Payouts.CreateBatch(tx); err != nil {
			return err
		}
		for _, payoutID := range payoutIDs {
			if _, err := s.app.Payouts.MarkPaid(tx, payoutID); err != nil {
				return err
			}
		}
		return nil
	})
}
