// Package seed fills an empty development database with sample data. It replays five months of
// activity through the real services, so the data obeys every rule of the product.
package seed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net/http/httptest"
	"time"

	"github.com/jonboulle/clockwork"

	"areesh/server/dev/devapp"
	"areesh/server/internal/model"
)

const (
	day             = 24 * time.Hour
	historyDayCount = 150
)

// seeder holds the app that writes the sample data, and the rows created so far.
type seeder struct {
	app  *devapp.App
	data sampleData
	// endTime is the real time, at which the replay ends.
	endTime time.Time
	steps   []step

	owners         []model.User
	guests         []model.User
	propertyByName map[string]model.Property
}

// Run seeds the database that environment names, unless it has a user, and
// writes the test logins to output.
func Run(ctx context.Context, environment map[string]string, output io.Writer) error {
	data, err := loadSampleData()
	if err != nil {
		return err
	}
	// A cancelled replay would leave a partly seeded database, which the next start skips.
	if err := seedDatabase(context.WithoutCancel(ctx), environment, data); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Test logins: guest %s, owner %s\n", data.Users.Guests[0].Phone, data.Users.Owners[0].Phone)
	return err
}

// seedDatabase uses an app of its own, whose clock starts in the past and whose
// fake processor is reachable before the development server accepts requests.
func seedDatabase(ctx context.Context, environment map[string]string, data sampleData) (err error) {
	server := httptest.NewUnstartedServer(nil)
	defer server.Close()
	environment = maps.Clone(environment)
	environment["PUBLIC_URL"] = "http://" + server.Listener.Addr().String()

	endTime := time.Now()
	app, err := devapp.New(environment, clockwork.NewFakeClockAt(endTime.Add(-historyDayCount*day)))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()
	server.Config.Handler = app.Handler
	server.Start()

	var userCount int64
	if err := app.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil {
		return fmt.Errorf("count users: %w", err)
	}
	if userCount > 0 {
		return nil
	}
	slog.InfoContext(ctx, "seeding the empty database")
	s := &seeder{app: app, data: data, endTime: endTime, propertyByName: map[string]model.Property{}}
	return s.replayHistory(ctx)
}

func (s *seeder) replayHistory(ctx context.Context) error {
	if err := s.createAccounts(ctx); err != nil {
		return fmt.Errorf("create accounts: %w", err)
	}
	if err := s.createListings(ctx); err != nil {
		return fmt.Errorf("create listings: %w", err)
	}
	s.scheduleBookings()
	s.scheduleConversations()
	s.schedulePayouts()
	s.scheduleStep(s.endTime.Add(-2*day), s.markNotificationsRead)
	s.scheduleStep(s.endTime.Add(-day), s.createAnsweredTicket)
	s.scheduleStep(s.endTime, s.addFavourites)
	s.scheduleStep(s.endTime, s.fillOwnerCalendar)
	return s.runSteps(ctx)
}
