package calendar

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// HoldDates occupies the dates of booking, or fails with ErrDatesUnavailable.
func HoldDates(tx *gorm.DB, booking model.Booking) error {
	return insertDays(tx, booking.GetOccupiedRange(), model.BlockedDay{
		PropertyID:  booking.PropertyID,
		Reason:      model.BlockReasonHold,
		BookingID:   &booking.ID,
		HoldGuestID: &booking.GuestID,
	})
}

// ConfirmDates changes the held dates of booking to booked dates.
func ConfirmDates(tx *gorm.DB, booking model.Booking) error {
	columns := map[string]any{"reason": model.BlockReasonBooking, "hold_guest_id": nil}
	if err := filterBookingDays(tx, booking).Updates(columns).Error; err != nil {
		return fmt.Errorf("confirm dates of booking %s: %w", booking.ID, err)
	}
	return nil
}

// ReleaseDates frees any dates that booking occupies.
func ReleaseDates(tx *gorm.DB, booking model.Booking) error {
	return deleteDays(filterBookingDays(tx, booking))
}

// insertDays inserts a copy of day for each date of dateRange.
func insertDays(tx *gorm.DB, dateRange model.DateRange, day model.BlockedDay) error {
	days := make([]model.BlockedDay, 0, dateRange.CountDates())
	for _, date := range dateRange.ListDates() {
		day.Date = date
		days = append(days, day)
	}
	err := tx.Create(&days).Error
	if database.IsUniqueViolation(err, "blocked_days_pkey") {
		return ErrDatesUnavailable.WithDetail("a date from %s to %s is unavailable", dateRange.FromDate, dateRange.ToDate)
	}
	if err != nil {
		return fmt.Errorf("insert blocked days of property %s: %w", day.PropertyID, err)
	}
	return nil
}

func deleteDays(query *gorm.DB) error {
	if err := query.Delete(&model.BlockedDay{}).Error; err != nil {
		return fmt.Errorf("delete blocked days: %w", err)
	}
	return nil
}

func listDates(query *gorm.DB) ([]model.Date, error) {
	dates := []model.Date{}
	if err := query.Order("date").Pluck("date", &dates).Error; err != nil {
		return nil, fmt.Errorf("select blocked days: %w", err)
	}
	return dates, nil
}

func filterDays(db *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) *gorm.DB {
	return db.Model(&model.BlockedDay{}).
		Where("property_id = ? AND date BETWEEN ? AND ?", propertyID, dateRange.FromDate, dateRange.ToDate)
}

func filterBookingDays(db *gorm.DB, booking model.Booking) *gorm.DB {
	return filterDays(db, booking.PropertyID, booking.GetOccupiedRange()).Where("booking_id = ?", booking.ID)
}

// filterOverlapping selects the seasonal rates or external bookings that have a date in dateRange.
func filterOverlapping(db *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) *gorm.DB {
	return db.Where("property_id = ? AND from_date <= ? AND to_date >= ?", propertyID, dateRange.ToDate, dateRange.FromDate)
}
