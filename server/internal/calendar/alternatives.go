package calendar

import (
	"context"

	"github.com/google/uuid"

	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

const maxAlternativeCount = 3

// ListAlternativeStays returns the bookable stays of the same type and length that start
// nearest to stay, nearest first. Of two that are equally near, the later comes first.
func (s *Service) ListAlternativeStays(ctx context.Context, viewerID, propertyID uuid.UUID, stay model.Stay) ([]model.Stay, error) {
	availability, err := loadAvailability(property.FilterPublished(s.DB.WithContext(ctx)), viewerID, propertyID, s.getBookableRange())
	if err != nil {
		return nil, err
	}
	if stay, err = ResolveStay(availability.listing, stay, s.getToday()); err != nil {
		return nil, err
	}

	var alternatives []model.Stay
	for distance := 1; distance <= model.BookingHorizonDays; distance++ {
		for _, dayOffset := range []int{distance, -distance} {
			if candidate := shiftStay(stay, dayOffset); s.isBookable(availability, candidate) {
				alternatives = append(alternatives, candidate)
			}
			if len(alternatives) == maxAlternativeCount {
				return alternatives, nil
			}
		}
	}
	return alternatives, nil
}

func (s *Service) isBookable(availability Availability, stay model.Stay) bool {
	if _, err := ResolveStay(availability.listing, stay, s.getToday()); err != nil {
		return false
	}
	_, err := availability.calculateQuote(stay, s.Clock.Now())
	return err == nil
}

func shiftStay(stay model.Stay, dayOffset int) model.Stay {
	stay.StartDate, stay.EndDate = stay.StartDate.AddDays(dayOffset), stay.EndDate.AddDays(dayOffset)
	return stay
}
