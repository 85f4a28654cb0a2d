// Package payout transfers owners' earnings: it keeps their bank accounts,
// groups payable bookings into payouts, and groups payouts into bank batches.
package payout

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// Service manages bank accounts, payouts and batches.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Notifications *notification.Service
	Cipher        IBANCipher
}

// Detail is a payout with its bookings, in check-in order.
type Detail struct {
	Payout   model.Payout
	Bookings []BookingEarning
}

// BookingEarning describes one booking of a payout.
type BookingEarning struct {
	BookingID      uuid.UUID
	Ref            string
	PropertyNameAr string
	PropertyNameEn string
	StartDate      model.Date
	EndDate        model.Date
	Amount         int64
}

const bookingEarningsQuery = `
	SELECT booking_id, ref, name_ar AS property_name_ar, name_en AS property_name_en, start_date, end_date, amount
	FROM payout_items
	JOIN bookings ON bookings.id = booking_id
	JOIN properties ON properties.id = property_id
	WHERE payout_id = ?
	ORDER BY check_in_at, booking_id`

var newestPayoutFirst = database.TimeOrder[model.Payout]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey: func(payout model.Payout) database.TimeKey {
		return database.TimeKey{Time: payout.CreatedAt, ID: payout.ID}
	},
}

// ListPayouts returns a page of an owner's payouts, newest first.
func (s *Service) ListPayouts(
	ctx context.Context, ownerID uuid.UUID, page database.PageRequest,
) (database.Page[model.Payout], error) {
	return database.FindPage(selectPayouts(s.DB.WithContext(ctx), ownerID).Preload("Items"), page, newestPayoutFirst)
}

// GetPayout returns one of an owner's payouts.
func (s *Service) GetPayout(ctx context.Context, ownerID, payoutID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	payout, err := database.FindByID[model.Payout](selectPayouts(db, ownerID).Preload("Items"), payoutID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Payout: payout}
	if err := db.Raw(bookingEarningsQuery, payoutID).Scan(&detail.Bookings).Error; err != nil {
		return Detail{}, fmt.Errorf("select bookings of payout %s: %w", payoutID, err)
	}
	return detail, nil
}

func (s *Service) notifyOwner(tx *gorm.DB, payout model.Payout, template notification.Template) error {
	return s.Notifications.Notify(tx, notification.Input{
		UserID:   payout.OwnerID,
		Template: template,
		Target:   model.NotificationTarget{PayoutID: &payout.ID},
		Amount:   payout.Amount,
	})
}

func selectPayouts(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Payout{}).Where("owner_id = ?", ownerID)
}
