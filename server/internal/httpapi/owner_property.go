package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/property"
)

func (s *Server) ListOwnerProperties(
	ctx context.Context, request api.ListOwnerPropertiesRequestObject,
) (api.ListOwnerPropertiesResponseObject, error) {
	page, err := s.Properties.ListOwnerViews(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListOwnerProperties200JSONResponse{
		Items:      mapSlice(page.Items, func(view property.OwnerView) api.OwnerProperty { return s.toOwnerProperty(ctx, view) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) CreateProperty(
	ctx context.Context, request api.CreatePropertyRequestObject,
) (api.CreatePropertyResponseObject, error) {
	view, err := s.Properties.CreateDraft(ctx, getUserID(ctx), toPropertyInput(ctx, request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateProperty200JSONResponse(s.toOwnerProperty(ctx, view)), nil
}

func (s *Server) GetOwnerProperty(
	ctx context.Context, request api.GetOwnerPropertyRequestObject,
) (api.GetOwnerPropertyResponseObject, error) {
	view, err := s.Properties.GetOwnerView(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetOwnerProperty200JSONResponse(s.toOwnerProperty(ctx, view)), nil
}

func (s *Server) UpdateProperty(
	ctx context.Context, request api.UpdatePropertyRequestObject,
) (api.UpdatePropertyResponseObject, error) {
	view, err := s.Properties.Update(ctx, getUserID(ctx), request.ID, toPropertyInput(ctx, request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateProperty200JSONResponse(s.toOwnerProperty(ctx, view)), nil
}

func (s *Server) DeleteProperty(
	ctx context.Context, request api.DeletePropertyRequestObject,
) (api.DeletePropertyResponseObject, error) {
	return api.DeleteProperty204Response{}, s.Properties.Delete(ctx, getUserID(ctx), request.ID)
}

func (s *Server) PublishProperty(
	ctx context.Context, request api.PublishPropertyRequestObject,
) (api.PublishPropertyResponseObject, error) {
	view, err := s.Publishing.Publish(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.PublishProperty200JSONResponse(s.toOwnerProperty(ctx, view)), nil
}

func (s *Server) UnpublishProperty(
	ctx context.Context, request api.UnpublishPropertyRequestObject,
) (api.UnpublishPropertyResponseObject, error) {
	view, err := s.Publishing.Unpublish(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.UnpublishProperty200JSONResponse(s.toOwnerProperty(ctx, view)), nil
}
