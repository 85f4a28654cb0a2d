package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
)

var androidPushToken = api.PushToken{Platform: "android", Token: "device:token"}

func TestInboxTextFollowsTheRequestLanguage(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "Hello")
	app.Owner.Locale = model.LocaleArabic

	inbox := apptest.Decode[api.NotificationList](app.Owner.Get("/notifications"))

	require.Len(t, inbox.Items, 1)
	assert.Equal(t, "وصلتك رسالة جديدة بخصوص «استراحة النخيل».", inbox.Items[0].Body)
}

func TestMarkingNotificationsReadLowersTheUnreadCount(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.SendMessage(app.Guest, "Hello")
	newest := apptest.Decode[api.NotificationList](app.Owner.Get("/notifications")).Items[0]
	require.Equal(t, 1, apptest.Decode[api.UnreadCount](app.Owner.Get("/notifications/unread-count")).Count)

	app.Owner.Post("/notifications/"+newest.ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, apptest.Decode[api.UnreadCount](app.Owner.Get("/notifications/unread-count")).Count)
}

func TestNotificationSwitchesAreOnByDefault(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	expected := api.NotificationSettings{Bookings: true, Messages: true, Reminders: true, Payouts: true}
	assert.Equal(t, expected, apptest.Decode[api.NotificationSettings](client.Get("/me/notification-settings")))
}

func TestNotificationSwitchesKeepTheLatestValues(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	for _, expected := range []api.NotificationSettings{{Bookings: true, Messages: true}, {Bookings: true, Payouts: true}} {
		client.Put("/me/notification-settings", expected).RequireStatus(http.StatusOK)

		assert.Equal(t, expected, apptest.Decode[api.NotificationSettings](client.Get("/me/notification-settings")))
	}
}

func TestRegisteredDeviceReceivesPushMessages(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.Owner.Put("/me/push-token", androidPushToken).RequireStatus(http.StatusNoContent)

	app.SendMessage(app.Guest, "Hello")
	app.RunJobs()

	messages := app.Push.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, model.PushPlatformAndroid, messages[0].Platform)
	assert.Equal(t, androidPushToken.Token, messages[0].Token)
}

func TestSignedOutDeviceReceivesNoPushMessages(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	app.Owner.Put("/me/push-token", androidPushToken).RequireStatus(http.StatusNoContent)
	app.Owner.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	app.SendMessage(app.Guest, "Hello")
	app.RunJobs()

	assert.Empty(t, app.Push.ListMessages())
}
