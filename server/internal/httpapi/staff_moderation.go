package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) HideReview(ctx context.Context, request api.HideReviewRequestObject) (api.HideReviewResponseObject, error) {
	return api.HideReview204Response{}, s.Staff.HideReview(ctx, getStaffToken(ctx), request.ID)
}

func (s *Server) RestoreReview(
	ctx context.Context, request api.RestoreReviewRequestObject,
) (api.RestoreReviewResponseObject, error) {
	return api.RestoreReview204Response{}, s.Staff.RestoreReview(ctx, getStaffToken(ctx), request.ID)
}

func (s *Server) SuspendProperty(
	ctx context.Context, request api.SuspendPropertyRequestObject,
) (api.SuspendPropertyResponseObject, error) {
	return api.SuspendProperty204Response{}, s.Staff.SuspendProperty(ctx, getStaffToken(ctx), request.ID)
}

func (s *Server) RestoreProperty(
	ctx context.Context, request api.RestorePropertyRequestObject,
) (api.RestorePropertyResponseObject, error) {
	return api.RestoreProperty204Response{}, s.Staff.RestoreProperty(ctx, getStaffToken(ctx), request.ID)
}

func (s *Server) VerifyLicence(
	ctx context.Context, request api.VerifyLicenceRequestObject,
) (api.VerifyLicenceResponseObject, error) {
	return api.VerifyLicence204Response{}, s.Staff.VerifyLicence(ctx, getStaffToken(ctx), request.ID, request.Body.LicenceNumber)
}

func (s *Server) ListAuditEntries(
	ctx context.Context, request api.ListAuditEntriesRequestObject,
) (api.ListAuditEntriesResponseObject, error) {
	page, err := s.Staff.ListAuditEntries(ctx, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListAuditEntries200JSONResponse{Items: mapSlice(page.Items, toAuditEntry), NextCursor: page.NextCursor}, nil
}

func toAuditEntry(entry model.AuditEntry) api.AuditEntry {
	return api.AuditEntry{
		ID:        entry.ID,
		StaffName: entry.StaffName,
		Action:    entry.Action,
		TargetID:  entry.TargetID,
		CreatedAt: entry.CreatedAt,
	}
}
