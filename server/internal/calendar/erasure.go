package calendar

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var erasureStatements = []string{
	`DELETE FROM availability_alerts WHERE user_id = ?`,
	`DELETE FROM external_bookings WHERE property_id IN (SELECT id FROM properties WHERE owner_id = ?)`,
	`UPDATE external_bookings SET guest_name = '', phone = '', note = ''
	WHERE phone = (SELECT nullif(phone, '') FROM users WHERE id = ?)`,
}

// ErasePersonalData deletes a user's alerts and external bookings, and erases their details from
// other owners' external bookings. It finds those by phone number, so call it before that is erased.
func ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("erase calendar data of user %s: %w", userID, err)
		}
	}
	return nil
}
