package httpapi

import (
	"context"

	"github.com/google/uuid"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/payout"
)

func (s *Server) SaveBankAccount(
	ctx context.Context, request api.SaveBankAccountRequestObject,
) (api.SaveBankAccountResponseObject, error) {
	input := payout.BankAccountInput{IBAN: request.Body.Iban, HolderName: request.Body.HolderName}
	account, err := s.Payouts.SaveBankAccount(ctx, getUserID(ctx), input)
	if err != nil {
		return nil, err
	}
	return api.SaveBankAccount200JSONResponse(toBankAccount(account)), nil
}

func (s *Server) GetPayoutSummary(
	ctx context.Context, _ api.GetPayoutSummaryRequestObject,
) (api.GetPayoutSummaryResponseObject, error) {
	summary, err := s.Payouts.GetSummary(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	response := api.GetPayoutSummary200JSONResponse{
		UpcomingAmount:  summary.Balance.UpcomingAmount,
		ScheduledAmount: summary.Balance.ScheduledAmount,
		PaidAmount:      summary.Balance.PaidAmount,
		Months:          mapSlice(summary.Months, toPayoutMonth),
	}
	if summary.BankAccount != nil {
		response.BankAccount = new(toBankAccount(*summary.BankAccount))
	}
	return response, nil
}

func (s *Server) ListPayouts(
	ctx context.Context, request api.ListPayoutsRequestObject,
) (api.ListPayoutsResponseObject, error) {
	page, err := s.Payouts.ListPayouts(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListPayouts200JSONResponse{Items: mapSlice(page.Items, toPayout), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetPayout(
	ctx context.Context, request api.GetPayoutRequestObject,
) (api.GetPayoutResponseObject, error) {
	detail, err := s.Payouts.GetPayout(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPayout200JSONResponse{
		Payout:   toPayout(detail.Payout),
		Bookings: mapSlice(detail.Bookings, toPayoutBooking),
	}, nil
}

func toBankAccount(account model.BankAccount) api.BankAccount {
	return api.BankAccount{Iban: account.BankDetails.MaskedIBAN, HolderName: account.BankDetails.HolderName}
}

func toPayout(row model.Payout) api.Payout {
	return api.Payout{
		ID:         row.ID,
		Amount:     row.Amount,
		Status:     api.PayoutStatus(row.Status),
		BookingIds: mapSlice(row.Items, func(item model.PayoutItem) uuid.UUID { return item.BookingID }),
		Iban:       row.BankDetails.MaskedIBAN,
		CreatedAt:  row.CreatedAt,
		PaidAt:     row.PaidAt,
	}
}

func toPayoutMonth(month payout.MonthTotal) api.PayoutMonth {
	return api.PayoutMonth{Month: month.FirstDate, PaidAmount: month.PaidAmount, ScheduledAmount: month.ScheduledAmount}
}

func toPayoutBooking(earning payout.BookingEarning) api.PayoutBooking {
	names := model.Property{NameAr: earning.PropertyNameAr, NameEn: earning.PropertyNameEn}
	return api.PayoutBooking{
		ID:             earning.BookingID,
		Ref:            earning.Ref,
		PropertyNameAr: names.GetName(model.LocaleArabic),
		PropertyNameEn: names.GetName(model.LocaleEnglish),
		StartDate:      earning.StartDate,
		EndDate:        earning.EndDate,
		Amount:         earning.Amount,
	}
}
