package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
)

func (s *Server) GetAvailability(ctx context.Context, request api.GetAvailabilityRequestObject) (api.GetAvailabilityResponseObject, error) {
	dateRange := toDateRange(request.Params.FromDate, request.Params.ToDate)
	availability, err := s.Calendar.GetAvailability(ctx, getUserID(ctx), request.ID, dateRange)
	if err != nil {
		return nil, err
	}
	return api.GetAvailability200JSONResponse{
		UnavailableDates: availability.UnavailableDates,
		Prices:           mapSlice(availability.PriceList.ListDatePrices(dateRange), toDatePrice),
	}, nil
}

func (s *Server) GetQuote(ctx context.Context, request api.GetQuoteRequestObject) (api.GetQuoteResponseObject, error) {
	params := request.Params
	stay := toStay(params.StayType, params.StartDate.Date, params.EndDate.Date)
	quote, err := s.Calendar.GetQuote(ctx, getUserID(ctx), request.ID, stay, dereference(params.Guests))
	if err != nil {
		return nil, err
	}
	return api.GetQuote200JSONResponse{
		StayType:      api.StayType(quote.StayType),
		NightlyPrices: mapSlice(quote.NightlyPrices, toNightlyPrice),
		Subtotal:      quote.Subtotal,
		ServiceFee:    quote.ServiceFee,
		Total:         quote.Total,
		CheckInAt:     quote.CheckInAt,
		CheckOutAt:    quote.CheckOutAt,
		CancelPolicy:  api.CancelPolicy(quote.CancelPolicy),
		RefundTiers:   mapSlice(quote.RefundTiers, toRefundTier),
	}, nil
}

func (s *Server) ListAlternativeDates(
	ctx context.Context, request api.ListAlternativeDatesRequestObject,
) (api.ListAlternativeDatesResponseObject, error) {
	stay := toStay(request.Params.StayType, request.Params.StartDate.Date, request.Params.EndDate.Date)
	alternatives, err := s.Calendar.ListAlternativeStays(ctx, getUserID(ctx), request.ID, stay)
	if err != nil {
		return nil, err
	}
	return api.ListAlternativeDates200JSONResponse{Items: mapSlice(alternatives, func(alternative model.Stay) api.DateRange {
		return api.DateRange{StartDate: alternative.StartDate, EndDate: alternative.EndDate}
	})}, nil
}

func toDateRange(fromDate, toDate api.QueryDate) model.DateRange {
	return model.DateRange{FromDate: fromDate.Date, ToDate: toDate.Date}
}

func toDatePrice(price pricing.DatePrice) api.DatePrice {
	return api.DatePrice{
		Date:          price.Date,
		Price:         price.Price,
		DayUsePrice:   price.DayUsePrice,
		MinimumNights: toMinimumNights(price.MinNights),
	}
}

// toMinimumNights omits the minimum that every overnight stay meets.
func toMinimumNights(minNights int) *int {
	if minNights <= 1 {
		return nil
	}
	return &minNights
}

func toNightlyPrice(price model.NightlyPrice) api.NightlyPrice {
	return api.NightlyPrice{Date: price.Date, Price: price.Price, Kind: api.RateKind(price.Kind), Label: omitZero(price.Label)}
}

func toRefundTier(tier pricing.RefundTier) api.RefundTier {
	return api.RefundTier{Until: tier.Until, RefundAmount: tier.RefundAmount}
}
