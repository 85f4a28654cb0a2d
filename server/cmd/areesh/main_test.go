package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/test/testdb"
)

func buildEnvironment(t *testing.T) map[string]string {
	t.Helper()
	provider := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(provider.Close)
	_, redisPrefix := testdb.OpenRedis(t)
	return map[string]string{
		"DATABASE_URL":              testdb.CreateDatabase(t),
		"REDIS_URL":                 testdb.GetRedisURL(),
		"REDIS_PREFIX":              redisPrefix,
		"HTTP_ADDRESS":              "127.0.0.1:0",
		"PUBLIC_URL":                "https://areesh.example",
		"SIGNING_KEY":               strings.Repeat("a", 64),
		"ENCRYPTION_KEY":            strings.Repeat("b", 64),
		"MEDIA_DIRECTORY":           t.TempDir(),
		"PAYMENT_PROCESSOR_URL":     provider.URL,
		"PAYMENT_PROCESSOR_API_KEY": "key",
		"PAYMENT_WEBHOOK_SECRET":    "secret",
		"SMS_URL":                   provider.URL,
		"SMS_BODY_TEMPLATE":         "{{.Text}}",
		"SUPPORT_EMAIL":             "support@areesh.example",
		"SMTP_HOST":                 "127.0.0.1",
		"SMTP_FROM":                 "server@areesh.example",
	}
}

// startServer runs `areesh serve` until the test ends, and returns the origin from its first log line.
func startServer(t *testing.T) string {
	t.Helper()
	environment := buildEnvironment(t)
	logReader, logWriter := io.Pipe()
	serveErr := make(chan error, 1)
	go func(ctx context.Context) {
		err := runCommand(ctx, []string{"serve"}, environment, logWriter)
		logWriter.CloseWithError(err)
		serveErr <- err
	}(t.Context())
	t.Cleanup(func() { require.NoError(t, <-serveErr) })

	var logLine struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&logLine))
	require.NoError(t, logReader.Close())
	return "http://" + logLine.Address
}

func getStatus(t *testing.T, url string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// The subtests share a server, because it replaces the default logger of the process.
func TestProductionServer(t *testing.T) {
	t.Parallel()
	origin := startServer(t)

	t.Run("is ready", func(t *testing.T) {
		t.Parallel()
		assert.Equal(t, http.StatusOK, getStatus(t, origin+"/readyz"))
	})
	t.Run("has no dev routes", func(t *testing.T) {
		t.Parallel()
		assert.Equal(t, http.StatusNotFound, getStatus(t, origin+"/dev/clock"))
	})
}

func TestProductionBinaryImportsNoDevOrTestPackage(t *testing.T) {
	t.Parallel()

	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "areesh/server/internal/app\n")
	assert.NotRegexp(t, `areesh/server/(dev|test)\b`, string(packages))
}

func TestServeNamesEveryMissingSecret(t *testing.T) {
	t.Parallel()

	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"LOG_LEVEL": "info"}, io.Discard)

	for _, variable := range []string{"SIGNING_KEY", "ENCRYPTION_KEY", "PAYMENT_WEBHOOK_SECRET", "SMS_URL"} {
		assert.ErrorContains(t, err, variable)
	}
}

func TestMigrateNeedsOnlyDatabaseURL(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": testdb.CreateDatabase(t)}

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, environment, io.Discard))
}

func TestCreateStaffTokenPrintsOnlyTheToken(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": testdb.CreateDatabase(t)}
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"create-staff-token", "Maryam"}, environment, &output))

	assert.Regexp(t, `^areesh_staff_\w{26}\n$`, output.String())
}

func TestRevokeStaffTokensFailsWhenNoTokenIsActive(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": testdb.CreateDatabase(t)}
	require.NoError(t, runCommand(t.Context(), []string{"create-staff-token", "Maryam"}, environment, io.Discard))
	require.NoError(t, runCommand(t.Context(), []string{"revoke-staff-tokens", "maryam"}, environment, io.Discard))

	err := runCommand(t.Context(), []string{"revoke-staff-tokens", "Maryam"}, environment, io.Discard)

	assert.EqualError(t, err, `staff name "Maryam" has no active token`)
}

func TestMissingArgumentReturnsUsage(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, runCommand(t.Context(), []string{"create-staff-token"}, nil, io.Discard), errUsage)
}
