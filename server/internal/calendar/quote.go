package calendar

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

// Refusals of a stay whose dates are valid.
var (
	ErrMinimumStay      = apperror.New(apperror.Invalid, "minimum_stay")
	ErrTooLateToBook    = apperror.New(apperror.Invalid, "too_late_to_book")
	ErrCapacityExceeded = apperror.New(apperror.Invalid, "capacity_exceeded")
)

// Quote is the price and the terms of a stay.
type Quote struct {
	model.Stay
	model.PriceBreakdown

	CheckInAt    time.Time
	CheckOutAt   time.Time
	CancelPolicy model.CancelPolicy
	RefundTiers  []pricing.RefundTier
}

// GetQuote prices a stay that viewerID could book now.
func (s *Service) GetQuote(ctx context.Context, viewerID, propertyID uuid.UUID, stay model.Stay, guestCount int) (Quote, error) {
	dates := model.DateRange{FromDate: stay.StartDate, ToDate: stay.EndDate}
	availability, err := loadAvailability(property.FilterPublished(s.DB.WithContext(ctx)), viewerID, propertyID, dates)
	if err != nil {
		return Quote{}, err
	}
	if stay, err = ResolveStay(availability.listing, stay, s.getToday()); err != nil {
		return Quote{}, err
	}
	if err := CheckCapacity(availability.listing, guestCount); err != nil {
		return Quote{}, err
	}
	return availability.calculateQuote(stay, s.Clock.Now())
}

// LoadQuote prices a stay that ResolveStay returned, or fails with ErrDatesUnavailable.
func LoadQuote(db *gorm.DB, viewerID, propertyID uuid.UUID, stay model.Stay, now time.Time) (Quote, error) {
	availability, err := loadAvailability(db, viewerID, propertyID, stay.GetOccupiedRange())
	if err != nil {
		return Quote{}, err
	}
	return availability.calculateQuote(stay, now)
}

// calculateQuote requires free dates, and enforces the minimum stay and the booking cutoff.
func (a *Availability) calculateQuote(stay model.Stay, now time.Time) (Quote, error) {
	if index := slices.IndexFunc(a.UnavailableDates, stay.GetOccupiedRange().Contains); index >= 0 {
		return Quote{}, ErrDatesUnavailable.WithDetail("date %s is unavailable", a.UnavailableDates[index])
	}
	nightCount := stay.GetOccupiedRange().CountDates()
	if minNights := a.PriceList.GetMinNights(stay); nightCount < minNights {
		return Quote{}, ErrMinimumStay.WithDetail("night count %d is below minimum %d", nightCount, minNights).
			WithParams(apperror.Params{"Count": minNights}).WithField("endDate")
	}
	checkInAt, checkOutAt, err := stay.GetPeriod(a.listing)
	if err != nil {
		return Quote{}, err
	}
	if model.IsPastBookingCutoff(checkOutAt, now) {
		return Quote{}, ErrTooLateToBook.
			WithDetail("check-out at %s is less than %s away", checkOutAt, model.BookingCutoff).WithField("startDate")
	}
	breakdown := a.PriceList.PriceStay(stay)
	return Quote{
		Stay:           stay,
		PriceBreakdown: breakdown,
		CheckInAt:      checkInAt,
		CheckOutAt:     checkOutAt,
		CancelPolicy:   a.listing.CancelPolicy,
		RefundTiers:    pricing.ListRefundTiers(a.listing.CancelPolicy, breakdown.Subtotal, checkInAt, now),
	}, nil
}

// CheckCapacity fails if guestCount exceeds the capacity of listing.
func CheckCapacity(listing model.Property, guestCount int) error {
	if guestCount > listing.Capacity {
		return ErrCapacityExceeded.WithDetail("guest count %d exceeds capacity %d", guestCount, listing.Capacity).
			WithParams(apperror.Params{"Count": listing.Capacity}).WithField("guests")
	}
	return nil
}
