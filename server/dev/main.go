// Command dev runs the server for development, with fakes in place of the
// external services. It creates, migrates and seeds its database.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"areesh/server/dev/devapp"
	"areesh/server/dev/fake"
	"areesh/server/dev/seed"
)

func main() {
	shouldSeed := flag.Bool("seed", true, "fill an empty database with sample data")
	flag.Parse()
	if err := runServer(*shouldSeed); err != nil {
		fmt.Fprintln(os.Stderr, "error:", err)
		os.Exit(1)
	}
}

func runServer(shouldSeed bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := devapp.ApplyDefaults(env.ToMap(os.Environ()))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", environment["HTTP_ADDRESS"])
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	environment["PUBLIC_URL"] = cmp.Or(environment["PUBLIC_URL"], "http://"+listener.Addr().String())

	databaseName, err := prepareDatabase(ctx, environment["DATABASE_URL"])
	if err != nil {
		return err
	}
	// Servers on different databases must not take each other's job triggers.
	environment["REDIS_PREFIX"] = cmp.Or(environment["REDIS_PREFIX"], databaseName)

	if shouldSeed {
		if err := seed.Run(ctx, environment, os.Stdout); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
	}
	app, err := devapp.New(environment, fake.NewOffsetClock())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()
	if err := app.Processor.RestoreCharges(ctx, app.DB); err != nil {
		return err
	}
	app.SMSOutput = os.Stdout
	return app.Serve(ctx, listener)
}
