package httpapi_test

import (
	"io"
	"log"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func TestValidationReportsEachInvalidFieldInRequestLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()
	client.Locale = "ar-OM,en;q=0.8"

	response := client.Post("/auth/otp/verify", apptest.JSON{"code": strings.Repeat("1", 33)})

	require.ElementsMatch(t, []api.FieldError{
		{Field: "phone", Code: "required", Message: "هذا الحقل مطلوب."},
		{Field: "code", Code: "too_long", Message: "الحد الأقصى 32 حرفًا."},
	}, *response.RequireError(http.StatusUnprocessableEntity, "invalid_input").Fields)
}

func TestValidationStatesPriceLimitInRials(t *testing.T) {
	t.Parallel()

	response := apptest.Start(t).NewClient().Get("/properties?maxPrice=100000000")

	require.Regexp(t, `^The maximum is 99,?999\.999\.$`, response.RequireFieldError("maxPrice", "above_maximum").Message)
}

func TestFieldNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()

	response := apptest.Start(t).SignInAsNewUser().Patch("/me", apptest.JSON{"LOCALE": "fr"})

	require.Equal(t, api.LocaleEn, apptest.Decode[api.User](response).Locale)
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 65<<10)))

	response := client.Send(client.NewRequest(http.MethodPost, app.URL+"/v1/auth/otp/request", chunkedBody))

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnknownPathHasErrorFormat(t *testing.T) {
	t.Parallel()

	apptest.Start(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestDatabaseErrorTextIsNotSentToClient(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	require.NoError(t, app.DB.Migrator().DropTable(&model.Passkey{}))

	body := app.SignInAsNewUser().Get("/me/passkeys").RequireError(http.StatusInternalServerError, "internal_error")

	require.Equal(t, "Something went wrong on our side. Please try again.", body.Message)
}

func TestInvalidTokenDoesNotPreventBrowsing(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	property := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))
	client := app.NewClient()
	client.Token = "invalid"

	client.Get("/properties/" + property.ID.String()).RequireStatus(http.StatusOK)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	request := client.NewRequest(http.MethodGet, app.URL+"/terms", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	require.Equal(t, "gzip", client.Send(request).Header.Get("Content-Encoding"))
}

func TestServerDateChangesAtMidnightInMuscat(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	app.Clock.Advance(app.Clock.Until(time.Date(2027, time.April, 1, 20, 0, 0, 0, time.UTC)))

	require.Equal(t, "2027-04-02", apptest.Decode[api.ServerTime](app.NewClient().Get("/time")).Today.String())
}

func TestServerWithoutDatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.NewClient().GetURL(app.URL + "/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(app.DB))

	app.NewClient().GetURL(app.URL + "/healthz").RequireStatus(http.StatusOK)
	app.NewClient().GetURL(app.URL + "/readyz").RequireStatus(http.StatusServiceUnavailable)
}

//nolint:paralleltest // It redirects the process's log.
func TestLogHasNoPhoneNumberCodeOrToken(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer logFile.Close()
	log.SetOutput(logFile)
	defer log.SetOutput(os.Stderr)
	defer slog.SetLogLoggerLevel(slog.SetLogLoggerLevel(slog.LevelDebug))
	app := apptest.Start(t)
	client := app.NewClient()

	requestCode(client, strings.Repeat(signInPhone, 10)).RequireStatus(http.StatusUnprocessableEntity)
	code := receiveCode(app)
	client.Token = apptest.Decode[api.Session](verifyCode(client, code)).Token
	client.Get("/me?phone=" + signInPhone).RequireStatus(http.StatusOK)

	logText, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(logText), "route=/v1/me")
	require.NotRegexp(t, `92123456|\b`+code+`\b|`+client.Token, string(logText))
}
