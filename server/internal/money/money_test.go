package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/money"
)

func TestCalculatePercentRoundsHalfUp(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 1602, money.CalculatePercent(32_049, 5))
	assert.EqualValues(t, 1603, money.CalculatePercent(32_050, 5))
}

func TestFormatWritesThreeDecimals(t *testing.T) {
	t.Parallel()

	for amount, expected := range map[int64]string{0: "0.000", 5: "0.005", 40_500: "40.500", 9_999_999: "9999.999"} {
		assert.Equal(t, expected, money.Format(amount))
	}
}
