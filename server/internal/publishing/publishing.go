// Package publishing changes the status of a property, with the effects on its bookings.
package publishing

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/booking"
	"areesh/server/internal/database"
	"areesh/server/internal/media"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

// ErrSuspended refuses an owner's change to the status of a suspended property.
var ErrSuspended = apperror.New(apperror.Conflict, "listing_suspended")

// Service publishes and withdraws properties. Repeating a call changes nothing.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Bookings *booking.Service
	Media    *media.Service
}

// Publish shows a property to guests, if it meets the publishing rules.
func (s *Service) Publish(ctx context.Context, ownerID, propertyID uuid.UUID) (property.OwnerView, error) {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (property.OwnerView, error) {
		view, err := lockUnsuspended(tx, ownerID, propertyID)
		if err != nil {
			return view, err
		}
		if err := property.CheckPublishable(view.Listing); err != nil {
			return view, err
		}
		view.Status = model.PropertyStatusPublished
		view.PublishedAt = cmp.Or(view.PublishedAt, new(s.Clock.Now()))
		return view, property.Save(tx, view.Property)
	})
}

// Unpublish returns a property to draft and ends its unpaid bookings and requests.
func (s *Service) Unpublish(ctx context.Context, ownerID, propertyID uuid.UUID) (property.OwnerView, error) {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (property.OwnerView, error) {
		view, err := lockUnsuspended(tx, ownerID, propertyID)
		if err != nil {
			return view, err
		}
		view.Status = model.PropertyStatusDraft
		return view, s.withdrawListing(tx, view.Property)
	})
}

// Suspend hides a property until Restore, and ends its unpaid bookings and requests.
func (s *Service) Suspend(tx *gorm.DB, propertyID uuid.UUID) error {
	listing, err := property.LockProperty(tx, propertyID)
	if err != nil || listing.Status == model.PropertyStatusSuspended {
		return err
	}
	listing.Status, listing.RestoreStatus = model.PropertyStatusSuspended, listing.Status
	return s.withdrawListing(tx, listing)
}

// Restore returns a suspended property to its previous status, or to draft if it
// no longer meets the publishing rules.
func (s *Service) Restore(tx *gorm.DB, propertyID uuid.UUID) error {
	locked, err := property.LockProperty(tx, propertyID)
	if err != nil || locked.Status != model.PropertyStatusSuspended {
		return err
	}
	listing, err := property.FindListing(tx, propertyID)
	if err != nil {
		return err
	}
	listing.Status = model.PropertyStatusPublished
	if listing.RestoreStatus == model.PropertyStatusDraft || len(property.ListPublishErrors(listing)) > 0 {
		listing.Status = model.PropertyStatusDraft
	}
	return property.Save(tx, listing.Property)
}

// EraseOwnerListings unpublishes the properties of a user whose account is being
// deleted, ends their unpaid bookings and requests, and erases their photos and text.
func (s *Service) EraseOwnerListings(tx *gorm.DB, ownerID uuid.UUID) error {
	var listings []model.Property
	if err := tx.Clauses(database.ForUpdate).Where("owner_id = ?", ownerID).Order("id").Find(&listings).Error; err != nil {
		return fmt.Errorf("lock properties of user %s: %w", ownerID, err)
	}
	for _, listing := range listings {
		// A suspension outlasts the account, because it pauses the payouts.
		if listing.Status == model.PropertyStatusPublished {
			listing.Status = model.PropertyStatusDraft
		}
		if err := property.ErasePersonalData(tx, listing); err != nil {
			return err
		}
		if err := s.Bookings.WithdrawUnpaidBookings(tx, listing.ID); err != nil {
			return err
		}
	}
	return s.Media.DeleteUnusedOfOwner(tx, ownerID)
}

func (s *Service) withdrawListing(tx *gorm.DB, listing model.Property) error {
	if err := property.Save(tx, listing); err != nil {
		return err
	}
	return s.Bookings.WithdrawUnpaidBookings(tx, listing.ID)
}

func lockUnsuspended(tx *gorm.DB, ownerID, propertyID uuid.UUID) (property.OwnerView, error) {
	view, err := property.LockOwnerView(tx, ownerID, propertyID)
	if err == nil && view.Status == model.PropertyStatusSuspended {
		err = ErrSuspended.WithDetail("property %s is suspended", propertyID)
	}
	return view, err
}
