// Package property lets owners create and edit properties, and holds the rules
// that a property must meet to be published.
package property

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// ErrHasBookings refuses the deletion of a property that was ever booked.
var ErrHasBookings = apperror.New(apperror.Conflict, "property_has_bookings")

// Service reads and edits properties.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// CreateDraft stores a draft with the fields of input, and makes the user an owner.
func (s *Service) CreateDraft(ctx context.Context, ownerID uuid.UUID, input Input) (OwnerView, error) {
	draft := Listing{Property: model.Property{
		ID:           model.NewID(),
		OwnerID:      ownerID,
		Status:       model.PropertyStatusDraft,
		Amenities:    []string{},
		PricingUnit:  model.PricingUnitNight,
		BookingMode:  model.BookingModeInstant,
		CancelPolicy: model.CancelPolicyModerate,
	}}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := database.LockActiveUser(tx, ownerID)
		if err != nil {
			return err
		}
		if err := tx.Model(&owner).Update("is_owner", true).Error; err != nil {
			return fmt.Errorf("mark user %s as an owner: %w", ownerID, err)
		}
		if err := tx.Create(&draft.Property).Error; err != nil {
			return fmt.Errorf("insert property: %w", err)
		}
		return s.applyEdit(tx, draft, input)
	})
	if err != nil {
		return OwnerView{}, err
	}
	return s.GetOwnerView(ctx, ownerID, draft.ID)
}

// Update changes the fields that input sets.
func (s *Service) Update(ctx context.Context, ownerID, propertyID uuid.UUID, input Input) (OwnerView, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, ownerID); err != nil {
			return err
		}
		view, err := LockOwnerView(tx, ownerID, propertyID)
		if err != nil {
			return err
		}
		return s.applyEdit(tx, view.Listing, input)
	})
	if err != nil {
		return OwnerView{}, err
	}
	return s.GetOwnerView(ctx, ownerID, propertyID)
}

// Delete removes a property that was never booked.
func (s *Service) Delete(ctx context.Context, ownerID, propertyID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		view, err := LockOwnerView(tx, ownerID, propertyID)
		if err != nil {
			return err
		}
		if !view.IsDeletable {
			return ErrHasBookings.WithDetail("property %s has bookings", propertyID)
		}
		if err := tx.Delete(&view.Property).Error; err != nil {
			return fmt.Errorf("delete property %s: %w", propertyID, err)
		}
		return nil
	})
}

// applyEdit validates and stores the result of input on the locked listing.
func (s *Service) applyEdit(tx *gorm.DB, original Listing, input Input) error {
	edited := original
	input.applyTo(&edited.Property)
	if err := checkEdit(edited.Property, input); err != nil {
		return err
	}
	if input.MediaIDs != nil {
		if err := replacePhotos(tx, &edited, *input.MediaIDs); err != nil {
			return err
		}
	}

	bookings, err := listUpcomingBookings(tx, edited.ID, s.Clock.Now())
	if err != nil {
		return err
	}
	// Guests with a booking still see the name and photo of an unpublished property.
	if edited.Status == model.PropertyStatusPublished || len(bookings) > 0 {
		if err := CheckPublishable(edited); err != nil {
			return err
		}
	}
	if hasDifferentTimes(original.Property, edited.Property) {
		if err := checkAdjacentStays(edited.Property, bookings, model.GetMuscatDate(s.Clock.Now())); err != nil {
			return err
		}
	}
	return Save(tx, edited.Property)
}

// Save writes every column of a locked property. A published one is also indexed for text search.
func Save(tx *gorm.DB, property model.Property) error {
	if err := tx.Save(&property).Error; err != nil {
		return fmt.Errorf("update property %s: %w", property.ID, err)
	}
	if property.Status != model.PropertyStatusPublished {
		return nil
	}
	return updateSearchIndex(tx, property)
}
