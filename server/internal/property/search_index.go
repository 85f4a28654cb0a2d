package property

import (
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"areesh/server/internal/lexicon"
	"areesh/server/internal/model"
)

// updateSearchIndex stores the words that find property, and adds them to the
// vocabulary against which search corrects typos.
func updateSearchIndex(tx *gorm.DB, property model.Property) error {
	words := lexicon.ListPropertyWords(property)
	err := tx.Exec(`
		INSERT INTO property_words (property_id, search_vector) VALUES (?, array_to_tsvector(?))
		ON CONFLICT (property_id) DO UPDATE SET search_vector = excluded.search_vector`,
		property.ID, pq.StringArray(words)).Error
	if err != nil {
		return fmt.Errorf("update search vector of property %s: %w", property.ID, err)
	}

	// words is sorted, so concurrent transactions insert in one order and cannot deadlock.
	var keyColumn, wordColumn pq.StringArray
	for _, word := range words {
		for _, key := range lexicon.ListTypoKeys(word) {
			keyColumn, wordColumn = append(keyColumn, key), append(wordColumn, word)
		}
	}
	err = tx.Exec(`
		INSERT INTO search_words (typo_key, word)
		SELECT * FROM unnest(?::text[], ?::text[])
		ON CONFLICT DO NOTHING`, keyColumn, wordColumn).Error
	if err != nil {
		return fmt.Errorf("insert search words of property %s: %w", property.ID, err)
	}
	return nil
}
