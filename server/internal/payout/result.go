package payout

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// Errors of MarkPaid and MarkFailed.
var (
	ErrNotInBatch  = apperror.New(apperror.Conflict, "payout_not_in_batch")
	ErrStatusFinal = apperror.New(apperror.Conflict, "payout_status_final")
)

// MarkPaid records that the bank transferred a payout.
func (s *Service) MarkPaid(tx *gorm.DB, payoutID uuid.UUID) (model.Payout, error) {
	result := model.Payout{Status: model.PayoutPaid, PaidAt: new(s.Clock.Now())}
	return s.recordResult(tx, payoutID, result, notification.PayoutPaid)
}

// MarkFailed records that the bank refused a payout, and releases its bookings for the next one.
func (s *Service) MarkFailed(tx *gorm.DB, payoutID uuid.UUID) (model.Payout, error) {
	return s.recordResult(tx, payoutID, model.Payout{Status: model.PayoutFailed}, notification.PayoutFailed)
}

// recordResult applies the non-zero fields of result to a scheduled payout in a batch.
func (s *Service) recordResult(
	tx *gorm.DB, payoutID uuid.UUID, result model.Payout, template notification.Template,
) (model.Payout, error) {
	owner, err := database.FindOne[model.User](
		tx.Clauses(database.ForUpdate).Where("id = (SELECT owner_id FROM payouts WHERE id = ?)", payoutID))
	if err != nil {
		return model.Payout{}, err
	}
	payout, err := database.LockByID[model.Payout](tx.Preload("Items"), payoutID)
	if err != nil {
		return model.Payout{}, err
	}
	if payout.BatchID == nil {
		return model.Payout{}, ErrNotInBatch.WithDetail("payout %s has no batch", payoutID)
	}
	if payout.Status != model.PayoutScheduled {
		return model.Payout{}, ErrStatusFinal.WithDetail("payout %s has status %s", payoutID, payout.Status)
	}

	if err := tx.Model(&payout).Omit("Items").Updates(result).Error; err != nil {
		return model.Payout{}, fmt.Errorf("set status of payout %s to %s: %w", payoutID, result.Status, err)
	}
	if result.Status == model.PayoutFailed {
		if err := tx.Exec("UPDATE payout_items SET is_released = true WHERE payout_id = ?", payoutID).Error; err != nil {
			return model.Payout{}, fmt.Errorf("release bookings of payout %s: %w", payoutID, err)
		}
	}
	if err := s.notifyOwner(tx, payout, template); err != nil {
		return model.Payout{}, err
	}
	return payout, s.resumeErasure(tx, owner)
}
