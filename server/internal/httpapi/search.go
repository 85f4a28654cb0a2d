package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/search"
)

func (s *Server) SearchProperties(
	ctx context.Context, request api.SearchPropertiesRequestObject,
) (api.SearchPropertiesResponseObject, error) {
	params := request.Params
	filter := toFilter(ctx, filterParams{
		params.Q, params.Type, params.Governorate, params.Wilayat, params.StartDate, params.EndDate, params.StayType,
		params.Guests, params.MinPrice, params.MaxPrice, params.Amenities, params.MinRating, params.FamiliesOnly,
		params.MinBedrooms,
	})
	order := search.Order{Sort: search.Sort(dereference(params.Sort)), Lat: params.Lat, Lng: params.Lng}
	page, err := s.Search.ListCards(ctx, filter, order, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.SearchProperties200JSONResponse{Items: mapSlice(page.Items, s.toPropertyCard), NextCursor: page.NextCursor}, nil
}

func (s *Server) CountProperties(
	ctx context.Context, request api.CountPropertiesRequestObject,
) (api.CountPropertiesResponseObject, error) {
	count, err := s.Search.CountMatches(ctx, toFilter(ctx, filterParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.CountProperties200JSONResponse{Count: count.Value, IsCapped: count.IsCapped}, nil
}

func (s *Server) ListMapPins(ctx context.Context, request api.ListMapPinsRequestObject) (api.ListMapPinsResponseObject, error) {
	params := request.Params
	viewport := search.Viewport{South: params.South, West: params.West, North: params.North, East: params.East}
	filter := toFilter(ctx, filterParams{
		params.Q, params.Type, params.Governorate, params.Wilayat, params.StartDate, params.EndDate, params.StayType,
		params.Guests, params.MinPrice, params.MaxPrice, params.Amenities, params.MinRating, params.FamiliesOnly,
		params.MinBedrooms,
	})
	pins, err := s.Search.ListPins(ctx, filter, viewport)
	if err != nil {
		return nil, err
	}
	return api.ListMapPins200JSONResponse{Items: mapSlice(pins, func(pin search.Pin) api.MapPin { return api.MapPin(pin) })}, nil
}

func (s *Server) ListPropertiesByID(
	ctx context.Context, request api.ListPropertiesByIDRequestObject,
) (api.ListPropertiesByIDResponseObject, error) {
	params := request.Params
	cards, err := s.Search.ListCardsByID(ctx, params.Ids, toFilter(ctx, filterParams{
		StartDate: params.StartDate, EndDate: params.EndDate, StayType: params.StayType, Guests: params.Guests,
	}))
	if err != nil {
		return nil, err
	}
	return api.ListPropertiesByID200JSONResponse{Items: mapSlice(cards, s.toComparedProperty)}, nil
}

// filterParams holds the parameters that the search operations share. The
// generator repeats them in each operation's type. A literal without field
// names stops compiling when a filter is added, so no operation ignores it.
type filterParams api.CountPropertiesParams

func toFilter(ctx context.Context, params filterParams) search.Filter {
	return search.Filter{
		Text:         dereference(params.Q),
		Types:        convertEnums[model.PropertyType](dereference(params.Type)),
		Governorate:  string(dereference(params.Governorate)),
		Wilayat:      dereference(params.Wilayat),
		StartDate:    dereference(params.StartDate).Date,
		EndDate:      dereference(params.EndDate).Date,
		StayType:     model.StayType(dereference(params.StayType)),
		ViewerID:     getUserID(ctx),
		GuestCount:   dereference(params.Guests),
		MinPrice:     dereference(params.MinPrice),
		MaxPrice:     params.MaxPrice,
		Amenities:    convertEnums[string](dereference(params.Amenities)),
		MinRating:    dereference(params.MinRating),
		FamiliesOnly: dereference(params.FamiliesOnly),
		MinBedrooms:  dereference(params.MinBedrooms),
	}
}

func (s *Server) toPropertyCard(card search.Card) api.PropertyCard {
	return api.PropertyCard{
		ID:                card.ID,
		Type:              api.PropertyType(card.Type),
		NameAr:            card.GetName(model.LocaleArabic),
		NameEn:            card.GetName(model.LocaleEnglish),
		Governorate:       api.Governorate(card.Governorate),
		Wilayat:           card.Wilayat,
		Capacity:          card.Capacity,
		PricingUnit:       api.PricingUnit(card.PricingUnit),
		Price:             card.Price,
		Stay:              toCardStay(card.Stay),
		RatingAvg:         card.RatingAvg,
		RatingCount:       card.RatingCount,
		IsLicenceVerified: card.IsLicenceVerified(),
		DistanceKm:        card.DistanceKm,
		Photos:            mapSlice(card.CardImages, s.toCardPhoto),
	}
}

func toCardStay(stay search.PricedStay) *api.CardStay {
	if stay == (search.PricedStay{}) {
		return nil
	}
	return &api.CardStay{
		StayType:  api.StayType(stay.StayType),
		StartDate: stay.StartDate,
		EndDate:   stay.EndDate,
		Total:     stay.CalculateTotal(),
	}
}

func (s *Server) toComparedProperty(card search.Card) api.ComparedProperty {
	return api.ComparedProperty{
		Card:         s.toPropertyCard(card),
		Amenities:    convertEnums[api.Amenity](card.Amenities),
		BedroomCount: card.BedroomCount,
		FamiliesOnly: card.FamiliesOnly,
	}
}
