// Package database opens and migrates PostgreSQL, and has the query helpers
// that several features share.
package database

import (
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

// Open connects to the database at url. GORM fills CreatedAt and UpdatedAt from clock.
func Open(url string, poolSize int, clock clockwork.Clock) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Compiling a query takes longer than any of these queries runs.
	connection.RuntimeParams["jit"] = "off"
	// Each combination of search filters is a statement whose plan takes about 300 kB in PostgreSQL.
	connection.StatementCacheCapacity = 128
	pool := stdlib.OpenDB(*connection, stdlib.OptionAfterConnect(registerTypes))
	// With fewer idle than open connections, the pool reconnects constantly under load.
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log lines contain query arguments, such as phone numbers.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// PostgreSQL stores microseconds.
		NowFunc: func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// buildLiteralLimit replaces GORM's LIMIT parameter. With a parameter, PostgreSQL assumes
// that a tenth of the rows are read, rejects its cached plan and plans every page again.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, _ := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}
