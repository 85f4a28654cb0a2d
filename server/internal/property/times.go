package property

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

// ErrTimesOverlapBooking refuses times that would let a new stay overlap an
// upcoming booking. It takes the parameter Ref.
var ErrTimesOverlapBooking = apperror.New(apperror.Invalid, "times_overlap_booking")

// listUpcomingBookings includes requests, which keep their own times when they are approved.
func listUpcomingBookings(tx *gorm.DB, propertyID uuid.UUID, now time.Time) ([]model.Booking, error) {
	statuses := []model.BookingStatus{
		model.BookingStatusRequested, model.BookingStatusAwaitingPayment, model.BookingStatusConfirmed,
	}
	var bookings []model.Booking
	err := tx.Where("property_id = ? AND status IN ? AND check_out_at > ?", propertyID, statuses, now).
		Order("check_in_at").Find(&bookings).Error
	if err != nil {
		return nil, fmt.Errorf("select upcoming bookings of property %s: %w", propertyID, err)
	}
	return bookings, nil
}

func hasDifferentTimes(original, edited model.Property) bool {
	return original.CheckInTime != edited.CheckInTime || original.CheckOutTime != edited.CheckOutTime ||
		original.PricingUnit != edited.PricingUnit
}

// checkAdjacentStays checks that new stays on the dates before and after each
// booking do not overlap it. Day use needs no check of its own: it starts with
// the overnight stay of its date and ends earlier.
func checkAdjacentStays(property model.Property, bookings []model.Booking, today model.Date) error {
	for _, booking := range bookings {
		occupied := booking.GetOccupiedRange()
		_, previousCheckOutAt, err := property.PricingUnit.NewStay(occupied.FromDate.AddDays(-1), 1).GetPeriod(property)
		if err != nil {
			return err
		}
		nextCheckInAt, _, err := property.PricingUnit.NewStay(occupied.ToDate.AddDays(1), 1).GetPeriod(property)
		if err != nil {
			return err
		}

		overlap := ErrTimesOverlapBooking.WithParams(apperror.Params{"Ref": booking.Ref})
		if occupied.FromDate.After(today) && previousCheckOutAt.After(booking.CheckInAt) {
			return overlap.WithField("checkOutTime")
		}
		if nextCheckInAt.Before(booking.CheckOutAt) {
			return overlap.WithField("checkInTime")
		}
	}
	return nil
}
