package support

import (
	"context"
	"fmt"
	"strings"
	"text/template"

	"github.com/google/uuid"

	"areesh/server/internal/mail"
)

var mailTemplate = template.Must(template.New("ticket").Parse(`{{with .Ticket -}}
Ticket: {{.ID}}
User: {{.UserID}}
{{with .BookingRef}}Booking: {{.}}
{{end}}{{with .PropertyID}}Reported listing: {{.}}
{{end}}{{with .ReviewID}}Reported review: {{.}}
{{end}}
{{.Text}}
{{end}}{{range .Replies}}
{{if .IsFromStaff}}Staff{{else}}User{{end}} replied:
{{.Text}}
{{end}}`))

// MailTask is the outbox task that mails an open ticket to staff. It holds only
// the id, so that the outbox keeps no text after an account is deleted.
type MailTask struct {
	TicketID uuid.UUID `json:"ticketId"`
}

// Kind implements outbox.Task.
func (MailTask) Kind() string { return "mail_ticket" }

// MailTicket handles a MailTask.
func (s *Service) MailTicket(ctx context.Context, task MailTask) error {
	thread, err := s.GetThread(ctx, task.TicketID)
	if err != nil {
		return err
	}
	var text strings.Builder
	if err := mailTemplate.Execute(&text, thread); err != nil {
		return fmt.Errorf("render mail of ticket %s: %w", task.TicketID, err)
	}
	return s.Mail.Send(ctx, mail.Message{
		To:      s.SupportEmail,
		Subject: fmt.Sprintf("Ticket %s (%s)", task.TicketID, thread.Ticket.Category),
		Text:    text.String(),
	})
}
