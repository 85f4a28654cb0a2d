package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// Bus publishes events on one Redis channel. Redis stores none of them.
type Bus struct {
	client  *redis.Client
	channel string
}

// Subscriber receives what a Bus carries. Its methods are called from one
// goroutine and must not block.
type Subscriber interface {
	// HandleSubscription is called each time the subscription is established.
	// Events that were published before that are lost.
	HandleSubscription()
	HandleEvent(event Event)
}

// NewBus returns the Bus that all instances with the same prefix share.
func NewBus(client *redis.Client, prefix string) *Bus {
	return &Bus{client: client, channel: prefix + ":events"}
}

// Publish sends event to the current subscribers. Do not call it inside a transaction.
func (b *Bus) Publish(ctx context.Context, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event: %w", err)
	}
	if err := b.client.Publish(ctx, b.channel, payload).Err(); err != nil {
		return fmt.Errorf("publish on channel %q: %w", b.channel, err)
	}
	return nil
}

// Subscribe passes events to subscriber until ctx is cancelled. It reconnects
// after a Redis outage.
func (b *Bus) Subscribe(ctx context.Context, subscriber Subscriber) {
	subscription := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			subscriber.HandleSubscription()
		case *redis.Message:
			var event Event
			if err := json.Unmarshal([]byte(received.Payload), &event); err != nil {
				slog.ErrorContext(ctx, "decode event", "channel", b.channel, "error", err)
				continue
			}
			subscriber.HandleEvent(event)
		}
	}
}
