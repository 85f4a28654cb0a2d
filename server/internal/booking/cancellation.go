package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/payment"
	"areesh/server/internal/pricing"
)

// RefundQuote is the outcome of cancelling a booking now.
type RefundQuote struct {
	Status       model.BookingStatus
	PaidAmount   int64
	RefundAmount int64
}

// GetRefundQuote returns what the guest gets back if userID, the guest or the owner, cancels now.
func (s *Service) GetRefundQuote(ctx context.Context, userID, bookingID uuid.UUID) (RefundQuote, error) {
	booking, err := s.findParticipantBooking(ctx, userID, bookingID)
	if err != nil {
		return RefundQuote{}, err
	}
	return quoteRefund(booking, userID, s.Clock.Now())
}

// CancelBooking cancels a booking as its guest or owner. It fails with
// ErrBookingChanged unless the status and refund are the ones that the user was shown.
func (s *Service) CancelBooking(
	ctx context.Context, userID, bookingID uuid.UUID, expectedStatus model.BookingStatus, expectedRefundAmount int64,
) (Detail, error) {
	if _, err := s.findParticipantBooking(ctx, userID, bookingID); err != nil {
		return Detail{}, err
	}
	err := s.updateBooking(ctx, bookingID, func(tx *gorm.DB, booking *model.Booking) error {
		if booking.Status != expectedStatus {
			return ErrBookingChanged.WithDetail("status %s differs from expectedStatus %s", booking.Status, expectedStatus)
		}
		quote, err := quoteRefund(*booking, userID, s.Clock.Now())
		if err != nil {
			return err
		}
		if quote.RefundAmount != expectedRefundAmount {
			return ErrBookingChanged.WithDetail("refund %d differs from expectedRefundAmount %d", quote.RefundAmount, expectedRefundAmount)
		}
		return s.cancelAndRefund(tx, booking, getCancellationEvent(*booking, userID), quote.RefundAmount)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetBooking(ctx, userID, bookingID)
}

// CancelAsStaff cancels a confirmed or completed booking that is in no payout, and refunds its total.
func (s *Service) CancelAsStaff(tx *gorm.DB, bookingID uuid.UUID) (Detail, error) {
	err := lockAndUpdate(tx, bookingID, func(tx *gorm.DB, booking *model.Booking) error {
		// The payout job locks the booking too, so the booking cannot enter a payout after this check.
		var payoutCount int64
		err := tx.Model(&model.PayoutItem{}).Where("booking_id = ? AND NOT is_released", bookingID).Count(&payoutCount).Error
		if err != nil {
			return fmt.Errorf("count payouts of booking %s: %w", bookingID, err)
		}
		if payoutCount > 0 {
			return ErrInPayout.WithDetail("booking %s is in a payout", bookingID)
		}
		return s.cancelAndRefund(tx, booking, model.BookingEventCancelledStaff, booking.Total)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.findDetail(tx, tx.Where("bookings.id = ?", bookingID), uuid.Nil)
}

func (s *Service) findParticipantBooking(ctx context.Context, userID, bookingID uuid.UUID) (model.Booking, error) {
	return database.FindByID[model.Booking](filterByParticipant(s.DB.WithContext(ctx), userID), bookingID)
}

func quoteRefund(booking model.Booking, userID uuid.UUID, now time.Time) (RefundQuote, error) {
	if !canCancel(booking, userID, now) {
		return RefundQuote{}, ErrNotCancellable.WithDetail("user %s cannot cancel booking %s with status %s", userID, booking.ID, booking.Status)
	}
	if booking.IsUnpaid() {
		return RefundQuote{Status: booking.Status}, nil
	}
	refundAmount := booking.Total
	if userID == booking.GuestID {
		refundAmount = pricing.CalculateRefund(booking.CancelPolicy, booking.Subtotal, booking.CheckInAt, now)
	}
	return RefundQuote{Status: booking.Status, PaidAmount: booking.Total, RefundAmount: refundAmount}, nil
}

func getCancellationEvent(booking model.Booking, userID uuid.UUID) model.BookingEventKind {
	if userID == booking.GuestID {
		return model.BookingEventCancelledGuest
	}
	return model.BookingEventCancelledOwner
}

func (s *Service) cancelAndRefund(tx *gorm.DB, booking *model.Booking, kind model.BookingEventKind, refundAmount int64) error {
	booking.RefundAmount = refundAmount
	if err := s.endBooking(tx, booking, kind); err != nil {
		return err
	}
	if refundAmount > 0 {
		charge, err := payment.FindLatest(tx.Where("status = ?", model.PaymentStatusAuthorised), booking.ID)
		if err != nil {
			return err
		}
		if err := s.Payments.RequestRefund(tx, charge, refundAmount, model.RefundReasonCancellation); err != nil {
			return err
		}
	}
	inputs := []notification.Input{notification.NewGuestInput(*booking, notification.BookingCancelled)}
	// An owner is notified of a request or a confirmation, but never of an unpaid instant hold.
	if booking.RequestExpiresAt != nil || booking.ConfirmedAt != nil {
		inputs = append(inputs, notification.NewOwnerInput(*booking, notification.BookingCancelledForOwner))
	}
	return s.sendNotifications(tx, inputs...)
}
