package model

import (
	"time"

	"github.com/google/uuid"
)

// BlockReason is why a date is not available.
type BlockReason string

// Block reasons. The dates of an external booking have BlockReasonOwner.
const (
	BlockReasonOwner   BlockReason = "owner"
	BlockReasonHold    BlockReason = "hold"
	BlockReasonBooking BlockReason = "booking"
)

// BlockedDay is an unavailable date. Its primary key makes a double booking impossible to store.
type BlockedDay struct {
	PropertyID uuid.UUID `gorm:"primaryKey"`
	Date       Date      `gorm:"primaryKey"`
	Reason     BlockReason
	BookingID  *uuid.UUID
	// HoldGuestID is set during a hold, because a guest's own hold looks free to them.
	HoldGuestID       *uuid.UUID
	ExternalBookingID *uuid.UUID
}

// SeasonalRate replaces the regular prices of a date range.
type SeasonalRate struct {
	ID uuid.UUID
	// Sequence increases with each new rate. Of the rates that cover a date, the highest wins.
	Sequence   int64 `gorm:"autoIncrement"`
	PropertyID uuid.UUID
	DateRange
	Label string
	Price int64
	// DayUsePrice is nil if day use keeps its regular price.
	DayUsePrice *int64
	// MinNights applies to each overnight stay that includes a date that this rate wins.
	MinNights int `gorm:"default:1"`
	CreatedAt time.Time
}

// ExternalBooking is a booking that the owner took outside the app. Only the owner sees it.
type ExternalBooking struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	DateRange
	GuestName string
	Phone     string
	Amount    *int64
	Note      string
	CreatedAt time.Time
}

// AvailabilityAlert is a user's subscription to a stay whose dates are taken.
// Sending its notification deletes it.
type AvailabilityAlert struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	PropertyID uuid.UUID
	Stay
	CreatedAt time.Time
}
