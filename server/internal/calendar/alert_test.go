package calendar_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func submitAlert(scenario *bookingtest.Scenario, client *apptest.Client, stay model.Stay) *apptest.Response {
	return client.Post("/availability-alerts", apptest.JSON{
		"propertyId": scenario.Property.ID, "stayType": stay.StayType, "startDate": stay.StartDate, "endDate": stay.EndDate,
	})
}

// signInWithAlert returns a new user who waits for stay.
func signInWithAlert(scenario *bookingtest.Scenario, stay model.Stay) *apptest.Client {
	subscriber := scenario.SignInAsNewUser()
	submitAlert(scenario, subscriber, stay).RequireStatus(http.StatusOK)
	return subscriber
}

func listAlerts(client *apptest.Client) []api.AvailabilityAlert {
	return apptest.Decode[api.AvailabilityAlertList](client.Get("/availability-alerts")).Items
}

func TestCancellationNotifiesEachSubscriberOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	subscribers := []*apptest.Client{signInWithAlert(scenario, defaultStay), signInWithAlert(scenario, defaultStay)}

	bookingtest.SubmitCancellation(scenario.Guest, booking, 100_000).RequireStatus(http.StatusOK)
	scenario.RunJobs()
	scenario.RunJobs()

	for _, subscriber := range subscribers {
		assert.Equal(t, []string{"dates_available"}, scenario.ListNotificationTemplates(subscriber))
	}
}

func TestHoldExpiryNotifiesASubscriber(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithDayUse)
	scenario.CreateBooking(defaultStay)
	subscriber := signInWithAlert(scenario, fridayDayUse)
	scenario.RunJobs()
	require.Empty(t, scenario.ListNotificationTemplates(subscriber))

	scenario.AdvanceClock(15 * time.Minute)

	assert.Equal(t, []string{"dates_available"}, scenario.ListNotificationTemplates(subscriber))
}

func TestUnblockNotifiesOnlyWhenEveryNightIsFree(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-15", "2027-04-17")
	subscriber := signInWithAlert(scenario, defaultStay)
	unblockDates(scenario, "2027-04-15", "2027-04-15")
	scenario.RunJobs()
	require.Empty(t, scenario.ListNotificationTemplates(subscriber))

	unblockDates(scenario, "2027-04-16", "2027-04-16")
	scenario.RunJobs()

	assert.Equal(t, []string{"dates_available"}, scenario.ListNotificationTemplates(subscriber))
}

func TestReplacingAHoldOnTheSameDatesNotifiesNobody(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateBooking(defaultStay)
	subscriber := signInWithAlert(scenario, defaultStay)

	scenario.CreateBooking(defaultStay, apptest.JSON{"guests": 5})
	scenario.RunJobs()

	assert.Empty(t, scenario.ListNotificationTemplates(subscriber))
}

func TestFreeDatesOfAnUnpublishedListingNotifyNobody(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	scenario.CreateBooking(defaultStay)
	subscriber := signInWithAlert(scenario, defaultStay)

	scenario.UpdateProperty(map[string]any{"status": model.PropertyStatusDraft})
	scenario.AdvanceClock(15 * time.Minute)

	assert.Empty(t, scenario.ListNotificationTemplates(subscriber))
}

func TestAlertIsDiscardedAfterItsStartDate(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-15", "2027-04-15")
	signInWithAlert(scenario, defaultStay)

	scenario.SetTime("2027-04-16 00:00:00")
	scenario.RunJobs()

	assert.Zero(t, fixture.CountRows[model.AvailabilityAlert](t, scenario.DB))
}

func TestRepeatedAlertIsStoredOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-15", "2027-04-15")
	subscriber := signInWithAlert(scenario, defaultStay)

	repeated := apptest.Decode[api.AvailabilityAlert](submitAlert(scenario, subscriber, defaultStay))

	assert.Equal(t, []api.AvailabilityAlert{repeated}, listAlerts(subscriber))
}

func TestAlertForFreeDatesIsRefused(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	submitAlert(scenario, scenario.Guest, defaultStay).RequireError(http.StatusConflict, "dates_already_free")
}

func TestUserHasAtMostTwentyAlerts(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-15", "2027-04-15")
	for day := 1; day <= 20; day++ {
		submitAlert(scenario, scenario.Guest, fixture.NewStay("2027-04-15", fmt.Sprintf("2027-05-%02d", day))).RequireStatus(http.StatusOK)
	}

	submitAlert(scenario, scenario.Guest, defaultStay).RequireError(http.StatusConflict, "alert_limit")
}

func TestOnlyItsSubscriberCanDeleteAnAlert(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	blockDates(scenario, "2027-04-15", "2027-04-15")
	subscriber := signInWithAlert(scenario, defaultStay)
	path := "/availability-alerts/" + listAlerts(subscriber)[0].ID.String()

	scenario.Guest.Delete(path).RequireStatus(http.StatusNotFound)
	subscriber.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listAlerts(subscriber))
}
