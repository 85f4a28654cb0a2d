package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

// Summary is a conversation as one participant, the viewer, sees it.
type Summary struct {
	model.Conversation

	// Property has only the propertyColumns.
	Property    model.Property
	LastMessage *model.Message `gorm:"foreignKey:ConversationID,CreatedAt;references:ID,LastMessageAt"`
	// UnreadCount is the number of messages that the viewer has not read.
	UnreadCount   int
	PeerID        uuid.UUID
	PeerName      string
	IsPeerDeleted bool
	// PeerReadAt is the CreatedAt of the viewer's newest message that the peer has read.
	PeerReadAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Summary) TableName() string { return "conversations" }

// GetPeerName returns the other participant's name, or a label in locale if their account is deleted.
func (s Summary) GetPeerName(locale model.Locale) string {
	switch {
	case !s.IsPeerDeleted:
		return s.PeerName
	case s.PeerID == s.OwnerID:
		return i18n.Translate(locale, "chat.former_owner", nil)
	default:
		return i18n.Translate(locale, "chat.former_guest", nil)
	}
}

var propertyColumns = []string{
	"id", "status", "type", "name_ar", "name_en", "governorate", "wilayat", "lat", "lng", "card_images",
	"pricing_unit", "price_weekday", "price_weekend",
}

const summaryColumns = `
	conversations.*,
	peer.id AS peer_id,
	peer.display_name AS peer_name,
	peer.deleted_at IS NOT NULL AS is_peer_deleted,
	(SELECT count(*) FROM messages
		WHERE conversation_id = conversations.id AND recipient_id = viewer.id AND NOT is_read) AS unread_count,
	(SELECT max(created_at) FROM messages
		WHERE conversation_id = conversations.id AND recipient_id = peer.id AND is_read) AS peer_read_at`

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
	return database.FindPage(query, page, latestMessageFirst)
}

// GetConversation returns one of the viewer's conversations.
func (s *Service) GetConversation(ctx context.Context, viewerID, conversationID uuid.UUID) (Summary, error) {
	return database.FindOne[Summary](
		selectSummaries(s.DB.WithContext(ctx), viewerID).Where("conversations.id = ?", conversationID))
}

func findSummaryByGuest(db *gorm.DB, viewerID, propertyID, guestID uuid.UUID) (Summary, error) {
	return database.FindOne[Summary](selectSummaries(db, viewerID).
		Where("conversations.property_id = ? AND conversations.guest_id = ?", propertyID, guestID))
}

func selectSummaries(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Select(summaryColumns).
		Joins("CROSS JOIN (SELECT ?::uuid AS id) AS viewer", viewerID).
		Joins(`JOIN users AS peer ON peer.id = CASE viewer.id
			WHEN conversations.guest_id THEN conversations.owner_id ELSE conversations.guest_id END`).
		InnerJoins("Property", db.Select(propertyColumns)).
		Joins("LastMessage").
		Where("viewer.id IN (conversations.guest_id, conversations.owner_id)")
}
