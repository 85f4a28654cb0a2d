package property

import (
	"areesh/server/internal/apperror"
	"areesh/server/internal/geo"
	"areesh/server/internal/model"
)

const (
	minPhotoCount = 3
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

// Field errors for a value that only a draft can lack. Each message names its
// field, because the editor shows them together as a list.
var (
	ErrTypeRequired          = apperror.New(apperror.Invalid, "type_required")
	ErrNameRequired          = apperror.New(apperror.Invalid, "name_required")
	ErrPinRequired           = apperror.New(apperror.Invalid, "pin_required")
	ErrCapacityRequired      = apperror.New(apperror.Invalid, "capacity_required")
	ErrPriceRequired         = apperror.New(apperror.Invalid, "price_required")
	ErrCheckInTimeRequired   = apperror.New(apperror.Invalid, "check_in_time_required")
	ErrCheckOutTimeRequired  = apperror.New(apperror.Invalid, "check_out_time_required")
	ErrDayUsePriceRequired   = apperror.New(apperror.Invalid, "day_use_price_required")
	ErrDayUseEndTimeRequired = apperror.New(apperror.Invalid, "day_use_end_time_required")
	ErrTooFewPhotos          = apperror.New(apperror.Invalid, "too_few_photos")
)

// CheckPublishable returns an error with the fields of ListPublishErrors, or nil.
func CheckPublishable(listing Listing) error {
	fields := ListPublishErrors(listing)
	return fields.Err()
}

// ListPublishErrors returns what prevents the publication of listing.
func ListPublishErrors(listing Listing) apperror.Fields {
	isNightly := listing.PricingUnit == model.PricingUnitNight
	requirements := []struct {
		isMissing bool
		field     string
		cause     *apperror.Error
	}{
		{listing.Type == "", "type", ErrTypeRequired},
		{listing.NameAr == "" && listing.NameEn == "", "nameAr", ErrNameRequired},
		{listing.Lat == nil, "lat", ErrPinRequired},
		{listing.Capacity == 0, "capacity", ErrCapacityRequired},
		{listing.PriceWeekday == 0, "priceWeekday", ErrPriceRequired},
		{listing.CheckInTime == "", "checkInTime", ErrCheckInTimeRequired},
		{listing.CheckOutTime == "", "checkOutTime", ErrCheckOutTimeRequired},
		{
			isNightly && listing.DayUsePriceWeekend != nil && listing.DayUsePriceWeekday == nil,
			"dayUsePriceWeekday", ErrDayUsePriceRequired,
		},
		{listing.OffersDayUse() && listing.DayUseEndTime == "", "dayUseEndTime", ErrDayUseEndTimeRequired},
		{len(listing.Images) < minPhotoCount, "mediaIds", ErrTooFewPhotos},
	}

	var fields apperror.Fields
	for _, requirement := range requirements {
		if requirement.isMissing {
			fields.Add(requirement.field, requirement.cause)
		}
	}
	return append(fields, listTimeErrors(listing.Property)...)
}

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
