package property

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
)

// ErrLicenceChanged refuses the verification of a number that is not the property's current one.
var ErrLicenceChanged = apperror.New(apperror.Conflict, "licence_changed")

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
