package app

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// observedListener reports when the server has begun to shut down.
type observedListener struct {
	net.Listener

	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownWaitsForRequestInProgress(t *testing.T) {
	t.Parallel()
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	tcpListener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closed: make(chan struct{})}
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		beginShutdown()
		<-listener.closed
		writer.WriteHeader(http.StatusNoContent)
	})
	serveErr := make(chan error, 1)
	go func() { serveErr <- serveHTTP(ctx, listener, handler) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, <-serveErr)
}
