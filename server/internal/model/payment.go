package model

import (
	"time"

	"github.com/google/uuid"
)

// PaymentStatus is the state of one attempt to pay for a booking.
type PaymentStatus string

// Payment statuses. A cancelled payment is a session that closed without a charge.
const (
	PaymentStatusPending    PaymentStatus = "pending"
	PaymentStatusAuthorised PaymentStatus = "authorised"
	PaymentStatusRefused    PaymentStatus = "refused"
	PaymentStatusCancelled  PaymentStatus = "cancelled"
	PaymentStatusRefunded   PaymentStatus = "refunded"
)

// RefusalReason is why the processor refused a card.
type RefusalReason string

// Refusal reasons.
const (
	RefusalReasonCardDeclined         RefusalReason = "card_declined"
	RefusalReasonInsufficientFunds    RefusalReason = "insufficient_funds"
	RefusalReasonCardExpired          RefusalReason = "card_expired"
	RefusalReasonAuthenticationFailed RefusalReason = "authentication_failed"
)

// Payment is one attempt to pay for a booking, and one session at the processor.
type Payment struct {
	ID        uuid.UUID
	BookingID uuid.UUID
	Status    PaymentStatus
	// PSPReference is the processor's identifier. It is empty until the session is known to exist.
	PSPReference  string
	Amount        int64
	RefundAmount  int64
	RefusalReason RefusalReason
	CreatedAt     time.Time
}

// RefundReason is why a charge is returned.
type RefundReason string

// Refund reasons.
const (
	RefundReasonCancellation   RefundReason = "cancellation"
	RefundReasonLatePayment    RefundReason = "late_payment"
	RefundReasonAmountMismatch RefundReason = "amount_mismatch"
)

// Refund returns all or part of a payment. A payment has at most one.
type Refund struct {
	ID        uuid.UUID
	PaymentID uuid.UUID
	BookingID uuid.UUID
	Reason    RefundReason
	Amount    int64
	// FailureCount and LastError describe the attempts that the processor did not accept.
	FailureCount int
	LastError    string
	CreatedAt    time.Time
	// CompletedAt is nil until the processor accepts the refund.
	CompletedAt *time.Time
}
