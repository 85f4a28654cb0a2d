// Package socketclient is a minimal Socket.IO 2 client for tests and benchmarks.
package socketclient

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"areesh/server/api"
)

// Path is the path and query of a handshake.
const Path = "/socket.io/?EIO=3&transport=websocket"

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

	lastAcknowledgementID int
	// skippedPackets arrived while the caller was waiting for another packet.
	skippedPackets []string
}

// Connect opens a socket to the server at origin and waits for its "connect"
// packet. The socket closes when ctx ends.
func Connect(ctx context.Context, origin, token string) (*Client, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	conn, response, err := dialer.DialContext(ctx, strings.Replace(origin, "http", "ws", 1)+Path, nil)
	if err != nil {
		return nil, fmt.Errorf("open socket to %s: %w", origin, err)
	}
	defer response.Body.Close()
	context.AfterFunc(ctx, func() { _ = conn.Close() })

	client := &Client{Conn: conn}
	if err := client.receiveHandshake(); err != nil {
		return nil, errors.Join(err, conn.Close())
	}
	return client, nil
}

// ReadPacket returns the next raw packet.
func (c *Client) ReadPacket() (string, error) {
	if err := c.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return "", err
	}
	_, packet, err := c.ReadMessage()
	return string(packet), err
}

// WritePacket sends one raw packet.
func (c *Client) WritePacket(packet string) error {
	return c.WriteMessage(websocket.TextMessage, []byte(packet))
}

// SendPing keeps the socket open. The server closes it after a minute without a ping.
func (c *Client) SendPing() error {
	return c.WritePacket(pingPacket)
}

// EmitEvent sends a ping and an event, and does not wait for the acknowledgement.
func (c *Client) EmitEvent(eventName string, payload any) error {
	arguments, err := json.Marshal([]any{eventName, payload})
	if err != nil {
		return fmt.Errorf("encode payload of %s: %w", eventName, err)
	}
	c.lastAcknowledgementID++
	return errors.Join(c.SendPing(), c.WritePacket(eventPrefix+strconv.Itoa(c.lastAcknowledgementID)+string(arguments)))
}

// SendMessage emits "message:send" and returns its acknowledgement.
func (c *Client) SendMessage(payload any) (api.MessageAcknowledgement, error) {
	if err := c.EmitEvent("message:send", payload); err != nil {
		return api.MessageAcknowledgement{}, err
	}
	return receiveArgument[api.MessageAcknowledgement](c, acknowledgementPrefix+strconv.Itoa(c.lastAcknowledgementID)+"[")
}

// ReceiveEvent returns the payload of the next event with eventName.
func ReceiveEvent[Payload any](c *Client, eventName string) (Payload, error) {
	return receiveArgument[Payload](c, eventPrefix+`["`+eventName+`",`)
}

func (c *Client) receiveHandshake() error {
	packet, err := c.receivePacket(openPrefix)
	if err != nil {
		return err
	}
	var handshake struct {
		SessionID string `json:"sid"`
	}
	if err := json.Unmarshal([]byte(packet), &handshake); err != nil {
		return fmt.Errorf("decode handshake: %w", err)
	}
	c.SessionID = handshake.SessionID
	_, err = c.receivePacket(connectPrefix)
	return err
}

func receiveArgument[Argument any](c *Client, prefix string) (Argument, error) {
	var arguments [1]Argument
	packet, err := c.receivePacket(prefix)
	if err == nil {
		err = json.Unmarshal([]byte("["+packet), &arguments)
	}
	return arguments[0], err
}

// receivePacket returns the rest of the next packet that starts with prefix.
func (c *Client) receivePacket(prefix string) (string, error) {
	for index := 0; ; index++ {
		if index == len(c.skippedPackets) {
			packet, err := c.ReadPacket()
			if err != nil {
				return "", fmt.Errorf("receive packet with prefix %s: %w", prefix, err)
			}
			c.skippedPackets = append(c.skippedPackets, packet)
		}
		if rest, isMatch := strings.CutPrefix(c.skippedPackets[index], prefix); isMatch {
			c.skippedPackets = slices.Delete(c.skippedPackets, index, index+1)
			return rest, nil
		}
	}
}
