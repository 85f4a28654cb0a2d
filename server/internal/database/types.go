package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerTypes replaces three of pgx's default codecs on a new connection.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		// uuid.UUID and model.Date reach the driver as strings. By default, pgx tries to encode
		// each one as binary, builds an error, and then parses the string.
		{Name: "uuid", OID: pgtype.UUIDOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}},
		{Name: "date", OID: pgtype.DateOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.DateCodec{}}},
		// By default, instants are read in the server's time zone.
		{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}},
	})
	return nil
}
