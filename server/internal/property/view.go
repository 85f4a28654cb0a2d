package property

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

const (
	imagesColumn = `array_to_string(ARRAY(
		SELECT media_id || ' ' || blurhash FROM photos WHERE property_id = properties.id ORDER BY position
	), E'\n')`
	listingColumns = "properties.*, " + imagesColumn + " AS images"
)

// Listing is a property with all its photos, in display order.
type Listing struct {
	model.Property

	Images model.Images `gorm:"type:text"`
}

// OwnerView is a listing as its owner edits it.
type OwnerView struct {
	Listing

	IsDeletable bool
}

// GetOwnerView returns a listing of ownerID, or apperror.ErrNotFound.
func (s *Service) GetOwnerView(ctx context.Context, ownerID, propertyID uuid.UUID) (OwnerView, error) {
	return database.FindByID[OwnerView](selectOwnerViews(s.DB.WithContext(ctx), ownerID), propertyID)
}

// ListOwnerViews returns the listings of ownerID, newest first.
func (s *Service) ListOwnerViews(
	ctx context.Context, ownerID uuid.UUID, page database.PageRequest,
) (database.Page[OwnerView], error) {
	return database.FindPage(selectOwnerViews(s.DB.WithContext(ctx), ownerID), page, database.TimeOrder[OwnerView]{
		TimeColumn: "created_at",
		IDColumn:   "id",
		GetKey:     func(view OwnerView) database.TimeKey { return database.TimeKey{Time: view.CreatedAt, ID: view.ID} },
	})
}

// LockOwnerView locks a listing of ownerID. It reads the listing in a second statement,
// which sees the photos and bookings that were committed during the wait for the lock.
func LockOwnerView(tx *gorm.DB, ownerID, propertyID uuid.UUID) (OwnerView, error) {
	if _, err := LockOwned(tx, ownerID, propertyID); err != nil {
		return OwnerView{}, err
	}
	return database.FindByID[OwnerView](selectOwnerViews(tx, ownerID), propertyID)
}

// FindListing returns a listing of any status, or ErrNotFound.
func FindListing(db *gorm.DB, propertyID uuid.UUID) (Listing, error) {
	listing, err := database.FindByID[Listing](db.Table("properties").Select(listingColumns), propertyID)
	return listing, convertNotFound(err, propertyID)
}

func selectOwnerViews(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Table("properties").
		Select(listingColumns+", NOT EXISTS (SELECT FROM bookings WHERE property_id = properties.id) AS is_deletable").
		Where("owner_id = ?", ownerID)
}
