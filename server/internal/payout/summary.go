package payout

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
)

// Balance divides an owner's earnings by how far their transfer has progressed.
type Balance struct {
	// UpcomingAmount is in no payout yet. It includes future stays.
	UpcomingAmount  int64
	ScheduledAmount int64
	PaidAmount      int64
}

// GetOwedAmount returns the earnings that have not been paid.
func (b Balance) GetOwedAmount() int64 {
	return b.UpcomingAmount + b.ScheduledAmount
}

// MonthTotal sums the payouts of one calendar month in Oman. A paid payout
// counts in the month of its payment.
type MonthTotal struct {
	FirstDate       model.Date
	ScheduledAmount int64
	PaidAmount      int64
}

// Summary is an owner's overview of their payouts.
type Summary struct {
	Balance Balance
	// Months has the last six months, and ends with the current one.
	Months      []MonthTotal
	BankAccount *model.BankAccount
}

const balanceQuery = `
	SELECT
		(SELECT coalesce(sum(owner_earning), 0) FROM bookings
			WHERE owner_id = @ownerID AND ` + awaitsPayoutCondition + `) AS upcoming_amount,
		coalesce(sum(amount) FILTER (WHERE status = 'scheduled'), 0) AS scheduled_amount,
		coalesce(sum(amount) FILTER (WHERE status = 'paid'), 0) AS paid_amount
	FROM payouts
	WHERE owner_id = @ownerID`

const monthTotalsQuery = `
	WITH months AS (
		SELECT date_trunc('month', ?::timestamptz AT TIME ZONE 'Asia/Muscat') - age * interval '1 month' AS start
		FROM generate_series(0, 5) AS age
	)
	SELECT
		start::date AS first_date,
		coalesce(sum(amount) FILTER (WHERE status = 'scheduled'), 0) AS scheduled_amount,
		coalesce(sum(amount) FILTER (WHERE status = 'paid'), 0) AS paid_amount
	FROM months
	LEFT JOIN payouts ON owner_id = ?
		AND date_trunc('month', coalesce(paid_at, created_at) AT TIME ZONE 'Asia/Muscat') = start
	GROUP BY start
	ORDER BY start`

// GetSummary returns an owner's balance, monthly totals and bank account.
func (s *Service) GetSummary(ctx context.Context, ownerID uuid.UUID) (Summary, error) {
	db := s.DB.WithContext(ctx)
	balance, err := FindBalance(db, ownerID)
	if err != nil {
		return Summary{}, err
	}
	var months []MonthTotal
	if err := db.Raw(monthTotalsQuery, s.Clock.Now(), ownerID).Scan(&months).Error; err != nil {
		return Summary{}, fmt.Errorf("select monthly totals of owner %s: %w", ownerID, err)
	}
	account, err := FindBankAccount(db, ownerID)
	return Summary{Balance: balance, Months: months, BankAccount: account}, err
}

// FindBalance returns an owner's balance.
func FindBalance(db *gorm.DB, ownerID uuid.UUID) (Balance, error) {
	var balance Balance
	if err := db.Raw(balanceQuery, sql.Named("ownerID", ownerID)).Scan(&balance).Error; err != nil {
		return Balance{}, fmt.Errorf("select balance of owner %s: %w", ownerID, err)
	}
	return balance, nil
}
