package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func getConversationPath(app *apptest.ChatApp) string {
	return "/conversations/" + app.Conversation.ID.String()
}

func openPropertyConversation(client *apptest.Client, property model.Property) *apptest.Response {
	return client.Post("/conversations", api.ConversationInput{PropertyID: &property.ID})
}

func TestConversationHasThePropertyHeaderAndThePeerName(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	conversation := apptest.Decode[api.Conversation](openPropertyConversation(app.SignInAsNewUser(), app.Property))

	assert.Equal(t, "Khalid", conversation.PeerName)
	assert.Equal(t, "Palm Rest House", conversation.Property.NameEn)
	assert.NotNil(t, conversation.Property.CoverPhoto)
	assert.Equal(t, new(int64(40_000)), conversation.FromPrice)
	assert.Nil(t, conversation.LastMessage)
}

func TestConcurrentOpeningsCreateOneConversation(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	guest, property := app.SignInAsNewUser(), fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))

	responses := apptest.SendInParallel(5, func(int) *apptest.Response { return openPropertyConversation(guest, property) })

	assert.Equal(t, map[string]int{apptest.Success: 5}, apptest.CountOutcomes(responses))
	assert.Equal(t, 1, fixture.CountRows[model.Conversation](t, app.DB))
}

func TestOwnerCannotChatWithTheirOwnProperty(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	openPropertyConversation(app.Owner, app.Property).RequireError(http.StatusConflict, "own_property_chat")
}

func TestUnpublishedPropertyAcceptsNoNewConversation(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	draft := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB), fixture.AsDraft)

	openPropertyConversation(app.SignInAsNewUser(), draft).RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestConversationOutlivesTheListingWithoutItsPrice(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	require.NoError(t, app.DB.Model(&app.Property).Update("status", model.PropertyStatusSuspended).Error)

	conversation := apptest.Decode[api.Conversation](openPropertyConversation(app.Guest, app.Property))

	assert.Equal(t, app.Conversation.ID, conversation.ID)
	assert.Nil(t, conversation.FromPrice)
}

func TestBothSidesOfABookingOpenTheSameConversation(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	input := api.ConversationInput{BookingID: new(fixture.CreateBooking(t, app.DB, app.Property, app.Guest.User).ID)}

	for _, client := range []*apptest.Client{app.Guest, app.Owner} {
		assert.Equal(t, app.Conversation.ID, apptest.Decode[api.Conversation](client.Post("/conversations", input)).ID)
	}
}

func TestAnotherUsersBookingOpensNoConversation(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	input := api.ConversationInput{BookingID: new(fixture.CreateBooking(t, app.DB, app.Property, app.Guest.User).ID)}

	app.SignInAsNewUser().Post("/conversations", input).RequireError(http.StatusNotFound, "not_found")
}

func TestOpeningAConversationNeedsExactlyOneID(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	for _, input := range []api.ConversationInput{{}, {PropertyID: new(model.NewID()), BookingID: new(model.NewID())}} {
		client.Post("/conversations", input).RequireError(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestConversationIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "Hello")
	otherUser := app.SignInAsNewUser()

	otherUser.Get(getConversationPath(app)).RequireError(http.StatusNotFound, "not_found")
	otherUser.Get(getConversationPath(app)+"/messages").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, apptest.Decode[api.ConversationList](otherUser.Get("/conversations")).Items)
}

func TestConversationWithoutMessagesIsNotListed(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	assert.Empty(t, apptest.Decode[api.ConversationList](app.Owner.Get("/conversations")).Items)
}

func TestListedConversationHasItsLastMessageAndUnreadCount(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Owner, "first")
	app.SendMessage(app.Guest, "second")
	app.SendMessage(app.Guest, "third")

	conversations := apptest.Decode[api.ConversationList](app.Owner.Get("/conversations")).Items

	require.Len(t, conversations, 1)
	assert.Equal(t, "third", conversations[0].LastMessage.Text)
	assert.Equal(t, 2, conversations[0].UnreadCount)
}

func TestConversationsArePagedByLatestMessage(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	otherChat := *app
	otherChat.Conversation = fixture.CreateConversation(t, app.DB, app.Property, fixture.CreateUser(t, app.DB))
	otherChat.SendMessage(app.Owner, "older")
	app.Clock.Advance(time.Minute)
	app.SendMessage(app.Owner, "newer")

	firstPage := apptest.Decode[api.ConversationList](app.Owner.Get("/conversations?limit=1"))
	secondPage := apptest.Decode[api.ConversationList](app.Owner.Get("/conversations?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "newer", firstPage.Items[0].LastMessage.Text)
	assert.Equal(t, "older", secondPage.Items[0].LastMessage.Text)
}

func TestUnreadMessageCountExcludesOwnMessages(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "question")
	app.SendMessage(app.Owner, "answer")

	assert.Equal(t, 1, apptest.Decode[api.UnreadCount](app.Guest.Get("/messages/unread-count")).Count)
}

func TestMessagesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	for _, text := range []string{"first", "second", "third"} {
		app.SendMessage(app.Guest, text)
	}
	path := getConversationPath(app) + "/messages?limit=2"

	firstPage := apptest.Decode[api.MessageList](app.Owner.Get(path))
	secondPage := apptest.Decode[api.MessageList](app.Owner.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "third", firstPage.Items[0].Text)
	assert.Equal(t, "first", secondPage.Items[0].Text)
	assert.Nil(t, secondPage.NextCursor)
}

func TestErasureRemovesOnlyTheSendersText(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "I am Aisha")
	app.SendMessage(app.Owner, "Welcome")

	require.NoError(t, app.Chat.ErasePersonalData(app.DB, app.Guest.User.ID))

	messages := apptest.Decode[api.MessageList](app.Owner.Get(getConversationPath(app) + "/messages")).Items
	assert.Equal(t, "Welcome", messages[0].Text)
	assert.Equal(t, "This message was deleted.", messages[1].Text)
}

func TestConversationReportsADeletedPeer(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	require.False(t, apptest.Decode[api.Conversation](app.Owner.Get(getConversationPath(app))).IsPeerDeleted)

	require.NoError(t, app.DB.Model(&app.Guest.User).Update("deleted_at", app.Clock.Now()).Error)

	assert.True(t, apptest.Decode[api.Conversation](app.Owner.Get(getConversationPath(app))).IsPeerDeleted)
}

func TestDeletedPeerIsNamedByRole(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	require.NoError(t, app.DB.Model(&app.Guest.User).Update("deleted_at", app.Clock.Now()).Error)

	assert.Equal(t, "Former guest", apptest.Decode[api.Conversation](app.Owner.Get(getConversationPath(app))).PeerName)
}
