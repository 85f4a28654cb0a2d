package httpapi_test

import (
	"log"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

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
