package payment

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/mail"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
	"areesh/server/internal/notification"
)

// RefundFailureThreshold is the failure count at which a refund is reported to support.
const RefundFailureThreshold = 5

// RefundTask is the outbox task that sends a refund to the processor.
type RefundTask struct {
	RefundID uuid.UUID `json:"refundId"`
}

// Kind implements outbox.Task.
func (RefundTask) Kind() string { return "send_refund" }

// FailedRefund is a pending refund that has reached RefundFailureThreshold.
type FailedRefund struct {
	model.Refund

	BookingRef string
}

// RequestRefund records a refund of payment in tx. The outbox sends it after the commit.
func (s *Service) RequestRefund(tx *gorm.DB, payment model.Payment, amount int64, reason model.RefundReason) error {
	refund := model.Refund{ID: model.NewID(), PaymentID: payment.ID, BookingID: payment.BookingID, Reason: reason, Amount: amount}
	if err := tx.Create(&refund).Error; err != nil {
		return fmt.Errorf("insert refund of payment %s: %w", payment.ID, err)
	}
	if err := tx.Model(&payment).Update("refund_amount", amount).Error; err != nil {
		return fmt.Errorf("set refund amount of payment %s: %w", payment.ID, err)
	}
	return s.Outbox.Enqueue(tx, RefundTask{RefundID: refund.ID})
}

// SendRefund handles a RefundTask. The refund's ID makes the processor ignore a repeated call.
func (s *Service) SendRefund(ctx context.Context, task RefundTask) error {
	db := s.DB.WithContext(ctx)
	refund, err := database.FindByID[model.Refund](db, task.RefundID)
	if err != nil || refund.CompletedAt != nil {
		return err
	}
	processorErr := s.Processor.RefundPayment(ctx, refund.PaymentID, refund.ID, refund.Amount)

	return errors.Join(processorErr, db.Transaction(func(tx *gorm.DB) error {
		refund, err := database.LockByID[model.Refund](tx, task.RefundID)
		if err != nil || refund.CompletedAt != nil {
			return err
		}
		booking, err := database.FindByID[model.Booking](tx, refund.BookingID)
		if err != nil {
			return err
		}
		if processorErr != nil {
			return s.recordRefundFailure(tx, refund, booking, processorErr)
		}
		return s.completeRefund(tx, refund, booking)
	}))
}

// ListFailedRefunds returns the refunds that keep failing, oldest first.
func (s *Service) ListFailedRefunds(ctx context.Context, request database.PageRequest) (database.Page[FailedRefund], error) {
	query := s.DB.WithContext(ctx).Table("refunds").
		Select("refunds.*, (SELECT ref FROM bookings WHERE bookings.id = booking_id) AS booking_ref").
		Where("completed_at IS NULL AND failure_count >= ?", RefundFailureThreshold)
	return database.FindPage(query, request, database.TimeOrder[FailedRefund]{
		TimeColumn:  "created_at",
		IDColumn:    "id",
		IsAscending: true,
		GetKey: func(refund FailedRefund) database.TimeKey {
			return database.TimeKey{Time: refund.CreatedAt, ID: refund.ID}
		},
	})
}

func (s *Service) completeRefund(tx *gorm.DB, refund model.Refund, booking model.Booking) error {
	if err := tx.Model(&refund).Update("completed_at", s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("complete refund %s: %w", refund.ID, err)
	}
	if err := tx.Model(&model.Payment{ID: refund.PaymentID}).Update("status", model.PaymentStatusRefunded).Error; err != nil {
		return fmt.Errorf("mark payment %s as refunded: %w", refund.PaymentID, err)
	}
	if err := s.Outbox.Enqueue(tx, event.NewBookingChanged(booking.ID, booking.PropertyID, booking.GuestID, booking.OwnerID)); err != nil {
		return err
	}
	input := notification.NewGuestInput(booking, notification.RefundIssued)
	input.Amount = refund.Amount
	if refund.Reason == model.RefundReasonLatePayment {
		input.Template = notification.LatePaymentRefunded
	}
	return s.Notifications.Notify(tx, input)
}

func (s *Service) recordRefundFailure(tx *gorm.DB, refund model.Refund, booking model.Booking, cause error) error {
	failure := model.Refund{FailureCount: refund.FailureCount + 1, LastError: cause.Error()}
	if err := tx.Model(&refund).Updates(failure).Error; err != nil {
		return fmt.Errorf("record failure of refund %s: %w", refund.ID, err)
	}
	if failure.FailureCount != RefundFailureThreshold {
		return nil
	}
	return s.Outbox.Enqueue(tx, mail.Message{
		To:      s.SupportEmail,
		Subject: fmt.Sprintf("Refund for booking %s keeps failing", booking.Ref),
		Text: fmt.Sprintf(
			"The card processor has not accepted the refund of %s %s for booking %s after %d attempts.\n"+
				"The server keeps retrying it, so do not also refund it by hand.\n\nPayment ID: %s\nRefund ID: %s\nLast error: %s\n",
			money.Currency, money.Format(refund.Amount), booking.Ref, failure.FailureCount,
			refund.PaymentID, refund.ID, failure.LastError),
	})
}
