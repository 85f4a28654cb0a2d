package search

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
)

// ErrPositionRequired refuses SortDistance without a position.
var ErrPositionRequired = apperror.New(apperror.Invalid, "position_required")

// Sort is the order of results.
type Sort string

// The orders. The zero value means SortNewest.
const (
	SortNewest    Sort = "newest"
	SortRating    Sort = "rating"
	SortPriceAsc  Sort = "price_asc"
	SortPriceDesc Sort = "price_desc"
	SortDistance  Sort = "distance"
)

// distanceJoin is the haversine formula, with the Earth's diameter in kilometres.
const distanceJoin = `CROSS JOIN LATERAL (
	SELECT 12742 * asin(least(1, sqrt(
		sin(radians(lat - @lat) / 2) ^ 2 + cos(radians(lat)) * cos(radians(@lat)) * sin(radians(lng - @lng) / 2) ^ 2
	))) AS distance_km
) origin`

// Order sorts results. SortDistance requires Lat and Lng.
type Order struct {
	Sort Sort
	Lat  *float64
	Lng  *float64
}

// sortKey is the content of a cursor: the values by which a card can be sorted.
type sortKey struct {
	Sort        Sort       `json:"sort"`
	PublishedAt *time.Time `json:"publishedAt,omitempty"`
	DistanceKm  *float64   `json:"distanceKm,omitempty"`
	RatingAvg   float64    `json:"ratingAvg"`
	RatingCount int        `json:"ratingCount"`
	Price       int64      `json:"price"`
	ID          uuid.UUID  `json:"id"`
}

func (o Order) getSort() Sort {
	return cmp.Or(o.Sort, SortNewest)
}

func (o Order) getSortKey(card Card) sortKey {
	return sortKey{
		Sort:        o.getSort(),
		PublishedAt: card.PublishedAt,
		DistanceKm:  card.DistanceKm,
		RatingAvg:   card.RatingAvg,
		RatingCount: card.RatingCount,
		Price:       card.Price,
		ID:          card.ID,
	}
}

// getExtraColumn returns the column that a sortKey needs besides those of a card.
func (o Order) getExtraColumn() string {
	if o.Sort == SortDistance {
		return "distance_km"
	}
	return "published_at"
}

// applyTo sorts query and, with a cursor, skips the results up to and including that one.
func (o Order) applyTo(query *gorm.DB, filter Filter, cursor string) (*gorm.DB, error) {
	key, err := o.decodeCursor(cursor)
	if err != nil {
		return nil, err
	}

	var columns []string
	var values []any
	switch o.getSort() {
	case SortNewest:
		columns, values = []string{"published_at", "id"}, []any{key.PublishedAt, key.ID}
	case SortRating:
		columns, values = []string{"rating_avg", "rating_count", "id"}, []any{key.RatingAvg, key.RatingCount, key.ID}
	case SortPriceAsc, SortPriceDesc:
		columns, values = []string{filter.getPriceSQL(), "id"}, []any{key.Price, key.ID}
	case SortDistance:
		if o.Lat == nil || o.Lng == nil {
			return nil, ErrPositionRequired.WithField("lat")
		}
		query = query.Joins(distanceJoin, map[string]any{"lat": o.Lat, "lng": o.Lng})
		columns, values = []string{"distance_km", "id"}, []any{key.DistanceKm, key.ID}
	}

	operator, direction := "<", " DESC"
	if o.Sort == SortPriceAsc || o.Sort == SortDistance {
		operator, direction = ">", " ASC"
	}
	if cursor != "" {
		query = query.Where("("+strings.Join(columns, ", ")+") "+operator+" ?", values)
	}
	return query.Order(strings.Join(columns, direction+", ") + direction), nil
}

func (o Order) decodeCursor(cursor string) (sortKey, error) {
	if cursor == "" {
		return sortKey{}, nil
	}
	key, err := database.DecodeCursor[sortKey](cursor)
	if err == nil && key.Sort != o.getSort() {
		err = database.ErrInvalidCursor.WithDetail("cursor has sort %q, not %q", key.Sort, o.getSort()).WithField("cursor")
	}
	return key, err
}
