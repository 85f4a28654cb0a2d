package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) GetServerTime(context.Context, api.GetServerTimeRequestObject) (api.GetServerTimeResponseObject, error) {
	now := s.Clock.Now()
	return api.GetServerTime200JSONResponse{Now: now.UTC(), Today: model.GetMuscatDate(now)}, nil
}
