package search_test

import (
	"testing"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"areesh/server/internal/geo"
	"areesh/server/internal/model"
	"areesh/server/internal/search"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// The value sets are small, so that filters often match and sort keys often tie.
var (
	firstDate     = model.GetMuscatDate(testdb.StartTime)
	dayOffsets    = rapid.IntRange(0, 9)
	prices        = rapid.SampledFrom([]int64{20_000, 32_050, 40_000, 40_001, 60_000, 95_500})
	nameWords     = rapid.SampledFrom([]string{"Lemon", "Falcon", "Pearl"})
	amenitySets   = rapid.SliceOfNDistinct(rapid.SampledFrom(model.Amenities[:3]), 1, 3, rapid.ID)
	wilayats      = rapid.SampledFrom([]geo.Wilayat{geo.Wilayats[0], geo.Wilayats[1], geo.Wilayats[10]})
	propertyTypes = rapid.SampledFrom([]model.PropertyType{
		model.PropertyTypeFarm, model.PropertyTypeCamp, model.PropertyTypeWeddingHall,
	})
)

// storedListing is a property with its calendar.
type storedListing struct {
	model.Property

	rates        []model.SeasonalRate
	blockedDates []model.Date
	// heldDate is held for marketplace.guest, unless it is also blocked.
	heldDate model.Date
}

type marketplace struct {
	listings []storedListing
	guest    model.User
}

func createMarketplace(t *testing.T, service *search.Service, listingCount int) marketplace {
	t.Helper()
	market := marketplace{guest: fixture.CreateUser(t, service.DB)}
	for seed := range listingCount {
		var listing storedListing
		createListing(t, service, func(property *model.Property) {
			listing = rapid.Custom(func(t *rapid.T) storedListing { return drawListing(t, *property) }).Example(seed)
			*property = listing.Property
		})
		for index, rate := range listing.rates {
			listing.rates[index] = fixture.Insert(t, service.DB, rate)
		}
		for _, date := range listing.blockedDates {
			fixture.BlockDates(t, service.DB, listing.Property, model.DateRange{FromDate: date, ToDate: date})
		}
		fixture.CreateBooking(t, service.DB, listing.Property, market.guest, func(booking *model.Booking) {
			booking.Status = model.BookingStatusAwaitingPayment
			booking.StartDate, booking.EndDate = listing.heldDate, listing.heldDate.AddDays(1)
		})
		market.listings = append(market.listings, listing)
	}
	return market
}

func drawListing(t *rapid.T, property model.Property) storedListing {
	wilayat := wilayats.Draw(t, "wilayat")
	property.Governorate, property.Wilayat = wilayat.Governorate.Code, wilayat.Code
	property.Lat, property.Lng = new(wilayat.Seat.Lat()), new(wilayat.Seat.Lon())
	property.Type = propertyTypes.Draw(t, "type")
	property.PricingUnit = property.Type.GetPricingUnit()
	property.NameEn = nameWords.Draw(t, "name")
	property.Capacity = rapid.IntRange(1, 4).Draw(t, "capacity")
	property.BedroomCount = rapid.Ptr(rapid.IntRange(0, 3), true).Draw(t, "bedroomCount")
	property.Amenities = amenitySets.Draw(t, "amenities")
	property.FamiliesOnly = rapid.Bool().Draw(t, "familiesOnly")
	property.RatingAvg = drawOneOf(t, 0, 11.0/3, 4.5)
	property.RatingCount = rapid.IntRange(0, 2).Draw(t, "ratingCount")
	property.PublishedAt = new(testdb.StartTime.AddDate(0, 0, -dayOffsets.Draw(t, "age")))
	property.PriceWeekday = prices.Draw(t, "priceWeekday")
	property.PriceWeekend = rapid.Ptr(prices, true).Draw(t, "priceWeekend")
	property.DayUsePriceWeekday = rapid.Ptr(prices, true).Draw(t, "dayUsePriceWeekday")
	property.DayUsePriceWeekend = rapid.Ptr(prices, true).Draw(t, "dayUsePriceWeekend")
	property.ThursdayIsWeekend = rapid.Bool().Draw(t, "thursdayIsWeekend")
	property.DayUseEndTime = drawOneOf(t, "18:00", "22:00")
	property.CheckOutTime = drawOneOf(t, "01:00", "11:00")
	if property.PricingUnit == model.PricingUnitEvent {
		property.CheckOutTime = drawOneOf(t, "01:00", "22:00")
	}
	if drawOneOf(t, false, false, false, false, true) {
		property.Status = drawOneOf(t, model.PropertyStatusDraft, model.PropertyStatusSuspended)
	}

	dates := rapid.Map(dayOffsets, firstDate.AddDays)
	rates := rapid.Custom(func(t *rapid.T) model.SeasonalRate { return drawRate(t, property.ID) })
	return storedListing{
		Property:     property,
		rates:        rapid.SliceOfN(rates, 0, 3).Draw(t, "rates"),
		blockedDates: rapid.SliceOfNDistinct(dates, 0, 3, rapid.ID).Draw(t, "blockedDates"),
		heldDate:     dates.Draw(t, "heldDate"),
	}
}

func drawRate(t *rapid.T, propertyID uuid.UUID) model.SeasonalRate {
	fromDate := firstDate.AddDays(dayOffsets.Draw(t, "fromDate"))
	return model.SeasonalRate{
		ID:          model.NewID(),
		PropertyID:  propertyID,
		DateRange:   model.DateRange{FromDate: fromDate, ToDate: fromDate.AddDays(rapid.IntRange(0, 4).Draw(t, "span"))},
		Price:       prices.Draw(t, "price"),
		DayUsePrice: rapid.Ptr(prices, true).Draw(t, "dayUsePrice"),
		MinNights:   rapid.IntRange(1, 3).Draw(t, "minNights"),
	}
}

func drawFilter(t *rapid.T, guestID uuid.UUID) search.Filter {
	filter := search.Filter{
		Text:         drawOrZero(t, nameWords),
		Types:        drawOrZero(t, rapid.SliceOfN(propertyTypes, 1, 2)),
		Governorate:  drawOrZero(t, wilayats).Governorate.Code,
		Wilayat:      drawOrZero(t, wilayats).Code,
		StayType:     drawOneOf(t, "", model.StayTypeDayUse, "", model.StayTypeOvernight, model.StayTypeEvent),
		ViewerID:     drawOneOf(t, uuid.Nil, guestID),
		GuestCount:   drawOrZero(t, rapid.IntRange(1, 4)),
		MinPrice:     drawOrZero(t, prices),
		Amenities:    drawOrZero(t, amenitySets),
		MinRating:    drawOrZero(t, rapid.SampledFrom([]float64{3.5, 4.5})),
		FamiliesOnly: drawOrZero(t, rapid.Just(true)),
		MinBedrooms:  drawOrZero(t, rapid.IntRange(1, 3)),
	}
	if maxPrice := drawOrZero(t, prices); maxPrice > 0 {
		filter.MaxPrice = new(max(maxPrice, filter.MinPrice))
	}
	if drawOneOf(t, true, true, true, false) {
		filter.StartDate = firstDate.AddDays(dayOffsets.Draw(t, "startDate"))
		filter.EndDate = filter.StartDate.AddDays(rapid.IntRange(0, 4).Draw(t, "span"))
	}
	return filter
}

func drawOrder(t *rapid.T) search.Order {
	return search.Order{
		Sort: drawOneOf(t, search.SortPriceAsc, search.SortPriceDesc, search.SortNewest, search.SortRating, search.SortDistance),
		Lat:  new(drawOneOf(t, 17.5, 23.0)),
		Lng:  new(drawOneOf(t, 54.0, 59.0)),
	}
}

func drawOneOf[Value any](t *rapid.T, values ...Value) Value {
	return rapid.SampledFrom(values).Draw(t, "value")
}

// drawOrZero usually returns the zero value, so that a filter has few conditions.
func drawOrZero[Value any](t *rapid.T, generator *rapid.Generator[Value]) Value {
	var value Value
	if drawOneOf(t, false, false, false, false, true) {
		value = generator.Draw(t, "value")
	}
	return value
}
