package search

import (
	"fmt"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"areesh/server/internal/lexicon"
)

// listSimilarWords returns, for each of queryWords, the indexed words that share
// a typo key with it, and the first one that it could be a prefix of.
func listSimilarWords(db *gorm.DB, queryWords []string) ([]string, error) {
	if len(queryWords) == 0 {
		return nil, nil
	}
	var typoKeys pq.StringArray
	for _, queryWord := range queryWords {
		typoKeys = append(typoKeys, lexicon.ListTypoKeys(queryWord)...)
	}
	// The subqueries hide the lengths of the arrays from the planner, which then reuses one plan.
	var words []string
	err := db.Raw(`
		SELECT word FROM search_words WHERE typo_key = ANY((SELECT ?::text[])::text[])
		UNION ALL
		SELECT word FROM unnest((SELECT ?::text[])) AS query_word, LATERAL (
			SELECT word FROM search_words WHERE typo_key = word AND word >= query_word ORDER BY word LIMIT 1
		) next_word`, typoKeys, pq.StringArray(queryWords)).Scan(&words).Error
	if err != nil {
		return nil, fmt.Errorf("select similar search words: %w", err)
	}
	return words, nil
}

// listCorrections never corrects a type or region, so that a search for Ibra
// does not show Ibri when Ibra has no properties.
func listCorrections(queryWord string, similarWords []string) []string {
	if lexicon.IsTermPrefix(queryWord) {
		return nil
	}
	var corrections []string
	for _, word := range similarWords {
		if strings.HasPrefix(word, queryWord) {
			return nil
		}
		if lexicon.IsTypo(queryWord, word) {
			corrections = append(corrections, word)
		}
	}
	return corrections
}
