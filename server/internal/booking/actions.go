package booking

import (
	"time"

	"github.com/google/uuid"

	"areesh/server/internal/model"
)

// Action is something that a user can do with a booking.
type Action string

// The actions.
const (
	ActionPay       Action = "pay"
	ActionApprove   Action = "approve"
	ActionDecline   Action = "decline"
	ActionCancel    Action = "cancel"
	ActionReview    Action = "review"
	ActionBookAgain Action = "book_again"
	ActionChat      Action = "chat"
)

// listAllowedActions uses the same predicates as the operations, so the app offers only what succeeds.
func listAllowedActions(summary *Summary, viewerID uuid.UUID, now time.Time) []Action {
	booking := summary.Booking
	isGuest, isOwner := viewerID == booking.GuestID, viewerID == booking.OwnerID
	if !isGuest && !isOwner {
		return nil
	}
	var actions []Action
	addActionIf := func(action Action, isAllowed bool) {
		if isAllowed {
			actions = append(actions, action)
		}
	}
	addActionIf(ActionPay, isGuest && canPay(booking, now))
	addActionIf(ActionApprove, isOwner && canApprove(booking, now))
	addActionIf(ActionDecline, isOwner && hasTransition(booking, model.BookingEventDeclined))
	addActionIf(ActionCancel, canCancel(booking, viewerID, now))
	addActionIf(ActionReview, isGuest && booking.IsInReviewPeriod(now) && !summary.IsReviewed)
	addActionIf(ActionBookAgain, isGuest && canBookAgain(summary, now))
	addActionIf(ActionChat, summary.Guest.DeletedAt == nil && summary.Owner.DeletedAt == nil)
	return actions
}

func canPay(booking model.Booking, now time.Time) bool {
	return hasTransition(booking, model.BookingEventConfirmed) && !booking.IsOverdue(now)
}

func canApprove(booking model.Booking, now time.Time) bool {
	return hasTransition(booking, model.BookingEventApproved) && !booking.IsOverdue(now) &&
		!model.IsPastBookingCutoff(booking.CheckOutAt, now)
}

// canCancel reports whether userID, who is the guest or the owner, may cancel booking.
func canCancel(booking model.Booking, userID uuid.UUID, now time.Time) bool {
	deadline := booking.CheckOutAt
	if userID == booking.GuestID {
		deadline = booking.CheckInAt
	}
	return hasTransition(booking, getCancellationEvent(booking, userID)) && (booking.IsUnpaid() || now.Before(deadline))
}

func canBookAgain(summary *Summary, now time.Time) bool {
	return summary.Status == model.BookingStatusExpired && summary.Property.Status == model.PropertyStatusPublished &&
		!summary.StartDate.Before(model.GetMuscatDate(now)) && !model.IsPastBookingCutoff(summary.CheckOutAt, now)
}
