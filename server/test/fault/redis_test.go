package fault_test

import (
	"crypto/rand"
	"io"
	"net"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// redisServer is a private redis-server without persistence, so it always starts empty. It listens on
// a Unix socket behind a TCP port that the test keeps, so no other process takes the port during an outage.
type redisServer struct {
	t          *testing.T
	url        string
	socketPath string
	command    *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	server := &redisServer{
		t:          t,
		url:        "redis://" + listener.Addr().String(),
		socketPath: filepath.Join(temporaryDirectory, rand.Text()),
	}
	go server.acceptConnections(listener)
	server.start()
	return server
}

func (r *redisServer) start() {
	r.t.Helper()
	r.command = exec.CommandContext(r.t.Context(),
		"redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--dir", r.t.TempDir())
	startProcess(r.t, r.command)
	require.Eventually(r.t, func() bool {
		conn, err := r.dialSocket()
		return err == nil && conn.Close() == nil
	}, waitTimeout, pollInterval, "redis-server does not listen on %s", r.socketPath)
}

func (r *redisServer) kill() {
	r.t.Helper()
	killProcess(r.t, r.command)
}

func (r *redisServer) dialSocket() (net.Conn, error) {
	return new(net.Dialer).DialContext(r.t.Context(), "unix", r.socketPath)
}

func (r *redisServer) acceptConnections(listener net.Listener) {
	for {
		clientConn, err := listener.Accept()
		if err != nil {
			return
		}
		go r.forwardConnection(clientConn)
	}
}

func (r *redisServer) forwardConnection(clientConn net.Conn) {
	serverConn, err := r.dialSocket()
	if err != nil {
		_ = clientConn.Close()
		return
	}
	go copyAndClose(serverConn, clientConn)
	copyAndClose(clientConn, serverConn)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
