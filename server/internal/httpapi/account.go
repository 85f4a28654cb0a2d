package httpapi

import (
	"context"

	"areesh/server/api"
)

func (s *Server) GetDeletionCheck(
	ctx context.Context, _ api.GetDeletionCheckRequestObject,
) (api.GetDeletionCheckResponseObject, error) {
	check, err := s.Accounts.CheckDeletion(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetDeletionCheck200JSONResponse{
		BlockingBookings:      s.toBookingSummaries(ctx, check.BlockingBookings),
		OwedAmount:            check.OwedAmount,
		IsBankAccountRequired: check.IsBankAccountRequired,
	}, nil
}

func (s *Server) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

func (s *Server) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	export, err := s.Accounts.ExportData(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ExportMyData200JSONResponse(export), nil
}
