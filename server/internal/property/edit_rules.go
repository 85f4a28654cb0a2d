package property

import (
	"areesh/server/internal/apperror"
	"areesh/server/internal/geo"
	"areesh/server/internal/model"
)

const (
	maxPhotoCount = 30

	maxNameLength          = 60
	maxDescriptionLength   = 2000
	maxAddressLength       = 200
	maxHouseRulesLength    = 1000
	maxLicenceNumberLength = 40
)

// Field errors for a value that no property can have.
var (
	ErrPriceNotPositive     = apperror.New(apperror.Invalid, "price_not_positive")
	ErrWilayatMismatch      = apperror.New(apperror.Invalid, "wilayat_mismatch")
	ErrTooManyPhotos        = apperror.New(apperror.Invalid, "too_many_photos")
	ErrCheckOutAfterCheckIn = apperror.New(apperror.Invalid, "check_out_after_check_in")
	ErrDayUseEndsTooEarly   = apperror.New(apperror.Invalid, "day_use_ends_too_early")
)

// checkEdit checks the rules that also apply to a draft. edited already has the values of input.
func checkEdit(edited model.Property, input Input) error {
	if input.Lat != nil && input.Lng != nil {
		if err := checkPin(*input.Lat, *input.Lng); err != nil {
			return err
		}
	}
	fields := listLocationErrors(edited, input)
	fields.CheckLength("nameAr", edited.NameAr, 0, maxNameLength)
	fields.CheckLength("nameEn", edited.NameEn, 0, maxNameLength)
	fields.CheckLength("description", edited.Description, 0, maxDescriptionLength)
	fields.CheckLength("descriptionEn", edited.DescriptionEn, 0, maxDescriptionLength)
	fields.CheckLength("address", edited.Address, 0, maxAddressLength)
	fields.CheckLength("houseRules", edited.HouseRules, 0, maxHouseRulesLength)
	fields.CheckLength("licenceNumber", edited.LicenceNumber, 0, maxLicenceNumberLength)

	checkOptionalPrice(&fields, "priceWeekend", edited.PriceWeekend)
	checkOptionalPrice(&fields, "dayUsePriceWeekday", edited.DayUsePriceWeekday)
	checkOptionalPrice(&fields, "dayUsePriceWeekend", edited.DayUsePriceWeekend)

	if input.MediaIDs != nil && len(*input.MediaIDs) > maxPhotoCount {
		fields.Add("mediaIds", ErrTooManyPhotos)
	}
	// A draft can change from a hall to a nightly type before its times are corrected.
	if input.CheckInTime != nil || input.CheckOutTime != nil || input.DayUseEndTime.IsSpecified() {
		fields = append(fields, listTimeErrors(edited)...)
	}
	return fields.Err()
}

func checkOptionalPrice(fields *apperror.Fields, field string, price *int64) {
	if price != nil && *price <= 0 {
		fields.Add(field, ErrPriceNotPositive)
	}
}

func listLocationErrors(edited model.Property, input Input) apperror.Fields {
	var fields apperror.Fields
	if (input.Lat == nil) != (input.Lng == nil) {
		fields.Add("lat", ErrPinRequired)
	}
	if edited.Wilayat != "" || edited.Lat != nil {
		if wilayat, ok := geo.GetWilayat(edited.Wilayat); !ok || wilayat.Governorate.Code != edited.Governorate {
			fields.Add("wilayat", ErrWilayatMismatch)
		}
	}
	return fields
}

// listTimeErrors compares "HH:mm" strings, whose order is that of the times.
func listTimeErrors(property model.Property) apperror.Fields {
	if property.PricingUnit != model.PricingUnitNight || property.Type == "" || property.CheckInTime == "" {
		return nil
	}
	var fields apperror.Fields
	if property.CheckOutTime > property.CheckInTime {
		fields.Add("checkOutTime", ErrCheckOutAfterCheckIn)
	}
	if property.DayUseEndTime != "" && property.DayUseEndTime <= property.CheckInTime {
		fields.Add("dayUseEndTime", ErrDayUseEndsTooEarly)
	}
	return fields
}
