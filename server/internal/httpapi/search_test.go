package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

const northernOmanViewport = "south=22&west=55&north=27&east=60"

func searchCards(client *apptest.Client, query string) []api.PropertyCard {
	return apptest.Decode[api.PropertyCardList](client.Get("/properties?" + query)).Items
}

func searchIDs(client *apptest.Client, query string) []uuid.UUID {
	return listAllCardIDs(client, "/properties?"+query)
}

// listAllCardIDs follows the cursors of a path that has a query string.
func listAllCardIDs(client *apptest.Client, path string) []uuid.UUID {
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := apptest.Decode[api.PropertyCardList](client.Get(pagePath))
		for _, card := range page.Items {
			ids = append(ids, card.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

func TestSearchWithoutListingsReturnsAnEmptyList(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t).NewClient().Get("/properties")

	assert.JSONEq(t, `{"items": []}`, string(response.Body))
}

func TestSearchPagesThroughEqualPricesWithoutRepeats(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := fixture.CreateUser(t, app.DB)
	expectedIDs := make([]uuid.UUID, 45)
	for index := range expectedIDs {
		expectedIDs[index] = fixture.CreateProperty(t, app.DB, owner).ID
	}

	assert.ElementsMatch(t, expectedIDs, searchIDs(app.NewClient(), "sort=price_asc&limit=20"))
}

func TestEveryFilterAppliesToTheListTheCountAndTheMap(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithListing(t, func(property *model.Property) {
		property.Amenities, property.BedroomCount, property.RatingAvg = []string{"wifi"}, new(2), 4
	})
	assertMatchCount := func(expectedCount int, query string) {
		pins := apptest.Decode[api.MapPinList](client.Get("/search/pins?" + northernOmanViewport + "&" + query))
		assert.Len(t, pins.Items, expectedCount, query)
		assert.Len(t, searchIDs(client, query), expectedCount, query)
		assert.Equal(t, expectedCount, apptest.Decode[api.SearchCount](client.Get("/search/count?"+query)).Count, query)
	}

	for matchingQuery, excludingQuery := range map[string]string{
		"q=+":                       "q=yacht",
		"type=farm&type=rest_house": "type=farm",
		"governorate=OM-BJ":         "governorate=OM-MA",
		"wilayat=barka":             "wilayat=nakhal",
		"stayType=overnight":        "stayType=day_use",
		"guests=10":                 "guests=11",
		"minPrice=40000":            "minPrice=40001",
		"maxPrice=40000":            "maxPrice=39999",
		"amenities=wifi":            "amenities=wifi&amenities=majlis",
		"minRating=4":               "minRating=4.5",
		"familiesOnly=false":        "familiesOnly=true",
		"minBedrooms=2":             "minBedrooms=3",

		"maxPrice=50000&" + thursdayToSaturdayQuery: "maxPrice=49999&" + thursdayToSaturdayQuery,
	} {
		assertMatchCount(1, matchingQuery)
		assertMatchCount(0, excludingQuery)
	}
}

func TestDistanceSortReportsKilometres(t *testing.T) {
	t.Parallel()
	app, _, _ := startWithListing(t)

	oneDegreeSouth := searchCards(app.NewClient(), "sort=distance&lat=22.68&lng=57.89")[0]

	assert.InDelta(t, 111.2, *oneDegreeSouth.DistanceKm, 0.1)
}

func TestInvalidSearchIsRefusedAtItsParameter(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()

	for _, testCase := range []struct{ query, field, expectedCode string }{
		{"type=castle", "type", "invalid_value"},
		{"wilayat=dubai", "wilayat", "invalid_value"},
		{"minPrice=2&maxPrice=1", "maxPrice", "price_range_reversed"},
		{"endDate=2027-04-17", "startDate", "required"},
		{"startDate=2027-03-31", "startDate", "date_in_past"},
		{"startDate=2027-04-17&endDate=2027-04-16", "endDate", "date_range_reversed"},
		{"startDate=2027-04-17&endDate=2028-04-01", "endDate", "date_beyond_horizon"},
		{"sort=distance", "lat", "position_required"},
		{"sort=distance&lat=NaN&lng=58", "lat", "invalid_value"},
		{"cursor=abc", "cursor", "invalid_cursor"},
	} {
		client.Get("/properties?"+testCase.query).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestSearchRefusesTheCursorOfAnotherSort(t *testing.T) {
	t.Parallel()
	app, owner, _ := startWithListing(t)
	fixture.CreateProperty(t, app.DB, owner.User)
	page := apptest.Decode[api.PropertyCardList](owner.Get("/properties?sort=rating&limit=1"))

	owner.Get("/properties?sort=price_asc&cursor="+*page.NextCursor).RequireFieldError("cursor", "invalid_cursor")
}

func TestMapHasOnlyThePinsInsideTheViewport(t *testing.T) {
	t.Parallel()
	app, owner, inBarka := startWithListing(t)
	fixture.CreateProperty(t, app.DB, owner.User, func(inSalalah *model.Property) {
		inSalalah.Lat, inSalalah.Lng = new(17.02), new(54.09)
	})

	pins := apptest.Decode[api.MapPinList](owner.Get("/search/pins?" + northernOmanViewport))

	assert.Equal(t, []api.MapPin{{ID: inBarka.ID, Lat: 23.68, Lng: 57.89, Price: 40_000}}, pins.Items)
}

func TestReversedViewportIsRefused(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t).NewClient().Get("/search/pins?south=27&west=55&north=22&east=60")

	response.RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestComparisonKeepsAPropertyThatIsNotBookableWithoutAStay(t *testing.T) {
	t.Parallel()
	app, owner, free := startWithListing(t, func(property *model.Property) { property.Amenities = []string{"wifi"} })
	blocked := fixture.CreateProperty(t, app.DB, owner.User)
	fixture.BlockDates(t, app.DB, blocked, fixture.NewDateRange("2027-04-16", "2027-04-16"))

	path := "/search/cards?ids=" + blocked.ID.String() + "&ids=" + free.ID.String() + "&" + thursdayToSaturdayQuery
	items := apptest.Decode[api.ComparedPropertyList](app.NewClient().Get(path)).Items

	require.Len(t, items, 2)
	assert.Nil(t, items[0].Card.Stay)
	assert.Equal(t, int64(105_000), items[1].Card.Stay.Total)
	assert.Equal(t, []api.Amenity{api.AmenityWifi}, items[1].Amenities)
}
