package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/support"
)

func (s *Server) ListStaffTickets(
	ctx context.Context, request api.ListStaffTicketsRequestObject,
) (api.ListStaffTicketsResponseObject, error) {
	status := (*model.TicketStatus)(request.Params.Status)
	page, err := s.Support.ListAllTickets(ctx, status, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListStaffTickets200JSONResponse{Items: mapSlice(page.Items, toTicket), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetStaffTicket(
	ctx context.Context, request api.GetStaffTicketRequestObject,
) (api.GetStaffTicketResponseObject, error) {
	thread, err := s.Support.GetThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetStaffTicket200JSONResponse(toTicketThread(thread)), nil
}

func (s *Server) AnswerTicket(
	ctx context.Context, request api.AnswerTicketRequestObject,
) (api.AnswerTicketResponseObject, error) {
	thread, err := s.Staff.AnswerTicket(ctx, getStaffToken(ctx), request.ID, support.ReplyInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.AnswerTicket200JSONResponse(toTicketThread(thread)), nil
}

func (s *Server) CloseTicket(ctx context.Context, request api.CloseTicketRequestObject) (api.CloseTicketResponseObject, error) {
	thread, err := s.Staff.CloseTicket(ctx, getStaffToken(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CloseTicket200JSONResponse(toTicketThread(thread)), nil
}
