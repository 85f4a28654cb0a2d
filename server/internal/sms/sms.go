// Package sms sends text messages.
package sms

import "context"

// Message is one text message.
type Message struct {
	// Phone is in E.164 format.
	Phone string
	Text  string
}

// Sender delivers text messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
