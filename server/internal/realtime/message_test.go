package realtime_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
	"areesh/server/test/sockettest"
)

func connectSocket(t *testing.T, app *apptest.ChatApp, client *apptest.Client) *sockettest.Client {
	t.Helper()
	return sockettest.Connect(t, app.URL, client.Token)
}

func newPayload(app *apptest.ChatApp, text string) api.MessageInput {
	return api.MessageInput{ConversationID: app.Conversation.ID, ClientID: uuid.New(), Text: text}
}

func receiveMessage(socket *sockettest.Client) api.Message {
	return sockettest.ReceiveEvent[api.Message](socket, "message:new")
}

func TestAcknowledgedMessageReachesEveryDeviceOfBothParticipants(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	ownerSocket, secondGuestSocket := connectSocket(t, app, app.Owner), connectSocket(t, app, app.Guest)

	acknowledgement := connectSocket(t, app, app.Guest).SendMessage(newPayload(app, "هل المسبح مغطى؟"))

	require.NotNil(t, acknowledgement.Message)
	assert.Equal(t, "هل المسبح مغطى؟", acknowledgement.Message.Text)
	assert.Equal(t, *acknowledgement.Message, receiveMessage(ownerSocket))
	assert.Equal(t, *acknowledgement.Message, receiveMessage(secondGuestSocket))
}

func TestMessageDoesNotReachAnotherGuest(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	otherGuest := app.SignInAsNewUser()
	otherSocket := connectSocket(t, app, otherGuest)
	ownPayload := newPayload(app, "own")
	ownPayload.ConversationID = fixture.CreateConversation(t, app.DB, app.Property, otherGuest.User).ID

	app.SendMessage(app.Guest, "private")
	otherSocket.SendMessage(ownPayload)

	assert.Equal(t, "own", receiveMessage(otherSocket).Text)
}

func TestMessagesSentAcrossDisconnectionsArriveOnceAndInOrder(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	ownerSocket, guestSocket := connectSocket(t, app, app.Owner), connectSocket(t, app, app.Guest)

	for index := range 100 {
		payload := newPayload(app, strconv.Itoa(index))
		if index%10 == 0 {
			guestSocket.EmitEvent("message:send", payload)
			require.NoError(t, guestSocket.Close())
			guestSocket = connectSocket(t, app, app.Guest)
		}
		require.Nil(t, guestSocket.SendMessage(payload).Error)
		require.Equal(t, payload.Text, receiveMessage(ownerSocket).Text)
	}

	assert.Equal(t, 100, fixture.CountRows[model.Message](t, app.DB))
}

func TestMalformedPayloadIsAcknowledgedWithAnError(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	for _, payload := range []any{apptest.JSON{"text": 5}, apptest.JSON{"clientId": "1"}, apptest.JSON{}, "text", nil} {
		acknowledgement := socket.SendMessage(payload)

		require.NotNil(t, acknowledgement.Error, "payload %v", payload)
		assert.Equal(t, "invalid_input", acknowledgement.Error.Code, "payload %v", payload)
	}
}

func TestRefusedMessageDoesNotBlockTheNext(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)
	require.NotNil(t, socket.SendMessage(newPayload(app, strings.Repeat("a", 2001))).Error)

	assert.NotNil(t, socket.SendMessage(newPayload(app, "Hello")).Message)
}

func TestRefusalIsInTheUsersCurrentLanguage(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)
	app.Guest.Patch("/me", apptest.JSON{"locale": "ar"})

	assert.Equal(t, "هذا الحقل مطلوب.", socket.SendMessage(newPayload(app, "")).Error.Message)
}

func TestEventsOverTheRateLimitAreRefused(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t, apptest.Settings{"RATE_LIMIT_USER_READS_PER_MINUTE": "1"})
	socket := connectSocket(t, app, app.Guest)
	socket.EmitEvent("conversation:read", api.ReadReceiptInput{})

	assert.Equal(t, "rate_limited", socket.SendMessage(newPayload(app, "Hello")).Error.Code)
}

func TestReadReceiptReachesTheSender(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	guestSocket := connectSocket(t, app, app.Guest)
	message := app.SendMessage(app.Guest, "Hello")

	connectSocket(t, app, app.Owner).
		EmitEvent("conversation:read", api.ReadReceiptInput{ConversationID: app.Conversation.ID, MessageID: message.ID})

	expected := api.ReadReceipt{
		ConversationID: app.Conversation.ID, MessageID: message.ID, ReaderID: app.Owner.User.ID, ReadAt: message.CreatedAt,
	}
	assert.Equal(t, expected, sockettest.ReceiveEvent[api.ReadReceipt](guestSocket, "conversation:read"))
}

func TestLiveNotificationEqualsItsInboxEntry(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Owner)

	app.SendMessage(app.Guest, "Hello")
	app.RunJobs()

	expected := apptest.Decode[api.NotificationList](app.Owner.Get("/notifications")).Items[0]
	assert.Equal(t, expected, sockettest.ReceiveEvent[api.Notification](socket, "notification:new"))
}

func TestBookingChangeReachesBothSides(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	sockets := []*sockettest.Client{connectSocket(t, app, app.Guest), connectSocket(t, app, app.Owner)}
	expected := api.BookingChange{BookingID: model.NewID(), PropertyID: app.Property.ID}

	change := event.NewBookingChanged(expected.BookingID, expected.PropertyID, app.Guest.User.ID, app.Owner.User.ID)
	require.NoError(t, app.Outbox.Enqueue(app.DB, change))
	app.RunJobs()

	for _, socket := range sockets {
		assert.Equal(t, expected, sockettest.ReceiveEvent[api.BookingChange](socket, "booking:changed"))
	}
}
