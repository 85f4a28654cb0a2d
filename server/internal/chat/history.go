package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
)

var newestMessageFirst = database.TimeOrder[model.Message]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey: func(message model.Message) database.TimeKey {
		return database.TimeKey{Time: message.CreatedAt, ID: message.ID}
	},
}

// ListMessages returns a page of one of the viewer's conversations, newest first.
func (s *Service) ListMessages(
	ctx context.Context, viewerID, conversationID uuid.UUID, page database.PageRequest,
) (database.Page[model.Message], error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.FindByID[model.Conversation](filterByParticipant(db, viewerID), conversationID); err != nil {
		return database.Page[model.Message]{}, err
	}
	return database.FindPage(db.Where("conversation_id = ?", conversationID), page, newestMessageFirst)
}

// CountUnread returns the number of messages that a user has not read, in all conversations.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	return countUnread(s.DB.WithContext(ctx), userID)
}

// MarkReadUpTo records that a participant has read a message and all older ones.
// If any of them was unread, it publishes a receipt to both participants.
func (s *Service) MarkReadUpTo(ctx context.Context, readerID, conversationID, messageID uuid.UUID) error {
	var receipt *event.Event
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockConversation(tx, readerID, conversationID); err != nil {
			return err
		}
		message, err := database.FindByID[model.Message](tx.Where("conversation_id = ?", conversationID), messageID)
		if err != nil {
			return err
		}
		result := selectUnread(tx, readerID).
			Where("conversation_id = ? AND created_at <= ?", conversationID, message.CreatedAt).
			Update("is_read", true)
		if result.Error != nil {
			return fmt.Errorf("mark messages of conversation %s as read: %w", conversationID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		receipt = buildReadReceipt(readerID, message)
		return s.markNotificationRead(tx, readerID, conversationID)
	})
	if err == nil && receipt != nil {
		s.publishEvent(ctx, *receipt)
	}
	return err
}

// markNotificationRead does nothing while a message is unread, because the
// notification of a conversation reports its newest message.
func (s *Service) markNotificationRead(tx *gorm.DB, readerID, conversationID uuid.UUID) error {
	unreadCount, err := countUnread(tx.Where("conversation_id = ?", conversationID), readerID)
	if err != nil || unreadCount > 0 {
		return err
	}
	return s.Notifications.MarkConversationRead(tx, readerID, conversationID)
}

func buildReadReceipt(readerID uuid.UUID, message model.Message) *event.Event {
	return &event.Event{
		UserIDs: []uuid.UUID{message.SenderID, message.RecipientID},
		ConversationRead: &event.ConversationRead{
			ConversationID:   message.ConversationID,
			ReaderID:         readerID,
			MessageID:        message.ID,
			MessageCreatedAt: message.CreatedAt,
		},
	}
}

func countUnread(db *gorm.DB, recipientID uuid.UUID) (int, error) {
	var unreadCount int64
	if err := selectUnread(db, recipientID).Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread messages of user %s: %w", recipientID, err)
	}
	return int(unreadCount), nil
}

func selectUnread(db *gorm.DB, recipientID uuid.UUID) *gorm.DB {
	return db.Model(&model.Message{}).Where("recipient_id = ? AND NOT is_read", recipientID)
}
