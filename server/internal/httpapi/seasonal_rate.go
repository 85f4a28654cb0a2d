package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) CreateSeasonalRate(
	ctx context.Context, request api.CreateSeasonalRateRequestObject,
) (api.CreateSeasonalRateResponseObject, error) {
	body := request.Body
	rate, err := s.Calendar.CreateSeasonalRate(ctx, getUserID(ctx), model.SeasonalRate{
		PropertyID:  request.ID,
		DateRange:   model.DateRange{FromDate: body.FromDate, ToDate: body.ToDate},
		Label:       body.Label,
		Price:       body.Price,
		DayUsePrice: body.DayUsePrice,
		MinNights:   dereference(body.MinimumNights),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSeasonalRate200JSONResponse(toSeasonalRate(rate)), nil
}

func (s *Server) DeleteSeasonalRate(
	ctx context.Context, request api.DeleteSeasonalRateRequestObject,
) (api.DeleteSeasonalRateResponseObject, error) {
	return api.DeleteSeasonalRate204Response{}, s.Calendar.DeleteSeasonalRate(ctx, getUserID(ctx), request.ID)
}

func toSeasonalRate(rate model.SeasonalRate) api.SeasonalRate {
	return api.SeasonalRate{
		ID:            rate.ID,
		Label:         rate.Label,
		FromDate:      rate.FromDate,
		ToDate:        rate.ToDate,
		Price:         rate.Price,
		DayUsePrice:   rate.DayUsePrice,
		MinimumNights: toMinimumNights(rate.MinNights),
	}
}
