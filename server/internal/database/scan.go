package database

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
)

// Columns maps each selected SQL expression to a pointer to the field that receives it.
type Columns map[string]any

// Merge adds other to c and returns c.
func (c Columns) Merge(other Columns) Columns {
	maps.Copy(c, other)
	return c
}

// ScanRows returns the rows of query in a slice of capacity, with the fields that bindColumns names.
// Frequent queries use it, because GORM's Find takes twice as long to fill a row.
func ScanRows[Row any](query *gorm.DB, capacity int, bindColumns func(*Row) Columns) ([]Row, error) {
	var row, zero Row
	columns := bindColumns(&row)
	// A fixed order gives the same SQL each time, so its prepared statement is reused.
	expressions := slices.Sorted(maps.Keys(columns))
	fields := make([]any, len(expressions))
	for index, expression := range expressions {
		fields[index] = columns[expression]
	}

	result, err := query.Select(strings.Join(expressions, ", ")).Rows()
	if err != nil {
		return nil, fmt.Errorf("select %T: %w", row, err)
	}
	defer result.Close()
	rows := make([]Row, 0, capacity)
	for result.Next() {
		if err := result.Scan(fields...); err != nil {
			return nil, fmt.Errorf("scan %T: %w", row, err)
		}
		rows, row = append(rows, row), zero
	}
	return rows, result.Err()
}

// ScanOne is ScanRows for one row. It returns apperror.ErrNotFound if there is none.
func ScanOne[Row any](query *gorm.DB, bindColumns func(*Row) Columns) (row Row, err error) {
	rows, err := ScanRows(query.Limit(1), 1, bindColumns)
	if err != nil {
		return row, err
	}
	if len(rows) == 0 {
		return row, apperror.ErrNotFound.WithDetail("no matching %T", row)
	}
	return rows[0], nil
}
