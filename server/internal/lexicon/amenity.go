package lexicon

import (
	"slices"
	"strings"

	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

// Names that several amenities share.
var (
	poolNames   = []string{"pool", "pools", "swimming pool", "مسبح", "مسابح", "حوض سباحة", "بركة سباحة"}
	majlisNames = []string{"majlis", "مجلس", "مجالس"}
)

var amenityNames = map[string][]string{
	"private_pool":     append([]string{"private pool", "مسبح خاص"}, poolNames...),
	"children_pool":    append([]string{"children's pool", "kids pool", "مسبح أطفال", "مسبح للأطفال"}, poolNames...),
	"indoor_pool":      append([]string{"indoor pool", "مسبح داخلي", "مسبح مغلق"}, poolNames...),
	"not_overlooked":   {"not overlooked", "privacy", "خصوصية", "خصوصية تامة"},
	"majlis":           majlisNames,
	"separate_majlis":  append([]string{"separate majlis", "women's majlis", "مجلس نساء", "مجلس للنساء"}, majlisNames...),
	"barbecue":         {"barbecue", "bbq", "grill", "شواء", "ركن شواء", "شواية"},
	"play_area":        {"play area", "playground", "ألعاب أطفال", "ألعاب للأطفال"},
	"football_pitch":   {"football", "football pitch", "ملعب", "ملعب كرة قدم"},
	"garden":           {"garden", "حديقة"},
	"sea_view":         {"sea view", "إطلالة بحرية", "إطلالة على البحر", "على البحر"},
	"mountain_view":    {"mountain view", "إطلالة جبلية"},
	"beach_access":     {"beach", "beach access", "beachfront", "شاطئ", "على الشاطئ", "على البحر"},
	"step_free_access": {"step-free", "step-free access", "wheelchair", "مدخل بلا درج"},
	"wifi":             {"wifi", "wi-fi", "internet", "واي فاي", "إنترنت"},
	"kitchen":          {"kitchen", "مطبخ"},
	"air_conditioning": {"air conditioning", "تكييف", "مكيف"},
	"parking":          {"parking", "موقف", "مواقف", "مواقف سيارات"},
	"prayer_room":      {"prayer room", "مصلى"},
	"games_room":       {"games room", "صالة ألعاب"},
	"fire_pit":         {"fire pit", "موقد", "موقد حطب"},
	"sound_system":     {"sound system", "نظام صوتي"},
	"catering":         {"catering", "ضيافة", "خدمة ضيافة"},
	"bridal_suite":     {"bridal suite", "جناح العروس"},
}

// amenitiesByName is keyed by the search words of a name, joined by spaces.
var amenitiesByName = indexAmenityNames()

// AmenityPhrase is consecutive words of a query that name any one of Amenities.
type AmenityPhrase struct {
	Words     []string
	Amenities []string
}

// SplitAmenityPhrases separates the names of amenities from the other words of a query.
func SplitAmenityPhrases(queryWords []string) (phrases []AmenityPhrase, otherWords []string) {
	for len(queryWords) > 0 {
		if phrase, isFound := findLeadingPhrase(queryWords); isFound {
			phrases, queryWords = append(phrases, phrase), queryWords[len(phrase.Words):]
		} else {
			otherWords, queryWords = append(otherWords, queryWords[0]), queryWords[1:]
		}
	}
	return phrases, otherWords
}

// findLeadingPhrase returns the longest name at the start of queryWords.
func findLeadingPhrase(queryWords []string) (AmenityPhrase, bool) {
	for lastIndex := range slices.Backward(queryWords) {
		words := queryWords[:lastIndex+1]
		name := strings.Join(words, " ")
		// Arabic attaches "with" and "and" to the next word.
		for _, prefix := range []string{"", "ب", "و"} {
			if amenities, isFound := amenitiesByName[strings.TrimPrefix(name, prefix)]; isFound {
				return AmenityPhrase{Words: words, Amenities: amenities}, true
			}
		}
	}
	return AmenityPhrase{}, false
}

func indexAmenityNames() map[string][]string {
	index := map[string][]string{}
	for _, amenity := range model.Amenities {
		for _, name := range amenityNames[amenity] {
			key := strings.Join(normalize.SearchWords(name), " ")
			index[key] = append(index[key], amenity)
		}
	}
	return index
}
