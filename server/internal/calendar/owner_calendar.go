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

const calendarDaysQuery = `
	SELECT date, external_booking_id IS NOT NULL AS is_external, booking_id AS id, status, stay_type,
		start_date, end_date, display_name AS guest_display_name, deleted_at AS guest_deleted_at
	FROM blocked_days
	LEFT JOIN bookings ON bookings.id = booking_id
	LEFT JOIN users ON users.id = guest_id
	WHERE blocked_days.property_id = ? AND date BETWEEN ? AND ?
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
	db := s.DB.WithContext(ctx)
	listing, err := property.FindOwned(db.Select(priceColumns), ownerID, propertyID)
	if err != nil {
		return OwnerCalendar{}, err
	}
	if err := checkRangeLength(dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	result, err := loadCalendarEntries(db, propertyID, dateRange)
	if err != nil {
		return OwnerCalendar{}, err
	}
	if result.SeasonalRates, err = listSeasonalRates(db, propertyID, dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	result.Prices = pricing.NewPriceList(listing, result.SeasonalRates).ListDatePrices(dateRange)
	return result, nil
}

// loadCalendarEntries returns a calendar that has the blocks, bookings and external bookings of dateRange.
func loadCalendarEntries(db *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) (OwnerCalendar, error) {
	var days []calendarDay
	if err := db.Raw(calendarDaysQuery, propertyID, dateRange.FromDate, dateRange.ToDate).Scan(&days).Error; err != nil {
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
	result.Bookings = slices.CompactFunc(result.Bookings, func(first, second OccupyingBooking) bool { return first.ID == second.ID })

	if hasExternalBookings {
		if err := filterOverlapping(db, propertyID, dateRange).Order("from_date").Find(&result.ExternalBookings).Error; err != nil {
			return OwnerCalendar{}, fmt.Errorf("select external bookings of property %s: %w", propertyID, err)
		}
	}
	return result, nil
}
