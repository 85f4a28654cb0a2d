package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

func TestInstantIsReadInUTC(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.NewClock())

	user, err := database.FindByID[model.User](db, fixture.CreateUser(t, db).ID)

	require.NoError(t, err)
	require.Same(t, time.UTC, user.CreatedAt.Location())
}
