package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/support"
)

func (s *Server) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	thread, err := s.Support.CreateTicket(ctx, getUserID(ctx), support.TicketInput{
		ClientID:   request.Body.ClientID,
		Category:   model.TicketCategory(request.Body.Category),
		Text:       request.Body.Text,
		BookingID:  request.Body.BookingID,
		PropertyID: request.Body.PropertyID,
		ReviewID:   request.Body.ReviewID,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateTicket200JSONResponse(toTicketThread(thread)), nil
}

func (s *Server) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	page, err := s.Support.ListUserTickets(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListTickets200JSONResponse{Items: mapSlice(page.Items, toTicket), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetTicket(ctx context.Context, request api.GetTicketRequestObject) (api.GetTicketResponseObject, error) {
	thread, err := s.Support.GetUserThread(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTicket200JSONResponse(toTicketThread(thread)), nil
}

func (s *Server) ReplyToTicket(
	ctx context.Context, request api.ReplyToTicketRequestObject,
) (api.ReplyToTicketResponseObject, error) {
	thread, err := s.Support.ReplyAsUser(ctx, getUserID(ctx), request.ID, support.ReplyInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.ReplyToTicket200JSONResponse(toTicketThread(thread)), nil
}

func toTicketThread(thread support.Thread) api.TicketThread {
	return api.TicketThread{Ticket: toTicket(thread.Ticket), Replies: mapSlice(thread.Replies, toTicketReply)}
}

func toTicket(ticket support.Ticket) api.Ticket {
	return api.Ticket{
		ID:         ticket.ID,
		UserID:     ticket.UserID,
		Category:   api.TicketCategory(ticket.Category),
		Status:     api.TicketStatus(ticket.Status),
		Text:       ticket.Text,
		BookingID:  ticket.BookingID,
		BookingRef: ticket.BookingRef,
		PropertyID: ticket.PropertyID,
		ReviewID:   ticket.ReviewID,
		CreatedAt:  ticket.CreatedAt,
		UpdatedAt:  ticket.UpdatedAt,
	}
}

func toTicketReply(reply model.TicketReply) api.TicketReply {
	return api.TicketReply{ID: reply.ID, IsFromStaff: reply.IsFromStaff, Text: reply.Text, CreatedAt: reply.CreatedAt}
}
