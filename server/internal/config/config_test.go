package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/config"
)

func loadWithVariable(name, value string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":   "postgres://127.0.0.1/areesh",
		"REDIS_URL":      "redis://127.0.0.1",
		"PUBLIC_URL":     "https://areesh.example",
		"SIGNING_KEY":    strings.Repeat("a", 64),
		"ENCRYPTION_KEY": strings.Repeat("b", 64),
		"SUPPORT_EMAIL":  "support@areesh.example",
	}
	environment[name] = value
	return config.Load(environment)
}

func TestTrailingSlashIsRemovedFromPublicURL(t *testing.T) {
	t.Parallel()

	settings, err := loadWithVariable("PUBLIC_URL", "https://areesh.example/")

	require.NoError(t, err)
	require.Equal(t, "https://areesh.example", settings.PublicURL)
}

func TestPasskeyDomainDefaultsToPublicHost(t *testing.T) {
	t.Parallel()

	settings, err := loadWithVariable("PUBLIC_URL", "https://app.areesh.example:8443")

	require.NoError(t, err)
	require.Equal(t, "app.areesh.example", settings.PasskeyDomain)
}

func TestErrorNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	cases := []struct{ variable, value, expectedText string }{
		{"DATABASE_URL", "", "DATABASE_URL"},
		{"DATABASE_POOL_SIZE", "0", "DATABASE_POOL_SIZE"},
		{"PUBLIC_URL", "areesh.example/api", "PUBLIC_URL"},
		{"APPROVAL_HOLD_DURATION", "-1h", "APPROVAL_HOLD_DURATION"},
		{"HOLD_DURATION", "15", "HoldDuration"},
		{"SIGNING_KEY", "secret", "SigningKey"},
		{"ENCRYPTION_KEY", "abcd", "EncryptionKey"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD", "AndroidCertFingerprints"},
	}
	for _, testCase := range cases {
		_, err := loadWithVariable(testCase.variable, testCase.value)

		assert.ErrorContains(t, err, testCase.expectedText)
	}
}

func TestExampleFileListsEveryVariable(t *testing.T) {
	t.Parallel()
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&struct {
		Config    config.Config
		Providers config.Providers
	}{})
	require.NoError(t, err)

	require.NotEmpty(t, variables)
	for _, variable := range variables {
		assert.Regexp(t, "(?m)^(# )?"+variable.Key+"="+variable.DefaultValue, string(example))
	}
}
