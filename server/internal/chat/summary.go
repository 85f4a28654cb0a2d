package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

// Summary is a conversation as one participant, the viewer, sees it.
type Summary struct {
	model.Conversation

	// Property, Peer and LastMessage have only the fields of bindSummaryColumns.
	Property model.Property
	// Peer is the other participant.
	Peer model.User
	// LastMessage is the zero value while LastMessageAt is nil.
	LastMessage model.Message
	// UnreadCount is the number of messages that the viewer has not read.
	UnreadCount int
	// PeerReadAt is the CreatedAt of the viewer's newest message that the other participant has read.
	PeerReadAt *time.Time
}

const (
	summaryJoins = `JOIN (SELECT ?::uuid AS id) viewer ON viewer.id IN (guest_id, conversations.owner_id)
		JOIN users peer ON peer.id = CASE viewer.id WHEN guest_id THEN conversations.owner_id ELSE guest_id END
		JOIN properties ON properties.id = property_id
		LEFT JOIN messages last_message ON conversation_id = conversations.id AND last_message.created_at = last_message_at`
	unreadCountColumn = `(SELECT count(*) FROM messages
		WHERE conversation_id = conversations.id AND recipient_id = viewer.id AND NOT is_read)`
	peerReadAtColumn = `(SELECT max(created_at) FROM messages
		WHERE conversation_id = conversations.id AND sender_id = viewer.id AND is_read)`
)

var latestMessageFirst = database.TimeOrder[Summary]{
	TimeColumn: "conversations.last_message_at",
	IDColumn:   "conversations.id",
	GetKey: func(summary Summary) database.TimeKey {
		return database.TimeKey{Time: *summary.LastMessageAt, ID: summary.ID}
	},
}

// ListConversations returns a page of the viewer's conversations that have messages, latest first.
func (s *Service) ListConversations(
	ctx context.Context, viewerID uuid.UUID, page database.PageRequest,
) (database.Page[Summary], error) {
	query := selectSummaries(s.DB.WithContext(ctx), viewerID).Where("conversations.last_message_at IS NOT NULL")
	return database.ScanPage(query, page, latestMessageFirst, bindSummaryColumns)
}

// GetConversation returns one of the viewer's conversations.
func (s *Service) GetConversation(ctx context.Context, viewerID, conversationID uuid.UUID) (Summary, error) {
	query := selectSummaries(s.DB.WithContext(ctx), viewerID).Where("conversations.id = ?", conversationID)
	return database.ScanOne(query, bindSummaryColumns)
}

func findSummaryByGuest(db *gorm.DB, viewerID, propertyID, guestID uuid.UUID) (Summary, error) {
	query := selectSummaries(db, viewerID).Where("property_id = ? AND guest_id = ?", propertyID, guestID)
	return database.ScanOne(query, bindSummaryColumns)
}

func selectSummaries(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("conversations").Joins(summaryJoins, viewerID)
}

func bindSummaryColumns(summary *Summary) database.Columns {
	return property.BindSummaryColumns(&summary.Property).Merge(database.Columns{
		{"pricing_unit", &summary.Property.PricingUnit},
		{"from_price", &summary.Property.FromPrice},
		{"conversations.id", &summary.ID},
		{"property_id", &summary.PropertyID},
		{"guest_id", &summary.GuestID},
		{"conversations.owner_id", &summary.OwnerID},
		{"last_message_at", &summary.LastMessageAt},
		{"peer.display_name", &summary.Peer.DisplayName},
		{"peer.deleted_at", &summary.Peer.DeletedAt},
		{"last_message.id", &summary.LastMessage.ID},
		{"conversation_id", &summary.LastMessage.ConversationID},
		{"sender_id", &summary.LastMessage.SenderID},
		{"client_id", &summary.LastMessage.ClientID},
		{"coalesce(text, '')", &summary.LastMessage.Text},
		{"coalesce(contains_iban, false)", &summary.LastMessage.ContainsIBAN},
		{"coalesce(last_message_at, '0001-01-01 UTC')", &summary.LastMessage.CreatedAt},
		{unreadCountColumn, &summary.UnreadCount},
		{peerReadAtColumn, &summary.PeerReadAt},
	})
}
