// Command areesh is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/config"
	"areesh/server/internal/database"
	"areesh/server/internal/staff"
)

var errUsage = errors.New(`expected one of these commands:
  areesh serve                      run the server
  areesh migrate                    apply the database migrations
  areesh create-staff-token NAME    print a new token for a staff member
  areesh revoke-staff-tokens NAME   revoke all tokens of a staff member`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "error:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx, environment, output)
	case len(args) == 1 && args[0] == "migrate":
		return runWithDatabase(environment, func(db *gorm.DB) error {
			pool, err := db.DB()
			if err != nil {
				return err
			}
			return database.Migrate(ctx, pool)
		})
	case len(args) == 2 && args[0] == "create-staff-token":
		return runWithDatabase(environment, func(db *gorm.DB) error {
			token, err := staff.CreateToken(ctx, db, args[1])
			if err != nil {
				return err
			}
			_, err = fmt.Fprintln(output, token)
			return err
		})
	case len(args) == 2 && args[0] == "revoke-staff-tokens":
		return runWithDatabase(environment, func(db *gorm.DB) error { return staff.RevokeTokens(ctx, db, args[1]) })
	default:
		return errUsage
	}
}

func runWithDatabase(environment map[string]string, run func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.PoolSize, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
