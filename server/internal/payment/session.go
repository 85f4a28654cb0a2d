package payment

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

// The server routes that the processor calls. ReturnPath is followed by a payment ID.
const (
	ReturnPath  = "/payments/return/"
	WebhookPath = "/payments/webhook"
)

var (
	// ErrProcessorUnavailable reports a processor call whose outcome is unknown.
	ErrProcessorUnavailable = apperror.New(apperror.Unavailable, "payment_unavailable")
	// ErrSessionFinished reports that a payment's session is in a final state.
	ErrSessionFinished = apperror.New(apperror.Conflict, "payment_session_finished")
)

// OpenSession returns the URL of the hosted card form of a pending payment, or ErrSessionFinished.
func (s *Service) OpenSession(ctx context.Context, payment model.Payment, bookingRef string, locale model.Locale) (string, error) {
	session, err := s.Processor.CreateSession(ctx, payment.ID, SessionRequest{
		BookingRef: bookingRef,
		Amount:     payment.Amount,
		Currency:   money.Currency,
		Locale:     string(locale),
		ReturnURL:  fmt.Sprintf("%s%s%s?lang=%s", s.PublicURL, ReturnPath, payment.ID, locale),
		WebhookURL: s.PublicURL + WebhookPath,
	})
	if err != nil {
		return "", ErrProcessorUnavailable.WithDetail("create session of payment %s: %v", payment.ID, err)
	}
	result := filterPending(s.DB.WithContext(ctx)).Where("id = ?", payment.ID).Update("psp_reference", session.Reference)
	if result.Error != nil {
		return "", fmt.Errorf("store session reference of payment %s: %w", payment.ID, result.Error)
	}
	if result.RowsAffected == 0 || session.Status != SessionPending {
		return "", ErrSessionFinished.WithDetail("payment %s is no longer pending", payment.ID)
	}
	return session.URL, nil
}

// GetSession reads the session of payment. One that has not been created yet counts as pending.
func (s *Service) GetSession(ctx context.Context, payment model.Payment) (Session, error) {
	session, err := s.Processor.GetSession(ctx, payment.ID)
	if errors.Is(err, ErrSessionNotFound) && payment.PSPReference == "" {
		return Session{Status: SessionPending}, nil
	}
	if err != nil {
		return Session{}, ErrProcessorUnavailable.WithDetail("get session of payment %s: %v", payment.ID, err)
	}
	return session, nil
}

// CancelSession makes a payment's card form unusable. The card may have been
// charged first, so the caller reads the session afterwards.
func (s *Service) CancelSession(ctx context.Context, paymentID uuid.UUID) error {
	err := s.Processor.CancelSession(ctx, paymentID)
	if errors.Is(err, ErrSessionNotFound) {
		return s.cancelUnopenedPayment(ctx, paymentID)
	}
	if err != nil {
		return ErrProcessorUnavailable.WithDetail("cancel session of payment %s: %v", paymentID, err)
	}
	return nil
}

// cancelUnopenedPayment may run concurrently with OpenSession. If it updates the row first,
// OpenSession withholds the URL. Otherwise the payment stays pending and is still polled.
func (s *Service) cancelUnopenedPayment(ctx context.Context, paymentID uuid.UUID) error {
	unopenedPayment := filterPending(s.DB.WithContext(ctx)).Where("id = ? AND psp_reference = ''", paymentID)
	if err := unopenedPayment.Update("status", model.PaymentStatusCancelled).Error; err != nil {
		return fmt.Errorf("cancel payment %s: %w", paymentID, err)
	}
	return nil
}
