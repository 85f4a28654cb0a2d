package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/booking"
	"areesh/server/internal/model"
)

func (s *Server) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	params := request.Params
	page, err := s.Bookings.ListGuestBookings(
		ctx, getUserID(ctx), booking.Group(dereference(params.Group)), toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListBookings200JSONResponse{Items: s.toBookingSummaries(ctx, page.Items), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListOwnerBookings(
	ctx context.Context, request api.ListOwnerBookingsRequestObject,
) (api.ListOwnerBookingsResponseObject, error) {
	params := request.Params
	page, err := s.Bookings.ListOwnerBookings(
		ctx, getUserID(ctx), params.PropertyID, booking.Group(dereference(params.Group)), toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListOwnerBookings200JSONResponse{Items: s.toBookingSummaries(ctx, page.Items), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetOwnerDashboard(
	ctx context.Context, _ api.GetOwnerDashboardRequestObject,
) (api.GetOwnerDashboardResponseObject, error) {
	dashboard, err := s.Bookings.GetDashboard(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetOwnerDashboard200JSONResponse{
		Today:            dashboard.Today,
		PendingRequests:  s.toBookingSummaries(ctx, dashboard.PendingRequests),
		Arrivals:         s.toBookingSummaries(ctx, dashboard.Arrivals),
		ExternalArrivals: mapSlice(dashboard.ExternalArrivals, toExternalArrival),
	}, nil
}

func (s *Server) toBookingSummaries(ctx context.Context, summaries []booking.Summary) []api.BookingSummary {
	return mapSlice(summaries, func(summary booking.Summary) api.BookingSummary {
		return api.BookingSummary{
			ID:               summary.ID,
			Ref:              summary.Ref,
			Status:           api.BookingStatus(summary.Status),
			Property:         s.toPropertySummary(summary.Property),
			GuestName:        getGuestName(ctx, summary.Guest),
			StayType:         api.StayType(summary.StayType),
			StartDate:        summary.StartDate,
			EndDate:          summary.EndDate,
			CheckInAt:        summary.CheckInAt,
			Guests:           summary.Guests,
			Subtotal:         summary.Subtotal,
			Total:            summary.Total,
			HoldStartedAt:    summary.HoldStartedAt,
			HoldExpiresAt:    summary.HoldExpiresAt,
			RequestExpiresAt: summary.RequestExpiresAt,
			AllowedActions:   convertEnums[api.BookingAction](summary.AllowedActions),
		}
	})
}

func toExternalArrival(arrival booking.ExternalArrival) api.ExternalArrival {
	return api.ExternalArrival{
		Booking:        toExternalBooking(arrival.ExternalBooking),
		PropertyNameAr: arrival.Property.GetName(model.LocaleArabic),
		PropertyNameEn: arrival.Property.GetName(model.LocaleEnglish),
	}
}
