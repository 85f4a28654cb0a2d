package fault_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
	"areesh/server/test/sockettest"
)

func assertMessageCrossesInstances(t *testing.T, c *cluster) {
	t.Helper()
	g := c.newGuest()
	guestSocket := sockettest.Connect(t, c.first.getURL(), g.token)
	ownerSocket := sockettest.Connect(t, c.second.getURL(), c.owner.Token)

	acknowledgement := guestSocket.SendMessage(newMessageInput(g.conversationID))

	require.Nil(t, acknowledgement.Error)
	assert.Equal(t, *acknowledgement.Message, sockettest.ReceiveEvent[api.Message](ownerSocket, "message:new"))
}

func requestCode(t *testing.T, target *instance, phone string) error {
	return apiClient{origin: target.getURL()}.callAPI(t.Context(), http.MethodPost, "/auth/otp/request", jsonObject{"phone": phone}, nil)
}

func TestMessageReachesSocketOnOtherInstance(t *testing.T) {
	t.Parallel()

	assertMessageCrossesInstances(t, startCluster(t))
}

func TestBookingRequestReachesOwnerOnBothInstances(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	property := fixture.CreateProperty(t, c.db, c.owner.User, fixture.WithRequestMode)
	firstSocket := sockettest.Connect(t, c.first.getURL(), c.owner.Token)
	secondSocket := sockettest.Connect(t, c.second.getURL(), c.owner.Token)

	var booking api.Booking
	require.NoError(t, c.newGuest().callAPI(t.Context(), http.MethodPost, "/bookings", newBookingInput(property, newStay(0)), &booking))

	for _, socket := range []*sockettest.Client{firstSocket, secondSocket} {
		assert.Equal(t, booking.ID, sockettest.ReceiveEvent[api.BookingChange](socket, "booking:changed").BookingID)
		assert.Equal(t, &booking.ID, sockettest.ReceiveEvent[api.Notification](socket, "notification:new").Target.BookingID)
	}
}

func TestTwoInstancesSendOneSMSForABookingRequest(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	property := fixture.CreateProperty(t, c.db, c.owner.User, fixture.WithRequestMode)

	require.NoError(t, c.newGuest().callAPI(t.Context(), http.MethodPost, "/bookings", newBookingInput(property, newStay(0)), nil))

	c.waitUntilSettled()
	assert.Len(t, c.sms.ListMessages(c.owner.User.Phone), 1)
}

func TestCodeFromOneInstanceSignsInOnTheOther(t *testing.T) {
	t.Parallel()
	const phone = "+96892123456"
	c := startCluster(t)
	require.NoError(t, requestCode(t, &c.first, phone))
	input := jsonObject{"phone": phone, "code": regexp.MustCompile(`\d{6}`).FindString(c.sms.ListMessages(phone)[0].Text)}

	var session api.Session
	err := apiClient{origin: c.second.getURL()}.callAPI(t.Context(), http.MethodPost, "/auth/otp/verify", input, &session)

	require.NoError(t, err)
	assert.Equal(t, phone, session.User.Phone)
}

func TestSignOutClosesSocketsOnBothInstances(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	firstSocket := sockettest.Connect(t, c.first.getURL(), c.owner.Token)
	secondSocket := sockettest.Connect(t, c.second.getURL(), c.owner.Token)
	client := apiClient{origin: c.first.getURL(), token: c.owner.Token}

	require.NoError(t, client.callAPI(t.Context(), http.MethodPost, "/auth/logout", nil, nil))

	firstSocket.RequireClosed()
	secondSocket.RequireClosed()
}

func TestRateLimitCountsRequestsToBothInstances(t *testing.T) {
	t.Parallel()
	c := startCluster(t, map[string]string{"RATE_LIMIT_ADDRESS_CODES_PER_HOUR": "2"})
	expectedErr := responseError{http.StatusTooManyRequests, "rate_limited"}

	require.NoError(t, requestCode(t, &c.first, "92123451"))
	require.NoError(t, requestCode(t, &c.second, "92123452"))

	assert.ErrorIs(t, requestCode(t, &c.first, "92123453"), expectedErr)
	assert.ErrorIs(t, requestCode(t, &c.second, "92123454"), expectedErr)
}

func TestPeriodicJobsTakeEffectOnce(t *testing.T) {
	t.Parallel()
	const stayCount = 10
	c := startCluster(t)
	user, deadline := fixture.CreateUser(t, c.db), time.Now()
	for index := range stayCount {
		stay := newStay(2 * index)
		for _, status := range []model.BookingStatus{model.BookingStatusAwaitingPayment, model.BookingStatusRequested} {
			fixture.CreateBooking(t, c.db, c.property, user, func(booking *model.Booking) { booking.Status, booking.Stay = status, stay })
		}
		fixture.Insert(t, c.db, model.AvailabilityAlert{ID: model.NewID(), UserID: user.ID, PropertyID: c.property.ID, Stay: stay})
	}

	require.NoError(t, c.db.Exec("UPDATE bookings SET hold_expires_at = ?, request_expires_at = ?", deadline, deadline).Error)
	haveJobsRun := func() bool {
		return c.hasNoRows("SELECT FROM bookings WHERE status <> 'expired' UNION ALL SELECT FROM availability_alerts")
	}
	require.Eventually(t, haveJobsRun, waitTimeout, pollInterval)
	// A graceful shutdown waits for any second run that is still in progress.
	for _, instance := range c.listInstances() {
		instance.sendSIGTERM()
		require.NoError(t, instance.command.Wait())
	}

	expectedTemplates := slices.Repeat([]string{"hold_expired", "request_expired", "owner_request_expired", "dates_available"}, stayCount)
	assert.ElementsMatch(t, expectedTemplates, selectRows[string](c, "SELECT template FROM notifications"))
}
