package app

import (
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRedisCommandIsRetriedOnceWhenConnectionsDrop(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	var connectionCount atomic.Int64
	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			connectionCount.Add(1)
			_ = conn.Close()
		}
	}()
	client, err := newRedisClient("redis://" + listener.Addr().String())
	require.NoError(t, err)
	defer client.Close()

	require.Error(t, client.Ping(t.Context()).Err())

	assert.EqualValues(t, 2, connectionCount.Load())
}
