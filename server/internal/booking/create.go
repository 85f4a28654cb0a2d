package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/calendar"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/property"
)

const (
	maxNoteLength   = 500
	maxHoldCount    = 3
	maxRequestCount = 10
)

// Input is what a guest submits to book a stay.
type Input struct {
	GuestID    uuid.UUID
	PropertyID uuid.UUID
	Stay       model.Stay
	Guests     int
	Note       string
	// ExpectedTotal is the total that the guest was shown.
	ExpectedTotal int64
}

// CreateBooking holds the dates of an instant listing, or sends a request to the owner.
// An unpaid booking with the same details is resumed, and one that overlaps is replaced.
func (s *Service) CreateBooking(ctx context.Context, input Input) (Detail, error) {
	booking, err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (model.Booking, error) {
		// The guest's lock keeps their concurrent bookings from exceeding a limit.
		guest, err := database.LockActiveUser(tx, input.GuestID)
		if err != nil {
			return model.Booking{}, err
		}
		listing, err := property.FindPublished(tx.Clauses(database.ForUpdate), input.PropertyID)
		if err != nil {
			return model.Booking{}, err
		}
		if listing.OwnerID == guest.ID {
			return model.Booking{}, ErrOwnProperty.WithDetail("user %s owns property %s", guest.ID, listing.ID)
		}
		if err := s.normalizeInput(listing, &input); err != nil {
			return model.Booking{}, err
		}
		return s.resumeOrCreate(tx, listing, input)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.loadDetail(s.DB.WithContext(ctx), booking, input.GuestID)
}

func (s *Service) normalizeInput(listing model.Property, input *Input) (err error) {
	if input.Stay, err = calendar.ResolveStay(listing, input.Stay, model.GetMuscatDate(s.Clock.Now())); err != nil {
		return err
	}
	if err := calendar.CheckCapacity(listing, input.Guests); err != nil {
		return err
	}
	input.Note = normalize.Text(input.Note)
	var fields apperror.Fields
	fields.CheckLength("note", input.Note, 0, maxNoteLength)
	return fields.Err()
}

func (s *Service) resumeOrCreate(tx *gorm.DB, listing model.Property, input Input) (model.Booking, error) {
	var unpaidBookings []model.Booking
	if err := filterUnpaid(tx).Where("guest_id = ?", input.GuestID).Find(&unpaidBookings).Error; err != nil {
		return model.Booking{}, fmt.Errorf("select unpaid bookings of guest %s: %w", input.GuestID, err)
	}
	unpaidCountByStatus := map[model.BookingStatus]int{}
	for _, unpaid := range unpaidBookings {
		switch {
		case !input.overlaps(unpaid):
			unpaidCountByStatus[unpaid.Status]++
		case input.hasSameDetails(unpaid) && !unpaid.IsOverdue(s.Clock.Now()):
			return unpaid, nil
		default:
			if err := s.endBooking(tx, &unpaid, model.BookingEventCancelledGuest); err != nil {
				return model.Booking{}, err
			}
		}
	}

	booking, err := s.buildBooking(tx, listing, input)
	if err != nil {
		return model.Booking{}, err
	}
	if listing.BookingMode == model.BookingModeRequest {
		err = s.sendRequest(tx, &booking, unpaidCountByStatus[model.BookingStatusRequested])
	} else {
		err = s.createHold(tx, &booking, unpaidCountByStatus[model.BookingStatusAwaitingPayment])
	}
	return booking, err
}

func (s *Service) buildBooking(tx *gorm.DB, listing model.Property, input Input) (model.Booking, error) {
	quote, err := calendar.LoadQuote(tx, input.GuestID, listing.ID, input.Stay, s.Clock.Now())
	if err != nil {
		return model.Booking{}, err
	}
	if quote.Total != input.ExpectedTotal {
		return model.Booking{}, ErrPriceChanged.WithDetail("total %d differs from expectedTotal %d", quote.Total, input.ExpectedTotal)
	}
	return model.Booking{
		ID:              model.NewID(),
		Ref:             model.NewBookingRef(),
		PropertyID:      listing.ID,
		GuestID:         input.GuestID,
		OwnerID:         listing.OwnerID,
		Stay:            input.Stay,
		CheckInAt:       quote.CheckInAt,
		CheckOutAt:      quote.CheckOutAt,
		Guests:          input.Guests,
		Note:            input.Note,
		PriceBreakdown:  quote.PriceBreakdown,
		CancelPolicy:    listing.CancelPolicy,
		FamiliesOnly:    listing.FamiliesOnly,
		PartiesAllowed:  listing.PartiesAllowed,
		HouseRules:      listing.HouseRules,
		SecurityDeposit: listing.SecurityDeposit,
	}, nil
}

func (s *Service) createHold(tx *gorm.DB, booking *model.Booking, holdCount int) error {
	if holdCount >= maxHoldCount {
		return ErrHoldLimit.WithDetail("guest %s has %d unpaid holds", booking.GuestID, holdCount)
	}
	return s.startHold(tx, booking, model.BookingEventHeld, s.HoldDuration)
}

// startHold applies an event that leads to awaiting_payment, and occupies the dates for duration.
func (s *Service) startHold(tx *gorm.DB, booking *model.Booking, kind model.BookingEventKind, duration time.Duration) error {
	now := tx.NowFunc()
	booking.HoldStartedAt, booking.HoldExpiresAt = &now, new(now.Add(duration))
	if err := s.applyEvent(tx, booking, kind); err != nil {
		return err
	}
	return calendar.HoldDates(tx, *booking)
}

func (i *Input) overlaps(booking model.Booking) bool {
	return i.PropertyID == booking.PropertyID && i.Stay.GetOccupiedRange().Overlaps(booking.GetOccupiedRange())
}

func (i *Input) hasSameDetails(booking model.Booking) bool {
	return i.Stay == booking.Stay && i.Guests == booking.Guests && i.Note == booking.Note && i.ExpectedTotal == booking.Total
}
