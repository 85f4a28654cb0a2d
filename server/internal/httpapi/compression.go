package httpapi

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"runtime"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzhttp/writer"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
	"github.com/klauspost/compress/gzip"
)

// Compressing a smaller response saves at most two packets, and no round trip.
const minCompressedLength = 4 << 10

// compressResponses shares one compressor for each core among all requests. A compressor
// takes 1.1 MB, and gzhttp's own pool has one for each response that is being sent.
func compressResponses(handler http.Handler) (http.Handler, error) {
	pool := make(compressorPool, runtime.GOMAXPROCS(0))
	for range cap(pool) {
		compressor, err := gzip.NewWriterLevel(nil, gzip.BestSpeed)
		if err != nil {
			return nil, fmt.Errorf("create compressor: %w", err)
		}
		pool <- compressor
	}
	wrap, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedLength), gzhttp.EnableZstd(false),
		gzhttp.Implementation(writer.GzipWriterFactory{Levels: gzkp.Levels, New: pool.startBody}))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}

type compressorPool chan *gzip.Writer

func (p compressorPool) startBody(destination io.Writer, _ int) writer.GzipWriter {
	body := &compressedBody{Writer: <-p, pool: p, destination: destination}
	body.output.Grow(minCompressedLength)
	body.Reset(&body.output)
	return body
}

// compressedBody compresses into memory, so that a slow client holds no compressor.
type compressedBody struct {
	*gzip.Writer

	pool        compressorPool
	output      bytes.Buffer
	destination io.Writer
}

func (b *compressedBody) Close() error {
	err := b.Writer.Close()
	b.pool <- b.Writer
	if err == nil {
		_, err = b.output.WriteTo(b.destination)
	}
	return err
}
