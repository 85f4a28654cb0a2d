package calendar

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// These fragments read the columns of "properties" and of joinRequest.
const (
	fromRequestedDays = "FROM blocked_days WHERE blocked_days.property_id = properties.id AND date BETWEEN first_date AND last_date"
	whereOverlapping  = "WHERE property_id = properties.id AND from_date <= last_date AND to_date >= first_date"

	unavailableDatesColumn = `to_json(ARRAY(
		SELECT date ` + fromRequestedDays + ` AND hold_guest_id IS DISTINCT FROM viewer_id ORDER BY date
	))`

	// The keys are the fields of model.SeasonalRate.
	seasonalRatesColumn = `to_json(ARRAY(
		SELECT json_build_object('ID', id, 'Sequence', sequence, 'FromDate', from_date, 'ToDate', to_date,
			'Label', label, 'Price', price, 'DayUsePrice', day_use_price, 'MinNights', min_nights)
		FROM seasonal_rates ` + whereOverlapping + ` ORDER BY sequence DESC
	))`
)

// Availability is the calendar of a property in a date range, as one viewer sees it.
type Availability struct {
	// UnavailableDates has the blocked, held and booked dates, except those that the viewer holds.
	UnavailableDates []model.Date
	PriceList        *pricing.PriceList

	// listing has only the fields of property.BindQuoteColumns.
	listing model.Property
	// seasonalRates has the newest rate first.
	seasonalRates []model.SeasonalRate
}

// GetAvailability returns the availability of a published property, or of one that its owner previews.
func (s *Service) GetAvailability(ctx context.Context, viewerID, propertyID uuid.UUID, dateRange model.DateRange) (Availability, error) {
	if err := checkRangeLength(dateRange); err != nil {
		return Availability{}, err
	}
	return loadAvailability(property.FilterVisible(s.DB.WithContext(ctx), viewerID), viewerID, propertyID, dateRange)
}

// ListUnavailableDates returns the UnavailableDates of a property of any status.
func ListUnavailableDates(db *gorm.DB, viewerID, propertyID uuid.UUID, dateRange model.DateRange) ([]model.Date, error) {
	availability, err := loadAvailability(db, viewerID, propertyID, dateRange)
	return availability.UnavailableDates, err
}

// loadAvailability reads a property's availability in one statement, or returns property.ErrNotFound
// unless query selects the property. viewerID is uuid.Nil for an anonymous caller.
func loadAvailability(query *gorm.DB, viewerID, propertyID uuid.UUID, dateRange model.DateRange) (Availability, error) {
	query = joinRequest(query, viewerID, dateRange)
	availability, err := property.ScanProperty(query, propertyID, func(row *Availability) database.Columns {
		return property.BindQuoteColumns(&row.listing).Merge(database.Columns{
			{unavailableDatesColumn, database.ScanJSON(&row.UnavailableDates)},
			{seasonalRatesColumn, database.ScanJSON(&row.seasonalRates)},
		})
	})
	availability.PriceList = pricing.NewPriceList(availability.listing, availability.seasonalRates)
	return availability, err
}

func joinRequest(query *gorm.DB, viewerID uuid.UUID, dateRange model.DateRange) *gorm.DB {
	return query.Joins("CROSS JOIN (SELECT ?::uuid AS viewer_id, ?::date AS first_date, ?::date AS last_date) request",
		viewerID, dateRange.FromDate, dateRange.ToDate)
}
