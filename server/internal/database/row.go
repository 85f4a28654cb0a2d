package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
)

// ForUpdate locks the selected rows until the transaction ends. Unlike plain
// FOR UPDATE, it does not block inserts that reference them by foreign key,
// which would acquire locks outside the order user, property, booking.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// FindOne returns the row that query selects, or apperror.ErrNotFound.
func FindOne[Row any](query *gorm.DB) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.ErrNotFound.WithDetail("no matching %T", row)
	}
	if err != nil {
		return row, fmt.Errorf("select %T: %w", row, err)
	}
	return row, nil
}

// FindByID returns the row with id, or apperror.ErrNotFound.
func FindByID[Row any](db *gorm.DB, id uuid.UUID) (Row, error) {
	return FindOne[Row](db.Where("id = ?", id))
}

// LockByID is FindByID with the ForUpdate lock.
func LockByID[Row any](tx *gorm.DB, id uuid.UUID) (Row, error) {
	return FindByID[Row](tx.Clauses(ForUpdate), id)
}
