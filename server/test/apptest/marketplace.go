package apptest

import (
	"crypto/rand"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

// IBAN is a valid Omani IBAN.
const IBAN = "OM810180000001299123456"

// Marketplace is a guest and an owner who have used every feature. Each text
// that they wrote, except the review, contains their name and phone number.
type Marketplace struct {
	Guest    *Client
	Owner    *Client
	Property model.Property
	// Booking is completed, and is in the scheduled payout.
	Booking model.Booking

	AlertID           uuid.UUID
	ConversationID    uuid.UUID
	ExternalBookingID uuid.UUID
	NotificationID    uuid.UUID
	PasskeyID         uuid.UUID
	PayoutID          uuid.UUID
	ReviewID          uuid.UUID
	SeasonalRateID    uuid.UUID
	TicketID          uuid.UUID
}

// CreateMarketplace creates a Marketplace with new users.
func (a *App) CreateMarketplace() Marketplace {
	a.tb.Helper()
	market := Marketplace{
		Guest: a.SignInAsNewUser(func(user *model.User) { user.DisplayName = "Aisha Al Rawahi" }),
		Owner: a.SignInAsNewUser(func(user *model.User) { user.DisplayName = "خالد المعمري" }),
	}
	market.Property = fixture.CreateProperty(a.tb, a.DB, market.Owner.User, func(property *model.Property) {
		property.Description, property.HouseRules = formatContact(market.Owner), formatContact(market.Owner)
	})
	market.Booking = fixture.CreateBooking(a.tb, a.DB, market.Property, market.Guest.User, func(booking *model.Booking) {
		booking.Status, booking.Stay = model.BookingStatusCompleted, fixture.NewStay("2027-03-25", "2027-03-27")
		booking.Note, booking.HouseRules = formatContact(market.Guest), market.Property.HouseRules
	})
	a.addGuestRecords(&market)
	a.addOwnerRecords(&market)
	a.addConversation(&market)
	return market
}

func (a *App) addGuestRecords(market *Marketplace) {
	guest, propertyID := market.Guest.User, market.Property.ID
	fixture.CreatePushToken(a.tb, a.DB, guest)
	fixture.Insert(a.tb, a.DB, model.Favourite{UserID: guest.ID, PropertyID: propertyID})
	market.ReviewID = fixture.CreateReview(a.tb, a.DB, market.Booking).ID
	market.PasskeyID = fixture.Insert(a.tb, a.DB, model.Passkey{
		ID: model.NewID(), UserID: guest.ID, Name: formatContact(market.Guest), CredentialID: []byte(rand.Text()),
	}).ID
	market.AlertID = fixture.Insert(a.tb, a.DB, model.AvailabilityAlert{
		ID: model.NewID(), UserID: guest.ID, PropertyID: propertyID, Stay: fixture.NewStay("2027-07-01", "2027-07-02"),
	}).ID
	market.TicketID = fixture.CreateTicket(a.tb, a.DB, guest, func(ticket *model.SupportTicket) {
		ticket.Text = formatContact(market.Guest)
	}).ID
	fixture.Insert(a.tb, a.DB, model.TicketReply{
		ID: model.NewID(), TicketID: market.TicketID, IsFromStaff: true, Text: "Dear " + guest.DisplayName,
	})
}

func (a *App) addOwnerRecords(market *Marketplace) {
	owner, guest := market.Owner, market.Guest.User
	market.SeasonalRateID = fixture.CreateSeasonalRate(a.tb, a.DB, market.Property, fixture.NewDateRange("2027-07-01", "2027-07-03")).ID
	market.ExternalBookingID = Decode[api.ExternalBooking](owner.Post(
		"/owner/properties/"+market.Property.ID.String()+"/external-bookings",
		JSON{"fromDate": "2027-07-01", "toDate": "2027-07-01", "guestName": guest.DisplayName, "phone": guest.Phone},
	)).ID

	owner.Put("/owner/bank-account", JSON{"iban": IBAN, "holderName": owner.User.DisplayName}).RequireStatus(http.StatusOK)
	require.NoError(a.tb, a.Payouts.SchedulePayouts(a.tb.Context()))
	market.PayoutID = Decode[api.PayoutList](owner.Get("/owner/payouts")).Items[0].ID
}

func (a *App) addConversation(market *Marketplace) {
	market.ConversationID = fixture.CreateConversation(a.tb, a.DB, market.Property, market.Guest.User).ID
	for _, sender := range []*Client{market.Guest, market.Owner} {
		_, err := a.Chat.SendMessage(a.tb.Context(), chat.MessageInput{
			ConversationID: market.ConversationID, SenderID: sender.User.ID, ClientID: uuid.New(), Text: formatContact(sender),
		})
		require.NoError(a.tb, err)
	}
	market.NotificationID = Decode[api.NotificationList](market.Guest.Get("/notifications")).Items[0].ID
}

func formatContact(client *Client) string {
	return client.User.DisplayName + " " + client.User.Phone
}
