package payout

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// ErrNoPayoutsToBatch reports that every payout is in a batch or is paused.
var ErrNoPayoutsToBatch = apperror.New(apperror.Conflict, "no_payouts_to_batch")

// isPausedCondition matches a payout with a booking whose property was suspended after scheduling.
const isPausedCondition = `EXISTS (
	SELECT FROM payout_items JOIN bookings ON bookings.id = booking_id
	WHERE payout_id = payouts.id AND ` + isSuspendedCondition + `)`

var newestBatchFirst = database.TimeOrder[model.PayoutBatch]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey: func(batch model.PayoutBatch) database.TimeKey {
		return database.TimeKey{Time: batch.CreatedAt, ID: batch.ID}
	},
}

// CreateBatch puts the payouts that are in no batch in a new one, which freezes
// their bank details.
func (s *Service) CreateBatch(tx *gorm.DB) (model.PayoutBatch, error) {
	var payouts []model.Payout
	err := tx.Clauses(database.ForUpdate).Where("batch_id IS NULL").Not(isPausedCondition).Order("id").Find(&payouts).Error
	if err != nil {
		return model.PayoutBatch{}, fmt.Errorf("lock payouts without a batch: %w", err)
	}
	if len(payouts) == 0 {
		return model.PayoutBatch{}, ErrNoPayoutsToBatch
	}

	batch := model.PayoutBatch{ID: model.NewID(), PayoutCount: len(payouts)}
	for _, payout := range payouts {
		batch.Amount += payout.Amount
	}
	if err := tx.Create(&batch).Error; err != nil {
		return model.PayoutBatch{}, fmt.Errorf("insert payout batch: %w", err)
	}
	if err := tx.Model(&payouts).Update("batch_id", batch.ID).Error; err != nil {
		return model.PayoutBatch{}, fmt.Errorf("assign %d payouts to batch %s: %w", len(payouts), batch.ID, err)
	}
	return batch, nil
}

// ListBatches returns a page of all batches, newest first.
func (s *Service) ListBatches(ctx context.Context, page database.PageRequest) (database.Page[model.PayoutBatch], error) {
	return database.FindPage(s.DB.WithContext(ctx), page, newestBatchFirst)
}
