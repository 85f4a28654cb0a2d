// Package favourite stores the properties that a user saved.
package favourite

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

// Service adds, removes and lists favourites.
type Service struct {
	DB *gorm.DB
}

// SavedProperty is a favourite. Its Property has only FromPrice and the fields of property.BindCardColumns.
type SavedProperty struct {
	model.Property

	SavedAt time.Time
}

var lastSavedFirst = database.TimeOrder[SavedProperty]{
	TimeColumn: "favourites.created_at",
	IDColumn:   "property_id",
	GetKey:     func(saved SavedProperty) database.TimeKey { return database.TimeKey{Time: saved.SavedAt, ID: saved.ID} },
}

// Add saves a published property. Saving it again changes nothing.
func (s *Service) Add(ctx context.Context, userID, propertyID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		// The lock prevents the deletion of the property before the insert.
		if _, err := property.FindPublished(tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), propertyID); err != nil {
			return err
		}
		favourite := model.Favourite{UserID: userID, PropertyID: propertyID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&favourite).Error; err != nil {
			return fmt.Errorf("insert favourite of property %s: %w", propertyID, err)
		}
		return nil
	})
}

// Remove deletes a favourite, if it exists.
func (s *Service) Remove(ctx context.Context, userID, propertyID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Delete(&model.Favourite{}, "user_id = ? AND property_id = ?", userID, propertyID).Error
	if err != nil {
		return fmt.Errorf("delete favourite of property %s: %w", propertyID, err)
	}
	return nil
}

// ListProperties returns the saved properties that are published, last saved first.
func (s *Service) ListProperties(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[SavedProperty], error) {
	query := property.FilterPublished(s.DB.WithContext(ctx)).Table("favourites").
		Joins("JOIN properties ON properties.id = property_id").
		Where("user_id = ?", userID)
	return database.ScanPage(query, page, lastSavedFirst, func(saved *SavedProperty) database.Columns {
		return property.BindCardColumns(&saved.Property).
			Merge(database.Columns{{"from_price", &saved.FromPrice}, {"favourites.created_at", &saved.SavedAt}})
	})
}

// ListPropertyIDs returns the ids of all saved properties, last saved first.
func (s *Service) ListPropertyIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	propertyIDs := []uuid.UUID{}
	err := s.DB.WithContext(ctx).Model(&model.Favourite{}).Where("user_id = ?", userID).
		Order("created_at DESC").Pluck("property_id", &propertyIDs).Error
	if err != nil {
		return nil, fmt.Errorf("select favourites of user %s: %w", userID, err)
	}
	return propertyIDs, nil
}
