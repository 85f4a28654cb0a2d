package booking

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// WithdrawUnpaidBookings declines the requests and expires the holds of a listing
// that is being unpublished or suspended. The caller has locked the property.
func (s *Service) WithdrawUnpaidBookings(tx *gorm.DB, propertyID uuid.UUID) error {
	return lockAndUpdateAll(tx, filterUnpaid(tx).Where("property_id = ?", propertyID), func(tx *gorm.DB, booking *model.Booking) error {
		if booking.Status == model.BookingStatusRequested {
			return s.declineRequest(tx, booking)
		}
		return s.expireHold(tx, booking)
	})
}
