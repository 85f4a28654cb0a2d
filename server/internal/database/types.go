package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerTypes replaces some of pgx's default codecs on a new connection.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// uuid.UUID, model.Date and arrays reach the driver as strings. By default, pgx tries to
	// encode each one as binary, builds an error, and then parses the string.
	for _, oid := range []uint32{pgtype.UUIDOID, pgtype.DateOID, pgtype.DateArrayOID, pgtype.TextArrayOID} {
		original, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: original.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: original.Codec}})
	}
	// By default, instants are read in the server's time zone.
	types.RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
