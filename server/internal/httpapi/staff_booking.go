package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/payment"
)

func (s *Server) FindBooking(ctx context.Context, request api.FindBookingRequestObject) (api.FindBookingResponseObject, error) {
	detail, err := s.Bookings.FindByRef(ctx, request.Params.Ref)
	if err != nil {
		return nil, err
	}
	return api.FindBooking200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) CancelBookingAsStaff(
	ctx context.Context, request api.CancelBookingAsStaffRequestObject,
) (api.CancelBookingAsStaffResponseObject, error) {
	detail, err := s.Staff.CancelBooking(ctx, getStaffToken(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelBookingAsStaff200JSONResponse(s.toBooking(ctx, detail)), nil
}

func (s *Server) ListFailedRefunds(
	ctx context.Context, request api.ListFailedRefundsRequestObject,
) (api.ListFailedRefundsResponseObject, error) {
	page, err := s.Payments.ListFailedRefunds(ctx, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListFailedRefunds200JSONResponse{Items: mapSlice(page.Items, toFailedRefund), NextCursor: page.NextCursor}, nil
}

func toFailedRefund(refund payment.FailedRefund) api.FailedRefund {
	return api.FailedRefund{
		ID:           refund.ID,
		BookingID:    refund.BookingID,
		BookingRef:   refund.BookingRef,
		Amount:       refund.Amount,
		AttemptCount: refund.FailureCount,
		LastError:    refund.LastError,
		CreatedAt:    refund.CreatedAt,
	}
}
