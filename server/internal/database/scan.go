package database

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
)

// Columns pairs each selected SQL expression with a pointer to the field that receives it.
type Columns []struct {
	SQL   string
	Field any
}

// Merge returns c followed by other.
func (c Columns) Merge(other Columns) Columns {
	return slices.Concat(c, other)
}

// ScanRows returns the rows of query in a slice of capacity, with the fields that bindColumns names.
// Frequent queries use it, because GORM's Find takes twice as long to fill a row.
func ScanRows[Row any](query *gorm.DB, capacity int, bindColumns func(*Row) Columns) ([]Row, error) {
	var row, zero Row
	columns := bindColumns(&row)
	expressions, fields := make([]string, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		expressions[index], fields[index] = column.SQL, column.Field
	}

	result, err := query.Clauses(clause.Select{Columns: []clause.Column{{Name: strings.Join(expressions, ", "), Raw: true}}}).Rows()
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

// ScanJSON returns a field for Columns that decodes a JSON column into destination.
func ScanJSON(destination any) sql.Scanner {
	return jsonScanner{destination}
}

type jsonScanner struct {
	destination any
}

func (s jsonScanner) Scan(value any) error {
	data, isJSON := value.([]byte)
	if !isJSON {
		return fmt.Errorf("column has type %T, not JSON", value)
	}
	return json.Unmarshal(data, s.destination)
}
