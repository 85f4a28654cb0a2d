package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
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

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}
