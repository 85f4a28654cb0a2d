package lexicon_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/lexicon"
)

var wordsByTypo = map[string]string{
	"brka": "barka", "barkaa": "barka", "parka": "barka", "bakra": "barka", "abrka": "barka", "نسوي": "نزوي",
}

func TestOneEditIsATypo(t *testing.T) {
	t.Parallel()
	for typo, word := range wordsByTypo {
		assert.True(t, lexicon.IsTypo(typo, word), typo)
	}
}

func TestTwoEditsAreNotATypo(t *testing.T) {
	t.Parallel()
	for _, queryWord := range []string{"bka", "parks", "arkab", "bkraa"} {
		assert.False(t, lexicon.IsTypo(queryWord, "barka"), queryWord)
	}
}

func TestTwoLetterWordIsNotATypo(t *testing.T) {
	t.Parallel()
	assert.False(t, lexicon.IsTypo("sr", "sur"))
}

func TestTypoSharesAKeyWithItsWord(t *testing.T) {
	t.Parallel()
	for typo, word := range wordsByTypo {
		isKeyOfWord := func(key string) bool { return slices.Contains(lexicon.ListTypoKeys(word), key) }

		assert.True(t, slices.ContainsFunc(lexicon.ListTypoKeys(typo), isKeyOfWord), typo)
	}
}
