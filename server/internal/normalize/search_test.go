package normalize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/normalize"
)

func TestSearchWordsAreEqualAcrossSpellingVariants(t *testing.T) {
	t.Parallel()
	for expected, inputs := range map[string][]string{
		"استراحه": {"استراحة", "إستراحه", "الاستراحة", "اسْتِرَاحَة", "استـــراحة"},
		"بركا":    {"بركاء", "في بركا"},
		"نزوي":    {"نزوى", "ولاية نزوي"},
		"سيب":     {"السيب", "بالسيب"},
		"maawil":  {"Al Ma'awil", "AL-MA’AWIL", "in Maāwil"},
		"12":      {"١٢", "۱۲"},
	} {
		for _, input := range inputs {
			assert.Equal(t, []string{expected}, normalize.SearchWords(input), input)
		}
	}
}

func TestSearchWordsContainOnlyLettersAndDigits(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"100", "b", "farm", "x"}, normalize.SearchWords(`100% <b>"farm"_\x:* & !`+"\x00"))
}
