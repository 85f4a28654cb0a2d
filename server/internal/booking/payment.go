package booking

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/calendar"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
	"areesh/server/internal/notification"
	"areesh/server/internal/payment"
)

const arrivalReminderLeadTime = 24 * time.Hour

// SessionCancellationTask is the outbox task that calls CancelPaymentSession.
type SessionCancellationTask struct {
	BookingID uuid.UUID `json:"bookingId"`
}

// Kind implements outbox.Task.
func (SessionCancellationTask) Kind() string { return "cancel_payment_session" }

// CreatePayment returns the URL of the hosted card form for a booking of guestID.
// While a session is open, it returns that session's URL.
func (s *Service) CreatePayment(ctx context.Context, guestID, bookingID uuid.UUID, locale model.Locale) (string, error) {
	url, err := s.openPaymentSession(ctx, guestID, bookingID, locale)
	if errors.Is(err, payment.ErrSessionFinished) {
		// The previous attempt had ended without a callback, and has now been applied.
		return s.openPaymentSession(ctx, guestID, bookingID, locale)
	}
	return url, err
}

// SyncPayment reads a pending payment from the processor and applies its result once.
// The webhook, the return URL, polling and hold expiry all end here.
func (s *Service) SyncPayment(ctx context.Context, paymentID uuid.UUID) error {
	attempt, err := database.FindByID[model.Payment](s.DB.WithContext(ctx), paymentID)
	if err != nil || attempt.Status != model.PaymentStatusPending {
		return err
	}
	session, err := s.Payments.GetSession(ctx, attempt)
	if err != nil || session.Status == payment.SessionPending {
		return err
	}
	return s.updateBooking(ctx, attempt.BookingID, func(tx *gorm.DB, booking *model.Booking) error {
		isFirstSync, err := payment.RecordResult(tx, paymentID, session)
		switch {
		case err != nil || !isFirstSync:
			return err
		case session.Status != payment.SessionAuthorised:
			return s.publishChange(tx, *booking)
		case !hasTransition(*booking, model.BookingEventConfirmed):
			return s.Payments.RequestRefund(tx, attempt, session.Amount, model.RefundReasonLatePayment)
		case session.Amount != booking.Total || session.Currency != money.Currency:
			return s.Payments.RequestRefund(tx, attempt, session.Amount, model.RefundReasonAmountMismatch)
		default:
			return s.confirmBooking(tx, booking)
		}
	})
}

// HandlePaymentReturn syncs the payment whose card form the guest has left, and returns its
// booking's ID and Ref. A processor outage does not keep the guest from returning to the app.
func (s *Service) HandlePaymentReturn(ctx context.Context, paymentID uuid.UUID) (model.Booking, error) {
	if err := ignoreProcessorOutage(ctx, s.SyncPayment(ctx, paymentID)); err != nil {
		return model.Booking{}, err
	}
	query := s.DB.WithContext(ctx).Select("id", "ref").Where("id = (SELECT booking_id FROM payments WHERE id = ?)", paymentID)
	return database.FindOne[model.Booking](query)
}

// HandlePaymentWebhook syncs the payment that a correctly signed webhook names.
func (s *Service) HandlePaymentWebhook(ctx context.Context, body []byte, signature string) error {
	paymentID, err := s.Payments.Processor.VerifyWebhook(body, signature)
	if err != nil {
		return apperror.ErrUnauthenticated.WithDetail("verify webhook: %v", err)
	}
	return s.SyncPayment(ctx, paymentID)
}

// CancelPaymentSession closes any open session of a booking and applies its result,
// which is a charge if the guest paid first.
func (s *Service) CancelPaymentSession(ctx context.Context, bookingID uuid.UUID) error {
	attempt, err := payment.FindPending(s.DB.WithContext(ctx), bookingID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.Payments.CancelSession(ctx, attempt.ID); err != nil {
		return err
	}
	return s.SyncPayment(ctx, attempt.ID)
}

// openPaymentSession commits the payment row before it calls the processor, so that every session is polled.
func (s *Service) openPaymentSession(ctx context.Context, guestID, bookingID uuid.UUID, locale model.Locale) (string, error) {
	var booking model.Booking
	var attempt model.Payment
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if booking, err = database.LockByID[model.Booking](tx.Where("guest_id = ?", guestID), bookingID); err != nil {
			return err
		}
		if err := checkPayable(booking, s.Clock.Now()); err != nil {
			return err
		}
		attempt, err = payment.FindOrCreatePending(tx, booking)
		return err
	})
	if err != nil {
		return "", err
	}
	url, err := s.Payments.OpenSession(ctx, attempt, booking.Ref, locale)
	if errors.Is(err, payment.ErrSessionFinished) {
		return "", cmp.Or(s.SyncPayment(ctx, attempt.ID), err)
	}
	return url, err
}

func checkPayable(booking model.Booking, now time.Time) error {
	switch {
	case canPay(booking, now):
		return nil
	case booking.Status == model.BookingStatusAwaitingPayment || booking.Status == model.BookingStatusExpired:
		return ErrHoldExpired.WithDetail("booking %s is past its deadline", booking.ID)
	default:
		return ErrBookingChanged.WithDetail("booking %s with status %s is not payable", booking.ID, booking.Status)
	}
}

func (s *Service) confirmBooking(tx *gorm.DB, booking *model.Booking) error {
	now := s.Clock.Now()
	booking.ConfirmedAt = &now
	if reminderDueAt := booking.CheckInAt.Add(-arrivalReminderLeadTime); reminderDueAt.After(now) {
		booking.ReminderDueAt = &reminderDueAt
	}
	if err := s.applyEvent(tx, booking, model.BookingEventConfirmed); err != nil {
		return err
	}
	if err := calendar.ConfirmDates(tx, *booking); err != nil {
		return err
	}
	if err := s.declineOverlappingRequests(tx, *booking); err != nil {
		return err
	}
	ownerInput := notification.NewOwnerInput(*booking, notification.BookingConfirmedForOwner)
	ownerInput.SendSMS = !booking.StartDate.After(model.GetMuscatDate(now))
	return s.sendNotifications(tx, notification.NewGuestInput(*booking, notification.BookingConfirmed), ownerInput)
}

// ignoreProcessorOutage logs and discards the one error from which polling recovers.
func ignoreProcessorOutage(ctx context.Context, err error) error {
	if errors.Is(err, payment.ErrProcessorUnavailable) {
		slog.WarnContext(ctx, "payment sync deferred", "error", err)
		return nil
	}
	return err
}
