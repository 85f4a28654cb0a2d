package model

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"
)

// ReviewPeriod is how long after its check-out a completed booking can be reviewed.
const ReviewPeriod = 30 * 24 * time.Hour

// BookingStatus is a state of the booking process.
type BookingStatus string

// Booking statuses.
const (
	BookingStatusRequested       BookingStatus = "requested"
	BookingStatusAwaitingPayment BookingStatus = "awaiting_payment"
	BookingStatusConfirmed       BookingStatus = "confirmed"
	BookingStatusDeclined        BookingStatus = "declined"
	BookingStatusExpired         BookingStatus = "expired"
	BookingStatusCancelledGuest  BookingStatus = "cancelled_guest"
	BookingStatusCancelledOwner  BookingStatus = "cancelled_owner"
	BookingStatusCompleted       BookingStatus = "completed"
)

// BookingEventKind is what happened to a booking.
type BookingEventKind string

// Booking event kinds. All but the two refund events change the status.
const (
	BookingEventRequested       BookingEventKind = "requested"
	BookingEventHeld            BookingEventKind = "held"
	BookingEventApproved        BookingEventKind = "approved"
	BookingEventDeclined        BookingEventKind = "declined"
	BookingEventConfirmed       BookingEventKind = "confirmed"
	BookingEventExpired         BookingEventKind = "expired"
	BookingEventCancelledGuest  BookingEventKind = "cancelled_guest"
	BookingEventCancelledOwner  BookingEventKind = "cancelled_owner"
	BookingEventCancelledStaff  BookingEventKind = "cancelled_staff"
	BookingEventCompleted       BookingEventKind = "completed"
	BookingEventRefundRequested BookingEventKind = "refund_requested"
	BookingEventRefundDone      BookingEventKind = "refund_done"
)

// BookingEvent is an entry of a booking's timeline.
type BookingEvent struct {
	Kind      BookingEventKind `json:"kind"`
	CreatedAt time.Time        `json:"createdAt"`
}

// RateKind is the rule that set the price of a date.
type RateKind string

// Rate kinds.
const (
	RateKindWeekday  RateKind = "weekday"
	RateKindWeekend  RateKind = "weekend"
	RateKindSeasonal RateKind = "seasonal"
)

// NightlyPrice is the price of one occupied date. Label names a seasonal rate.
type NightlyPrice struct {
	Date  Date     `json:"date"`
	Price int64    `json:"price"`
	Kind  RateKind `json:"kind"`
	Label string   `json:"label,omitempty"`
}

// PriceBreakdown is the price of a stay, in baisa.
type PriceBreakdown struct {
	NightlyPrices []NightlyPrice `gorm:"serializer:json"`
	Subtotal      int64
	ServiceFee    int64
	Total         int64
}

// Booking is a guest's stay at a property. It has its own copy of the prices,
// times, policy and house rules, so editing the listing does not change it.
type Booking struct {
	ID         uuid.UUID
	Ref        string
	PropertyID uuid.UUID
	GuestID    uuid.UUID
	OwnerID    uuid.UUID
	Status     BookingStatus
	// Timeline has the events that changed Status, oldest first.
	Timeline []BookingEvent `gorm:"serializer:json"`

	Stay
	CheckInAt  time.Time
	CheckOutAt time.Time
	Guests     int
	Note       string

	PriceBreakdown
	// RefundAmount is what the cancellation of a confirmed booking returned to the guest.
	RefundAmount int64
	// OwnerEarning is a generated column: the subtotal less its refunded part,
	// or 0 if the booking was never confirmed.
	OwnerEarning int64 `gorm:"->"`

	CancelPolicy    CancelPolicy
	FamiliesOnly    bool
	PartiesAllowed  bool
	HouseRules      string
	SecurityDeposit int64

	RequestExpiresAt *time.Time
	HoldStartedAt    *time.Time
	HoldExpiresAt    *time.Time
	ConfirmedAt      *time.Time
	// ReminderDueAt is when to send the arrival reminder. Sending clears it.
	ReminderDueAt *time.Time
	CreatedAt     time.Time
}

// NewBookingRef returns a random reference of eight characters. It has no 0, 1, I or O,
// which users confuse when they copy a reference.
func NewBookingRef() string {
	const alphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	ref := make([]byte, 8)
	rand.Read(ref)
	for index, randomByte := range ref {
		ref[index] = alphabet[int(randomByte)%len(alphabet)]
	}
	return string(ref)
}

// IsUnpaid reports whether the booking is an open request or an unpaid hold.
func (b Booking) IsUnpaid() bool {
	return b.Status == BookingStatusRequested || b.Status == BookingStatusAwaitingPayment
}

// IsOverdue reports whether the booking is unpaid and its deadline has passed.
func (b Booking) IsOverdue(now time.Time) bool {
	if b.Status == BookingStatusRequested {
		return !now.Before(*b.RequestExpiresAt)
	}
	return b.Status == BookingStatusAwaitingPayment && !now.Before(*b.HoldExpiresAt)
}

// GetExpectedOwnerEarning returns OwnerEarning or, for an unpaid booking, its value after payment.
func (b Booking) GetExpectedOwnerEarning() int64 {
	if b.IsUnpaid() {
		return b.Subtotal
	}
	return b.OwnerEarning
}

// GetReviewDeadline returns the last instant of the review period.
func (b Booking) GetReviewDeadline() time.Time {
	return b.CheckOutAt.Add(ReviewPeriod)
}

// IsInReviewPeriod reports whether the booking was completed at most ReviewPeriod ago.
func (b Booking) IsInReviewPeriod(now time.Time) bool {
	return b.Status == BookingStatusCompleted && !now.After(b.GetReviewDeadline())
}
