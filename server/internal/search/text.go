package search

import (
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"areesh/server/internal/lexicon"
	"areesh/server/internal/normalize"
)

// applyText requires every word of text to start a word of the property. A word
// that starts no known word is treated as a typo.
func applyText(db, query *gorm.DB, text string) (*gorm.DB, error) {
	text = normalize.Line(text)
	if text == "" {
		return query, nil
	}
	queryWords := normalize.SearchWords(text)
	if len(queryWords) == 0 {
		// Articles and punctuation are not indexed.
		return query.Where("strpos(lower(name_ar || ' ' || name_en), lower(?)) > 0", text), nil
	}

	similarWords, err := listSimilarWords(db, slices.DeleteFunc(slices.Clone(queryWords), lexicon.IsTermPrefix))
	if err != nil {
		return nil, err
	}
	// A common word needs a different plan from a rare one. This mode, which pgx
	// takes as the first argument, makes PostgreSQL plan for the actual words.
	query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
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
	var words []string
	err := db.Raw(`
		SELECT word FROM search_words WHERE typo_key = ANY(?)
		UNION ALL
		SELECT word FROM unnest(?::text[]) AS query_word, LATERAL (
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
