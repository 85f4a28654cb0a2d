package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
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
	db := s.DB.WithContext(ctx)
	listing, stay, err := s.resolvePublishedStay(db, propertyID, stay)
	if err != nil {
		return Quote{}, err
	}
	if err := CheckCapacity(listing, guestCount); err != nil {
		return Quote{}, err
	}
	return LoadQuote(db, viewerID, listing, stay, s.Clock.Now())
}

// LoadQuote prices a stay that ResolveStay returned, or fails with ErrDatesUnavailable.
func LoadQuote(db *gorm.DB, viewerID uuid.UUID, listing model.Property, stay model.Stay, now time.Time) (Quote, error) {
	availability, err := loadAvailability(db, viewerID, listing, stay.GetOccupiedRange())
	if err != nil {
		return Quote{}, err
	}
	if !availability.isFree(stay) {
		return Quote{}, ErrDatesUnavailable.WithDetail("date %s is unavailable", availability.UnavailableDates[0])
	}
	return calculateQuote(listing, availability.PriceList, stay, now)
}

// calculateQuote also enforces the minimum stay and the booking cutoff.
func calculateQuote(listing model.Property, priceList *pricing.PriceList, stay model.Stay, now time.Time) (Quote, error) {
	nightCount := stay.GetOccupiedRange().CountDates()
	if minNights := priceList.GetMinNights(stay); nightCount < minNights {
		return Quote{}, ErrMinimumStay.WithDetail("night count %d is below minimum %d", nightCount, minNights).
			WithParams(apperror.Params{"Count": minNights}).WithField("endDate")
	}
	checkInAt, checkOutAt, err := stay.GetPeriod(listing)
	if err != nil {
		return Quote{}, err
	}
	if model.IsPastBookingCutoff(checkOutAt, now) {
		return Quote{}, ErrTooLateToBook.
			WithDetail("check-out at %s is less than %s away", checkOutAt, model.BookingCutoff).WithField("startDate")
	}
	breakdown := priceList.PriceStay(stay)
	return Quote{
		Stay:           stay,
		PriceBreakdown: breakdown,
		CheckInAt:      checkInAt,
		CheckOutAt:     checkOutAt,
		CancelPolicy:   listing.CancelPolicy,
		RefundTiers:    pricing.ListRefundTiers(listing.CancelPolicy, breakdown.Subtotal, checkInAt, now),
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
