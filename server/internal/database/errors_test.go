package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/test/testdb"
)

func TestTerminatedConnectionIsTransient(t *testing.T) {
	t.Parallel()

	err := testdb.Open(t, testdb.NewClock()).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	require.True(t, database.IsTransientError(err), err)
}

func TestInvalidQueryIsNotTransient(t *testing.T) {
	t.Parallel()

	err := testdb.Open(t, testdb.NewClock()).Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	require.False(t, database.IsTransientError(err))
}
