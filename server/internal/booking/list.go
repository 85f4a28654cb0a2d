package booking

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
)

// Group is a tab of a booking list. The empty group is all bookings.
type Group string

// The groups.
const (
	GroupUpcoming  Group = "upcoming"
	GroupPast      Group = "past"
	GroupCancelled Group = "cancelled"
)

var conditionByGroup = map[Group]string{
	GroupUpcoming:  "bookings.status IN ('requested', 'awaiting_payment', 'confirmed')",
	GroupPast:      "bookings.status = 'completed'",
	GroupCancelled: "bookings.status IN ('declined', 'expired', 'cancelled_guest', 'cancelled_owner')",
}

// ListGuestBookings returns one page of the bookings that guestID made.
func (s *Service) ListGuestBookings(
	ctx context.Context, guestID uuid.UUID, group Group, request database.PageRequest,
) (database.Page[Summary], error) {
	return s.findSummaryPage(s.DB.WithContext(ctx).Where("guest_id = ?", guestID), guestID, group, request)
}

// ListOwnerBookings returns one page of the bookings at ownerID's properties. propertyID may be nil.
func (s *Service) ListOwnerBookings(
	ctx context.Context, ownerID uuid.UUID, propertyID *uuid.UUID, group Group, request database.PageRequest,
) (database.Page[Summary], error) {
	query := s.DB.WithContext(ctx).Where("bookings.owner_id = ?", ownerID)
	if propertyID != nil {
		query = query.Where("property_id = ?", propertyID)
	}
	return s.findSummaryPage(query, ownerID, group, request)
}

func (s *Service) findSummaryPage(
	query *gorm.DB, viewerID uuid.UUID, group Group, request database.PageRequest,
) (database.Page[Summary], error) {
	order := database.TimeOrder[Summary]{TimeColumn: "bookings.created_at", IDColumn: "bookings.id", GetKey: getCreationKey}
	if group != "" {
		query = query.Where(conditionByGroup[group])
		order.TimeColumn, order.GetKey, order.IsAscending = "check_in_at", getCheckInKey, group == GroupUpcoming
	}
	page, err := database.ScanPage(joinRelations(query), request, order, bindSummaryColumns)
	s.prepareSummaries(page.Items, viewerID)
	return page, err
}

func getCreationKey(summary Summary) database.TimeKey {
	return database.TimeKey{Time: summary.CreatedAt, ID: summary.ID}
}

func getCheckInKey(summary Summary) database.TimeKey {
	return database.TimeKey{Time: summary.CheckInAt, ID: summary.ID}
}
