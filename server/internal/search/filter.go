package search

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/calendar"
	"areesh/server/internal/geo"
	"areesh/server/internal/model"
)

// ErrPriceRangeReversed refuses a maximum price below the minimum.
var ErrPriceRangeReversed = apperror.New(apperror.Invalid, "price_range_reversed")

// Filter selects properties. A field with its zero value matches all of them.
type Filter struct {
	Text        string
	Types       []model.PropertyType
	Governorate string
	Wilayat     string

	// With StartDate, only bookable properties match. An overnight stay needs
	// every night until EndDate, and at least one. An event or day use needs
	// any one date from StartDate to EndDate inclusive.
	StartDate model.Date
	EndDate   model.Date
	StayType  model.StayType
	// ViewerID is the guest whose own holds count as free.
	ViewerID uuid.UUID

	GuestCount   int
	MinPrice     int64
	MaxPrice     *int64
	Amenities    []string
	MinRating    float64
	FamiliesOnly bool
	MinBedrooms  int
}

func (f Filter) validate(now time.Time) error {
	var fields apperror.Fields
	if _, isKnown := geo.GetWilayat(f.Wilayat); f.Wilayat != "" && !isKnown {
		fields.Add("wilayat", apperror.ErrInvalidValue)
	}
	if f.MaxPrice != nil && *f.MaxPrice < f.MinPrice {
		fields.Add("maxPrice", ErrPriceRangeReversed)
	}
	if !f.hasDates() {
		if !f.EndDate.IsZero() {
			fields.Add("startDate", apperror.ErrRequired)
		}
		return fields.Err()
	}

	today, endDate := model.GetMuscatDate(now), f.getDates().ToDate
	switch {
	case f.StartDate.Before(today):
		fields.Add("startDate", calendar.ErrDateInPast)
	case endDate.Before(f.StartDate):
		fields.Add("endDate", calendar.ErrDateRangeReversed)
	case endDate.DaysSince(today) > model.BookingHorizonDays:
		fields.Add("endDate", calendar.ErrDateBeyondHorizon)
	}
	return fields.Err()
}

// applyAttributes adds every condition except text and availability.
func (f Filter) applyAttributes(query *gorm.DB) *gorm.DB {
	conditions := []struct {
		isActive bool
		sql      string
		value    any
	}{
		{len(f.Types) > 0, "type IN ?", f.Types},
		{f.Governorate != "", "governorate = ?", f.Governorate},
		{f.Wilayat != "", "wilayat = ?", f.Wilayat},
		{f.StayType != "", "is_nightly = ?", f.StayType != model.StayTypeEvent},
		{f.GuestCount > 0, "capacity >= ?", f.GuestCount},
		{f.MinPrice > 0, f.getPriceSQL() + " >= ?", f.MinPrice},
		{f.MaxPrice != nil, f.getPriceSQL() + " <= ?", f.MaxPrice},
		// Without coalesce, a cached plan expects 1 row in 200 to match, and sorts all rows instead of using an index's order.
		{len(f.Amenities) > 0, "coalesce(? & ~amenity_bits = 0, false)", encodeAmenities(f.Amenities)},
		{f.MinRating > 0, "rating_avg >= ?", f.MinRating},
		{f.FamiliesOnly, "families_only = ?", true},
		{f.MinBedrooms > 0, "bedroom_count >= ?", f.MinBedrooms},
	}
	for _, condition := range conditions {
		if condition.isActive {
			query = query.Where(condition.sql, condition.value)
		}
	}
	if f.StayType == model.StayTypeDayUse {
		query = query.Where("day_use_price_weekday IS NOT NULL")
	}
	return query
}

// encodeAmenities returns the amenity_bits of an entry that has only amenities.
func encodeAmenities(amenities []string) int64 {
	var bits int64
	for index, amenity := range model.Amenities {
		if slices.Contains(amenities, amenity) {
			bits |= 1 << index
		}
	}
	return bits
}
