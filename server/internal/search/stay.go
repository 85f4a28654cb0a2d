package search

import (
	"cmp"
	_ "embed"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

//go:embed stay.sql
var stayJoins string

func (f Filter) hasDates() bool {
	return !f.StartDate.IsZero()
}

// getDates returns the dates from StartDate to EndDate inclusive.
func (f Filter) getDates() model.DateRange {
	return model.DateRange{FromDate: f.StartDate, ToDate: cmp.Or(f.EndDate, f.StartDate)}
}

func (f Filter) getNightCount() int {
	return max(1, f.getDates().CountDates()-1)
}

// getStay returns the stay from startDate at a property with pricingUnit.
func (f Filter) getStay(pricingUnit model.PricingUnit, startDate model.Date) model.Stay {
	if f.StayType == model.StayTypeDayUse {
		return model.Stay{StayType: model.StayTypeDayUse, StartDate: startDate, EndDate: startDate}
	}
	return pricingUnit.NewStay(startDate, f.getNightCount())
}

// getPriceSQL returns the price that cards show, and that filters and sorts use.
func (f Filter) getPriceSQL() string {
	switch {
	case f.hasDates():
		return "price"
	case f.StayType == model.StayTypeDayUse:
		return "least(day_use_price_weekday, day_use_price_weekend)"
	default:
		return "from_price"
	}
}

// applyDates joins each property to its stay.
func (f Filter) applyDates(query *gorm.DB, now time.Time) *gorm.DB {
	if !f.hasDates() {
		return query
	}
	overnightStay := model.PricingUnitNight.NewStay(f.StartDate, f.getNightCount())
	isDayUse := f.StayType == model.StayTypeDayUse
	// The night of the last bookable date would end after the horizon.
	if !isDayUse && overnightStay.EndDate.DaysSince(model.GetMuscatDate(now)) > model.BookingHorizonDays {
		query = query.Where("pricing_unit = ?", model.PricingUnitEvent)
	}
	return query.Joins(stayJoins, map[string]any{
		"isDayUse":   isDayUse,
		"nights":     formatDateRange(overnightStay.GetOccupiedRange()),
		"nightCount": f.getNightCount(),
		"dates":      formatDateRange(f.getDates()),
		"dateList":   pq.Array(f.getDates().ListDates()),
		"viewerID":   f.ViewerID,
		// The latest local check-out time that is refused.
		"cutoff": now.Add(model.BookingCutoff - time.Microsecond).In(model.Muscat),
	})
}

func formatDateRange(dates model.DateRange) string {
	return fmt.Sprintf("[%s,%s]", dates.FromDate, dates.ToDate)
}
