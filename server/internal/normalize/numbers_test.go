package normalize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/normalize"
)

func TestCodeAcceptsEveryWayOfTypingDigits(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"012345", "٠١٢٣٤٥", "۰۱۲۳۴۵", " 012 345 ", "012-345", "\u202a012345\u202c"} {
		assert.Equal(t, "012345", normalize.Code(input), input)
	}
}

func TestPhoneReturnsOneNumberForEveryFormat(t *testing.T) {
	t.Parallel()
	for _, input := range []string{
		"9212 3456", "0096892123456", "96892123456", "٩٢١٢٣٤٥٦", "\u200e+968 9212-3456\u200f",
	} {
		actual, err := normalize.Phone(input)

		require.NoError(t, err, input)
		assert.Equal(t, "+96892123456", actual, input)
	}
}

func TestPhoneRefusesAnythingButAnOmaniMobileNumber(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "24123456", "9212345", "921234567", "+971501234567", "phone"} {
		_, err := normalize.Phone(input)

		assert.ErrorIs(t, err, normalize.ErrInvalidPhone, input)
	}
}

func TestIBANAcceptsSpacesLowerCaseAndArabicDigits(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"om81 0180 0000 0129 9123 456", "OM٨١٠١٨٠٠٠٠٠٠١٢٩٩١٢٣٤٥٦"} {
		actual, err := normalize.IBAN(input)

		require.NoError(t, err, input)
		assert.Equal(t, "OM810180000001299123456", actual, input)
	}
}

func TestIBANRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	for cause, input := range map[string]string{
		"checksum": "om81 0180 0000 0129 9123 457",
		"length":   "OM81018000000129912345",
		"country":  "AE070331234567890123456",
		"empty":    "",
	} {
		_, err := normalize.IBAN(input)

		assert.ErrorIs(t, err, normalize.ErrInvalidIBAN, cause)
	}
}
