package calendar

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

// BlockDates makes dateRange unavailable to guests. It fails with ErrDatesBooked if a booking occupies a date.
func (s *Service) BlockDates(ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange) error {
	return s.editDates(ctx, ownerID, propertyID, dateRange, func(tx *gorm.DB, _ model.Property) error {
		return replaceOwnerBlocks(tx, propertyID, dateRange, nil)
	})
}

// UnblockDates makes dateRange available. It fails with ErrDatesBooked if a booking occupies a date.
func (s *Service) UnblockDates(ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange) error {
	return s.editDates(ctx, ownerID, propertyID, dateRange, func(tx *gorm.DB, _ model.Property) error {
		return removeOwnerBlocks(tx, propertyID, dateRange)
	})
}

// editDates locks a property of ownerID, checks dateRange and runs edit in the same transaction.
func (s *Service) editDates(
	ctx context.Context, ownerID, propertyID uuid.UUID, dateRange model.DateRange, edit func(*gorm.DB, model.Property) error,
) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := property.LockOwned(tx, ownerID, propertyID)
		if err != nil {
			return err
		}
		if err := checkEditableRange(dateRange, s.getToday()); err != nil {
			return err
		}
		return edit(tx, listing)
	})
}

// replaceOwnerBlocks blocks dateRange. externalBookingID is nil for a block without a booking.
func replaceOwnerBlocks(tx *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange, externalBookingID *uuid.UUID) error {
	if err := removeOwnerBlocks(tx, propertyID, dateRange); err != nil {
		return err
	}
	return insertDays(tx, dateRange, model.BlockedDay{
		PropertyID:        propertyID,
		Reason:            model.BlockReasonOwner,
		ExternalBookingID: externalBookingID,
	})
}

func removeOwnerBlocks(tx *gorm.DB, propertyID uuid.UUID, dateRange model.DateRange) error {
	bookedDates, err := listDates(
		filterDays(tx, propertyID, dateRange).Where("booking_id IS NOT NULL OR external_booking_id IS NOT NULL"))
	if err != nil {
		return err
	}
	if len(bookedDates) > 0 {
		return ErrDatesBooked.WithDetail("date %s is held or booked", bookedDates[0])
	}
	return deleteDays(filterDays(tx, propertyID, dateRange))
}
