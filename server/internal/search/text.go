package search

import (
	"slices"
	"strings"

	"gorm.io/gorm"

	"areesh/server/internal/lexicon"
	"areesh/server/internal/normalize"
)

// applyText requires each amenity that text names, unless it is in the property's name, and each other word.
func applyText(db, query *gorm.DB, text string) (*gorm.DB, error) {
	text = normalize.Line(text)
	if text == "" {
		return query, nil
	}
	queryWords := normalize.SearchWords(text)
	if len(queryWords) == 0 {
		// Articles and punctuation are not indexed.
		return query.Where("id IN (SELECT id FROM properties WHERE strpos(lower(name_ar || ' ' || name_en), lower(?)) > 0)", text), nil
	}
	phrases, otherWords := lexicon.SplitAmenityPhrases(queryWords)
	for _, phrase := range phrases {
		query = query.Where(
			"amenity_bits & ? <> 0 OR search_vector @@ ?::tsquery", encodeAmenities(phrase.Amenities), strings.Join(phrase.Words, " & "))
	}
	return applyWords(db, query, otherWords)
}

// applyWords requires each of queryWords to start a word of the property. A word
// that starts no known word is treated as a typo.
func applyWords(db, query *gorm.DB, queryWords []string) (*gorm.DB, error) {
	if len(queryWords) == 0 {
		return query, nil
	}
	similarWords, err := listSimilarWords(db, slices.DeleteFunc(slices.Clone(queryWords), lexicon.IsTermPrefix))
	if err != nil {
		return nil, err
	}
	return query.Where("search_vector @@ ?::tsquery", buildTextQuery(queryWords, similarWords)), nil
}

// buildTextQuery returns a tsquery. The words have only letters and digits, so they need no quoting.
func buildTextQuery(queryWords, similarWords []string) string {
	conditions := make([]string, len(queryWords))
	for index, queryWord := range queryWords {
		// A type or region before another word is complete, and the index finds a whole word faster than a prefix.
		if index < len(queryWords)-1 && lexicon.IsTermWord(queryWord) {
			conditions[index] = queryWord
			continue
		}
		alternatives := append(listCorrections(queryWord, similarWords), queryWord+":*")
		conditions[index] = "(" + strings.Join(alternatives, " | ") + ")"
	}
	return strings.Join(conditions, " & ")
}
