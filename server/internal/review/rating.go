package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/property"
)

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

// GetRating returns a property's rating with its distribution.
func (s *Service) GetRating(ctx context.Context, propertyID uuid.UUID) (Rating, error) {
	db := s.DB.WithContext(ctx)
	if err := checkReviewsAreReadable(db, propertyID); err != nil {
		return Rating{}, err
	}
	return calculateRating(db, propertyID)
}

// recomputeRating sets a property's rating from its visible reviews. It locks
// the property first, so that it counts every review committed before it.
func recomputeRating(tx *gorm.DB, propertyID uuid.UUID) error {
	if _, err := property.LockProperty(tx, propertyID); err != nil {
		return err
	}
	rating, err := calculateRating(tx, propertyID)
	if err != nil {
		return err
	}
	return property.SetRating(tx, propertyID, rating.Average, rating.Count)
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
