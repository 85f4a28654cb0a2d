package property

import (
	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

const minPhotoCount = 3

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
