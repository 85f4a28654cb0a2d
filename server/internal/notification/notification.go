// Package notification keeps each user's inbox, and delivers its entries as
// live events, push messages and SMS.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/outbox"
	"areesh/server/internal/push"
	"areesh/server/internal/sms"
)

// Service creates, lists and delivers notifications.
type Service struct {
	DB         *gorm.DB
	Outbox     *outbox.Service
	PushSender push.Sender
	SMSSender  sms.Sender
}

// Input describes a notification for one user.
type Input struct {
	UserID   uuid.UUID
	Template Template
	// Target also supplies the property and the start date that the text names.
	Target model.NotificationTarget
	// Amount is the refund or payout that the text names, in baisa.
	Amount int64
	// Deadline is the end of the hold, or the check-in instant, that the text names.
	Deadline time.Time
	// SendSMS is set for a time-critical notification.
	SendSMS bool
}

// Notify adds a notification to the user's inbox, and enqueues its delivery, in
// tx. A switch that is off mutes only the push message. A deleted user receives nothing.
func (s *Service) Notify(tx *gorm.DB, input Input) error {
	user, err := database.FindByID[model.User](tx, input.UserID)
	if err != nil || user.DeletedAt != nil {
		return err
	}
	notification, err := insertNotification(tx, input)
	if err != nil {
		return err
	}
	settings, err := findSettings(tx, user.ID)
	if err != nil {
		return err
	}

	tasks := []outbox.Task{event.Event{
		UserIDs:             []uuid.UUID{user.ID},
		NotificationCreated: &event.NotificationCreated{Notification: notification, Locale: user.Locale},
	}}
	if input.Template.category.isEnabled(settings) {
		pushTasks, err := buildPushTasks(tx, notification)
		if err != nil {
			return err
		}
		tasks = append(tasks, pushTasks...)
	}
	if input.SendSMS {
		_, body := RenderText(user.Locale, notification)
		tasks = append(tasks, buildSMSTask(user, body))
	}
	return s.Outbox.Enqueue(tx, tasks...)
}

func insertNotification(tx *gorm.DB, input Input) (model.Notification, error) {
	notification := model.Notification{
		ID:       model.NewID(),
		UserID:   input.UserID,
		Kind:     input.Template.kind,
		Template: input.Template.name,
		Params:   model.NotificationParams{Amount: input.Amount, Deadline: input.Deadline},
		Target:   input.Target,
	}
	if propertyID := input.Target.PropertyID; propertyID != nil {
		property, err := database.FindByID[model.Property](tx.Select("name_ar", "name_en"), *propertyID)
		if err != nil {
			return model.Notification{}, err
		}
		notification.Params.PropertyNames = map[model.Locale]string{
			model.LocaleArabic:  property.GetName(model.LocaleArabic),
			model.LocaleEnglish: property.GetName(model.LocaleEnglish),
		}
	}
	// The inbox has one entry for a conversation, however many messages arrive.
	if conversationID := input.Target.ConversationID; conversationID != nil {
		if err := filterByConversation(tx, input.UserID, *conversationID).Delete(&model.Notification{}).Error; err != nil {
			return model.Notification{}, fmt.Errorf("delete notification of conversation %s: %w", conversationID, err)
		}
	}
	if err := tx.Create(&notification).Error; err != nil {
		return model.Notification{}, fmt.Errorf("insert notification for user %s: %w", input.UserID, err)
	}
	return notification, nil
}

// ErasePersonalData deletes a user's inbox, switches and push tokens.
func (s *Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []string{"notifications", "notification_settings", "push_tokens"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete %s of user %s: %w", table, userID, err)
		}
	}
	return nil
}
