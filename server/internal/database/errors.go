package database

import (
	"database/sql/driver"
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}

// IsTransientError reports whether a retry may succeed: PostgreSQL refused or
// ended the connection, or aborted the transaction to resolve a deadlock.
func IsTransientError(err error) bool {
	if _, isRefused := errors.AsType[*pgconn.ConnectError](err); isRefused {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsOperatorIntervention(pgError.Code) || pgerrcode.IsTransactionRollback(pgError.Code)
	}
	return errors.Is(err, driver.ErrBadConn)
}
