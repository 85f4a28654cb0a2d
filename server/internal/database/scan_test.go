package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/test/testdb"
)

type numberRow struct {
	Square    int
	UnlessTwo *int
}

func bindNumberColumns(row *numberRow) database.Columns {
	return database.Columns{{"number * number", &row.Square}, {"nullif(number, 2)", &row.UnlessTwo}}
}

func TestScanRowsGivesEachRowItsOwnValues(t *testing.T) {
	t.Parallel()
	query := testdb.Open(t, testdb.NewClock()).Table("generate_series(1, 3) number")

	rows, err := database.ScanRows(query, 3, bindNumberColumns)

	require.NoError(t, err)
	require.Equal(t, []numberRow{{1, new(1)}, {4, nil}, {9, new(3)}}, rows)
}

func TestScanOneReportsAMissingRow(t *testing.T) {
	t.Parallel()
	query := testdb.Open(t, testdb.NewClock()).Table("generate_series(1, 0) number")

	_, err := database.ScanOne(query, bindNumberColumns)

	require.ErrorIs(t, err, apperror.ErrNotFound)
}
