package realtime

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"

	"github.com/googollee/go-socket.io/engineio/frame"
	"github.com/googollee/go-socket.io/engineio/packet"
	"github.com/googollee/go-socket.io/engineio/transport"
	"github.com/googollee/go-socket.io/engineio/transport/websocket"
)

const maxPacketSize = 32 << 10

// eventPacketPattern matches the header of a Socket.IO event in the root
// namespace, with an optional acknowledgement id. Other headers can declare an
// attachment count, for which the library allocates memory without a bound.
var eventPacketPattern = regexp.MustCompile(`^2\d*\[`)

var errNotAnEvent = errors.New("packet is not a text event in the root namespace")

// socketHandler runs in the goroutine of an upgraded request, until closed is closed.
type socketHandler func(request *http.Request, closed <-chan struct{})

// validatingTransport is the library's WebSocket transport with validatingConn connections.
type validatingTransport struct {
	transport.Transport

	handleSocket socketHandler
}

func newValidatingTransport(handleSocket socketHandler) validatingTransport {
	// Any origin may connect, because a browser never adds the token by itself as it does a cookie.
	return validatingTransport{&websocket.Transport{CheckOrigin: func(*http.Request) bool { return true }}, handleSocket}
}

func (t validatingTransport) Accept(writer http.ResponseWriter, request *http.Request) (transport.Conn, error) {
	conn, err := t.Transport.Accept(writer, request)
	if err != nil {
		return nil, fmt.Errorf("upgrade to WebSocket: %w", err)
	}
	ctx, cancel := context.WithCancel(request.Context())
	context.AfterFunc(ctx, func() { _ = conn.Close() })
	return validatingConn{Conn: conn, closed: ctx.Done(), cancel: cancel, handleSocket: t.handleSocket}, nil
}

// validatingConn checks each packet before the library parses it. It closes
// when a check fails and when the context of its request ends.
type validatingConn struct {
	transport.Conn

	closed       <-chan struct{}
	cancel       context.CancelFunc
	handleSocket socketHandler
}

func (c validatingConn) Close() error {
	c.cancel()
	return nil
}

// ServeHTTP is how the library keeps the upgraded request open.
func (c validatingConn) ServeHTTP(_ http.ResponseWriter, request *http.Request) {
	c.handleSocket(request, c.closed)
}

func (c validatingConn) NextReader() (frame.Type, packet.Type, io.ReadCloser, error) {
	frameType, packetType, reader, err := c.Conn.NextReader()
	if err != nil {
		return 0, 0, nil, fmt.Errorf("read frame: %w", err)
	}
	defer reader.Close()

	content, err := io.ReadAll(http.MaxBytesReader(nil, reader, maxPacketSize))
	if err == nil && packetType == packet.MESSAGE && !eventPacketPattern.Match(content) {
		err = errNotAnEvent
	}
	if err != nil {
		// Otherwise reader.Close would receive the rest of an oversized packet.
		c.cancel()
		return 0, 0, nil, fmt.Errorf("read packet: %w", err)
	}
	return frameType, packetType, io.NopCloser(bytes.NewReader(content)), nil
}
