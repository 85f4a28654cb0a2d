package favourite

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// ErasePersonalData deletes a user's favourites.
func (*Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&model.Favourite{}).Error; err != nil {
		return fmt.Errorf("delete favourites of user %s: %w", userID, err)
	}
	return nil
}
