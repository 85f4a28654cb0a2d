package bookingtest

import (
	"maps"
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/test/apptest"
)

// GetPath returns the API path of booking.
func GetPath(booking api.Booking) string {
	return "/bookings/" + booking.ID.String()
}

// SubmitBooking posts a booking of stay for two guests at the regular prices. overrides replace its fields.
func (s *Scenario) SubmitBooking(guest *apptest.Client, stay model.Stay, overrides ...apptest.JSON) *apptest.Response {
	body := apptest.JSON{
		"propertyId":    s.Property.ID,
		"stayType":      stay.StayType,
		"startDate":     stay.StartDate,
		"endDate":       stay.EndDate,
		"guests":        2,
		"expectedTotal": pricing.NewPriceList(s.Property, nil).PriceStay(stay).Total,
	}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return guest.Post("/bookings", body)
}

// CreateBooking requires that SubmitBooking succeeds for the scenario's guest.
func (s *Scenario) CreateBooking(stay model.Stay, overrides ...apptest.JSON) api.Booking {
	s.tb.Helper()
	return apptest.Decode[api.Booking](s.SubmitBooking(s.Guest, stay, overrides...))
}

// CreateOtherGuestBooking requires that SubmitBooking succeeds for a new user.
func (s *Scenario) CreateOtherGuestBooking(stay model.Stay) api.Booking {
	s.tb.Helper()
	return apptest.Decode[api.Booking](s.SubmitBooking(s.SignInAsNewUser(), stay))
}

// CreateConfirmedBooking books stay at an instant listing and pays for it.
func (s *Scenario) CreateConfirmedBooking(stay model.Stay, overrides ...apptest.JSON) api.Booking {
	s.tb.Helper()
	return s.PayBooking(s.CreateBooking(stay, overrides...))
}

// ApproveBooking requires that the owner's approval succeeds.
func (s *Scenario) ApproveBooking(booking api.Booking) api.Booking {
	s.tb.Helper()
	return apptest.Decode[api.Booking](s.Owner.Post(GetPath(booking)+"/approve", nil))
}

// PayBooking pays with the authorised card, and requires that this confirms booking.
func (s *Scenario) PayBooking(booking api.Booking) api.Booking {
	s.tb.Helper()
	s.SubmitCard(s.OpenCardForm(booking), fake.AuthorisedCard).RequireStatus(http.StatusOK)
	booking = s.GetGuestView(booking)
	require.Equal(s.tb, api.BookingStatusConfirmed, booking.Status)
	return booking
}

// OpenCardForm returns the URL of the hosted card form for a booking of the scenario's guest.
func (s *Scenario) OpenCardForm(booking api.Booking) string {
	s.tb.Helper()
	return apptest.Decode[api.PaymentSession](s.Guest.Post(GetPath(booking)+"/payments", nil)).URL
}

// SubmitCard posts a card form as a browser does, and follows its redirect to the return page.
func (s *Scenario) SubmitCard(cardFormURL, cardNumber string) *apptest.Response {
	return s.NewClient().Send(s.newCardRequest(cardFormURL, cardNumber))
}

// SubmitCardWithoutCallbacks posts a card form, and loses both its webhooks and its redirect.
func (s *Scenario) SubmitCardWithoutCallbacks(cardFormURL, cardNumber string) {
	s.tb.Helper()
	s.Processor.SetFault(fake.FaultLostWebhooks)
	defer s.Processor.SetFault(fake.NoFault)
	response, err := http.DefaultTransport.RoundTrip(s.newCardRequest(cardFormURL, cardNumber))
	require.NoError(s.tb, err)
	require.NoError(s.tb, response.Body.Close())
	require.Equal(s.tb, http.StatusSeeOther, response.StatusCode)
}

// SubmitCancellation posts a cancellation that expects booking's status and expectedRefundAmount.
func SubmitCancellation(client *apptest.Client, booking api.Booking, expectedRefundAmount int64) *apptest.Response {
	body := apptest.JSON{"expectedStatus": booking.Status, "expectedRefundAmount": expectedRefundAmount}
	return client.Post(GetPath(booking)+"/cancel", body)
}

// GetGuestView reads booking as the scenario's guest.
func (s *Scenario) GetGuestView(booking api.Booking) api.Booking {
	s.tb.Helper()
	return apptest.Decode[api.Booking](s.Guest.Get(GetPath(booking)))
}

// GetOwnerView reads booking as the owner.
func (s *Scenario) GetOwnerView(booking api.Booking) api.Booking {
	s.tb.Helper()
	return apptest.Decode[api.Booking](s.Owner.Get(GetPath(booking)))
}

func (s *Scenario) newCardRequest(cardFormURL, cardNumber string) *http.Request {
	form := url.Values{"cardNumber": {cardNumber}}
	request := s.NewClient().NewRequest(http.MethodPost, cardFormURL, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request
}
