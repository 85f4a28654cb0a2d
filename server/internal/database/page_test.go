package database_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

func createUsersAtOneInstant(t *testing.T, db *gorm.DB, userCount int) []uuid.UUID {
	t.Helper()
	ids := make([]uuid.UUID, userCount)
	for index := range ids {
		ids[index] = fixture.CreateUser(t, db).ID
	}
	return ids
}

func readAllPages(t *testing.T, db *gorm.DB, isAscending bool) []uuid.UUID {
	t.Helper()
	order := database.TimeOrder[model.User]{
		TimeColumn:  "created_at",
		IDColumn:    "id",
		IsAscending: isAscending,
		GetKey:      func(user model.User) database.TimeKey { return database.TimeKey{Time: user.CreatedAt, ID: user.ID} },
	}
	var ids []uuid.UUID
	request := database.PageRequest{Limit: 2}
	for {
		page, err := database.FindPage(db, request, order)
		require.NoError(t, err)
		for _, user := range page.Items {
			ids = append(ids, user.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		request.Cursor = *page.NextCursor
	}
}

func TestFindPageReturnsRowsWithEqualTimestampsOnceNewestFirst(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.NewClock())
	expectedIDs := createUsersAtOneInstant(t, db, 5)
	slices.Reverse(expectedIDs)

	require.Equal(t, expectedIDs, readAllPages(t, db, false))
}

func TestFindPageReturnsOldestFirstWhenAscending(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.NewClock())
	expectedIDs := createUsersAtOneInstant(t, db, 5)

	require.Equal(t, expectedIDs, readAllPages(t, db, true))
}

func TestNewPageHasNoCursorWhenLastPageIsFull(t *testing.T) {
	t.Parallel()

	page, err := database.NewPage([]int{1, 2}, 2, func(row int) int { return row })

	require.NoError(t, err)
	require.Nil(t, page.NextCursor)
}

func TestDecodeCursorRefusesMalformedCursor(t *testing.T) {
	t.Parallel()
	for _, cursor := range []string{"not base64!", "bm90IGpzb24", "eyJ0aW1lIjo1fQ"} {
		_, err := database.DecodeCursor[database.TimeKey](cursor)

		require.ErrorIs(t, err, database.ErrInvalidCursor, cursor)
	}
}
