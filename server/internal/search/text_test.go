package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/internal/geo"
	"areesh/server/internal/model"
	"areesh/server/internal/search"
)

var namedListings = []struct {
	nameEn, nameAr string
	propertyType   model.PropertyType
	wilayat        string
	amenities      []string
}{
	{"Al Yasmeen", "استراحة الياسمين", model.PropertyTypeRestHouse, "nizwa", []string{"private_pool", "barbecue"}},
	{"Lemon Grove", "بستان الليمون", model.PropertyTypeFarm, "barka", []string{"children_pool"}},
	{"Mango Grove", "", model.PropertyTypeFarm, "ibri", []string{"barbecue"}},
	{"Old Farm", "", model.PropertyTypeResort, "barka", []string{"garden"}},
	{"Rose Garden", "", model.PropertyTypeCamp, "sur", []string{}},
	{`100% <b>"Sinbad's"</b>`, "", model.PropertyTypeYacht, "mutrah", []string{}},
}

// assertTextResults searches namedListings for each text and compares the English names.
func assertTextResults(t *testing.T, expectedNamesByText map[string][]string) {
	t.Helper()
	service := newService(t)
	for _, named := range namedListings {
		wilayat, _ := geo.GetWilayat(named.wilayat)
		createListing(t, service, func(listing *model.Property) {
			listing.NameEn, listing.NameAr, listing.Type = named.nameEn, named.nameAr, named.propertyType
			listing.Governorate, listing.Wilayat = wilayat.Governorate.Code, wilayat.Code
			listing.Amenities = named.amenities
		})
	}

	for text, expectedNames := range expectedNamesByText {
		page, err := service.ListCards(t.Context(), search.Filter{Text: text}, search.Order{}, database.PageRequest{Limit: 20})
		require.NoError(t, err, text)
		var actualNames []string
		for _, card := range page.Items {
			actualNames = append(actualNames, card.NameEn)
		}
		assert.ElementsMatch(t, expectedNames, actualNames, text)
	}
}

func TestTextIgnoresSpellingVariants(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"استراحه":    {"Al Yasmeen"},
		"يَاسمين":    {"Al Yasmeen"},
		"al-YASMEEN": {"Al Yasmeen"},
		"بركا":       {"Lemon Grove", "Old Farm"},
	})
}

func TestTextMatchesSynonymsOfTypesAndRegions(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"chalets":  {"Al Yasmeen"},
		"شاليه":    {"Al Yasmeen"},
		"الداخلية": {"Al Yasmeen"},
		"Muttrah":  {`100% <b>"Sinbad's"</b>`},
	})
}

func TestTextFindsTheSameListingsInBothLanguages(t *testing.T) {
	t.Parallel()
	expected := []string{"Lemon Grove", "Old Farm"}

	assertTextResults(t, map[string][]string{"مزرعة في بركاء": expected, "مزارع بركاء": expected, "farms in Barka": expected})
}

func TestTextMatchesAmenities(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"pool":              {"Al Yasmeen", "Lemon Grove"},
		"farm with pool":    {"Lemon Grove"},
		"شاليه مع مسبح":     {"Al Yasmeen"},
		"مزرعة بمسبح وشواء": {},
		"شاليه بمسبح وشواء": {"Al Yasmeen"},
		"مسبح أطفال":        {"Lemon Grove"},
	})
}

func TestAmenityNameAlsoMatchesAPropertyName(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{"garden": {"Old Farm", "Rose Garden"}, "rose garden": {"Rose Garden"}})
}

func TestTextIgnoresStopWords(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"مزرعة للإيجار بولاية عبري": {"Mango Grove"},
		"a farm for rent in Ibri":   {"Mango Grove"},
	})
}

func TestTextMatchesTheStartOfEachWord(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"gro":     {"Lemon Grove", "Mango Grove"},
		"gro lem": {"Lemon Grove"},
		"الليم":   {"Lemon Grove"},
		"ove":     {},
	})
}

func TestTextToleratesOneTypoInAWord(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{
		"lemno grave": {"Lemon Grove"},
		"نسوى":        {"Al Yasmeen"},
		"yazmin":      {},
	})
}

func TestRegionWithoutListingsIsNotCorrectedToAnother(t *testing.T) {
	t.Parallel()
	assertTextResults(t, map[string][]string{"Ibra": {}, "Ibri": {"Mango Grove"}})
}

func TestWildcardsQuotesAndMarkupArePlainText(t *testing.T) {
	t.Parallel()
	name := `100% <b>"Sinbad's"</b>`

	assertTextResults(t, map[string][]string{
		name:            {name},
		"%":             {name},
		"_":             {},
		`\`:             {},
		"@lat ?":        {},
		"lemon | mango": {},
		"!lemon:*":      {"Lemon Grove"},
	})
}
