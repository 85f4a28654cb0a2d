package seed

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"areesh/server/dev/devapp"
	"areesh/server/dev/fake"
	"areesh/server/internal/booking"
	"areesh/server/internal/model"
)

// bookingScenario performs the actions of one booking's guest and owner.
type bookingScenario struct {
	app       *devapp.App
	input     booking.Input
	listing   model.Property
	bookingID uuid.UUID
}

func (s *seeder) scheduleBookings() {
	// Each webhook would add a line to the request log. Polling confirms the payments instead.
	s.app.Processor.SetFault(fake.FaultLostWebhooks)
	samples := slices.Clone(s.data.Activity.Bookings)
	for listingIndex := range s.data.Listings {
		samples = append(samples, s.generateBookings(listingIndex)...)
	}
	for _, sample := range samples {
		s.scheduleBooking(sample)
	}
}

// scheduleBooking schedules the actions that lead to sample.Status.
func (s *seeder) scheduleBooking(sample sampleBooking) {
	listing, guestID := s.propertyByName[sample.Listing], s.guests[sample.GuestIndex].ID
	stay := model.Stay{StartDate: s.getDate(sample.StartDay), EndDate: s.getDate(sample.StartDay + sample.NightCount)}
	scenario := &bookingScenario{
		app:     s.app,
		listing: listing,
		input:   booking.Input{GuestID: guestID, PropertyID: listing.ID, Stay: stay, Guests: sample.GuestCount, Note: sample.Note},
	}
	createdAt := s.endTime.Add(-sample.Age)
	s.scheduleStep(createdAt, scenario.createBooking)

	switch sample.Status {
	case model.BookingStatusRequested, model.BookingStatusAwaitingPayment:
	case model.BookingStatusExpired:
		s.scheduleStep(createdAt.Add(s.app.Bookings.HoldDuration), s.app.Bookings.ExpireOverdueHolds)
	case model.BookingStatusDeclined:
		s.scheduleStep(createdAt.Add(time.Hour), scenario.declineRequest)
	case model.BookingStatusConfirmed, model.BookingStatusCompleted:
		s.scheduleStep(createdAt.Add(time.Minute), scenario.confirmBooking)
	case model.BookingStatusCancelledGuest:
		s.scheduleStep(createdAt.Add(time.Minute), scenario.confirmBooking)
		s.scheduleStep(createdAt.Add(day), func(ctx context.Context) error { return scenario.cancelBooking(ctx, guestID) })
	case model.BookingStatusCancelledOwner:
		s.scheduleStep(createdAt.Add(time.Minute), scenario.confirmBooking)
		s.scheduleStep(createdAt.Add(day), func(ctx context.Context) error { return scenario.cancelBooking(ctx, listing.OwnerID) })
	}

	if sample.Review != nil {
		s.scheduleStep(stay.EndDate.AddDays(2).In(model.Muscat), func(ctx context.Context) error {
			_, err := s.app.Reviews.CreateReview(ctx, guestID, scenario.bookingID, *sample.Review)
			return err
		})
	}
}

func (b *bookingScenario) createBooking(ctx context.Context) error {
	quote, err := b.app.Calendar.GetQuote(ctx, b.input.GuestID, b.listing.ID, b.input.Stay, b.input.Guests)
	if err != nil {
		return fmt.Errorf("quote %q from %s: %w", b.listing.NameEn, b.input.Stay.StartDate, err)
	}
	b.input.ExpectedTotal = quote.Total
	created, err := b.app.Bookings.CreateBooking(ctx, b.input)
	b.bookingID = created.ID
	return err
}

func (b *bookingScenario) declineRequest(ctx context.Context) error {
	_, err := b.app.Bookings.DeclineBooking(ctx, b.listing.OwnerID, b.bookingID)
	return err
}

// confirmBooking approves the booking if it is a request, and pays with the test card.
func (b *bookingScenario) confirmBooking(ctx context.Context) error {
	if b.listing.BookingMode == model.BookingModeRequest {
		if _, err := b.app.Bookings.ApproveBooking(ctx, b.listing.OwnerID, b.bookingID); err != nil {
			return err
		}
	}
	cardFormURL, err := b.app.Bookings.CreatePayment(ctx, b.input.GuestID, b.bookingID, model.LocaleEnglish)
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, cardFormURL, strings.NewReader("cardNumber="+fake.AuthorisedCard))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response := httptest.NewRecorder()
	b.app.Processor.ServeHTTP(response, request)
	if response.Code != http.StatusSeeOther {
		return fmt.Errorf("card form of booking %s responded with status %d", b.bookingID, response.Code)
	}
	return b.app.Bookings.PollPendingPayments(ctx)
}

func (b *bookingScenario) cancelBooking(ctx context.Context, userID uuid.UUID) error {
	quote, err := b.app.Bookings.GetRefundQuote(ctx, userID, b.bookingID)
	if err != nil {
		return err
	}
	_, err = b.app.Bookings.CancelBooking(ctx, userID, b.bookingID, quote.Status, quote.RefundAmount)
	return err
}
