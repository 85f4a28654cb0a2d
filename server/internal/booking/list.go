package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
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

const (
	// A list omits the JSON and text columns, which are the slowest to decode.
	listColumns = `bookings.id, ref, bookings.status, guest_id, bookings.owner_id, stay_type, start_date, end_date,
		check_in_at, check_out_at, guests, subtotal, total, request_expires_at, hold_started_at, hold_expires_at,
		bookings.created_at`
	relatedColumns = `property_id AS listing_id, properties.status AS listing_status, type AS listing_type,
		name_ar AS listing_name_ar, name_en AS listing_name_en, governorate AS listing_governorate,
		wilayat AS listing_wilayat, lat AS listing_lat, lng AS listing_lng, card_images AS listing_card_images,
		guest.display_name AS guest_user_display_name, guest.deleted_at AS guest_user_deleted_at,
		owner.deleted_at AS owner_user_deleted_at,
		bookings.status = 'completed' AND EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id) AS is_reviewed`
	relatedTables = `JOIN properties ON properties.id = property_id
		JOIN users AS guest ON guest.id = guest_id
		JOIN users AS owner ON owner.id = bookings.owner_id`
)

// Summary is a row of a booking list. Only the fields in listColumns and relatedColumns are set.
type Summary struct {
	model.Booking

	Property       model.Property `gorm:"embedded;embeddedPrefix:listing_"`
	Guest          model.User     `gorm:"embedded;embeddedPrefix:guest_user_"`
	Owner          model.User     `gorm:"embedded;embeddedPrefix:owner_user_"`
	IsReviewed     bool
	AllowedActions []Action `gorm:"-"`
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
	page, err := database.FindPage(selectWithRelations(query, listColumns), request, order)
	s.prepareSummaries(page.Items, viewerID)
	return page, err
}

func (s *Service) findSummaries(query *gorm.DB, viewerID uuid.UUID) ([]Summary, error) {
	var summaries []Summary
	if err := selectWithRelations(query, listColumns).Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("select booking summaries: %w", err)
	}
	s.prepareSummaries(summaries, viewerID)
	return summaries, nil
}

func (s *Service) prepareSummaries(summaries []Summary, viewerID uuid.UUID) {
	now := s.Clock.Now()
	for index := range summaries {
		prepareSummary(&summaries[index], viewerID, now)
	}
}

// prepareSummary sets the viewer's actions, and removes the deadlines of earlier states.
func prepareSummary(summary *Summary, viewerID uuid.UUID, now time.Time) {
	summary.AllowedActions = listAllowedActions(summary, viewerID, now)
	if summary.Status != model.BookingStatusRequested {
		summary.RequestExpiresAt = nil
	}
	if summary.Status != model.BookingStatusAwaitingPayment {
		summary.HoldStartedAt, summary.HoldExpiresAt = nil, nil
	}
}

func selectWithRelations(query *gorm.DB, bookingColumns string) *gorm.DB {
	return query.Table("bookings").Select(bookingColumns + ", " + relatedColumns).Joins(relatedTables)
}

func getCreationKey(summary Summary) database.TimeKey {
	return database.TimeKey{Time: summary.CreatedAt, ID: summary.ID}
}

func getCheckInKey(summary Summary) database.TimeKey {
	return database.TimeKey{Time: summary.CheckInAt, ID: summary.ID}
}
