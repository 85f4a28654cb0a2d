package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

func TestAuthorSeesStaffAnswerInThread(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	author := app.SignInAsNewUser()
	ticketID := openTicket(author)

	answerTicket(app.SignInAsStaff(), ticketID).RequireStatus(http.StatusOK)

	thread := apptest.Decode[api.TicketThread](author.Get("/support/tickets/" + ticketID))
	require.Equal(t, api.TicketStatusAnswered, thread.Ticket.Status)
	require.Len(t, thread.Replies, 1)
	require.True(t, thread.Replies[0].IsFromStaff)
}

func TestStaffAnswerNotifiesAuthor(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	author := app.SignInAsNewUser()
	ticketID := openTicket(author)

	answerTicket(app.SignInAsStaff(), ticketID).RequireStatus(http.StatusOK)

	notifications := apptest.Decode[api.NotificationList](author.Get("/notifications")).Items
	require.Len(t, notifications, 1)
	require.Equal(t, api.NotificationKindSupportReply, notifications[0].Kind)
	require.Equal(t, ticketID, notifications[0].Target.TicketID.String())
}

func TestStaffFilterTicketsByStatus(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	staff := app.SignInAsStaff()
	openID := openTicket(app.SignInAsNewUser())
	answerTicket(staff, openTicket(app.SignInAsNewUser())).RequireStatus(http.StatusOK)

	tickets := apptest.Decode[api.TicketList](staff.Get("/staff/tickets?status=open")).Items

	require.Len(t, tickets, 1)
	require.Equal(t, openID, tickets[0].ID.String())
}

func TestStaffReadAnyUsersTicket(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	response := app.SignInAsStaff().Get("/staff/tickets/" + openTicket(app.SignInAsNewUser()))

	require.Equal(t, ticketText, apptest.Decode[api.TicketThread](response).Ticket.Text)
}

func TestClosedTicketRefusesReplies(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	author, staff := app.SignInAsNewUser(), app.SignInAsStaff()
	ticketID := openTicket(author)

	staff.Post("/staff/tickets/"+ticketID+"/close", nil).RequireStatus(http.StatusOK)

	replyToTicket(author, ticketID).RequireError(http.StatusConflict, "ticket_closed")
	answerTicket(staff, ticketID).RequireError(http.StatusConflict, "ticket_closed")
}
