package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
)

// ErrInvalidCursor reports a cursor that the server did not issue.
var ErrInvalidCursor = apperror.New(apperror.Invalid, "invalid_cursor")

// PageRequest selects a page. Cursor is empty for the first page.
type PageRequest struct {
	Limit  int
	Cursor string
}

// Page is one page of a keyset-paginated list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage builds a page from the result of a query with LIMIT limit+1. The
// extra row only shows that a next page exists. getKey returns a row's sort key.
func NewPage[Item, Key any](rows []Item, limit int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= limit {
		return Page[Item]{Items: rows}, nil
	}
	key, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(key))}, nil
}

// DecodeCursor returns the sort key that NewPage stored in cursor.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err == nil {
		err = json.Unmarshal(data, &key)
	}
	if err != nil {
		return key, ErrInvalidCursor.WithDetail("decode cursor: %v", err).WithField("cursor")
	}
	return key, nil
}

// TimeKey is the sort key of a list that is ordered by a timestamp.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// TimeOrder describes a list that is ordered by a timestamp, newest first
// unless IsAscending, with the id as tie-breaker.
type TimeOrder[Item any] struct {
	TimeColumn  string
	IDColumn    string
	IsAscending bool
	GetKey      func(Item) TimeKey
}

// FindPage adds the order, keyset condition and limit to query, and runs it.
func FindPage[Item any](query *gorm.DB, request PageRequest, order TimeOrder[Item]) (Page[Item], error) {
	operator, direction := "<", "DESC"
	if order.IsAscending {
		operator, direction = ">", "ASC"
	}
	if request.Cursor != "" {
		key, err := DecodeCursor[TimeKey](request.Cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		condition := fmt.Sprintf("(%s, %s) %s (?, ?)", order.TimeColumn, order.IDColumn, operator)
		query = query.Where(condition, key.Time, key.ID)
	}
	var rows []Item
	err := query.
		Order(order.TimeColumn + " " + direction).
		Order(order.IDColumn + " " + direction).
		Limit(request.Limit + 1).
		Find(&rows).Error
	if err != nil {
		return Page[Item]{}, fmt.Errorf("select page of %T: %w", rows, err)
	}
	return NewPage(rows, request.Limit, order.GetKey)
}
