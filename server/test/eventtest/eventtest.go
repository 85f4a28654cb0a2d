// Package eventtest lets a test observe the events on a bus.
package eventtest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/event"
)

const (
	bufferSize = 256
	// receiveTimeout only ends a test that has already failed.
	receiveTimeout = 30 * time.Second
)

// Subscriber buffers the events of a bus.
type Subscriber struct {
	subscriptions chan struct{}
	events        chan event.Event
}

// Subscribe returns once the subscription to bus is established. It ends with the test.
func Subscribe(tb testing.TB, bus *event.Bus) *Subscriber {
	tb.Helper()
	subscriber := &Subscriber{subscriptions: make(chan struct{}, bufferSize), events: make(chan event.Event, bufferSize)}
	go bus.Subscribe(tb.Context(), subscriber)
	Receive(tb, subscriber.subscriptions)
	return subscriber
}

// HandleSubscription implements event.Subscriber.
func (s *Subscriber) HandleSubscription() { s.subscriptions <- struct{}{} }

// HandleEvent implements event.Subscriber.
func (s *Subscriber) HandleEvent(received event.Event) { s.events <- received }

// ReceiveEvent returns the next event.
func (s *Subscriber) ReceiveEvent(tb testing.TB) event.Event {
	tb.Helper()
	return Receive(tb, s.events)
}

// Receive returns the next value of channel, or fails the test after a timeout.
func Receive[Value any](tb testing.TB, channel <-chan Value) (value Value) {
	tb.Helper()
	select {
	case value = <-channel:
	case <-time.After(receiveTimeout):
		require.FailNow(tb, "receive timed out", "no %T within %s", value, receiveTimeout)
	}
	return value
}
