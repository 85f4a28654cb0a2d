package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/outbox"
	"areesh/server/internal/push"
)

// Device tokens are opaque, but both providers issue printable ASCII.
var deviceTokenPattern = regexp.MustCompile(`^[[:graph:]]+$`)

// PushTask is the outbox task that sends one notification to one device.
type PushTask struct {
	NotificationID uuid.UUID `json:"notificationId"`
	SessionID      uuid.UUID `json:"sessionId"`
}

// Kind implements outbox.Task.
func (PushTask) Kind() string { return "send_push" }

// RegisterPushToken makes token the only push token of its session. If another
// session or user had registered the same device, they lose it.
func (s *Service) RegisterPushToken(ctx context.Context, token model.PushToken) error {
	if !deviceTokenPattern.MatchString(token.Token) {
		return apperror.ErrInvalidValue.WithDetail("push token is not printable ASCII").WithField("token")
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockByID[model.Session](tx, token.SessionID); err != nil {
			return err
		}
		if err := tx.Where("session_id = ?", token.SessionID).Delete(&model.PushToken{}).Error; err != nil {
			return fmt.Errorf("delete push token of session %s: %w", token.SessionID, err)
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error; err != nil {
			return fmt.Errorf("upsert push token of session %s: %w", token.SessionID, err)
		}
		return nil
	})
}

// DeliverPush is the outbox handler of PushTask.
func (s *Service) DeliverPush(ctx context.Context, task PushTask) error {
	db := s.DB.WithContext(ctx)
	message, err := buildPushMessage(db, task)
	if errors.Is(err, apperror.ErrNotFound) {
		// The device has signed out, or a newer notification has replaced this one.
		return nil
	}
	if err != nil {
		return err
	}

	switch err := s.PushSender.Send(ctx, message); {
	case errors.Is(err, push.ErrTokenUnregistered):
		return db.Delete(&model.PushToken{Token: message.Token}).Error
	case errors.Is(err, push.ErrRejected):
		slog.ErrorContext(ctx, "push message discarded", "notificationId", task.NotificationID, "error", err)
		return nil
	default:
		return err
	}
}

// buildPushTasks returns one task for each device, so that a retry reaches no device twice.
func buildPushTasks(tx *gorm.DB, notification model.Notification) ([]outbox.Task, error) {
	var tokens []model.PushToken
	if err := tx.Where("user_id = ?", notification.UserID).Find(&tokens).Error; err != nil {
		return nil, fmt.Errorf("select push tokens of user %s: %w", notification.UserID, err)
	}
	tasks := make([]outbox.Task, len(tokens))
	for index, token := range tokens {
		tasks[index] = PushTask{NotificationID: notification.ID, SessionID: token.SessionID}
	}
	return tasks, nil
}

func buildPushMessage(db *gorm.DB, task PushTask) (push.Message, error) {
	token, err := database.FindOne[model.PushToken](db.Where("session_id = ?", task.SessionID))
	if err != nil {
		return push.Message{}, err
	}
	notification, err := database.FindByID[model.Notification](db, task.NotificationID)
	if err != nil {
		return push.Message{}, err
	}
	user, err := database.FindByID[model.User](db, notification.UserID)
	if err != nil {
		return push.Message{}, err
	}

	collapseID := notification.ID
	if notification.Target.ConversationID != nil {
		collapseID = *notification.Target.ConversationID
	}
	title, body := RenderText(user.Locale, notification)
	return push.Message{
		Platform:    token.Platform,
		Token:       token.Token,
		Title:       title,
		Body:        body,
		Data:        push.Data{Kind: notification.Kind, NotificationTarget: notification.Target},
		CollapseKey: collapseID.String(),
	}, nil
}
