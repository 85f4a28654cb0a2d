package search

import (
	"fmt"

	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// Card is a search result. Its Property has only the fields of property.CardColumns.
type Card struct {
	model.Property

	// Price is the lower regular price or, with dates, the average price of Stay's dates.
	Price int64
	// DistanceKm is nil unless the order is SortDistance.
	DistanceKm *float64
	// Stay is the zero value unless the filter has dates.
	Stay PricedStay `gorm:"embedded"`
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

func findCards(query *gorm.DB, filter Filter, extraColumns string, limit int) ([]Card, error) {
	columns := property.CardColumns + ", " + extraColumns + ", " + filter.getPriceSQL() + " AS price"
	if filter.hasDates() {
		columns += ", stay.start_date, stay.subtotal"
	}
	// A Card is large, so growing the slice row by row would copy much memory.
	cards := make([]Card, 0, limit)
	if err := query.Select(columns).Limit(limit).Find(&cards).Error; err != nil {
		return nil, fmt.Errorf("select property cards: %w", err)
	}
	if filter.hasDates() {
		for index := range cards {
			card := &cards[index]
			card.Stay.Stay = filter.getStay(card.PricingUnit, card.Stay.StartDate)
		}
	}
	return cards, nil
}
