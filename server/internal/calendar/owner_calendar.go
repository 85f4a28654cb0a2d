package calendar

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

const occupyingBookingsQuery = `
	SELECT bookings.id, status, stay_type, start_date, end_date,
		display_name AS guest_display_name, deleted_at AS guest_deleted_at
	FROM bookings
	JOIN users ON users.id = guest_id
	WHERE property_id = ? AND start_date <= ? AND end_date >= ?
		AND status IN ('awaiting_payment', 'confirmed', 'completed')
	ORDER BY start_date`

// OwnerCalendar is what an owner's calendar shows for a date range.
type OwnerCalendar struct {
	Prices []pricing.DatePrice
	// BlockedDates excludes the dates of ExternalBookings.
	BlockedDates     []model.Date
	Bookings         []OccupyingBooking
	ExternalBookings []model.ExternalBooking
	SeasonalRates    []model.SeasonalRate
}

// OccupyingBooking is a held, confirmed or completed booking.
type OccupyingBooking struct {
	model.Stay

	ID     uuid.UUID
	Status model.BookingStatus
	Guest  model.User `gorm:"embedded;embeddedPrefix:guest_"`
}

// GetOwnerCalendar returns the calendar of a property of ownerID.
func (s *Service) GetOwnerCalendar(ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange) (OwnerCalendar, error) {
	db := s.DB.WithContext(ctx)
	listing, err := property.FindOwned(db, ownerID, propertyID)
	if err != nil {
		return OwnerCalendar{}, err
	}
	if err := checkRangeLength(dateRange); err != nil {
		return OwnerCalendar{}, err
	}

	var result OwnerCalendar
	if result.SeasonalRates, err = listSeasonalRates(db, propertyID, dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	result.Prices = pricing.NewPriceList(listing, result.SeasonalRates).ListDatePrices(dateRange)

	ownerBlocks := filterDays(db, propertyID, dateRange).Where("booking_id IS NULL AND external_booking_id IS NULL")
	if result.BlockedDates, err = listDates(ownerBlocks); err != nil {
		return OwnerCalendar{}, err
	}
	if result.Bookings, err = listOccupyingBookings(db, propertyID, dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	if err := filterOverlapping(db, propertyID, dateRange).Order("from_date").Find(&result.ExternalBookings).Error; err != nil {
		return OwnerCalendar{}, fmt.Errorf("select external bookings of property %s: %w", propertyID, err)
	}
	return result, nil
}

func listOccupyingBookings(db *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) ([]OccupyingBooking, error) {
	var bookings []OccupyingBooking
	if err := db.Raw(occupyingBookingsQuery, propertyID, dateRange.ToDate, dateRange.FromDate).Scan(&bookings).Error; err != nil {
		return nil, fmt.Errorf("select bookings of property %s: %w", propertyID, err)
	}
	// The query also matches a stay that only checks out on the first date.
	return slices.DeleteFunc(bookings, func(booking OccupyingBooking) bool {
		return !booking.GetOccupiedRange().Overlaps(dateRange)
	}), nil
}
