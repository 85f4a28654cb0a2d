// Package sockettest is a minimal Socket.IO 2 client for tests.
package sockettest

import (
	"encoding/json"
	"errors"
	"net"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
)

// Path is the path and query of a handshake.
const Path = "/socket.io/?EIO=3&transport=websocket"

// readTimeout only ends a test that has already failed.
const readTimeout = 30 * time.Second

// Packet prefixes: the Engine.IO type, then the Socket.IO type.
const (
	openPrefix            = "0"
	connectPrefix         = "40"
	eventPrefix           = "42"
	acknowledgementPrefix = "43"
	pingPacket            = "2"
)

// Client is one socket. It is not safe for concurrent use.
type Client struct {
	*websocket.Conn

	// SessionID is the Engine.IO session id.
	SessionID string

	tb                    testing.TB
	lastAcknowledgementID int
	// skippedPackets arrived while the test was waiting for another packet.
	skippedPackets []string
}

// Connect opens a socket to the server at origin and waits for its "connect" packet.
func Connect(tb testing.TB, origin, token string) *Client {
	tb.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	conn, response, err := dialer.DialContext(tb.Context(), strings.Replace(origin, "http", "ws", 1)+Path, nil)
	require.NoError(tb, err)
	require.NoError(tb, response.Body.Close())
	tb.Cleanup(func() { _ = conn.Close() })

	client := &Client{Conn: conn, tb: tb}
	var handshake struct {
		SessionID string `json:"sid"`
	}
	require.NoError(tb, json.Unmarshal([]byte(client.receivePacket(openPrefix)), &handshake))
	client.SessionID = handshake.SessionID
	client.receivePacket(connectPrefix)
	return client
}

// WritePacket sends one raw packet.
func (c *Client) WritePacket(packet string) {
	c.tb.Helper()
	require.NoError(c.tb, c.WriteMessage(websocket.TextMessage, []byte(packet)))
}

// EmitEvent sends an event and does not wait for its acknowledgement. It sends a
// ping first, because the server closes a socket after a minute without one.
func (c *Client) EmitEvent(eventName string, payload any) {
	c.tb.Helper()
	arguments, err := json.Marshal([]any{eventName, payload})
	require.NoError(c.tb, err)
	c.lastAcknowledgementID++
	c.WritePacket(pingPacket)
	c.WritePacket(eventPrefix + strconv.Itoa(c.lastAcknowledgementID) + string(arguments))
}

// SendMessage emits "message:send" and returns its acknowledgement.
func (c *Client) SendMessage(payload any) api.MessageAcknowledgement {
	c.tb.Helper()
	c.EmitEvent("message:send", payload)
	return receiveArgument[api.MessageAcknowledgement](c, acknowledgementPrefix+strconv.Itoa(c.lastAcknowledgementID)+"[")
}

// ReceiveEvent returns the payload of the next event with eventName.
func ReceiveEvent[Payload any](c *Client, eventName string) Payload {
	c.tb.Helper()
	return receiveArgument[Payload](c, eventPrefix+`["`+eventName+`",`)
}

// RequireClosed fails the test unless the server closes the socket.
func (c *Client) RequireClosed() {
	c.tb.Helper()
	var err error
	for err == nil {
		_, err = c.readPacket()
	}
	networkErr, isNetworkErr := errors.AsType[net.Error](err)
	require.False(c.tb, isNetworkErr && networkErr.Timeout(), "socket is still open after %s", readTimeout)
}

func receiveArgument[Argument any](c *Client, prefix string) Argument {
	c.tb.Helper()
	var arguments [1]Argument
	require.NoError(c.tb, json.Unmarshal([]byte("["+c.receivePacket(prefix)), &arguments))
	return arguments[0]
}

// receivePacket returns the rest of the next packet that starts with prefix.
func (c *Client) receivePacket(prefix string) string {
	c.tb.Helper()
	for index := 0; ; index++ {
		if index == len(c.skippedPackets) {
			packet, err := c.readPacket()
			require.NoError(c.tb, err, "expected a packet with prefix %s", prefix)
			c.skippedPackets = append(c.skippedPackets, packet)
		}
		if rest, isMatch := strings.CutPrefix(c.skippedPackets[index], prefix); isMatch {
			c.skippedPackets = slices.Delete(c.skippedPackets, index, index+1)
			return rest
		}
	}
}

func (c *Client) readPacket() (string, error) {
	if err := c.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return "", err
	}
	_, packet, err := c.ReadMessage()
	return string(packet), err
}
