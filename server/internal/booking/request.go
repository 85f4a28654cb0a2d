package booking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

const (
	requestTimeout = 24 * time.Hour
	// Without this interval, a guest who keeps replacing a request sends the owner an SMS each time.
	minRequestSMSInterval = time.Hour
)

// ApproveBooking accepts a request and holds its dates, or fails with calendar.ErrDatesUnavailable.
func (s *Service) ApproveBooking(ctx context.Context, ownerID, bookingID uuid.UUID) (Detail, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		booking, err := findOwnerBooking(tx, ownerID, bookingID)
		if err != nil {
			return err
		}
		// The guest's lock protects their hold limit, and precedes the property's in the lock order.
		if _, err := database.LockByID[model.User](tx, booking.GuestID); err != nil {
			return err
		}
		return lockAndUpdate(tx, bookingID, s.approveRequest)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetBooking(ctx, ownerID, bookingID)
}

// DeclineBooking refuses a request.
func (s *Service) DeclineBooking(ctx context.Context, ownerID, bookingID uuid.UUID) (Detail, error) {
	if _, err := findOwnerBooking(s.DB.WithContext(ctx), ownerID, bookingID); err != nil {
		return Detail{}, err
	}
	if err := s.updateBooking(ctx, bookingID, s.declineRequest); err != nil {
		return Detail{}, err
	}
	return s.GetBooking(ctx, ownerID, bookingID)
}

func findOwnerBooking(db *gorm.DB, ownerID, bookingID uuid.UUID) (model.Booking, error) {
	return database.FindByID[model.Booking](db.Where("owner_id = ?", ownerID), bookingID)
}

func (s *Service) sendRequest(tx *gorm.DB, booking *model.Booking, requestCount int) error {
	if requestCount >= maxRequestCount {
		return ErrRequestLimit.WithDetail("guest %s has %d open requests", booking.GuestID, requestCount)
	}
	deadlines := []time.Time{tx.NowFunc().Add(requestTimeout), booking.StartDate.AddDays(1).In(model.Muscat).UTC()}
	booking.RequestExpiresAt = new(slices.MinFunc(deadlines, time.Time.Compare))
	if err := s.applyEvent(tx, booking, model.BookingEventRequested); err != nil {
		return err
	}
	recentRequestIDs, err := listBookingIDs(tx.
		Where("guest_id = ? AND owner_id = ? AND id <> ?", booking.GuestID, booking.OwnerID, booking.ID).
		Where("request_expires_at IS NOT NULL AND created_at > ?", booking.CreatedAt.Add(-minRequestSMSInterval)))
	if err != nil {
		return err
	}
	ownerInput := notification.NewOwnerInput(*booking, notification.BookingRequested)
	ownerInput.SendSMS = len(recentRequestIDs) == 0
	return s.sendNotifications(tx, ownerInput)
}

func (s *Service) approveRequest(tx *gorm.DB, booking *model.Booking) error {
	if booking.Status == model.BookingStatusRequested && !canApprove(*booking, s.Clock.Now()) {
		return ErrRequestExpired.WithDetail("request %s is past its deadline or the booking cutoff", booking.ID)
	}
	if err := s.startHold(tx, booking, model.BookingEventApproved, s.ApprovalHoldDuration); err != nil {
		return err
	}
	holdIDs, err := listBookingIDs(tx.Where("guest_id = ? AND status = 'awaiting_payment'", booking.GuestID))
	if err != nil {
		return err
	}
	if len(holdIDs) > maxHoldCount {
		return ErrGuestAtHoldLimit.WithDetail("guest %s would have %d unpaid holds", booking.GuestID, len(holdIDs))
	}
	guestInput := notification.NewGuestInput(*booking, notification.BookingApproved)
	guestInput.Deadline, guestInput.SendSMS = *booking.HoldExpiresAt, true
	return s.sendNotifications(tx, guestInput)
}

func (s *Service) declineRequest(tx *gorm.DB, booking *model.Booking) error {
	if err := s.applyEvent(tx, booking, model.BookingEventDeclined); err != nil {
		return err
	}
	return s.sendNotifications(tx, notification.NewGuestInput(*booking, notification.BookingDeclined))
}

// declineOverlappingRequests declines the requests that confirmed has made impossible to approve.
func (s *Service) declineOverlappingRequests(tx *gorm.DB, confirmed model.Booking) error {
	requests := tx.Where("owner_id = ? AND property_id = ? AND status = 'requested'", confirmed.OwnerID, confirmed.PropertyID)
	return lockAndUpdateAll(tx, requests, func(tx *gorm.DB, request *model.Booking) error {
		if !request.GetOccupiedRange().Overlaps(confirmed.GetOccupiedRange()) {
			return nil
		}
		return s.declineRequest(tx, request)
	})
}
