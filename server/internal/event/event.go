// Package event carries live updates to every server instance through Redis.
package event

import (
	"time"

	"github.com/google/uuid"

	"areesh/server/internal/model"
)

// Event is a live update for the devices of UserIDs. Exactly one other field is set.
//
// It is also an outbox task: enqueue it in a transaction to publish it after the commit.
type Event struct {
	UserIDs []uuid.UUID `json:"userIds"`

	MessageCreated      *model.Message       `json:"messageCreated,omitempty"`
	ConversationRead    *ConversationRead    `json:"conversationRead,omitempty"`
	NotificationCreated *NotificationCreated `json:"notificationCreated,omitempty"`
	BookingChanged      *BookingChanged      `json:"bookingChanged,omitempty"`
	SessionRevoked      *SessionRevoked      `json:"sessionRevoked,omitempty"`
}

// Kind implements outbox.Task.
func (Event) Kind() string { return "publish_event" }

// ConversationRead reports that a participant has read a message and all older ones.
type ConversationRead struct {
	ConversationID   uuid.UUID `json:"conversationId"`
	ReaderID         uuid.UUID `json:"readerId"`
	MessageID        uuid.UUID `json:"messageId"`
	MessageCreatedAt time.Time `json:"messageCreatedAt"`
}

// NotificationCreated reports a new inbox entry. Locale is the recipient's language.
type NotificationCreated struct {
	Notification model.Notification `json:"notification"`
	Locale       model.Locale       `json:"locale"`
}

// BookingChanged reports that cached copies of a booking are stale.
type BookingChanged struct {
	BookingID  uuid.UUID `json:"bookingId"`
	PropertyID uuid.UUID `json:"propertyId"`
}

// SessionRevoked reports a sign-out. A nil SessionID means all of the user's sessions.
type SessionRevoked struct {
	SessionID *uuid.UUID `json:"sessionId,omitempty"`
}

// NewBookingChanged returns the event that tells both sides to reload a booking.
func NewBookingChanged(bookingID, propertyID, guestID, ownerID uuid.UUID) Event {
	return Event{
		UserIDs:        []uuid.UUID{guestID, ownerID},
		BookingChanged: &BookingChanged{BookingID: bookingID, PropertyID: propertyID},
	}
}

// NewSessionRevoked returns the event that closes the sockets of one session.
func NewSessionRevoked(userID, sessionID uuid.UUID) Event {
	return Event{UserIDs: []uuid.UUID{userID}, SessionRevoked: &SessionRevoked{SessionID: &sessionID}}
}

// NewAllSessionsRevoked returns the event that closes every socket of a user.
func NewAllSessionsRevoked(userID uuid.UUID) Event {
	return Event{UserIDs: []uuid.UUID{userID}, SessionRevoked: &SessionRevoked{}}
}
