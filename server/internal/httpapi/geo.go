package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/geo"
	"areesh/server/internal/lexicon"
	"areesh/server/internal/property"
)

func (*Server) GetAddress(ctx context.Context, request api.GetAddressRequestObject) (api.GetAddressResponseObject, error) {
	wilayats, err := property.ListNearestWilayats(request.Params.Lat, request.Params.Lng)
	if err != nil {
		return nil, err
	}
	return api.GetAddress200JSONResponse{
		Governorate: api.Governorate(wilayats[0].Governorate.Code),
		Wilayat:     wilayats[0].Code,
		Address:     property.FormatAddress(wilayats[0], getLocale(ctx)),
		NearestWilayats: mapSlice(wilayats, func(wilayat geo.Wilayat) api.Location {
			return api.Location{Governorate: api.Governorate(wilayat.Governorate.Code), Wilayat: &wilayat.Code}
		}),
	}, nil
}

func (*Server) ListLocationSuggestions(
	_ context.Context, request api.ListLocationSuggestionsRequestObject,
) (api.ListLocationSuggestionsResponseObject, error) {
	locations := lexicon.SuggestLocations(dereference(request.Params.Q))
	return api.ListLocationSuggestions200JSONResponse{
		Items: mapSlice(locations, func(location lexicon.Location) api.Location {
			return api.Location{Governorate: api.Governorate(location.Governorate), Wilayat: omitZero(location.Wilayat)}
		}),
	}, nil
}
