package calendar

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// calendarDaysQuery has one row for each booking, and one for each other unavailable date.
const calendarDaysQuery = `
	SELECT date, external_booking_id IS NOT NULL AS is_external, booking_id AS id, status, stay_type,
		start_date, end_date, display_name AS guest_display_name, deleted_at AS guest_deleted_at
	FROM blocked_days
	LEFT JOIN bookings ON bookings.id = booking_id
	LEFT JOIN users ON users.id = guest_id
	WHERE blocked_days.property_id = ? AND date BETWEEN ? AND ? AND (booking_id IS NULL OR date = greatest(start_date, ?))
	ORDER BY date`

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

// calendarDay is a row of calendarDaysQuery. Booking is the zero value on a date that the owner blocked.
type calendarDay struct {
	Date       model.Date
	IsExternal bool
	Booking    OccupyingBooking `gorm:"embedded"`
}

// GetOwnerCalendar returns the calendar of a property of ownerID.
func (s *Service) GetOwnerCalendar(ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange) (OwnerCalendar, error) {
	if err := checkRangeLength(dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	db := s.DB.WithContext(ctx)
	availability, err := loadAvailability(db.Where("owner_id = ?", ownerID), ownerID, propertyID, dateRange)
	if errors.Is(err, property.ErrNotFound) {
		err = apperror.ErrNotFound.WithDetail("user %s does not own property %s", ownerID, propertyID)
	}
	if err != nil {
		return OwnerCalendar{}, err
	}
	result, err := loadCalendarEntries(db, propertyID, dateRange)
	result.Prices, result.SeasonalRates = availability.PriceList.ListDatePrices(dateRange), availability.seasonalRates
	return result, err
}

// loadCalendarEntries returns a calendar that has the blocks, bookings and external bookings of dateRange.
func loadCalendarEntries(db *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) (OwnerCalendar, error) {
	var days []calendarDay
	if err := db.Raw(calendarDaysQuery, propertyID, dateRange.FromDate, dateRange.ToDate, dateRange.FromDate).Scan(&days).Error; err != nil {
		return OwnerCalendar{}, fmt.Errorf("select calendar days of property %s: %w", propertyID, err)
	}
	result, hasExternalBookings := OwnerCalendar{BlockedDates: []model.Date{}}, false
	for _, day := range days {
		switch {
		case day.IsExternal:
			hasExternalBookings = true
		case day.Booking.ID == uuid.Nil:
			result.BlockedDates = append(result.BlockedDates, day.Date)
		default:
			result.Bookings = append(result.Bookings, day.Booking)
		}
	}

	if hasExternalBookings {
		if err := filterOverlapping(db, propertyID, dateRange).Order("from_date").Find(&result.ExternalBookings).Error; err != nil {
			return OwnerCalendar{}, fmt.Errorf("select external bookings of property %s: %w", propertyID, err)
		}
	}
	return result, nil
}
