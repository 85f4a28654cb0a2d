package model

import (
	"time"

	"github.com/google/uuid"
)

// TicketCategory is the subject of a support ticket.
type TicketCategory string

// Ticket categories.
const (
	TicketCategoryInquiry          TicketCategory = "inquiry"
	TicketCategoryPaymentTechnical TicketCategory = "payment_technical"
	TicketCategoryComplaint        TicketCategory = "complaint"
	TicketCategorySuggestion       TicketCategory = "suggestion"
)

// TicketStatus is open while the user wrote last, and answered while staff did.
type TicketStatus string

// Ticket statuses.
const (
	TicketStatusOpen     TicketStatus = "open"
	TicketStatusAnswered TicketStatus = "answered"
	TicketStatusClosed   TicketStatus = "closed"
)

// SupportTicket is a user's question or complaint.
type SupportTicket struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// ClientID is the app's idempotency key.
	ClientID  *uuid.UUID
	Category  TicketCategory
	Status    TicketStatus
	Text      string
	BookingID *uuid.UUID
	// PropertyID and ReviewID identify reported content.
	PropertyID *uuid.UUID
	ReviewID   *uuid.UUID
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// TicketReply is a later message in a support ticket.
type TicketReply struct {
	ID       uuid.UUID
	TicketID uuid.UUID
	// ClientID is the sender's idempotency key.
	ClientID    *uuid.UUID
	IsFromStaff bool
	Text        string
	CreatedAt   time.Time
}
