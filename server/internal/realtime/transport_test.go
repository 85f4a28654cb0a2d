package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"areesh/server/test/apptest"
)

func TestPollingTransportIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()

	response := sendHandshake(client, app.URL+"/socket.io/?EIO=3&transport=polling", "bearer, "+client.Token)

	response.RequireStatus(http.StatusBadRequest)
}

func TestSessionIDsAreRandom(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	first, second := connectSocket(t, app, app.Guest), connectSocket(t, app, app.Guest)

	assert.Regexp(t, `^[A-Z2-7]{26,}$`, first.SessionID)
	assert.NotEqual(t, first.SessionID, second.SessionID)
}

func TestPacketOver32KilobytesClosesTheSocket(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	// The write fails if the server closes the socket before it completes.
	_ = socket.WriteMessage(websocket.TextMessage, []byte(`421["message:send","`+strings.Repeat("a", 32<<10)+`"]`))

	socket.RequireClosed()
}

func TestLongestMessageFitsInAPacket(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	assert.Nil(t, connectSocket(t, app, app.Guest).SendMessage(newPayload(app, strings.Repeat("🌴", 2000))).Error)
}

func TestPacketWithAnAttachmentCountClosesTheSocket(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	for _, header := range []string{"459999999999999999-", "429999999999999999-"} {
		socket := connectSocket(t, app, app.Guest)

		socket.WritePacket(header + `["message:send",{}]`)

		socket.RequireClosed()
	}
}

func TestUnknownEventIsIgnored(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	socket.EmitEvent("typing", apptest.JSON{})

	assert.Nil(t, socket.SendMessage(newPayload(app, "Hello")).Error)
}
