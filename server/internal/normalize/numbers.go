// Package normalize converts input as people type and paste it to one canonical form.
package normalize

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

// The errors omit the input because it is personal data.
var (
	ErrInvalidPhone = errors.New("phone is not an Omani mobile number")
	ErrInvalidIBAN  = errors.New("iban is not a 23-character Omani IBAN with a valid checksum")
)

const omanRegion = "OM"

var omaniIBANPattern = regexp.MustCompile(`^OM\d{5}[0-9A-Z]{16}$`)

// Digits replaces Arabic-Indic and Persian digits with ASCII digits.
func Digits(input string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		default:
			return character
		}
	}, input)
}

// Code returns a one-time code or reference in upper case with ASCII digits,
// without spaces, dashes or direction marks.
func Code(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, Digits(input))
}

// Phone returns an Omani mobile number in E.164 format.
func Phone(input string) (string, error) {
	number, err := phonenumbers.Parse(Code(input), omanRegion)
	if err != nil ||
		!phonenumbers.IsValidNumberForRegion(number, omanRegion) ||
		phonenumbers.GetNumberType(number) != phonenumbers.MOBILE {
		return "", ErrInvalidPhone
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// IBAN returns an Omani IBAN in upper case without spaces.
func IBAN(input string) (string, error) {
	iban := Code(input)
	if !omaniIBANPattern.MatchString(iban) || !hasValidChecksum(iban) {
		return "", ErrInvalidIBAN
	}
	return iban, nil
}

// hasValidChecksum applies the ISO 13616 mod-97 check, in which A is 10 and Z is 35.
func hasValidChecksum(iban string) bool {
	var remainder rune
	for _, character := range iban[4:] + iban[:4] {
		if unicode.IsDigit(character) {
			remainder = (remainder*10 + character - '0') % 97
		} else {
			remainder = (remainder*100 + character - 'A' + 10) % 97
		}
	}
	return remainder == 1
}
