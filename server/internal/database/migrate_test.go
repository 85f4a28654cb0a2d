package database_test

import (
	"database/sql"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/migrations"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// openDatabaseAt rolls back every migration, and applies those up to version again.
func openDatabaseAt(t *testing.T, version int64) (*gorm.DB, *sql.DB) {
	t.Helper()
	db := testdb.Open(t, testdb.NewClock())
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	return db, pool
}

func TestMigrationsApplyAgainAfterFullRollback(t *testing.T) {
	t.Parallel()
	db, pool := openDatabaseAt(t, 1)

	require.NoError(t, database.Migrate(t.Context(), pool))

	require.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestSearchEntriesAreRebuiltFromStoredProperties(t *testing.T) {
	t.Parallel()
	db, pool := openDatabaseAt(t, 43)
	listing := fixture.CreateProperty(t, db, fixture.CreateUser(t, db))
	fixture.BlockDates(t, db, listing, fixture.NewDateRange("2027-04-10", "2027-04-12"))

	require.NoError(t, database.Migrate(t.Context(), pool))

	var bookedDateCount int
	require.NoError(t, db.Raw("SELECT bit_count(booked_dates) FROM search_entries").Scan(&bookedDateCount).Error)
	require.Equal(t, 3, bookedDateCount)
}

func TestCheckMigrationsNamesTheCommandToRun(t *testing.T) {
	t.Parallel()
	db, _ := openDatabaseAt(t, 1)

	require.ErrorContains(t, database.CheckMigrations(t.Context(), db), "areesh migrate")
}
