package lexicon

import "slices"

// minTypoLength is the length below which one edit gives an unrelated word.
const minTypoLength = 3

// IsTypo reports whether queryWord is word with one character added, removed or
// replaced, or with two adjacent characters swapped.
func IsTypo(queryWord, word string) bool {
	typed, correct := []rune(queryWord), []rune(word)
	if len(typed) < minTypoLength {
		return false
	}
	for len(typed) > 0 && len(correct) > 0 && typed[0] == correct[0] {
		typed, correct = typed[1:], correct[1:]
	}
	for len(typed) > 0 && len(correct) > 0 && typed[len(typed)-1] == correct[len(correct)-1] {
		typed, correct = typed[:len(typed)-1], correct[:len(correct)-1]
	}
	isSwap := len(typed) == 2 && slices.Equal(correct, []rune{typed[1], typed[0]})
	return isSwap || max(len(typed), len(correct)) == 1
}

// ListTypoKeys returns word and each string that omits one of its characters.
// Two words that differ by one typo always share a key, so an equality index
// on the keys finds every correction. Trigrams miss typos in short words.
func ListTypoKeys(word string) []string {
	characters := []rune(word)
	keys := []string{word}
	for index := range characters {
		keys = append(keys, string(characters[:index])+string(characters[index+1:]))
	}
	return slices.Compact(keys)
}
