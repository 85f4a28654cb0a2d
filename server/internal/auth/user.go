package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

const (
	minDisplayNameLength = 2
	maxDisplayNameLength = 60
)

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName *string
	Locale      *model.Locale
}

// GetUser returns a user.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return database.FindByID[model.User](s.DB.WithContext(ctx), userID)
}

// UpdateProfile changes a user's display name or locale.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (model.User, error) {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (model.User, error) {
		user, err := database.LockActiveUser(tx, userID)
		if err != nil {
			return model.User{}, err
		}
		var fields apperror.Fields
		if update.DisplayName != nil {
			user.DisplayName = normalize.Line(*update.DisplayName)
			fields.CheckLength("displayName", user.DisplayName, minDisplayNameLength, maxDisplayNameLength)
		}
		if update.Locale != nil {
			user.Locale = *update.Locale
		}
		if err := fields.Err(); err != nil {
			return model.User{}, err
		}
		return user, tx.Save(&user).Error
	})
}

// ErasePersonalData anonymises a user and revokes all their credentials. The
// number can then register again as a new account.
func (s *Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&model.Session{}, &model.Passkey{}, &model.PasskeyChallenge{}} {
		if err := tx.Where("user_id = ?", userID).Delete(table).Error; err != nil {
			return fmt.Errorf("delete %T rows of user %s: %w", table, userID, err)
		}
	}
	err := tx.Model(&model.User{ID: userID}).
		Select("display_name", "phone", "deleted_at").
		Updates(model.User{DeletedAt: new(s.Clock.Now())}).Error
	if err != nil {
		return fmt.Errorf("anonymise user %s: %w", userID, err)
	}
	return s.Outbox.Enqueue(tx, event.NewAllSessionsRevoked(userID))
}

// findOrCreateUser locks the user, so that a concurrent deletion cannot leave a session behind.
func findOrCreateUser(tx *gorm.DB, phone string, locale model.Locale) (model.User, error) {
	query := tx.Clauses(database.ForUpdate).Where("phone = ? AND deleted_at IS NULL", phone)
	user, err := database.FindOne[model.User](query)
	if !errors.Is(err, apperror.ErrNotFound) {
		return user, err
	}
	user = model.User{ID: model.NewID(), AuthID: rand.Text(), Phone: phone, Locale: locale}
	if err := tx.Create(&user).Error; err != nil {
		return model.User{}, fmt.Errorf("insert user: %w", err)
	}
	return user, nil
}
