package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/apiconvert"
	"areesh/server/internal/apperror"
	"areesh/server/internal/chat"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

func (s *Server) ListConversations(
	ctx context.Context, request api.ListConversationsRequestObject,
) (api.ListConversationsResponseObject, error) {
	page, err := s.Chat.ListConversations(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(summary chat.Summary) api.Conversation { return s.toConversation(ctx, summary) })
	return api.ListConversations200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) OpenConversation(
	ctx context.Context, request api.OpenConversationRequestObject,
) (api.OpenConversationResponseObject, error) {
	summary, err := s.openRequestedConversation(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.OpenConversation200JSONResponse(s.toConversation(ctx, summary)), nil
}

func (s *Server) GetConversation(
	ctx context.Context, request api.GetConversationRequestObject,
) (api.GetConversationResponseObject, error) {
	summary, err := s.Chat.GetConversation(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetConversation200JSONResponse(s.toConversation(ctx, summary)), nil
}

func (s *Server) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	pageRequest := toPageRequest(request.Params.Limit, request.Params.Cursor)
	page, err := s.Chat.ListMessages(ctx, getUserID(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(message model.Message) api.Message { return toStoredMessage(ctx, message) })
	return api.ListMessages200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) CountUnreadMessages(
	ctx context.Context, _ api.CountUnreadMessagesRequestObject,
) (api.CountUnreadMessagesResponseObject, error) {
	unreadCount, err := s.Chat.CountUnread(ctx, getUserID(ctx))
	return api.CountUnreadMessages200JSONResponse{Count: unreadCount}, err
}

func (s *Server) openRequestedConversation(ctx context.Context, input api.ConversationInput) (chat.Summary, error) {
	switch {
	case input.PropertyID != nil && input.BookingID == nil:
		return s.Chat.OpenForProperty(ctx, getUserID(ctx), *input.PropertyID)
	case input.BookingID != nil && input.PropertyID == nil:
		return s.Chat.OpenForBooking(ctx, getUserID(ctx), *input.BookingID)
	default:
		return chat.Summary{}, apperror.ErrInvalidInput.WithDetail("expected exactly one of propertyId and bookingId")
	}
}

func (s *Server) toConversation(ctx context.Context, summary chat.Summary) api.Conversation {
	conversation := api.Conversation{
		ID:            summary.ID,
		PropertyID:    summary.PropertyID,
		GuestID:       summary.GuestID,
		OwnerID:       summary.OwnerID,
		Property:      s.toPropertySummary(summary.Property),
		PricingUnit:   api.PricingUnit(summary.Property.PricingUnit),
		PeerName:      getOwnerName(ctx, summary.Peer),
		IsPeerDeleted: summary.Peer.DeletedAt != nil,
		PeerReadAt:    summary.PeerReadAt,
		LastMessageAt: summary.LastMessageAt,
		UnreadCount:   summary.UnreadCount,
	}
	if getUserID(ctx) == summary.OwnerID {
		conversation.PeerName = getGuestName(ctx, summary.Peer)
	}
	if conversation.Property.IsPublished {
		conversation.FromPrice = &summary.Property.FromPrice
	}
	if summary.LastMessageAt != nil {
		conversation.LastMessage = new(toStoredMessage(ctx, summary.LastMessage))
	}
	return conversation
}

// toStoredMessage labels a message whose text an account deletion has erased.
func toStoredMessage(ctx context.Context, message model.Message) api.Message {
	if message.Text == "" {
		message.Text = i18n.Translate(getLocale(ctx), "chat.deleted_message", nil)
	}
	return apiconvert.ToMessage(message)
}
