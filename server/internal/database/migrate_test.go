package database_test

import (
	"database/sql"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/migrations"
	"areesh/server/test/testdb"
)

func openRolledBackDatabase(t *testing.T) (*gorm.DB, *sql.DB) {
	t.Helper()
	db := testdb.Open(t, testdb.NewClock())
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)
	return db, pool
}

func TestMigrationsApplyAgainAfterFullRollback(t *testing.T) {
	t.Parallel()
	db, pool := openRolledBackDatabase(t)

	require.NoError(t, database.Migrate(t.Context(), pool))

	require.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestCheckMigrationsNamesTheCommandToRun(t *testing.T) {
	t.Parallel()
	db, _ := openRolledBackDatabase(t)

	require.ErrorContains(t, database.CheckMigrations(t.Context(), db), "areesh migrate")
}
