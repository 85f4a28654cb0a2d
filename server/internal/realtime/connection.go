package realtime

import (
	"crypto/rand"

	socketio "github.com/googollee/go-socket.io"

	"areesh/server/internal/model"
)

// sendQueueSize is the number of events that may wait for one slow client.
const sendQueueSize = 256

// outgoingEvent is a Socket.IO event for a client. payload is one of the API types.
type outgoingEvent struct {
	name    string
	payload any
}

// connection is the server's state of one socket.
type connection struct {
	id      string
	session model.Session
	// locale is the language of acknowledgements.
	locale    model.Locale
	sendQueue chan *outgoingEvent
	// connected receives the library's socket when its handshake is complete.
	connected chan socketio.Conn
	// close does not block, and may be called repeatedly from any goroutine.
	close func()
}

func newConnection(session model.Session, closeSocket func()) *connection {
	return &connection{
		id:        rand.Text(),
		session:   session,
		sendQueue: make(chan *outgoingEvent, sendQueueSize),
		connected: make(chan socketio.Conn, 1),
		close:     closeSocket,
	}
}

// enqueueEvent does not block, so a stalled client delays no other. If the queue
// is full it closes the connection, and the client reloads when it reconnects.
func (c *connection) enqueueEvent(outgoing *outgoingEvent) {
	select {
	case c.sendQueue <- outgoing:
	default:
		c.close()
	}
}

// emitQueuedEvents returns when closed is closed. Only it may call Emit, which blocks
// while the client is stalled, and until the library's connect callback has returned.
func (c *connection) emitQueuedEvents(closed <-chan struct{}) {
	var socket socketio.Conn
	select {
	case socket = <-c.connected:
	case <-closed:
		return
	}
	for {
		select {
		case outgoing := <-c.sendQueue:
			socket.Emit(outgoing.name, outgoing.payload)
		case <-closed:
			return
		}
	}
}
