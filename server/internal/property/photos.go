package property

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

const cardImageCount = 3

// ErrUnknownMedia refuses a media id that is not an upload of the property's owner.
var ErrUnknownMedia = apperror.New(apperror.Invalid, "unknown_media")

// replacePhotos makes mediaIDs the photos of listing. The caller saves listing afterwards.
func replacePhotos(tx *gorm.DB, listing *Listing, mediaIDs []uuid.UUID) error {
	images, err := lockImages(tx, listing.OwnerID, mediaIDs)
	if err != nil {
		return err
	}
	listing.Images, listing.CardImages = images, images[:min(len(images), cardImageCount)]

	if err := tx.Delete(&model.Photo{}, "property_id = ?", listing.ID).Error; err != nil {
		return fmt.Errorf("delete photos of property %s: %w", listing.ID, err)
	}
	if len(images) == 0 {
		return nil
	}
	photos := make([]model.Photo, len(images))
	for position, image := range images {
		photos[position] = model.Photo{ID: model.NewID(), PropertyID: listing.ID, Image: image, Position: position}
	}
	if err := tx.Create(&photos).Error; err != nil {
		return fmt.Errorf("insert photos of property %s: %w", listing.ID, err)
	}
	return nil
}

// lockImages returns the owner's uploads in the order of mediaIDs, without
// repeats. The lock prevents their deletion as unused until tx ends.
func lockImages(tx *gorm.DB, ownerID uuid.UUID, mediaIDs []uuid.UUID) ([]model.Image, error) {
	var uploads []model.Media
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("owner_id = ? AND id IN ?", ownerID, mediaIDs).Find(&uploads).Error
	if err != nil {
		return nil, fmt.Errorf("select media of user %s: %w", ownerID, err)
	}

	var images []model.Image
	for _, mediaID := range mediaIDs {
		index := slices.IndexFunc(uploads, func(upload model.Media) bool { return upload.ID == mediaID })
		if index < 0 {
			return nil, ErrUnknownMedia.WithDetail("user %s has no media %s", ownerID, mediaID).WithField("mediaIds")
		}
		if image := uploads[index].GetImage(); !slices.Contains(images, image) {
			images = append(images, image)
		}
	}
	return images, nil
}
