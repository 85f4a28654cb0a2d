// Package chat stores the conversations between guests and owners.
package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/property"
	"areesh/server/internal/ratelimit"
)

// ErrOwnProperty reports an owner who opens a conversation with their own property.
var ErrOwnProperty = apperror.New(apperror.Conflict, "own_property_chat")

// Service opens conversations and stores their messages.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Events        *event.Bus
	Notifications *notification.Service
	Limiter       *ratelimit.Limiter
	// MessageLimit applies to each sender.
	MessageLimit ratelimit.Limit
}

// OpenForProperty returns a guest's conversation about a property. It creates
// one only while the property is published.
func (s *Service) OpenForProperty(ctx context.Context, guestID, propertyID uuid.UUID) (Summary, error) {
	db := s.DB.WithContext(ctx)
	existing, err := findSummaryByGuest(db, guestID, propertyID, guestID)
	if !errors.Is(err, apperror.ErrNotFound) {
		return existing, err
	}
	listing, err := property.FindPublished(db, propertyID)
	if err != nil {
		return Summary{}, err
	}
	if listing.OwnerID == guestID {
		return Summary{}, ErrOwnProperty.WithDetail("user %s owns property %s", guestID, propertyID)
	}
	return openConversation(db, guestID, model.Conversation{
		PropertyID: propertyID, GuestID: guestID, OwnerID: listing.OwnerID,
	})
}

// OpenForBooking returns the conversation between a booking's guest and owner
// to either of them, whatever the status of the booking or the property.
func (s *Service) OpenForBooking(ctx context.Context, viewerID, bookingID uuid.UUID) (Summary, error) {
	db := s.DB.WithContext(ctx)
	booking, err := database.FindByID[model.Booking](filterByParticipant(db, viewerID), bookingID)
	if err != nil {
		return Summary{}, err
	}
	return openConversation(db, viewerID, model.Conversation{
		PropertyID: booking.PropertyID, GuestID: booking.GuestID, OwnerID: booking.OwnerID,
	})
}

// ErasePersonalData erases the text of every message that a user sent.
func (s *Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("UPDATE messages SET text = '', contains_iban = false WHERE sender_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase messages of user %s: %w", userID, err)
	}
	return nil
}

func openConversation(db *gorm.DB, viewerID uuid.UUID, conversation model.Conversation) (Summary, error) {
	conversation.ID = model.NewID()
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&conversation).Error; err != nil {
		return Summary{}, fmt.Errorf("insert conversation about property %s: %w", conversation.PropertyID, err)
	}
	return findSummaryByGuest(db, viewerID, conversation.PropertyID, conversation.GuestID)
}

// lockConversation returns apperror.ErrNotFound unless userID is a participant.
func lockConversation(tx *gorm.DB, userID, conversationID uuid.UUID) (model.Conversation, error) {
	return database.LockByID[model.Conversation](filterByParticipant(tx, userID), conversationID)
}

func filterByParticipant(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Where("? IN (guest_id, owner_id)", userID)
}
