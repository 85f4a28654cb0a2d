package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

func markReadUpTo(t *testing.T, app *apptest.ChatApp, reader *apptest.Client, message model.Message) error {
	t.Helper()
	return app.Chat.MarkReadUpTo(t.Context(), reader.User.ID, app.Conversation.ID, message.ID)
}

func getSummary(t *testing.T, app *apptest.ChatApp, viewer *apptest.Client) chat.Summary {
	t.Helper()
	summary, err := app.Chat.GetConversation(t.Context(), viewer.User.ID, app.Conversation.ID)
	require.NoError(t, err)
	return summary
}

func countUnreadNotifications(t *testing.T, app *apptest.ChatApp, client *apptest.Client) int {
	t.Helper()
	unreadCount, err := app.Notifications.CountUnread(t.Context(), client.User.ID)
	require.NoError(t, err)
	return unreadCount
}

func TestReadingAMessageLeavesNewerOnesUnread(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "first")
	second := app.SendMessage(app.Guest, "second")
	app.SendMessage(app.Guest, "third")

	require.NoError(t, markReadUpTo(t, app, app.Owner, second))

	assert.Equal(t, 1, getSummary(t, app, app.Owner).UnreadCount)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	first, second := app.SendMessage(app.Guest, "first"), app.SendMessage(app.Guest, "second")

	require.NoError(t, markReadUpTo(t, app, app.Owner, second))
	require.NoError(t, markReadUpTo(t, app, app.Owner, first))

	assert.Equal(t, second.CreatedAt.UTC(), getSummary(t, app, app.Guest).PeerReadAt.UTC())
}

func TestSenderCannotMarkTheirOwnMessageRead(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	require.NoError(t, markReadUpTo(t, app, app.Guest, app.SendMessage(app.Guest, "Hello")))

	assert.Nil(t, getSummary(t, app, app.Guest).PeerReadAt)
}

func TestOnlyAParticipantCanMarkMessagesRead(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	err := markReadUpTo(t, app, app.SignInAsNewUser(), app.SendMessage(app.Guest, "Hello"))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestReadingAConversationMarksItsNotificationRead(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	require.NoError(t, markReadUpTo(t, app, app.Owner, app.SendMessage(app.Guest, "Hello")))

	assert.Zero(t, countUnreadNotifications(t, app, app.Owner))
}

func TestNotificationStaysUnreadWhileANewerMessageIsUnread(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	first := app.SendMessage(app.Guest, "first")
	app.SendMessage(app.Guest, "second")

	require.NoError(t, markReadUpTo(t, app, app.Owner, first))

	assert.Equal(t, 1, countUnreadNotifications(t, app, app.Owner))
}
