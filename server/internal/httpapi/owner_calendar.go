package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/calendar"
)

func (s *Server) GetOwnerCalendar(
	ctx context.Context, request api.GetOwnerCalendarRequestObject,
) (api.GetOwnerCalendarResponseObject, error) {
	dateRange := toDateRange(request.Params.FromDate, request.Params.ToDate)
	result, err := s.Calendar.GetOwnerCalendar(ctx, getUserID(ctx), request.ID, dateRange)
	if err != nil {
		return nil, err
	}
	return api.GetOwnerCalendar200JSONResponse{
		Prices:           mapSlice(result.Prices, toDatePrice),
		BlockedDates:     result.BlockedDates,
		Bookings:         toCalendarBookings(ctx, result.Bookings),
		ExternalBookings: mapSlice(result.ExternalBookings, toExternalBooking),
		SeasonalRates:    mapSlice(result.SeasonalRates, toSeasonalRate),
	}, nil
}

func (s *Server) BlockDays(ctx context.Context, request api.BlockDaysRequestObject) (api.BlockDaysResponseObject, error) {
	dateRange := toDateRange(request.Params.FromDate, request.Params.ToDate)
	return api.BlockDays204Response{}, s.Calendar.BlockDates(ctx, getUserID(ctx), request.ID, dateRange)
}

func (s *Server) UnblockDays(ctx context.Context, request api.UnblockDaysRequestObject) (api.UnblockDaysResponseObject, error) {
	dateRange := toDateRange(request.Params.FromDate, request.Params.ToDate)
	return api.UnblockDays204Response{}, s.Calendar.UnblockDates(ctx, getUserID(ctx), request.ID, dateRange)
}

func toCalendarBookings(ctx context.Context, bookings []calendar.OccupyingBooking) []api.CalendarBooking {
	return mapSlice(bookings, func(booking calendar.OccupyingBooking) api.CalendarBooking {
		occupiedRange := booking.GetOccupiedRange()
		return api.CalendarBooking{
			ID:        booking.ID,
			Status:    api.BookingStatus(booking.Status),
			GuestName: getGuestName(ctx, booking.Guest),
			FromDate:  occupiedRange.FromDate,
			ToDate:    occupiedRange.ToDate,
		}
	})
}
