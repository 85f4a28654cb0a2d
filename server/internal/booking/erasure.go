package booking

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/calendar"
	"areesh/server/internal/model"
)

// EndUnpaidBookings cancels the requests and holds of a guest whose account is
// being deleted. The caller has locked the user.
func (s *Service) EndUnpaidBookings(tx *gorm.DB, guestID uuid.UUID) error {
	return lockAndUpdateAll(tx, filterUnpaid(tx).Where("guest_id = ?", guestID), func(tx *gorm.DB, booking *model.Booking) error {
		// The booking may have been paid, or have expired, before its property was locked.
		if !booking.IsUnpaid() {
			return nil
		}
		return s.cancelAndRefund(tx, booking, model.BookingEventCancelledGuest, 0)
	})
}

// ListUpcomingConfirmed returns the bookings that block the deletion of userID's account:
// those, as guest or owner, that are confirmed and have not reached check-out.
func (s *Service) ListUpcomingConfirmed(db *gorm.DB, userID uuid.UUID) ([]Summary, error) {
	query := filterByParticipant(db, userID).Where("bookings.status = 'confirmed' AND check_out_at > ?", s.Clock.Now())
	return s.findSummaries(query.Order("check_in_at, bookings.id"), userID)
}

// ErasePersonalData erases the text that userID wrote in bookings, and their calendar data.
// Call it before the user's phone number is erased.
func (*Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&model.Booking{}).Where("guest_id = ? AND note <> ''", userID).Update("note", "").Error; err != nil {
		return fmt.Errorf("erase booking notes of user %s: %w", userID, err)
	}
	if err := tx.Model(&model.Booking{}).Where("owner_id = ? AND house_rules <> ''", userID).Update("house_rules", "").Error; err != nil {
		return fmt.Errorf("erase house rules of user %s: %w", userID, err)
	}
	return calendar.ErasePersonalData(tx, userID)
}
