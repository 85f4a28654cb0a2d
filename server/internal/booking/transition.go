package booking

import (
	"fmt"

	"gorm.io/gorm"

	"areesh/server/internal/calendar"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
)

// statusNew is the status of a booking that has not been stored yet.
const statusNew model.BookingStatus = ""

// transitions maps a status and an event to the next status. Every other pair is refused.
var transitions = map[model.BookingStatus]map[model.BookingEventKind]model.BookingStatus{
	statusNew: {
		model.BookingEventHeld:      model.BookingStatusAwaitingPayment,
		model.BookingEventRequested: model.BookingStatusRequested,
	},
	model.BookingStatusRequested: {
		model.BookingEventApproved:       model.BookingStatusAwaitingPayment,
		model.BookingEventDeclined:       model.BookingStatusDeclined,
		model.BookingEventExpired:        model.BookingStatusExpired,
		model.BookingEventCancelledGuest: model.BookingStatusCancelledGuest,
	},
	model.BookingStatusAwaitingPayment: {
		model.BookingEventConfirmed:      model.BookingStatusConfirmed,
		model.BookingEventExpired:        model.BookingStatusExpired,
		model.BookingEventCancelledGuest: model.BookingStatusCancelledGuest,
	},
	model.BookingStatusConfirmed: {
		model.BookingEventCompleted:      model.BookingStatusCompleted,
		model.BookingEventCancelledGuest: model.BookingStatusCancelledGuest,
		model.BookingEventCancelledOwner: model.BookingStatusCancelledOwner,
		model.BookingEventCancelledStaff: model.BookingStatusCancelledOwner,
	},
	model.BookingStatusCompleted: {
		model.BookingEventCancelledStaff: model.BookingStatusCancelledOwner,
	},
}

func hasTransition(booking model.Booking, kind model.BookingEventKind) bool {
	_, exists := transitions[booking.Status][kind]
	return exists
}

// applyEvent is the only function that changes a booking's status. It stores the
// whole booking, with any fields that the caller has set, and tells both sides to reload it.
func (s *Service) applyEvent(tx *gorm.DB, booking *model.Booking, kind model.BookingEventKind) error {
	if !hasTransition(*booking, kind) {
		return ErrBookingChanged.WithDetail("booking %s with status %s does not accept event %s", booking.ID, booking.Status, kind)
	}
	store := tx.Save
	if booking.Status == statusNew {
		store = tx.Create
	}
	booking.Status = transitions[booking.Status][kind]
	booking.Timeline = append(booking.Timeline, model.BookingEvent{Kind: kind, CreatedAt: tx.NowFunc()})
	if err := store(booking).Error; err != nil {
		return fmt.Errorf("store booking %s after event %s: %w", booking.ID, kind, err)
	}
	return s.publishChange(tx, *booking)
}

// endBooking applies an event that ends booking without a stay, frees any dates
// that it occupies, and cancels any open payment session.
func (s *Service) endBooking(tx *gorm.DB, booking *model.Booking, kind model.BookingEventKind) error {
	if err := s.applyEvent(tx, booking, kind); err != nil {
		return err
	}
	if err := calendar.ReleaseDates(tx, *booking); err != nil {
		return err
	}
	return s.Outbox.Enqueue(tx, SessionCancellationTask{BookingID: booking.ID})
}

func (s *Service) publishChange(tx *gorm.DB, booking model.Booking) error {
	return s.Outbox.Enqueue(tx, event.NewBookingChanged(booking.ID, booking.PropertyID, booking.GuestID, booking.OwnerID))
}
