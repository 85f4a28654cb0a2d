package search_test

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/search"
)

// result is the part of a card that depends on the search.
type result struct {
	ID    uuid.UUID
	Price int64
	Stay  model.Stay
	Total int64
}

type searchCase struct {
	Filter   search.Filter
	Order    search.Order
	PageSize int
	Now      time.Time
}

// The in-memory search prices stays with the pricing package, as a booking does,
// so this test also checks the SQL price expression.
func TestSearchAgreesWithAnInMemorySearch(t *testing.T) {
	t.Parallel()
	service := newService(t)
	market := createMarketplace(t, service, 50)
	cases := rapid.Custom(func(t *rapid.T) searchCase {
		// The later times are at or after the booking cutoff of some same-day stays.
		timeOfDay := drawOneOf(t, 10*time.Hour, 20*time.Hour, 20*time.Hour+time.Second, 23*time.Hour+time.Minute)
		return searchCase{
			Filter:   drawFilter(t, market.guest.ID),
			Order:    drawOrder(t),
			PageSize: rapid.IntRange(3, 20).Draw(t, "pageSize"),
			Now:      firstDate.In(model.Muscat).Add(timeOfDay),
		}
	})

	const caseCount = 400
	resultCount := 0
	for seed := range caseCount {
		testCase := cases.Example(seed)
		service.Clock = clockwork.NewFakeClockAt(testCase.Now)

		expected := searchInMemory(market, testCase)

		require.Equal(t, expected, searchAllPages(t, service, testCase), "seed %d: %+v", seed, testCase)
		resultCount += len(expected)
	}
	require.Greater(t, resultCount, 3*caseCount, "the generated filters match too few properties")
}

func searchAllPages(t *testing.T, service *search.Service, testCase searchCase) []result {
	t.Helper()
	var results []result
	for request := (database.PageRequest{Limit: testCase.PageSize}); ; {
		page, err := service.ListCards(t.Context(), testCase.Filter, testCase.Order, request)
		require.NoError(t, err)
		for _, card := range page.Items {
			results = append(results, result{ID: card.ID, Price: card.Price, Stay: card.Stay.Stay, Total: card.Stay.CalculateTotal()})
		}
		if page.NextCursor == nil {
			return results
		}
		request.Cursor = *page.NextCursor
	}
}

func searchInMemory(market marketplace, testCase searchCase) []result {
	filter := testCase.Filter
	var results []result
	sortKeys := map[uuid.UUID][]float64{}
	for _, listing := range market.listings {
		if !matchesAttributes(listing.Property, filter) {
			continue
		}
		priced, isBookable := priceListing(listing, testCase, filter.ViewerID == market.guest.ID)
		if isBookable && priced.Price >= filter.MinPrice && (filter.MaxPrice == nil || priced.Price <= *filter.MaxPrice) {
			results = append(results, priced)
			sortKeys[listing.ID] = getSortKey(listing.Property, priced.Price, testCase.Order)
		}
	}
	slices.SortFunc(results, func(first, second result) int {
		return cmp.Or(slices.Compare(sortKeys[first.ID], sortKeys[second.ID]), bytes.Compare(first.ID[:], second.ID[:]))
	})
	if testCase.Order.Sort != search.SortPriceAsc && testCase.Order.Sort != search.SortDistance {
		slices.Reverse(results)
	}
	return results
}

func matchesAttributes(listing model.Property, filter search.Filter) bool {
	isMissing := func(amenity string) bool { return !slices.Contains(listing.Amenities, amenity) }
	return !slices.Contains([]bool{
		listing.Status == model.PropertyStatusPublished,
		filter.Text == "" || filter.Text == listing.NameEn,
		len(filter.Types) == 0 || slices.Contains(filter.Types, listing.Type),
		filter.Governorate == "" || filter.Governorate == listing.Governorate,
		filter.Wilayat == "" || filter.Wilayat == listing.Wilayat,
		filter.StayType != model.StayTypeOvernight || listing.PricingUnit == model.PricingUnitNight,
		filter.StayType != model.StayTypeEvent || listing.PricingUnit == model.PricingUnitEvent,
		filter.StayType != model.StayTypeDayUse || listing.OffersDayUse(),
		filter.GuestCount <= listing.Capacity,
		!slices.ContainsFunc(filter.Amenities, isMissing),
		filter.MinRating <= listing.RatingAvg,
		!filter.FamiliesOnly || listing.FamiliesOnly,
		filter.MinBedrooms <= *cmp.Or(listing.BedroomCount, new(0)),
	}, false)
}

func priceListing(listing storedListing, testCase searchCase, isOwnHold bool) (result, bool) {
	filter := testCase.Filter
	if filter.StartDate.IsZero() {
		weekdayPrice, weekendPrice := &listing.PriceWeekday, listing.PriceWeekend
		if filter.StayType == model.StayTypeDayUse {
			weekdayPrice, weekendPrice = listing.DayUsePriceWeekday, listing.DayUsePriceWeekend
		}
		return result{ID: listing.ID, Price: min(*weekdayPrice, *cmp.Or(weekendPrice, weekdayPrice))}, true
	}

	isTaken := func(date model.Date) bool {
		return slices.Contains(listing.blockedDates, date) || (date == listing.heldDate && !isOwnHold)
	}
	priceList := pricing.NewPriceList(listing.Property, listing.rates)
	for _, stay := range listCandidateStays(listing.Property, filter) {
		dates := stay.GetOccupiedRange().ListDates()
		_, checkOutAt, _ := stay.GetPeriod(listing.Property)
		isTooLate := model.IsPastBookingCutoff(checkOutAt, testCase.Now)
		if !isTooLate && !slices.ContainsFunc(dates, isTaken) && len(dates) >= priceList.GetMinNights(stay) {
			quote := priceList.PriceStay(stay)
			averagePrice := int64(math.Round(float64(quote.Subtotal) / float64(len(dates))))
			return result{ID: listing.ID, Price: averagePrice, Stay: stay, Total: quote.Total}, true
		}
	}
	return result{}, false
}

func listCandidateStays(listing model.Property, filter search.Filter) []model.Stay {
	if listing.PricingUnit == model.PricingUnitNight && filter.StayType != model.StayTypeDayUse {
		endDate := filter.StartDate.AddDays(max(1, filter.EndDate.DaysSince(filter.StartDate)))
		return []model.Stay{{StayType: model.StayTypeOvernight, StartDate: filter.StartDate, EndDate: endDate}}
	}
	var stays []model.Stay
	for _, date := range (model.DateRange{FromDate: filter.StartDate, ToDate: filter.EndDate}).ListDates() {
		stays = append(stays, model.Stay{StayType: cmp.Or(filter.StayType, model.StayTypeEvent), StartDate: date, EndDate: date})
	}
	return stays
}

func getSortKey(listing model.Property, price int64, order search.Order) []float64 {
	return map[search.Sort][]float64{
		search.SortNewest:    {float64(listing.PublishedAt.Unix())},
		search.SortRating:    {listing.RatingAvg, float64(listing.RatingCount)},
		search.SortPriceAsc:  {float64(price)},
		search.SortPriceDesc: {float64(price)},
		search.SortDistance:  {orbgeo.DistanceHaversine(orb.Point{*order.Lng, *order.Lat}, orb.Point{*listing.Lng, *listing.Lat})},
	}[order.Sort]
}
