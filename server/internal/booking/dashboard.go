package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"areesh/server/internal/model"
)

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

// GetDashboard returns ownerID's requests, first to expire first, and today's arrivals.
func (s *Service) GetDashboard(ctx context.Context, ownerID uuid.UUID) (dashboard Dashboard, err error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	dashboard.Today = model.GetMuscatDate(now)

	requests := db.Where("bookings.owner_id = ? AND bookings.status = 'requested' AND request_expires_at > ?", ownerID, now)
	if dashboard.PendingRequests, err = s.findSummaries(requests.Order("request_expires_at, bookings.id"), ownerID); err != nil {
		return Dashboard{}, err
	}
	arrivals := db.Where("bookings.owner_id = ? AND bookings.status IN ('confirmed', 'completed')", ownerID).
		Where("check_in_at >= ? AND check_in_at < ?", dashboard.Today.In(model.Muscat), dashboard.Today.AddDays(1).In(model.Muscat))
	if dashboard.Arrivals, err = s.findSummaries(arrivals.Order("check_in_at, bookings.id"), ownerID); err != nil {
		return Dashboard{}, err
	}
	if err := db.Raw(externalArrivalsQuery, ownerID, dashboard.Today).Scan(&dashboard.ExternalArrivals).Error; err != nil {
		return Dashboard{}, fmt.Errorf("select external arrivals of owner %s: %w", ownerID, err)
	}
	return dashboard, nil
}
