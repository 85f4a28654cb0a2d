// Package sockettest wraps socketclient so that an error fails the test.
package sockettest

import (
	"errors"
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/socketclient"
)

// Client is one socket. It is not safe for concurrent use.
type Client struct {
	*socketclient.Client

	tb testing.TB
}

// Connect opens a socket to the server at origin, until the test ends.
func Connect(tb testing.TB, origin, token string) *Client {
	tb.Helper()
	client, err := socketclient.Connect(tb.Context(), origin, token)
	require.NoError(tb, err)
	return &Client{Client: client, tb: tb}
}

// WritePacket sends one raw packet.
func (c *Client) WritePacket(packet string) {
	c.tb.Helper()
	require.NoError(c.tb, c.Client.WritePacket(packet))
}

// EmitEvent sends an event and does not wait for its acknowledgement.
func (c *Client) EmitEvent(eventName string, payload any) {
	c.tb.Helper()
	require.NoError(c.tb, c.Client.EmitEvent(eventName, payload))
}

// SendMessage emits "message:send" and returns its acknowledgement.
func (c *Client) SendMessage(payload any) api.MessageAcknowledgement {
	c.tb.Helper()
	acknowledgement, err := c.Client.SendMessage(payload)
	require.NoError(c.tb, err)
	return acknowledgement
}

// ReceiveEvent returns the payload of the next event with eventName.
func ReceiveEvent[Payload any](c *Client, eventName string) Payload {
	c.tb.Helper()
	payload, err := socketclient.ReceiveEvent[Payload](c.Client, eventName)
	require.NoError(c.tb, err)
	return payload
}

// RequireClosed fails the test unless the server closes the socket.
func (c *Client) RequireClosed() {
	c.tb.Helper()
	var err error
	for err == nil {
		_, err = c.ReadPacket()
	}
	networkErr, isNetworkErr := errors.AsType[net.Error](err)
	require.False(c.tb, isNetworkErr && networkErr.Timeout(), "socket is still open: %v", err)
}
