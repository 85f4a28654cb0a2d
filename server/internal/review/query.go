package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

// AuthoredReview is a review with its author.
type AuthoredReview struct {
	model.Review

	// Author has at least DisplayName and DeletedAt.
	Author model.User `gorm:"embedded;embeddedPrefix:author_"`
}

// ListReviews returns a property's visible reviews, newest first.
func (s *Service) ListReviews(
	ctx context.Context, propertyID uuid.UUID, page database.PageRequest,
) (database.Page[AuthoredReview], error) {
	db := s.DB.WithContext(ctx)
	if err := checkReviewsAreReadable(db, propertyID); err != nil {
		return database.Page[AuthoredReview]{}, err
	}
	query := db.Table("reviews").
		Select("reviews.*, users.display_name AS author_display_name, users.deleted_at AS author_deleted_at").
		Joins("JOIN users ON users.id = reviews.guest_id").
		Where("reviews.property_id = ? AND NOT reviews.hidden", propertyID)
	return database.FindPage(query, page, database.TimeOrder[AuthoredReview]{
		TimeColumn: "reviews.created_at",
		IDColumn:   "reviews.id",
		GetKey: func(review AuthoredReview) database.TimeKey {
			return database.TimeKey{Time: review.CreatedAt, ID: review.ID}
		},
	})
}

// checkReviewsAreReadable accepts a draft, because its owner's preview shows its reviews.
func checkReviewsAreReadable(db *gorm.DB, propertyID uuid.UUID) error {
	query := db.Select("id").Where("status <> ?", model.PropertyStatusSuspended)
	_, err := property.FindProperty(query, propertyID)
	return err
}
