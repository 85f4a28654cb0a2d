// Package review stores guests' reviews and keeps each property's rating current.
package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/outbox"
)

const (
	minTextLength = 10
	maxTextLength = 1000
)

// Errors of CreateReview.
var (
	ErrBookingNotCompleted = apperror.New(apperror.Conflict, "booking_not_completed")
	ErrReviewPeriodEnded   = apperror.New(apperror.Conflict, "review_period_ended")
	ErrAlreadyReviewed     = apperror.New(apperror.Conflict, "already_reviewed")
)

// Service manages reviews.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Outbox *outbox.Service
}

// Input is the review form.
type Input struct {
	Stars int
	Text  string
}

// CreateReview stores a guest's review of their completed booking.
func (s *Service) CreateReview(ctx context.Context, guestID, bookingID uuid.UUID, input Input) (AuthoredReview, error) {
	text := normalize.Text(input.Text)
	var fields apperror.Fields
	fields.CheckLength("text", text, minTextLength, maxTextLength)
	if err := fields.Err(); err != nil {
		return AuthoredReview{}, err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (AuthoredReview, error) {
		guest, err := database.LockActiveUser(tx, guestID)
		if err != nil {
			return AuthoredReview{}, err
		}
		booking, err := s.findReviewableBooking(tx, guestID, bookingID)
		if err != nil {
			return AuthoredReview{}, err
		}
		review := model.Review{
			ID:         model.NewID(),
			BookingID:  booking.ID,
			PropertyID: booking.PropertyID,
			GuestID:    guestID,
			Stars:      input.Stars,
			Text:       text,
		}
		if err := insertReview(tx, &review); err != nil {
			return AuthoredReview{}, err
		}
		change := event.NewBookingChanged(booking.ID, booking.PropertyID, booking.GuestID, booking.OwnerID)
		return AuthoredReview{Review: review, Author: guest}, s.Outbox.Enqueue(tx, change)
	})
}

// SetHidden hides or restores a review.
func SetHidden(tx *gorm.DB, reviewID uuid.UUID, isHidden bool) error {
	review, err := database.FindByID[model.Review](tx, reviewID)
	if err != nil {
		return err
	}
	if err := tx.Model(&review).Update("hidden", isHidden).Error; err != nil {
		return fmt.Errorf("update review %s: %w", reviewID, err)
	}
	return recomputeRating(tx, review.PropertyID)
}

func (s *Service) findReviewableBooking(tx *gorm.DB, guestID, bookingID uuid.UUID) (model.Booking, error) {
	booking, err := database.FindByID[model.Booking](tx.Where("guest_id = ?", guestID), bookingID)
	switch {
	case err != nil:
		return model.Booking{}, err
	case booking.Status != model.BookingStatusCompleted:
		return model.Booking{}, ErrBookingNotCompleted.WithDetail("booking %s has status %s", bookingID, booking.Status)
	case !booking.IsInReviewPeriod(s.Clock.Now()):
		return model.Booking{}, ErrReviewPeriodEnded.WithDetail("booking %s ended at %s", bookingID, booking.CheckOutAt)
	default:
		return booking, nil
	}
}

func insertReview(tx *gorm.DB, review *model.Review) error {
	err := tx.Create(review).Error
	if database.IsUniqueViolation(err, "reviews_booking_id_key") {
		return ErrAlreadyReviewed.WithDetail("booking %s has a review", review.BookingID)
	}
	if err != nil {
		return fmt.Errorf("insert review of booking %s: %w", review.BookingID, err)
	}
	return recomputeRating(tx, review.PropertyID)
}
