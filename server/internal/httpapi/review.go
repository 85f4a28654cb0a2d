package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/review"
)

func (s *Server) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	created, err := s.Reviews.CreateReview(ctx, getUserID(ctx), request.ID, review.Input(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateReview200JSONResponse(toReview(ctx, created)), nil
}

func (s *Server) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	page, err := s.Reviews.ListReviews(ctx, request.ID, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item review.AuthoredReview) api.Review { return toReview(ctx, item) })
	return api.ListReviews200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetRatingSummary(
	ctx context.Context, request api.GetRatingSummaryRequestObject,
) (api.GetRatingSummaryResponseObject, error) {
	rating, err := s.Reviews.GetRating(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetRatingSummary200JSONResponse{
		RatingAvg:    rating.Average,
		RatingCount:  rating.Count,
		Distribution: mapSlice(rating.Distribution, func(entry review.StarCount) api.StarCount { return api.StarCount(entry) }),
	}, nil
}

func toReview(ctx context.Context, item review.AuthoredReview) api.Review {
	return api.Review{
		ID:         item.ID,
		AuthorName: getGuestName(ctx, item.Author),
		Stars:      item.Stars,
		Text:       item.Text,
		CreatedAt:  item.CreatedAt,
	}
}
