package booking_test

import (
	"slices"
	"time"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

// This file restates the price and refund rules without the pricing package, so
// that the property-based test does not compare the server with itself.

type oracleRate struct {
	fromDate, toDate   model.Date
	price, dayUsePrice int64
}

type oracleListing struct {
	model.Property

	owner *apptest.Client
	// rates is ordered from oldest to newest.
	rates []oracleRate
}

type oracleBooking struct {
	api.Booking

	listing     *oracleListing
	guest       *apptest.Client
	cardFormURL string
	dates       []model.Date
	subtotal    int64
	// guestRefund is the refund of a guest's cancellation after payment.
	guestRefund  int64
	wasConfirmed bool
}

func (l *oracleListing) getExpectedPrice(date model.Date, isDayUse bool) int64 {
	for _, rate := range slices.Backward(l.rates) {
		if date.Before(rate.fromDate) || date.After(rate.toDate) {
			continue
		}
		if !isDayUse {
			return rate.price
		}
		if rate.dayUsePrice != 0 {
			return rate.dayUsePrice
		}
		break
	}
	weekdayPrice, weekendPrice := l.PriceWeekday, *l.PriceWeekend
	if isDayUse {
		weekdayPrice, weekendPrice = *l.DayUsePriceWeekday, *l.DayUsePriceWeekend
	}
	if weekday := date.Weekday(); weekday >= time.Friday || (weekday == time.Thursday && l.ThursdayIsWeekend) {
		return weekendPrice
	}
	return weekdayPrice
}

func (b *oracleBooking) getExpectedFee() int64 {
	return (b.subtotal + 10) / 20
}

func (b *oracleBooking) getExpectedGuestRefund(now time.Time) int64 {
	noticeHours, halfSubtotal := b.CheckInAt.Sub(now).Hours(), (b.subtotal+1)/2
	switch policy := b.listing.CancelPolicy; {
	case !b.wasConfirmed:
		return 0
	case policy == "flexible" && noticeHours >= 24, policy == "moderate" && noticeHours >= 5*24:
		return b.subtotal
	case policy == "moderate", policy == "strict" && noticeHours >= 7*24:
		return halfSubtotal
	default:
		return 0
	}
}

// getExpectedShares returns the parts of the charge that belong to the owner and to the marketplace.
func (b *oracleBooking) getExpectedShares() (ownerEarning, fee int64) {
	if !b.wasConfirmed || b.Status == api.BookingStatusCancelledOwner {
		return 0, 0
	}
	return b.subtotal - b.guestRefund, b.getExpectedFee()
}
