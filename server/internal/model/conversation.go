package model

import (
	"time"

	"github.com/google/uuid"
)

// Conversation is the chat between one guest and the owner of one property.
type Conversation struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	GuestID    uuid.UUID
	OwnerID    uuid.UUID
	// LastMessageAt equals the CreatedAt of the newest message.
	LastMessageAt *time.Time
	CreatedAt     time.Time
}

// GetPeerID returns the participant who is not userID.
func (c Conversation) GetPeerID(userID uuid.UUID) uuid.UUID {
	if userID == c.GuestID {
		return c.OwnerID
	}
	return c.GuestID
}

// Message is one chat message.
type Message struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	SenderID       uuid.UUID
	RecipientID    uuid.UUID
	// ClientID is chosen by the sender's device, and identifies a repeated send.
	ClientID uuid.UUID
	// Text is empty after the sender has deleted their account.
	Text         string
	ContainsIBAN bool
	IsRead       bool
	// CreatedAt is unique within the conversation, and orders its messages.
	CreatedAt time.Time
}
