package review

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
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

// Rating summarises a property's visible reviews.
type Rating struct {
	// Average is 0 if Count is 0.
	Average float64
	Count   int
	// Distribution has five entries, from 5 stars to 1.
	Distribution []StarCount
}

// StarCount is the number of reviews with one number of stars.
type StarCount struct {
	Count int
	Stars int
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

// GetRating returns a property's rating with its distribution.
func (s *Service) GetRating(ctx context.Context, propertyID uuid.UUID) (Rating, error) {
	db := s.DB.WithContext(ctx)
	if err := checkReviewsAreReadable(db, propertyID); err != nil {
		return Rating{}, err
	}
	return calculateRating(db, propertyID)
}

// checkReviewsAreReadable accepts a draft, because its owner's preview shows its reviews.
func checkReviewsAreReadable(db *gorm.DB, propertyID uuid.UUID) error {
	query := db.Select("id").Where("status <> ?", model.PropertyStatusSuspended)
	_, err := database.FindByID[model.Property](query, propertyID)
	if errors.Is(err, apperror.ErrNotFound) {
		return property.ErrNotFound.WithDetail("property %s is unknown or suspended", propertyID)
	}
	return err
}

func calculateRating(db *gorm.DB, propertyID uuid.UUID) (Rating, error) {
	var rating Rating
	err := db.Raw(`
		SELECT scale.stars, count(reviews.stars) AS count
		FROM generate_series(1, 5) AS scale (stars)
		LEFT JOIN reviews ON reviews.stars = scale.stars AND reviews.property_id = ? AND NOT reviews.hidden
		GROUP BY scale.stars
		ORDER BY scale.stars DESC`, propertyID).Scan(&rating.Distribution).Error
	if err != nil {
		return Rating{}, fmt.Errorf("count reviews of property %s: %w", propertyID, err)
	}
	starTotal := 0
	for _, entry := range rating.Distribution {
		rating.Count += entry.Count
		starTotal += entry.Stars * entry.Count
	}
	if rating.Count > 0 {
		rating.Average = float64(starTotal) / float64(rating.Count)
	}
	return rating, nil
}
