package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"areesh/server/internal/model"
)

const requestOrArrivalCondition = `(
	(bookings.status = 'requested' AND request_expires_at > ?)
	OR (bookings.status IN ('confirmed', 'completed') AND check_in_at >= ? AND check_in_at < ?)
)`

const externalArrivalsQuery = `
	SELECT external_bookings.*, name_ar AS listing_name_ar, name_en AS listing_name_en
	FROM external_bookings
	JOIN properties ON properties.id = property_id
	WHERE owner_id = ? AND from_date = ?
	ORDER BY external_bookings.id`

// Dashboard is what needs an owner's attention today.
type Dashboard struct {
	Today            model.Date
	PendingRequests  []Summary
	Arrivals         []Summary
	ExternalArrivals []ExternalArrival
}

// ExternalArrival is an external booking with the names of its property.
type ExternalArrival struct {
	model.ExternalBooking

	Property model.Property `gorm:"embedded;embeddedPrefix:listing_"`
}

// GetDashboard returns ownerID's requests, first to expire first, and today's arrivals, earliest first.
func (s *Service) GetDashboard(ctx context.Context, ownerID uuid.UUID) (Dashboard, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	today := model.GetMuscatDate(now)
	query := db.Where("bookings.owner_id = ?", ownerID).
		Where(requestOrArrivalCondition, now, today.In(model.Muscat), today.AddDays(1).In(model.Muscat)).
		Order("CASE bookings.status WHEN 'requested' THEN request_expires_at ELSE check_in_at END, bookings.id")
	summaries, err := s.findSummaries(query, ownerID)
	if err != nil {
		return Dashboard{}, err
	}

	dashboard := Dashboard{Today: today}
	for _, summary := range summaries {
		if summary.Status == model.BookingStatusRequested {
			dashboard.PendingRequests = append(dashboard.PendingRequests, summary)
		} else {
			dashboard.Arrivals = append(dashboard.Arrivals, summary)
		}
	}
	if err := db.Raw(externalArrivalsQuery, ownerID, today).Scan(&dashboard.ExternalArrivals).Error; err != nil {
		return Dashboard{}, fmt.Errorf("select external arrivals of owner %s: %w", ownerID, err)
	}
	return dashboard, nil
}
