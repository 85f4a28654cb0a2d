// Package devapp builds the app with fakes in place of the external services,
// for the development entry point and for tests.
package devapp

import (
	"io"
	"maps"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"areesh/server/dev/fake"
	"areesh/server/internal/app"
	"areesh/server/internal/config"
	"areesh/server/internal/media"
)

// Clock is a clock that POST /dev/clock can move.
type Clock interface {
	clockwork.Clock
	Advance(duration time.Duration)
}

// App is the app with its fakes. Its Handler also serves the /dev routes.
type App struct {
	*app.App

	Clock     Clock
	Processor *fake.Processor
	SMS       *fake.SMSSender
	Push      *fake.PushSender
	Mail      *fake.MailSender
	// SMSOutput receives a line for each SMS.
	SMSOutput io.Writer
}

// ApplyDefaults returns environment with a development value for each missing
// setting, except PUBLIC_URL.
func ApplyDefaults(environment map[string]string) map[string]string {
	result := map[string]string{
		"DATABASE_URL":    "postgres://postgres@127.0.0.1:5432/areesh?sslmode=disable",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"HTTP_ADDRESS":    "127.0.0.1:8080",
		"MEDIA_DIRECTORY": "data/media",
		"PASSKEY_DOMAIN":  "localhost",
		"SIGNING_KEY":     strings.Repeat("1", 64),
		"ENCRYPTION_KEY":  strings.Repeat("2", 64),
		"SUPPORT_EMAIL":   "support@areesh.example",
		// All test users share one address.
		"RATE_LIMIT_ADDRESS_REQUESTS_PER_MINUTE": "0",
		"RATE_LIMIT_ADDRESS_CODES_PER_HOUR":      "0",
	}
	maps.Copy(result, environment)
	return result
}

// New builds the app on the migrated database that environment names.
func New(environment map[string]string, clock Clock) (*App, error) {
	settings, err := config.Load(environment)
	if err != nil {
		return nil, err
	}
	devApp := &App{
		Clock:     clock,
		Processor: fake.NewProcessor(clock, settings.PublicURL),
		SMS:       &fake.SMSSender{},
		Push:      &fake.PushSender{},
		Mail:      &fake.MailSender{},
		SMSOutput: io.Discard,
	}
	devApp.App, err = app.New(settings, app.Dependencies{
		Clock:      clock,
		Processor:  fake.NewProcessorClient(settings.PublicURL),
		SMS:        printingSMSSender{app: devApp},
		Push:       devApp.Push,
		Mail:       devApp.Mail,
		MediaStore: media.DiskStore{Directory: environment["MEDIA_DIRECTORY"]},
	})
	if err != nil {
		return nil, err
	}
	devApp.Handler = devApp.addDevRoutes(devApp.Handler)
	return devApp, nil
}
