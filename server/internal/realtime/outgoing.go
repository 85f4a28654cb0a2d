package realtime

import (
	"areesh/server/api"
	"areesh/server/internal/apiconvert"
	"areesh/server/internal/event"
)

// Events to the client, besides eventConversationRead.
const (
	eventMessageNew      = "message:new"
	eventNotificationNew = "notification:new"
	eventBookingChanged  = "booking:changed"
)

// HandleSubscription implements event.Subscriber. Open sockets have missed the
// events of a Redis outage, so it closes them; clients reconnect and reload.
func (s *Server) HandleSubscription() {
	s.connections.closeAll()
	s.subscribedOnce.Do(func() { close(s.subscribed) })
}

// HandleEvent implements event.Subscriber.
func (s *Server) HandleEvent(liveEvent event.Event) {
	connections := s.connections.listByUsers(liveEvent.UserIDs)
	if revoked := liveEvent.SessionRevoked; revoked != nil {
		closeRevokedConnections(connections, *revoked)
	} else if outgoing := toOutgoingEvent(liveEvent); outgoing != nil {
		for _, conn := range connections {
			conn.enqueueEvent(outgoing)
		}
	}
}

func closeRevokedConnections(connections []*connection, revoked event.SessionRevoked) {
	for _, conn := range connections {
		if revoked.SessionID == nil || *revoked.SessionID == conn.session.ID {
			conn.close()
		}
	}
}

// toOutgoingEvent returns nil for an event that only a newer release knows.
func toOutgoingEvent(liveEvent event.Event) *outgoingEvent {
	switch {
	case liveEvent.MessageCreated != nil:
		return &outgoingEvent{eventMessageNew, apiconvert.ToMessage(*liveEvent.MessageCreated)}
	case liveEvent.ConversationRead != nil:
		receipt := liveEvent.ConversationRead
		return &outgoingEvent{eventConversationRead, api.ReadReceipt{
			ConversationID: receipt.ConversationID,
			MessageID:      receipt.MessageID,
			ReaderID:       receipt.ReaderID,
			ReadAt:         receipt.MessageCreatedAt.UTC(),
		}}
	case liveEvent.NotificationCreated != nil:
		created := liveEvent.NotificationCreated
		return &outgoingEvent{eventNotificationNew, apiconvert.ToNotification(created.Locale, created.Notification)}
	case liveEvent.BookingChanged != nil:
		return &outgoingEvent{eventBookingChanged, api.BookingChange(*liveEvent.BookingChanged)}
	default:
		return nil
	}
}
