package devapp

import (
	"context"
	"fmt"

	"areesh/server/internal/sms"
)

// printingSMSSender lets a developer read sign-in codes in the terminal.
type printingSMSSender struct {
	app *App
}

func (s printingSMSSender) Send(ctx context.Context, message sms.Message) error {
	if _, err := fmt.Fprintf(s.app.SMSOutput, "SMS to %s: %s\n", message.Phone, message.Text); err != nil {
		return err
	}
	return s.app.SMS.Send(ctx, message)
}
