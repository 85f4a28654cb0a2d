package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/model"
)

// category is the group of templates whose push messages one switch mutes.
type category int

const (
	categoryBookings category = iota
	categoryMessages
	categoryReminders
	categoryPayouts
)

func (c category) isEnabled(settings model.NotificationSettings) bool {
	return map[category]bool{
		categoryBookings:  settings.Bookings,
		categoryMessages:  settings.Messages,
		categoryReminders: settings.Reminders,
		categoryPayouts:   settings.Payouts,
	}[c]
}

// GetSettings returns a user's switches. All are on until the user changes them.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (model.NotificationSettings, error) {
	return findSettings(s.DB.WithContext(ctx), userID)
}

// SaveSettings replaces the switches of settings.UserID.
func (s *Service) SaveSettings(ctx context.Context, settings model.NotificationSettings) error {
	err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings).Error
	if err != nil {
		return fmt.Errorf("upsert notification settings of user %s: %w", settings.UserID, err)
	}
	return nil
}

func findSettings(db *gorm.DB, userID uuid.UUID) (model.NotificationSettings, error) {
	var rows []model.NotificationSettings
	if err := db.Where("user_id = ?", userID).Find(&rows).Error; err != nil {
		return model.NotificationSettings{}, fmt.Errorf("select notification settings of user %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return model.NotificationSettings{UserID: userID, Bookings: true, Messages: true, Reminders: true, Payouts: true}, nil
	}
	return rows[0], nil
}
