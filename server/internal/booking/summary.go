package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

const (
	// PostgreSQL omits a left join whose columns are not selected.
	relatedTables = `JOIN properties ON properties.id = property_id
		JOIN users AS guest ON guest.id = guest_id
		LEFT JOIN users AS owner ON owner.id = bookings.owner_id`
	// Deleting an account unpublishes its properties, so the owner of a published one is not read.
	ownerDeletedAtColumn = "(SELECT deleted_at FROM users WHERE properties.status <> 'published' AND id = bookings.owner_id)"
	isReviewedColumn     = "bookings.status = 'completed' AND EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id)"
)

// Summary is a row of a booking list. Only AllowedActions and the fields of bindSummaryColumns are set.
type Summary struct {
	model.Booking

	Property       model.Property
	Guest          model.User
	Owner          model.User
	IsReviewed     bool
	AllowedActions []Action
}

func joinRelations(query *gorm.DB) *gorm.DB {
	return query.Table("bookings").Joins(relatedTables)
}

// bindSummaryColumns omits the JSON and text columns of a booking, which are the slowest to decode.
func bindSummaryColumns(summary *Summary) database.Columns {
	return bindRelatedColumns(summary).Merge(database.Columns{
		{"bookings.id", &summary.ID},
		{"bookings.status", &summary.Status},
		{"bookings.owner_id", &summary.OwnerID},
		{"bookings.created_at", &summary.CreatedAt},
		{"ref", &summary.Ref},
		{"guest_id", &summary.GuestID},
		{"stay_type", &summary.StayType},
		{"start_date", &summary.StartDate},
		{"end_date", &summary.EndDate},
		{"check_in_at", &summary.CheckInAt},
		{"check_out_at", &summary.CheckOutAt},
		{"guests", &summary.Guests},
		{"subtotal", &summary.Subtotal},
		{"total", &summary.Total},
		{"request_expires_at", &summary.RequestExpiresAt},
		{"hold_started_at", &summary.HoldStartedAt},
		{"hold_expires_at", &summary.HoldExpiresAt},
	})
}

func bindRelatedColumns(summary *Summary) database.Columns {
	return property.BindSummaryColumns(&summary.Property).Merge(database.Columns{
		{"guest.display_name", &summary.Guest.DisplayName},
		{"guest.deleted_at", &summary.Guest.DeletedAt},
		{ownerDeletedAtColumn, &summary.Owner.DeletedAt},
		{isReviewedColumn, &summary.IsReviewed},
	})
}

func (s *Service) findSummaries(query *gorm.DB, viewerID uuid.UUID) ([]Summary, error) {
	summaries, err := database.ScanRows(joinRelations(query), 0, bindSummaryColumns)
	s.prepareSummaries(summaries, viewerID)
	return summaries, err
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
