package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/notification"
)

const (
	maxTextLength  = 2000
	publishTimeout = 2 * time.Second
)

// ErrRecipientDeleted reports a message to a user who has deleted their account.
var ErrRecipientDeleted = apperror.New(apperror.Conflict, "recipient_deleted")

// ibanPattern matches the start of an IBAN with a numeric bank code, as in Oman
// and the UAE, or an alphabetic one, as in Qatar and Kuwait. It ignores the
// checksum, so that a mistyped IBAN also gets the warning.
var ibanPattern = regexp.MustCompile(`[A-Z]{2}\d{2}(\d{18}|[A-Z]{4}\d{14})`)

// MessageInput is a message as the sender's device submits it.
type MessageInput struct {
	ConversationID uuid.UUID
	SenderID       uuid.UUID
	ClientID       uuid.UUID
	Text           string
}

// SendMessage stores a message, and then publishes it to both participants. A
// repeated ClientID returns the stored message and has no other effect.
func (s *Service) SendMessage(ctx context.Context, input MessageInput) (model.Message, error) {
	input.Text = normalize.Text(input.Text)
	if err := validateMessage(input); err != nil {
		return model.Message{}, err
	}
	// This precedes the rate limit, so that a stored message is never reported as refused.
	db := s.DB.WithContext(ctx)
	message, err := findStoredMessage(db, input)
	if !errors.Is(err, apperror.ErrNotFound) {
		return message, err
	}
	if err := s.Limiter.Allow(ctx, "messages:"+input.SenderID.String(), s.MessageLimit); err != nil {
		return model.Message{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		message, err = s.storeMessage(tx, input)
		return err
	})
	if database.IsUniqueViolation(err, "messages_client_id_key") {
		return findStoredMessage(db, input)
	}
	if err != nil {
		return model.Message{}, err
	}
	s.publishEvent(ctx, event.Event{UserIDs: []uuid.UUID{message.SenderID, message.RecipientID}, MessageCreated: &message})
	return message, nil
}

func validateMessage(input MessageInput) error {
	var fields apperror.Fields
	if input.ClientID == uuid.Nil {
		fields.Add("clientId", apperror.ErrRequired)
	}
	fields.CheckLength("text", input.Text, 1, maxTextLength)
	return fields.Err()
}

func findStoredMessage(db *gorm.DB, input MessageInput) (model.Message, error) {
	return database.FindOne[model.Message](db.Where(
		"sender_id = ? AND conversation_id = ? AND client_id = ?", input.SenderID, input.ConversationID, input.ClientID))
}

func (s *Service) storeMessage(tx *gorm.DB, input MessageInput) (model.Message, error) {
	if _, err := database.LockActiveUser(tx, input.SenderID); err != nil {
		return model.Message{}, err
	}
	conversation, err := lockConversation(tx, input.SenderID, input.ConversationID)
	if err != nil {
		return model.Message{}, err
	}
	recipient, err := database.FindByID[model.User](tx, conversation.GetPeerID(input.SenderID))
	if err != nil {
		return model.Message{}, err
	}
	if recipient.DeletedAt != nil {
		return model.Message{}, ErrRecipientDeleted.WithDetail("user %s is deleted", recipient.ID)
	}

	message := model.Message{
		ID:             model.NewID(),
		ConversationID: conversation.ID,
		SenderID:       input.SenderID,
		RecipientID:    recipient.ID,
		ClientID:       input.ClientID,
		Text:           input.Text,
		ContainsIBAN:   ibanPattern.MatchString(normalize.Code(input.Text)),
		CreatedAt:      calculateMessageTime(conversation, s.Clock.Now()),
	}
	if err := tx.Create(&message).Error; err != nil {
		return model.Message{}, fmt.Errorf("insert message in conversation %s: %w", conversation.ID, err)
	}
	if err := tx.Model(&conversation).Update("last_message_at", message.CreatedAt).Error; err != nil {
		return model.Message{}, fmt.Errorf("update conversation %s: %w", conversation.ID, err)
	}
	return message, s.Notifications.Notify(tx, notification.Input{
		UserID:   recipient.ID,
		Template: notification.MessageReceived,
		Target:   model.NotificationTarget{ConversationID: &conversation.ID, PropertyID: &conversation.PropertyID},
	})
}

// calculateMessageTime keeps a conversation's timestamps strictly increasing,
// even if the instances' clocks differ, at the millisecond precision of a
// JavaScript Date.
func calculateMessageTime(conversation model.Conversation, now time.Time) time.Time {
	messageTime := now.Truncate(time.Millisecond)
	if previous := conversation.LastMessageAt; previous != nil && !messageTime.After(*previous) {
		return previous.Add(time.Millisecond)
	}
	return messageTime
}

// publishEvent bypasses the outbox, whose polling would delay a message by up to
// a second. A failure is only logged: the change is committed, and clients
// reload it when Redis recovers.
func (s *Service) publishEvent(ctx context.Context, liveEvent event.Event) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	if err := s.Events.Publish(ctx, liveEvent); err != nil {
		slog.WarnContext(ctx, "chat event not published", "error", err)
	}
}
