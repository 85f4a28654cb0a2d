package search

import (
	"bytes"
	"cmp"
	_ "embed"
	"regexp"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
)

// searchJoin names the parameters of stayJoins. The subquery hides the number of dates
// from the planner, which then reuses one plan.
const searchJoin = `CROSS JOIN (
	SELECT ?::date AS first_date, (SELECT ?::date[]) AS dates, ?::int AS date_count, ?::int AS night_count,
		?::varbit AS weekend_dates, ?::varbit AS long_weekend_dates,
		?::boolean AS is_day_use, ?::uuid AS viewer_id, ?::timestamp AS min_check_out
) search`

//go:embed stay.sql
var staySource string

// stayJoins has no comments or indentation, which every request would copy and hash.
var stayJoins = regexp.MustCompile(`(\s|--.*)+`).ReplaceAllString(staySource, " ")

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
		query = query.Where("NOT is_nightly")
	}
	dates := f.getDates().ListDates()
	return query.Joins(searchJoin+" ?",
		f.StartDate, pq.Array(dates), len(dates), f.getNightCount(),
		encodeWeekends(dates, false), encodeWeekends(dates, true),
		isDayUse, f.ViewerID, now.Add(model.BookingCutoff).In(model.Muscat),
		// GORM copies a raw name, instead of reading each of its bytes for placeholders.
		clause.Table{Name: stayJoins, Raw: true})
}

// encodeWeekends returns a bit string with a 1 for each of dates that has the weekend price.
func encodeWeekends(dates []model.Date, thursdayIsWeekend bool) string {
	bits := bytes.Repeat([]byte{'0'}, len(dates))
	for index, date := range dates {
		if pricing.IsWeekend(date, thursdayIsWeekend) {
			bits[index] = '1'
		}
	}
	return string(bits)
}
