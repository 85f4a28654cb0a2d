package apptest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

// ChatApp is an App with one conversation, whose participants are signed in.
type ChatApp struct {
	*App

	Guest        *Client
	Owner        *Client
	Property     model.Property
	Conversation model.Conversation
}

// StartWithConversation is Start followed by the creation of an empty conversation.
func StartWithConversation(tb testing.TB, overrides ...Settings) *ChatApp {
	tb.Helper()
	app := Start(tb, overrides...)
	guest := app.SignInAsNewUser(func(user *model.User) { user.DisplayName = "Aisha" })
	owner := app.SignInAsNewUser(func(user *model.User) { user.DisplayName = "Khalid" })
	property := fixture.CreateProperty(tb, app.DB, owner.User)
	conversation := fixture.CreateConversation(tb, app.DB, property, guest.User)
	return &ChatApp{App: app, Guest: guest, Owner: owner, Property: property, Conversation: conversation}
}

// NewMessageInput returns a message in the conversation, with a new client id.
func (a *ChatApp) NewMessageInput(sender *Client, text string) chat.MessageInput {
	return chat.MessageInput{ConversationID: a.Conversation.ID, SenderID: sender.User.ID, ClientID: uuid.New(), Text: text}
}

// SendMessage sends a message in the conversation without a socket.
func (a *ChatApp) SendMessage(sender *Client, text string) model.Message {
	a.tb.Helper()
	message, err := a.Chat.SendMessage(a.tb.Context(), a.NewMessageInput(sender, text))
	require.NoError(a.tb, err)
	return message
}
