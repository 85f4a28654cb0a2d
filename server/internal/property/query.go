package property

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// ErrNotFound reports a property that does not exist or that guests cannot see.
var ErrNotFound = apperror.New(apperror.NotFound, "listing_unavailable")

// FindPublished returns a property that guests can see, or ErrNotFound.
func FindPublished(db *gorm.DB, propertyID uuid.UUID) (model.Property, error) {
	return findListing[model.Property](db.Where("status = ?", model.PropertyStatusPublished), propertyID)
}

// LockProperty locks and returns a property of any status, or returns ErrNotFound.
func LockProperty(tx *gorm.DB, propertyID uuid.UUID) (model.Property, error) {
	return findListing[model.Property](tx.Clauses(database.ForUpdate), propertyID)
}

// FindOwned returns a property of ownerID, or apperror.ErrNotFound.
func FindOwned(db *gorm.DB, ownerID, propertyID uuid.UUID) (model.Property, error) {
	return database.FindByID[model.Property](db.Where("owner_id = ?", ownerID), propertyID)
}

// LockOwned is FindOwned with a row lock.
func LockOwned(tx *gorm.DB, ownerID, propertyID uuid.UUID) (model.Property, error) {
	return FindOwned(tx.Clauses(database.ForUpdate), ownerID, propertyID)
}

func findListing[Row any](query *gorm.DB, propertyID uuid.UUID) (Row, error) {
	row, err := database.FindByID[Row](query, propertyID)
	if errors.Is(err, apperror.ErrNotFound) {
		return row, ErrNotFound.WithDetail("property %s is unknown or not published", propertyID)
	}
	return row, err
}
