package fake

import (
	"context"
	"slices"
	"sync"

	"areesh/server/internal/mail"
	"areesh/server/internal/push"
	"areesh/server/internal/sms"
)

// Sender records messages instead of delivering them. Its zero value is ready to use.
type Sender[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// PushSender is a recording push.Sender.
type PushSender = Sender[push.Message]

// MailSender is a recording mail.Sender.
type MailSender = Sender[mail.Message]

// SMSSender is a recording sms.Sender.
type SMSSender struct {
	Sender[sms.Message]
}

// Send records message, or returns the error that SetError set.
func (s *Sender[Message]) Send(_ context.Context, message Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return s.err
	}
	s.messages = append(s.messages, message)
	return nil
}

// SetError makes every following Send fail with err, or succeed if err is nil.
func (s *Sender[Message]) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// ListMessages returns the recorded messages, newest first.
func (s *Sender[Message]) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := slices.Clone(s.messages)
	slices.Reverse(messages)
	return messages
}

// ListMessages returns the messages that were sent to phone, newest first.
func (s *SMSSender) ListMessages(phone string) []sms.Message {
	return slices.DeleteFunc(s.Sender.ListMessages(), func(message sms.Message) bool { return message.Phone != phone })
}
