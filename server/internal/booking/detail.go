package booking

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/calendar"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/payment"
	"areesh/server/internal/pricing"
)

// Detail is a booking as one viewer may see it now. Its Timeline includes the refund events.
type Detail struct {
	Summary

	// RefundTiers is empty once the booking has ended.
	RefundTiers []pricing.RefundTier
	// Approval is set while the booking is requested.
	Approval *ApprovalTerms
	Payment  *model.Payment
	Refund   *model.Refund
	Review   *model.Review
}

// ApprovalTerms is what an owner needs to know before approving a request.
type ApprovalTerms struct {
	AreDatesFree bool
	HoldDuration time.Duration
}

// GetBooking returns a booking to its guest or owner.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	return s.findDetail(db, filterByParticipant(db, userID).Where("bookings.id = ?", bookingID), userID)
}

// FindByRef returns any booking to staff, by its reference as a user typed it.
func (s *Service) FindByRef(ctx context.Context, ref string) (Detail, error) {
	db := s.DB.WithContext(ctx)
	return s.findDetail(db, db.Where("ref = ?", normalize.Code(normalize.Line(ref))), uuid.Nil)
}

// findDetail returns the booking that query selects. viewerID is uuid.Nil for staff.
func (s *Service) findDetail(db, query *gorm.DB, viewerID uuid.UUID) (Detail, error) {
	booking, err := database.FindOne[model.Booking](query)
	if err != nil {
		return Detail{}, err
	}
	return s.loadDetail(db, booking, viewerID)
}

func bindDetailColumns(summary *Summary) database.Columns {
	return bindRelatedColumns(summary).Merge(database.Columns{
		{"guest.phone", &summary.Guest.Phone}, {"owner.phone", &summary.Owner.Phone}, {"owner.display_name", &summary.Owner.DisplayName},
	})
}

func (s *Service) loadDetail(db *gorm.DB, booking model.Booking, viewerID uuid.UUID) (Detail, error) {
	summary, err := database.ScanOne(joinRelations(db).Where("bookings.id = ?", booking.ID), bindDetailColumns)
	if err != nil {
		return Detail{}, err
	}
	summary.Booking = booking
	now := s.Clock.Now()
	prepareSummary(&summary, viewerID, now)
	detail := Detail{Summary: summary}
	if detail.IsUnpaid() || detail.Status == model.BookingStatusConfirmed {
		detail.RefundTiers = pricing.ListRefundTiers(detail.CancelPolicy, detail.Subtotal, detail.CheckInAt, now)
	}
	for _, load := range []func(*gorm.DB, *Detail) error{s.loadApprovalTerms, loadPayment, loadRefund, loadReview} {
		if err := load(db, &detail); err != nil {
			return Detail{}, err
		}
	}
	hidePrivateFields(&detail, viewerID)
	return detail, nil
}

func (s *Service) loadApprovalTerms(db *gorm.DB, detail *Detail) error {
	if detail.Status != model.BookingStatusRequested {
		return nil
	}
	unavailableDates, err := calendar.ListUnavailableDates(db, uuid.Nil, detail.PropertyID, detail.GetOccupiedRange())
	detail.Approval = &ApprovalTerms{AreDatesFree: len(unavailableDates) == 0, HoldDuration: s.ApprovalHoldDuration}
	return err
}

func loadPayment(db *gorm.DB, detail *Detail) error {
	latestPayment, err := payment.FindLatest(db, detail.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	detail.Payment = &latestPayment
	return err
}

func loadRefund(db *gorm.DB, detail *Detail) error {
	if detail.Payment == nil || detail.Payment.RefundAmount == 0 {
		return nil
	}
	refund, err := database.FindOne[model.Refund](db.Where("payment_id = ?", detail.Payment.ID))
	if err != nil {
		return err
	}
	detail.Refund = &refund
	detail.Timeline = append(detail.Timeline, model.BookingEvent{Kind: model.BookingEventRefundRequested, CreatedAt: refund.CreatedAt})
	if refund.CompletedAt != nil {
		detail.Timeline = append(detail.Timeline, model.BookingEvent{Kind: model.BookingEventRefundDone, CreatedAt: *refund.CompletedAt})
	}
	slices.SortStableFunc(detail.Timeline, func(first, second model.BookingEvent) int {
		return first.CreatedAt.Compare(second.CreatedAt)
	})
	return nil
}

func loadReview(db *gorm.DB, detail *Detail) error {
	if !detail.IsReviewed {
		return nil
	}
	review, err := database.FindOne[model.Review](db.Where("booking_id = ?", detail.ID))
	detail.Review = &review
	return err
}

func hidePrivateFields(detail *Detail, viewerID uuid.UUID) {
	if detail.Status != model.BookingStatusConfirmed {
		detail.Guest.Phone, detail.Owner.Phone = "", ""
	}
	if detail.Payment != nil && viewerID == detail.OwnerID {
		detail.Payment.RefusalReason = ""
	}
}
