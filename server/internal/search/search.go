// Package search finds published properties. A result takes one SQL statement,
// and one more if the text has a word that may be a typo.
package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
)

const (
	// An exact nationwide count with dates is far slower than a page.
	maxCount    = 100
	maxPinCount = 200
)

// Service searches properties.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Count is a number of matches. If IsCapped, more than Value properties match.
type Count struct {
	Value    int
	IsCapped bool
}

// Viewport is the visible rectangle of a map, in degrees.
type Viewport struct {
	South, West, North, East float64
}

// Pin is a match on a map. Price is that of its Card.
type Pin struct {
	ID    uuid.UUID
	Lat   float64
	Lng   float64
	Price int64
}

// ListCards returns one page of the properties that match filter.
func (s *Service) ListCards(
	ctx context.Context, filter Filter, order Order, page database.PageRequest,
) (database.Page[Card], error) {
	query, err := s.selectMatches(ctx, filter)
	if err != nil {
		return database.Page[Card]{}, err
	}
	query, err = order.applyTo(query, filter, page.Cursor)
	if err != nil {
		return database.Page[Card]{}, err
	}
	cards, err := findCards(query, filter, order.getExtraColumn(), page.Limit+1)
	if err != nil {
		return database.Page[Card]{}, err
	}
	return database.NewPage(cards, page.Limit, order.getSortKey)
}

// CountMatches counts the properties that match filter, up to a cap.
func (s *Service) CountMatches(ctx context.Context, filter Filter) (Count, error) {
	query, err := s.selectMatches(ctx, filter)
	if err != nil {
		return Count{}, err
	}
	var matchCount int
	err = s.DB.WithContext(ctx).
		Raw("SELECT count(*) FROM (?) matches", query.Select("1").Limit(maxCount+1)).Scan(&matchCount).Error
	if err != nil {
		return Count{}, fmt.Errorf("count properties: %w", err)
	}
	return Count{Value: min(matchCount, maxCount), IsCapped: matchCount > maxCount}, nil
}

// ListPins returns the best-rated properties in viewport that match filter.
func (s *Service) ListPins(ctx context.Context, filter Filter, viewport Viewport) ([]Pin, error) {
	if viewport.South > viewport.North || viewport.West > viewport.East {
		return nil, apperror.ErrInvalidInput.WithDetail("viewport %+v is reversed", viewport)
	}
	query, err := s.selectMatches(ctx, filter)
	if err != nil {
		return nil, err
	}
	var pins []Pin
	err = query.Select("id, lat, lng, "+filter.getPriceSQL()+" AS price").
		Where("lat BETWEEN ? AND ?", viewport.South, viewport.North).
		Where("lng BETWEEN ? AND ?", viewport.West, viewport.East).
		Order("rating_avg DESC, rating_count DESC, id DESC").Limit(maxPinCount).Find(&pins).Error
	if err != nil {
		return nil, fmt.Errorf("select map pins: %w", err)
	}
	return pins, nil
}

// ListCardsByID returns the published properties among propertyIDs, in that
// order, with the fields that a comparison shows. It uses filter only to price
// them: a property that cannot be booked for the dates has no Stay.
func (s *Service) ListCardsByID(ctx context.Context, propertyIDs []uuid.UUID, filter Filter) ([]Card, error) {
	const comparedColumns = "amenities, bedroom_count, families_only"
	var cards []Card
	// The second pass adds the properties that filter excludes.
	for _, pass := range []Filter{filter, {}} {
		query, err := s.selectMatches(ctx, pass)
		if err != nil {
			return nil, err
		}
		found, err := findCards(query.Where("id IN ?", propertyIDs), pass, comparedColumns, len(propertyIDs))
		if err != nil {
			return nil, err
		}
		cards = append(cards, found...)
	}
	slices.SortStableFunc(cards, func(first, second Card) int {
		return slices.Index(propertyIDs, first.ID) - slices.Index(propertyIDs, second.ID)
	})
	return slices.CompactFunc(cards, func(first, second Card) bool { return first.ID == second.ID }), nil
}

func (s *Service) selectMatches(ctx context.Context, filter Filter) (*gorm.DB, error) {
	now := s.Clock.Now()
	if err := filter.validate(now); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	// The status is a literal, because a parameter would hide the partial indexes from a cached plan.
	query := filter.applyAttributes(db.Table("properties").Where("status = 'published'"))
	return applyText(db, filter.applyDates(query, now), filter.Text)
}
