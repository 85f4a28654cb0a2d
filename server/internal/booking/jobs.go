package booking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/payment"
)

// Several instances may run the same job at once, so each job selects booking
// IDs without a lock and checks its condition again under the lock.

const (
	// outageGracePeriod extends a hold whose payment cannot be read, because it may have been charged.
	outageGracePeriod = 5 * time.Minute
	// jobConcurrency keeps one slow processor call from delaying every other booking.
	jobConcurrency = 4
)

// PollPendingPayments syncs every pending payment, because callbacks can be lost.
func (s *Service) PollPendingPayments(ctx context.Context) error {
	paymentIDs, err := payment.ListPendingIDs(s.DB.WithContext(ctx))
	if err != nil {
		return err
	}
	return processConcurrently(paymentIDs, func(paymentID uuid.UUID) error {
		return ignoreProcessorOutage(ctx, s.SyncPayment(ctx, paymentID))
	})
}

// ExpireOverdueHolds frees the dates of each overdue hold. It first cancels and
// reads the payment session, which confirms a booking that was paid in time.
func (s *Service) ExpireOverdueHolds(ctx context.Context) error {
	return s.processDueBookings(ctx, "status = 'awaiting_payment' AND hold_expires_at <= ?", func(bookingID uuid.UUID) error {
		var gracePeriod time.Duration
		err := s.CancelPaymentSession(ctx, bookingID)
		if errors.Is(err, payment.ErrProcessorUnavailable) {
			gracePeriod = outageGracePeriod
		} else if err != nil {
			return err
		}
		return s.updateBooking(ctx, bookingID, func(tx *gorm.DB, booking *model.Booking) error {
			if !booking.IsOverdue(s.Clock.Now().Add(-gracePeriod)) {
				return nil
			}
			return s.expireHold(tx, booking)
		})
	})
}

// ExpireOverdueRequests ends each request that its owner did not answer in time.
func (s *Service) ExpireOverdueRequests(ctx context.Context) error {
	return s.updateDueBookings(ctx, "status = 'requested' AND request_expires_at <= ?", s.expireRequest)
}

// SendArrivalReminders reminds both sides of each confirmed booking once, a day before check-in.
func (s *Service) SendArrivalReminders(ctx context.Context) error {
	return s.updateDueBookings(ctx, "status = 'confirmed' AND reminder_due_at <= ?", s.sendArrivalReminder)
}

// CompleteBookings completes each booking that has reached check-out, and prompts its guest for a review.
func (s *Service) CompleteBookings(ctx context.Context) error {
	return s.updateDueBookings(ctx, "status = 'confirmed' AND check_out_at <= ?", s.completeBooking)
}

func (s *Service) expireHold(tx *gorm.DB, booking *model.Booking) error {
	if err := s.endBooking(tx, booking, model.BookingEventExpired); err != nil {
		return err
	}
	return s.sendNotifications(tx, notification.NewGuestInput(*booking, notification.HoldExpired))
}

func (s *Service) expireRequest(tx *gorm.DB, booking *model.Booking) error {
	if booking.Status != model.BookingStatusRequested {
		return nil
	}
	if err := s.applyEvent(tx, booking, model.BookingEventExpired); err != nil {
		return err
	}
	return s.sendNotifications(tx,
		notification.NewGuestInput(*booking, notification.RequestExpired),
		notification.NewOwnerInput(*booking, notification.RequestExpiredForOwner))
}

func (s *Service) sendArrivalReminder(tx *gorm.DB, booking *model.Booking) error {
	if booking.Status != model.BookingStatusConfirmed || booking.ReminderDueAt == nil {
		return nil
	}
	if err := tx.Model(booking).Update("reminder_due_at", nil).Error; err != nil {
		return fmt.Errorf("clear reminder of booking %s: %w", booking.ID, err)
	}
	// After server downtime, the guest may have arrived already.
	if s.Clock.Now().After(booking.CheckInAt) {
		return nil
	}
	guestInput := notification.NewGuestInput(*booking, notification.ArrivalReminder)
	ownerInput := notification.NewOwnerInput(*booking, notification.ArrivalReminderForOwner)
	guestInput.Deadline, ownerInput.Deadline = booking.CheckInAt, booking.CheckInAt
	return s.sendNotifications(tx, guestInput, ownerInput)
}

func (s *Service) completeBooking(tx *gorm.DB, booking *model.Booking) error {
	if booking.Status != model.BookingStatusConfirmed {
		return nil
	}
	if err := s.applyEvent(tx, booking, model.BookingEventCompleted); err != nil {
		return err
	}
	return s.sendNotifications(tx, notification.NewGuestInput(*booking, notification.ReviewPrompt))
}

func (s *Service) updateDueBookings(ctx context.Context, dueCondition string, update bookingUpdate) error {
	return s.processDueBookings(ctx, dueCondition, func(bookingID uuid.UUID) error {
		return s.updateBooking(ctx, bookingID, update)
	})
}

// processDueBookings processes each booking that matches dueCondition, whose parameter is the current time.
func (s *Service) processDueBookings(ctx context.Context, dueCondition string, process func(uuid.UUID) error) error {
	bookingIDs, err := listBookingIDs(s.DB.WithContext(ctx).Where(dueCondition, s.Clock.Now()))
	if err != nil {
		return err
	}
	return processConcurrently(bookingIDs, process)
}

// processConcurrently processes every ID, also after a failure, and returns the first error.
func processConcurrently(ids []uuid.UUID, process func(uuid.UUID) error) error {
	var group errgroup.Group
	group.SetLimit(jobConcurrency)
	for _, id := range ids {
		group.Go(func() error { return process(id) })
	}
	return group.Wait()
}
