package lexicon

import (
	"slices"

	"areesh/server/internal/geo"
	"areesh/server/internal/normalize"
)

const maxSuggestionCount = 8

// Location is a wilayat, or a whole governorate if Wilayat is empty. Both are codes.
type Location struct {
	Governorate string
	Wilayat     string
}

// SuggestLocations returns the regions that partly typed text can mean: whole
// words first, then prefixes. It considers typos only if neither matches.
func SuggestLocations(text string) []Location {
	queryWords := normalize.SearchWords(text)
	if len(queryWords) == 0 {
		return nil
	}
	locations := findLocations(queryWords, isSameWord)
	for _, location := range findLocations(queryWords, isPrefix) {
		if !slices.Contains(locations, location) {
			locations = append(locations, location)
		}
	}
	if len(locations) == 0 {
		locations = findLocations(queryWords, func(queryWord, word string) bool {
			return isPrefix(queryWord, word) || IsTypo(queryWord, word)
		})
	}
	return locations[:min(len(locations), maxSuggestionCount)]
}

// findLocations returns the matching governorates, then the matching wilayats.
func findLocations(queryWords []string, matches wordMatcher) []Location {
	matchesName := func(name []string) bool { return matchAll(queryWords, name, matches) }

	var locations []Location
	for _, governorate := range geo.Governorates {
		if slices.ContainsFunc(termsByCode[governorate.Code], matchesName) {
			locations = append(locations, Location{Governorate: governorate.Code})
		}
	}
	for _, wilayat := range geo.Wilayats {
		if slices.ContainsFunc(termsByCode[wilayat.Code], matchesName) {
			locations = append(locations, Location{Governorate: wilayat.Governorate.Code, Wilayat: wilayat.Code})
		}
	}
	return locations
}
