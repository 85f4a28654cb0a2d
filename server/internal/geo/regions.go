// Package geo holds Oman's governorates, wilayats and boundaries.
package geo

import (
	"bytes"
	_ "embed"
	"encoding/csv"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

// Governorate is a first-level region, identified by its ISO 3166-2 code.
type Governorate struct {
	Code   string
	NameEn string
	NameAr string
}

// Wilayat is a province of a governorate.
type Wilayat struct {
	Code        string
	NameEn      string
	NameAr      string
	Governorate Governorate
	// Seat is the position of the main town.
	Seat orb.Point
	// Aliases are other spellings and well-known destinations, in either language.
	Aliases []string
}

//go:embed data/wilayats.csv
var wilayatsCSV []byte

// Wilayats lists every wilayat, grouped by governorate.
var Wilayats = parseWilayats()

// Governorates lists every governorate.
var Governorates = listGovernorates()

// GetWilayat returns the wilayat with code, and whether it exists.
func GetWilayat(code string) (Wilayat, bool) {
	for _, wilayat := range Wilayats {
		if wilayat.Code == code {
			return wilayat, true
		}
	}
	return Wilayat{}, false
}

func parseWilayats() []Wilayat {
	rows := must(csv.NewReader(bytes.NewReader(wilayatsCSV)).ReadAll())

	var wilayats []Wilayat
	for _, row := range rows[1:] {
		getField := func(column string) string { return row[slices.Index(rows[0], column)] }
		wilayats = append(wilayats, Wilayat{
			Code:   getField("wilayat_code"),
			NameEn: getField("wilayat_en"),
			NameAr: getField("wilayat_ar"),
			Governorate: Governorate{
				Code:   getField("governorate_code"),
				NameEn: getField("governorate_en"),
				NameAr: getField("governorate_ar"),
			},
			Seat: orb.Point{
				must(strconv.ParseFloat(getField("seat_longitude"), 64)),
				must(strconv.ParseFloat(getField("seat_latitude"), 64)),
			},
			Aliases: strings.FieldsFunc(getField("aliases"), func(character rune) bool { return character == '|' }),
		})
	}
	return wilayats
}

func listGovernorates() []Governorate {
	governorates := make([]Governorate, len(Wilayats))
	for index, wilayat := range Wilayats {
		governorates[index] = wilayat.Governorate
	}
	return slices.Compact(governorates)
}

// must panics at start-up if an embedded data file is malformed.
func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
