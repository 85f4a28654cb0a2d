package httpapi

import (
	"context"
	"slices"

	"areesh/server/api"
	"areesh/server/internal/booking"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

func (s *Server) toBooking(ctx context.Context, detail booking.Detail) api.Booking {
	result := api.Booking{
		ID:               detail.ID,
		Ref:              detail.Ref,
		Status:           api.BookingStatus(detail.Status),
		PropertyID:       detail.PropertyID,
		Property:         s.toPropertySummary(detail.Property),
		GuestID:          detail.GuestID,
		Guest:            api.BookingParty{ID: detail.GuestID, DisplayName: getGuestName(ctx, detail.Guest), Phone: omitZero(detail.Guest.Phone)},
		Owner:            api.BookingParty{ID: detail.OwnerID, DisplayName: getOwnerName(ctx, detail.Owner), Phone: omitZero(detail.Owner.Phone)},
		StayType:         api.StayType(detail.StayType),
		StartDate:        detail.StartDate,
		EndDate:          detail.EndDate,
		CheckInAt:        detail.CheckInAt,
		CheckOutAt:       detail.CheckOutAt,
		Guests:           detail.Guests,
		Note:             detail.Note,
		NightlyPrices:    mapSlice(detail.NightlyPrices, toNightlyPrice),
		Subtotal:         detail.Subtotal,
		ServiceFee:       detail.ServiceFee,
		Total:            detail.Total,
		OwnerEarnings:    detail.GetExpectedOwnerEarning(),
		CancelPolicy:     api.CancelPolicy(detail.CancelPolicy),
		RefundTiers:      mapSlice(detail.RefundTiers, toRefundTier),
		Rules:            toBookingRules(detail.Booking),
		HoldStartedAt:    detail.HoldStartedAt,
		HoldExpiresAt:    detail.HoldExpiresAt,
		RequestExpiresAt: detail.RequestExpiresAt,
		Payment:          toPayment(ctx, detail.Payment),
		Refund:           toRefund(detail.Refund),
		Timeline:         mapSlice(detail.Timeline, toBookingEvent),
		AllowedActions:   convertEnums[api.BookingAction](detail.AllowedActions),
		CreatedAt:        detail.CreatedAt,
	}
	if approval := detail.Approval; approval != nil {
		result.AreDatesFree, result.ApprovalHoldMinutes = &approval.AreDatesFree, new(int(approval.HoldDuration.Minutes()))
	}
	if review := detail.Review; review != nil {
		result.Review = &api.BookingReview{Stars: review.Stars, Text: review.Text}
	}
	if slices.Contains(detail.AllowedActions, booking.ActionReview) {
		result.ReviewDeadline = new(detail.GetReviewDeadline())
	}
	return result
}

func toBookingRules(stored model.Booking) api.HouseRules {
	return api.HouseRules{
		FamiliesOnly:    stored.FamiliesOnly,
		PartiesAllowed:  stored.PartiesAllowed,
		Text:            stored.HouseRules,
		SecurityDeposit: stored.SecurityDeposit,
	}
}

func toBookingEvent(event model.BookingEvent) api.BookingEvent {
	return api.BookingEvent{Kind: api.BookingEventKind(event.Kind), CreatedAt: event.CreatedAt}
}

func toPayment(ctx context.Context, payment *model.Payment) *api.Payment {
	if payment == nil {
		return nil
	}
	result := &api.Payment{
		ID:           payment.ID,
		Status:       api.PaymentStatus(payment.Status),
		Amount:       payment.Amount,
		Currency:     money.Currency,
		RefundAmount: payment.RefundAmount,
	}
	if payment.RefusalReason != "" {
		result.RefusalReason = new(i18n.Translate(getLocale(ctx), "payment.refusal."+string(payment.RefusalReason), nil))
	}
	return result
}

func toRefund(refund *model.Refund) *api.Refund {
	switch {
	case refund == nil:
		return nil
	case refund.CompletedAt == nil:
		return &api.Refund{Amount: refund.Amount, Status: api.RefundStatusPending}
	default:
		return &api.Refund{Amount: refund.Amount, Status: api.RefundStatusDone}
	}
}
