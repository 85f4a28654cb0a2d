package lexicon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/geo"
	"areesh/server/internal/lexicon"
)

func TestEveryNameAndAliasSuggestsItsWilayat(t *testing.T) {
	t.Parallel()
	for _, wilayat := range geo.Wilayats {
		expected := lexicon.Location{Governorate: wilayat.Governorate.Code, Wilayat: wilayat.Code}
		for _, name := range append([]string{wilayat.NameAr, wilayat.NameEn}, wilayat.Aliases...) {
			assert.Contains(t, lexicon.SuggestLocations(name), expected, name)
		}
	}
}

func TestWholeWordIsSuggestedBeforeAPrefix(t *testing.T) {
	t.Parallel()
	expected := []lexicon.Location{{Governorate: "OM-SJ", Wilayat: "jaalan_bani_bu_hassan"}}

	assert.Equal(t, expected, lexicon.SuggestLocations("bu")[:1])
}

func TestTypoIsCorrectedInSuggestions(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []lexicon.Location{{Governorate: "OM-ZU", Wilayat: "salalah"}}, lexicon.SuggestLocations("sallalah"))
}

func TestCorrectNameSuggestsNoSimilarName(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []lexicon.Location{{Governorate: "OM-SS", Wilayat: "ibra"}}, lexicon.SuggestLocations("Ibra"))
}

func TestSuggestionsAreLimitedToEight(t *testing.T) {
	t.Parallel()
	assert.Len(t, lexicon.SuggestLocations("m"), 8)
}

func TestTextWithoutWordsSuggestsNothing(t *testing.T) {
	t.Parallel()
	assert.Empty(t, lexicon.SuggestLocations(" % "))
}
