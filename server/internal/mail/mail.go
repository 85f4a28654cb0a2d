// Package mail sends plain-text email.
package mail

import "context"

// Message is one email. It is also an outbox task, for mail without personal
// data: account deletion does not erase the outbox.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Kind implements outbox.Task.
func (Message) Kind() string { return "send_mail" }

// Sender delivers email.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
