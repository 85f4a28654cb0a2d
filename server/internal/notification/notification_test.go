package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/sms"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

var payoutPaid = notification.Input{Template: notification.PayoutPaid, Amount: 100_500}

func TestNotificationIsPublishedAsALiveEvent(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.deliverNotification(t, payoutPaid)

	events := h.events.ListMessages()
	require.Len(t, events, 1)
	assert.Equal(t, h.listInbox(t)[0].ID, events[0].NotificationCreated.Notification.ID)
}

func TestTimeCriticalNotificationIsAlsoSentBySMS(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	property := fixture.CreateProperty(t, h.DB, h.user)

	h.deliverNotification(t, notification.Input{
		Template: notification.BookingApproved,
		Target:   model.NotificationTarget{PropertyID: &property.ID},
		Deadline: testdb.StartTime.Add(15 * time.Minute),
		SendSMS:  true,
	})

	expectedText := "Areesh: Your request for Palm Rest House was approved. Pay by 10:15 to confirm your booking."
	assert.Equal(t, []sms.Message{{Phone: h.user.Phone, Text: expectedText}}, h.sms.ListMessages(h.user.Phone))
}

func TestOrdinaryNotificationSendsNoSMS(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.deliverNotification(t, payoutPaid)

	assert.Empty(t, h.sms.ListMessages(h.user.Phone))
}

func TestDeletedUserReceivesNothing(t *testing.T) {
	t.Parallel()
	h := newHarness(t, func(user *model.User) { user.DeletedAt = new(testdb.StartTime) })

	h.deliverNotification(t, payoutPaid)

	assert.Empty(t, h.listInbox(t))
}

func TestEachSwitchControlsOnlyItsOwnKinds(t *testing.T) {
	t.Parallel()
	settingsByPushedKind := map[model.NotificationKind]model.NotificationSettings{
		model.NotificationRefundIssued: {Bookings: true},
		model.NotificationSupportReply: {Messages: true},
		model.NotificationReviewPrompt: {Reminders: true},
		model.NotificationPayoutPaid:   {Payouts: true},
	}
	templates := []notification.Template{
		notification.RefundIssued, notification.SupportReply, notification.ReviewPrompt, notification.PayoutPaid,
	}
	for expectedKind, settings := range settingsByPushedKind {
		t.Run(string(expectedKind), func(t *testing.T) {
			t.Parallel()
			h := newHarness(t)
			settings.UserID = h.user.ID
			require.NoError(t, h.SaveSettings(t.Context(), settings))

			for _, template := range templates {
				h.deliverNotification(t, notification.Input{Template: template})
			}

			messages := h.push.ListMessages()
			require.Len(t, messages, 1)
			assert.Equal(t, expectedKind, messages[0].Data.Kind)
		})
	}
}

func TestSwitchMutesOnlyThePushMessage(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	require.NoError(t, h.SaveSettings(t.Context(), model.NotificationSettings{UserID: h.user.ID}))

	h.deliverNotification(t, notification.Input{Template: notification.BookingApproved, SendSMS: true})

	assert.Len(t, h.listInbox(t), 1)
	assert.Empty(t, h.push.ListMessages())
	assert.Len(t, h.sms.ListMessages(h.user.Phone), 1)
}

func TestInboxHasOneEntryForEachConversation(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	first := model.NotificationTarget{ConversationID: new(model.NewID())}
	second := model.NotificationTarget{ConversationID: new(model.NewID())}

	for _, target := range []model.NotificationTarget{first, second, first} {
		h.enqueueNotification(t, notification.Input{Template: notification.MessageReceived, Target: target})
	}

	inbox := h.listInbox(t)
	require.Len(t, inbox, 2)
	assert.Equal(t, first, inbox[0].Target)
}

func TestMarkReadUpToLeavesNewerNotificationsUnread(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	for range 3 {
		h.enqueueNotification(t, payoutPaid)
	}

	require.NoError(t, h.MarkReadUpTo(t.Context(), h.user.ID, h.listInbox(t)[1].ID))

	assert.Equal(t, 1, h.countUnread(t))
	assert.False(t, h.listInbox(t)[0].IsRead)
}

func TestAnotherUsersNotificationIsNotFound(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.enqueueNotification(t, payoutPaid)

	err := h.MarkReadUpTo(t.Context(), fixture.CreateUser(t, h.DB).ID, h.listInbox(t)[0].ID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestErasePersonalDataDeletesInboxSettingsAndTokens(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.enqueueNotification(t, payoutPaid)
	require.NoError(t, h.SaveSettings(t.Context(), model.NotificationSettings{UserID: h.user.ID}))

	require.NoError(t, h.ErasePersonalData(h.DB, h.user.ID))

	assert.Empty(t, h.listInbox(t))
	assert.Zero(t, fixture.CountRows[model.NotificationSettings](t, h.DB))
	assert.Zero(t, fixture.CountRows[model.PushToken](t, h.DB))
}
