package property

import (
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// ErasePersonalData removes the photos and free text of a locked property. Its
// name and pin stay, because guests' past bookings show them.
func ErasePersonalData(tx *gorm.DB, property model.Property) error {
	erased := Listing{Property: property}
	if err := replacePhotos(tx, &erased, nil); err != nil {
		return err
	}
	erased.Description, erased.DescriptionEn, erased.Address, erased.HouseRules = "", "", "", ""
	erased.LicenceNumber, erased.LicenceVerifiedAt = "", nil
	return Save(tx, erased.Property)
}
