package calendar

import (
	"context"

	"github.com/google/uuid"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// These columns need joinRequest. Their JSON keys are the fields of the types in OwnerCalendar.
const (
	blockedDatesColumn = `to_json(ARRAY(
		SELECT date ` + fromRequestedDays + ` AND booking_id IS NULL AND external_booking_id IS NULL ORDER BY date
	))`

	bookingsColumn = `to_json(ARRAY(
		SELECT json_build_object('ID', bookings.id, 'Status', status, 'StayType', stay_type, 'StartDate', start_date,
			'EndDate', end_date, 'Guest', json_build_object('DisplayName', display_name, 'DeletedAt', deleted_at))
		FROM bookings JOIN users ON users.id = guest_id
		WHERE bookings.id = ANY(ARRAY(SELECT booking_id ` + fromRequestedDays + `))
		ORDER BY start_date
	))`

	externalBookingsColumn = `to_json(ARRAY(
		SELECT json_build_object('ID', id, 'PropertyID', property_id, 'FromDate', from_date, 'ToDate', to_date,
			'GuestName', guest_name, 'Phone', phone, 'Amount', amount, 'Note', note, 'CreatedAt', created_at)
		FROM external_bookings ` + whereOverlapping + ` ORDER BY from_date
	))`
)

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
	Guest  model.User
}

// GetOwnerCalendar returns the calendar of a property of ownerID.
func (s *Service) GetOwnerCalendar(ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange) (OwnerCalendar, error) {
	if err := checkRangeLength(dateRange); err != nil {
		return OwnerCalendar{}, err
	}
	var listing model.Property
	query := joinRequest(s.DB.WithContext(ctx), ownerID, dateRange).Table("properties").Where("id = ? AND owner_id = viewer_id", propertyID)
	result, err := database.ScanOne(query, func(row *OwnerCalendar) database.Columns {
		return property.BindQuoteColumns(&listing).Merge(database.Columns{
			{blockedDatesColumn, database.ScanJSON(&row.BlockedDates)},
			{bookingsColumn, database.ScanJSON(&row.Bookings)},
			{externalBookingsColumn, database.ScanJSON(&row.ExternalBookings)},
			{seasonalRatesColumn, database.ScanJSON(&row.SeasonalRates)},
		})
	})
	if err != nil {
		return OwnerCalendar{}, err
	}
	result.Prices = pricing.NewPriceList(listing, result.SeasonalRates).ListDatePrices(dateRange)
	return result, nil
}
