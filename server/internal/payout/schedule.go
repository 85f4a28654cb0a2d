package payout

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// payableDelay is the time after check-out in which a complaint can still lead to a refund.
const payableDelay = 24 * time.Hour

// Conditions on a row of bookings.
const (
	awaitsPayoutCondition = `owner_earning > 0
		AND NOT EXISTS (SELECT FROM payout_items WHERE booking_id = bookings.id AND NOT is_released)`
	isSuspendedCondition = `EXISTS (
		SELECT FROM properties WHERE properties.id = bookings.property_id AND properties.status = 'suspended')`
)

// SchedulePayouts puts each owner's payable bookings in one scheduled payout.
// The earnings of an owner without a bank account wait.
func (s *Service) SchedulePayouts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var ownerIDs []uuid.UUID
	// Deleted owners are included because a refund can settle their balance without a payout.
	err := db.Model(&model.BankAccount{}).
		Joins("JOIN users ON users.id = owner_id").
		Where("users.deleted_at IS NOT NULL OR owner_id IN (?)", s.selectPayableBookings(db).Select("owner_id")).
		Pluck("owner_id", &ownerIDs).Error
	if err != nil {
		return fmt.Errorf("select owners with payable bookings: %w", err)
	}

	var errs []error
	for _, ownerID := range ownerIDs {
		if err := db.Transaction(func(tx *gorm.DB) error { return s.schedulePayout(tx, ownerID) }); err != nil {
			errs = append(errs, fmt.Errorf("schedule payout of owner %s: %w", ownerID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) schedulePayout(tx *gorm.DB, ownerID uuid.UUID) error {
	owner, err := database.LockByID[model.User](tx, ownerID)
	if err != nil {
		return err
	}
	account, err := FindBankAccount(tx, ownerID)
	if err != nil || account == nil {
		return err
	}
	// The row locks exclude a concurrent cancellation by staff.
	var bookings []model.Booking
	err = s.selectPayableBookings(tx).Clauses(database.ForUpdate).Where("owner_id = ?", ownerID).Find(&bookings).Error
	if err != nil {
		return fmt.Errorf("lock payable bookings: %w", err)
	}
	if len(bookings) == 0 {
		return s.resumeErasure(tx, owner)
	}

	payout := model.Payout{ID: model.NewID(), OwnerID: ownerID, Status: model.PayoutScheduled, BankDetails: account.BankDetails}
	for _, booking := range bookings {
		payout.Amount += booking.OwnerEarning
		payout.Items = append(payout.Items, model.PayoutItem{BookingID: booking.ID, Amount: booking.OwnerEarning})
	}
	if err := tx.Create(&payout).Error; err != nil {
		return fmt.Errorf("insert payout with %d items: %w", len(payout.Items), err)
	}
	return s.notifyOwner(tx, payout, notification.PayoutScheduled)
}

func (s *Service) selectPayableBookings(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Booking{}).
		Where("check_out_at <= ?", s.Clock.Now().Add(-payableDelay)).
		Where(awaitsPayoutCondition).
		Not(isSuspendedCondition)
}
