package search

import (
	"cmp"
	"strings"
	"time"

	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// stayJoinTemplate finds a property's first bookable stay and prices it, or
// drops the property. It is the SQL form of calendar.LoadQuote, and tests
// compare the two. datePrice is the only SQL expression of a date's price.
const stayJoinTemplate = `JOIN LATERAL (
	SELECT min(day.date) AS start_date, sum(date_price)::bigint AS subtotal, round(avg(date_price))::bigint AS price
	FROM (
		SELECT min(candidate.date) + generate_series(0, {lastDateOffset}) AS date
		FROM (
			SELECT CAST(@startDate AS date) + generate_series(0, CASE WHEN {isOvernight} THEN 0 ELSE @daySpan END) AS date
		) candidate
		WHERE NOT EXISTS (
			SELECT FROM blocked_days
			WHERE property_id = properties.id
				AND blocked_days.date BETWEEN candidate.date AND candidate.date + {lastDateOffset}
				AND hold_guest_id IS DISTINCT FROM @viewerID
		) AND (candidate.date >= CAST(@earliestCheckOut AS timestamp) OR candidate.date + {checkOut} >= @earliestCheckOut )
	) day
	LEFT JOIN LATERAL (
		SELECT price, day_use_price, min_nights FROM seasonal_rates
		WHERE property_id = properties.id AND day.date BETWEEN from_date AND to_date
		ORDER BY sequence DESC LIMIT 1
	) rate ON true,
	LATERAL (
		SELECT coalesce(
			rate.{dayUse}price,
			CASE WHEN date_part('isodow', day.date) BETWEEN 5 - thursday_is_weekend::int AND 6 THEN {dayUse}price_weekend END,
			{dayUse}price_weekday
		) AS date_price
	) priced
	HAVING count(day.date) >= greatest(1, max(rate.min_nights) FILTER (WHERE {isOvernight}))
) stay ON true`

var (
	standardStayJoin = strings.NewReplacer(
		"{dayUse}", "",
		"{isOvernight}", "pricing_unit = 'night'",
		"{lastDateOffset}", "CASE WHEN pricing_unit = 'night' THEN @nightCount - 1 ELSE 0 END",
		"{checkOut}", "CASE WHEN pricing_unit = 'night' THEN @nightCount ELSE (check_out_time <= check_in_time)::int END + check_out_time::time",
	).Replace(stayJoinTemplate)
	dayUseStayJoin = strings.NewReplacer(
		"{dayUse}", "day_use_",
		"{isOvernight}", "false",
		"{lastDateOffset}", "0",
		"{checkOut}", "nullif(day_use_end_time, '')::time",
	).Replace(stayJoinTemplate)
)

func (f Filter) hasDates() bool {
	return !f.StartDate.IsZero()
}

// getDaySpan returns the number of days from StartDate to EndDate.
func (f Filter) getDaySpan() int {
	return cmp.Or(f.EndDate, f.StartDate).DaysSince(f.StartDate)
}

func (f Filter) getNightCount() int {
	return max(1, f.getDaySpan())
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
		return "stay.price"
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
	// The night of the last bookable date would end after the horizon.
	if f.getStay(model.PricingUnitNight, f.StartDate).EndDate.DaysSince(model.GetMuscatDate(now)) > model.BookingHorizonDays {
		query = query.Where("pricing_unit = ?", model.PricingUnitEvent)
	}
	join := standardStayJoin
	if f.StayType == model.StayTypeDayUse {
		join = dayUseStayJoin
	}
	return query.Joins(join, map[string]any{
		"startDate":        f.StartDate,
		"daySpan":          f.getDaySpan(),
		"nightCount":       f.getNightCount(),
		"viewerID":         f.ViewerID,
		"earliestCheckOut": now.Add(model.BookingCutoff).In(model.Muscat),
	})
}
