// Package bookingtest runs the app with an owner, a property and a guest, and
// performs the steps of a booking through the HTTP API.
package bookingtest

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

// DefaultStay is from Thursday to Saturday. At the default prices it costs 100.000 plus a fee of 5.000.
var DefaultStay = fixture.NewStay("2027-04-15", "2027-04-17")

// Scenario is a running app with one listing. The time is 2027-04-01 10:00 in Oman.
type Scenario struct {
	*apptest.App

	Owner    *apptest.Client
	Guest    *apptest.Client
	Property model.Property

	tb testing.TB
}

// Start runs an app whose listing is fixture.CreateProperty with overrides.
func Start(tb testing.TB, overrides ...func(*model.Property)) *Scenario {
	tb.Helper()
	return StartWithSettings(tb, nil, overrides...)
}

// StartWithSettings is Start with settings that replace the defaults.
func StartWithSettings(tb testing.TB, settings apptest.Settings, overrides ...func(*model.Property)) *Scenario {
	tb.Helper()
	app := apptest.Start(tb, settings)
	owner := app.SignInAsNewUser()
	return &Scenario{
		App:      app,
		Owner:    owner,
		Guest:    app.SignInAsNewUser(func(user *model.User) { user.DisplayName = "Noor Al Kindi" }),
		Property: fixture.CreateProperty(tb, app.DB, owner.User, overrides...),
		tb:       tb,
	}
}

// ParseTime parses a time in Oman such as "2027-04-15 14:00:00", and panics if it is invalid.
func ParseTime(text string) time.Time {
	instant, err := time.ParseInLocation(time.DateTime, text, model.Muscat)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// FormatDates returns dates as literals, for comparison.
func FormatDates(dates []model.Date) []string {
	var literals []string
	for _, date := range dates {
		literals = append(literals, date.String())
	}
	return literals
}

// SetTime moves the clock to a time in the format of ParseTime, without running jobs.
func (s *Scenario) SetTime(text string) {
	s.Clock.Advance(s.Clock.Until(ParseTime(text)))
}

// UpdateProperty sets columns of the listing's row.
func (s *Scenario) UpdateProperty(columns map[string]any) {
	s.tb.Helper()
	require.NoError(s.tb, s.DB.Model(&model.Property{ID: s.Property.ID}).Updates(columns).Error)
}

// RequestQuote asks for the price of stay.
func (s *Scenario) RequestQuote(client *apptest.Client, stay model.Stay) *apptest.Response {
	return client.Get(fmt.Sprintf("/properties/%s/quote?stayType=%s&startDate=%s&endDate=%s",
		s.Property.ID, stay.StayType, stay.StartDate, stay.EndDate))
}

// RequestAvailability asks for the dates and prices between two date literals.
func (s *Scenario) RequestAvailability(client *apptest.Client, fromDate, toDate string) *apptest.Response {
	return client.Get(fmt.Sprintf("/properties/%s/availability?fromDate=%s&toDate=%s", s.Property.ID, fromDate, toDate))
}

// ListUnavailableDates returns the dates of April 2027 that an anonymous visitor cannot book.
func (s *Scenario) ListUnavailableDates() []string {
	s.tb.Helper()
	response := s.RequestAvailability(s.NewClient(), "2027-04-01", "2027-04-30")
	return FormatDates(apptest.Decode[api.Availability](response).UnavailableDates)
}

// GetOwnerCalendar returns the owner's calendar of April 2027.
func (s *Scenario) GetOwnerCalendar() api.OwnerCalendar {
	s.tb.Helper()
	path := fmt.Sprintf("/owner/properties/%s/calendar?fromDate=2027-04-01&toDate=2027-04-30", s.Property.ID)
	return apptest.Decode[api.OwnerCalendar](s.Owner.Get(path))
}

// ListNotificationTemplates returns the template of each notification of client's user, oldest first.
func (s *Scenario) ListNotificationTemplates(client *apptest.Client) []string {
	s.tb.Helper()
	var templates []string
	query := s.DB.Model(&model.Notification{}).Where("user_id = ?", client.User.ID).Order("id")
	require.NoError(s.tb, query.Pluck("template", &templates).Error)
	return templates
}
