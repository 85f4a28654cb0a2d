package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/test/eventtest"
	"areesh/server/test/testdb"
)

func TestEverySubscriberReceivesAnEvent(t *testing.T) {
	t.Parallel()
	bus := event.NewBus(testdb.OpenRedis(t))
	first, second := eventtest.Subscribe(t, bus), eventtest.Subscribe(t, bus)
	expected := event.NewSessionRevoked(model.NewID(), model.NewID())

	require.NoError(t, bus.Publish(t.Context(), expected))

	assert.Equal(t, expected, first.ReceiveEvent(t))
	assert.Equal(t, expected, second.ReceiveEvent(t))
}

func TestEventsOfAnotherPrefixAreNotReceived(t *testing.T) {
	t.Parallel()
	bus, otherBus := event.NewBus(testdb.OpenRedis(t)), event.NewBus(testdb.OpenRedis(t))
	subscriber := eventtest.Subscribe(t, bus)
	expected := event.NewAllSessionsRevoked(model.NewID())

	require.NoError(t, otherBus.Publish(t.Context(), event.NewAllSessionsRevoked(model.NewID())))
	require.NoError(t, bus.Publish(t.Context(), expected))

	assert.Equal(t, expected, subscriber.ReceiveEvent(t))
}
