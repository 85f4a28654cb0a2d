package property

import (
	"areesh/server/internal/apperror"
	"areesh/server/internal/geo"
	"areesh/server/internal/model"
)

const nearestWilayatCount = 5

// ErrOutsideOman refuses a pin that is not on Omani land or waters.
var ErrOutsideOman = apperror.New(apperror.Invalid, "outside_oman")

// ListNearestWilayats returns the wilayats that a pin most probably belongs to, best first.
func ListNearestWilayats(lat, lng float64) ([]geo.Wilayat, error) {
	if err := checkPin(lat, lng); err != nil {
		return nil, err
	}
	return geo.RankWilayats(lat, lng)[:nearestWilayatCount], nil
}

// FormatAddress returns the names of a wilayat and its governorate in locale.
func FormatAddress(wilayat geo.Wilayat, locale model.Locale) string {
	if locale == model.LocaleArabic {
		return wilayat.NameAr + "، " + wilayat.Governorate.NameAr
	}
	return wilayat.NameEn + ", " + wilayat.Governorate.NameEn
}

func checkPin(lat, lng float64) error {
	if !geo.IsInsideOman(lat, lng) {
		return ErrOutsideOman.WithDetail("pin %f, %f is outside Oman", lat, lng).WithField("lat")
	}
	return nil
}
