// Package app wires the services, jobs and HTTP handler of one server instance.
package app

import (
	"context"
	"errors"
	"net/http"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"areesh/server/internal/config"
	"areesh/server/internal/database"
	"areesh/server/internal/httpapi"
	"areesh/server/internal/jobs"
	"areesh/server/internal/mail"
	"areesh/server/internal/media"
	"areesh/server/internal/outbox"
	"areesh/server/internal/payment"
	"areesh/server/internal/push"
	"areesh/server/internal/sms"
)

// Dependencies holds the clock and the external services, which the entry point supplies.
type Dependencies struct {
	Clock      clockwork.Clock
	Processor  payment.Processor
	SMS        sms.Sender
	Push       push.Sender
	Mail       mail.Sender
	MediaStore media.Store
}

// App is one server instance.
type App struct {
	Dependencies
	httpapi.Services

	Config  config.Config
	DB      *gorm.DB
	Redis   *redis.Client
	Outbox  *outbox.Service
	Handler http.Handler

	jobs []jobs.Job
	// Each worker runs beside the HTTP server until its context ends.
	workers []func(ctx context.Context) error
}

// New connects to PostgreSQL, which must be migrated, and builds every service.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.Database.URL, settings.Database.PoolSize, dependencies.Clock)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	app := &App{
		Dependencies: dependencies,
		Config:       settings,
		DB:           db,
		Redis:        redisClient,
		Outbox:       &outbox.Service{DB: db, Clock: dependencies.Clock},
	}
	// Each step uses only the services of earlier steps.
	for _, wire := range []func() error{
		app.wireAuth, app.wireDelivery, app.wireBookings, app.wireListings, app.wireAccounts, app.wireHandler,
	} {
		if err := wire(); err != nil {
			return nil, errors.Join(err, app.Close())
		}
	}
	return app, nil
}

func (a *App) wireHandler() (err error) {
	a.Handler, err = httpapi.NewRouter(&httpapi.Server{Services: a.Services, Config: a.Config, Clock: a.Clock, DB: a.DB})
	return err
}

// Close closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(database.Close(a.DB), a.Redis.Close())
}
