package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/test/fixture"
)

// 11 April 2027 is a Sunday.
var (
	fullWeek           = fixture.NewStay("2027-04-11", "2027-04-18")
	thursdayToSaturday = fixture.NewStay("2027-04-15", "2027-04-17")
	thursdayDayUse     = fixture.NewSingleDateStay(model.StayTypeDayUse, "2027-04-15")
	fridayDayUse       = fixture.NewSingleDateStay(model.StayTypeDayUse, "2027-04-16")
	fridayEvent        = fixture.NewSingleDateStay(model.StayTypeEvent, "2027-04-16")
	friday             = fixture.NewDateRange("2027-04-16", "2027-04-16")
	april              = fixture.NewDateRange("2027-04-01", "2027-04-30")
)

func newProperty() model.Property {
	return model.Property{
		PricingUnit:        model.PricingUnitNight,
		PriceWeekday:       40_000,
		PriceWeekend:       new(int64(60_000)),
		DayUsePriceWeekday: new(int64(20_000)),
		DayUsePriceWeekend: new(int64(30_000)),
	}
}

func listPrices(property model.Property, stay model.Stay, rates ...model.SeasonalRate) []int64 {
	var prices []int64
	for _, nightlyPrice := range pricing.NewPriceList(property, rates).PriceStay(stay).NightlyPrices {
		prices = append(prices, nightlyPrice.Price)
	}
	return prices
}

func TestTotalIsTheNightlyPricesPlusFivePercent(t *testing.T) {
	t.Parallel()

	actual := pricing.NewPriceList(newProperty(), nil).PriceStay(thursdayToSaturday)

	assert.Equal(t, model.PriceBreakdown{
		NightlyPrices: []model.NightlyPrice{
			{Date: fixture.ParseDate("2027-04-15"), Price: 40_000, Kind: model.RateKindWeekday},
			{Date: fixture.ParseDate("2027-04-16"), Price: 60_000, Kind: model.RateKindWeekend},
		},
		Subtotal:   100_000,
		ServiceFee: 5_000,
		Total:      105_000,
	}, actual)
}

func TestServiceFeeRoundsHalfUp(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 1_603, pricing.CalculateServiceFee(32_050))
}

func TestFridayAndSaturdayNightsHaveTheWeekendPrice(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []int64{40_000, 40_000, 40_000, 40_000, 40_000, 60_000, 60_000}, listPrices(newProperty(), fullWeek))
}

func TestThursdayNightCanHaveTheWeekendPrice(t *testing.T) {
	t.Parallel()
	property := newProperty()
	property.ThursdayIsWeekend = true

	assert.Equal(t, []int64{40_000, 40_000, 40_000, 40_000, 60_000, 60_000, 60_000}, listPrices(property, fullWeek))
}

func TestEmptyWeekendPriceMeansTheWeekdayPrice(t *testing.T) {
	t.Parallel()
	property := newProperty()
	property.PriceWeekend, property.DayUsePriceWeekend = nil, nil

	assert.Equal(t, []int64{40_000, 40_000}, listPrices(property, thursdayToSaturday))
	assert.Equal(t, []int64{20_000}, listPrices(property, fridayDayUse))
}

func TestEventHasThePriceOfItsDate(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []int64{60_000}, listPrices(newProperty(), fridayEvent))
}

func TestDayUseHasItsOwnPrices(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []int64{20_000}, listPrices(newProperty(), thursdayDayUse))
	assert.Equal(t, []int64{30_000}, listPrices(newProperty(), fridayDayUse))
}

func TestSeasonalRateSetsThePriceAndLabelOfItsDates(t *testing.T) {
	t.Parallel()
	rates := []model.SeasonalRate{{DateRange: friday, Label: "Eid", Price: 90_000}}

	actual := pricing.NewPriceList(newProperty(), rates).PriceStay(fridayEvent).NightlyPrices

	assert.Equal(t, []model.NightlyPrice{{Date: friday.FromDate, Price: 90_000, Kind: model.RateKindSeasonal, Label: "Eid"}}, actual)
}

func TestNewestSeasonalRateWinsADate(t *testing.T) {
	t.Parallel()
	olderRate := model.SeasonalRate{Sequence: 1, DateRange: april, Price: 90_000}
	newerRate := model.SeasonalRate{Sequence: 2, DateRange: friday, Price: 70_000}

	assert.Equal(t, []int64{90_000, 70_000}, listPrices(newProperty(), thursdayToSaturday, olderRate, newerRate))
	assert.Equal(t, []int64{90_000, 70_000}, listPrices(newProperty(), thursdayToSaturday, newerRate, olderRate))
}

func TestSeasonalRateCanSetTheDayUsePrice(t *testing.T) {
	t.Parallel()
	rate := model.SeasonalRate{DateRange: friday, Price: 90_000, DayUsePrice: new(int64(55_000))}

	assert.Equal(t, []int64{55_000}, listPrices(newProperty(), fridayDayUse, rate))
}

func TestDayUseKeepsItsRegularPriceIfTheWinningRateHasNone(t *testing.T) {
	t.Parallel()
	olderRate := model.SeasonalRate{Sequence: 1, DateRange: april, Price: 90_000, DayUsePrice: new(int64(55_000))}
	newerRate := model.SeasonalRate{Sequence: 2, DateRange: friday, Price: 70_000}

	assert.Equal(t, []int64{30_000}, listPrices(newProperty(), fridayDayUse, olderRate, newerRate))
}

func TestMinimumStayAppliesOnlyToOvernightStaysThatIncludeTheNight(t *testing.T) {
	t.Parallel()
	prices := pricing.NewPriceList(newProperty(), []model.SeasonalRate{{DateRange: friday, MinNights: 3}})

	assert.Equal(t, 3, prices.GetMinNights(thursdayToSaturday))
	assert.Equal(t, 1, prices.GetMinNights(fixture.NewStay("2027-04-15", "2027-04-16")))
	assert.Equal(t, 1, prices.GetMinNights(fridayDayUse))
}

func TestDraftWithoutAPriceHasNoDatePrices(t *testing.T) {
	t.Parallel()

	assert.Empty(t, pricing.NewPriceList(model.Property{}, nil).ListDatePrices(april))
}
