package booking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

func TestFiftyGuestsRacingForTheSameDatesProduceOneBookingAndOneCharge(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	guests := make([]*apptest.Client, 50)
	for index := range guests {
		guests[index] = scenario.SignInAsNewUser()
	}

	responses := apptest.SendInParallel(len(guests), func(index int) *apptest.Response {
		response := scenario.SubmitBooking(guests[index], defaultStay)
		if response.Status != http.StatusOK {
			return response
		}
		paymentsPath := bookingtest.GetPath(apptest.Decode[api.Booking](response)) + "/payments"
		session := apptest.Decode[api.PaymentSession](guests[index].Post(paymentsPath, nil))
		return scenario.SubmitCard(session.URL, fake.AuthorisedCard)
	})

	assert.Equal(t, map[string]int{apptest.Success: 1, "dates_unavailable": 49}, apptest.CountOutcomes(responses))
	assert.Equal(t, 1, fixture.CountRows[model.Booking](t, scenario.DB))
	assert.Equal(t, 1, fixture.CountRows[model.Booking](t, scenario.DB.Where("status = 'confirmed'")))
	assert.Len(t, scenario.Processor.ListCharges(), 1)
}

func TestBlockRacingABookingLeavesOneWinner(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)

	for day := 1; day <= 20; day++ {
		stay, guest := newNightInMay(day), scenario.SignInAsNewUser()
		blockPath := fmt.Sprintf("/owner/properties/%s/blocked-days?fromDate=%[2]s&toDate=%[2]s", scenario.Property.ID, stay.StartDate)

		responses := apptest.SendInParallel(2, func(index int) *apptest.Response {
			if index == 0 {
				return scenario.Owner.Put(blockPath, nil)
			}
			return scenario.SubmitBooking(guest, stay)
		})

		assert.Contains(t, []map[string]int{
			{apptest.Success: 1, "dates_unavailable": 1},
			{apptest.Success: 1, "dates_booked": 1},
		}, apptest.CountOutcomes(responses))
	}
	holdCount := fixture.CountRows[model.BlockedDay](t, scenario.DB.Where("reason = 'hold'"))
	assert.Equal(t, fixture.CountRows[model.Booking](t, scenario.DB), holdCount)
}

func TestRepeatedSubmissionsCreateOneBooking(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)

	responses := apptest.SendInParallel(8, func(int) *apptest.Response { return scenario.SubmitBooking(scenario.Guest, defaultStay) })

	assert.Equal(t, map[string]int{apptest.Success: 8}, apptest.CountOutcomes(responses))
	assert.Equal(t, 1, fixture.CountRows[model.Booking](t, scenario.DB))
}

func TestGuestHasAtMostThreeHoldsAcrossProperties(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	properties := make([]model.Property, 8)
	for index := range properties {
		properties[index] = fixture.CreateProperty(t, scenario.DB, scenario.Owner.User)
	}

	responses := apptest.SendInParallel(len(properties), func(index int) *apptest.Response {
		return scenario.SubmitBooking(scenario.Guest, defaultStay, apptest.JSON{"propertyId": properties[index].ID})
	})

	assert.Equal(t, map[string]int{apptest.Success: 3, "hold_limit": 5}, apptest.CountOutcomes(responses))
}

func TestBookingWaitsForAConcurrentUnpublishing(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	unpublish := func(tx *gorm.DB) error {
		return tx.Exec("UPDATE properties SET status = 'draft'").Error
	}

	response := sendDuringTransaction(t, scenario.DB, unpublish, func() *apptest.Response {
		return scenario.SubmitBooking(scenario.Guest, defaultStay)
	})

	response.RequireError(http.StatusNotFound, "listing_unavailable")
}

func TestApprovalWaitsForThePropertyLock(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	request := scenario.CreateBooking(defaultStay)
	lockProperty := func(tx *gorm.DB) error {
		return tx.Exec("SELECT FROM properties FOR NO KEY UPDATE").Error
	}

	response := sendDuringTransaction(t, scenario.DB, lockProperty, func() *apptest.Response {
		return scenario.Owner.Post(bookingtest.GetPath(request)+"/approve", nil)
	})

	response.RequireStatus(http.StatusOK)
}

func TestSimultaneousCancellationsRefundOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t)
	booking := scenario.CreateConfirmedBooking(defaultStay)
	scenario.SetTime("2027-04-12 14:00:00")

	responses := apptest.SendInParallel(6, func(int) *apptest.Response {
		return bookingtest.SubmitCancellation(scenario.Guest, booking, 50_000)
	})
	scenario.RunJobs()

	assert.Equal(t, map[string]int{apptest.Success: 1, "booking_changed": 5}, apptest.CountOutcomes(responses))
	assert.Equal(t, []fake.Charge{{BookingRef: booking.Ref, Amount: 105_000, RefundAmount: 50_000}}, scenario.Processor.ListCharges())
}

func TestConcurrentJobsTakeEffectOnce(t *testing.T) {
	t.Parallel()
	scenario := bookingtest.Start(t, fixture.WithRequestMode)
	scenario.PayBooking(scenario.ApproveBooking(scenario.CreateBooking(fixture.NewStay("2027-04-02", "2027-04-03"))))
	scenario.PayBooking(scenario.ApproveBooking(scenario.CreateBooking(defaultStay)))
	scenario.ApproveBooking(scenario.CreateBooking(newNightInMay(1)))
	scenario.CreateBooking(newNightInMay(2))
	earlierCount := len(scenario.ListNotificationTemplates(scenario.Guest))
	scenario.SetTime("2027-04-14 14:00:00")

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return scenario.App.App.RunJobs(t.Context()) })
	}

	require.NoError(t, instances.Wait())
	assert.ElementsMatch(t,
		[]string{"review_prompt", "arrival_reminder", "hold_expired", "request_expired"},
		scenario.ListNotificationTemplates(scenario.Guest)[earlierCount:])
}

// sendDuringTransaction runs statements in a transaction, requires that the
// request blocks on one of its locks, commits, and returns the response.
func sendDuringTransaction(t *testing.T, db *gorm.DB, statements func(*gorm.DB) error, send func() *apptest.Response) *apptest.Response {
	t.Helper()
	isRequestBlocked := func() bool {
		var blockedCount int64
		blockedSessions := db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
		return blockedSessions.Count(&blockedCount).Error == nil && blockedCount > 0
	}
	responses := make(chan *apptest.Response, 1)
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, statements(tx))
		go func() { responses <- send() }()
		require.Eventually(t, func() bool { return len(responses) > 0 || isRequestBlocked() }, time.Minute, time.Millisecond)
		require.Empty(t, responses, "the request did not wait for the transaction")
		return nil
	}))
	return <-responses
}
