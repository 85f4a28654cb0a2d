package devapp_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func TestSettingClockFinishesDueJobsBeforeResponding(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	guest := app.SignInAsNewUser()
	property := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))
	hold := fixture.CreateBooking(t, app.DB, property, guest.User, func(booking *model.Booking) {
		booking.Status = model.BookingStatusAwaitingPayment
	})
	body := strings.NewReader(`{"now": "2027-04-01T10:15:00+04:00"}`)

	guest.Send(guest.NewRequest(http.MethodPost, app.URL+"/dev/clock", body)).RequireStatus(http.StatusOK)

	require.Equal(t, api.BookingStatusExpired, apptest.Decode[api.Booking](guest.Get("/bookings/"+hold.ID.String())).Status)
}

func TestSMSListAcceptsNumberWithUnescapedPlusSign(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	client.Post("/auth/otp/request", apptest.JSON{"phone": "92123456"}).RequireStatus(http.StatusNoContent)

	response := client.GetURL(app.URL + "/dev/sms?phone=+96892123456")

	require.Regexp(t, `^\{"items":\[\{"text":"\d{6} `, string(response.Body))
}
