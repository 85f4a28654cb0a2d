package normalize

import (
	"strings"
	"unicode"
)

const (
	zeroWidthSpace = '\u200b'
	byteOrderMark  = '\ufeff'
)

// Text returns a user's multi-line text without control characters, which
// include the NUL that PostgreSQL refuses, and without invisible characters at
// either end. Text that displays as blank becomes empty.
func Text(input string) string {
	printable := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, input)
	return strings.TrimFunc(printable, isInvisible)
}

// Line is Text for a single-line field: each run of white space becomes one space.
func Line(input string) string {
	return strings.Join(strings.Fields(Text(input)), " ")
}

func isInvisible(character rune) bool {
	return character == zeroWidthSpace || character == byteOrderMark ||
		unicode.In(character, unicode.White_Space, unicode.Bidi_Control, unicode.Join_Control)
}
