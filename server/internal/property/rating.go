package property

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// SetRating stores the average and count of the visible reviews of a locked property.
func SetRating(tx *gorm.DB, propertyID uuid.UUID, average float64, count int) error {
	err := tx.Model(&model.Property{ID: propertyID}).
		Updates(map[string]any{"rating_avg": average, "rating_count": count}).Error
	if err != nil {
		return fmt.Errorf("update rating of property %s: %w", propertyID, err)
	}
	return nil
}
