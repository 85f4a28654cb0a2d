// Package payment records payments and refunds, and calls the card processor.
// What a payment means for its booking is decided in package booking.
package payment

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/outbox"
)

var paymentStatusBySessionStatus = map[SessionStatus]model.PaymentStatus{
	SessionPending:    model.PaymentStatusPending,
	SessionAuthorised: model.PaymentStatusAuthorised,
	SessionRefused:    model.PaymentStatusRefused,
	SessionClosed:     model.PaymentStatusCancelled,
}

var specificRefusalReasons = []model.RefusalReason{
	model.RefusalReasonInsufficientFunds, model.RefusalReasonCardExpired, model.RefusalReasonAuthenticationFailed,
}

// Service opens and cancels payment sessions, and sends refunds.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Processor     Processor
	Outbox        *outbox.Service
	Notifications *notification.Service
	PublicURL     string
	SupportEmail  string
}

// FindLatest returns the newest payment of a booking, or apperror.ErrNotFound. A new attempt
// starts only after the previous one has failed, so a pending or confirming payment is the newest.
func FindLatest(db *gorm.DB, bookingID uuid.UUID) (model.Payment, error) {
	return database.FindOne[model.Payment](db.Where("booking_id = ?", bookingID).Order("created_at DESC, id DESC"))
}

// FindPending returns the pending payment of a booking, or apperror.ErrNotFound.
func FindPending(db *gorm.DB, bookingID uuid.UUID) (model.Payment, error) {
	return database.FindOne[model.Payment](filterPending(db).Where("booking_id = ?", bookingID))
}

// ListPendingIDs returns the ID of every pending payment.
func ListPendingIDs(db *gorm.DB) ([]uuid.UUID, error) {
	var paymentIDs []uuid.UUID
	if err := filterPending(db).Pluck("id", &paymentIDs).Error; err != nil {
		return nil, fmt.Errorf("select pending payments: %w", err)
	}
	return paymentIDs, nil
}

// FindOrCreatePending returns the pending payment of booking, which the caller has locked.
func FindOrCreatePending(tx *gorm.DB, booking model.Booking) (model.Payment, error) {
	payment, err := FindPending(tx, booking.ID)
	if !errors.Is(err, apperror.ErrNotFound) {
		return payment, err
	}
	payment = model.Payment{ID: model.NewID(), BookingID: booking.ID, Status: model.PaymentStatusPending, Amount: booking.Total}
	if err := tx.Create(&payment).Error; err != nil {
		return model.Payment{}, fmt.Errorf("insert payment of booking %s: %w", booking.ID, err)
	}
	return payment, nil
}

// RecordResult stores the final state of a session in its payment. It returns
// false if the payment is no longer pending, so that each result is applied once.
func RecordResult(tx *gorm.DB, paymentID uuid.UUID, session Session) (bool, error) {
	result := filterPending(tx).Where("id = ?", paymentID).Updates(model.Payment{
		Status:        paymentStatusBySessionStatus[session.Status],
		PSPReference:  session.Reference,
		Amount:        session.Amount,
		RefusalReason: getRefusalReason(session),
	})
	if result.Error != nil {
		return false, fmt.Errorf("record result of payment %s: %w", paymentID, result.Error)
	}
	return result.RowsAffected == 1, nil
}

func getRefusalReason(session Session) model.RefusalReason {
	if session.Status != SessionRefused {
		return ""
	}
	if reason := model.RefusalReason(session.RefusalReason); slices.Contains(specificRefusalReasons, reason) {
		return reason
	}
	return model.RefusalReasonCardDeclined
}

// filterPending has the status as a literal, so that a prepared statement can use the partial index.
func filterPending(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Payment{}).Where("status = 'pending'")
}
