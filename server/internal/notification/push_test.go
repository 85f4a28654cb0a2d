package notification_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/push"
	"areesh/server/test/fixture"
)

func TestPushIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	h := newHarness(t, func(user *model.User) { user.Locale = model.LocaleArabic })

	h.deliverNotification(t, payoutPaid)

	message := h.push.ListMessages()[0]
	assert.Equal(t, "تم تحويل مستحقاتك", message.Title)
	assert.Equal(t, "حوّلنا 100.500 ر.ع. إلى حسابك البنكي.", message.Body)
}

func TestPushDataHasTheKindAndTheTarget(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	target := model.NotificationTarget{TicketID: new(model.NewID())}

	h.deliverNotification(t, notification.Input{Template: notification.SupportReply, Target: target})

	expected := push.Data{Kind: model.NotificationSupportReply, NotificationTarget: target}
	assert.Equal(t, expected, h.push.ListMessages()[0].Data)
}

func TestPushReachesEveryDeviceOfTheUser(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	secondToken := fixture.CreatePushToken(t, h.DB, h.user)
	fixture.CreatePushToken(t, h.DB, fixture.CreateUser(t, h.DB))

	h.deliverNotification(t, payoutPaid)

	assert.ElementsMatch(t, []string{h.token.Token, secondToken.Token}, listPushedTokens(h))
}

func TestPushIsRetriedAfterATemporaryFailure(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.push.SetError(errors.New("status 503"))
	h.deliverNotification(t, payoutPaid)

	h.push.SetError(nil)
	h.processOutbox(t)

	assert.Len(t, h.push.ListMessages(), 1)
}

func TestRejectedPushIsNotRetried(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.push.SetError(push.ErrRejected)

	h.deliverNotification(t, payoutPaid)

	assert.Zero(t, fixture.CountRows[model.OutboxTask](t, h.DB))
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.push.SetError(push.ErrTokenUnregistered)

	h.deliverNotification(t, payoutPaid)

	assert.Zero(t, fixture.CountRows[model.PushToken](t, h.DB))
}

func TestPendingPushIsDroppedAfterSignOut(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.enqueueNotification(t, payoutPaid)

	require.NoError(t, h.DB.Delete(&model.Session{ID: h.token.SessionID}).Error)
	h.processOutbox(t)

	assert.Empty(t, h.push.ListMessages())
}

func TestTokenMovesToTheUserWhoRegistersItLast(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	otherUsersToken := fixture.CreatePushToken(t, h.DB, fixture.CreateUser(t, h.DB))
	otherUsersToken.Token = h.token.Token

	require.NoError(t, h.RegisterPushToken(t.Context(), otherUsersToken))
	h.deliverNotification(t, payoutPaid)

	assert.Empty(t, h.push.ListMessages())
}

func TestNewTokenReplacesTheSessionsOldOne(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.token.Token = "rotated-token"

	require.NoError(t, h.RegisterPushToken(t.Context(), h.token))
	h.deliverNotification(t, payoutPaid)

	assert.Equal(t, []string{"rotated-token"}, listPushedTokens(h))
}

func TestTokenWithAControlCharacterIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.token.Token = "a\x00b"

	assert.ErrorIs(t, h.RegisterPushToken(t.Context(), h.token), apperror.ErrInvalidValue)
}

func listPushedTokens(h *harness) (tokens []string) {
	for _, message := range h.push.ListMessages() {
		tokens = append(tokens, message.Token)
	}
	return tokens
}
