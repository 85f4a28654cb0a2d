package notification_test

import (
	"context"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"areesh/server/dev/fake"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/outbox"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// harness is a Service with recording senders, and one user who has one device.
type harness struct {
	*notification.Service

	clock  *clockwork.FakeClock
	push   fake.PushSender
	sms    fake.SMSSender
	events fake.Sender[event.Event]
	user   model.User
	token  model.PushToken
}

func newHarness(t *testing.T, userOverrides ...func(*model.User)) *harness {
	t.Helper()
	h := &harness{clock: testdb.NewClock()}
	db := testdb.Open(t, h.clock)
	h.Service = &notification.Service{
		DB: db, Outbox: &outbox.Service{DB: db, Clock: h.clock}, PushSender: &h.push, SMSSender: &h.sms,
	}
	outbox.Register(h.Outbox, outbox.UnlimitedAttempts, h.DeliverPush)
	outbox.Register(h.Outbox, outbox.UnlimitedAttempts, h.DeliverSMS)
	outbox.Register(h.Outbox, outbox.UnlimitedAttempts, func(ctx context.Context, task event.Event) error {
		return h.events.Send(ctx, task)
	})
	h.user = fixture.CreateUser(t, db, userOverrides...)
	h.token = fixture.CreatePushToken(t, db, h.user)
	return h
}

// enqueueNotification notifies the harness's user and leaves the outbox unprocessed.
func (h *harness) enqueueNotification(t *testing.T, input notification.Input) {
	t.Helper()
	input.UserID = h.user.ID
	require.NoError(t, h.Notify(h.DB, input))
}

// processOutbox runs new tasks, and retries failed ones.
func (h *harness) processOutbox(t *testing.T) {
	t.Helper()
	h.clock.Advance(time.Hour)
	require.NoError(t, h.Outbox.ProcessDue(t.Context()))
}

func (h *harness) deliverNotification(t *testing.T, input notification.Input) {
	t.Helper()
	h.enqueueNotification(t, input)
	h.processOutbox(t)
}

func (h *harness) listInbox(t *testing.T) []model.Notification {
	t.Helper()
	page, err := h.ListInbox(t.Context(), h.user.ID, database.PageRequest{Limit: 100})
	require.NoError(t, err)
	return page.Items
}

func (h *harness) countUnread(t *testing.T) int {
	t.Helper()
	unreadCount, err := h.CountUnread(t.Context(), h.user.ID)
	require.NoError(t, err)
	return unreadCount
}
