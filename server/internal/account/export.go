package account

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// exportQueries has one query for each section of an export. Where a table also
// has secrets or other people's data, the query names its columns.
var exportQueries = map[string]string{
	"profile":  `SELECT id, display_name, phone, locale, is_owner, created_at FROM users WHERE id = @user`,
	"sessions": `SELECT created_at, expires_at FROM sessions WHERE user_id = @user ORDER BY created_at`,
	"passkeys": `SELECT name, created_at, last_used_at FROM passkeys WHERE user_id = @user ORDER BY created_at`,

	"notification_settings": `SELECT * FROM notification_settings WHERE user_id = @user`,
	"notifications":         `SELECT kind, target, is_read, created_at FROM notifications WHERE user_id = @user ORDER BY created_at`,
	"favourites":            `SELECT * FROM favourites WHERE user_id = @user ORDER BY created_at`,
	"availability_alerts":   `SELECT * FROM availability_alerts WHERE user_id = @user ORDER BY created_at`,

	"bookings": `SELECT * FROM bookings WHERE guest_id = @user ORDER BY created_at`,
	"payments": `
		SELECT booking_id, status, amount, refund_amount, created_at FROM payments
		WHERE booking_id IN (SELECT id FROM bookings WHERE guest_id = @user) ORDER BY created_at`,
	"reviews":  `SELECT * FROM reviews WHERE guest_id = @user ORDER BY created_at`,
	"messages": `SELECT conversation_id, text, created_at FROM messages WHERE sender_id = @user ORDER BY created_at`,

	"tickets": `SELECT * FROM support_tickets WHERE user_id = @user ORDER BY created_at`,
	"ticket_replies": `
		SELECT * FROM ticket_replies
		WHERE ticket_id IN (SELECT id FROM support_tickets WHERE user_id = @user) ORDER BY created_at`,

	"properties": `SELECT * FROM properties WHERE owner_id = @user ORDER BY created_at`,
	"photos":     `SELECT property_id, media_id, position FROM photos WHERE ` + isOwnedProperty + ` ORDER BY property_id, position`,
	"owner_bookings": `
		SELECT ref, property_id, status, stay_type, start_date, end_date, guests, subtotal, owner_earning, created_at
		FROM bookings WHERE owner_id = @user ORDER BY created_at`,
	"external_bookings": `SELECT * FROM external_bookings WHERE ` + isOwnedProperty + ` ORDER BY created_at`,
	"seasonal_rates":    `SELECT * FROM seasonal_rates WHERE ` + isOwnedProperty + ` ORDER BY created_at`,
	"bank_account":      `SELECT holder_name, masked_iban FROM bank_accounts WHERE owner_id = @user`,
	"payouts":           `SELECT id, amount, status, masked_iban, created_at, paid_at FROM payouts WHERE owner_id = @user ORDER BY created_at`,
}

const isOwnedProperty = `property_id IN (SELECT id FROM properties WHERE owner_id = @user)`

// ExportData returns a user's personal data: a JSON array of rows for each section.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	export := make(map[string]any, len(exportQueries))
	for section, query := range exportQueries {
		var rows string
		err := s.DB.WithContext(ctx).
			Raw("SELECT coalesce(json_agg(item), '[]') FROM ("+query+") AS item", sql.Named("user", userID)).
			Scan(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("export %s of user %s: %w", section, userID, err)
		}
		export[section] = json.RawMessage(rows)
	}
	return export, nil
}
