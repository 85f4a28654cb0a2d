package property

import (
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"areesh/server/internal/geo"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

// Input is an edit of a property. A nil field keeps its value, and a Nullable
// that is null clears it.
type Input struct {
	Type          *model.PropertyType
	NameAr        *string
	NameEn        *string
	Description   *string
	DescriptionEn *string

	// A new pin fills in whichever of Governorate, Wilayat and Address are nil.
	Lat         *float64
	Lng         *float64
	Governorate *string
	Wilayat     *string
	Address     *string
	// AddressLocale is the language of an address that is filled in.
	AddressLocale model.Locale

	Capacity      nullable.Nullable[int]
	BedroomCount  nullable.Nullable[int]
	BathroomCount nullable.Nullable[int]
	Amenities     *[]string

	PriceWeekday       nullable.Nullable[int64]
	PriceWeekend       nullable.Nullable[int64]
	ThursdayIsWeekend  *bool
	DayUsePriceWeekday nullable.Nullable[int64]
	DayUsePriceWeekend nullable.Nullable[int64]
	SecurityDeposit    *int64

	CheckInTime   *string
	CheckOutTime  *string
	DayUseEndTime nullable.Nullable[string]

	BookingMode    *model.BookingMode
	CancelPolicy   *model.CancelPolicy
	FamiliesOnly   *bool
	PartiesAllowed *bool
	HouseRules     *string
	LicenceNumber  *string

	// MediaIDs lists the photos in display order.
	MediaIDs *[]uuid.UUID
}

func (input Input) applyTo(property *model.Property) {
	setValue(&property.Type, input.Type)
	property.PricingUnit = property.Type.GetPricingUnit()
	setText(&property.NameAr, input.NameAr, normalize.Line)
	setText(&property.NameEn, input.NameEn, normalize.Line)
	setText(&property.Description, input.Description, normalize.Text)
	setText(&property.DescriptionEn, input.DescriptionEn, normalize.Text)

	input.applyLocation(property)

	setClearable(&property.Capacity, input.Capacity)
	setOptional(&property.BedroomCount, input.BedroomCount)
	setOptional(&property.BathroomCount, input.BathroomCount)
	if input.Amenities != nil {
		isAbsent := func(amenity string) bool { return !slices.Contains(*input.Amenities, amenity) }
		property.Amenities = slices.DeleteFunc(slices.Clone(model.Amenities), isAbsent)
	}

	setClearable(&property.PriceWeekday, input.PriceWeekday)
	setOptional(&property.PriceWeekend, input.PriceWeekend)
	setValue(&property.ThursdayIsWeekend, input.ThursdayIsWeekend)
	setOptional(&property.DayUsePriceWeekday, input.DayUsePriceWeekday)
	setOptional(&property.DayUsePriceWeekend, input.DayUsePriceWeekend)
	setValue(&property.SecurityDeposit, input.SecurityDeposit)

	setValue(&property.CheckInTime, input.CheckInTime)
	setValue(&property.CheckOutTime, input.CheckOutTime)
	setClearable(&property.DayUseEndTime, input.DayUseEndTime)

	setValue(&property.BookingMode, input.BookingMode)
	setValue(&property.CancelPolicy, input.CancelPolicy)
	setValue(&property.FamiliesOnly, input.FamiliesOnly)
	setValue(&property.PartiesAllowed, input.PartiesAllowed)
	setText(&property.HouseRules, input.HouseRules, normalize.Text)
	input.applyLicence(property)
}

func (input Input) applyLocation(property *model.Property) {
	hasNewPin := input.Lat != nil && input.Lng != nil &&
		(property.Lat == nil || *property.Lat != *input.Lat || *property.Lng != *input.Lng)
	if hasNewPin {
		property.Lat, property.Lng = input.Lat, input.Lng
		property.Wilayat = input.suggestWilayat()
	}
	setValue(&property.Wilayat, input.Wilayat)
	if wilayat, ok := geo.GetWilayat(property.Wilayat); ok {
		property.Governorate = wilayat.Governorate.Code
		if hasNewPin {
			property.Address = FormatAddress(wilayat, input.AddressLocale)
		}
	}
	setValue(&property.Governorate, input.Governorate)
	setText(&property.Address, input.Address, normalize.Line)
}

// suggestWilayat returns the best wilayat for the pin, within the governorate if input names one.
func (input Input) suggestWilayat() string {
	for _, wilayat := range geo.RankWilayats(*input.Lat, *input.Lng) {
		if input.Governorate == nil || *input.Governorate == wilayat.Governorate.Code {
			return wilayat.Code
		}
	}
	return ""
}

// applyLicence ends the verification when the number changes.
func (input Input) applyLicence(property *model.Property) {
	if input.LicenceNumber == nil {
		return
	}
	if number := normalizeLicenceNumber(*input.LicenceNumber); number != property.LicenceNumber {
		property.LicenceNumber, property.LicenceVerifiedAt = number, nil
	}
}

func normalizeLicenceNumber(number string) string {
	return normalize.Line(normalize.Digits(number))
}

func setValue[Value any](field, value *Value) {
	if value != nil {
		*field = *value
	}
}

func setText(field, value *string, normalizeText func(string) string) {
	if value != nil {
		*field = normalizeText(*value)
	}
}

// setOptional stores null as nil.
func setOptional[Value any](field **Value, value nullable.Nullable[Value]) {
	if value.IsNull() {
		*field = nil
	} else if value.IsSpecified() {
		*field = new(value.MustGet())
	}
}

// setClearable stores null as the zero value.
func setClearable[Value any](field *Value, value nullable.Nullable[Value]) {
	if value.IsSpecified() {
		*field = value.GetOrEmpty()
	}
}
