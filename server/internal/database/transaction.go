package database

import (
	"context"

	"gorm.io/gorm"
)

// Transact is gorm.DB.Transaction for a function that has a result.
func Transact[Result any](ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}
