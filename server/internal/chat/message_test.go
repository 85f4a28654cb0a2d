package chat_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"areesh/server/internal/apperror"
	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

var oneMessagePerMinute = apptest.Settings{"RATE_LIMIT_USER_MESSAGES_PER_MINUTE": "1"}

func TestInvalidTextIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	expectedCauses := map[string]error{
		"":                        apperror.ErrRequired,
		"\u200f \n\x00":           apperror.ErrRequired,
		strings.Repeat("ع", 2001): apperror.ErrTooLong,
	}
	for text, expectedCause := range expectedCauses {
		_, err := app.Chat.SendMessage(t.Context(), app.NewMessageInput(app.Guest, text))

		require.ErrorIs(t, err, apperror.ErrInvalidInput)
		assert.ErrorIs(t, apperror.From(err).Fields[0].Cause, expectedCause)
	}
}

func TestOnlyAParticipantCanSend(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	_, err := app.Chat.SendMessage(t.Context(), app.NewMessageInput(app.SignInAsNewUser(), "Hello"))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestConcurrentRepeatsStoreOneMessage(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	input := app.NewMessageInput(app.Guest, "Hello")

	var senders errgroup.Group
	for range 10 {
		senders.Go(func() error {
			_, err := app.Chat.SendMessage(t.Context(), input)
			return err
		})
	}

	require.NoError(t, senders.Wait())
	assert.Equal(t, 1, fixture.CountRows[model.Message](t, app.DB))
}

func TestMessageOverTheRateLimitIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t, oneMessagePerMinute)
	app.SendMessage(app.Guest, "first")

	_, err := app.Chat.SendMessage(t.Context(), app.NewMessageInput(app.Guest, "second"))

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}

func TestRepeatIsAcknowledgedOverTheRateLimit(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t, oneMessagePerMinute)
	stored := app.SendMessage(app.Guest, "Hello")
	repeat := app.NewMessageInput(app.Guest, "Hello")
	repeat.ClientID = stored.ClientID

	actual, err := app.Chat.SendMessage(t.Context(), repeat)

	require.NoError(t, err)
	assert.Equal(t, stored.ID, actual.ID)
}

func TestMessageTimesIncreaseWhenTheClockIsBehind(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	first := app.SendMessage(app.Guest, "first")
	app.Clock.Advance(-time.Minute)

	second := app.SendMessage(app.Owner, "second")

	assert.Equal(t, time.Millisecond, second.CreatedAt.Sub(first.CreatedAt))
}

func TestIBANIsDetectedHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	cases := map[string]bool{
		"Transfer to om81 0180 0000 0129 9123 456 please": true,
		"حوّل على OM٨١٠١٨٠٠٠٠٠٠١٢٩٩١٢٣٤٥٦":                true,
		"AE07-0331-2345-6789-0123-456":                    true,
		"QA58DOHB00001234567890ABCDEFG":                   true,
		"Call me from 9212 3456 9212 3457":                false,
		"OMR 40.000 for 2027-04-15":                       false,
	}
	for text, expected := range cases {
		assert.Equal(t, expected, app.SendMessage(app.Owner, text).ContainsIBAN, text)
	}
}

func TestPushNamesThePropertyAndOmitsTheText(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	fixture.CreatePushToken(t, app.DB, app.Owner.User)

	app.SendMessage(app.Guest, "confidential")
	app.RunJobs()

	pushMessages := app.Push.ListMessages()
	require.Len(t, pushMessages, 1)
	assert.Equal(t, "You have a new message about Palm Rest House.", pushMessages[0].Body)
	assert.NotContains(t, fmt.Sprint(pushMessages[0]), "confidential")
}

func TestMessageToADeletedUserIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	require.NoError(t, app.DB.Model(&app.Owner.User).Update("deleted_at", app.Clock.Now()).Error)

	_, err := app.Chat.SendMessage(t.Context(), app.NewMessageInput(app.Guest, "Hello"))

	assert.ErrorIs(t, err, chat.ErrRecipientDeleted)
}
