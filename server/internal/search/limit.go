package search

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// literalLimit is a LIMIT clause without a parameter. With GORM's parameter,
// PostgreSQL assumes that a tenth of the rows are read, rejects its cached
// plan and plans every search again.
type literalLimit int

func (literalLimit) Name() string {
	return "LIMIT"
}

func (l literalLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(l)))
}

func (l literalLimit) MergeClause(merged *clause.Clause) {
	merged.Expression = l
}
