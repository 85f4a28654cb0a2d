package search_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
	"areesh/server/internal/search"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

func newService(t *testing.T) *search.Service {
	t.Helper()
	clock := testdb.NewClock()
	return &search.Service{DB: testdb.Open(t, clock), Clock: clock}
}

// createListing inserts a property and indexes its words.
func createListing(t *testing.T, service *search.Service, overrides ...func(*model.Property)) model.Property {
	t.Helper()
	listing := fixture.CreateProperty(t, service.DB, fixture.CreateUser(t, service.DB), overrides...)
	require.NoError(t, property.Save(service.DB, listing))
	return listing
}

func createIdenticalListings(t *testing.T, service *search.Service, listingCount int) {
	t.Helper()
	original := createListing(t, service)
	copies := make([]model.Property, listingCount-1)
	for index := range copies {
		copies[index] = original
		copies[index].ID = model.NewID()
	}
	require.NoError(t, service.DB.Create(&copies).Error)
}

func TestCountIsCappedAboveOneHundred(t *testing.T) {
	t.Parallel()
	service := newService(t)
	createIdenticalListings(t, service, 100)
	createListing(t, service, fixture.AsWeddingHall)

	exactCount, err := service.CountMatches(t.Context(), search.Filter{StayType: model.StayTypeOvernight})
	require.NoError(t, err)
	cappedCount, err := service.CountMatches(t.Context(), search.Filter{})
	require.NoError(t, err)

	assert.Equal(t, search.Count{Value: 100}, exactCount)
	assert.Equal(t, search.Count{Value: 100, IsCapped: true}, cappedCount)
}

func TestMapHasAtMostTwoHundredPins(t *testing.T) {
	t.Parallel()
	service := newService(t)
	createIdenticalListings(t, service, 201)

	pins, err := service.ListPins(t.Context(), search.Filter{}, search.Viewport{South: 16, West: 51, North: 27, East: 60})

	require.NoError(t, err)
	assert.Len(t, pins, 200)
}

func TestPageWithTextAndDatesTakesTwoStatements(t *testing.T) {
	t.Parallel()
	service := newService(t)
	createListing(t, service)
	createListing(t, service)
	statementCount := 0
	countStatement := func(statement *gorm.DB) {
		// GORM builds a subquery in a dry run.
		if !statement.DryRun {
			statementCount++
		}
	}
	require.NoError(t, service.DB.Callback().Query().Register("count_statement", countStatement))
	require.NoError(t, service.DB.Callback().Row().Register("count_statement", countStatement))

	filter := search.Filter{Text: "plam", StartDate: fixture.ParseDate("2027-04-15")}
	page, err := service.ListCards(t.Context(), filter, search.Order{}, database.PageRequest{Limit: 20})

	require.NoError(t, err)
	require.Len(t, page.Items, 2)
	assert.Equal(t, 2, statementCount)
}

func TestCursorWithAPriceBeyondItsColumnIsInvalid(t *testing.T) {
	t.Parallel()
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"sort":"price_asc","price":3000000000}`))
	order, page := search.Order{Sort: search.SortPriceAsc}, database.PageRequest{Limit: 1, Cursor: cursor}

	_, err := newService(t).ListCards(t.Context(), search.Filter{}, order, page)

	assert.ErrorIs(t, err, database.ErrInvalidCursor)
}
