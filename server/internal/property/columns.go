package property

import (
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// BindCardColumns selects the fields that a card shows, except its price.
func BindCardColumns(property *model.Property) database.Columns {
	return database.Columns{
		{"id", &property.ID},
		{"type", &property.Type},
		{"name_ar", &property.NameAr},
		{"name_en", &property.NameEn},
		{"governorate", &property.Governorate},
		{"wilayat", &property.Wilayat},
		{"capacity", &property.Capacity},
		{"pricing_unit", &property.PricingUnit},
		{"rating_avg", &property.RatingAvg},
		{"rating_count", &property.RatingCount},
		{"licence_verified_at", &property.LicenceVerifiedAt},
		{"card_images", &property.CardImages},
	}
}

// BindSummaryColumns selects the fields that a booking or conversation shows of its property.
func BindSummaryColumns(property *model.Property) database.Columns {
	return database.Columns{
		{"properties.id", &property.ID},
		{"properties.status", &property.Status},
		{"type", &property.Type},
		{"name_ar", &property.NameAr},
		{"name_en", &property.NameEn},
		{"governorate", &property.Governorate},
		{"wilayat", &property.Wilayat},
		{"lat", &property.Lat},
		{"lng", &property.Lng},
		{"card_images", &property.CardImages},
	}
}

// BindQuoteColumns selects the fields that decide the price and the terms of a stay.
func BindQuoteColumns(property *model.Property) database.Columns {
	return database.Columns{
		{"id", &property.ID},
		{"capacity", &property.Capacity},
		{"pricing_unit", &property.PricingUnit},
		{"price_weekday", &property.PriceWeekday},
		{"price_weekend", &property.PriceWeekend},
		{"thursday_is_weekend", &property.ThursdayIsWeekend},
		{"day_use_price_weekday", &property.DayUsePriceWeekday},
		{"day_use_price_weekend", &property.DayUsePriceWeekend},
		{"check_in_time", &property.CheckInTime},
		{"check_out_time", &property.CheckOutTime},
		{"day_use_end_time", &property.DayUseEndTime},
		{"cancel_policy", &property.CancelPolicy},
	}
}
