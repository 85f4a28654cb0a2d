// Package lexicon holds the words by which people search for property types,
// regions and amenities, in Arabic and English.
package lexicon

import (
	"maps"
	"slices"
	"strings"

	"areesh/server/internal/geo"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

var typeNames = map[model.PropertyType][]string{
	model.PropertyTypeFarm: {"farm", "farms", "مزرعة", "مزارع"},
	model.PropertyTypeRestHouse: {
		"rest house", "rest houses", "resthouse", "resthouses", "chalet", "chalets", "istiraha",
		"استراحة", "استراحات", "شاليه", "شاليهات",
	},
	model.PropertyTypeResort: {"resort", "resorts", "منتجع", "منتجعات"},
	model.PropertyTypeCamp:   {"camp", "camps", "camping", "مخيم", "مخيمات"},
	model.PropertyTypeManor:  {"manor", "manors", "villa", "villas", "قصر", "قصور", "فيلا", "فلل"},
	model.PropertyTypeHotelApartment: {
		"hotel apartment", "apartment", "apartments", "شقة فندقية", "شقة", "شقق",
	},
	model.PropertyTypeYacht: {"yacht", "yachts", "boat", "boats", "يخت", "يخوت", "قارب", "قوارب"},
	model.PropertyTypeCaravan: {
		"caravan", "caravans", "mobile home", "mobile homes", "كرفان", "كرفانات", "بيت متنقل", "بيوت متنقلة",
	},
	model.PropertyTypeWeddingHall: {
		"wedding hall", "hall", "halls", "قاعة أفراح", "قاعة أعراس", "قاعة مناسبات", "قاعة", "قاعات",
	},
}

// term is the names of one type or region, each split into search words.
type term [][]string

var (
	// termsByCode is keyed by property type, governorate code and wilayat code.
	termsByCode = buildTerms()
	termWords   = listWords(slices.Collect(maps.Values(termsByCode))...)
)

func buildTerms() map[string]term {
	terms := map[string]term{}
	for propertyType, names := range typeNames {
		terms[string(propertyType)] = newTerm(names...)
	}
	for _, governorate := range geo.Governorates {
		terms[governorate.Code] = newTerm(governorate.NameEn, governorate.NameAr)
	}
	for _, wilayat := range geo.Wilayats {
		terms[wilayat.Code] = newTerm(append([]string{wilayat.NameEn, wilayat.NameAr}, wilayat.Aliases...)...)
	}
	return terms
}

func newTerm(names ...string) term {
	result := make(term, len(names))
	for index, name := range names {
		result[index] = normalize.SearchWords(name)
	}
	return result
}

// ListPropertyWords returns the sorted words that find property: those of its
// names, type and regions. A type or region in its name adds all its synonyms,
// so that a query has the same results in both languages.
func ListPropertyWords(property model.Property) []string {
	names := newTerm(property.NameAr, property.NameEn)
	terms := []term{
		names, termsByCode[string(property.Type)], termsByCode[property.Governorate], termsByCode[property.Wilayat],
	}
	nameWords := listWords(names)
	isInName := func(synonym []string) bool { return matchAll(synonym, nameWords, isSameWord) }
	for _, synonyms := range termsByCode {
		if slices.ContainsFunc(synonyms, isInName) {
			terms = append(terms, synonyms)
		}
	}
	return listWords(terms...)
}

// IsTermWord reports whether word is a word of a type or region.
func IsTermWord(word string) bool {
	_, isFound := slices.BinarySearch(termWords, word)
	return isFound
}

// IsTermPrefix reports whether a word of a type or region starts with prefix.
func IsTermPrefix(prefix string) bool {
	index, _ := slices.BinarySearch(termWords, prefix)
	return index < len(termWords) && strings.HasPrefix(termWords[index], prefix)
}

// listWords returns the distinct words of terms in ascending order.
func listWords(terms ...term) []string {
	words := slices.Concat(slices.Concat(terms...)...)
	slices.Sort(words)
	return slices.Compact(words)
}

// wordMatcher reports whether a word of a query matches a word of a name.
type wordMatcher func(queryWord, word string) bool

func isSameWord(queryWord, word string) bool { return queryWord == word }

func isPrefix(queryWord, word string) bool { return strings.HasPrefix(word, queryWord) }

// matchAll reports whether each of queryWords matches one of words.
func matchAll(queryWords, words []string, matches wordMatcher) bool {
	for _, queryWord := range queryWords {
		if !slices.ContainsFunc(words, func(word string) bool { return matches(queryWord, word) }) {
			return false
		}
	}
	return true
}
