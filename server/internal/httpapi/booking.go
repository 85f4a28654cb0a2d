package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/booking"
	"areesh/server/internal/model"
)

func (s *Server) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	body := request.Body
	detail, err := s.Bookings.CreateBooking(ctx, booking.Input{
		GuestID:       getUserID(ctx),
		PropertyID:    body.PropertyID,
		Stay:          toStay(body.StayType, body.StartDate, body.EndDate),
		Guests:        body.Guests,
		Note:          dereference(body.Note),
		ExpectedTotal: body.ExpectedTotal,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	detail, err := s.Bookings.GetBooking(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) ApproveBooking(ctx context.Context, request api.ApproveBookingRequestObject) (api.ApproveBookingResponseObject, error) {
	detail, err := s.Bookings.ApproveBooking(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ApproveBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) DeclineBooking(ctx context.Context, request api.DeclineBookingRequestObject) (api.DeclineBookingResponseObject, error) {
	detail, err := s.Bookings.DeclineBooking(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeclineBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) GetRefundQuote(ctx context.Context, request api.GetRefundQuoteRequestObject) (api.GetRefundQuoteResponseObject, error) {
	quote, err := s.Bookings.GetRefundQuote(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetRefundQuote200JSONResponse{
		Status:       api.BookingStatus(quote.Status),
		PaidAmount:   quote.PaidAmount,
		RefundAmount: quote.RefundAmount,
	}, nil
}

func (s *Server) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	expectedStatus := model.BookingStatus(request.Body.ExpectedStatus)
	detail, err := s.Bookings.CancelBooking(ctx, getUserID(ctx), request.ID, expectedStatus, request.Body.ExpectedRefundAmount)
	if err != nil {
		return nil, err
	}
	return api.CancelBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

// toStay leaves the type empty if the request omits it, which selects the listing's default.
func toStay(stayType *api.StayType, startDate, endDate model.Date) model.Stay {
	return model.Stay{StayType: model.StayType(dereference(stayType)), StartDate: startDate, EndDate: endDate}
}
