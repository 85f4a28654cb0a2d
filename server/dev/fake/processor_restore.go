package fake

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/money"
	"areesh/server/internal/payment"
)

const restoreQuery = `
	SELECT payments.id, payments.status, payments.amount, bookings.ref,
		coalesce(refunds.amount, 0) AS refund_amount
	FROM payments
	JOIN bookings ON bookings.id = payments.booking_id
	LEFT JOIN refunds ON refunds.payment_id = payments.id AND refunds.completed_at IS NOT NULL
	ORDER BY payments.created_at, payments.id`

// RestoreCharges rebuilds the in-memory ledger from the payments in db, so that a seeded
// booking, or one paid before a restart, can be refunded. Uncharged sessions become closed.
func (p *Processor) RestoreCharges(ctx context.Context, db *gorm.DB) error {
	var rows []struct {
		model.Payment
		Ref string
	}
	if err := db.WithContext(ctx).Raw(restoreQuery).Scan(&rows).Error; err != nil {
		return fmt.Errorf("select payments: %w", err)
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.ledger = nil
	for _, row := range rows {
		session := &processorSession{
			SessionRequest: payment.SessionRequest{BookingRef: row.Ref, Amount: row.Amount, Currency: money.Currency, Locale: "en"},
			paymentID:      row.ID,
			status:         payment.SessionClosed,
			refundAmount:   row.RefundAmount,
		}
		p.sessions[row.ID] = session
		if row.Status == model.PaymentStatusAuthorised || row.Status == model.PaymentStatusRefunded {
			session.status = payment.SessionAuthorised
			p.ledger = append(p.ledger, session)
		}
	}
	return nil
}
