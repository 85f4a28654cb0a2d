// Package pricing calculates the price of a stay and the refund of a cancellation.
package pricing

import (
	"time"

	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

const serviceFeePercent = 5

// CalculateServiceFee returns the fee that the guest pays in addition to subtotal.
func CalculateServiceFee(subtotal int64) int64 {
	return money.CalculatePercent(subtotal, serviceFeePercent)
}

// IsWeekend reports whether date has the weekend price.
func IsWeekend(date model.Date, thursdayIsWeekend bool) bool {
	weekday := date.Weekday()
	return weekday == time.Friday || weekday == time.Saturday || (weekday == time.Thursday && thursdayIsWeekend)
}

// PriceList prices the dates of one property.
type PriceList struct {
	property model.Property
	rates    []model.SeasonalRate
}

// DatePrice is what a calendar shows for a date. DayUsePrice is nil if day use is not offered.
type DatePrice struct {
	Date        model.Date
	Price       int64
	DayUsePrice *int64
	MinNights   int
}

// NewPriceList returns the price list of property. rates may be in any order.
func NewPriceList(property model.Property, rates []model.SeasonalRate) *PriceList {
	return &PriceList{property: property, rates: rates}
}

// PriceStay prices a stay of a type that the property offers.
func (l *PriceList) PriceStay(stay model.Stay) model.PriceBreakdown {
	getPrice := l.getStandardPrice
	if stay.StayType == model.StayTypeDayUse {
		getPrice = l.getDayUsePrice
	}
	var breakdown model.PriceBreakdown
	for _, date := range stay.GetOccupiedRange().ListDates() {
		nightlyPrice := getPrice(date)
		breakdown.NightlyPrices = append(breakdown.NightlyPrices, nightlyPrice)
		breakdown.Subtotal += nightlyPrice.Price
	}
	breakdown.ServiceFee = CalculateServiceFee(breakdown.Subtotal)
	breakdown.Total = breakdown.Subtotal + breakdown.ServiceFee
	return breakdown
}

// GetMinNights returns the largest minimum stay of any night in stay. It is 1
// for an event or day use.
func (l *PriceList) GetMinNights(stay model.Stay) int {
	minNights := 1
	if stay.StayType == model.StayTypeOvernight {
		for _, date := range stay.GetOccupiedRange().ListDates() {
			minNights = max(minNights, l.getDateMinNights(date))
		}
	}
	return minNights
}

// ListDatePrices returns the prices of each date in dateRange, or none for a draft without a price.
func (l *PriceList) ListDatePrices(dateRange model.DateRange) []DatePrice {
	if l.property.PriceWeekday == 0 {
		return nil
	}
	prices := make([]DatePrice, 0, dateRange.CountDates())
	for _, date := range dateRange.ListDates() {
		price := DatePrice{Date: date, Price: l.getStandardPrice(date).Price, MinNights: l.getDateMinNights(date)}
		if l.property.OffersDayUse() {
			price.DayUsePrice = new(l.getDayUsePrice(date).Price)
		}
		prices = append(prices, price)
	}
	return prices
}

// getStandardPrice returns the price of a night or an event.
func (l *PriceList) getStandardPrice(date model.Date) model.NightlyPrice {
	if rate := l.findWinningRate(date); rate != nil {
		return model.NightlyPrice{Date: date, Price: rate.Price, Kind: model.RateKindSeasonal, Label: rate.Label}
	}
	return l.getRegularPrice(date, l.property.PriceWeekday, l.property.PriceWeekend)
}

func (l *PriceList) getDayUsePrice(date model.Date) model.NightlyPrice {
	if rate := l.findWinningRate(date); rate != nil && rate.DayUsePrice != nil {
		return model.NightlyPrice{Date: date, Price: *rate.DayUsePrice, Kind: model.RateKindSeasonal, Label: rate.Label}
	}
	return l.getRegularPrice(date, *l.property.DayUsePriceWeekday, l.property.DayUsePriceWeekend)
}

func (l *PriceList) getRegularPrice(date model.Date, weekdayPrice int64, weekendPrice *int64) model.NightlyPrice {
	if !IsWeekend(date, l.property.ThursdayIsWeekend) {
		return model.NightlyPrice{Date: date, Price: weekdayPrice, Kind: model.RateKindWeekday}
	}
	if weekendPrice == nil {
		weekendPrice = &weekdayPrice
	}
	return model.NightlyPrice{Date: date, Price: *weekendPrice, Kind: model.RateKindWeekend}
}

func (l *PriceList) getDateMinNights(date model.Date) int {
	if rate := l.findWinningRate(date); rate != nil {
		return rate.MinNights
	}
	return 1
}

// findWinningRate returns the newest rate that covers date, or nil.
func (l *PriceList) findWinningRate(date model.Date) *model.SeasonalRate {
	var newestRate *model.SeasonalRate
	for index := range l.rates {
		rate := &l.rates[index]
		if rate.Contains(date) && (newestRate == nil || rate.Sequence > newestRate.Sequence) {
			newestRate = rate
		}
	}
	return newestRate
}
