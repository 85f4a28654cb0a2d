package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

const thursdayToSaturdayQuery = "startDate=2027-04-15&endDate=2027-04-17"

func TestCardWithDatesHasTheAveragePriceAndTheTotalWithTheFee(t *testing.T) {
	t.Parallel()
	app, _, _ := startWithListing(t)

	card := searchCards(app.NewClient(), thursdayToSaturdayQuery)[0]

	assert.Equal(t, int64(50_000), card.Price)
	assert.Equal(t, int64(105_000), card.Stay.Total)
}

func TestDateRangeMatchesAHallOnItsFirstFreeDate(t *testing.T) {
	t.Parallel()
	app, _, hall := startWithListing(t, fixture.AsWeddingHall)
	fixture.BlockDates(t, app.DB, hall, fixture.NewDateRange("2027-04-15", "2027-04-15"))
	friday := fixture.ParseDate("2027-04-16")

	card := searchCards(app.NewClient(), thursdayToSaturdayQuery)[0]

	assert.Equal(t, &api.CardStay{StayType: api.StayTypeEvent, StartDate: friday, EndDate: friday, Total: 63_000}, card.Stay)
}

func TestHeldDatesAreFreeInSearchOnlyForTheirGuest(t *testing.T) {
	t.Parallel()
	app, _, listing := startWithListing(t)
	guest := app.SignInAsNewUser()
	fixture.CreateBooking(t, app.DB, listing, guest.User, func(booking *model.Booking) {
		booking.Status = model.BookingStatusAwaitingPayment
	})

	assert.Len(t, searchIDs(guest, thursdayToSaturdayQuery), 1)
	assert.Empty(t, searchIDs(app.NewClient(), thursdayToSaturdayQuery))
}

func TestUnblockedDatesAreFreeInSearchAtOnce(t *testing.T) {
	t.Parallel()
	app, owner, listing := startWithListing(t)
	fixture.BlockDates(t, app.DB, listing, fixture.NewDateRange("2027-04-10", "2027-04-20"))
	assert.Empty(t, searchIDs(app.NewClient(), thursdayToSaturdayQuery))

	path := getEditorPath(listing.ID) + "/blocked-days?fromDate=2027-04-15&toDate=2027-04-16"
	owner.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Len(t, searchIDs(app.NewClient(), thursdayToSaturdayQuery), 1)
}

func TestLastDateOfTheHorizonMatchesOnlyEvents(t *testing.T) {
	t.Parallel()
	app, owner, _ := startWithListing(t)
	hall := fixture.CreateProperty(t, app.DB, owner.User, fixture.AsWeddingHall)

	assert.Equal(t, []uuid.UUID{hall.ID}, searchIDs(app.NewClient(), "startDate=2028-03-31"))
}
