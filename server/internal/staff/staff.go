// Package staff authenticates support staff and records their actions in an audit log.
package staff

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/booking"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/payout"
	"areesh/server/internal/property"
	"areesh/server/internal/publishing"
	"areesh/server/internal/review"
	"areesh/server/internal/support"
)

// Service performs staff actions. In each method, actor is the caller's token.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Bookings   *booking.Service
	Payouts    *payout.Service
	Publishing *publishing.Service
	Support    *support.Service
}

// AnswerTicket replies to a ticket and notifies its author.
func (s *Service) AnswerTicket(
	ctx context.Context, actor model.StaffToken, ticketID uuid.UUID, input support.ReplyInput,
) (support.Thread, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "answer_ticket", ticketID), func(tx *gorm.DB) (support.Thread, error) {
		return s.Support.ReplyAsStaff(tx, ticketID, input)
	})
}

// CloseTicket closes a ticket.
func (s *Service) CloseTicket(ctx context.Context, actor model.StaffToken, ticketID uuid.UUID) (support.Thread, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "close_ticket", ticketID), func(tx *gorm.DB) (support.Thread, error) {
		return s.Support.CloseTicket(tx, ticketID)
	})
}

// HideReview removes a review from its property's list and rating.
func (s *Service) HideReview(ctx context.Context, actor model.StaffToken, reviewID uuid.UUID) error {
	return runAudited(ctx, s.DB, newEntry(actor, "hide_review", reviewID), func(tx *gorm.DB) error {
		return review.SetHidden(tx, reviewID, true)
	})
}

// RestoreReview undoes HideReview.
func (s *Service) RestoreReview(ctx context.Context, actor model.StaffToken, reviewID uuid.UUID) error {
	return runAudited(ctx, s.DB, newEntry(actor, "restore_review", reviewID), func(tx *gorm.DB) error {
		return review.SetHidden(tx, reviewID, false)
	})
}

// SuspendProperty withdraws a listing and pauses its payouts.
func (s *Service) SuspendProperty(ctx context.Context, actor model.StaffToken, propertyID uuid.UUID) error {
	return runAudited(ctx, s.DB, newEntry(actor, "suspend_property", propertyID), func(tx *gorm.DB) error {
		return s.Publishing.Suspend(tx, propertyID)
	})
}

// RestoreProperty lifts a suspension.
func (s *Service) RestoreProperty(ctx context.Context, actor model.StaffToken, propertyID uuid.UUID) error {
	return runAudited(ctx, s.DB, newEntry(actor, "restore_property", propertyID), func(tx *gorm.DB) error {
		return s.Publishing.Restore(tx, propertyID)
	})
}

// VerifyLicence marks licenceNumber as verified, if it is still the listing's number.
func (s *Service) VerifyLicence(ctx context.Context, actor model.StaffToken, propertyID uuid.UUID, licenceNumber string) error {
	return runAudited(ctx, s.DB, newEntry(actor, "verify_licence", propertyID), func(tx *gorm.DB) error {
		return property.VerifyLicence(tx, propertyID, licenceNumber, s.Clock.Now())
	})
}

// CancelBooking cancels a booking that is in no payout, with a full refund.
func (s *Service) CancelBooking(ctx context.Context, actor model.StaffToken, bookingID uuid.UUID) (booking.Detail, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "cancel_booking", bookingID), func(tx *gorm.DB) (booking.Detail, error) {
		return s.Bookings.CancelAsStaff(tx, bookingID)
	})
}

// CreatePayoutBatch batches the payouts that are in no batch.
func (s *Service) CreatePayoutBatch(ctx context.Context, actor model.StaffToken) (model.PayoutBatch, error) {
	// The entry's target exists only after the action.
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (model.PayoutBatch, error) {
		batch, err := s.Payouts.CreateBatch(tx)
		if err != nil {
			return model.PayoutBatch{}, err
		}
		return batch, insertEntry(tx, newEntry(actor, "create_payout_batch", batch.ID))
	})
}

// ExportPayoutBatch returns the bank transfer file. It is audited because the file has full IBANs.
func (s *Service) ExportPayoutBatch(ctx context.Context, actor model.StaffToken, batchID uuid.UUID) (payout.BatchFile, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "export_payout_batch", batchID), func(tx *gorm.DB) (payout.BatchFile, error) {
		return s.Payouts.ExportBatch(tx, batchID)
	})
}

// MarkPayoutPaid records that the bank paid a payout.
func (s *Service) MarkPayoutPaid(ctx context.Context, actor model.StaffToken, payoutID uuid.UUID) (model.Payout, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "mark_payout_paid", payoutID), func(tx *gorm.DB) (model.Payout, error) {
		return s.Payouts.MarkPaid(tx, payoutID)
	})
}

// MarkPayoutFailed records that the bank rejected a payout.
func (s *Service) MarkPayoutFailed(ctx context.Context, actor model.StaffToken, payoutID uuid.UUID) (model.Payout, error) {
	return runAuditedWithResult(ctx, s.DB, newEntry(actor, "mark_payout_failed", payoutID), func(tx *gorm.DB) (model.Payout, error) {
		return s.Payouts.MarkFailed(tx, payoutID)
	})
}
