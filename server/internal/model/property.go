package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// Property is a place that an owner lists. In a draft, a field that publishing
// requires has its zero value until the owner sets it.
type Property struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Status  PropertyStatus
	// RestoreStatus is the status that lifting a suspension returns to.
	RestoreStatus PropertyStatus

	Type          PropertyType
	NameAr        string
	NameEn        string
	Description   string
	DescriptionEn string

	Governorate string
	Wilayat     string
	Address     string
	Lat         *float64
	Lng         *float64

	Capacity      int
	BedroomCount  *int
	BathroomCount *int
	Amenities     pq.StringArray `gorm:"type:text[]"`

	// Prices are in baisa. A nil weekend price means the weekday price, and a
	// nil DayUsePriceWeekday means that day use is not offered.
	PricingUnit        PricingUnit
	PriceWeekday       int64
	PriceWeekend       *int64
	ThursdayIsWeekend  bool
	DayUsePriceWeekday *int64
	DayUsePriceWeekend *int64
	SecurityDeposit    int64
	// FromPrice is a generated column: the lower of the weekday and weekend prices.
	FromPrice int64 `gorm:"->"`

	// Times are "HH:mm" in Asia/Muscat.
	CheckInTime   string
	CheckOutTime  string
	DayUseEndTime string

	BookingMode    BookingMode
	CancelPolicy   CancelPolicy
	FamiliesOnly   bool
	PartiesAllowed bool
	HouseRules     string

	LicenceNumber     string
	LicenceVerifiedAt *time.Time

	// CardImages copies the first photos, so that lists need no photo query.
	CardImages Images `gorm:"type:text"`

	RatingAvg   float64
	RatingCount int

	// PublishedAt is the first publication, so that republishing does not move
	// a property to the top of the newest listings.
	PublishedAt *time.Time
	CreatedAt   time.Time
}

// GetName returns the name in locale, or in the other language if that is empty.
func (p Property) GetName(locale Locale) string {
	if locale == LocaleArabic {
		return cmp.Or(p.NameAr, p.NameEn)
	}
	return cmp.Or(p.NameEn, p.NameAr)
}

// IsLicenceVerified reports whether staff have checked the current licence number.
func (p Property) IsLicenceVerified() bool {
	return p.LicenceVerifiedAt != nil
}

// OffersDayUse reports whether guests can book a day without a night.
func (p Property) OffersDayUse() bool {
	return p.PricingUnit == PricingUnitNight && p.DayUsePriceWeekday != nil
}

// Favourite is a property that a user saved.
type Favourite struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	PropertyID uuid.UUID `gorm:"primaryKey"`
	CreatedAt  time.Time
}
