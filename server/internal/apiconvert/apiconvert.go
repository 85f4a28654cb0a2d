// Package apiconvert builds the API types that both the HTTP API and the socket send.
package apiconvert

import (
	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// ToMessage converts a chat message.
func ToMessage(message model.Message) api.Message {
	return api.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		SenderID:       message.SenderID,
		ClientID:       message.ClientID,
		Text:           message.Text,
		ContainsIban:   message.ContainsIBAN,
		CreatedAt:      message.CreatedAt.UTC(),
	}
}

// ToNotification converts an inbox entry, with its text in locale.
func ToNotification(locale model.Locale, entry model.Notification) api.Notification {
	title, body := notification.RenderText(locale, entry)
	return api.Notification{
		ID:    entry.ID,
		Kind:  api.NotificationKind(entry.Kind),
		Title: title,
		Body:  body,
		Target: api.NotificationTarget{
			BookingID:      entry.Target.BookingID,
			ConversationID: entry.Target.ConversationID,
			TicketID:       entry.Target.TicketID,
			PayoutID:       entry.Target.PayoutID,
			PropertyID:     entry.Target.PropertyID,
			StartDate:      entry.Target.StartDate,
			EndDate:        entry.Target.EndDate,
			StayType:       (*api.StayType)(entry.Target.StayType),
		},
		IsRead:    entry.IsRead,
		CreatedAt: entry.CreatedAt.UTC(),
	}
}
