package realtime

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/socketclient"
	"areesh/server/internal/apperror"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/test/eventtest"
	"areesh/server/test/fixture"
	"areesh/server/test/sockettest"
	"areesh/server/test/testdb"
)

// harness is a running Server that treats every handshake as one session's.
type harness struct {
	*Server

	url     string
	session model.Session
	// serveResults receives the result of each ServeSocket call.
	serveResults chan error
	// stopServer returns when Run has returned.
	stopServer func()
	// beforeUpgrade runs after a connection's registration and before its upgrade.
	beforeUpgrade func()
}

type hookedWriter struct {
	http.ResponseWriter

	beforeHijack func()
}

func (w hookedWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	w.beforeHijack()
	return http.NewResponseController(w.ResponseWriter).Hijack()
}

func startHarness(t *testing.T) *harness {
	t.Helper()
	clock := testdb.NewClock()
	db := testdb.Open(t, clock)
	h := &harness{
		Server:        NewServer(Dependencies{DB: db, Clock: clock, Events: event.NewBus(testdb.OpenRedis(t))}),
		session:       fixture.CreateSession(t, db, fixture.CreateUser(t, db)),
		serveResults:  make(chan error, 1),
		beforeUpgrade: func() {},
	}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		h.serveResults <- h.ServeSocket(hookedWriter{writer, h.beforeUpgrade}, request, h.session)
	}))
	t.Cleanup(httpServer.Close)
	h.url = httpServer.URL

	ctx, cancel := context.WithCancel(t.Context())
	runResult := make(chan error, 1)
	go func() { runResult <- h.Run(ctx) }()
	h.stopServer = func() {
		cancel()
		require.NoError(t, <-runResult)
	}
	return h
}

// dispatchBookingChange passes the server an event for the harness's user, and returns its payload.
func (h *harness) dispatchBookingChange() api.BookingChange {
	change := event.NewBookingChanged(model.NewID(), model.NewID(), h.session.UserID, model.NewID())
	h.HandleEvent(change)
	return api.BookingChange(*change.BookingChanged)
}

func receiveBookingChange(socket *sockettest.Client) api.BookingChange {
	return sockettest.ReceiveEvent[api.BookingChange](socket, eventBookingChanged)
}

func TestStalledConnectionIsClosedAndDelaysNoOther(t *testing.T) {
	t.Parallel()
	h := startHarness(t)
	socket := sockettest.Connect(t, h.url, "token")
	stalledContext, closeStalled := context.WithCancel(t.Context())
	require.NoError(t, h.connections.add(newConnection(h.session, closeStalled)))

	for range sendQueueSize + 1 {
		expected := h.dispatchBookingChange()
		require.Equal(t, expected, receiveBookingChange(socket))
	}

	assert.ErrorIs(t, stalledContext.Err(), context.Canceled)
}

func TestEventDuringTheHandshakeIsDelivered(t *testing.T) {
	t.Parallel()
	h := startHarness(t)
	dispatched := make(chan api.BookingChange, 1)
	h.beforeUpgrade = func() { dispatched <- h.dispatchBookingChange() }

	socket := sockettest.Connect(t, h.url, "token")

	assert.Equal(t, <-dispatched, receiveBookingChange(socket))
}

func TestDisconnectionReleasesTheConnection(t *testing.T) {
	t.Parallel()
	h := startHarness(t)

	require.NoError(t, sockettest.Connect(t, h.url, "token").Close())

	require.NoError(t, eventtest.Receive(t, h.serveResults))
	assert.Empty(t, h.connections.byID)
	assert.Empty(t, h.connections.byUserID)
}

func TestResubscriptionToRedisClosesOpenSockets(t *testing.T) {
	t.Parallel()
	h := startHarness(t)
	socket := sockettest.Connect(t, h.url, "token")

	h.HandleSubscription()

	socket.RequireClosed()
}

func TestShutdownClosesOpenSockets(t *testing.T) {
	t.Parallel()
	h := startHarness(t)
	socket := sockettest.Connect(t, h.url, "token")

	h.stopServer()

	socket.RequireClosed()
}

func TestHandshakeAfterShutdownIsRefused(t *testing.T) {
	t.Parallel()
	h := startHarness(t)
	eventtest.Receive(t, h.subscribed)
	h.stopServer()

	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, h.url+socketclient.Path, nil)

	assert.ErrorIs(t, h.ServeSocket(httptest.NewRecorder(), request, h.session), apperror.ErrUnavailable)
}
