package model

// PropertyStatus decides whether guests can find and book a property.
type PropertyStatus string

// Property statuses.
const (
	PropertyStatusDraft     PropertyStatus = "draft"
	PropertyStatusPublished PropertyStatus = "published"
	PropertyStatusSuspended PropertyStatus = "suspended"
)

// PropertyType is the category of a property.
type PropertyType string

// Property types.
const (
	PropertyTypeFarm           PropertyType = "farm"
	PropertyTypeRestHouse      PropertyType = "rest_house"
	PropertyTypeResort         PropertyType = "resort"
	PropertyTypeCamp           PropertyType = "camp"
	PropertyTypeManor          PropertyType = "manor"
	PropertyTypeHotelApartment PropertyType = "hotel_apartment"
	PropertyTypeYacht          PropertyType = "yacht"
	PropertyTypeCaravan        PropertyType = "caravan"
	PropertyTypeWeddingHall    PropertyType = "wedding_hall"
)

// PropertyTypes lists every property type.
var PropertyTypes = []PropertyType{
	PropertyTypeFarm, PropertyTypeRestHouse, PropertyTypeResort, PropertyTypeCamp, PropertyTypeManor,
	PropertyTypeHotelApartment, PropertyTypeYacht, PropertyTypeCaravan, PropertyTypeWeddingHall,
}

// GetPricingUnit returns the unit in which properties of this type are priced.
func (t PropertyType) GetPricingUnit() PricingUnit {
	if t == PropertyTypeWeddingHall {
		return PricingUnitEvent
	}
	return PricingUnitNight
}

// PricingUnit is what one price buys.
type PricingUnit string

// Pricing units.
const (
	PricingUnitNight PricingUnit = "night"
	PricingUnitEvent PricingUnit = "event"
)

// NewStay returns the stay that the unit sells from startDate: nightCount nights, or one event.
func (u PricingUnit) NewStay(startDate Date, nightCount int) Stay {
	if u == PricingUnitEvent {
		return Stay{StayType: StayTypeEvent, StartDate: startDate, EndDate: startDate}
	}
	return Stay{StayType: StayTypeOvernight, StartDate: startDate, EndDate: startDate.AddDays(nightCount)}
}

// BookingMode decides whether a booking needs the owner's approval.
type BookingMode string

// Booking modes.
const (
	BookingModeInstant BookingMode = "instant"
	BookingModeRequest BookingMode = "request"
)

// CancelPolicy decides the refund when a guest cancels.
type CancelPolicy string

// Cancellation policies.
const (
	CancelPolicyFlexible CancelPolicy = "flexible"
	CancelPolicyModerate CancelPolicy = "moderate"
	CancelPolicyStrict   CancelPolicy = "strict"
)

// Amenities lists every amenity code in display order. A new code goes last, because
// its index is its bit in search entries.
var Amenities = []string{
	"private_pool", "children_pool", "indoor_pool", "not_overlooked", "majlis", "separate_majlis",
	"barbecue", "play_area", "football_pitch", "garden", "sea_view", "mountain_view",
	"beach_access", "step_free_access", "wifi", "kitchen", "air_conditioning", "parking",
	"prayer_room", "games_room", "fire_pit", "sound_system", "catering", "bridal_suite",
}
