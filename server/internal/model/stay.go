package model

import (
	"fmt"
	"time"
)

const (
	// BookingHorizonDays is how far after today a stay may end.
	BookingHorizonDays = 365
	// BookingCutoff is the least time before its check-out at which a stay is booked or approved.
	BookingCutoff = 2 * time.Hour
)

// StayType decides which dates a stay occupies and which prices apply.
type StayType string

// Stay types.
const (
	StayTypeOvernight StayType = "overnight"
	StayTypeEvent     StayType = "event"
	StayTypeDayUse    StayType = "day_use"
)

// DateRange is the dates from FromDate to ToDate, both inclusive.
type DateRange struct {
	FromDate Date
	ToDate   Date
}

// CountDates returns the number of dates in the range.
func (r DateRange) CountDates() int {
	return r.ToDate.DaysSince(r.FromDate) + 1
}

// ListDates returns the dates of the range in ascending order.
func (r DateRange) ListDates() []Date {
	dates := make([]Date, 0, max(r.CountDates(), 0))
	for date := r.FromDate; !date.After(r.ToDate); date = date.AddDays(1) {
		dates = append(dates, date)
	}
	return dates
}

// Contains reports whether date is in the range.
func (r DateRange) Contains(date Date) bool {
	return !date.Before(r.FromDate) && !date.After(r.ToDate)
}

// Overlaps reports whether the two ranges have a date in common.
func (r DateRange) Overlaps(other DateRange) bool {
	return !r.FromDate.After(other.ToDate) && !other.FromDate.After(r.ToDate)
}

// Stay is the dates that a guest selects. EndDate is the check-out date of an
// overnight stay, and equals StartDate for the other types.
type Stay struct {
	StayType  StayType
	StartDate Date
	EndDate   Date
}

// GetOccupiedRange returns the dates that no other stay can use. The check-out
// date of an overnight stay is free for the next check-in.
func (s Stay) GetOccupiedRange() DateRange {
	if s.StayType == StayTypeOvernight {
		return DateRange{FromDate: s.StartDate, ToDate: s.EndDate.AddDays(-1)}
	}
	return DateRange{FromDate: s.StartDate, ToDate: s.EndDate}
}

// GetPeriod returns the check-in and check-out instants of the stay at property.
func (s Stay) GetPeriod(property Property) (checkInAt, checkOutAt time.Time, err error) {
	checkOutDate, checkOutTime := s.EndDate, property.CheckOutTime
	switch {
	case s.StayType == StayTypeDayUse:
		checkOutTime = property.DayUseEndTime
	case s.StayType == StayTypeEvent && property.CheckOutTime <= property.CheckInTime:
		checkOutDate = s.EndDate.AddDays(1)
	}
	if checkInAt, err = parseMuscatTime(s.StartDate, property.CheckInTime); err != nil {
		return time.Time{}, time.Time{}, err
	}
	checkOutAt, err = parseMuscatTime(checkOutDate, checkOutTime)
	return checkInAt, checkOutAt, err
}

// IsPastBookingCutoff reports whether it is too late to book or approve a stay.
func IsPastBookingCutoff(checkOutAt, now time.Time) bool {
	return checkOutAt.Sub(now) < BookingCutoff
}

func parseMuscatTime(date Date, clockTime string) (time.Time, error) {
	parsed, err := time.Parse("15:04", clockTime)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse clock time: %w", err)
	}
	return time.Date(date.Year, date.Month, date.Day, parsed.Hour(), parsed.Minute(), 0, 0, Muscat).UTC(), nil
}
