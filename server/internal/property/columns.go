package property

import (
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// BindCardColumns selects the fields that a card shows, except its price.
func BindCardColumns(property *model.Property) database.Columns {
	return database.Columns{
		"id":                  &property.ID,
		"type":                &property.Type,
		"name_ar":             &property.NameAr,
		"name_en":             &property.NameEn,
		"governorate":         &property.Governorate,
		"wilayat":             &property.Wilayat,
		"capacity":            &property.Capacity,
		"pricing_unit":        &property.PricingUnit,
		"rating_avg":          &property.RatingAvg,
		"rating_count":        &property.RatingCount,
		"licence_verified_at": &property.LicenceVerifiedAt,
		"card_images":         &property.CardImages,
	}
}
