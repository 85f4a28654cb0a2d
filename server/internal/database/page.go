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
	query, err := order.applyTo(query, request.Cursor)
	if err != nil {
		return Page[Item]{}, err
	}
	var rows []Item
	if err := query.Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("select page of %T: %w", rows, err)
	}
	return NewPage(rows, request.Limit, order.GetKey)
}

// ScanPage is FindPage with the columns of ScanRows.
func ScanPage[Item any](
	query *gorm.DB, request PageRequest, order TimeOrder[Item], bindColumns func(*Item) Columns,
) (Page[Item], error) {
	query, err := order.applyTo(query, request.Cursor)
	if err != nil {
		return Page[Item]{}, err
	}
	rows, err := ScanRows(query.Limit(request.Limit+1), request.Limit+1, bindColumns)
	if err != nil {
		return Page[Item]{}, err
	}
	return NewPage(rows, request.Limit, order.GetKey)
}

// applyTo sorts query and, with a cursor, skips the rows up to and including that one.
func (o TimeOrder[Item]) applyTo(query *gorm.DB, cursor string) (*gorm.DB, error) {
	operator, direction := "<", "DESC"
	if o.IsAscending {
		operator, direction = ">", "ASC"
	}
	if cursor != "" {
		key, err := DecodeCursor[TimeKey](cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.TimeColumn, o.IDColumn, operator), key.Time, key.ID)
	}
	return query.Order(o.TimeColumn + " " + direction).Order(o.IDColumn + " " + direction), nil
}
