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

const (
	// entriesWithDistance uses the haversine formula, with the Earth's diameter in kilometres.
	entriesWithDistance = `SELECT *, 12742 * asin(least(1, sqrt(
		sin(radians(lat - ?) / 2) ^ 2 + cos(radians(lat)) * cos(radians(?)) * sin(radians(lng - ?) / 2) ^ 2
	))) AS distance_km FROM search_entries`
	// entriesByDistance sorts the entries before any join, so only the nearest ones are priced.
	entriesByDistance = entriesWithDistance + " ORDER BY distance_km, id"
)

// Order sorts results. SortDistance requires Lat and Lng.
type Order struct {
	Sort Sort
	Lat  *float64
	Lng  *float64
}

// sortKey is the content of a cursor: the values by which a card can be sorted. The
// integers have the size of their columns, so a cursor with a larger value is invalid.
type sortKey struct {
	Sort        Sort       `json:"sort"`
	PublishedAt *time.Time `json:"publishedAt,omitempty"`
	DistanceKm  *float64   `json:"distanceKm,omitempty"`
	RatingAvg   float64    `json:"ratingAvg"`
	RatingCount int32      `json:"ratingCount"`
	Price       int32      `json:"price"`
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
		RatingCount: int32(card.RatingCount),
		Price:       int32(card.Price),
		ID:          card.ID,
	}
}

// bindKeyColumns selects what a sortKey needs besides the columns of a card.
func (o Order) bindKeyColumns(card *Card) database.Columns {
	if o.Sort == SortDistance {
		return database.Columns{{"distance_km", &card.DistanceKm}}
	}
	return database.Columns{{"published_at", &card.PublishedAt}}
}

// applyTo sorts query for a page of rowCount rows. With a cursor, it skips the results up to and including that one.
func (o Order) applyTo(query *gorm.DB, filter Filter, cursor string, rowCount int) (*gorm.DB, error) {
	if o.Sort == SortDistance {
		if o.Lat == nil || o.Lng == nil {
			return nil, ErrPositionRequired.WithField("lat")
		}
		query = o.replaceEntries(query, entriesByDistance)
	}
	if cursor != "" {
		key, err := o.decodeCursor(cursor)
		if err != nil {
			return nil, err
		}
		operator := "<"
		if o.isAscending() {
			operator = ">"
		}
		columns, values := o.listSortColumns(filter, key)
		query = query.Where("("+strings.Join(columns, ", ")+") "+operator+" ?", values)
	}
	return o.applyBound(query, filter, rowCount).Order(o.getOrderSQL(filter)), nil
}

func (o Order) replaceEntries(query *gorm.DB, distanceSQL string) *gorm.DB {
	return query.Table("("+distanceSQL+") search_entries", *o.Lat, *o.Lat, *o.Lng)
}

func (o Order) getOrderSQL(filter Filter) string {
	direction := " DESC"
	if o.isAscending() {
		direction = " ASC"
	}
	columns, _ := o.listSortColumns(filter, sortKey{})
	return strings.Join(columns, direction+", ") + direction
}

func (o Order) isAscending() bool {
	return o.Sort == SortPriceAsc || o.Sort == SortDistance
}

// listSortColumns returns the columns of the order, and their values in key.
func (o Order) listSortColumns(filter Filter, key sortKey) (columns []string, values []any) {
	switch o.Sort {
	case SortRating:
		return []string{"rating_avg", "rating_count", "id"}, []any{key.RatingAvg, key.RatingCount, key.ID}
	case SortPriceAsc, SortPriceDesc:
		return []string{filter.getPriceSQL(), "id"}, []any{key.Price, key.ID}
	case SortDistance:
		return []string{"distance_km", "id"}, []any{key.DistanceKm, key.ID}
	default:
		return []string{"published_at", "id"}, []any{key.PublishedAt, key.ID}
	}
}

func (o Order) decodeCursor(cursor string) (sortKey, error) {
	key, err := database.DecodeCursor[sortKey](cursor)
	if err == nil && key.Sort != o.getSort() {
		err = database.ErrInvalidCursor.WithDetail("cursor has sort %q, not %q", key.Sort, o.getSort()).WithField("cursor")
	}
	return key, err
}
