// Package search finds published properties in the table search_entries, which triggers keep
// current. A result takes one SQL statement, and one more if the text has a word that may be a typo.
package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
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
	rowCount := page.Limit + 1
	query, err = order.applyTo(query, filter, page.Cursor, rowCount)
	if err != nil {
		return database.Page[Card]{}, err
	}
	query = s.selectPage(ctx, query, filter, rowCount).Order(order.getOrderSQL(filter))
	cards, err := findCards(query, filter, rowCount, order.bindKeyColumns)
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
	if err := s.selectPage(ctx, query, filter, maxCount+1).Select("count(*)").Scan(&matchCount).Error; err != nil {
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
	query = query.Where("lat BETWEEN ? AND ?", viewport.South, viewport.North).
		Where("lng BETWEEN ? AND ?", viewport.West, viewport.East).
		Order("rating_avg DESC, rating_count DESC, id DESC")
	return database.ScanRows(s.selectPage(ctx, query, filter, maxPinCount), maxPinCount, func(pin *Pin) database.Columns {
		return database.Columns{{"id", &pin.ID}, {"lat", &pin.Lat}, {"lng", &pin.Lng}, {filter.getPriceSQL(), &pin.Price}}
	})
}

// ListCardsByID returns the published properties among propertyIDs, in that
// order, with the fields that a comparison shows. It uses filter only to price
// them: a property that cannot be booked for the dates has no Stay.
func (s *Service) ListCardsByID(ctx context.Context, propertyIDs []uuid.UUID, filter Filter) ([]Card, error) {
	var cards []Card
	// The second pass adds the properties that filter excludes.
	for _, pass := range []Filter{filter, {}} {
		query, err := s.selectMatches(ctx, pass)
		if err != nil {
			return nil, err
		}
		page := s.selectPage(ctx, query.Where("id IN ?", propertyIDs), pass, len(propertyIDs))
		found, err := findCards(page, pass, len(propertyIDs), bindComparedColumns)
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
	query := filter.applyAttributes(db.Table("search_entries"))
	return applyText(db, filter.applyDates(query, now), filter.Text)
}

// selectPage returns a statement that selects from the first limit rows of matches.
func (s *Service) selectPage(ctx context.Context, matches *gorm.DB, filter Filter, limit int) *gorm.DB {
	page := s.DB.WithContext(ctx).Table("(?) page", matches.Select("*").Limit(limit))
	if filter.Text != "" {
		// A common word needs a different plan from a rare one. This mode, which pgx
		// takes as the first argument, makes PostgreSQL plan for the actual words.
		page.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	}
	return page
}
