// Package booking runs the booking process, from the request or hold to completion or cancellation.
// transition.go has its states, and docs/booking-rules.md describes them.
package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/outbox"
	"areesh/server/internal/payment"
	"areesh/server/internal/property"
)

// Conflicts with the current state of a booking, its guest or its property.
var (
	ErrBookingChanged   = apperror.New(apperror.Conflict, "booking_changed")
	ErrPriceChanged     = apperror.New(apperror.Conflict, "price_changed")
	ErrOwnProperty      = apperror.New(apperror.Conflict, "own_property_booking")
	ErrHoldLimit        = apperror.New(apperror.Conflict, "hold_limit")
	ErrGuestAtHoldLimit = apperror.New(apperror.Conflict, "guest_at_hold_limit")
	ErrRequestLimit     = apperror.New(apperror.Conflict, "request_limit")
	ErrHoldExpired      = apperror.New(apperror.Conflict, "hold_expired")
	ErrRequestExpired   = apperror.New(apperror.Conflict, "request_expired")
	ErrNotCancellable   = apperror.New(apperror.Conflict, "booking_not_cancellable")
	ErrInPayout         = apperror.New(apperror.Conflict, "booking_in_payout")
)

// Service creates, changes and lists bookings.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Outbox        *outbox.Service
	Notifications *notification.Service
	Payments      *payment.Service
	// HoldDuration applies to an instant booking, and ApprovalHoldDuration to an approved request.
	HoldDuration         time.Duration
	ApprovalHoldDuration time.Duration
}

// bookingUpdate changes a booking in the transaction that has locked it.
type bookingUpdate func(tx *gorm.DB, booking *model.Booking) error

// updateBooking runs update in a new transaction.
func (s *Service) updateBooking(ctx context.Context, bookingID uuid.UUID, update bookingUpdate) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return lockAndUpdate(tx, bookingID, update)
	})
}

// lockAndUpdate locks the booking's property, then the booking, and runs update.
// The property lock serialises all changes to one property's bookings and dates.
func lockAndUpdate(tx *gorm.DB, bookingID uuid.UUID, update bookingUpdate) error {
	booking, err := database.FindByID[model.Booking](tx.Select("property_id"), bookingID)
	if err != nil {
		return err
	}
	if _, err := property.LockProperty(tx.Select("id"), booking.PropertyID); err != nil {
		return err
	}
	if booking, err = database.LockByID[model.Booking](tx, bookingID); err != nil {
		return err
	}
	return update(tx, &booking)
}

// lockAndUpdateAll applies lockAndUpdate to each booking that query selects.
func lockAndUpdateAll(tx, query *gorm.DB, update bookingUpdate) error {
	bookingIDs, err := listBookingIDs(query.Order("property_id, id"))
	if err != nil {
		return err
	}
	for _, bookingID := range bookingIDs {
		if err := lockAndUpdate(tx, bookingID, update); err != nil {
			return err
		}
	}
	return nil
}

func listBookingIDs(query *gorm.DB) ([]uuid.UUID, error) {
	var bookingIDs []uuid.UUID
	if err := query.Model(&model.Booking{}).Pluck("id", &bookingIDs).Error; err != nil {
		return nil, fmt.Errorf("select booking IDs: %w", err)
	}
	return bookingIDs, nil
}

func filterUnpaid(db *gorm.DB) *gorm.DB {
	return db.Where("status IN ('requested', 'awaiting_payment')")
}

func filterByParticipant(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Where("bookings.guest_id = ? OR bookings.owner_id = ?", userID, userID)
}

func (s *Service) sendNotifications(tx *gorm.DB, inputs ...notification.Input) error {
	for _, input := range inputs {
		if err := s.Notifications.Notify(tx, input); err != nil {
			return err
		}
	}
	return nil
}
