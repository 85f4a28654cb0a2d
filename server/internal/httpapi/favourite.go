package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/favourite"
	"areesh/server/internal/search"
)

func (s *Server) ListFavourites(
	ctx context.Context, request api.ListFavouritesRequestObject,
) (api.ListFavouritesResponseObject, error) {
	page, err := s.Favourites.ListProperties(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	cards := mapSlice(page.Items, func(saved favourite.SavedProperty) api.PropertyCard {
		return s.toPropertyCard(search.Card{Property: saved.Property, Price: saved.FromPrice})
	})
	return api.ListFavourites200JSONResponse{Items: cards, NextCursor: page.NextCursor}, nil
}

func (s *Server) ListFavouriteIds(
	ctx context.Context, _ api.ListFavouriteIdsRequestObject,
) (api.ListFavouriteIdsResponseObject, error) {
	propertyIDs, err := s.Favourites.ListPropertyIDs(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListFavouriteIds200JSONResponse{PropertyIds: propertyIDs}, nil
}

func (s *Server) AddFavourite(ctx context.Context, request api.AddFavouriteRequestObject) (api.AddFavouriteResponseObject, error) {
	return api.AddFavourite204Response{}, s.Favourites.Add(ctx, getUserID(ctx), request.ID)
}

func (s *Server) RemoveFavourite(
	ctx context.Context, request api.RemoveFavouriteRequestObject,
) (api.RemoveFavouriteResponseObject, error) {
	return api.RemoveFavourite204Response{}, s.Favourites.Remove(ctx, getUserID(ctx), request.ID)
}
