package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrSessionNotFound reports that the processor has no session for a payment ID.
var ErrSessionNotFound = errors.New("payment session not found")

// Processor is a card processor with a hosted card form.
//
// Sessions are addressed by our payment ID and refunds by our refund ID, so every call is
// idempotent and can be repeated after a timeout, even if the processor has already acted.
type Processor interface {
	// CreateSession opens the session of a payment, or returns the existing one.
	CreateSession(ctx context.Context, paymentID uuid.UUID, request SessionRequest) (Session, error)
	GetSession(ctx context.Context, paymentID uuid.UUID) (Session, error)
	// CancelSession closes a pending session. It does not change a session in a final state.
	CancelSession(ctx context.Context, paymentID uuid.UUID) error
	RefundPayment(ctx context.Context, paymentID, refundID uuid.UUID, amount int64) error
	// VerifyWebhook checks the signature of a webhook body and returns the payment ID in it.
	VerifyWebhook(body []byte, signature string) (uuid.UUID, error)
}

// SessionStatus is the processor's state of a session. Only SessionPending is not final.
type SessionStatus string

// The states of a session.
const (
	SessionPending    SessionStatus = "pending"
	SessionAuthorised SessionStatus = "authorised"
	SessionRefused    SessionStatus = "refused"
	SessionClosed     SessionStatus = "closed"
)

// SessionRequest describes the charge that a hosted card form collects.
type SessionRequest struct {
	BookingRef string `json:"bookingRef"`
	Amount     int64  `json:"amount"`
	Currency   string `json:"currency"`
	Locale     string `json:"locale"`
	ReturnURL  string `json:"returnUrl"`
	WebhookURL string `json:"webhookUrl"`
}

// Session is the processor's record of a payment.
type Session struct {
	Reference     string        `json:"reference"`
	URL           string        `json:"url"`
	Status        SessionStatus `json:"status"`
	Amount        int64         `json:"amount"`
	Currency      string        `json:"currency"`
	RefusalReason string        `json:"refusalReason,omitempty"`
}
