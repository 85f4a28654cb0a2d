package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) CreateExternalBooking(
	ctx context.Context, request api.CreateExternalBookingRequestObject,
) (api.CreateExternalBookingResponseObject, error) {
	booking, err := s.Calendar.CreateExternalBooking(ctx, getUserID(ctx), request.ID, toExternalBookingModel(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateExternalBooking200JSONResponse(toExternalBooking(booking)), nil
}

func (s *Server) UpdateExternalBooking(
	ctx context.Context, request api.UpdateExternalBookingRequestObject,
) (api.UpdateExternalBookingResponseObject, error) {
	booking, err := s.Calendar.UpdateExternalBooking(ctx, getUserID(ctx), request.ID, toExternalBookingModel(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateExternalBooking200JSONResponse(toExternalBooking(booking)), nil
}

func (s *Server) DeleteExternalBooking(
	ctx context.Context, request api.DeleteExternalBookingRequestObject,
) (api.DeleteExternalBookingResponseObject, error) {
	return api.DeleteExternalBooking204Response{}, s.Calendar.DeleteExternalBooking(ctx, getUserID(ctx), request.ID)
}

func toExternalBookingModel(input api.ExternalBookingInput) model.ExternalBooking {
	return model.ExternalBooking{
		DateRange: model.DateRange{FromDate: input.FromDate, ToDate: input.ToDate},
		GuestName: input.GuestName,
		Phone:     dereference(input.Phone),
		Amount:    input.Amount,
		Note:      dereference(input.Note),
	}
}

func toExternalBooking(booking model.ExternalBooking) api.ExternalBooking {
	return api.ExternalBooking{
		ID:         booking.ID,
		PropertyID: booking.PropertyID,
		FromDate:   booking.FromDate,
		ToDate:     booking.ToDate,
		GuestName:  booking.GuestName,
		Phone:      omitZero(booking.Phone),
		Amount:     booking.Amount,
		Note:       booking.Note,
	}
}
