package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/sms"
)

// SMSTask is the outbox task that sends one SMS. It holds the user's id instead
// of the phone number, so that account deletion leaves no number in the outbox.
type SMSTask struct {
	UserID uuid.UUID `json:"userId"`
	Text   string    `json:"text"`
}

// Kind implements outbox.Task.
func (SMSTask) Kind() string { return "send_sms" }

// EnqueueSMS sends text to user after tx commits.
func (s *Service) EnqueueSMS(tx *gorm.DB, user model.User, text string) error {
	return s.Outbox.Enqueue(tx, buildSMSTask(user, text))
}

// DeliverSMS is the outbox handler of SMSTask.
func (s *Service) DeliverSMS(ctx context.Context, task SMSTask) error {
	user, err := database.FindByID[model.User](s.DB.WithContext(ctx), task.UserID)
	if err != nil || user.DeletedAt != nil {
		return err
	}
	return s.SMSSender.Send(ctx, sms.Message{Phone: user.Phone, Text: task.Text})
}

func buildSMSTask(user model.User, text string) SMSTask {
	return SMSTask{UserID: user.ID, Text: i18n.Translate(user.Locale, "notification.sms", i18n.Params{"Text": text})}
}
