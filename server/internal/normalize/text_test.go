package normalize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/normalize"
)

func TestTextRemovesControlCharactersAndKeepsLineBreaks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "first\nsecond", normalize.Text(" fir\x00st\r\nsecond\n"))
}

func TestTextOfOnlyInvisibleCharactersIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Empty(t, normalize.Text("\u200f \u200b\u00a0\ufeff\n"))
}

func TestTextKeepsMarkupAndJoinedEmoji(t *testing.T) {
	t.Parallel()
	input := "<b>100%</b> 👨\u200d👩\u200d👧"

	assert.Equal(t, input, normalize.Text(input))
}

func TestLineCollapsesWhiteSpace(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Al Noor Farm", normalize.Line("  Al \t Noor\nFarm "))
}
