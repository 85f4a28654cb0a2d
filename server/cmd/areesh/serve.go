package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"

	"areesh/server/internal/app"
	"areesh/server/internal/config"
	"areesh/server/internal/database"
	"areesh/server/internal/payment"
)

func runServer(ctx context.Context, environment map[string]string, logOutput io.Writer) (err error) {
	settings, settingsErr := config.Load(environment)
	providers, providersErr := config.LoadProviders(environment)
	if err := errors.Join(settingsErr, providersErr); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel})))

	dependencies, err := newDependencies(ctx, providers)
	if err != nil {
		return err
	}
	instance, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	if err := database.CheckMigrations(ctx, instance.DB); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return instance.Serve(ctx, listener)
}

func newDependencies(ctx context.Context, providers config.Providers) (app.Dependencies, error) {
	mediaStore, err := newMediaStore(ctx, providers.Media)
	if err != nil {
		return app.Dependencies{}, err
	}
	dependencies := app.Dependencies{
		Clock:      clockwork.NewRealClock(),
		MediaStore: mediaStore,
		Processor: &payment.HTTPProcessor{
			BaseURL:       providers.Payment.ProcessorURL,
			APIKey:        providers.Payment.APIKey,
			WebhookSecret: providers.Payment.WebhookSecret,
		},
	}
	if err := addDeliveryProviders(providers.Delivery, &dependencies); err != nil {
		return app.Dependencies{}, err
	}
	return dependencies, nil
}
