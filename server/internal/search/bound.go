package search

import (
	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/model"
)

// Within nearOman, a degree in any direction is longer than minDegreeKm.
var nearOman = orb.Bound{Min: orb.Point{45, 10}, Max: orb.Point{65, 28}}

const minDegreeKm = 95.0

// mayCostAtLeast is false only if every searched date costs less than the lowest price of a sample.
const mayCostAtLeast = `(
	greatest(price_weekday, CASE WHEN bit_count(search.long_weekend_dates) > 0 THEN price_weekend END)
		>= (SELECT min(price) FROM (?) sample)
	OR bit_count(substring(seasonal_dates FROM search.first_date - calendar_origin FOR search.date_count)) > 0
)`

// applyBound keeps a nationwide search from evaluating every entry when its order has no index.
// It samples rowCount matches in an indexed order that is close to the requested one. No result
// of the page comes after the last of the sample, so a simple condition excludes most other entries.
func (o Order) applyBound(matches *gorm.DB, filter Filter, rowCount int) *gorm.DB {
	if filter.Governorate != "" || filter.Wilayat != "" || filter.Text != "" {
		return matches
	}
	// A session is copied by each use, so the sample and the result share only their conditions.
	matches = matches.Session(&gorm.Session{})
	hasNightOrEventDates := filter.hasDates() && filter.StayType != model.StayTypeDayUse
	switch {
	case o.Sort == SortPriceAsc && hasNightOrEventDates:
		sample := matches.Select("price").Order("lowest_price").Limit(rowCount)
		return matches.Where("lowest_price BETWEEN 0 AND (SELECT max(price)::int FROM (?) sample)", sample)
	case o.Sort == SortPriceDesc && hasNightOrEventDates:
		return matches.Where(mayCostAtLeast, matches.Select("price").Order("from_price DESC").Limit(rowCount))
	case o.Sort == SortDistance && nearOman.Contains(orb.Point{*o.Lng, *o.Lat}):
		position := gorm.Expr("point(?, ?)", *o.Lng, *o.Lat)
		sample := o.replaceEntries(matches, entriesWithDistance).Select("distance_km").
			Order(clause.OrderBy{Expression: gorm.Expr("point(lng, lat) <-> ?", position)}).Limit(rowCount)
		return matches.Where("point(lng, lat) <@ circle(?, (SELECT max(distance_km) / ? FROM (?) sample))", position, minDegreeKm, sample)
	default:
		return matches
	}
}
