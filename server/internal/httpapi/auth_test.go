package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

const sessionLifetime = 90 * 24 * time.Hour

func TestSessionExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	app.AdvanceClock(sessionLifetime - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)

	app.Clock.Advance(time.Second)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestExpiredSessionsAndCodesAreDeleted(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	verifyCode(app.NewClient(), receiveCode(app)).RequireStatus(http.StatusOK)

	app.AdvanceClock(sessionLifetime)

	require.Zero(t, fixture.CountRows[model.Session](t, app.DB))
	require.Zero(t, fixture.CountRows[model.SignInCode](t, app.DB))
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	phone := app.SignInAsNewUser()
	tablet := app.SignIn(phone.User)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()
	token, _, err := jwt.NewParser().ParseUnverified(client.Token, &jwt.RegisteredClaims{})
	require.NoError(t, err)

	client.Token, err = token.SignedString([]byte("another key"))

	require.NoError(t, err)
	client.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestProfileUpdateNormalisesDisplayName(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	client.Patch("/me", apptest.JSON{"displayName": "\u200f مريم \n البلوشي "}).RequireStatus(http.StatusOK)

	require.Equal(t, "مريم البلوشي", apptest.Decode[api.User](client.Get("/me")).DisplayName)
}

func TestProfileUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	user := apptest.Decode[api.User](client.Patch("/me", apptest.JSON{"locale": "ar"}))

	require.Equal(t, api.LocaleAr, user.Locale)
	require.Equal(t, client.User.DisplayName, user.DisplayName)
}

func TestDisplayNameLengthCountsCharacters(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	client.Patch("/me", apptest.JSON{"displayName": strings.Repeat("م", 60)}).RequireStatus(http.StatusOK)
	client.Patch("/me", apptest.JSON{"displayName": strings.Repeat("م", 61)}).RequireFieldError("displayName", "too_long")
	client.Patch("/me", apptest.JSON{"displayName": "م"}).RequireFieldError("displayName", "too_short")
	client.Patch("/me", apptest.JSON{"displayName": "  "}).RequireFieldError("displayName", "required")
}
