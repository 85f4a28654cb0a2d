// Package realtime serves the Socket.IO protocol that docs/realtime.md describes.
// It is the only package that imports go-socket.io, whose defaults are unsafe.
package realtime

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"sync"

	socketio "github.com/googollee/go-socket.io"
	"github.com/googollee/go-socket.io/engineio"
	"github.com/googollee/go-socket.io/engineio/transport"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/chat"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/ratelimit"
)

const (
	rootNamespace = "/"
	// The library passes its callbacks nothing of the request but the URL and the
	// headers, so ServeSocket stores the connection's id in this header.
	connectionIDHeader = "X-Connection-Id"
)

// Dependencies holds the services that a Server calls.
type Dependencies struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Events  *event.Bus
	Chat    *chat.Service
	Limiter *ratelimit.Limiter
	// EventLimit applies to all events that one user sends.
	EventLimit ratelimit.Limit
}

// Server holds the sockets of one instance.
type Server struct {
	Dependencies

	library     *socketio.Server
	connections *registry
	// subscribed is closed when Run first subscribes to Events.
	subscribed     chan struct{}
	subscribedOnce sync.Once
}

// NewServer returns a Server. It accepts sockets while Run is running.
func NewServer(dependencies Dependencies) *Server {
	server := &Server{Dependencies: dependencies, connections: newRegistry(), subscribed: make(chan struct{})}
	server.library = socketio.NewServer(&engineio.Options{
		Transports:         []transport.Transport{newValidatingTransport(server.handleSocket)},
		SessionIDGenerator: randomIDGenerator{},
	})
	server.library.OnConnect(rootNamespace, server.handleConnect)
	server.library.OnEvent(rootNamespace, eventMessageSend, server.handleMessageSend)
	server.library.OnEvent(rootNamespace, eventConversationRead, server.handleConversationRead)
	return server
}

// Run forwards live events to sockets until ctx ends, and then closes the sockets.
func (s *Server) Run(ctx context.Context) error {
	// The library's server is never closed, because a handshake after Close panics.
	go func() { _ = s.library.Serve() }()
	s.Events.Subscribe(ctx, s)
	s.connections.shutDown()
	return nil
}

// ServeSocket upgrades an authenticated request and returns when its socket
// closes. If it returns an error, it has written no response.
func (s *Server) ServeSocket(writer http.ResponseWriter, request *http.Request, session model.Session) error {
	select {
	case <-s.subscribed:
	case <-request.Context().Done():
		return request.Context().Err()
	}
	ctx, cancel := context.WithCancel(request.Context())
	defer cancel()

	// Registration comes first, so that no event after the session check or the
	// client's "connect" is missed, a sign-out included.
	conn := newConnection(session, cancel)
	if err := s.connections.add(conn); err != nil {
		return err
	}
	defer s.connections.remove(conn)
	if err := s.verifySession(ctx, conn); err != nil {
		return err
	}
	expiryTimer := s.Clock.AfterFunc(session.ExpiresAt.Sub(s.Clock.Now()), conn.close)
	defer expiryTimer.Stop()

	request.Header.Set(connectionIDHeader, conn.id)
	s.library.ServeHTTP(writer, request.WithContext(ctx))
	return nil
}

// handleSocket emits from the request's goroutine, which is otherwise idle. One more
// goroutine would add about 6 kB to each socket.
func (s *Server) handleSocket(request *http.Request, closed <-chan struct{}) {
	if conn, isOpen := s.connections.find(request.Header.Get(connectionIDHeader)); isOpen {
		conn.emitQueuedEvents(closed)
	}
}

// handleConnect never returns an error, which would make the library leak its session.
func (s *Server) handleConnect(socket socketio.Conn) error {
	if conn, isOpen := s.findConnection(socket); isOpen {
		conn.connected <- socket
	}
	return nil
}

func (s *Server) findConnection(socket socketio.Conn) (conn *connection, isOpen bool) {
	return s.connections.find(socket.RemoteHeader().Get(connectionIDHeader))
}

// verifySession checks that the session has not been revoked, and updates the connection's locale.
func (s *Server) verifySession(ctx context.Context, conn *connection) error {
	user, err := database.FindOne[model.User](
		s.DB.WithContext(ctx).Where("id = (SELECT user_id FROM sessions WHERE id = ?)", conn.session.ID))
	if errors.Is(err, apperror.ErrNotFound) {
		return apperror.ErrUnauthenticated.WithDetail("session %s is revoked", conn.session.ID)
	}
	if err != nil {
		return err
	}
	conn.locale = user.Locale
	return nil
}

// randomIDGenerator replaces the library's sequential session ids.
type randomIDGenerator struct{}

func (randomIDGenerator) NewID() string { return rand.Text() }
