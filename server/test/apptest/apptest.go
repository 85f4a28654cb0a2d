// Package apptest runs the whole app for one test: its own database, fakes for
// the external services, a stopped clock and a loopback HTTP server.
package apptest

import (
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"areesh/server/dev/devapp"
	"areesh/server/internal/model"
	"areesh/server/internal/staff"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// StaffName is the name of the staff member that SignInAsStaff signs in.
const StaffName = "Maryam"

// Settings holds environment variables that replace the defaults.
type Settings = map[string]string

// App is a running app. Periodic jobs and outbox tasks run only when the test calls RunJobs.
type App struct {
	*devapp.App

	Clock *clockwork.FakeClock
	// URL is the origin of the HTTP server.
	URL string

	tb         testing.TB
	httpClient *http.Client
}

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
}

// Start runs the app until the test ends.
func Start(tb testing.TB, overrides ...Settings) *App {
	tb.Helper()
	server := httptest.NewUnstartedServer(nil)
	_, redisPrefix := testdb.OpenRedis(tb)
	environment := devapp.ApplyDefaults(Settings{
		"DATABASE_URL":       testdb.CreateDatabase(tb),
		"DATABASE_POOL_SIZE": strconv.Itoa(testdb.PoolSize),
		"REDIS_URL":          testdb.GetRedisURL(),
		"REDIS_PREFIX":       redisPrefix,
		"PUBLIC_URL":         "http://" + server.Listener.Addr().String(),
		"MEDIA_DIRECTORY":    tb.TempDir(),
	})
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	clock := testdb.NewClock()
	app, err := devapp.New(environment, clock)
	require.NoError(tb, err)

	server.Config.Handler = app.Handler
	server.Start()
	workersErr := make(chan error, 1)
	go func() { workersErr <- app.RunWorkers(tb.Context()) }()
	tb.Cleanup(func() {
		require.NoError(tb, <-workersErr)
		server.Close()
		require.NoError(tb, app.Close())
	})
	return &App{App: app, Clock: clock, URL: server.URL, tb: tb, httpClient: server.Client()}
}

// RunJobs runs every periodic job once, and then the outbox tasks that are due.
func (a *App) RunJobs() {
	a.tb.Helper()
	require.NoError(a.tb, a.App.RunJobs(a.tb.Context()))
}

// AdvanceClock moves the clock and then calls RunJobs.
func (a *App) AdvanceClock(duration time.Duration) {
	a.tb.Helper()
	a.Clock.Advance(duration)
	a.RunJobs()
}

// NewClient returns an anonymous client.
func (a *App) NewClient() *Client {
	return &Client{Locale: model.LocaleEnglish, app: a}
}

// SignIn returns a client with a new session of user.
func (a *App) SignIn(user model.User) *Client {
	a.tb.Helper()
	signIn, err := a.Auth.CreateSession(a.DB, user)
	require.NoError(a.tb, err)
	return &Client{Token: signIn.Token, Locale: user.Locale, User: user, app: a}
}

// SignInAsNewUser creates a user and signs them in.
func (a *App) SignInAsNewUser(overrides ...func(*model.User)) *Client {
	a.tb.Helper()
	return a.SignIn(fixture.CreateUser(a.tb, a.DB, overrides...))
}

// SignInAsStaff returns a client with a new staff token.
func (a *App) SignInAsStaff() *Client {
	a.tb.Helper()
	token, err := staff.CreateToken(a.tb.Context(), a.DB, StaffName)
	require.NoError(a.tb, err)
	return &Client{Token: token, Locale: model.LocaleEnglish, app: a}
}
