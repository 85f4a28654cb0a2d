package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

var newestFirst = database.TimeOrder[model.Notification]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey: func(notification model.Notification) database.TimeKey {
		return database.TimeKey{Time: notification.CreatedAt, ID: notification.ID}
	},
}

// ListInbox returns a page of a user's notifications, newest first.
func (s *Service) ListInbox(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[model.Notification], error) {
	return database.FindPage(filterByUser(s.DB.WithContext(ctx), userID), page, newestFirst)
}

// CountUnread returns the number of unread notifications in a user's inbox.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	if err := filterByUser(s.DB.WithContext(ctx), userID).Where("NOT is_read").Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	return int(unreadCount), nil
}

// MarkReadUpTo marks a user's notification, and all older ones, as read.
func (s *Service) MarkReadUpTo(ctx context.Context, userID, notificationID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	newest, err := database.FindByID[model.Notification](filterByUser(db, userID), notificationID)
	if err != nil {
		return err
	}
	return markRead(filterByUser(db, userID).Where("(created_at, id) <= (?, ?)", newest.CreatedAt, newest.ID))
}

// MarkConversationRead marks a user's notification about a conversation as read.
func (s *Service) MarkConversationRead(tx *gorm.DB, userID, conversationID uuid.UUID) error {
	return markRead(filterByConversation(tx, userID, conversationID))
}

func markRead(query *gorm.DB) error {
	if err := query.Where("NOT is_read").Update("is_read", true).Error; err != nil {
		return fmt.Errorf("mark notifications as read: %w", err)
	}
	return nil
}

func filterByUser(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.Notification{}).Where("user_id = ?", userID)
}

func filterByConversation(db *gorm.DB, userID, conversationID uuid.UUID) *gorm.DB {
	return filterByUser(db, userID).Where("target ->> 'conversationId' = ?", conversationID.String())
}
