package httpapi

import (
	"bytes"
	"context"
	"mime"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) ListPayoutBatches(
	ctx context.Context, request api.ListPayoutBatchesRequestObject,
) (api.ListPayoutBatchesResponseObject, error) {
	page, err := s.Payouts.ListBatches(ctx, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListPayoutBatches200JSONResponse{Items: mapSlice(page.Items, toPayoutBatch), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreatePayoutBatch(
	ctx context.Context, _ api.CreatePayoutBatchRequestObject,
) (api.CreatePayoutBatchResponseObject, error) {
	batch, err := s.Staff.CreatePayoutBatch(ctx, getStaffToken(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreatePayoutBatch200JSONResponse(toPayoutBatch(batch)), nil
}

func (s *Server) DownloadPayoutBatch(
	ctx context.Context, request api.DownloadPayoutBatchRequestObject,
) (api.DownloadPayoutBatchResponseObject, error) {
	file, err := s.Staff.ExportPayoutBatch(ctx, getStaffToken(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.DownloadPayoutBatch200TextCsvResponse{
		Body: bytes.NewReader(file.Content),
		Headers: api.DownloadPayoutBatch200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}),
		},
	}, nil
}

func (s *Server) MarkPayoutPaid(
	ctx context.Context, request api.MarkPayoutPaidRequestObject,
) (api.MarkPayoutPaidResponseObject, error) {
	payout, err := s.Staff.MarkPayoutPaid(ctx, getStaffToken(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.MarkPayoutPaid200JSONResponse(toPayout(payout)), nil
}

func (s *Server) MarkPayoutFailed(
	ctx context.Context, request api.MarkPayoutFailedRequestObject,
) (api.MarkPayoutFailedResponseObject, error) {
	payout, err := s.Staff.MarkPayoutFailed(ctx, getStaffToken(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.MarkPayoutFailed200JSONResponse(toPayout(payout)), nil
}

func toPayoutBatch(batch model.PayoutBatch) api.PayoutBatch {
	return api.PayoutBatch{
		ID:          batch.ID,
		Number:      batch.Number,
		PayoutCount: batch.PayoutCount,
		Amount:      batch.Amount,
		CreatedAt:   batch.CreatedAt,
	}
}
