package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/dev/socketclient"
	"areesh/server/internal/event"
	"areesh/server/test/apptest"
	"areesh/server/test/sockettest"
)

func sendHandshake(client *apptest.Client, url, subprotocols string) *apptest.Response {
	request := client.NewRequest(http.MethodGet, url, nil)
	request.Header.Set("Sec-WebSocket-Protocol", subprotocols)
	return client.Send(request)
}

func TestHandshakeWithoutAValidTokenGets401(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	signedOut := app.SignInAsNewUser()
	signedOut.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	for _, subprotocols := range []string{"", "bearer", "bearer, invalid", "bearer, " + signedOut.Token} {
		response := sendHandshake(app.NewClient(), app.URL+socketclient.Path, subprotocols)

		response.RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestHandshakeCountsTowardsTheUsersRateLimit(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t, apptest.Settings{"RATE_LIMIT_USER_READS_PER_MINUTE": "1"})
	connectSocket(t, app, app.Guest)

	response := sendHandshake(app.NewClient(), app.URL+socketclient.Path, "bearer, "+app.Guest.Token)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRefusedHandshakeCountsTowardsTheAddressRateLimit(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{"RATE_LIMIT_ADDRESS_REQUESTS_PER_MINUTE": "1"})
	sendHandshake(app.NewClient(), app.URL+socketclient.Path, "bearer, invalid").RequireStatus(http.StatusUnauthorized)

	response := sendHandshake(app.NewClient(), app.URL+socketclient.Path, "bearer, invalid")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestHandshakeSelectsTheBearerSubprotocol(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)

	assert.Equal(t, "bearer", connectSocket(t, app, app.Guest).Subprotocol())
}

func TestSignOutClosesTheSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	otherInstance := apptest.Start(t, apptest.Settings{
		"DATABASE_URL": app.Config.Database.URL, "REDIS_PREFIX": app.Config.RedisPrefix,
	})
	client := app.SignInAsNewUser()
	socket := sockettest.Connect(t, otherInstance.URL, client.Token)

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	app.RunJobs()

	socket.RequireClosed()
}

func TestSignOutKeepsTheSocketOfAnotherSession(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	app.SignIn(app.Guest.User).Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	app.RunJobs()
	app.SendMessage(app.Owner, "Hello")

	assert.Equal(t, "Hello", receiveMessage(socket).Text)
}

func TestRevokingAllSessionsClosesEverySocketOfTheUser(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	first, second := connectSocket(t, app, app.Guest), connectSocket(t, app, app.SignIn(app.Guest.User))

	require.NoError(t, app.Outbox.Enqueue(app.DB, event.NewAllSessionsRevoked(app.Guest.User.ID)))
	app.RunJobs()

	first.RequireClosed()
	second.RequireClosed()
}

func TestRevokedSessionCannotSendBeforeItsSocketCloses(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	app.Guest.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "unauthenticated", socket.SendMessage(newPayload(app, "Hello")).Error.Code)
}

func TestSocketClosesWhenItsSessionExpires(t *testing.T) {
	t.Parallel()
	app := apptest.StartWithConversation(t)
	socket := connectSocket(t, app, app.Guest)

	app.Clock.Advance(90 * 24 * time.Hour)

	socket.RequireClosed()
}
