package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

const ticketText = "خُصم المبلغ مرتين من بطاقتي"

func postTicket(client *apptest.Client, input api.TicketInput) *apptest.Response {
	input.Category = api.TicketCategoryPaymentTechnical
	return client.Post("/support/tickets", input)
}

func openTicket(client *apptest.Client) string {
	return apptest.Decode[api.TicketThread](postTicket(client, api.TicketInput{Text: ticketText})).Ticket.ID.String()
}

func replyToTicket(client *apptest.Client, ticketID string) *apptest.Response {
	return client.Post("/support/tickets/"+ticketID+"/replies", api.TicketReplyInput{Text: "Any news?"})
}

func answerTicket(staff *apptest.Client, ticketID string) *apptest.Response {
	return staff.Post("/staff/tickets/"+ticketID+"/replies", api.TicketReplyInput{Text: "We are checking."})
}

func TestNewTicketIsMailedToSupportWithItsBookingReference(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	guest := app.SignInAsNewUser()
	booking := fixture.CreateBooking(t, app.DB, fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB)), guest.User)

	postTicket(guest, api.TicketInput{Text: ticketText, BookingID: &booking.ID}).RequireStatus(http.StatusOK)
	app.RunJobs()

	messages := app.Mail.ListMessages()
	require.Len(t, messages, 1)
	require.Equal(t, app.Config.SupportEmail, messages[0].To)
	require.Contains(t, messages[0].Text, "Booking: "+booking.Ref+"\n\n"+ticketText)
}

func TestTicketMailIsRetriedAfterMailServerOutage(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.Mail.SetError(errors.New("connection refused"))
	openTicket(app.SignInAsNewUser())
	app.RunJobs()

	app.Mail.SetError(nil)
	app.AdvanceClock(time.Minute)

	require.Len(t, app.Mail.ListMessages(), 1)
}

func TestRepeatedTicketRequestCreatesOneTicket(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()
	input := api.TicketInput{Text: ticketText, ClientID: new(uuid.New())}

	responses := apptest.SendInParallel(3, func(int) *apptest.Response { return postTicket(client, input) })

	require.Equal(t, map[string]int{apptest.Success: 3}, apptest.CountOutcomes(responses))
	require.Len(t, apptest.Decode[api.TicketList](client.Get("/support/tickets")).Items, 1)
}

func TestTicketCanLinkOnlyBookingOfItsAuthor(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	booking := fixture.CreateBooking(t, app.DB, fixture.CreateProperty(t, app.DB, owner.User), fixture.CreateUser(t, app.DB))
	input := api.TicketInput{Text: ticketText, BookingID: &booking.ID}

	postTicket(owner, input).RequireStatus(http.StatusOK)
	postTicket(app.SignInAsNewUser(), input).RequireStatus(http.StatusNotFound)
}

func TestTicketReportsListingAndReview(t *testing.T) {
	t.Parallel()
	scenario := newReviewScenario(t)
	input := api.TicketInput{Text: ticketText, PropertyID: &scenario.property.ID, ReviewID: new(scenario.addReview(1).ID)}

	ticket := apptest.Decode[api.TicketThread](postTicket(scenario.SignInAsNewUser(), input)).Ticket

	require.Equal(t, input.PropertyID, ticket.PropertyID)
	require.Equal(t, input.ReviewID, ticket.ReviewID)
}

func TestReportOfUnknownContentIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	postTicket(client, api.TicketInput{Text: ticketText, PropertyID: new(uuid.New())}).RequireStatus(http.StatusNotFound)
	postTicket(client, api.TicketInput{Text: ticketText, ReviewID: new(uuid.New())}).RequireStatus(http.StatusNotFound)
}

func TestTicketTextOutsideLimitsIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()

	postTicket(client, api.TicketInput{Text: "Help"}).RequireFieldError("text", "too_short")
	postTicket(client, api.TicketInput{Text: strings.Repeat("ش", 2001)}).RequireFieldError("text", "too_long")
}

func TestTicketListHasOnlyOwnTicketsLatestActivityFirst(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	answeredID, unansweredID := openTicket(client), openTicket(client)
	openTicket(app.SignInAsNewUser())
	app.Clock.Advance(time.Minute)
	answerTicket(app.SignInAsStaff(), answeredID).RequireStatus(http.StatusOK)

	tickets := apptest.Decode[api.TicketList](client.Get("/support/tickets")).Items

	require.Len(t, tickets, 2)
	require.Equal(t, []string{answeredID, unansweredID}, []string{tickets[0].ID.String(), tickets[1].ID.String()})
}

func TestUserReplyReopensAnsweredTicket(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	ticketID := openTicket(client)
	answerTicket(app.SignInAsStaff(), ticketID).RequireStatus(http.StatusOK)

	thread := apptest.Decode[api.TicketThread](replyToTicket(client, ticketID))

	require.Equal(t, api.TicketStatusOpen, thread.Ticket.Status)
}

func TestOnlyReplyThatReopensTicketIsMailed(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	ticket := fixture.CreateTicket(t, app.DB, client.User, func(ticket *model.SupportTicket) {
		ticket.Status = model.TicketStatusAnswered
	})

	replyToTicket(client, ticket.ID.String()).RequireStatus(http.StatusOK)
	replyToTicket(client, ticket.ID.String()).RequireStatus(http.StatusOK)
	app.RunJobs()

	require.Len(t, app.Mail.ListMessages(), 1)
}

func TestRepeatedReplyRequestAddsOneReply(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).SignInAsNewUser()
	path := "/support/tickets/" + openTicket(client) + "/replies"
	input := api.TicketReplyInput{Text: "Any news?", ClientID: new(uuid.New())}
	client.Post(path, input).RequireStatus(http.StatusOK)

	thread := apptest.Decode[api.TicketThread](client.Post(path, input))

	require.Len(t, thread.Replies, 1)
}

func TestUserCannotReplyToTicketWithHundredReplies(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	ticket := fixture.CreateTicket(t, app.DB, client.User)
	for range 100 {
		fixture.Insert(t, app.DB, model.TicketReply{ID: model.NewID(), TicketID: ticket.ID, Text: "Hello?"})
	}

	replyToTicket(client, ticket.ID.String()).RequireError(http.StatusConflict, "too_many_replies")
}
