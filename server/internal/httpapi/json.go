package httpapi

import (
	stdjson "encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec is encoding/json with a faster encoder for response bodies.
type responseCodec struct {
	runtime.StdJSONCodec
}

func init() {
	runtime.SetJSONCodec(responseCodec{})
}

func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

func (responseCodec) UnmarshalRead(reader io.Reader, value any) error {
	return stdjson.NewDecoder(reader).Decode(value)
}
