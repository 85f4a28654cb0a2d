package search

import (
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// cardJoin adds the card columns that a search entry lacks, to only the rows of one page.
// With OFFSET, the planner considers no other way to join.
const cardJoin = `CROSS JOIN LATERAL (
	SELECT name_ar, name_en, pricing_unit, licence_verified_at, card_images, amenities FROM properties WHERE id = page.id OFFSET 0
) card`

// Card is a search result. Its Property has only the fields of property.BindCardColumns.
type Card struct {
	model.Property

	// Price is the lower regular price or, with dates, the average price of Stay's dates.
	Price int64
	// DistanceKm is nil unless the order is SortDistance.
	DistanceKm *float64
	// Stay is the zero value unless the filter has dates.
	Stay PricedStay
}

// PricedStay is a stay that can be booked now.
type PricedStay struct {
	model.Stay

	Subtotal int64
}

// CalculateTotal returns the subtotal plus the service fee.
func (s PricedStay) CalculateTotal() int64 {
	return s.Subtotal + pricing.CalculateServiceFee(s.Subtotal)
}

// findCards returns the cards of page, a result of selectPage that has up to limit rows.
func findCards(page *gorm.DB, filter Filter, limit int, bindExtraColumns func(*Card) database.Columns) ([]Card, error) {
	cards, err := database.ScanRows(page.Joins(cardJoin), limit, func(card *Card) database.Columns {
		columns := property.BindCardColumns(&card.Property).
			Merge(bindExtraColumns(card)).
			Merge(database.Columns{{filter.getPriceSQL(), &card.Price}})
		if filter.hasDates() {
			return columns.Merge(database.Columns{{"start_date", &card.Stay.StartDate}, {"subtotal", &card.Stay.Subtotal}})
		}
		return columns
	})
	if filter.hasDates() {
		for index := range cards {
			card := &cards[index]
			card.Stay.Stay = filter.getStay(card.PricingUnit, card.Stay.StartDate)
		}
	}
	return cards, err
}

func bindComparedColumns(card *Card) database.Columns {
	return database.Columns{
		{"amenities", &card.Amenities}, {"bedroom_count", &card.BedroomCount}, {"families_only", &card.FamiliesOnly},
	}
}
