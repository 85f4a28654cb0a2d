package lexicon_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/lexicon"
	"areesh/server/internal/model"
)

func TestEveryAmenityIsNamedByTheWordsOfItsCode(t *testing.T) {
	t.Parallel()
	for _, amenity := range model.Amenities {
		phrases, _ := lexicon.SplitAmenityPhrases(strings.Split(amenity, "_"))

		require.Len(t, phrases, 1, amenity)
		assert.Contains(t, phrases[0].Amenities, amenity)
	}
}

func TestLongestAmenityNameIsSplitFromTheOtherWords(t *testing.T) {
	t.Parallel()
	phrases, otherWords := lexicon.SplitAmenityPhrases([]string{"farm", "football", "pitch", "barka"})

	expected := lexicon.AmenityPhrase{Words: []string{"football", "pitch"}, Amenities: []string{"football_pitch"}}
	assert.Equal(t, []lexicon.AmenityPhrase{expected}, phrases)
	assert.Equal(t, []string{"farm", "barka"}, otherWords)
}
