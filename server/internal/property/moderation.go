package property

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

// ErrLicenceChanged refuses the verification of a number that is not the property's current one.
var ErrLicenceChanged = apperror.New(apperror.Conflict, "licence_changed")

// SetRating stores the average and count of the visible reviews of a locked property.
func SetRating(tx *gorm.DB, propertyID uuid.UUID, average float64, count int) error {
	err := tx.Model(&model.Property{ID: propertyID}).
		Updates(map[string]any{"rating_avg": average, "rating_count": count}).Error
	if err != nil {
		return fmt.Errorf("update rating of property %s: %w", propertyID, err)
	}
	return nil
}

// VerifyLicence records that staff checked licenceNumber. It fails if the owner
// has changed the number since staff read it.
func VerifyLicence(tx *gorm.DB, propertyID uuid.UUID, licenceNumber string, now time.Time) error {
	property, err := LockProperty(tx, propertyID)
	if err != nil {
		return err
	}
	number := normalizeLicenceNumber(licenceNumber)
	if number == "" || !strings.EqualFold(number, property.LicenceNumber) {
		return ErrLicenceChanged.WithDetail("licence number %q is not that of property %s", number, propertyID)
	}
	property.LicenceVerifiedAt = &now
	return Save(tx, property)
}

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
