package calendar

import (
	"cmp"
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/property"
)

const (
	maxGuestNameLength = 60
	maxNoteLength      = 500
)

// Unlike sign-in, a contact number may be a landline or foreign.
var contactNumberPattern = regexp.MustCompile(`^\+?\d{8,17}$`)

// CreateExternalBooking stores a booking taken outside the app and blocks its dates,
// which the owner may have blocked already.
func (s *Service) CreateExternalBooking(
	ctx context.Context, ownerID, propertyID uuid.UUID, booking model.ExternalBooking,
) (model.ExternalBooking, error) {
	booking.ID, booking.PropertyID = model.NewID(), propertyID
	err := s.editDates(ctx, ownerID, propertyID, booking.DateRange, func(tx *gorm.DB, _ model.Property) error {
		return insertExternalBooking(tx, &booking)
	})
	return booking, err
}

// UpdateExternalBooking replaces the dates and details of an external booking.
func (s *Service) UpdateExternalBooking(
	ctx context.Context, ownerID, bookingID uuid.UUID, booking model.ExternalBooking,
) (model.ExternalBooking, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := deleteExternalBooking(tx, ownerID, bookingID)
		if err != nil {
			return err
		}
		if err := checkUpdatedRange(previous.DateRange, booking.DateRange, s.getToday()); err != nil {
			return err
		}
		booking.ID, booking.PropertyID, booking.CreatedAt = previous.ID, previous.PropertyID, previous.CreatedAt
		return insertExternalBooking(tx, &booking)
	})
	return booking, err
}

// DeleteExternalBooking removes an external booking and frees its dates.
func (s *Service) DeleteExternalBooking(ctx context.Context, ownerID, bookingID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, err := deleteExternalBooking(tx, ownerID, bookingID)
		return err
	})
}

// checkUpdatedRange lets a booking that has begun keep its first date.
func checkUpdatedRange(previous, updated model.DateRange, today model.Date) error {
	if updated.FromDate == previous.FromDate {
		return cmp.Or(checkHorizon("toDate", updated.ToDate, today), checkRangeLength(updated))
	}
	return checkEditableRange(updated, today)
}

func insertExternalBooking(tx *gorm.DB, booking *model.ExternalBooking) error {
	if err := normalizeContactDetails(booking); err != nil {
		return err
	}
	if err := tx.Create(booking).Error; err != nil {
		return fmt.Errorf("insert external booking %s: %w", booking.ID, err)
	}
	return replaceOwnerBlocks(tx, booking.PropertyID, booking.DateRange, &booking.ID)
}

// deleteExternalBooking returns the deleted row. The foreign key deletes its blocked days.
func deleteExternalBooking(tx *gorm.DB, ownerID, bookingID uuid.UUID) (model.ExternalBooking, error) {
	booking, err := database.FindByID[model.ExternalBooking](tx, bookingID)
	if err != nil {
		return booking, err
	}
	if _, err := property.LockOwned(tx, ownerID, booking.PropertyID); err != nil {
		return booking, err
	}
	result := tx.Delete(&booking)
	if result.Error != nil {
		return booking, fmt.Errorf("delete external booking %s: %w", bookingID, result.Error)
	}
	if result.RowsAffected == 0 {
		return booking, apperror.ErrNotFound.WithDetail("external booking %s was deleted concurrently", bookingID)
	}
	return booking, nil
}

func normalizeContactDetails(booking *model.ExternalBooking) error {
	booking.GuestName = normalize.Line(booking.GuestName)
	booking.Note = normalize.Text(booking.Note)
	booking.Phone = normalize.Code(booking.Phone)
	if mobileNumber, err := normalize.Phone(booking.Phone); err == nil {
		booking.Phone = mobileNumber
	}

	var fields apperror.Fields
	fields.CheckLength("guestName", booking.GuestName, 1, maxGuestNameLength)
	if booking.Phone != "" && !contactNumberPattern.MatchString(booking.Phone) {
		fields.Add("phone", ErrInvalidContactNumber)
	}
	fields.CheckLength("note", booking.Note, 0, maxNoteLength)
	return fields.Err()
}
