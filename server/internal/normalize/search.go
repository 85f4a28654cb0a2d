package normalize

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	// NFKD has already reduced أ, إ and آ to ا when this replacer runs.
	letterVariants = strings.NewReplacer(
		"ٱ", "ا",
		"ة", "ه",
		"ى", "ي",
		"ی", "ي",
		"ک", "ك",
		"ـ", "",
		"'", "",
		"’", "",
		"‘", "",
	)
	articlePrefixes = []string{"وال", "بال", "ال"}
	stopWords       = []string{
		"ال", "في", "و", "مع", "فيه", "فيها", "للايجار", "ولايه", "بولايه", "محافظه", "بمحافظه",
		"al", "el", "the", "a", "in", "at", "on", "of", "and", "with", "for", "rent", "wa", "wal", "wilayat", "governorate",
	}
)

// SearchWords splits text into words that are equal across case, diacritics,
// tatweel and Arabic spelling variants. It drops articles and stopWords.
// The words contain only letters and digits.
func SearchWords(text string) []string {
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Digit) }

	var words []string
	for field := range strings.FieldsFuncSeq(foldLetters(text), isSeparator) {
		word := strings.TrimSuffix(trimArticle(field), "ء")
		if word != "" && !slices.Contains(stopWords, field) {
			words = append(words, word)
		}
	}
	return words
}

func foldLetters(text string) string {
	unmarked := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(Digits(text)))
	return letterVariants.Replace(unmarked)
}

func trimArticle(word string) string {
	for _, prefix := range articlePrefixes {
		if stem, found := strings.CutPrefix(word, prefix); found {
			return stem
		}
	}
	return word
}
