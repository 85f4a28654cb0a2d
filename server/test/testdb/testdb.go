// Package testdb gives each test its own PostgreSQL database and Redis prefix,
// on the servers at DATABASE_URL and REDIS_URL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// PoolSize is small because tests run in parallel and PostgreSQL allows 100 connections by default.
const PoolSize = 4

// StartTime is the initial time of NewClock: Thursday 1 April 2027, 10:00 in Oman.
var StartTime = time.Date(2027, time.April, 1, 10, 0, 0, 0, model.Muscat).UTC()

// NewClock returns a fake clock that is stopped at StartTime.
func NewClock() *clockwork.FakeClock {
	return clockwork.NewFakeClockAt(StartTime)
}

// Open connects to a new, migrated database.
func Open(tb testing.TB, clock clockwork.Clock) *gorm.DB {
	tb.Helper()
	db, err := database.Open(CreateDatabase(tb), PoolSize, clock)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, database.Close(db)) })
	return db
}

// CreateDatabase returns the URL of a new, migrated database. It is dropped
// when the test passes and kept for inspection when the test fails.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(tb, err)
	password, _ := server.User.Password()
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   server.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds the template that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
