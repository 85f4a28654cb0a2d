// Package database opens and migrates PostgreSQL, and has the query helpers
// that several features share.
package database

import (
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open connects to the database at url. GORM fills CreatedAt and UpdatedAt from clock.
func Open(url string, poolSize int, clock clockwork.Clock) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(url), &gorm.Config{
		// GORM's log lines contain query arguments, such as phone numbers.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// PostgreSQL stores microseconds.
		NowFunc: func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	// With fewer idle than open connections, the pool reconnects constantly under load.
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}
