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

// FindProperty returns a property if query selects it, or ErrNotFound.
func FindProperty(query *gorm.DB, propertyID uuid.UUID) (model.Property, error) {
	property, err := database.FindByID[model.Property](query, propertyID)
	return property, convertNotFound(err, propertyID)
}

// ScanProperty is FindProperty with the columns of database.ScanRows.
func ScanProperty[Row any](query *gorm.DB, propertyID uuid.UUID, bindColumns func(*Row) database.Columns) (Row, error) {
	row, err := database.ScanOne(query.Table("properties").Where("id = ?", propertyID), bindColumns)
	return row, convertNotFound(err, propertyID)
}

// FindPublished returns a property that guests can see, or ErrNotFound.
func FindPublished(db *gorm.DB, propertyID uuid.UUID) (model.Property, error) {
	return FindProperty(FilterPublished(db), propertyID)
}

// LockProperty locks and returns a property of any status, or returns ErrNotFound.
func LockProperty(tx *gorm.DB, propertyID uuid.UUID) (model.Property, error) {
	return FindProperty(tx.Clauses(database.ForUpdate), propertyID)
}

// LockOwned locks and returns a property of ownerID, or returns apperror.ErrNotFound.
func LockOwned(tx *gorm.DB, ownerID, propertyID uuid.UUID) (model.Property, error) {
	return database.LockByID[model.Property](tx.Where("owner_id = ?", ownerID), propertyID)
}

// FilterPublished selects the properties that guests can see.
func FilterPublished(db *gorm.DB) *gorm.DB {
	return db.Where("status = 'published'")
}

// FilterVisible is FilterPublished, but it also selects every property of viewerID.
func FilterVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Where("status = 'published' OR owner_id = ?", viewerID)
}

func convertNotFound(err error, propertyID uuid.UUID) error {
	if errors.Is(err, apperror.ErrNotFound) {
		return ErrNotFound.WithDetail("property %s is unknown or not visible", propertyID)
	}
	return err
}
