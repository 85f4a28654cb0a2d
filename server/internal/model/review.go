package model

import (
	"time"

	"github.com/google/uuid"
)

// Review is a guest's rating of a completed booking.
type Review struct {
	ID         uuid.UUID
	BookingID  uuid.UUID
	PropertyID uuid.UUID
	GuestID    uuid.UUID
	Stars      int
	Text       string
	// Hidden is set by staff. A hidden review does not count towards the rating.
	Hidden    bool
	CreatedAt time.Time
}
